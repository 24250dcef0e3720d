import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Glyph } from '@/core/components/glyph';
import { Row } from '@/core/components/row';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';

import type { Day } from '../../domain/hand-over/job/day';
import {
  countedText,
  dayName,
  roadText,
  unfinishedText,
} from '../../domain/hand-over/job/describe';
import { useAnalysis, useYieldEditor } from '../use-yield';

interface DayRowProps {
  readonly day: Day;
  readonly today: Day;
  readonly testID: string;
}

export function openDay({ id }: Day): void {
  router.replace({ pathname: '/yield', params: { id } });
}

/** What a day counts for. A tap opens its record. */
export function DayRow({ day, today, testID }: DayRowProps): ReactNode {
  const { view, pad } = useYieldEditor();
  const unit = useAnalysis((analysis) => analysis.unit);
  const isOpen = day.id === today.id;
  const later = day.date > today.date;

  function open(): void {
    pad.close();
    if (isOpen) view.showForm();
    else openDay(day);
  }

  return (
    <Row
      testID={testID}
      mark={day.problem ? 'error' : 'day'}
      tint={isOpen ? 'brand' : later ? 'grey' : 'green'}
      title={dayName(day)}
      detail={present([
        isOpen && words.job.thisDay,
        roadText(day),
        !day.problem && countedText(day.counted, unit, day.basis),
        later && words.job.laterDay,
      ]).join('\n')}
      warning={unfinishedText(day, unit)}
      error={day.problem}
      onPress={open}
    >
      <Glyph name="onward" tone="muted" />
    </Row>
  );
}
