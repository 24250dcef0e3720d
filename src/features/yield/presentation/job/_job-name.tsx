import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useFormValues } from '@/calculation/presentation/editor/form';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { useServices } from '@/calculation/presentation/services';
import { Button } from '@/core/components/button';
import { HStack } from '@/core/components/layout';
import { KEEPS_FOCUS } from '@/core/helpers/keeps-focus';
import { words } from '@/core/words';

import { namesToOffer } from '../../domain/hand-over/job/names';
import { useYieldEditor } from '../use-yield';

const MOST_OFFERED = 3;
const OPTIONS = { job: { placeholder: words.job.placeholder } };

function UsedNames(): ReactNode {
  const editor = useYieldEditor();
  const { repository } = useServices();
  const typed = useFormValues(editor.form, ({ job }) => job);
  const [used, setUsed] = useState<readonly string[]>([]);
  useEffect(
    () =>
      void repository
        .listValuesOf('job')
        .match(setUsed, editor.feedback.showFault),
    [editor, repository]
  );

  const names = namesToOffer(used, typed).slice(0, MOST_OFFERED);
  return (
    names.length > 0 && (
      <HStack {...KEEPS_FOCUS}>
        {names.map((job) => (
          <Button
            key={job}
            testID="job-offer"
            label={job}
            look="tinted"
            onPress={() => {
              editor.edit({ values: { job } });
              editor.pad.close();
            }}
          />
        ))}
      </HStack>
    )
  );
}

/** The job's field. While it is typed in, it offers the names already used. */
export function JobName(): ReactNode {
  const { pad } = useYieldEditor();
  const typing = useStore(pad.store, ({ active }) => active === 'job');
  return (
    <FieldRow names={['job']} options={OPTIONS}>
      {typing && <UsedNames />}
    </FieldRow>
  );
}
