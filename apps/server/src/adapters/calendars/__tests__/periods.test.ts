import fc from 'fast-check';
import { expect, it } from 'vitest';
import { mergeWithin } from '../periods';

const period = fc
  .tuple(fc.nat(40), fc.nat(15))
  .map(([start, length]) => ({ start: new Date(start), end: new Date(start + length) }));
const covers = (periods, time) => periods.some(({ start, end }) => +start <= time && time < +end);

it('covers exactly the busy time within the range, in order and without overlaps', () => {
  fc.assert(
    fc.property(period, fc.array(period), (range, periods) => {
      const merged = mergeWithin(range, periods);
      for (let time = 0; time < 60; time++) {
        expect(covers(merged, time)).toBe(covers([range], time) && covers(periods, time));
      }
      merged.slice(1).forEach(({ start }, index) => expect(+start).toBeGreaterThan(+merged[index].end));
    }),
    { seed: 1 },
  );
});
