import type { ReactNode } from 'react';

import { type Tool, useTyped } from '@/calculation/presentation/editor/editor';
import { useSettled } from '@/calculation/presentation/editor/use-settled';
import { EditorScreen } from '@/calculation/presentation/editor-screen';
import { Choice } from '@/calculation/presentation/form/choice';
import { FieldRow } from '@/calculation/presentation/form/field-row';
import { useWithDepth } from '@/calculation/presentation/form/material-fields';
import { TopicLine } from '@/calculation/presentation/form/topic-line';
import { Section } from '@/core/components/layout';
import { words } from '@/core/words';

import { describeDistance } from '../../domain/describe';
import { estimateOf } from '../../domain/estimate';
import { loadPlanOf } from '../../domain/loads';
import { LoadList } from './_load-list';
import { RoadStrip } from './_road-strip';

const DISTANCE_TOOL: Tool = { id: 'distance', evaluate: describeDistance };
const OPTIONAL = { placeholder: words.common.optional };

function Fields(): ReactNode {
  const byLoads = useTyped('availableAs') === 'loads';
  return (
    <>
      <Section title={words.distance.run}>
        <Choice name="availableAs" />
        {byLoads && <FieldRow names={['loadCount', 'loadSize']} />}
        <FieldRow names={byLoads ? ['start'] : ['available', 'start']} />
        <FieldRow names={useWithDepth(['width'])} />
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
  const estimate = estimateOf(useSettled().work);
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
      <Fields />
      <AlongTheRoad />
    </EditorScreen>
  );
}
