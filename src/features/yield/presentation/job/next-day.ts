import type { Template } from '@/calculation/domain/tool';
import { daysAfter, sortableDateOf } from '@/core/helpers/dates';
import { words } from '@/core/words';

import type { Day } from '../../domain/hand-over/job/day';
import { dayName } from '../../domain/hand-over/job/describe';
import { allDays } from '../../domain/hand-over/job/totals';
import { afterClosing } from '../commands/commit';
import { finishSection } from '../commands/section';
import { analysisOf, type YieldEditor } from '../use-yield';
import { jobOf, type JobStore, keyOf } from './job-store';

/** What only the screen can do on the way to the next day. */
export interface NextDaySteps {
  /** Has the user name the job, and then goes on. */
  askJob(then: () => void): void;
  open(day: Day): void;
  start(template: Template): void;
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
  const latest = allDays(job).at(-1) ?? job.open;
  const unended =
    (latest.unfinished !== null &&
      (latest.counted !== null || latest.unfinished.net > 0)) ||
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
  const dates = [daysAfter(latest.date, 1), sortableDateOf(new Date())];
  const pavingDate = dates.sort().at(-1) ?? null;
  steps.start({
    ...latest.next,
    values: { ...latest.next?.values, job: name, course, pavingDate },
  });
}

/** Asks where this day ended, and for a job if it has none. Then goes on from the course's latest day. */
export function startNextDay(
  editor: YieldEditor,
  jobs: JobStore,
  steps: NextDaySteps
): void {
  const goOn = (): void => void fromLatest(editor, jobs, steps);
  const named = (): void =>
    keyOf(editor.form.getValues()) === null ? steps.askJob(goOn) : goOn();
  afterClosing(editor, () => {
    const { stage, placed, flawed } = analysisOf(editor);
    if (flawed || (stage !== 'whole' && placed.gross !== null))
      finishSection(editor, named);
    else named();
  });
}
