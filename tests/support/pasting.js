import { knownIn, withPasted } from '@/features/yield/domain/kinds/pasted-rows';
import { newestOrder } from '@/features/yield/domain/record/log';
import { leftOutAfter } from '@/features/yield/paste/domain/left-out';
import { isDoubted, previewOf } from '@/features/yield/paste/domain/preview';
import { splitList } from '@/features/yield/paste/domain/split';
import {
  offersFor,
  REVIEWED,
  toggled,
  withAnswers,
} from '@/features/yield/paste/presentation/taps';

const NO_ROWS = { ticket: [], deduction: [], area: [], check: [], move: [] };
let made = 0;

/**
 * The preview of a pasted list after some taps. A tap is the start of a button's
 * label, or `{ tap, line }` on a number. `steps` holds each question that was put.
 */
export function paste(
  text,
  {
    unit = 'tons',
    taps = [],
    rows = NO_ROWS,
    otherDays = new Set(),
    leftOut = new Set(),
  } = {}
) {
  const list = splitList(text)._unsafeUnwrap();
  const steps = new Set();
  let answers = {};
  const look = () => {
    const preview = previewOf(list, knownIn(rows), {
      unit,
      answers,
      otherDays,
      leftOut,
      course: 'SP 12.5',
      pavingDate: '2027-01-12',
    });
    if (preview.step) steps.add(preview.step.id ?? preview.step);
    return preview;
  };
  const buttonsOf = ({ step, lines }) => {
    if (step?.options) return step.options.concat(step.done ?? []);
    return offersFor(lines, answers.tapped).concat(step ? REVIEWED : []);
  };

  for (const tap of taps) {
    const preview = look();
    const cell = preview.lines
      .filter(({ number }) => number === (tap.line ?? number))
      .flatMap(({ cells }) => cells)
      .find((one) => one.text === tap.tap);
    const sets = cell
      ? toggled(cell)
      : buttonsOf(preview).find(({ label }) => label.startsWith(tap))?.sets;
    if (!sets) throw new Error(`Nothing to tap for ${JSON.stringify(tap)}`);
    answers = withAnswers(answers, sets);
  }
  const preview = look();
  let order = newestOrder(rows);
  const next = () => ({ id: `row ${++made}`, order: ++order });
  return {
    ...preview,
    leftOut: new Set(
      leftOutAfter(preview.lines, knownIn(rows), leftOut)
        .split('\n')
        .filter(Boolean)
    ),
    steps: [...steps],
    buttons: buttonsOf(preview).map(({ label }) => label),
    doubted: preview.lines.filter(isDoubted).map(({ number }) => number),
    quantities: preview.added.map(({ quantity }) => quantity),
    confirm() {
      expect(preview.step).toBeUndefined();
      return withPasted(rows, preview, next);
    },
  };
}
