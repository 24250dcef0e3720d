import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useFormValues } from '@/calculation/presentation/editor/form';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { OPTIONAL } from '@/calculation/presentation/form/form-field';
import { useServices } from '@/calculation/presentation/services';
import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { HStack } from '@/core/components/layout';
import { KEEPS_FOCUS } from '@/core/helpers/keeps-focus';
import { words } from '@/core/words';

import { namesToOffer } from '../../domain/hand-over/job/names';
import { useYieldEditor } from '../use-yield';

const MOST_OFFERED = 3;
const NAMES = ['job', 'course'] as const;
const OPTIONS = {
  job: OPTIONAL,
  course: { placeholder: words.job.coursePlaceholder },
};

function UsedNames({
  name,
}: {
  readonly name: (typeof NAMES)[number];
}): ReactNode {
  const editor = useYieldEditor();
  const { repository } = useServices();
  const typed = useFormValues(editor.form, (values) => values[name]);
  const [used, setUsed] = useState<readonly string[]>([]);
  useEffect(
    () =>
      void repository
        .listValuesOf(name)
        .match(setUsed, editor.feedback.showFault),
    [editor, repository, name]
  );

  const offered = namesToOffer(used, typed).slice(0, MOST_OFFERED);
  return (
    offered.length > 0 && (
      <HStack {...KEEPS_FOCUS}>
        {offered.map((one) => (
          <Button
            key={one}
            testID={`${name}-offer`}
            label={one}
            look="tinted"
            onPress={() => {
              editor.edit({ values: { [name]: one } });
              editor.pad.close();
            }}
          />
        ))}
      </HStack>
    )
  );
}

/** The job and the course. While one is typed in, it offers the names already used. */
export function Names({ asking }: { readonly asking: boolean }): ReactNode {
  const { pad } = useYieldEditor();
  const name = useStore(pad.store, ({ active }) =>
    NAMES.find((one) => one === active)
  );
  return (
    <FieldRow names={NAMES} options={OPTIONS}>
      {name && (
        <>
          <Label testID="name-hint" size="small" tone="blue" strong>
            {words.job.hints[asking && name === 'job' ? 'asked' : name]}
          </Label>
          <UsedNames key={name} name={name} />
        </>
      )}
    </FieldRow>
  );
}
