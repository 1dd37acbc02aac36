import * as fc from 'fast-check';

import { convertFromKg, convertToKg, formatLoad } from '@/lib/units/load';

test('a load displays as written in its own unit', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2400 }), fc.constantFrom('kg', 'lb'), (quarterCount, unit) => {
      expect(convertFromKg(convertToKg(quarterCount / 4, unit), unit)).toBe(quarterCount / 4);
    }),
  );
});

test('switching the unit converts the value without long decimals', () => {
  expect(formatLoad(60, 'lb')).toBe('132 lb');
  expect(formatLoad([convertToKg(95, 'lb'), convertToKg(65, 'lb')], 'kg')).toBe('43/29.5 kg');
});
