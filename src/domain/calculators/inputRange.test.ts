import fc from 'fast-check';
import { SALTS } from '../reference/salts';
import {
  calculateBlend,
  checkSaltDropOut,
  dissolveExtraSalt,
} from './acidBrine';
import {
  calculateDeliveredConcentration,
  calculateTargetDeviation,
  listAugerRampRows,
} from './auger';
import { findBrineBySg } from './brine';
import { calculateBrineRecipe, calculateSackCount } from './brineRecipe';
import {
  calculateChemicalRate,
  calculateCleanRate,
  calculateSandRate,
} from './cleanRate';
import {
  calculateFillHeight,
  calculateProppantLeft,
  calculateSettledVolume,
  calculateTagDepth,
  calculateTagRange,
  calculateWellboreVolume,
} from './screenout';
import { calculateForecastPressure, listSlurryRampRows } from './slurry';

const SMALLEST_POSITIVE_INPUT = 1e-12;

/** Mixes the bounds, every magnitude between them, and a uniform distribution. */
function generatePositive(
  max: number,
  min = SMALLEST_POSITIVE_INPUT,
): fc.Arbitrary<number> {
  return fc.oneof(
    fc.constantFrom(min, max),
    fc.double({ min, max, noNaN: true }),
    fc.nat(9999).map(step => min + ((max - min) * step) / 10_000),
  );
}

function generateNonNegative(max: number): fc.Arbitrary<number> {
  return fc.oneof(fc.constant(0), generatePositive(max));
}

function listNumbers(value: unknown): number[] {
  if (typeof value === 'object' && value !== null) {
    return Object.values(value).flatMap(listNumbers);
  }
  return typeof value === 'number' ? [value] : [];
}

function assertFiniteAndNonNegative<Inputs>(
  arbitraries: { [Key in keyof Inputs]: fc.Arbitrary<Inputs[Key]> },
  calculate: (inputs: Inputs) => unknown,
): void {
  fc.assert(
    fc.property(fc.record<Inputs>(arbitraries), inputs =>
      listNumbers(calculate(inputs)).every(
        value => Number.isFinite(value) && value >= 0,
      ),
    ),
    { numRuns: 1000 },
  );
}

const salt = fc.constantFrom(...SALTS);
const volumeBbl = generatePositive(100_000);
const rateBpm = generatePositive(300);
const depthFt = generatePositive(50_000);
const fluidSg = fc.oneof(generatePositive(2.5, 0.5), generatePositive(1.2, 1));
const proppantSg = generatePositive(5, 1);
const concentrationPpa = generateNonNegative(30);

describe('results are finite and not negative over the whole input range', () => {
  it('brine', () => {
    assertFiniteAndNonNegative(
      {
        salt,
        sg: fluidSg,
        startingSg: fluidSg,
        finalVolumeBbl: volumeBbl,
        purityPercent: generatePositive(100, 50),
        sackSizeLb: generatePositive(5_000_000),
      },
      inputs => {
        const target = findBrineBySg(inputs);
        if (target.status !== 'ok') {
          return target;
        }
        const starting = findBrineBySg({ ...inputs, sg: inputs.startingSg });
        const recipe = calculateBrineRecipe({
          ...inputs,
          targetBrine: target.brine,
          startingBrine: starting.status === 'ok' ? starting.brine : null,
        });
        return [
          target,
          recipe,
          calculateSackCount({ productLb: 0, ...inputs, ...recipe }),
        ];
      },
    );
  });

  it('acid-brine', () => {
    const fluid = fc.record({ volumeBbl, sg: fluidSg });
    assertFiniteAndNonNegative(
      {
        salt,
        acid: fluid,
        brine: fluid,
        extraSaltLb: generateNonNegative(5_000_000),
      },
      inputs => {
        const dissolved = { ...inputs, ...dissolveExtraSalt(inputs) };
        return [calculateBlend(dissolved), checkSaltDropOut(dissolved)];
      },
    );
  });

  it('clean rate', () => {
    assertFiniteAndNonNegative(
      {
        slurryRateBpm: rateBpm,
        concentrationPpa,
        proppantSg,
        loadingPerThousandGal: generateNonNegative(999),
      },
      inputs => {
        const rates = { ...inputs, cleanRateBpm: calculateCleanRate(inputs) };
        return [rates, calculateSandRate(rates), calculateChemicalRate(rates)];
      },
    );
  });

  it('screenout', () => {
    assertFiniteAndNonNegative(
      {
        casingIdIn: generatePositive(30, 0.5),
        bottomDepthFt: depthFt,
        heelDepthFt: depthFt,
        flushVolumeBbl: generateNonNegative(100_000),
        bulkDensityLbPerFt3: generatePositive(200, 30),
        concentrationPpa,
        proppantSg,
      },
      inputs => {
        const wellboreVolumeBbl = calculateWellboreVolume(inputs);
        const proppantLb = calculateProppantLeft({
          ...inputs,
          wellboreVolumeBbl,
        });
        const settledVolumeFt3 = calculateSettledVolume({
          ...inputs,
          proppantLb,
        });
        const fill = {
          ...inputs,
          fillHeightFt: calculateFillHeight({ ...inputs, settledVolumeFt3 }),
        };
        return [fill, calculateTagDepth(fill), calculateTagRange(fill)];
      },
    );
  });

  it('auger', () => {
    assertFiniteAndNonNegative(
      {
        rate: fc.record({
          basis: fc.constantFrom('clean', 'slurry'),
          rateBpm,
          proppantSg,
        }),
        targetPpa: concentrationPpa,
        outputLbPerRev: generatePositive(200),
        augerCount: fc.integer({ min: 1, max: 6 }),
        actualRpm: generateNonNegative(999),
      },
      inputs => {
        const delivery = calculateDeliveredConcentration(inputs);
        const deviation = calculateTargetDeviation({
          deliveredPpa: 0,
          ...inputs,
          ...delivery,
        });
        return [
          listAugerRampRows({ ...inputs, stepPpa: 0.25 }),
          delivery,
          listNumbers(deviation).map(Math.abs),
        ];
      },
    );
  });

  it('slurry', () => {
    assertFiniteAndNonNegative(
      {
        fluidSg,
        proppantSg,
        concentrationPpa,
        tvdFt: depthFt,
        cleanSurfacePressurePsi: generateNonNegative(30_000),
      },
      inputs =>
        listSlurryRampRows({ ...inputs, stepPpa: 0.5 }).map(column => [
          column,
          calculateForecastPressure({ ...inputs, column }),
        ]),
    );
  });
});
