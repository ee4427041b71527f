import { WATER_LB_PER_BARREL } from './constants';

/** lb = 350 × SG × bbl */
export function calculateFluidMassLb(volumeBbl: number, sg: number): number {
  return WATER_LB_PER_BARREL * sg * volumeBbl;
}

/** bbl = lb ÷ (350 × SG), for SG > 0 */
export function calculateFluidVolumeBbl(massLb: number, sg: number): number {
  return massLb / (WATER_LB_PER_BARREL * sg);
}
