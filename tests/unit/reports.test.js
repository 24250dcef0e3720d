import { reportHtml } from '@/calculation/domain/report/report-html';
import { reportText } from '@/calculation/domain/report/report-text';

import shift from '../fixtures/night-shift.json';
import { MIXES, outcomeOf, reportOf } from '../support/cases';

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
      { afterTicket: 2, segment: 2, station: '2800', runningTotal: '230.9' },
    ],
    runEnds: [{ segment: 1, at: 'planned' }],
    'finish-onTheWay': '44',
    'finish-loadSize': '22',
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

const textOfHtml = (html) =>
  html
    .replace(/<style>.*<\/style>/s, '')
    .replace(/<[^>]+>/g, '')
    .replaceAll('&#39;', "'");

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

    for (const [text, between] of [
      [reportText(report), ': '],
      [textOfHtml(reportHtml(report)), ''],
    ]) {
      for (const figure of groups.flatMap(({ figures }) => figures)) {
        expect(figure.text).toMatch(/\d/);
        expect(text).toContain(figure.label + between + figure.text);
      }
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
    reportOf({ ...shift, finished: true, notes: 'Cold joint at the bridge' })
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
  expect(text).toContain('7. Ticket 481007 · Quantity 22.90 tons');
  expect(text).toContain('From Ticket 481017 · Note rejected, cold');
  expect(text).toContain('Cold joint at the bridge');
  expectWorkingToHold(text);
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
  expect(reportText(report).split('\n')[0]).toBe(title);
  expect(reportHtml(report)).toContain(
    '<h1>A&amp;B &lt;Ramp &quot;C&quot;&gt; 5&#39; / lift 2</h1>'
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
