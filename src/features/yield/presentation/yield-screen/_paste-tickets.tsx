import { readClipboard } from '@/calculation/data/clipboard';
import { keysOf } from '@/core/helpers/records';
import { words } from '@/core/words';
import { unitOf } from '@/roadway/materials';

import { pavingDateOf } from '../../domain/hand-over/job/filing';
import { afterFinish } from '../../domain/kinds/gate/finished';
import { knownIn, withPasted } from '../../domain/kinds/pasted-rows';
import {
  ROW_TABLES,
  rowWithId,
  type YieldRows,
} from '../../domain/record/rows';
import { leftOutAfter, leftOutOf } from '../../paste/domain/left-out';
import { type Preview, summaryOf } from '../../paste/domain/preview';
import { splitList } from '../../paste/domain/split';
import { PastePanel } from '../../paste/presentation/paste-panel';
import { changeRows, moveOn, stampOf } from '../commands/commit';
import { decide } from '../commands/decide';
import type { JobStore } from '../job/job-store';
import { analysisOf, type YieldEditor } from '../use-yield';

const { paste } = words;

function refusalOf(rows: YieldRows, { added }: Preview): string | null {
  const tickets = added.filter(({ quantity }) => quantity > 0).length;
  const more = { ticket: tickets, deduction: added.length - tickets };
  const full = keysOf(more).find(
    (kind) => rows[kind].length + more[kind] > ROW_TABLES[kind].most
  );
  return full
    ? paste.tooMany(ROW_TABLES[full].most, words.rows.noun[full])
    : null;
}

function apply(editor: YieldEditor, changes: Preview, leftOut: string): void {
  const before = editor.store.getState().rows;
  const rows = withPasted(before, changes, stampOf(editor));
  const late = rows.ticket
    .filter(({ id, entered }) => entered === 0 && !rowWithId(before.ticket, id))
    .map(({ ticketNo, quantity }) => ticketNo || String(quantity));
  editor.view.showForm();
  const pasted = {
    rows,
    values: { leftOut },
    remark: late[0] && paste.backFilled(late),
  };
  decide(editor, afterFinish(analysisOf(editor), pasted), ({ change }) => {
    if (change) changeRows(editor, change, paste.added(summaryOf(changes)));
  });
}

async function preview(editor: YieldEditor, jobs: JobStore): Promise<void> {
  const text = await readClipboard();
  if (text.isErr()) return editor.feedback.showFault(text.error);
  const list = splitList(text.value);
  if (list.isErr())
    return editor.feedback.toast({
      tone: 'error',
      title: paste.refused,
      message: list.error,
    });

  const values = editor.form.getValues();
  const saved = await jobs.load(values);
  if (saved.isErr()) return editor.feedback.showFault(saved.error);
  const { rows, identity } = editor.store.getState();
  const others = saved.value.filter(({ id }) => id !== identity.id);
  const known = knownIn(rows);
  const leftOut = leftOutOf(values.leftOut, known);
  editor.view.showPanel(
    <PastePanel
      list={list.value}
      record={{
        unit: unitOf(values.material),
        course: values.course,
        pavingDate: pavingDateOf(values, identity.createdAt),
        otherDays: new Set(others.flatMap(({ tickets }) => tickets)),
        leftOut,
      }}
      known={known}
      refusalOf={(changes) => refusalOf(rows, changes)}
      onConfirm={(changes) =>
        apply(editor, changes, leftOutAfter(changes.lines, known, leftOut))
      }
      onClose={editor.view.showForm}
    />
  );
}

/** Reads the clipboard and shows what it would add. Nothing is added yet. */
export function pasteTickets(editor: YieldEditor, jobs: JobStore): void {
  moveOn(editor, () => void preview(editor, jobs));
}
