import { createMemoryRepository } from '@/calculation/data/memory-repository';
import { reportHtml } from '@/calculation/domain/report/report-html';
import { reportText } from '@/calculation/domain/report/report-text';
import { analyse } from '@/features/yield/domain/analysis';
import { dayOf } from '@/features/yield/domain/hand-over/job/day';
import {
  toDateGroups,
  toDateNotes,
  toDateReport,
} from '@/features/yield/domain/hand-over/job/describe';
import { shiftDateOf } from '@/features/yield/domain/hand-over/job/filing';
import {
  daysToDate,
  jobAround,
} from '@/features/yield/domain/hand-over/job/totals';
import { linesOf } from '@/features/yield/domain/hand-over/spreadsheet/sheet';
import { asCsv } from '@/features/yield/domain/hand-over/spreadsheet/write';
import { finishRow } from '@/features/yield/presentation/commands/rows';
import { createJobStore } from '@/features/yield/presentation/job/job-store';
import { startNextDay } from '@/features/yield/presentation/job/next-day';
import { TOOLS } from '@/wiring/tools';

import { NOW, outcomeOf, reportOf, textOfHtml } from '../support/cases';
import { readTable, sumOf } from '../support/csv';
import { open } from '../support/editor';
import { WEEK } from '../support/nights';
import { recordOf } from '../support/records';

const MENDED = { ...WEEK, wednesday: { ...WEEK.wednesday, start: '12630' } };

/** The job of these records in every form, as the one with this id has it. */
function seenFrom(id, records) {
  const analysisOf = (one) => outcomeOf(records[one]).numbers;
  const days = Object.keys(records).map((one, index) =>
    dayOf(analysisOf(one), {
      id: one,
      createdAt: NOW.replace('000Z', `00${index}Z`),
    })
  );
  const analysis = analysisOf(id);
  const job = jobAround(
    days.find((day) => day.id === id),
    days
  );
  const report = reportOf(records[id], toDateReport(job, analysis));
  const figures = toDateGroups(job, analysis).flatMap((group) => group.figures);
  return {
    job,
    figures: Object.fromEntries(
      figures.map(({ key, text }) => [key, text.split(' ')[0]])
    ),
    notes: toDateNotes(job, analysis.unit),
    text: reportText(report),
    page: textOfHtml(reportHtml(report)),
    rows: (table) =>
      readTable(
        asCsv(
          daysToDate(job).flatMap((day) =>
            linesOf(table, day, analysisOf(day.id))
          )
        )
      ),
  };
}

