import { knownIn, withPasted } from '@/features/yield/domain/kinds/pasted-rows';
import { cellId } from '@/features/yield/paste/domain/list';
import { previewOf } from '@/features/yield/paste/domain/preview';
import { splitList } from '@/features/yield/paste/domain/split';
import {
  kindId,
  toggled,
  withAnswer,
} from '@/features/yield/paste/presentation/answers';

let made = 0;

/**
 * The preview of a pasted list after some taps. A tap is an answer's label, the
 * kinds to tick, `{ tap }` on a number, or `{ [question]: value }` in the settings.
 */
export function paste(
  text,
  { unit = 'tons', taps = [], rows = { ticket: [], deduction: [] } } = {}
) {
  const list = splitList(text)._unsafeUnwrap();
  let answers = {};
  const set = (id, value) => (answers = withAnswer(answers, id, value));
  const look = () => {
    const preview = previewOf(list, { unit, known: knownIn(rows), answers });
    return {
      ...preview,
      open: preview.questions.find(({ answer }) => answer === undefined),
    };
  };

  for (const tap of taps) {
    const { open, lines, questions } = look();
    if (typeof tap === 'string') {
      expect(Object.values(open.options)).toContain(tap);
      set(
        open.id,
        Object.keys(open.options).find((key) => open.options[key] === tap)
      );
    } else if (Array.isArray(tap)) {
      expect(Object.keys(open.options)).toEqual(expect.arrayContaining(tap));
      for (const kind of tap) set(kindId(open, kind), 'yes');
      set(open.id, 'yes');
    } else if (tap.tap) {
      const named = ({ text }) => text === tap.tap;
      const line = lines.findLast(({ cells }) => cells.some(named));
      const cell = line.cells.find(named);
      set(cellId(line, cell), toggled(cell, false));
    } else {
      const [[id, value]] = Object.entries(tap);
      expect(questions.find((one) => one.id === id).options).toHaveProperty([
        value,
      ]);
      set(id, value);
    }
  }
  const preview = look();
  const next = () => ({ id: `row ${++made}`, order: made });
  return {
    ...preview,
    already: preview.already.length,
    quantities: preview.added.map(({ quantity }) => quantity),
    confirm() {
      expect(preview.open).toBeUndefined();
      return withPasted(rows, preview, next);
    },
  };
}
