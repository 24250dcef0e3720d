import type { ReactNode } from 'react';

import { VStack } from '@/core/components/layout';
import { words } from '@/core/words';
import {
  type Material,
  type Method,
  methodOf,
  unitOf,
} from '@/roadway/materials';

import type { Preferences } from '../../data/preferences';
import { FIELD_NAMES, type FieldName, RULES } from '../../domain/fields';
import type { Work } from '../../domain/typed';
import { type Editor, useEditor, useEditorState } from '../editor/editor';
import { useServices } from '../services';
import { Choice } from './choice';
import { FieldRow } from './field-row';
import { NoteCard } from './note-card';
import { TopicLine } from './topic-line';

const METHOD_FIELDS: Record<Method, readonly (readonly FieldName[])[]> = {
  spreadRate: [['rate']],
  thicknessGmm: [['gmm', 'density']],
  limerock: [['mdd', 'compaction'], ['moisture']],
  concrete: [],
  soil: [],
};

const OPTIONAL = { moisture: { placeholder: words.common.optional } };

function holdsQuantities({ typed, rows }: Work): boolean {
  return (
    rows.ticket.length + rows.deduction.length > 0 ||
    rows.check.some(({ runningTotal }) => runningTotal !== null) ||
    FIELD_NAMES.some((name) => {
      const rule = RULES[name];
      return rule.kind === 'number' && rule.unit === 'quantity' && typed[name];
    })
  );
}

async function changeMaterial(
  editor: Editor,
  preferences: Preferences,
  material: Material
): Promise<void> {
  const { work, typed } = editor.store.getState();
  const from = words.units.spelled[unitOf(typed.material)];
  const to = words.units.spelled[unitOf(material)];
  if (from !== to && holdsQuantities({ ...work, typed })) {
    const { title, message, confirm } = words.editor.unitChange;
    const agreed = await editor.feedback.confirm({
      title: title(to),
      message: message(from, to),
      confirm,
    });
    if (!agreed) return;
  }
  editor.edit({ typed: { material } });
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
  const method = useEditorState(({ typed }) => methodOf(typed));
  const asphalt = useEditorState(({ typed }) => typed.material === 'asphalt');
  return (
    <VStack>
      <Choice
        name="material"
        onChange={(material) => changeMaterial(editor, preferences, material)}
      />
      {asphalt && <Choice name="method" />}
      <TopicLine topic={method} />
      {METHOD_FIELDS[method].map((names) => (
        <FieldRow key={names.join()} names={names} options={OPTIONAL} />
      ))}
      <FieldNote />
    </VStack>
  );
}

/** The fields given, then the depth unless the method asks for none. */
export function useWithDepth(
  names: readonly FieldName[],
  depth: 'depth' | 'segment-depth' = 'depth'
): readonly FieldName[] {
  const byRate = useEditorState(
    ({ typed }) => methodOf(typed) === 'spreadRate'
  );
  return byRate ? names : [...names, depth];
}
