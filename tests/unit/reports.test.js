import { signedBy } from '@/calculation/domain/report/report';
import { reportHtml } from '@/calculation/domain/report/report-html';
import { reportText } from '@/calculation/domain/report/report-text';
import { dayOf } from '@/features/yield/domain/hand-over/job/day';
import { toDateReport } from '@/features/yield/domain/hand-over/job/describe';
import { jobAround } from '@/features/yield/domain/hand-over/job/totals';

import { MIXES, NOW, outcomeOf, reportOf, textOfHtml } from '../support/cases';
import { NIGHTS, WHOLE_SHIFT } from '../support/nights';

const SLAB = { width: '12.5', depth: '1.125' };
const LAYER = { start: '1012.5', ...SLAB };
const TOOLS = {
  'Constant yield': {
    ...LAYER,
    end: '2345.67',
    total: '171.33',
    deductions: [{ quantity: '2.5' }],
  },
  'yield in segments': {
    segments: [
      { ...LAYER, end: '2345.67' },
      {
        start: '3000',
        end: '2400',
        width: '11',
        endWidth: '3',
        depth: '4',
        rate: '440',
      },
    ],
    total: '301.7',
    checks: [
      { afterTicket: 1, station: '2000', runningTotal: '101.4' },
      { afterTicket: 2, station: '2800', runningTotal: '230.9' },
    ],
    moves: [{ afterTicket: 1, left: '2345.67', segment: 2 }],
    'more-onTheWay': '44',
    'more-loadSize': '22',
  },
  distance: {
    tool: 'distance',
    ...LAYER,
    available: '66.47',
    loadSize: '21.5',
    target: '1900',
  },
  'distance by loads': {
    tool: 'distance',
    ...LAYER,
    availableAs: 'loads',
    loadCount: '2.5',
    loadSize: '9',
    direction: 'down',
  },
  'radius turnout': {
    tool: 'turnout',
    ...SLAB,
    length: '30.5',
    radius: '25.25',
  },
  'flared turnout': {
    tool: 'turnout',
    ...SLAB,
    geometry: 'flare',
    length: '30',
    flareOffset: '7',
    flareLength: '19',
  },
  'rectangular turnout': {
    tool: 'turnout',
    ...SLAB,
    geometry: 'rect',
    length: '30',
  },
};

const DISCLAIMER = [
  /inputs and assumptions/,
  /confirm that the method fits/,
  /not decide contract acceptance or payment/,
  /contract documents .* govern/,
];

function evaluate(numbers) {
  const script = numbers
    .replaceAll('×', '*')
    .replaceAll('÷', '/')
    .replaceAll('−', '-')
    .replaceAll('²', '**2')
    .replaceAll('π', 'Math.PI');
  return new Function(`return ${script}`)();
}

function expectWorkingToHold(text) {
  const lines = [...text.matchAll(/^= (.+) = ([+-]?\d+\.(\d+))/gm)];
  expect(lines.length).toBeGreaterThan(2);
  const wrong = lines.filter(
    ([, numbers, result, decimals]) =>
      !(Math.abs(evaluate(numbers) - result) <= 0.501 * 10 ** -decimals.length)
  );
  expect(wrong.map(([line]) => line)).toEqual([]);
}

function methodNoteOf({ material, density, moisture }) {
  if (density === '100') return ['density'];
  if (material === 'limerock') return moisture ? [] : ['moisture'];
  return material === 'asphalt' ? [] : [material];
}

describe.each(Object.entries(TOOLS))('%s', (_name, inputs) => {
  test.each(MIXES)('%j', (mix) => {
    const values = { ...mix, ...inputs };
    const { groups, notes } = outcomeOf(values);
    const report = reportOf(values);

    const keys = notes.map(({ key }) => key);
    expect(
      keys.filter((key) =>
        ['density', 'moisture', 'concrete', 'soil'].includes(key)
      )
    ).toEqual(methodNoteOf(mix));

    const figures = groups
      .flatMap((group) => group.figures)
      .filter(({ provisional }) => !provisional);
    const html = reportHtml(report);
    const tables = html.split('<h2>').map(textOfHtml);
    for (const { label, text } of figures) {
      expect(text).not.toBe('—');
      expect(reportText(report)).toContain(`${label}: ${text}`);
      expect(
        tables.some((table) => table.includes(label) && table.includes(text))
      ).toBe(true);
    }

    for (const text of [reportText(report), textOfHtml(html)]) {
      for (const note of notes) expect(text).toContain(note.text);
      for (const point of DISCLAIMER) expect(text).toMatch(point);
      expect(text).not.toMatch(
        /\b(pass(es|ed)?|fail(s|ed)?|accepted|in spec|tolerance)\b/i
      );
      expectWorkingToHold(text);
    }
  });
});

