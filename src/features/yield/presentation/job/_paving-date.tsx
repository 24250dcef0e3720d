import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useFormValues } from '@/calculation/presentation/editor/form';
import { Button } from '@/core/components/button';
import { useFieldStyles } from '@/core/components/field/field-styles';
import { Label } from '@/core/components/label';
import {
  dateOf,
  dayOf,
  daysAfter,
  noonOn,
  sortableDateOf,
  weekdayOf,
} from '@/core/helpers/dates';
import { dotted } from '@/core/helpers/lists';
import { tokenStyles } from '@/core/tokens';
import { words } from '@/core/words';

import { pavingDateOf, shiftDateOf } from '../../domain/hand-over/job/filing';
import { useYieldEditor } from '../use-yield';

const STEPS = {
  'week-earlier': { days: -7, glyph: 'farBack' },
  earlier: { days: -1, glyph: 'back' },
  later: { days: 1, glyph: 'onward' },
  'week-later': { days: 7, glyph: 'farOnward' },
} as const;

/** The date, stepped by the day or the week: a calendar's cells are too small for a glove. */
export function PavingDate(): ReactNode {
  const styles = useStyles();
  const { box, line } = useFieldStyles();
  const editor = useYieldEditor();
  const { createdAt } = editor.store.getState().identity;
  const pavingDate = useFormValues(editor.form, (values) => values.pavingDate);
  const date = pavingDateOf({ pavingDate }, createdAt);
  const label = useFormValues(editor.form, ({ material }) =>
    words.job.date(material)
  );

  const step = (name: keyof typeof STEPS): ReactNode => (
    <Button
      testID={`date-${name}`}
      label={words.job.steps[name]}
      glyph={STEPS[name].glyph}
      look="bare"
      round
      repeats
      onPress={() =>
        editor.edit({
          values: { pavingDate: daysAfter(date, STEPS[name].days) },
        })
      }
    />
  );

  const [opened] = useState(() => sortableDateOf(new Date()));
  const shift = date === opened && shiftDateOf({ pavingDate }, createdAt);

  return (
    <>
      <View role="group" aria-label={label} style={[box, line, styles.box]}>
        {step('week-earlier')}
        {step('earlier')}
        <View style={styles.text}>
          <Label size="caption" tone="muted" centered>
            {dotted([label, weekdayOf(noonOn(date))])}
          </Label>
          <Label testID="paving-date" aria-live="polite" strong centered>
            {dateOf(noonOn(date))}
          </Label>
        </View>
        {step('later')}
        {step('week-later')}
      </View>
      {shift && (
        <Button
          testID="shift-date"
          label={words.job.shiftDate(dayOf(noonOn(shift)))}
          look="tinted"
          onPress={() => editor.edit({ values: { pavingDate: shift } })}
        />
      )}
    </>
  );
}

const useStyles = tokenStyles(() => ({
  box: { paddingHorizontal: 0, gap: 0 },
  text: { flex: 1 },
}));
