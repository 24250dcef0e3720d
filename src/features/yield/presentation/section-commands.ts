import { problemsOf } from '@/calculation/domain/outcome';
import { words } from '@/core/words';

import type { Analysis } from '../domain/analysis';
import { moved, upsert } from '../domain/row-changes';
import { endsExcept, laneFrom, type Run } from '../domain/runs';
import { endsAwaiting } from '../rows/run-end/domain/answers';
import { askRunEnds } from '../rows/run-end/presentation/ask';
import { changeRows, closeBar, mayCloseBar, openBar } from './bar-commands';
import { analysisOf, type YieldEditor } from './use-yield';

/** The first switch to Segments makes a row of complete Constant values. */
export function changeSection(editor: YieldEditor, chosen: string): void {
  const { rows, outcome } = editor.store.getState();
  const [run] = outcome.numbers.runs;
  const carried =
    chosen === 'segments' &&
    rows.segment.length === 0 &&
    !problemsOf(outcome).some(({ field }) => field === 'depth');
  editor.edit({
    values: { section: chosen === 'segments' ? chosen : 'constant' },
    rows: carried && run ? { segment: [run.segment] } : undefined,
  });
}

/**
 * From the check bar: a new lane or width, which follows the run being paved.
 * A station that was already typed waits for the check bar's return.
 */
export function startNewRun(editor: YieldEditor): void {
  const { lastPaved, inputs } = analysisOf(editor);
  const station = editor.barForm.getValues()['check-station'];
  closeBar(editor);
  if (inputs.values.section === 'constant') {
    // The Constant run is what has been paved, whatever rows the toggle was hiding.
    const segment = lastPaved
      ? upsert(inputs.rows.segment, lastPaved.run.segment)
      : inputs.rows.segment;
    const at = segment.findIndex((one) => one === lastPaved?.run.segment);
    editor.edit({
      values: { section: 'segments' },
      rows: { segment: at > 0 ? moved(segment, at, 0) : segment },
    });
  }
  openBar(editor, {
    kind: 'segment',
    preset: {
      'segment-after': lastPaved?.run.segment.id,
      'check-station': station,
    },
  });
}

export function moveSegment(
  editor: YieldEditor,
  from: number,
  to: number
): void {
  const segment = moved(editor.store.getState().rows.segment, from, to);
  changeRows(
    editor,
    { rows: { segment } },
    words.rows.moved(words.rows.name.segment)
  );
}

/** The run that may have gone further, or less far, than the log alone would say. */
function runInDoubt({
  unfinished,
  latest,
  toFinish,
  runs,
}: Analysis): Run | undefined {
  if (!unfinished || !toFinish) return undefined;
  if (latest) {
    const { run } = latest.position;
    return run.extent === 'open' && toFinish.sinceCheck > 0 ? run : undefined;
  }
  const reached = toFinish.shouldReach?.run;
  return reached && runs.find((run) => laneFrom(runs, run).includes(reached));
}

export async function finishSection(editor: YieldEditor): Promise<void> {
  if (!mayCloseBar(editor)) return;
  const doubtful = runInDoubt(analysisOf(editor));
  const { runEnd } = editor.store.getState().rows;
  editor.view.showForm();
  editor.edit({
    values: { finished: true },
    rows: doubtful && { runEnd: endsAwaiting(doubtful, analysisOf(editor)) },
  });
  const asked = await askRunEnds(editor, doubtful);
  if (asked === 'cancelled')
    editor.edit({ values: { finished: false }, rows: { runEnd } });
}

/** Paving goes on, so what was said about the end of this run no longer holds. */
export function resumeSection(editor: YieldEditor): boolean {
  if (!mayCloseBar(editor)) return false;
  const { runs, latest, inputs } = analysisOf(editor);
  const ahead = runs.slice(latest?.position.run.index);
  const runEnd = endsExcept(inputs.rows.runEnd, ahead);
  changeRows(
    editor,
    { values: { finished: false }, rows: { runEnd } },
    words.checks.resumed
  );
  return true;
}