describe('a day that cannot be right', () => {
  const day = (number, more) => ({
    ...{ job: 'J', rate: '165', width: '12', pavingDate: `2027-01-0${number}` },
    ...{ start: `1${number}000`, end: `1${number + 1}000`, ...more },
  });
  const after = (first) =>
    seenFrom('two', { one: day(1, first), two: day(2, { total: '110' }) });

  test.each([
    [{ total: '110', mode: 'tickets' }, 'total of 110.00'],
    [{ tickets: ['55', '55'], mode: 'total' }, '2 tickets not counted'],
  ])('holds up the total while its loads are hidden', (first, why) => {
    const { text } = after(first);
    expect(text).toContain('no total');
    expect(text).toContain(why);
  });

  test('holds up the total where it was entered twice, until both count', () => {
    const one = day(1, { total: '110' });
    const { job, text } = seenFrom('two', { one, two: one });
    expect(text).toContain('the same road');
    const two = { ...one, overlapKept: job.open.doubt.kept };
    expect(seenFrom('two', { one, two }).text).toContain('220.00 tons placed');
  });

  test('leaves a gap that is named, where it is filed under another course', () => {
    const [one, two, three] = [1, 2, 3].map((number) =>
      day(number, {
        start: String(number * 2000),
        end: String(number * 2000 + 2000),
        total: '220',
        course: number === 2 ? 'Bindr' : 'Binder',
      })
    );
    expect(seenFrom('three', { one, two, three }).notes).toEqual([
      expect.stringContaining('No day counts the 2000.00 ft'),
      expect.stringContaining('Bindr'),
    ]);
  });

  test('is named while it has unsaved edits', async () => {
    const repository = createMemoryRepository(TOOLS);
    await repository.save(recordOf('one', day(1, { total: '110' })), 'none');
    const first = await open(repository, { id: 'one' });
    first.type({ total: '121' });
    await first.saver.flush();
    const added = await createJobStore(repository).toDate(
      outcomeOf(day(2, { total: '110' })),
      { id: 'two', createdAt: NOW }
    );
    expect(added.value.blocks[0].footnote).toBe(
      'Jan 1 has edits that are not saved, and so not in the total.'
    );
  });

  test('is named while it has never been saved', async () => {
    const repository = createMemoryRepository(TOOLS);
    const first = await open(repository);
    first.type(day(1, { total: '110' }));
    await first.saver.flush();
    const { value } = await createJobStore(repository).toDate(
      outcomeOf(day(2, { total: '110' })),
      { id: 'two', createdAt: NOW }
    );
    expect(value.lines[0]).toMatch(/1 day: 110.00.*may be left out/);
    expect(JSON.stringify(value.blocks)).toContain('Jan 1 has not been saved');
  });

  test.each([
    ['', 1],
    ['SB', 0],
  ])(
    'with another’s start and the lane “%s” is named %d times',
    (lane, count) => {
      const road = { start: '0', end: '1000' };
      const one = day(1, { ...road, total: '110', lane: 'NB' });
      const two = day(2, { ...road, end: '1200', total: '133', lane });
      expect(seenFrom('two', { one, two }).notes).toHaveLength(count);
    }
  );

  test.each([
    { lane: 'L1 SB', start: '1500', end: '1200' },
    { lane: '', start: '1200', end: '1500' },
  ])('may be a night entered again as %j', (again) => {
    const one = day(1, {
      lane: 'SB L1',
      start: '1500',
      end: '1200',
      total: '33',
    });
    const two = { ...one, ...again };
    expect(seenFrom('two', { one, two }).text).toMatch(
      /It has the same road as/
    );
  });

  test.each([
    ['Surfce', 1],
    ['Surfcae', 1],
    ['Surface course', 1],
    ['Top surface', 1],
    ['Surface 2', 0],
    ['Service', 0],
  ])('in a course named %s is named %d times', (course, count) => {
    const one = day(1, { total: '110', course: 'Surface' });
    const two = day(2, { total: '110', course });
    expect(seenFrom('two', { one, two }).notes).toHaveLength(count);
  });

  test.each([
    ['12100', '132', 'It counts 100.00 ft'],
    ['11900', '99', 'No day counts the 100.00 ft'],
  ])(
    'is set beside the day it went on from, corrected to %s',
    (end, total, why) => {
      const north = day(1, { total: '110' });
      const south = day(1, { end, total });
      const next = day(2, {
        total: '110',
        followsId: 'south',
        followsAt: '12000',
      });
      expect(seenFrom('next', { north, south, next }).text).toContain(why);
    }
  );

  test.each(['NB', 'Northbound', ''])(
    'that starts inside NB’s last day holds up the total, in the lane “%s”',
    (lane) => {
      const one = day(1, { total: '110', lane: 'NB' });
      const two = day(2, { total: '115', start: '11950', lane });
      expect(seenFrom('two', { one, two }).text).toContain(
        'It counts 50.00 ft'
      );
    }
  );

  test('that has another course’s ticket holds up both totals, until one says that both count', () => {
    const [binder, surface] = ['Binder', 'Surface'].map((course) => ({
      ...dayOf(outcomeOf(day(1, { total: '110', course })).numbers, {
        id: course,
        createdAt: NOW,
      }),
      tickets: ['7020'],
    }));
    const { open: asked } = jobAround(surface, [binder]);
    expect(asked.problem).toBe(
      'It has 1 ticket that another record of Jan 1 · Binder also has: 7020.'
    );
    const agreed = { ...surface, agreed: { overlap: asked.doubt.kept } };
    expect(jobAround(binder, [agreed]).open.problem).toBeNull();
  });

  test('that was entered twice, with its lane spelt two ways, holds up the total', () => {
    const one = day(1, { total: '110', lane: 'Left' });
    const two = day(1, { total: '112', lane: 'Lt', pavingDate: '2027-01-09' });
    expect(seenFrom('two', { one, two }).text).toContain('the same road');
  });

  test.each([
    [{ course: 'Top 9.5' }, 'records in “Top 9.5” are not in the total'],
    [{ pavingDate: '2027-01-09' }, 'Jan 2 went on from a record that is not'],
    [{ width: '11' }, 'figured at 12 ft, and Jan 1 at 11 ft'],
  ])(
    'is named by the day that went on from it, once it has %j',
    (more, why) => {
      const link = { followsId: 'one', followsAt: '12000', followsWidth: '12' };
      const one = day(1, { total: '110', course: 'Top', ...more });
      const two = day(2, { total: '110', course: 'Top', ...link });
      expect(
        seenFrom('two', { one, two }).notes.join().replace(/\s/g, ' ')
      ).toContain(why);
    }
  );

  test('is named by the day that went on from it, once it is in another job', () => {
    const two = day(2, { total: '110', followsId: 'one', followsAt: '12000' });
    expect(seenFrom('two', { two }).text).toContain(
      'some work may be left out'
    );
  });

  test('leaves a gap that is named, though only the day that went on from it has a lane', () => {
    const one = day(1, { total: '99', end: '11900' });
    const two = day(2, {
      total: '110',
      lane: 'NB',
      followsId: 'one',
      followsAt: '12000',
    });
    expect(seenFrom('two', { one, two }).text).toContain(
      'No day counts the 100.00 ft'
    );
  });

  test('is named beside the total', () => {
    expect(after({ total: '220' }).notes).toEqual([
      'Jan 1 has a yield of 200.0 %. Check its inputs.',
    ]);
  });

  test('that runs into the day before from its far end holds up the total', () => {
    const { job } = seenFrom('two', {
      one: day(1, { total: '110' }),
      two: day(2, { start: '13000', end: '11950', total: '115' }),
    });
    expect(job.open.problem).toContain('50.00 ft');
  });

  test('a short ticket number that two days share, at one weight, is asked about', () => {
    const tickets = ['22.1', '21.9', '22.2', '21.8', '22'];
    const { job } = seenFrom('two', {
      one: day(1, { firstTicketNo: 501, tickets }),
      two: day(2, { firstTicketNo: 505, tickets: [...tickets].reverse() }),
    });
    expect(job.open.problem).toContain('505 (22.00)');
  });
});

