import fc from 'fast-check';

import { inputsOf } from '@/calculation/domain/form-values';
import { mapValues } from '@/core/helpers/records';
import { analyse } from '@/features/yield/domain/analysis';
import { carriedOn } from '@/features/yield/domain/hand-over/next-day';
import { sameSection } from '@/features/yield/domain/hand-over/templates';
import {
  moveAcross,
  openRow,
} from '@/features/yield/presentation/commands/rows';
import { moveSegment } from '@/features/yield/presentation/commands/section';

import { figuresIn } from '../support/cases';
import {
  anyNight,
  enterLoads,
  enterTidily,
  enterUntidily,
  insist,
  truthOf,
} from '../support/crew';
import { WAYS } from '../support/inspector';

const RUNS = Number(process.env.RUNS ?? 25);
const forAll = (...parts) =>
  fc.assert(fc.asyncProperty(anyNight, ...parts), { numRuns: RUNS });

const sumOf = (list, key) => list.reduce((sum, one) => sum + one[key], 0);
const rounded = ({ areaSf, theoretical, net }) =>
  [areaSf, theoretical, net].map((value) => Number(value.toFixed(6)));
const stretchesIn = (app) => app.stretches().map(rounded);
const stateOf = (app) => ({
  ...app.editor.getInputs(),
  figures: app.figures(),
});
/** Rows without the ids and times that differ between two editors. */
const shapeOf = (app) =>
  mapValues(app.rows(), (rows) =>
    rows.map(
      ({
        id: _i,
        loggedAt: _l,
        causeId: _c,
        followsId: _f,
        ticketId: _t,
        ...row
      }) => row
    )
  );
const anyStation = fc.oneof(
  fc.integer({ min: 480, max: 520 }).map((hundreds) => hundreds * 100),
  fc.constantFrom(112, 90_000)
);

test('a late move that left off at the last check can go before it', async () => {
  const lane = { widths: [8], sign: -1, open: false };
  const stretch = { loads: 4, areaSy: 0, waste: 0, way: 'done' };
  const night = {
    lanes: [lane, lane],
    stretches: [
      { ...stretch, then: 1, slip: 'none' },
      { ...stretch, then: 0, slip: 'late move' },
    ],
  };
  expect(stretchesIn(await enterUntidily(night))).toEqual(
    truthOf(night).map(rounded)
  );
});

test('1. logging never changes the plan, and a row that is removed or closed leaves no trace', () =>
  forAll(
    anyStation,
    fc.nat(),
    fc.constantFrom('check', 'move', 'ticket', 'area'),
    async (night, station, pick, kind) => {
      const app = await enterTidily(night);
      app.loads(3, '24');
      const before = stateOf(app);
      const typed = {
        check: { 'check-station': String(station) },
        move: {
          'move-left': String(truthOf(night).at(-1).station),
          'move-segment': 'new',
          'move-start': String(station),
        },
        ticket: { 'ticket-quantity': '21' },
        area: { 'area-size': '30' },
      }[kind];
      openRow(app.editor, { kind });
      app.type(typed);
      app.close();
      expect(stateOf(app)).toEqual(before);

      app.add({ kind }, typed);
      while (app.question()) {
        const answers = app
          .offered()
          .filter((id) => !/cancel|enter-move|before/.test(id));
        await app.answer(answers[pick % answers.length]);
      }
      if (kind !== 'move') expect(app.rows().segment).toBe(before.rows.segment);
      const index = app
        .rows()
        [kind].findIndex(
          ({ id }) => !before.rows[kind].some((old) => old.id === id)
        );
      app.remove(kind, index);
      // What was said of an earlier skip is that skip's own, and stays with it.
      const unordered = ({ rows, ...rest }) => ({
        ...rest,
        rows: mapValues(rows, (list) =>
          list.map(({ order: _order, skips: _skips, ...row }) => row)
        ),
      });
      expect(unordered(stateOf(app))).toEqual(unordered(before));
    }
  ));

