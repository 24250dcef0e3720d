import type { ReactNode } from 'react';

import { useViewport } from '@/core/tokens';
import { words } from '@/core/words';

import { tablesOf } from '../../domain/figure-tables';
import type { FigureGroup } from '../../domain/outcome';
import { barProblemOf, useEditorState } from '../editor/editor';
import { FigureList } from './figure-list';
import { FigureTable } from './figure-table';

function withoutFigures(group: FigureGroup): FigureGroup {
  const figures = group.figures.map(({ key, label }) => ({
    key,
    label,
    text: words.common.dash,
  }));
  return { ...group, figures };
}

/** Results as tables and lists. */
export function FigureGroups({
  groups: all,
}: {
  readonly groups: readonly FigureGroup[];
}): ReactNode {
  const { largeText } = useViewport();
  // No figure is given with an invalid row left out.
  const withheld = useEditorState((state) => barProblemOf(state) !== undefined);
  const groups = withheld ? all.map(withoutFigures) : all;
  return (largeText ? groups.map((group) => [group]) : tablesOf(groups)).map(
    ([first, ...others]) =>
      first &&
      (others.length > 0 ? (
        <FigureTable
          key={first.key}
          groups={[first, ...others]}
          prefix="result"
        />
      ) : (
        <FigureList key={first.key} group={first} prefix="result" />
      ))
  );
}
