/** Density of fresh water in lb/gal. Every SG is relative to this value. */
export const WATER_DENSITY_PPG = 8.33;

export const GALLONS_PER_BARREL = 42;

/** Mass of one barrel of fresh water, as the trade rounds it (8.33 × 42 = 349.86). */
export const WATER_LB_PER_BARREL = 350;

/** Hydrostatic gradient in psi/ft of a fluid that weighs 1 lb/gal. */
export const PSI_PER_FT_PER_PPG = 0.052;
