// A made-up night, with its own arithmetic, and a crew that enters it untidily.
import fc from 'fast-check';

import {
  finishRow,
  moveAcross,
  openRow,
} from '@/features/yield/presentation/commands/rows';
import { moveSegment } from '@/features/yield/presentation/commands/section';

import { inspect, WAYS } from './inspector';

/** At 180 lb/sy, a ton covers this many square feet. */
const SF_PER_TON = 100;
const LOAD_SF = 2400;
const ORIGIN = 50_000;
/** A lane changes width this far along. A planned end is further than any night goes. */
const [JOIN_FT, END_FT] = [500, 20_000];

const anyWidth = fc.constantFrom(8, 12, 24);
const anyLane = fc.record({
  widths: fc.array(anyWidth, { minLength: 1, maxLength: 2 }),
  sign: fc.constantFrom(1, -1),
  open: fc.boolean(),
});
const anyStretch = fc.record({
  loads: fc.integer({ min: 3, max: 5 }),
  /** Before its last load the crew stays, skips 150 ft, or goes to a lane. */
  then: fc.constantFrom('stay', 'stay', 'skip', 0, 1, 2),
  areaSy: fc.constantFrom(0, 0, 50),
  rejected: fc.boolean(),
  waste: fc.constantFrom(0, 0, 1.5),
  way: fc.constantFrom(...Object.keys(WAYS)),
  slip: fc.constantFrom(
    'none',
    'retyped',
    'kept',
    'extra check',
    'forgotten check',
    'late move',
    'late ticket',
    'reordered'
  ),
});
export const anyNight = fc.record({
  lanes: fc.array(anyLane, { minLength: 3, maxLength: 3 }),
  stretches: fc.array(anyStretch, { minLength: 1, maxLength: 4 }),
});

const stationOf = ({ sign }, along) => ORIGIN + sign * along;
const widthAt = ({ widths }, along) =>
  along < JOIN_FT ? widths[0] : widths.at(-1);

/** Square feet from a lane's start. */
function areaTo({ widths }, along) {
  return (
    Math.min(along, JOIN_FT) * widths[0] +
    Math.max(0, along - JOIN_FT) * widths.at(-1)
  );
}

function segmentsOf(lanes) {
  return lanes.flatMap((lane, index) =>
    lane.widths.map((width, part) => {
      const last = part === lane.widths.length - 1;
      return {
        label: `Lane ${index}`,
        start: String(stationOf(lane, part * JOIN_FT)),
        end:
          last && lane.open
            ? undefined
            : String(stationOf(lane, last ? END_FT : JOIN_FT)),
        direction: lane.sign > 0 ? 'up' : 'down',
        width: String(width),
      };
    })
  );
}

/** What was really done in each stretch. Every load is 1 % heavy. */
export function truthOf({ lanes, stretches }) {
  const segments = segmentsOf(lanes);
  const along = lanes.map(() => 0);
  let at = 0;
  const lay = () => {
    const from = along[at];
    along[at] += LOAD_SF / widthAt(lanes[at], from);
    return areaTo(lanes[at], along[at]) - areaTo(lanes[at], from);
  };
  const here = () => stationOf(lanes[at], along[at]);

  return stretches.map((stretch) => {
    const areas = Array.from({ length: stretch.loads - 1 }, lay);
    let move = null;
    if (stretch.then !== 'stay' && stretch.then !== at) {
      const left = here();
      if (stretch.then === 'skip') along[at] += 150;
      else at = stretch.then;
      const index = segments.findIndex(({ label }) => label === `Lane ${at}`);
      move = { left, segmentId: `s${index + 1}`, start: here() };
    }
    areas.push(lay());
    // Part loads keep each ticket within what a truck carries.
    const tickets = areas
      .flatMap((sf) => (sf > LOAD_SF ? [LOAD_SF, sf - LOAD_SF] : [sf]))
      .flatMap((sf) => (sf > LOAD_SF ? [sf / 2, sf / 2] : [sf]))
      .map((sf) => Number(((sf / SF_PER_TON) * 1.01).toFixed(2)));
    const roadSf = areas.reduce((sum, sf) => sum + sf);
    const areaSf = roadSf + stretch.areaSy * 9;
    return {
      ...stretch,
      move,
      tickets,
      station: here(),
      roadSf,
      areaSf,
      theoretical: areaSf / SF_PER_TON,
      net: tickets.reduce((sum, tons) => sum + tons) - stretch.waste,
    };
  });
}

const setUp = ({ lanes }) =>
  inspect({ rate: '180', segments: segmentsOf(lanes) });

/** This crew's skips are each in one lane. */
async function inOneLane(app) {
  while (app.offered().includes('paved-there')) await app.answer('paved-there');
}

/** Insists on what was typed, through every question. */
export async function insist(app) {
  while (app.question()) {
    await app.answer(
      app
        .offered()
        .find((id) =>
          /station-keep|run-extend|progress-paving|paved-there|ticket-arrived/.test(
            id
          )
        )
    );
  }
  for (let turn = 0; turn < 30; turn++) await Promise.resolve();
}

