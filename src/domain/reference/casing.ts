import casing from './data/casing.json';

export type CasingSize = {
  readonly kind: 'casing' | 'tubing';
  readonly outerDiameterIn: number;
  readonly weightLbPerFt: number;
  readonly innerDiameterIn: number;
};

/** API 5CT tubing and casing, each in increasing order of OD, then weight. */
export const CASING_SIZES = casing as readonly CasingSize[];
