import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { Plate } from '@/core/components/layout';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

import { type Cell, cellId, type Line } from '../../domain/list';
import { Options } from './_options';

const { paste } = words;
const { deduction, ticket, total } = paste.roles;

interface RoleBarProps {
  readonly line: Line;
  readonly cell: Cell;
  readonly lines: readonly Line[];
  readonly onAnswer: (id: string, value: string) => void;
}

/** What else the number last tapped could be, there or on every line like it. */
export function RoleBar({
  line,
  cell,
  lines,
  onAnswer,
}: RoleBarProps): ReactNode {
  const styles = useStyles();
  const { group, role, text } = cell;
  const unlike = lines
    .flatMap(({ cells }) => cells)
    .filter((one) => one.group === group && one.role !== role).length;
  const isRow = line.row && cell === line.cells[0];
  const options = { deduction, ...(!line.row && { ticket, total }) };
  const question = {
    id: cellId(line, cell),
    text,
    options,
    answer: role ?? undefined,
  };
  return (
    <Plate testID="paste-roles" style={styles.bar}>
      <Label size="pinnedSmall" numberOfLines={1}>
        {paste.otherRoles(text)}
      </Label>
      <Options question={question} answers={{}} onAnswer={onAnswer} />
      {role && unlike > 0 && !isRow && (
        <Button
          testID="paste-apply"
          label={paste.applyToAll(unlike)}
          look="raised"
          pinned
          onPress={() => onAnswer(group, role)}
        />
      )}
    </Plate>
  );
}

const useStyles = tokenStyles(({ space }) => ({
  bar: { padding: space.s, gap: space.s },
}));
