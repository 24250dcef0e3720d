import type { Cell, Context, Question } from '../domain/list';
import { counts } from '../domain/list';

export type Answers = Context['answers'];

/** The other answers are about numbers that these choices pick out. */
const FRAMING = ['layout', 'quantity'];

/** Sets one answer, and forgets those that it overrules. */
export function withAnswer(
  answers: Answers,
  id: string,
  value: string
): Answers {
  const stands = (key: string): boolean =>
    FRAMING.includes(id) ? key === 'layout' : !key.startsWith(`${id}@`);
  const kept = Object.entries(answers).filter(([key]) => stands(key));
  return { ...Object.fromEntries(kept), [id]: value };
}

/** The id of the answer that ticks one kind. It is ticked unless empty. */
export function kindId({ id }: Question, kind: string): string {
  return `${id}=${kind}`;
}

/** What a tap makes of a number: off if it counted, and otherwise on. */
export function toggled(cell: Cell, isWaste: boolean): string {
  if (counts(cell)) return 'other';
  return cell.negative || isWaste ? 'deduction' : 'load';
}
