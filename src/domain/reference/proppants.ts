import proppants from './data/proppants.json';

export type Proppant = {
  readonly name: string;
  readonly sg: number;
  readonly bulkDensityLbPerFt3: number;
};

/** Typical values. Bulk density varies by supplier. */
export const PROPPANTS: readonly Proppant[] = proppants;