test('2. every way of committing a row commits it alike, or leaves it open', () =>
  forAll(
    fc.oneof(anyStation, fc.constant('12+5')),
    fc.nat(),
    async (night, station, pick) => {
      const results = [];
      for (const way of Object.keys(WAYS)) {
        const app = await enterTidily(night);
        app.loads(3, '24');
        app.check(station, {}, way);
        const offered = app.offered();
        if (app.question()) await app.answer(offered[pick % offered.length]);
        await insist(app);
        const { barEdited, bar, typed } = app.state();
        const open = barEdited && (bar.under?.values ?? typed)['check-station'];
        expect(app.rows().check.length > night.stretches.length).toBe(!open);
        results.push([offered, shapeOf(app), open]);
      }
      for (const result of results) expect(result).toEqual(results[0]);
    }
  ));

test('3. a night entered late, out of order or with corrected slips gives the figures of that night', () =>
  forAll(async (night) => {
    const app = await enterUntidily(night);
    const truth = truthOf(night);
    expect(stretchesIn(app)).toEqual(truth.map(rounded));
    await app.finish('run-end-check');
    const percent = (100 * sumOf(truth, 'net')) / sumOf(truth, 'theoretical');
    expect(Math.abs(app.figures().yield - percent)).toBeLessThanOrEqual(
      0.05 + 1e-9
    );
  }));

test('4. the stretches add up to the whole, and each has a load and road of its own', () =>
  forAll(
    fc.array(fc.constantFrom('check', 'load', 'area', 'waste'), {
      maxLength: 6,
    }),
    async (night, extras) => {
      const app = await enterTidily(night);
      const truth = truthOf(night);
      const count = (name) => extras.filter((one) => one === name).length;
      for (const extra of extras) {
        if (extra === 'check') app.check(truth.at(-1).station);
        else
          enterLoads(app, {
            tickets: extra === 'load' ? [5] : [],
            areaSy: extra === 'area' && 100,
            waste: extra === 'waste' && 2,
          });
        await insist(app);
      }
      await app.finish('run-end-check');
      const last = truth.at(-1);
      const joined = {
        areaSf: last.areaSf + 900 * count('area'),
        theoretical: last.theoretical + 9 * count('area'),
        net: last.net + 5 * count('load') - 2 * count('waste'),
      };
      expect(stretchesIn(app)).toEqual(
        [...truth.slice(0, -1), joined].map(rounded)
      );
      expect(app.day().counted.net).toBeCloseTo(
        sumOf(truth, 'net') - last.net + joined.net,
        6
      );
    }
  ));

test('5. a row that no longer fits blocks the yield and the job’s total until it is mended', () =>
  forAll(
    fc.boolean(),
    fc.constantFrom('segment', 'check'),
    async (night, finished, broken) => {
      const app = await enterTidily(night);
      if (finished) await app.finish('run-end-check');
      const before = [app.figures(), app.day().counted];
      const { station } = truthOf(night)[0];
      if (broken === 'segment') app.remove('segment', 0);
      else {
        // A second check, on the far side of the first from where the crew is going.
        const { sign } = app
          .analysis()
          .marks.findLast(({ point }) => point.kind === 'check').point.at;
        app.check(truthOf(night).at(-1).station - sign * 10 || station);
        await insist(app).catch(() => app.answer('resume-paving'));
      }
      expect(
        `${app.figures().yield} ${app.figures()['so-far-yield']}`
      ).not.toMatch(/\d/);
      expect(app.day()).toMatchObject({
        counted: null,
        problem: expect.any(String),
      });
      app.undo();
      expect([app.figures(), app.day().counted]).toEqual(before);
    }
  ));

test('6. stepping a check by one load moves that load, with its own deduction, and nothing else', () =>
  forAll(fc.nat(), async (night, pick) => {
    const app = await enterTidily(night);
    const truth = truthOf(night);
    const index = pick % truth.length;
    const loads = truth
      .slice(0, index + 1)
      .reduce((sum, one) => sum + one.tickets.length + Number(one.rejected), 0);
    const moved = truth[index].rejected ? 0 : truth[index].tickets.at(-1);
    app.correct('check', index, { 'check-through': String(loads - 1) });
    const nets = { [index]: -moved, [index + 1]: moved };
    expect(stretchesIn(app)).toEqual(
      truth.map((one, at) =>
        rounded({ ...one, net: one.net + (nets[at] ?? 0) })
      )
    );
    app.correct('check', index, { 'check-through': String(loads) });
    expect(stretchesIn(app)).toEqual(truth.map(rounded));
  }));

