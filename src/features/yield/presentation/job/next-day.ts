import type { Template } from '@/calculation/domain/tool';
import { daysAfter, sortableDateOf } from '@/core/helpers/dates';
import { words } from '@/core/words';

import { ranOnTo } from '../../domain/analysis';
import type { Day } from '../../domain/hand-over/job/day';
import { dayName, endText } from '../../domain/hand-over/job/describe';
import { type JobDay, lastCarryingOn } from '../../domain/hand-over/job/doubts';
import { jobKeyOf, mayBeOneLane } from '../../domain/hand-over/job/names';
import { allDays, type Job } from '../../domain/hand-over/job/totals';
import { afterClosing } from '../commands/commit';
import { finishSection } from '../commands/section';
import { analysisOf, type YieldEditor } from '../use-yield';
import { jobOf, type JobStore, keyOf } from './job-store';

/** What only the screen can do on the way to the next day. */
export interface NextDaySteps {
  /** Has the user name the job, and then goes on. */
  askJob(then: () => void): void;
  open(day: Day): void;
  save(): Promise<boolean>;
  start(template: Template): void;
}

/** The latest day of the open one's named lane, or else the course's. Where that is on other road, the user picks. */
async function dayToFollow(
  editor: YieldEditor,
  job: Job
): Promise<JobDay | null> {
  const days = allDays(job);
  const latest = days.at(-1) ?? job.open;
  const own = lastCarryingOn(job.open, days.slice(days.indexOf(job.open) + 1));
  const apart = !mayBeOneLane(jobKeyOf(own.lane), jobKeyOf(latest.lane));
  if (own === latest || apart) return own;
  const choices = { 'next-day-own': own, 'next-day-latest': latest };
  const answer = await editor.feedback.ask({
    ...words.job.goOnFrom,
    answers: [
      ...Object.entries(choices).map(([id, day]) => ({
        id,
        label: endText(day),
      })),
      { id: 'dialog-cancel', label: words.common.cancel },
    ],
  });
  return Object.entries(choices).find(([id]) => id === answer)?.[1] ?? null;
}

function isBegun({ counted, unfinished }: Day): boolean {
  return counted !== null || (unfinished?.net ?? 0) > 0;
}

async function fromLatest(
  editor: YieldEditor,
  jobs: JobStore,
  steps: NextDaySteps
): Promise<void> {
  const { job: name, course } = editor.form.getValues();
  const saved = await jobs.load(editor.form.getValues());
  if (saved.isErr()) return editor.feedback.showFault(saved.error);
  const job = jobOf(editor, saved.value);
  const latest = await dayToFollow(editor, job);
  if (!latest) return;
  const unended =
    (latest.unfinished !== null && isBegun(latest)) ||
    (latest.problem !== null && !latest.doubt);

  if (latest !== job.open && unended) {
    const { title, message, open } = words.job.latestOpen;
    const answer = await editor.feedback.ask({
      title: title(dayName(latest)),
      message,
      answers: [
        { id: 'dialog-confirm', label: open },
        { id: 'dialog-cancel', label: words.common.cancel },
      ],
    });
    if (answer === 'dialog-confirm') steps.open(latest);
    return;
  }
  // A day that was set up and never begun holds no date.
  const { date } =
    allDays(job).findLast((day) => day === job.open || isBegun(day)) ?? latest;
  const dates = [daysAfter(date, 1), sortableDateOf(new Date())];
  const pavingDate = dates.sort().at(-1) ?? null;
  const next = latest.next?.();
  steps.start({
    ...next,
    values: {
      ...next?.values,
      job: name,
      course,
      pavingDate,
      followsId: latest.id,
      followsWidth: String(latest.endWidthFt ?? ''),
      followsAt: String(latest.spans.at(-1)?.toFt ?? ''),
    },
  });
}

/** Asks where this day ended, and for a job if it has none. Then goes on from the course's latest day. */
export function startNextDay(
  editor: YieldEditor,
  jobs: JobStore,
  steps: NextDaySteps
): void {
  const { dirty, identity } = editor.store.getState();
  // A saved day that has only these answers to lose is not asked about saving them.
  const kept = dirty || !identity.savedAt ? async () => true : steps.save;
  const goOn = (): void =>
    void kept().then((saved) =>
      saved ? fromLatest(editor, jobs, steps) : null
    );
  const named = (): void =>
    keyOf(editor.form.getValues()) === null ? steps.askJob(goOn) : goOn();
  afterClosing(editor, () => {
    const analysis = analysisOf(editor);
    const { stage, placed, flawed } = analysis;
    if (
      flawed ||
      ranOnTo(analysis) ||
      (stage !== 'whole' && placed.gross !== null)
    )
      finishSection(editor, named);
    else named();
  });
}