describe('a week with two courses, a shared date, an unfinished night and a corrected one', () => {
  const tons = (...parts) => parts.reduce((sum, part) => sum + part);
  // Thursday counts to its check, and Tuesday has a driveway of 100 sy.
  const surface = {
    net: tons(5 * 22.4, 8 * 22.5, 5 * 22.1, 23, 3 * 21.8, 90 - 3),
    sy: ((1000 + 1630 + 1000 + 200 + 600 + 800) * 12) / 9 + 100,
  };
  const leveling = { net: 206 + 98, sy: ((4000 + 2000) * 12) / 9 };

  test.each([
    ['friday', surface, 5, 2 * 21.8],
    ['thursdayLeveling', leveling, 2, 0],
  ])(
    'from %s, every form has the totals of separate arithmetic',
    (id, { net, sy }, days, uncounted) => {
      const theoretical = (sy * MENDED[id].rate) / 2000;
      const percent = ((100 * net) / theoretical).toFixed(1);
      const [placed, planned, area] = [net, theoretical, sy].map((one) =>
        one.toFixed(2)
      );
      const { figures, text, page, rows } = seenFrom(id, MENDED);

      expect(figures).toMatchObject({
        'to-date-net': placed,
        'to-date-theoretical': planned,
        'to-date-area-sy': area,
        'to-date-yield': percent,
      });
      for (const form of [text, page]) {
        expect(form).toContain(
          `To date, ${days} days: ${placed} tons placed, yield ${percent} %`
        );
        expect(form).toMatch(
          new RegExp(
            `To date:? ?${planned} tons[^\\n]*${placed} tons[^\\n]*${area} sy`
          )
        );
      }
      const stretches = rows('stretches');
      expect(sumOf(stretches, 'Net (tons)')).toBeCloseTo(net, 4);
      expect(sumOf(stretches, 'Theoretical (tons)')).toBeCloseTo(
        theoretical,
        4
      );
      expect(sumOf(stretches, 'Area (sy)')).toBeCloseTo(sy, 4);
      expect(new Set(stretches.map((row) => row.Course))).toEqual(
        new Set([MENDED[id].course])
      );
      expect(sumOf(rows('tickets'), 'Quantity (tons)')).toBeCloseTo(
        net + uncounted,
        4
      );
    }
  );

  test('the first lines are the engineer’s message', () => {
    expect(seenFrom('friday', MENDED).text.split('\n').slice(0, 4)).toEqual([
      'SR 50 · SP-12.5 · Jan 8, 2027',
      expect.stringMatching(/^87\.00 tons placed, yield 98\.9 %/),
      'To date, 5 days: 577.90 tons placed, yield 99.0 % (without 43.60 tons delivered on unfinished days)',
      'Estimate. Not for acceptance or payment.',
    ]);
  });

  test('the days that make up Previous are listed, with what Thursday leaves out', () => {
    const { text, page } = seenFrom('friday', MENDED);
    for (const form of [text, page]) {
      expect(form).toMatch(
        /Jan 4, 2027 · 100\+00 to 110\+00\W*112\.00.*Jan 5, 2027 · 110\+00 to 126\+30\W*180\.00.*Jan 6, 2027 · 126\+30 to 136\+30\W*110\.50.*Turn lane · 200\+00 to 202\+00\W*23\.00.*Jan 7, 2027 · 136\+30 to 142\+30\W*65\.40/s
      );
      expect(form).toContain('leaves out 43.60 tons');
    }
  });

  test.each(['wednesday', 'turnLane'])(
    'from %s, two records of one date are Today, and one day',
    (id) => {
      const { figures, text } = seenFrom(id, MENDED);
      expect(figures).toMatchObject({
        'previous-net': '292.00',
        'today-net': '133.50',
      });
      expect(text).toContain('To date, 3 days: 425.50 tons');
    }
  );

  test('until the overlap is mended there is no total, and both days are named', () => {
    const { figures, text, page } = seenFrom('friday', WEEK);
    expect(figures['to-date-yield']).toBe('—');
    for (const form of [text, page])
      expect(form).toMatch(/Jan 6, 2027: .*380\.00 ft.*Jan 5/);
    expect(seenFrom('wednesday', WEEK).job.open.doubt.mend).toEqual({
      fromFt: 12250,
      toFt: 12630,
    });
  });
});

