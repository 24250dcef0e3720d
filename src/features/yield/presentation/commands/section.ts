import { problemsOf } from '@/calculation/domain/outcome';
import { words } from '@/core/words';

import { finishing } from '../../domain/kinds/finish';
import { resuming } from '../../domain/kinds/gate/finished';
import { askingAboutGaps } from '../../domain/kinds/gate/shared-gaps';
import { upsert } from '../../domain/record/rows';
import type { Segment } from '../../domain/record/segment';
import { withSegments } from '../../domain/road/moves';
import { segmentOf } from '../../domain/road/plan';
import { analysisOf, type YieldEditor } from '../use-yield';
import { openBar } from './bar';
import { afterClosing, changeRows, stampOf } from './commit';
import { decide } from './decide';

/** The first switch to Segments makes a row of complete Constant values. */
export function changeSection(editor: YieldEditor, chosen: string): void {
  const { rows, outcome } = editor.store.getState();
  const carried =
    chosen === 'segments' &&
    rows.segment.length === 0 &&
    !problemsOf(outcome).some(({ field }) => field === 'depth');
  editor.edit({
    values: { section: chosen === 'segments' ? chosen : 'constant' },
    rows: carried
      ? { segment: outcome.numbers.plan.map(segmentOf) }
      : undefined,
  });
}

export function moveSegment(
  editor: YieldEditor,
  from: number,
  to: number
): void {
  const { rows } = editor.store.getState();
  const segments = [...rows.segment];
  segments.splice(to, 0, ...segments.splice(from, 1));
  changeRows(
    editor,
    { rows: withSegments(rows, segments, stampOf(editor)) },
    words.rows.moved(words.rows.name.segment)
  );
}

/** Sets which way the crew's open segment goes. */
export function turnSegment(
  editor: YieldEditor,
  direction: Segment['direction']
): void {
  const { path, inputs } = analysisOf(editor);
  if (inputs.values.section === 'constant')
    return editor.edit({ values: { direction } });
  const turned = path.crew && { ...segmentOf(path.crew.segment), direction };
  if (turned)
    editor.edit({ rows: { segment: upsert(inputs.rows.segment, turned) } });
}

/** Goes on when the bar closes, if that has finished the section. */
function onceTyped(editor: YieldEditor, then: () => void): void {
  const stop = editor.store.subscribe(({ bar, rows }) => {
    if (bar?.kind === 'finish' || bar?.under) return;
    stop();
    if (rows.finish.length > 0) void Promise.resolve().then(then);
  });
}

/** Asks where the work ended, and goes on once the section is finished. */
export function finishSection(editor: YieldEditor, then?: () => void): void {
  afterClosing(editor, () => {
    const analysis = analysisOf(editor);
    const { flawed, plan, theory } = analysis;
    const { feedback, view } = editor;
    view.showForm();
    if (plan.length === 0 && theory === null)
      return feedback.toast({ tone: 'error', title: words.road.noPlan });
    if (flawed) {
      feedback.toast({ tone: 'error', title: words.finish.mendFirst });
      return openBar(editor, {
        kind: flawed.point.kind,
        id: flawed.point.row.id,
      });
    }
    decide(
      editor,
      askingAboutGaps(analysis, finishing(analysis, stampOf(editor))),
      ({ change, opens }) => {
        if (opens) openBar(editor, opens);
        if (opens && then) onceTyped(editor, then);
        if (!change) return;
        changeRows(editor, change, words.checks.finished);
        then?.();
      }
    );
  });
}

export function resumeSection(editor: YieldEditor, then?: () => void): void {
  afterClosing(editor, () => {
    changeRows(editor, resuming(analysisOf(editor)), words.checks.resumed);
    then?.();
  });
}
