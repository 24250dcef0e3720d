import type { ReactNode } from 'react';

import { useEditorOf } from '@/calculation/presentation/editor/editor';
import { useFormValues } from '@/calculation/presentation/editor/form';
import { useDebouncedOutcome } from '@/calculation/presentation/editor/use-debounced-outcome';
import { EditorScreen } from '@/calculation/presentation/editor-screen';
import { Choice } from '@/calculation/presentation/form/choice';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { OPTIONAL } from '@/calculation/presentation/form/form-field';
import { MaterialFields } from '@/calculation/presentation/form/material-fields';
import { TopicLine } from '@/calculation/presentation/form/topic-line';
import { Section } from '@/core/components/layout';
import { words } from '@/core/words';

import { loadPlanOf } from '../../domain/loads';
import { DISTANCE_TOOL } from '../../domain/tool';
import { FromYield } from './_from-yield';
import { LoadList } from './_load-list';
import { RoadStrip } from './_road-strip';

function Fields(): ReactNode {
  const byLoads = useFormValues(
    useEditorOf(DISTANCE_TOOL).form,
    ({ availableAs }) => availableAs === 'loads'
  );
  return (
    <>
      <Section title={words.distance.run}>
        <Choice name="availableAs" />
        {byLoads && <FieldRow names={['loadCount', 'loadSize']} />}
        <FieldRow names={['available', 'start']} />
        <FieldRow names={['width', 'depth']} />
        <Choice name="direction" />
        <TopicLine topic="distance" />
      </Section>
      <Section title={words.distance.plan}>
        <FieldRow
          names={byLoads ? ['target'] : ['loadSize', 'target']}
          options={{ loadSize: OPTIONAL, target: OPTIONAL }}
        />
        <TopicLine topic="stations" />
      </Section>
    </>
  );
}

function AlongTheRoad(): ReactNode {
  const estimate = useDebouncedOutcome(useEditorOf(DISTANCE_TOOL)).numbers;
  const { startFt, lengthFt, targetLengthFt } = estimate;
  if (startFt === null || (lengthFt ?? targetLengthFt) === null) return null;
  const plan = loadPlanOf(estimate);
  return (
    <Section title={words.distance.road}>
      <RoadStrip estimate={estimate} startFt={startFt} plan={plan} />
      {plan && <LoadList plan={plan} />}
    </Section>
  );
}

export function DistanceScreen(): ReactNode {
  return (
    <EditorScreen tool={DISTANCE_TOOL}>
      <FromYield />
      <MaterialFields />
      <Fields />
      <AlongTheRoad />
    </EditorScreen>
  );
}
