import { beforeHandOver } from '@/calculation/presentation/editor/hand-over';
import { dayOf } from '@/features/yield/domain/hand-over/job/day';
import { stretchRowsOf } from '@/features/yield/domain/hand-over/spreadsheet/stretch-rows';
import { typedOnTheWay } from '@/features/yield/domain/record/on-the-way';
import { openMove } from '@/features/yield/presentation/commands/bar';
import {
  dismissRow,
  finishRow,
  openRow,
  removeRow,
} from '@/features/yield/presentation/commands/rows';
import { finishSection } from '@/features/yield/presentation/commands/section';

import { openCase } from './editor';

/** Each way that an open row is committed. */
export const WAYS = {
  done: ({ editor }) => finishRow(editor),
  save: ({ saver }) => void saver.save(),
  report: ({ editor }) => beforeHandOver(editor, () => {}),
  'another row': ({ editor }) => openRow(editor, { kind: 'area' }),
};

/** A Yield editor at 165 lb/sy, with the things that an inspector does to its log. */
export async function inspect(values) {
  const app = await openCase({ rate: '165', mode: 'tickets', ...values });
  const { editor } = app;
  const rows = () => editor.store.getState().rows;
  const analysis = () => editor.store.getState().outcome.numbers;

  const inspector = {
    ...app,
    rows,
    analysis,
    offered: () => app.question()?.answers.map(({ id }) => id) ?? [],
    labelOf: (id) => app.question().answers.find((one) => one.id === id).label,
    day: () => dayOf(analysis(), app.state().identity),
    stretches: () => stretchRowsOf(analysis()),
    close: () => dismissRow(editor),
    remove: (kind, index) => removeRow(editor, kind, rows()[kind].at(index).id),
    loads(count, quantity = '22') {
      for (let load = 0; load < count; load++)
        app.add({ kind: 'ticket' }, { 'ticket-quantity': quantity });
    },
    check(station, more = {}, way = 'done') {
      openRow(editor, { kind: 'check' });
      app.type({ 'check-station': String(station), ...more });
      WAYS[way](app);
    },
    correct(kind, index, typed) {
      app.add({ kind, id: rows()[kind].at(index).id }, typed);
    },
    /** From the check bar, as its button does. */
    openMove() {
      if (app.state().bar?.kind !== 'check') openRow(editor, { kind: 'check' });
      openMove(editor);
    },
    move(left, segmentId, start, more = {}) {
      if (app.state().bar?.kind !== 'move') inspector.openMove();
      app.type({
        'move-left': String(left),
        'move-segment': segmentId,
        'move-start': String(start),
        ...more,
      });
      finishRow(editor);
    },
    /** With one of the answers, or else with a station. */
    async finish(where) {
      finishSection(editor);
      if (!app.question()) return;
      if (String(where).startsWith('run-end')) return app.answer(where);
      await app.answer('run-end-other');
      app.type({ 'run-end-station': String(where) });
      finishRow(editor);
    },
    onTheWay: (trucks) =>
      editor.edit({
        values: typedOnTheWay(
          'more-trucks',
          String(trucks),
          editor.getInputs()
        ),
      }),
  };
  return inspector;
}