test('a short day that lies wholly within a corrected one is an overlap too', () => {
  const wednesday = { ...WEEK.wednesday, tickets: ['22'], finish: '124+50' };
  const { job } = seenFrom('wednesday', { tuesday: WEEK.tuesday, wednesday });
  expect(job.open.problem).toContain('It counts 200.00 ft');
});

test('the same stations in another lane are no overlap', () => {
  const inLane = (label, { start, width, ...day }) => ({
    ...day,
    segments: [{ label, start, width }],
  });
  const records = {
    tuesday: inLane('R1', WEEK.tuesday),
    wednesday: inLane('L1', WEEK.wednesday),
  };
  expect(seenFrom('wednesday', records).figures['to-date-net']).toBe('290.50');
});

test('a target far from its course’s is in no total until it is said to belong', () => {
  const leveling = { ...WEEK.thursdayLeveling, course: 'sp-12.5' };
  const asked = seenFrom('leveling', { monday: WEEK.monday, leveling });
  expect(asked.job.open.doubt).toEqual({ kind: 'course' });
  expect(asked.figures['to-date-net']).toBe('—');
  const kept = {
    monday: WEEK.monday,
    leveling: { ...leveling, sameCourse: true },
  };
  expect(seenFrom('leveling', kept).figures['to-date-net']).toBe('210.00');
});

