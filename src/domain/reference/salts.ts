import saltDensity from './data/saltDensity.json';
import { interpolateLinear } from './interpolate';

export const SALTS = ['KCl', 'NaCl', 'CaCl2', 'CaBr2'] as const;

export type Salt = (typeof SALTS)[number];

type SaltDensityRow = { readonly weightPercent: number; readonly sg: number };

export type SaltProperties = {
  /** Solubility cap at about 20 °C, which is the last row of the table. */
  readonly maxWeightPercent: number;
  readonly maxSg: number;
  /** True when the table is computed from a model instead of measured. */
  readonly isApproximate: boolean;
  /** True when dissolving the salt gives off heat. */
  readonly isExothermic: boolean;
};

function describeSalt(salt: Salt): SaltProperties {
  const rows = saltDensity[salt];
  return {
    maxWeightPercent: Math.max(...rows.map(row => row.weightPercent)),
    maxSg: Math.max(...rows.map(row => row.sg)),
    isApproximate: rows.some(row => row.basis !== 'measured'),
    isExothermic: salt === 'CaCl2' || salt === 'CaBr2',
  };
}

export const SALT_PROPERTIES: Readonly<Record<Salt, SaltProperties>> = {
  KCl: describeSalt('KCl'),
  NaCl: describeSalt('NaCl'),
  CaCl2: describeSalt('CaCl2'),
  CaBr2: describeSalt('CaBr2'),
};

/**
 * Returns the density table at 20 °C, from fresh water to the solubility cap.
 *
 * Source: CRC Handbook, 102nd ed., for NaCl, KCl and CaCl2; computed from the
 * SPE 16079 coefficients for CaBr2.
 */
export function getSaltDensityRows(salt: Salt): readonly SaltDensityRow[] {
  return saltDensity[salt];
}

/** Interpolates brine SG, for `weightPercent` from 0 to the solubility cap. */
export function interpolateBrineSg(salt: Salt, weightPercent: number): number {
  return interpolateLinear(
    saltDensity[salt],
    'weightPercent',
    'sg',
    weightPercent,
  );
}

/** Interpolates salt wt%, for `sg` from 1 to the SG at the solubility cap. */
export function interpolateBrineWeightPercent(salt: Salt, sg: number): number {
  return interpolateLinear(saltDensity[salt], 'sg', 'weightPercent', sg);
}
