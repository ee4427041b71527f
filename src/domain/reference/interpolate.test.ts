import { interpolateLinear } from './interpolate';

const rows = [
  { x: 0, y: 10 },
  { x: 2, y: 20 },
  { x: 10, y: 0 },
];

describe('interpolateLinear', () => {
  it.each([
    ['at the first row', 0, 10],
    ['at an inner row', 2, 20],
    ['at the last row', 10, 0],
    ['on a rising segment', 0.5, 12.5],
    ['on a falling segment', 8, 5],
    ['below the table', -1, 10],
    ['above the table', 11, 0],
  ])('returns the value %s', (_, x, expectedY) => {
    expect(interpolateLinear(rows, 'x', 'y', x)).toBe(expectedY);
  });

  it('rejects an empty table', () => {
    expect(() => interpolateLinear([], 'x', 'y', 1)).toThrow(
      'rows must not be empty',
    );
  });
});
