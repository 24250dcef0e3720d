import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useEditor } from '@/calculation/presentation/editor/editor';
import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { ListPanel } from '@/core/components/list-panel';
import { Notice } from '@/core/components/notice';
import { TimelineRow } from '@/core/components/timeline-row';
import { dotted, indexesTo } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { LoadPlan } from '../../domain/loads';

const LOADS_IN_FORM = 10;
const text = words.distance;

function loadRow(plan: LoadPlan, index: number, count: number): ReactElement {
  const { number, end, quantity, fromStart } = plan.load(index);
  return (
    <TimelineRow
      key={index}
      testID="load-row"
      mark={number}
      title={end}
      detail={dotted([quantity, text.fromStart(fromStart)])}
      between={number < count ? '' : null}
    />
  );
}

/** The first loads, and a virtualised list of the rest a tap away. */
export function LoadList({ plan }: { readonly plan: LoadPlan }): ReactNode {
  const editor = useEditor();
  const shown = Math.min(plan.listed, LOADS_IN_FORM);
  const cut = plan.cut === null ? undefined : <Notice text={plan.cut} />;
  const allLoads = (
    <ListPanel
      onClose={editor.view.showForm}
      title={text.loadList}
      header={cut}
      items={indexesTo(plan.listed)}
      renderItem={(index) => loadRow(plan, index, plan.listed)}
    />
  );

  return (
    <>
      <Label role="heading" aria-level={3} size="row" strong>
        {text.loadList}
      </Label>
      <View>
        {indexesTo(shown).map((index) => loadRow(plan, index, shown))}
      </View>
      {shown < plan.listed && (
        <Button
          testID="all-loads"
          label={
            plan.cut
              ? text.showFirst(plan.listed)
              : words.common.showAll(plan.listed)
          }
          glyph="list"
          onPress={() => editor.view.showPanel(allLoads)}
        />
      )}
      {cut}
    </>
  );
}
