import { GALLONS_PER_BARREL } from './constants';
import { calculateSlurryYield, type ProppantLoading } from './proppantVolume';

/**
 * Calculates the clean fluid rate in BPM.
 *
 *     clean BPM = slurry BPM ÷ (1 + ppa × AVF)
 *
 * Valid for 0–30 ppa and proppant SG 1–5. Checked against Economides,
 * A Practical Companion to Reservoir Stimulation, table P-21.
 */
export function calculateCleanRate({
  slurryRateBpm,
  ...loading
}: ProppantLoading & { slurryRateBpm: number }): number {
  return slurryRateBpm / calculateSlurryYield(loading);
}

/**
 * Calculates the proppant rate in lb/min, for 0–30 ppa.
 *
 *     lb/min = ppa × clean BPM × 42
 *
 * Source: the definition of ppa.
 */
export function calculateSandRate({
  cleanRateBpm,
  concentrationPpa,
}: {
  cleanRateBpm: number;
  concentrationPpa: number;
}): number {
  return concentrationPpa * cleanRateBpm * GALLONS_PER_BARREL;
}

/**
 * Calculates a chemical's total: gal for a loading in gpt, lb for one in ppt.
 *
 *     total = loading × clean bbl × 42 ÷ 1000
 *
 * Valid for a loading of 0–999. Source: the definitions of gpt and ppt.
 */
export function calculateChemicalTotal({
  cleanVolumeBbl,
  loadingPerThousandGal,
}: {
  cleanVolumeBbl: number;
  loadingPerThousandGal: number;
}): number {
  return (loadingPerThousandGal * cleanVolumeBbl * GALLONS_PER_BARREL) / 1000;
}

/**
 * Calculates a chemical's rate: gpm for a loading in gpt, lb/min for one in ppt.
 * It is the total for the clean volume of one minute.
 */
export function calculateChemicalRate({
  cleanRateBpm,
  loadingPerThousandGal,
}: {
  cleanRateBpm: number;
  loadingPerThousandGal: number;
}): number {
  return calculateChemicalTotal({
    cleanVolumeBbl: cleanRateBpm,
    loadingPerThousandGal,
  });
}
