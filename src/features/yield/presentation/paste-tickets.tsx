import { readClipboard } from '@/calculation/data/clipboard';
import { newId } from '@/core/helpers/new-id';
import { words } from '@/core/words';
import { unitOf } from '@/roadway/materials';

import { knownIn, withPasted } from '../domain/pasted-rows';
import { overfullKind } from '../domain/row-changes';
import { ROW_TABLES, type YieldRows } from '../domain/rows';
import type { Changes } from '../paste/domain/repeats';
import { splitList } from '../paste/domain/split';
import { PastePanel } from '../paste/presentation/paste-panel';
import { summaryOf } from '../paste/presentation/summary';
import { changeRows, mayMoveOn, takeOrder } from './bar-commands';
import type { YieldEditor } from './use-yield';

const { paste } = words;

function refusalOf(rows: YieldRows, changes: Changes): string | null {
  const full = overfullKind(
    withPasted(rows, changes, () => ({ id: '', order: 0 }))
  );
  return full
    ? paste.tooMany(ROW_TABLES[full].most, words.rows.noun[full])
    : null;
}

function apply(editor: YieldEditor, changes: Changes): void {
  const before = editor.store.getState().rows;
  const next = () => ({ id: newId(), order: takeOrder(editor) });
  editor.view.showForm();
  changeRows(
    editor,
    { rows: withPasted(before, changes, next) },
    paste.added(summaryOf(changes))
  );
}

/** Reads the clipboard and shows what it would add. Nothing is added yet. */
export async function pasteTickets(editor: YieldEditor): Promise<void> {
  if (!mayMoveOn(editor)) return;
  const text = await readClipboard();
  if (text.isErr()) return editor.feedback.showFault(text.error);
  const list = splitList(text.value);
  if (list.isErr())
    return editor.feedback.toast({
      tone: 'error',
      title: paste.refused,
      message: list.error,
    });

  // An earlier Undo would change the rows that the list is compared with.
  editor.feedback.toast(null);
  const { rows } = editor.store.getState();
  editor.view.showPanel(
    <PastePanel
      list={list.value}
      unit={unitOf(editor.form.getValues().material)}
      known={knownIn(rows)}
      refusalOf={(changes) => refusalOf(rows, changes)}
      onConfirm={(changes) => apply(editor, changes)}
      onClose={editor.view.showForm}
    />
  );
}
