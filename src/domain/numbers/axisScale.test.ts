import { listAxisTicks } from './axisScale';

it.each([
  [13_400, 3, [0, 5000, 10_000, 15_000]],
  [15_000, 3, [0, 5000, 10_000, 15_000]],
  [20.1, 5, [0, 5, 10, 15, 20, 25]],
])(
  'covers %d in at most %d round intervals',
  (maxValue, intervalCount, expected) => {
    expect(listAxisTicks(maxValue, intervalCount)).toEqual(expected);
  },
);
