import { format } from '@/calculation/domain/format';
import { present } from '@/core/helpers/lists';
import { words } from '@/core/words';
import { shownSign } from '@/roadway/rounding';

import type { Analysis } from '../../../domain/analysis';
import { isSound } from '../../../domain/running-checks';
import { type Run, runName } from '../../../domain/runs';
import {
  changeRows,
  closeBar,
  openBar,
} from '../../../presentation/bar-commands';
import { analysisOf, type YieldEditor } from '../../../presentation/use-yield';
import { answersFor, endsAwaiting } from '../domain/answers';

const text = words.runEnd;

/** `typing` means that the bar is open for another station. */
export type Asked = 'answered' | 'typing' | 'cancelled';

/** What has been placed since a run's last check, where that is the latest. */
function sinceText(
  run: Run,
  { checks, placed, unit }: Analysis
): string | null {
  const last = checks.filter(isSound).at(-1);
  const since = (placed.net ?? 0) - (last?.net ?? 0);
  return last?.position.run.index === run.index && shownSign(since) > 0
    ? text.since(format.quantity(since, unit))
    : null;
}

/** Asks where a run stopped. A first answer is not announced; a changed one is. */
async function askAbout(editor: YieldEditor, run: Run): Promise<Asked> {
  const analysis = analysisOf(editor);
  const answers = answersFor(run, analysis);
  closeBar(editor);
  const id = await editor.feedback.ask<string>({
    title: text.question(runName(run, analysis.inputs.values)),
    message: present([sinceText(run, analysis), text.why]).join(' '),
    answers: [...answers, { id: 'dialog-cancel', label: words.common.cancel }],
  });
  const answer = answers.find((one) => one.id === id);
  if (!answer) return 'cancelled';
  if (answer.ends === null) {
    editor.edit({ rows: { runEnd: endsAwaiting(run, analysis) } });
    openBar(editor, { kind: 'runEnd', id: run.segment.id });
    return 'typing';
  }
  const change = { rows: { runEnd: answer.ends } };
  if (run.end)
    changeRows(editor, change, words.rows.changed(words.rows.name.runEnd));
  else editor.edit(change);
  return 'answered';
}

/** The first run whose end only the user can give. */
export function unknownRun(editor: YieldEditor): Run | undefined {
  return analysisOf(editor).runs.find(({ extent }) => extent === 'unknown');
}

/** Asks about one run, if given, and then about each whose end is unknown. */
export async function askRunEnds(
  editor: YieldEditor,
  first?: Run
): Promise<Asked> {
  for (let run = first ?? unknownRun(editor); run; run = unknownRun(editor)) {
    const asked = await askAbout(editor, run);
    if (asked !== 'answered') return asked;
  }
  return 'answered';
}