test('the night shift’s report has results first, then every row', () => {
  const text = reportText(
    reportOf({ ...WHOLE_SHIFT, notes: 'Cold joint at the bridge' })
  );
  const headings = text
    .split('\n')
    .filter((line) => /^[A-Z][^a-z]+$/.test(line));
  const order = [
    'WHOLE SECTION',
    'INPUTS',
    'TICKETS',
    'DEDUCTIONS',
    'DISCLAIMER',
    'FORMULAS',
  ];
  expect(headings[0]).toBe('WHOLE SECTION');
  expect(headings.filter((one) => order.includes(one))).toEqual(order);
  expect(text).toContain('7. Ticket 481007 · 22.90 tons');
  expect(text).toContain('21.91 tons · Ticket 481017 · rejected, cold');
  expect(text).toContain('Cold joint at the bridge');
  expectWorkingToHold(text);
});

test('mid-shift, a report gives no yield for road that is not paved', () => {
  // 1.5 in at Gmm 2.5 and 92.5 % is 162.3375 lb/sy: 108.225 tons on 1000 ft.
  const midShift = {
    ...{ method: 'thicknessGmm', gmm: '2.5', density: '92.5' },
    ...{ width: '12', depth: '1.5', start: '0', end: '4000' },
    tickets: Array(15).fill('21.645'),
  };
  const checks = [{ afterTicket: 15, station: '3000' }];
  const segments = [{ start: '0', end: '4000', width: '12', depth: '1.5' }];
  for (const values of [
    { ...midShift, stillPaving: true },
    { ...midShift, segments, checks },
  ]) {
    const report = reportOf(values);
    for (const text of [reportText(report), textOfHtml(reportHtml(report))]) {
      expect(text).toMatch(
        /The section is unfinished|Unfinished\. So far, to 30\+00/
      );
      expect(text).not.toMatch(/75\.0|less material|1\.1[23] in|-108|121\.8/i);
    }
  }
  expect(reportText(reportOf({ ...midShift, finish: 'as planned' }))).toMatch(
    /Yield: 75\.0 %.*Implied average depth/s
  );
});

test('the job and its paving date head a report, which names its author', () => {
  const report = signedBy(' J. Ortiz ', reportOf(NIGHTS[0]));
  expect(reportText(report).split('\n')[0]).toBe('SR 50 SP-12.5 · Jan 4, 2027');
  for (const text of [reportText(report), reportHtml(report)])
    expect(text).toContain('Prepared by: J. Ortiz');
  expect(reportText(report)).toMatch(
    /^1\. R1 100\+00 to 109\+90.*5 loads, 109\.99 tons on 1320\.00 sy/m
  );
  expect(report.fileName).toBe(
    'SR 50 SP 12 5 Asphalt yield Jan 4 2027-01-04.pdf'
  );
  expect(reportText(signedBy('', reportOf({ tool: 'turnout' })))).not.toMatch(
    /Job|Paving date|Prepared/
  );
});

test('a shift’s stretches are all on the first page, with its job to date', () => {
  const values = { ...WHOLE_SHIFT, job: 'SR 50' };
  const { numbers } = outcomeOf(values);
  const job = jobAround(dayOf(numbers, { id: 'a', createdAt: NOW }), []);
  const report = reportOf(values, toDateReport(job, numbers));
  const [, first, second] = reportHtml(signedBy('J. Ortiz', report)).split(
    '<section>'
  );
  // The taper's last 100 ft have no load, so they join the stretch before.
  expect(textOfHtml(first)).toMatch(
    /To date.*Not for acceptance.*Stretches.*128\+30 to .*140\+00/s
  );
  expect(second).not.toContain('Stretches');
});

