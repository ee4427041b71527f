import { PSI_PER_FT_PER_PPG, WATER_DENSITY_PPG } from './constants';
import { calculateSlurryYield, type ProppantLoading } from './proppantVolume';
import { listRampConcentrations } from './ramp';
import { isClose } from './tolerance';

export type Slurry = ProppantLoading & { fluidSg: number };

/** The change in surface pressure from clean fluid. `magnitudePsi` is never negative. */
type SurfacePressureChange = {
  direction: 'drop' | 'rise' | 'none';
  magnitudePsi: number;
};

export type SlurryColumn = {
  concentrationPpa: number;
  densityPpg: number;
  hydrostaticPsi: number;
  cleanHydrostaticPsi: number;
  surfacePressureChange: SurfacePressureChange;
};

/**
 * Calculates the slurry density in ppg.
 *
 *     ppg = (8.33 × fluid SG + ppa) ÷ (1 + ppa × AVF)
 *
 * Valid for fluid SG 0.5–2.5, proppant SG 1–5 and 0–30 ppa. Checked against
 * Economides, A Practical Companion to Reservoir Stimulation, table P-21.
 */
export function calculateSlurryDensity({
  fluidSg,
  ...loading
}: Slurry): number {
  return (
    (WATER_DENSITY_PPG * fluidSg + loading.concentrationPpa) /
    calculateSlurryYield(loading)
  );
}

function compareColumns(
  slurryPsi: number,
  cleanPsi: number,
): SurfacePressureChange {
  if (isClose(slurryPsi, cleanPsi)) {
    return { direction: 'none', magnitudePsi: 0 };
  }
  return {
    direction: slurryPsi > cleanPsi ? 'drop' : 'rise',
    magnitudePsi: Math.abs(slurryPsi - cleanPsi),
  };
}

/**
 * Calculates the hydrostatic pressure of a full column of slurry, and its
 * effect on surface pressure at constant bottomhole pressure and friction.
 *
 *     psi  = 0.052 × ppg × TVD ft
 *     drop = slurry psi − clean fluid psi
 *
 * A proppant lighter than the fluid gives a rise. Valid for a TVD up to
 * 50,000 ft. Source: hydrostatics of an incompressible fluid.
 */
export function calculateSlurryColumn({
  tvdFt,
  ...slurry
}: Slurry & { tvdFt: number }): SlurryColumn {
  const densityPpg = calculateSlurryDensity(slurry);
  const psiPerPpg = PSI_PER_FT_PER_PPG * tvdFt;
  const hydrostaticPsi = psiPerPpg * densityPpg;
  const cleanHydrostaticPsi = psiPerPpg * WATER_DENSITY_PPG * slurry.fluidSg;
  return {
    concentrationPpa: slurry.concentrationPpa,
    densityPpg,
    hydrostaticPsi,
    cleanHydrostaticPsi,
    surfacePressureChange: compareColumns(hydrostaticPsi, cleanHydrostaticPsi),
  };
}

/**
 * Forecasts the surface pressure in psi once `column` fills the well.
 *
 *     psi = max(0, surface psi on clean fluid − drop)
 *
 * Valid for 0–30,000 psi on clean fluid. Friction is taken as unchanged.
 */
export function calculateForecastPressure({
  cleanSurfacePressurePsi,
  column,
}: {
  cleanSurfacePressurePsi: number;
  column: SlurryColumn;
}): number {
  const dropPsi = column.hydrostaticPsi - column.cleanHydrostaticPsi;
  return Math.max(0, cleanSurfacePressurePsi - dropPsi);
}

/** Lists the column from 0 ppa in steps of `stepPpa`, ending on `concentrationPpa`. */
export function listSlurryRampRows({
  stepPpa,
  ...inputs
}: Slurry & { tvdFt: number; stepPpa: number }): SlurryColumn[] {
  return listRampConcentrations(inputs.concentrationPpa, stepPpa).map(
    concentrationPpa => calculateSlurryColumn({ ...inputs, concentrationPpa }),
  );
}
