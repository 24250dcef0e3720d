import { words } from '@/core/words';
import { type Material, unitOf } from '@/roadway/materials';

import type { Editor } from './editor';

function holdsQuantities(editor: Editor): boolean {
  const { tool } = editor;
  const { values, rows } = editor.getInputs();
  return (
    Object.entries(tool.fields).some(
      ([name, field]) =>
        field.kind === 'number' && field.unit === 'quantity' && values[name]
    ) ||
    Object.entries(tool.rowTables).some(([kind, { quantityAt }]) =>
      rows[kind]?.some((row) => quantityAt && Reflect.get(row, quantityAt))
    )
  );
}

/** Asks before a change of material reads typed tons as yards, or yards as tons. */
export async function agreesToUnitOf(
  editor: Editor,
  material: Material
): Promise<boolean> {
  const from = words.units.spelled[unitOf(editor.form.getValues().material)];
  const to = words.units.spelled[unitOf(material)];
  if (from === to || !holdsQuantities(editor)) return true;
  const { title, message, confirm } = words.editor.unitChange;
  return editor.feedback.confirm({
    title: title(to),
    message: message(from, to),
    confirm,
  });
}