describe('each part of a report means what its heading says', () => {
  const MID_SHIFT = {
    ...{ rate: '165', start: '0', end: '4000', width: '12' },
    tickets: ['22', '22', '21', '21', '21', '21', '20.9', '21'],
    checks: [
      { afterTicket: 2, station: '400' },
      { afterTicket: 6, station: '1150' },
    ],
  };
  const bothForms = (values) => {
    const report = reportOf(values);
    return [reportText(report), textOfHtml(reportHtml(report))];
  };

  test('mid-shift, the last stretch is not called what was placed since', () => {
    const [text, page] = bothForms(MID_SHIFT);
    expect(text).toMatch(/LAST STRETCH\n.*\nNet placed: 84\.00 tons/);
    expect(text.split('\n')[1]).toMatch(/128\.00 tons.*101\.2 %.*41\.90 tons/);
    for (const form of [text, page])
      expect(form).not.toMatch(/since the last check/i);
  });

  test('the whole night’s gross is not given to "So far"', () => {
    const blocks = reportOf(MID_SHIFT).blocks();
    const withGross = blocks.filter(
      (block) => /Gross/.test(JSON.stringify(block)) && block.kind !== 'steps'
    );
    expect(withGross).toHaveLength(1);
    expect(JSON.stringify(withGross)).not.toMatch(/so far/i);
  });

  test('once finished, it has no results so far or of the last stretch', () => {
    for (const form of bothForms({ ...MID_SHIFT, finish: '1530' }))
      expect(form).not.toMatch(/So far, to|last stretch|since the last check/i);
  });

  test('one table tells the road, in a person’s words', () => {
    const [text, page] = bothForms(WHOLE_SHIFT);
    expect(text.match(/^STRETCHES$/gm)).toHaveLength(1);
    for (const form of [text, page])
      expect(form).not.toMatch(
        /Running checks|Where runs stopped|^MOVES$|Lane Lane|From station/im
      );
  });

  test('a first day has its total in one line, and no row of dashes', () => {
    const { numbers } = outcomeOf(NIGHTS[0]);
    const job = jobAround(dayOf(numbers, { id: 'a', createdAt: NOW }), []);
    const report = reportOf(NIGHTS[0], toDateReport(job, numbers));
    for (const form of [reportText(report), textOfHtml(reportHtml(report))]) {
      expect(form.match(/To date.{0,44}/gi)).toEqual([
        expect.stringMatching(/528\.44 tons.*100\.9 %/),
      ]);
      expect(form).not.toMatch(/Previous|—/);
    }
  });
});

test('however long it is, each page has the title, and the disclaimer has company', () => {
  for (let count = 1; count <= 110; count++) {
    const values = {
      ...TOOLS['Constant yield'],
      tickets: Array(count).fill('21.5'),
    };
    const pages = reportHtml(reportOf({ ...values, title: 'Ramp' }))
      .split('<section>')
      .slice(1)
      .map(textOfHtml);
    expect(pages.join('').match(/48\d{4}21\.50 tons/g)).toHaveLength(count);
    for (const page of pages) {
      expect(page).toMatch(/^Ramp/);
      if (/481\d{3}/.test(page)) expect(page).toContain('#TicketQuantity');
      if (page.includes('Disclaimer'))
        expect(page).toMatch(/481\d{3}|Returned|Net placed ÷/);
    }
  }
});

test('inputs are echoed as typed, and hidden ones are left out', () => {
  const text = reportText(
    reportOf({ ...MIXES[1], ...TOOLS['Constant yield'], rate: '777' })
  );
  expect(text).toContain('Gmm: 2.456\nDensity: 100 %\nStart station: 10+12.50');
  expect(text).toContain('Depth: 1.125 in');
  expect(text).not.toContain('777');
});

test('an invalid input is named, and gives no figure that depends on it', () => {
  const text = reportText(
    reportOf({ ...MIXES[1], ...TOOLS['Constant yield'], gmm: '24.5' })
  );
  expect(text).toContain(
    'Check inputs\nEstimate. Not for acceptance or payment.\n\nINPUTS TO CHECK\nGmm: Must be from 2 to 3.2.'
  );
  expect(text).toContain('Theoretical: —');
  expect(text).toContain('Net placed: 168.83 tons');
});

test('the user’s text stays text', () => {
  const title = `A&B <Ramp "C"> 5' / lift 2`;
  const segments = [
    { ...LAYER, end: '2000', label: '<img src=x>' },
    { ...LAYER, end: '3000' },
  ];
  const report = reportOf({ title, notes: '</p><script>1</script>', segments });
  expect(reportText(report).split('\n')[0]).toBe(`${title} · Jan 6, 2027`);
  expect(reportHtml(report)).toContain(
    '<h1>A&amp;B &lt;Ramp &quot;C&quot;&gt; 5&#39; / lift 2 · Jan 6, 2027</h1>'
  );
  expect(reportHtml(report)).not.toMatch(/<script|<img|https?:/);
  expect(report.fileName).toBe('A B Ramp C 5 lift 2 2027-01-06.pdf');
});

test.each([
  ['', 'Asphalt yield Jan 6 2027-01-06.pdf'],
  ['../..', 'Report 2027-01-06.pdf'],
  ['Peña 12+50', 'Peña 12+50 2027-01-06.pdf'],
])('the title "%s" is filed as %s', (title, name) => {
  expect(reportOf({ title }).fileName).toBe(name);
});

test('an end that the work did not reach is reported as the plan’s', () => {
  const report = reportOf({
    rate: '165',
    start: '0',
    end: '1000',
    width: '12',
    total: '88',
    finish: '8+00',
  });
  expect(reportText(report)).toContain('Planned end station: 10+00.00');
});