test.each([
  ['2.38', 'Its Gmm, 2.38, is far from this course’s 2.5.'],
  ['2.48', null],
])('a Gmm of %s in a course of 2.5', (gmm, problem) => {
  const mat = { method: 'thicknessGmm', density: '93', depth: '1.5' };
  const monday = { ...WEEK.monday, ...mat, gmm: '2.5' };
  const tuesday = { ...WEEK.tuesday, ...mat, gmm };
  expect(seenFrom('tuesday', { monday, tuesday }).job.open.problem).toBe(
    problem
  );
});

test('what an unfinished day leaves out is said, also when it is a deduction', () => {
  const night = {
    ...WEEK.thursday,
    tickets: ['22', '22'],
    checks: [{ afterTicket: 2, station: '140+30' }],
    deductions: [{ quantity: '10', reason: 'unused' }],
  };
  const { figures, notes, text, page, rows } = seenFrom('night', { night });
  expect(figures['to-date-net']).toBe('44.00');
  for (const form of [notes[0], text, page, rows('stretches')[0].Remark])
    expect(form).toContain('leaves out 10.00 tons deducted');
});

test('a total that was cleared after a check is no deduction', () => {
  const checks = [{ afterTicket: 1, station: '142+30', runningTotal: '66' }];
  const night = { ...WEEK.thursday, tickets: undefined, checks };
  const { notes, text, rows } = seenFrom('night', { night });
  for (const form of [notes[0], text, rows('stretches')[0].Remark])
    expect(form).not.toContain('tons deducted');
});

test.each([
  [1, '2027-01-07', '2027-01-06'],
  [1, '2027-01-06', null],
  [21, '2027-01-07', null],
])(
  'begun at %d o’clock on Jan 7 and dated %s, the shift’s date on offer is %s',
  (hour, pavingDate, offer) => {
    expect(
      shiftDateOf({ pavingDate }, new Date(2027, 0, 7, hour).toISOString())
    ).toBe(offer);
  }
);

