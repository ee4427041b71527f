/**
 * Interpolates the column `yKey` linearly at the value `x` of the column `xKey`.
 *
 * `rows` must be in strictly increasing order of `xKey`. Outside the table the
 * result is the first or last row's value: nothing is extrapolated.
 */
export function interpolateLinear<Key extends string>(
  rows: readonly Readonly<Record<NoInfer<Key>, number>>[],
  xKey: Key,
  yKey: Key,
  x: number,
): number {
  let lowerRow: Record<Key, number> | undefined;
  for (const row of rows) {
    if (x < row[xKey]) {
      if (!lowerRow) {
        return row[yKey];
      }
      const fraction = (x - lowerRow[xKey]) / (row[xKey] - lowerRow[xKey]);
      return lowerRow[yKey] + fraction * (row[yKey] - lowerRow[yKey]);
    }
    lowerRow = row;
  }
  if (!lowerRow) {
    throw new RangeError('rows must not be empty');
  }
  return lowerRow[yKey];
}