test('7. only a newly arrived ticket takes a truck off what is on the way', () =>
  forAll(
    fc.array(
      fc.constantFrom(
        'arrives',
        'stepped',
        'corrected',
        'back-filled',
        'removed',
        'checked'
      ),
      { maxLength: 6 }
    ),
    async (night, steps) => {
      const app = await enterTidily(night);
      const [first] = app.rows().check;
      app.onTheWay(9);
      for (const step of steps) {
        if (step === 'arrives' || step === 'back-filled') app.loads(1, '24');
        await insist(app);
        if (step === 'back-filled')
          moveAcross(
            app.editor,
            'ticket',
            app.rows().ticket.at(-1).id,
            first.id
          );
        if (step === 'corrected')
          app.correct('ticket', 0, { 'ticket-quantity': '20' });
        if (
          step === 'removed' &&
          app.rows().ticket[1].order < first.order &&
          app.rows().ticket[0].entered < first.entered
        )
          app.remove('ticket', 0);
        if (step === 'checked') app.check(truthOf(night).at(-1).station);
        if (step === 'stepped')
          app.correct('check', -1, {
            'check-through': String(
              app
                .rows()
                .ticket.filter(
                  ({ order }) => order < app.rows().check.at(-1).order
                ).length - 1
            ),
          });
        await insist(app);
        if (step === 'stepped' && steps.includes('back-filled')) return;
      }
      expect(app.state().typed['more-trucks']).toBe(
        String(9 - steps.filter((one) => one === 'arrives').length)
      );
    }
  ));

test('8. reordering or removing one segment changes no other segment’s or area’s quantity', () =>
  forAll(fc.nat(), fc.nat(), async (night, from, to) => {
    const app = await enterTidily(night);
    const truth = truthOf(night).map(rounded);
    const { length } = app.rows().segment;
    moveSegment(app.editor, from % length, to % length);
    expect(stretchesIn(app)).toEqual(truth);

    const { id } = app.rows().segment[to % length];
    const { pieces } = app.analysis().path;
    const used =
      pieces.some(({ segment }) => segment.id === id) ||
      app.rows().move.some(({ segmentId }) => segmentId === id);
    app.remove('segment', to % length);
    // The loads on a segment that is gone are on no road, which blocks.
    expect(stretchesIn(app)).toEqual(used ? [] : truth);
  }));

test('9. "New from this" and "Next day" count no road twice', () =>
  forAll(async (night) => {
    const app = await enterUntidily(night);
    await app.finish('run-end-check');
    const { tool } = app.editor;
    const start = ({ values, rows }) =>
      inputsOf(
        tool,
        {
          inputs: values,
          rows: mapValues(tool.rowTables, (_table, kind) => rows?.[kind] ?? []),
        },
        'autoPlus'
      );
    const truth = truthOf(night);

    const again = figuresIn({ tool, ...start(sameSection(app.analysis())) });
    expect(again.theoretical).toBe((sumOf(truth, 'roadSf') / 100).toFixed(2));
    const { lane: segment } = analyse(start(carriedOn(app.analysis()))).plan[0];
    expect(segment.map(({ startStaFt }) => startStaFt)).toEqual([
      truth.at(-1).station,
      ...segment.slice(0, -1).map(({ endStaFt }) => endStaFt),
    ]);
  }));

test('an analysis that carries on from the last gives the figures of a fresh one', () =>
  forAll(fc.nat(), async (night, pick) => {
    const app = await enterUntidily(night);
    const figuresOf = ({ marks }) =>
      marks.map(({ flaw, tally }) => [flaw, tally?.areaSf, tally?.net]);
    for (const kind of ['ticket', 'check', 'move', 'deduction']) {
      const { length } = app.rows()[kind];
      if (length === 0) continue;
      analyse(app.editor.getInputs());
      app.remove(kind, pick % length);
      const copy = JSON.parse(JSON.stringify(app.editor.getInputs()));
      expect(figuresOf(app.state().outcome.numbers)).toEqual(
        figuresOf(analyse(copy))
      );
    }
  }));
