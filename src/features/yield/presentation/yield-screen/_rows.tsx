import { memo, type ReactNode } from 'react';

import type { RowAddress, RowKind } from '@/calculation/domain/rows';
import { shown } from '@/calculation/domain/shown';
import { useEditor } from '@/calculation/presentation/editor/editor';
import { Glyph } from '@/core/components/glyph';
import { Row, type RowProps } from '@/core/components/row';
import { TimelineRow } from '@/core/components/timeline-row';
import { timeOf } from '@/core/helpers/dates';
import { dotted, present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { methodOf } from '@/roadway/materials';

import type { Analysis } from '../../domain/analysis';
import {
  comparisonText,
  deductionTexts,
  segmentTexts,
  ticketTexts,
} from '../../domain/describe/row-texts';
import { sinceLastAt, soFarAt } from '../../domain/running-checks';
import { openRow } from '../row-commands';

export type RowLook = RowAddress &
  Pick<RowProps, 'mark' | 'tint' | 'title' | 'detail' | 'warning' | 'error'> & {
    readonly between?: string | null;
  };

type Describe = (
  analysis: Analysis,
  index: number
) => Omit<RowLook, 'kind'> | undefined;

const segment: Describe = (analysis, index) => {
  const piece = analysis.pieces[index];
  if (!piece) return undefined;
  const { stations, width, lift, area, quantity, warning } = segmentTexts(
    piece,
    analysis
  );
  const lacksDepth = !lift && methodOf(analysis.work.typed) !== 'spreadRate';
  return {
    id: piece.segment.id,
    mark: index + 1,
    tint: 'blue',
    title: stations,
    detail: `${dotted([piece.segment.label, width, lift])}\n${dotted([area, quantity])}`,
    warning,
    error: lacksDepth ? words.yield.noDepth : null,
  };
};

const ticket: Describe = (analysis, index) => {
  const row = analysis.placed.tickets[index];
  if (!row) return undefined;
  const { name, quantity, notPlaced, warning } = ticketTexts(row, analysis);
  const detail = dotted([name, notPlaced, row.note]);
  return { id: row.id, mark: index + 1, title: quantity, detail, warning };
};

const deduction: Describe = (analysis, index) => {
  const row = analysis.placed.deductions[index];
  if (!row) return undefined;
  const { reason, quantity, ticket } = deductionTexts(row, analysis);
  const detail = dotted([reason, ticket, row.note]);
  return {
    id: row.id,
    mark: 'deduction',
    tint: 'grey',
    title: quantity,
    detail,
  };
};

const check: Describe = (analysis, index) => {
  const { checks, theory, work } = analysis;
  const row = checks[index];
  if (!row) return undefined;
  const { id, stationFt, loggedAt } = row.check;
  const where =
    row.flaw === null &&
    work.typed.section === 'segments' &&
    row.spot.piece.name;
  const title = dotted([shown.station(stationFt), timeOf(loggedAt)]);
  if (row.flaw !== null) {
    const error = words.checks.flaws[row.flaw];
    return { id, mark: 'error', title, error, between: index > 0 ? '' : null };
  }
  const { named } = words.common;
  const stretch = sinceLastAt(row, theory);
  return {
    ...{ id, title, mark: 'check', tint: 'blue' },
    detail: present([
      where,
      named(words.checks.soFar, comparisonText(soFarAt(row, theory), analysis)),
    ]).join('\n'),
    between:
      index > 0
        ? named(
            stretch.areaSf ? words.checks.stretch : words.checks.noAdvance,
            comparisonText(stretch, analysis)
          )
        : null,
  };
};

const DESCRIBE = { segment, ticket, deduction, check };

export function countOf(
  kind: RowKind,
  { pieces, placed, checks }: Analysis
): number {
  const { tickets: ticket, deductions: deduction } = placed;
  return { segment: pieces, ticket, deduction, check: checks }[kind].length;
}

export function lookOf(
  kind: RowKind,
  analysis: Analysis,
  index: number
): RowLook | undefined {
  const look = DESCRIBE[kind](analysis, index);
  return look && { ...look, kind };
}

/** A row of plain text. Its props are strings, so it renders only on change. */
export const EntryRow = memo(function EntryRow({
  kind,
  id,
  between,
  draggable,
  ...look
}: RowLook & { readonly draggable?: boolean }): ReactNode {
  const editor = useEditor();
  const row = {
    ...look,
    testID: `${kind}-row`,
    onPress: () => openRow(editor, { kind, id }),
  };
  return between === undefined ? (
    <Row {...row}>{draggable && <Glyph name="grip" tone="muted" />}</Row>
  ) : (
    <TimelineRow {...row} between={between} />
  );
});
