import fc from 'fast-check';

import { format } from '@/calculation/domain/format';
import { orderOf } from '@/roadway/rounding';

test.each([
  [10.26, 10, 'cy', '1 full load and 0.26 cy'],
  [30, 10, 'cy', '3 full loads'],
  [0.26, 10, 'cy', '0.26 cy'],
  [100.001, 20, 'tons', '5 full loads'],
  [99.996, 20, 'tons', '5 full loads'],
  [63.3, 21.1, 'tons', '3 full loads'],
  [-4, 20, 'tons', '0.00 tons'],
])('%d in loads of %d %s is %s', (quantity, loadSize, unit, said) => {
  expect(format.order(quantity, loadSize, unit)).toBe(said);
});

test('an order adds up to its quantity, with less than a load over', () => {
  const hundredths = (max) => fc.integer({ min: 1, max: max * 100 });
  fc.assert(
    fc.property(hundredths(5000), hundredths(40), (whole, load) => {
      expect(orderOf(whole / 100, load / 100)).toEqual({
        fullLoads: Math.floor(whole / load),
        remainder: (whole % load) / 100,
      });
    })
  );
});
