import { findNearestStep, getValueAtStep, stepValue } from './stepScale';

const SCALE = { min: 0, max: 10, step: 0.1 };

it.each([
  [0.2, 1, 0.3],
  [0.3, -1, 0.2],
  [0.25, 1, 0.3],
  [0.25, -1, 0.2],
  [10, 1, 10],
  [14, -1, 10],
] as const)(
  'steps from %d in direction %d to %d',
  (value, direction, expected) => {
    expect(stepValue(SCALE, value, direction)).toBe(expected);
  },
);

it('puts a value past the end on the last step', () => {
  expect(findNearestStep(SCALE, 25)).toBe(100);
});

it('ends on the maximum when it is not a whole number of steps away', () => {
  expect(getValueAtStep({ min: 700, max: 1955, step: 10 }, 126)).toBe(1955);
});