describe('Next day', () => {
  const UNFINISHED = { ...WEEK.tuesday, finish: undefined };
  const settle = () => jest.advanceTimersByTimeAsync(100);
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 6, 12) }));
  afterEach(() => jest.useRealTimers());

  async function tapped(id, records) {
    const repository = createMemoryRepository(TOOLS);
    for (const [one, values] of Object.entries(records))
      await repository.save(recordOf(one, values), 'none');
    const app = await open(repository, { id });
    const steps = {
      askJob: jest.fn(),
      open: jest.fn(),
      start: jest.fn(),
      save: app.saver.save,
    };
    startNextDay(app.editor, createJobStore(repository), steps);
    await settle();
    return {
      ...app,
      steps,
      started: () => steps.start.mock.calls[0]?.[0].values,
    };
  }

  describe('with two lanes', () => {
    const lane = (name, day, start, end, more) => ({
      ...{ job: 'J', rate: '165', width: '12', lane: name, start, end },
      ...{ pavingDate: `2027-01-0${day}`, total: String((end - start) * 0.11) },
      ...more,
    });

    test('keeps the lane, and names it in the report and the rows', async () => {
      const north = lane('NB', 4, '0', '1000');
      const app = await tapped('north', { north });
      expect(app.started()).toMatchObject({ lane: 'NB', start: 1000 });
      const { text, rows } = seenFrom('north', { north });
      expect(text).toMatch(/^J · NB · Jan 4/);
      expect(rows('stretches')[0].Lane).toBe('NB');
      expect(rows('tickets')[0].Lane).toBe('NB');
    });

    test('goes on in the open one’s lane, unasked, where both are named', async () => {
      const app = await tapped('north', {
        north: lane('NB', 4, '0', '1000'),
        south: lane('SB', 5, '0', '2500'),
      });
      expect(app.started()).toMatchObject({ lane: 'NB', start: 1000 });
    });

    test('never takes the other lane’s next day for its own', async () => {
      const app = await tapped('south', {
        north: lane('', 4, '0', '2000'),
        south: lane('', 5, '0', '2500'),
        next: lane('', 6, '2000', '3000', {
          followsId: 'north',
          followsAt: '2000',
        }),
      });
      await app.answer('next-day-own');
      await settle();
      expect(app.started().start).toBe(2500);
    });
  });

  test('first asks where an unfinished day ended, and starts there', async () => {
    const app = await tapped('night', { night: UNFINISHED });
    expect(app.started()).toBeUndefined();
    await app.answer('run-end-other');
    app.type({ 'run-end-station': '12630' });
    finishRow(app.editor);
    await settle();
    expect(app.started()).toMatchObject({
      job: 'SR 50',
      course: 'SP-12.5',
      start: 12630,
    });
    expect(app.state().dirty).toBe(false);
  });

  test.each([
    ['after its check', UNFINISHED],
    ['with no check', { ...UNFINISHED, checks: [] }],
  ])('guesses no station for loads %s', async (_name, night) => {
    const app = await tapped('night', { night });
    await app.answer('dialog-cancel');
    await settle();
    expect(app.started()).toBeUndefined();
  });

  test('goes on from the course’s latest day', async () => {
    const { monday, tuesday, thursdayLeveling } = WEEK;
    const app = await tapped('monday', { monday, tuesday, thursdayLeveling });
    expect(app.started()).toMatchObject({
      start: 12630,
      rate: '165',
      pavingDate: '2027-01-06',
    });
  });

  test.each([
    ['next-day-own', { start: 11000, width: 12 }],
    ['next-day-latest', { start: 2200, width: 6 }],
  ])('asks where the latest day is on other road: %s', async (answer, next) => {
    const day = { job: 'SR 7', rate: '165', pavingDate: '2027-01-05' };
    const app = await tapped('mainline', {
      mainline: {
        ...day,
        start: '10000',
        end: '11000',
        width: '12',
        total: '110',
      },
      ramp: { ...day, start: '2000', end: '2200', width: '6', total: '11' },
    });
    await app.answer(answer);
    await settle();
    expect(app.started()).toMatchObject(next);
  });

  test('takes the date of a day that was set up and never begun', async () => {
    const { job, course, rate } = WEEK.monday;
    const app = await tapped('monday', {
      monday: WEEK.monday,
      empty: {
        job,
        course,
        rate,
        start: '11000',
        width: '12',
        tickets: [],
        pavingDate: '2027-01-06',
      },
    });
    expect(app.started().pavingDate).toBe('2027-01-06');
  });

  test('leads to the latest day where that is unfinished', async () => {
    const app = await tapped('monday', {
      monday: WEEK.monday,
      night: UNFINISHED,
    });
    await app.answer('dialog-confirm');
    expect(app.steps.open.mock.calls).toMatchObject([[{ id: 'night' }]]);
    expect(app.started()).toBeUndefined();
  });

  test.each([
    ['2027-01-02', '2027-01-06'],
    ['2027-01-06', '2027-01-07'],
    ['2027-01-09', '2027-01-10'],
  ])('on Jan 6, the day after %s is %s', async (pavingDate, next) => {
    const app = await tapped('day', { day: { ...WEEK.monday, pavingDate } });
    expect(app.started().pavingDate).toBe(next);
  });
});

