import type { RowEntry } from '@/calculation/presentation/editor/editor';
import { words } from '@/core/words';
import { shortStation } from '@/roadway/stations';

import { type Analysis, isFinished } from '../../domain/analysis';
import { KINDS } from '../../domain/kinds';
import { kindOf, readBar } from '../../domain/kinds/bar';
import type { RowTarget } from '../../domain/kinds/kind';
import { markOf } from '../../domain/kinds/waypoint-text';
import { type Logged, placedBefore } from '../../domain/record/log';
import { stillOnTheWay } from '../../domain/record/on-the-way';
import {
  except,
  type RowKind,
  rowWithId,
  type YieldRows,
} from '../../domain/record/rows';
import { TICKETS } from '../../domain/record/ticket';
import type { YieldTypes } from '../../domain/tool';
import { analysisOf, type YieldEditor } from '../use-yield';
import { barAfter, closeBar, focusBar, openBar, refreshBar } from './bar';
import {
  afterClosing,
  changeRows,
  commitBar,
  commitOpenRow,
  moveOn,
  stampOf,
} from './commit';
import { agreedSetUp } from './set-up';

const { rows: text } = words;

export function openRow(
  editor: YieldEditor,
  target: RowTarget,
  field?: string
): void {
  moveOn(editor, () => {
    openBar(editor, target);
    if (field) editor.pad.focus(field);
  });
}

function takesTickets(analysis: Analysis): boolean {
  const { byTicket, tickets } = analysis.placed.totals;
  return byTicket && !isFinished(analysis) && tickets.length < TICKETS.most;
}

/** Done. It leads back to the row that waited, on to the next ticket, or closes. */
export function finishRow(editor: YieldEditor): void {
  const { bar, barEdited } = editor.store.getState();
  if (bar === null) return;
  const isNew = bar.rowId === null;
  if (!isNew && !barEdited && !markOf(analysisOf(editor), bar.rowId)?.flaw)
    return closeBar(editor);

  const leads =
    !bar.under &&
    KINDS[kindOf(bar)].leadsToTicket?.(editor.barForm.getValues());
  commitBar(
    editor,
    bar,
    (unadded) => {
      if (unadded?.asked) return;
      if (unadded?.field) editor.pad.focus(unadded.field);
      else focusBar(editor);
    },
    (analysis) => leads === true && takesTickets(analysis)
  );
}

/** Closes the bar without adding. What was typed can be brought back. */
export function dismissRow(editor: YieldEditor): void {
  const { bar, barEdited } = editor.store.getState();
  if (bar === null) return;
  const barValues = editor.barForm.getValues();
  editor.edit(barAfter(bar));
  focusBar(editor);
  if (!barEdited || bar.under) return;
  editor.offerUndo({
    title: text.dropped(text.name[kindOf(bar)]),
    run: () =>
      moveOn(editor, () => {
        editor.edit({ bar, barValues });
        editor.offerUndo(null);
      }),
  });
}

export function removeRow(
  editor: YieldEditor,
  kind: RowKind,
  id: string
): void {
  closeBar(editor);
  const analysis = analysisOf(editor);
  const change = KINDS[kind].remove?.(analysis, id, stampOf(editor)) ?? {
    rows: { [kind]: except<{ id: string }>(analysis.inputs.rows[kind], id) },
  };
  changeRows(editor, change, text.removed(text.name[kind]));
}

/** A row that can go to the other side of a check. A ticket's deduction only goes with its ticket. */
export function movableRow(
  { ticket, deduction, area, move }: YieldRows,
  kind: RowKind,
  id: string | null
): Logged | undefined {
  if (id === null) return undefined;
  const loose = deduction.filter(({ ticketId }) => ticketId === null);
  const lists: Partial<Record<RowKind, readonly Logged[]>> = {
    ticket,
    deduction: loose,
    area,
    move,
  };
  return rowWithId(lists[kind] ?? [], id);
}

/** Moves a row to the other side of a check. */
export function moveAcross(
  editor: YieldEditor,
  kind: RowKind,
  id: string,
  checkId: string
): void {
  moveOn(editor, () => {
    const { rows } = editor.store.getState();
    const row = movableRow(rows, kind, id);
    const check = rowWithId(rows.check, checkId);
    if (!row || !check) return;
    const side = row.order > check.order ? 'before' : 'after';
    const order = check.order + (side === 'after' ? 1 : 0);
    // A move that left off at this check keeps that station as its own.
    const move = rows.move.map((one) =>
      one.id === id && one.followsId === checkId
        ? { ...one, stationFt: check.stationFt, followsId: null }
        : one
    );
    changeRows(
      editor,
      {
        rows: placedBefore({ ...rows, move }, [id], order),
        remark: `${text[side](shortStation(check.stationFt))}.`,
      },
      text.moved(text.name[kind])
    );
  });
}

export const ROW_ENTRY: RowEntry<YieldTypes> = {
  validate: ({ barForm, pad }, bar, { numbers }) =>
    readBar(numbers, bar, barForm.getValues(), pad.store.getState().active),
  open(editor, { row, field }) {
    if (row) openRow(editor, { kind: kindOf(row), id: row.id }, field);
  },
  submit: finishRow,
  commit: commitOpenRow,
  close: afterClosing,
  refresh: refreshBar,
  agreed: agreedSetUp,
  follow: stillOnTheWay,
};
