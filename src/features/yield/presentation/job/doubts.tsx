import { type ReactNode } from 'react';
import { useStore } from 'zustand';

import { editWithUndo } from '@/calculation/presentation/editor/undoable';
import { Button } from '@/core/components/button';
import { Label } from '@/core/components/label';
import { HStack } from '@/core/components/layout';
import { Notice } from '@/core/components/notice';
import { useViewport } from '@/core/tokens';
import { words } from '@/core/words';
import { shortStation, stationKeys } from '@/roadway/stations';

import { dayOf } from '../../domain/hand-over/job/day';
import { overrunBy, problemText } from '../../domain/hand-over/job/describe';
import type { JobDay } from '../../domain/hand-over/job/doubts';
import {
  allDays,
  type Job,
  jobAround,
} from '../../domain/hand-over/job/totals';
import { upsert } from '../../domain/record/rows';
import { segmentOf } from '../../domain/road/plan';
import {
  analysisOf,
  useAnalysis,
  useDebouncedAnalysis,
  useYieldEditor,
  type YieldEditor,
} from '../use-yield';
import { askAboutCourse } from './_course-question';
import type { JobStore } from './job-store';
import { useSavedDays } from './use-saved-days';

const text = words.job;

/** Moves the section's start, which is where the log begins. */
function startAt(editor: YieldEditor, stationFt: number): void {
  const { plan, inputs } = analysisOf(editor);
  const first = plan[0] && { ...segmentOf(plan[0]), startStaFt: stationFt };
  editWithUndo(
    editor,
    inputs.values.section === 'segments' && first
      ? { rows: { segment: upsert(inputs.rows.segment, first) } }
      : { values: { start: stationKeys(stationFt, editor.stationStyle) } },
    () => ({ title: words.unitMistakes.changedTo(shortStation(stationFt)) })
  );
}

function unnamedIn(job: Job): JobDay[] {
  return allDays(job).filter(({ doubt }) => doubt?.kind === 'unnamed');
}

interface DoubtProps {
  readonly job: Job;
  readonly jobs: JobStore;
}

/** What settles the open record's own doubt, or that of the days with no course. */
export function DoubtAnswers({ job, jobs }: DoubtProps): ReactNode {
  const editor = useYieldEditor();
  const startFt = useAnalysis(({ plan }) => plan[0]?.startStaFt);
  const firstFt = useAnalysis(({ path }) => path.points[0]?.at?.stationFt);
  const ids = unnamedIn(job).map(({ id }) => id);
  const doubt = job.open.doubt ?? unnamedIn(job)[0]?.doubt;
  if (!doubt) return null;
  if (doubt.kind === 'course') {
    return (
      <Button
        testID="course-ask"
        label={text.anotherCourse.title}
        look="raised"
        onPress={() => void askAboutCourse(editor, job.open)}
      />
    );
  }
  if (doubt.kind === 'unnamed') {
    const { course } = doubt;
    const nameAll = (): void =>
      void jobs
        .nameCourse(
          editor.form.getValues(),
          ids.filter((id) => id !== job.open.id),
          course
        )
        .match(
          () => editor.edit({ values: { course } }),
          editor.feedback.showFault
        );
    return (
      <Button
        testID="course-name-all"
        label={text.nameAll(ids.length, course)}
        look="raised"
        onPress={nameAll}
      />
    );
  }
  const { mend, kept } = doubt;
  // A start beyond the log's first row would leave that row behind.
  const fits =
    mend &&
    mend.fromFt === startFt &&
    !((mend.toFt - (firstFt ?? NaN)) * (mend.toFt - startFt) >= 0);
  return (
    <>
      <Label size="small">{text.advice[doubt.kind]}</Label>
      <HStack>
        {fits && (
          <Button
            testID="overlap-mend"
            label={text.startAt(shortStation(mend.toFt))}
            look="raised"
            grow
            onPress={() => startAt(editor, mend.toFt)}
          />
        )}
        <Button
          testID="overlap-keep"
          label={text.bothCount}
          look="raised"
          grow
          onPress={() => editor.edit({ values: { overlapKept: kept } })}
        />
      </HStack>
    </>
  );
}

/** On a phone the job's total is folded away, so what holds it up stands above the form. */
export function OpenDoubt({ jobs }: Pick<DoubtProps, 'jobs'>): ReactNode {
  const { store, view } = useYieldEditor();
  const saved = useSavedDays(jobs)?.unwrapOr(null);
  const analysis = useDebouncedAnalysis();
  const { wide } = useViewport();
  const folded = useStore(view.store, ({ expanded }) => !expanded && !wide);
  if (!folded || !saved?.[0]) return null;
  const job = jobAround(dayOf(analysis, store.getState().identity), saved);
  const unnamed = unnamedIn(job);
  const doubt = job.open.doubt ?? unnamed[0]?.doubt;
  const why =
    doubt?.kind === 'unnamed'
      ? unnamed.every(({ id }) => id === job.open.id)
        ? text.unnamedOwn(doubt.course)
        : text.unnamedAdvice(unnamed.length, doubt.course)
      : doubt && doubt.kind !== 'course'
        ? job.open.problem
        : overrunBy(job).map(problemText)[0];
  return (
    why && (
      <Notice testID="job-doubt" kind="warning" text={why}>
        <DoubtAnswers job={job} jobs={jobs} />
      </Notice>
    )
  );
}
