import fc from 'fast-check';

import { explain } from '@/calculation/domain/field-parser';
import { keysAfter } from '@/core/pad/masked-keys';
import {
  formatStation,
  parseStation,
  showStationKeys,
  stationKeys,
} from '@/roadway/stations';

const read = (text, style = 'autoPlus') =>
  parseStation(text, style).match((feet) => feet, explain);

test.each([
  ['0', '0+00', 0],
  ['0+00', '0+00', 0],
  ['5', '0+05', 5],
  ['50', '0+50', 50],
  ['125', '1+25', 125],
  ['1250', '12+50', 1250],
  ['1250.5', '12+50.5', 1250.5],
  ['12+50', '12+50', 1250],
  ['99999+99.99', '99999+99.99', 9999999.99],
])('%s shows as %s and is %d ft', (keys, shown, feet) => {
  expect(showStationKeys(keys, 'autoPlus')).toBe(shown);
  expect(read(keys)).toBe(feet);
});

test.each([
  'Sta. 12+50',
  'STA 12 + 50',
  '1,250',
  '  12+50 ',
  'station 12+50',
  'Sta12+50',
])('pasted "%s" is 1250 ft', (text) => expect(read(text)).toBe(1250));

test.each([
  ['12+5', /12\+05 or 12\+50/],
  ['12+500', /12\+50\./],
  ['12+', /12\+00/],
  ['1+2+3', /one plus/],
  ['-0+50', /negative/],
  ['12,50', /comma/],
  ['12+50 LT', /letters/],
  ['1e3', /“e”/],
  ['12 50', /space/],
  ['+50', /before the plus/],
  ['1.5+50', /before the plus/],
  ['100000+00', /99999\+99\.99/],
])('"%s" is refused with its cause', (text, cause) =>
  expect(read(text)).toMatch(cause)
);

test('the explicit style asks for the plus', () => {
  expect(read('1250', 'explicit')).toMatch(/Type the plus/);
  expect(read('12+50', 'explicit')).toBe(1250);
  expect(showStationKeys('1250', 'explicit')).toBe('1250');
});

test.each([
  [1199.999, '12+00.00'],
  [1250, '12+50.00'],
  [0.005, '0+00.01'],
  [3138750, '31387+50.00'],
])('%d ft is written %s', (feet, text) =>
  expect(formatStation(feet)).toBe(text)
);

test('a keyboard edits the keys, not the text that they show', () => {
  const mask = {
    show: (keys) => showStationKeys(keys, 'autoPlus'),
    adopt: (text) => text,
  };
  const after = (keys, text, replacing = false) =>
    keysAfter(mask, { keys, text, replacing });
  expect(after('1', '0+012')).toBe('12');
  expect(after('1250', '12+5')).toBe('125');
  expect(after('12', '0+12+')).toBe('12+');
  expect(after('1250', '13+50')).toBe('13+50');
  expect(after('1250', '12+500', true)).toBe('12+500');
});

test('any station survives being typed, in either style', () => {
  fc.assert(
    fc.property(
      fc.nat(999_999_999),
      fc.constantFrom('autoPlus', 'explicit'),
      (hundredths, style) => {
        const feet = hundredths / 100;
        expect(read(stationKeys(feet, style), style)).toBe(feet);
        expect(read(formatStation(feet), style)).toBe(feet);
      }
    )
  );
});

test('whatever is read as a station is that many feet', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'0011225599++., -eL'),
    maxLength: 8,
  });
  fc.assert(
    fc.property(text, (typed) => {
      const feet = parseStation(typed, 'autoPlus').unwrapOr(null);
      if (feet === null) return;
      const [stations, rest] = typed.includes('+')
        ? typed.split('+')
        : ['0', typed];
      expect(feet).toBeCloseTo(
        stations * 100 + Number(rest.replaceAll(',', '')),
        6
      );
      expect(typed).not.toMatch(/[eL-]|\d +\d/);
    }),
    { numRuns: 3000 }
  );
});
