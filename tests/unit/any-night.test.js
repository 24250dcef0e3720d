import fc from 'fast-check';

import { problemsOf } from '@/calculation/domain/outcome';
import {
  dismissRow,
  finishRow,
} from '@/features/yield/presentation/row-commands';
import {
  finishSection,
  startNewRun,
} from '@/features/yield/presentation/section-commands';

import { openCase } from '../support/editor';

const anyStep = fc.record({
  move: fc.constantFrom('on', 'on', 'new width', 'new lane', 'back'),
  /** Paved before the move, with no check. */
  unchecked: fc.constantFrom(0, 0, 130),
  feet: fc.integer({ min: 10, max: 90 }).map((tens) => tens * 10),
  width: fc.constantFrom(6, 12, 24),
  down: fc.boolean(),
  planned: fc.constantFrom(null, 500, 9000),
});

/** Lays every load exactly at 150 lb/sy, and answers each question truthfully. */
async function pave(first, steps) {
  const endOf = ({ at, sign }, planned) =>
    planned ? String(at + sign * planned) : '';
  let lane = {
    label: '',
    at: 50_000,
    width: first.width,
    sign: first.down ? -1 : 1,
  };
  const app = await openCase({
    rate: '150',
    mode: 'tickets',
    start: '50000',
    end: endOf(lane, first.planned),
    width: String(lane.width),
  });
  const lanes = [lane];
  const segments = () =>
    app.state().outcome.numbers.runs.map(({ segment }) => segment);
  let tons = 0;

  function lay(feet) {
    if (feet === 0) return;
    const load = Number(((feet * lane.width) / 120).toFixed(2));
    app.add(
      { kind: 'ticket' },
      { 'ticket-quantity': `${load}${Number.isInteger(load) ? '.' : ''}` }
    );
    lane.at += lane.sign * feet;
    tons += load;
  }

  async function sayStopped(stationFt) {
    if (!app.question()) return;
    await app.answer('run-end-other');
    app.type({ 'run-end-station': String(stationFt) });
    finishRow(app.editor);
    await new Promise(setImmediate);
  }

  async function check(chosen) {
    app.add(
      { kind: 'check' },
      {
        'check-station': String(lane.at),
        'check-extend': String(lane.at),
        ...(chosen && { 'check-segment': chosen }),
      }
    );
    await new Promise(setImmediate);
  }

  lay(first.feet);
  await check();
  for (const { move, unchecked, feet, width, down, planned } of steps) {
    const left = lane;
    const earlier = lanes.find((one) => one !== lane);
    // An earlier lane is only offered as far as its plan goes.
    const back =
      move === 'back' &&
      earlier &&
      segments().findLast((one) => one.label === earlier.label);
    const room =
      back &&
      (back.endStaFt === null ||
        (back.endStaFt - earlier.at) * earlier.sign >= feet);
    // Where the last check is at the planned end, nothing is asked.
    const asked =
      app.state().outcome.numbers.latest.position.run.segment.endStaFt !==
      left.at;
    if (move.startsWith('new')) {
      lay(asked ? unchecked : 0);
      if (move === 'new lane')
        lanes.push(
          (lane = {
            label: `L${lanes.length}`,
            at: 50_000,
            sign: down ? -1 : 1,
          })
        );
      lane.width = width;
      startNewRun(app.editor);
      app.type({
        'segment-start': String(lane.at),
        'segment-end': endOf(lane, planned),
        'segment-width': String(width),
        'segment-label': lane.label,
      });
      finishRow(app.editor);
      await sayStopped(left.at);
      dismissRow(app.editor);
    } else if (room) {
      lay(asked ? unchecked : 0);
      lane = earlier;
    }
    lay(feet);
    await check(room && back.id);
    await sayStopped(left.at);
    expect(problemsOf(app.state().outcome)).toEqual([]);
    expect(app.figures()).toMatchObject({
      'so-far-theoretical': tons.toFixed(2),
      'since-last-yield': '100.0',
    });
  }
  void finishSection(app.editor);
  await sayStopped(lane.at);
  expect(app.question()).toBeNull();
  expect(app.figures()).toMatchObject({
    theoretical: tons.toFixed(2),
    yield: '100.0',
  });
}

test('whatever the crew does, a night laid exactly to plan reads 100 %', () =>
  fc.assert(
    fc.asyncProperty(anyStep, fc.array(anyStep, { maxLength: 7 }), pave),
    { numRuns: 100 }
  ));