export function enterLoads(app, { tickets, rejected, areaSy, waste }) {
  for (const tons of tickets) app.loads(1, tons.toFixed(2));
  if (rejected) {
    app.loads(1, '23.45');
    const given = { 'deduction-ticket': app.rows().ticket.at(-1).id };
    app.add({ kind: 'deduction', given }, {});
  }
  if (areaSy) app.add({ kind: 'area' }, { 'area-size': String(areaSy) });
  if (waste)
    app.add({ kind: 'deduction' }, { 'deduction-quantity': String(waste) });
}

async function enterMove(app, { move }) {
  if (move) app.move(move.left, move.segmentId, move.start);
  await inOneLane(app);
}

/** Enters a night in order. It needs no question about a station. */
export async function enterTidily(night) {
  const app = await setUp(night);
  for (const stretch of truthOf(night)) {
    enterLoads(app, stretch);
    await enterMove(app, stretch);
    app.check(stretch.station);
    await inOneLane(app);
    expect(app.question()).toBeNull();
  }
  return app;
}

/** Each slip enters one stretch wrongly, and then puts it right. */
const SLIPS = {
  async none(app, stretch) {
    enterLoads(app, stretch);
    await enterMove(app, stretch);
    app.check(stretch.station, {}, stretch.way);
    await inOneLane(app);
    expect(app.question()).toBeNull();
  },

  async retyped(app, stretch) {
    enterLoads(app, stretch);
    await enterMove(app, stretch);
    app.check(Math.floor(stretch.station / 100), {}, stretch.way);
    await app.answer('dialog-cancel');
    await insist(app);
    app.type({ 'check-station': String(stretch.station) });
    finishRow(app.editor);
  },

  async kept(app, stretch) {
    enterLoads(app, stretch);
    await enterMove(app, stretch);
    app.check(stretch.station + 30_000, {}, stretch.way);
    expect(app.question()).not.toBeNull();
    await insist(app);
    app.correct('check', -1, { 'check-station': String(stretch.station) });
  },

  async 'extra check'(app, stretch) {
    enterLoads(app, stretch);
    app.check(ORIGIN + 100);
    if (app.offered().includes('station-move'))
      await app.answer('station-move');
    await insist(app);
    app.remove('check', -1);
    await enterMove(app, stretch);
    app.check(stretch.station);
  },

  async 'late ticket'(app, stretch) {
    const [late, ...tickets] = stretch.tickets;
    enterLoads(app, { ...stretch, tickets });
    await enterMove(app, stretch);
    await insist(app);
    app.check(stretch.station);
    await insist(app);
    app.loads(1, late.toFixed(2));
    const { ticket, check } = app.rows();
    moveAcross(app.editor, 'ticket', ticket.at(-1).id, check.at(-1).id);
  },

  async 'late move'(app, stretch) {
    enterLoads(app, stretch);
    app.check(stretch.station);
    await insist(app);
    await enterMove(app, stretch);
    if (app.offered().includes('station-earlier'))
      await app.answer('station-earlier');
    await insist(app);
    const [move, check] = [app.rows().move.at(-1), app.rows().check.at(-1)];
    if (stretch.move && move.order > check.order)
      moveAcross(app.editor, 'move', move.id, check.id);
  },

  async reordered(app, stretch) {
    await SLIPS.none(app, stretch);
    await insist(app);
    const lanes = app.analysis().plan.filter(({ lane }) => lane.length === 1);
    if (lanes.length > 0) moveSegment(app.editor, lanes.at(-1).index, 0);
  },
};

export async function enterUntidily(night) {
  const app = await setUp(night);
  const truth = truthOf(night);
  let forgotten = null;
  for (const [index, stretch] of truth.entries()) {
    const next = truth[index + 1];
    if (
      stretch.slip === 'forgotten check' &&
      !forgotten &&
      next &&
      !stretch.move &&
      !next.move
    ) {
      enterLoads(app, stretch);
      forgotten = { ...stretch, loads: app.rows().ticket.length };
      continue;
    }
    await (forgotten ? SLIPS.none : (SLIPS[stretch.slip] ?? SLIPS.none))(
      app,
      stretch
    );
    await insist(app);
    if (!forgotten) continue;
    app.check(forgotten.station);
    await app.answer('station-earlier');
    const { id } = app.rows().check.at(-2);
    openRow(app.editor, { kind: 'check', id });
    app.type({ 'check-through': String(forgotten.loads) });
    finishRow(app.editor);
    // Its offer goes by the loads alone, so what else it had is moved by hand.
    const { area, deduction, check } = app.rows();
    const own = [
      forgotten.areaSy && ['area', area.at(stretch.areaSy ? -2 : -1)],
      forgotten.waste && [
        'deduction',
        deduction
          .filter(({ ticketId }) => !ticketId)
          .at(stretch.waste ? -2 : -1),
      ],
    ];
    for (const [kind, row] of own.filter(Boolean)) {
      if (row.order > check.at(-2).order)
        moveAcross(app.editor, kind, row.id, id);
    }
    forgotten = null;
  }
  return app;
}