describe('a second lane with no label', () => {
  const day = (date, start, end, more) => ({
    ...{ job: 'SR 50', course: 'SP-12.5', rate: '165', width: '12' },
    ...{ pavingDate: `2027-01-0${date}`, start, end, total: '88', ...more },
  });
  const first = day(4, '10000', '11380', { total: '152' });

  test('is not asked about where it follows on from its own day', () => {
    const second = day(5, '10000', '10800');
    const third = day(6, '10800', '11600', { course: 'sp 12.5' });
    const { figures } = seenFrom('third', { first, second, third });
    expect(figures['to-date-net']).toBe('328.00');
  });

  test('a gap between days is named', () => {
    const { notes, text } = seenFrom('second', {
      first,
      second: day(5, '11480', '12280'),
    });
    expect(notes).toEqual([expect.stringContaining('100.00 ft')]);
    expect(text.split('\n\n')[0]).toContain('gap');
  });

  test('a day with a lane’s label leaves no gap between days with none', () => {
    const segments = [
      { label: 'R1', start: '11380', end: '12180', width: '12' },
    ];
    const second = day(5, '', '', { segments });
    const third = day(6, '12180', '12980');
    expect(seenFrom('third', { first, second, third }).notes).toEqual([]);
  });

  test('a gap is named in a day’s second lane too', () => {
    const lane = (label, start, end) => ({ label, start, end, width: '12' });
    const { notes } = seenFrom('second', {
      first: day(4, '', '', { segments: [lane('R1', '10000', '10800')] }),
      second: day(5, '', '', {
        segments: [lane('R2', '10000', '10400'), lane('R1', '11000', '11400')],
      }),
    });
    expect(notes).toEqual([expect.stringContaining('200.00 ft')]);
  });

  test('a day at another target than the one before is named', () => {
    const second = day(5, '11380', '12180', { rate: '156' });
    expect(seenFrom('second', { first, second }).notes).toEqual([
      'Jan 5 is figured at 156.0 lb/sy, and Jan 4 at 165.0 lb/sy.',
    ]);
  });

  test('tickets that two days share hold up the total until both count', () => {
    const night = (...where) => {
      const values = day(...where, { mode: 'tickets', tickets: ['22.3'] });
      const inputs = outcomeOf(values).numbers.inputs;
      const ticket = [{ ...inputs.rows.ticket[0], ticketNo: '77204' }];
      const analysis = analyse({ ...inputs, rows: { ...inputs.rows, ticket } });
      return dayOf(analysis, { id: where[0], createdAt: NOW });
    };
    const days = [night(4, '0', '200'), night(5, '200', '400')];
    const { open: asked } = jobAround(days[1], days);
    expect(asked.problem).toBe('It has 1 ticket that Jan 4 also has: 77204.');
    const agreed = { ...days[1], agreed: { overlap: asked.doubt.kept } };
    expect(jobAround(agreed, days).open.problem).toBeNull();
  });

  test('an overlap is also named on the day that runs into the next', () => {
    const second = day(5, '11330', '12130');
    const { notes, text } = seenFrom('first', { first, second });
    expect(text).toContain('It counts 50.00 ft');
    expect(notes).toEqual([
      expect.stringMatching(
        /^Jan 5.*It counts 50.00 ft that Jan 4 also counts/
      ),
    ]);
  });

  test('agrees to one overlap at a time', () => {
    const second = day(5, '10000', '10900', { total: '99' });
    const doubtAfter = (overlapKept) =>
      seenFrom('third', {
        ...{ first, second },
        third: day(6, '10800', '11600', { overlapKept }),
      }).job.open.doubt;
    const own = doubtAfter('');
    expect(own.mend).toEqual({ fromFt: 10800, toFt: 10900 });
    const other = doubtAfter(own.kept);
    expect(other.mend).toEqual({ fromFt: 10800, toFt: 11380 });
    expect(doubtAfter(other.kept)).toBeUndefined();
  });
});
