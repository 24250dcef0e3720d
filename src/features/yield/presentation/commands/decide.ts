import type { Issue } from '@/calculation/domain/outcome';

import type {
  Proposal,
  RowChange,
  RowQuestion,
  RowTarget,
} from '../../domain/kinds/kind';
import type { YieldEditor } from '../use-yield';

interface Decision {
  /** With none, this question was not answered in a way that changes anything. */
  readonly change?: RowChange;
  readonly question?: RowQuestion;
  readonly opens?: RowTarget;
}

/** Puts a proposal's questions, if it has any, and goes on with what comes of them. */
export function decide(
  editor: YieldEditor,
  proposal: Proposal,
  then: (decision: Decision) => void,
  opens?: RowTarget
): void {
  if (!('answers' in proposal)) return then({ change: proposal, opens });
  const { title, message, answers, cancel } = proposal;
  editor.pad.close();
  void editor.feedback
    .ask({
      title,
      message,
      answers: [...answers, { id: 'dialog-cancel', label: cancel }],
    })
    .then((id) => {
      const answer = answers.find((one) => one.id === id);
      if (answer?.change) decide(editor, answer.change, then, answer.opens);
      else then({ question: proposal, opens: answer?.opens });
    });
}

/** Why a row is still open. `asked` means that the user chose so. */
export interface Unadded extends Issue {
  readonly asked?: boolean;
}
