import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Glyph } from '@/core/components/glyph';
import { Row } from '@/core/components/row';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';

import { byDate, type Day } from '../../domain/hand-over/job/day';
import {
  countedText,
  dayName,
  unfinishedText,
} from '../../domain/hand-over/job/describe';
import { useAnalysis, useYieldEditor } from '../use-yield';

interface DayRowProps {
  readonly day: Day;
  readonly today: Day;
  readonly testID: string;
}

/** What a day counts for. A tap opens its record. */
export function DayRow({ day, today, testID }: DayRowProps): ReactNode {
  const { view, pad } = useYieldEditor();
  const unit = useAnalysis((analysis) => analysis.unit);
  const place = byDate(day, today);

  function open(): void {
    pad.close();
    if (place === 0) view.showForm();
    else router.replace({ pathname: '/yield', params: { id: day.id } });
  }

  return (
    <Row
      testID={testID}
      mark={day.problem ? 'error' : 'day'}
      tint={place === 0 ? 'brand' : place < 0 ? 'green' : 'grey'}
      title={dayName(day)}
      detail={present([
        place === 0 && words.job.thisDay,
        !day.problem && countedText(day.counted, unit, day.basis),
        place > 0 && words.job.laterDay,
      ]).join('\n')}
      warning={unfinishedText(day, unit)}
      error={day.problem}
      onPress={open}
    >
      <Glyph name="onward" tone="muted" />
    </Row>
  );
}
