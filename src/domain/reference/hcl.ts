import hclDensity from './data/hclDensity.json';
import saltSolubilityInHcl from './data/saltSolubilityInHcl.json';
import { interpolateLinear } from './interpolate';
import type { Salt } from './salts';

export type HclStrength = {
  readonly weightPercent: number;
  readonly sg: number;
};

/** The salts whose solubility in HCl is tabulated. */
type AcidSensitiveSalt = keyof typeof saltSolubilityInHcl;

/** The strengths that are usually pumped: the shortcuts for acid SG. */
export const COMMON_HCL_STRENGTHS: readonly HclStrength[] = hclDensity.filter(
  row => [7.5, 15, 20, 28].includes(row.weightPercent),
);

/** SG range of the HCl density table, 0 to 36 wt%. */
export const HCL_SG_RANGE = {
  min: Math.min(...hclDensity.map(row => row.sg)),
  max: Math.max(...hclDensity.map(row => row.sg)),
} as const;

/**
 * Interpolates HCl wt% at 20 °C, for `sg` within `HCL_SG_RANGE`.
 *
 * Source: CRC Handbook, 102nd ed.
 */
export function interpolateHclWeightPercent(sg: number): number {
  return interpolateLinear(hclDensity, 'sg', 'weightPercent', sg);
}

export function isAcidSensitiveSalt(salt: Salt): salt is AcidSensitiveSalt {
  return salt in saltSolubilityInHcl;
}

/**
 * Interpolates the salt wt% that saturates an HCl solution at 25 °C.
 *
 * `hclWeightPercent` is on a salt-free basis; the last row applies above 20.
 * Source: computed from the Pitzer parameters in PHREEQC's pitzer.dat.
 */
export function interpolateSaltSolubilityInHcl(
  salt: AcidSensitiveSalt,
  hclWeightPercent: number,
): number {
  return interpolateLinear(
    saltSolubilityInHcl[salt],
    'hclWeightPercent',
    'saltWeightPercent',
    hclWeightPercent,
  );
}
