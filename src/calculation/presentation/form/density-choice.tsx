import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Label } from '@/core/components/label';
import { Tappable } from '@/core/components/tappable';
import { tokenStyles } from '@/core/tokens';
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
import { type EditorState, useEditor, useEditorState } from '../editor/editor';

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

function ReadingLines({ lead, figure, detail }: Reading): ReactNode {
  return (
    <>
      {lead ? (
        <Label size="pinnedCaption" centered>
          {lead}
        </Label>
      ) : null}
      <Label size="pinnedSmall" strong centered>
        {figure}
      </Label>
      {detail ? (
        <Label size="pinnedCaption" centered>
          {detail}
        </Label>
      ) : null}
    </>
  );
}

/** The result at each density, side by side. A tap chooses one. */
export function DensityChoice(readings: Readings): ReactNode {
  const styles = useStyles();
  const editor = useEditor();
  return (
    <View testID="density-choice" style={styles.pair}>
      {OFFERED.map(([key, percent]) => (
        <Tappable
          key={key}
          testID={`density-choice-${key}`}
          accessibilityHint={notes.useDensity(densityText(percent))}
          style={styles.reading}
          onPress={() =>
            editor.edit({ values: chosenDensity(inFull(percent)) })
          }
        >
          <Label size="pinnedCaption" tone="blue" strong centered>
            {notes.densityOf(densityText(percent))}
          </Label>
          <ReadingLines {...readings[key]} />
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = tokenStyles(({ color, corner, size, space }) => ({
  pair: { flexDirection: 'row', gap: space.xs, marginTop: space.xs },
  reading: {
    flex: 1,
    minHeight: size.target,
    paddingHorizontal: space.xs,
    paddingVertical: space.xs / 2,
    justifyContent: 'center',
    borderRadius: corner.button,
    borderWidth: 1,
    borderColor: color.blue,
    backgroundColor: color.blueTint,
  },
}));
