import type { ReactNode } from 'react';

import { VStack } from '@/core/components/layout';
import { words } from '@/core/words';
import { MATERIALS, methodOf, unitOf } from '@/roadway/materials';

import type { Preferences } from '../../data/preferences';
import { chosenDensity } from '../../domain/material/density';
import { type Editor, useEditor, useEditorState } from '../editor/editor';
import { useFormValues } from '../editor/form';
import { useServices } from '../services';
import { Choice } from './choice';
import { FieldRow } from './field-row';
import { OPTIONAL } from './form-field';
import { NoteCard } from './note-card';
import { RateRow } from './rate-row';
import { TopicLine } from './topic-line';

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

async function changeMaterial(
  editor: Editor,
  preferences: Preferences,
  chosen: string
): Promise<void> {
  const { material: before } = editor.form.getValues();
  const material = MATERIALS.find((one) => one === chosen) ?? before;
  const from = words.units.spelled[unitOf(before)];
  const to = words.units.spelled[unitOf(material)];
  if (from !== to && holdsQuantities(editor)) {
    const { title, message, confirm } = words.editor.unitChange;
    const agreed = await editor.feedback.confirm({
      title: title(to),
      message: message(from, to),
      confirm,
    });
    if (!agreed) return;
  }
  editor.edit({ values: { material } });
  await preferences
    .remember('lastMaterial', material)
    .mapErr((fault) => editor.feedback.showFault(fault));
}

/** The note about density or moisture, at the field that it is about. */
function FieldNote(): ReactNode {
  const note = useEditorState(({ outcome }) =>
    outcome.notes.find(({ key }) => key === 'density' || key === 'moisture')
  );
  return note && <NoteCard note={note} testID={`hint-${note.key}`} />;
}

/** The material picker and the fields of its method, the same in every tool. */
export function MaterialFields(): ReactNode {
  const editor = useEditor();
  const { preferences } = useServices();
  const method = useFormValues(editor.form, methodOf);
  return (
    <VStack>
      <Choice
        name="material"
        picker
        onChange={(material) => changeMaterial(editor, preferences, material)}
      />
      <Choice name="method" />
      <TopicLine topic={method} />
      <RateRow />
      <FieldRow
        names={['gmm', 'density']}
        options={{
          density: {
            onChange: (keys) => editor.edit({ values: chosenDensity(keys) }),
          },
        }}
      />
      <FieldRow names={['mdd', 'compaction']} />
      <FieldRow names={['moisture']} options={{ moisture: OPTIONAL }} />
      <FieldNote />
    </VStack>
  );
}
