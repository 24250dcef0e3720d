import fc from 'fast-check';

import { problemsOf } from '@/calculation/domain/outcome';
import { areaOf, outlineOf } from '@/features/turnout/domain/shape';

import { figuresOf, outcomeOf } from '../support/cases';

/** An arc's points, with its centre found from its flags as SVG specifies. */
function arcPoints([x1, y1], [radius, , , large, sweep, x2, y2]) {
  const [dx, dy] = [(x1 - x2) / 2, (y1 - y2) / 2];
  const reach =
    (large === sweep ? -1 : 1) *
    Math.sqrt(radius ** 2 / (dx * dx + dy * dy) - 1);
  const [cx, cy] = [reach * dy + (x1 + x2) / 2, -reach * dx + (y1 + y2) / 2];
  const from = Math.atan2(y1 - cy, x1 - cx);
  const turn =
    (Math.atan2(y2 - cy, x2 - cx) - from + 4 * Math.PI) % (2 * Math.PI);
  const swept = sweep ? turn : turn - 2 * Math.PI;
  return Array.from({ length: 1000 }, (_, index) => {
    const angle = from + (swept * (index + 1)) / 1000;
    return [cx + radius * Math.cos(angle), cy + radius * Math.sin(angle)];
  });
}

function enclosedArea(path) {
  const points = [];
  for (const [, command, text] of path.matchAll(/([MLA])([^MLAZ]+)/g)) {
    const numbers = text.trim().split(' ').map(Number);
    points.push(
      ...(command === 'A' ? arcPoints(points.at(-1), numbers) : [numbers])
    );
  }
  const twice = points.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length];
    return sum + x * nextY - nextX * y;
  }, 0);
  return Math.abs(twice) / 2;
}

test('the drawn outline encloses the computed area', () => {
  const feet = fc.integer({ min: 1, max: 200 });
  fc.assert(
    fc.property(
      fc.constantFrom('radius', 'flare', 'rect'),
      feet,
      feet,
      feet,
      feet,
      (geometry, widthFt, a, b, flare) => {
        const setbackFt = geometry === 'rect' ? 0 : Math.min(a, b);
        const offsetFt = geometry === 'flare' ? flare : setbackFt;
        const shape = {
          geometry,
          widthFt,
          lengthFt: Math.max(a, b),
          offsetFt,
          setbackFt,
        };
        const drawn =
          enclosedArea(outlineOf(shape, { x: 150, y: 300, perFoot: 2 })) / 4;
        expect(drawn / areaOf(shape)).toBeCloseTo(1, 4);
      }
    )
  );
});

test.each([
  ['radius', { radius: '40' }, 'radius'],
  ['flare', { flareOffset: '5', flareLength: '30.1' }, 'flareLength'],
])(
  'a %s longer than L is an error at once, with no area',
  (geometry, side, field) => {
    const values = {
      tool: 'turnout',
      geometry,
      width: '24',
      length: '30',
      typing: field,
      ...side,
    };
    expect(problemsOf(outcomeOf(values))[0]).toMatchObject({
      kind: 'invalid',
      field,
    });
    expect(figuresOf(values)['area-sf']).toBe('—');
  }
);

test('a flare as long as L is valid', () => {
  const values = {
    tool: 'turnout',
    geometry: 'flare',
    width: '24',
    length: '30',
    flareOffset: '10',
    flareLength: '30',
  };
  expect(figuresOf(values)['area-sf']).toBe('1020.00');
});
