import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { explain } from '@/calculation/domain/field-parser';
import { format } from '@/calculation/domain/format';
import { useServices } from '@/calculation/presentation/services';
import { Field } from '@/core/components/field';
import { FieldMessage } from '@/core/components/field/field-message';
import { Label } from '@/core/components/label';
import { KeptInView } from '@/core/components/reveal-scroll';
import { useFeedback } from '@/core/feedback/feedback-store';
import { usePad } from '@/core/pad/pad-store';
import { words } from '@/core/words';
import { LIMITS } from '@/roadway/limits';
import { SOLID_MAT_PCT } from '@/roadway/materials';
import { parseWithin } from '@/roadway/numbers';
import { inFull } from '@/roadway/rounding';

const ID = 'default-density';
const { settings, units } = words;

export function DefaultDensity(): ReactNode {
  const { preferences } = useServices();
  const feedback = useFeedback();
  const pad = usePad();
  const active = useStore(pad.store, (state) => state.active === ID);
  const [before, setBefore] = useState(
    preferences.store.getState().defaultDensityPct
  );
  const standing = before ?? SOLID_MAT_PCT;
  const [keys, setKeys] = useState(inFull(standing));
  const parsed = parseWithin(keys, LIMITS.density);
  // A good value, once left, is what the next bad one falls back to.
  if (!active && parsed.isOk() && parsed.value !== standing)
    setBefore(parsed.value);
  const misread =
    parsed.isErr() && !(active && parsed.error.mendable) ? parsed.error : null;

  function onChange(typed: string): void {
    setKeys(typed);
    // Typing 925 passes through 92, which must not be left as the default.
    const percent = parseWithin(typed, LIMITS.density).unwrapOr(before);
    void preferences.setDefaultDensity(percent).mapErr(feedback.showFault);
  }

  return (
    <>
      <KeptInView when={active}>
        <Field
          id={ID}
          label={settings.density}
          unit={units.percent}
          keys={keys}
          keypad
          invalid={misread !== null}
          onChange={onChange}
          onNext={pad.close}
        />
        {misread && (
          <FieldMessage
            id={ID}
            kind="error"
            text={`${explain(misread, units.percent)} ${settings.stillUsing(format.input(standing, units.percent))}`}
          />
        )}
      </KeptInView>
      <Label size="small" tone="muted">
        {settings.densityHint}
      </Label>
    </>
  );
}
