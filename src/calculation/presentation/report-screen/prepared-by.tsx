import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { Field } from '@/core/components/field';
import { KeptInView } from '@/core/components/reveal-scroll';
import { useFeedback } from '@/core/feedback/feedback-store';
import { usePad } from '@/core/pad/pad-store';
import { words } from '@/core/words';
import { MOST_CHARACTERS } from '@/roadway/limits';

import { useServices } from '../services';

const ID = 'prepared-by';

/** The name on every report from this phone. It is kept as it is typed. */
export function PreparedBy(): ReactNode {
  const { preferences } = useServices();
  const feedback = useFeedback();
  const pad = usePad();
  const active = useStore(pad.store, (state) => state.active === ID);
  const [name, setName] = useState(preferences.store.getState().preparedBy);

  function onChange(typed: string): void {
    if (typed.length > MOST_CHARACTERS.title) return;
    setName(typed);
    void preferences.remember('preparedBy', typed).mapErr(feedback.showFault);
  }

  return (
    <KeptInView when={active}>
      <Field
        id={ID}
        label={words.report.preparedBy}
        placeholder={words.common.optional}
        keys={name}
        keypad={false}
        onChange={onChange}
        onNext={pad.close}
      />
    </KeptInView>
  );
}
