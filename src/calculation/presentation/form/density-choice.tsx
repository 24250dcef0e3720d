import type { ReactNode } from 'react';

import { Label } from '@/core/components/label';
import { words } from '@/core/words';
import { COMPACTED_MAT_PCT, SOLID_MAT_PCT } from '@/roadway/materials';
import { inFull } from '@/roadway/rounding';

import {
  chosenDensity,
  densityText,
  isDensityUnchosen,
  readingOf,
  readingText,
  readsDifferently,
  typicalOutcomeOf,
} from '../../domain/material/density';
import type { Headline, Reading } from '../../domain/outcome';
import {
  type Editor,
  type EditorState,
  useEditor,
  useEditorState,
} from '../editor/editor';
import type { ReadingOption } from './reading-choice';

const { notes } = words;

const OFFERED = [
  ['full', SOLID_MAT_PCT],
  ['typical', COMPACTED_MAT_PCT],
] as const;

interface Readings {
  readonly full: Reading;
  readonly typical: Reading;
  /** A record that was saved with no choice is not asked again. */
  readonly asked: boolean;
}

/** A headline at both densities, while nobody has chosen between them. */
export function useDensityReadings(
  headlineIn: (state: EditorState) => Headline
): Readings | null {
  const editor = useEditor();
  const state = useEditorState((now) =>
    isDensityUnchosen(editor.form.getValues()) ? now : null
  );
  const outcome = state && typicalOutcomeOf(editor.tool, editor.getInputs());
  if (!state || !outcome) return null;
  const [full, typical] = [
    headlineIn(state),
    headlineIn({ ...state, outcome }),
  ];
  if (!readsDifferently(full, typical)) return null;
  return {
    full: readingOf(full),
    typical: readingOf(typical),
    asked: editor.store.getInitialState().identity.savedAt === null,
  };
}

/** The second reading as a line, under the first. */
export function TypicalReading({ typical }: Readings): ReactNode {
  return (
    <Label testID="typical-reading" size="pinnedCaption" strong>
      {notes.readingAt(densityText(COMPACTED_MAT_PCT), readingText(typical))}
    </Label>
  );
}

export function densityOptions(
  editor: Editor,
  readings: Readings
): ReadingOption[] {
  return OFFERED.map(([key, percent]) => ({
    id: `density-choice-${key}`,
    heading: notes.densityOf(densityText(percent)),
    reading: readings[key],
    onPress: () => editor.edit({ values: chosenDensity(inFull(percent)) }),
  }));
}
