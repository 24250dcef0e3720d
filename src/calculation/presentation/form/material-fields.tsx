import type { ReactNode } from 'react';

import { VStack } from '@/core/components/layout';
import { MATERIALS, methodOf } from '@/roadway/materials';

import type { Preferences } from '../../data/preferences';
import { chosenDensity } from '../../domain/material/density';
import { type Editor, useEditor, useEditorState } from '../editor/editor';
import { useFormValues } from '../editor/form';
import { agreesToUnitOf } from '../editor/unit-change';
import { useServices } from '../services';
import { Choice } from './choice';
import { FieldRow } from './field-row';
import { OPTIONAL } from './form-field';
import { HelpLine } from './help-line';
import { NoteCard } from './note-card';
import { RateRow } from './rate-row';

const METHOD_FIELDS = [
  'rate',
  'gmm',
  'density',
  'mdd',
  'compaction',
  'moisture',
];

async function changeMaterial(
  editor: Editor,
  preferences: Preferences,
  chosen: string
): Promise<void> {
  const { material: before } = editor.form.getValues();
  const material = MATERIALS.find((one) => one === chosen) ?? before;
  if (!(await agreesToUnitOf(editor, material))) return;
  editor.edit({ values: { material } });
  await preferences
    .remember('lastMaterial', material)
    .mapErr((fault) => editor.feedback.showFault(fault));
}

/** The note about density or moisture, at the field that it is about. */
function FieldNote(): ReactNode {
  const note = useEditorState(({ outcome }) =>
    (outcome.materialNotes?.() ?? outcome.notes).find(
      ({ key }) => key === 'density' || key === 'moisture'
    )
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
      <HelpLine topic={method} names={METHOD_FIELDS} />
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
