import fc from 'fast-check';
import { SALT_PROPERTIES, SALTS, type Salt } from '../reference/salts';
import { findBrineBySg, findBrineByWeightPercent, type Brine } from './brine';
import { calculateBrineRecipe, calculateSackCount } from './brineRecipe';

function createBrine(
  salt: Salt,
  target: { weightPercent: number } | { ppg: number },
): Brine {
  const result =
    'ppg' in target
      ? findBrineBySg({ salt, sg: target.ppg / 8.33 })
      : findBrineByWeightPercent({ salt, ...target });
  if (result.status !== 'ok') {
    throw new Error(`Expected status ok, received ${result.status}`);
  }
  return result.brine;
}

const defaults = {
  startingBrine: null,
  finalVolumeBbl: 500,
  purityPercent: 100,
};

describe('calculateBrineRecipe', () => {
  it('mixes 7 wt% KCl from fresh water', () => {
    const targetBrine = createBrine('KCl', { weightPercent: 7 });
    expect(calculateBrineRecipe({ ...defaults, targetBrine })).toEqual({
      status: 'freshMix',
      productLb: expect.closeTo(12_805, 0),
      freshWaterBbl: expect.closeTo(486.1, 1),
    });
  });

  it('mixes 10.5 ppg CaCl2 from 94% product', () => {
    const targetBrine = createBrine('CaCl2', { ppg: 10.5 });
    expect(
      calculateBrineRecipe({ ...defaults, targetBrine, purityPercent: 94 }),
    ).toEqual({
      status: 'freshMix',
      productLb: expect.closeTo(65_332, 0),
      freshWaterBbl: expect.closeTo(443.6, 1),
    });
  });

  it('weights CaCl2 up from 9.5 to 10.5 ppg', () => {
    expect(
      calculateBrineRecipe({
        ...defaults,
        targetBrine: createBrine('CaCl2', { ppg: 10.5 }),
        startingBrine: createBrine('CaCl2', { ppg: 9.5 }),
        purityPercent: 94,
      }),
    ).toEqual({
      status: 'weightUp',
      productLb: expect.closeTo(33_521, 0),
      startingBrineBbl: expect.closeTo(468.7, 1),
    });
  });

  it('cuts CaCl2 back from 11.6 to 10.0 ppg', () => {
    expect(
      calculateBrineRecipe({
        ...defaults,
        targetBrine: createBrine('CaCl2', { ppg: 10 }),
        startingBrine: createBrine('CaCl2', { ppg: 11.6 }),
      }),
    ).toEqual({
      status: 'cutback',
      startingBrineBbl: expect.closeTo(240.7, 1),
      freshWaterBbl: expect.closeTo(265.0, 1),
    });
  });

  it('adds nothing to a starting brine that equals the target in another unit', () => {
    expect(
      calculateBrineRecipe({
        ...defaults,
        targetBrine: createBrine('KCl', { weightPercent: 7 }),
        startingBrine: createBrine('KCl', { ppg: 8.707349 }),
      }),
    ).toEqual({ status: 'alreadyAtTarget', startingBrineBbl: 500 });
  });

  it('needs only water for a fresh-water target', () => {
    const targetBrine = createBrine('KCl', { ppg: 8.33 });
    expect(calculateBrineRecipe({ ...defaults, targetBrine })).toEqual({
      status: 'freshMix',
      productLb: 0,
      freshWaterBbl: 500,
    });
  });

  it.each([50, 52])(
    'rejects a purity of %d%% for a 52 wt%% target',
    purityPercent => {
      const targetBrine = createBrine('CaBr2', { weightPercent: 52 });
      expect(
        calculateBrineRecipe({ ...defaults, targetBrine, purityPercent }),
      ).toEqual({
        status: 'purityTooLow',
      });
    },
  );

  it('ignores purity in a cutback', () => {
    const recipe = calculateBrineRecipe({
      ...defaults,
      targetBrine: createBrine('CaBr2', { weightPercent: 52 }),
      startingBrine: createBrine('CaBr2', { weightPercent: 55 }),
      purityPercent: 50,
    });
    expect(recipe.status).toBe('cutback');
  });

  it('balances total mass and salt mass with no negative amount', () => {
    const inputsArbitrary = fc.constantFrom(...SALTS).chain(salt => {
      const brineArbitrary = fc
        .integer({ min: 0, max: SALT_PROPERTIES[salt].maxWeightPercent * 100 })
        .map(hundredths =>
          createBrine(salt, { weightPercent: hundredths / 100 }),
        );
      return fc.record({
        targetBrine: brineArbitrary,
        startingBrine: fc.option(brineArbitrary),
        finalVolumeBbl: fc.double({ min: 1e-6, max: 100_000, noNaN: true }),
        purityPercent: fc.double({ min: 50, max: 100, noNaN: true }),
      });
    });

    fc.assert(
      fc.property(inputsArbitrary, inputs => {
        const { targetBrine, startingBrine, finalVolumeBbl, purityPercent } =
          inputs;
        const recipe = calculateBrineRecipe(inputs);
        fc.pre(recipe.status !== 'purityTooLow');
        const { productLb, startingBrineBbl, freshWaterBbl } = {
          productLb: 0,
          startingBrineBbl: 0,
          freshWaterBbl: 0,
          ...recipe,
        };
        const brineLb = 350 * (startingBrine?.sg ?? 1) * startingBrineBbl;
        const finalLb = 350 * targetBrine.sg * finalVolumeBbl;
        const weightPercent =
          (productLb * purityPercent +
            brineLb * (startingBrine?.weightPercent ?? 0)) /
          finalLb;

        expect(
          Math.min(productLb, startingBrineBbl, freshWaterBbl),
        ).toBeGreaterThanOrEqual(0);
        expect(
          (productLb + brineLb + 350 * freshWaterBbl) / finalLb,
        ).toBeCloseTo(1, 9);
        expect(weightPercent).toBeCloseTo(targetBrine.weightPercent, 9);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('calculateSackCount', () => {
  it.each([
    ['rounds a part sack up', 12_805, 257],
    ['adds no sack to an exact multiple', 12_800, 256],
    ['adds a sack for a tenth of a pound', 12_800.1, 257],
    ['ignores floating-point error', 12_800.000000000002, 256],
    ['needs no sack for no product', 0, 0],
  ])('%s', (_, productLb, expectedSackCount) => {
    expect(calculateSackCount({ productLb, sackSizeLb: 50 })).toBe(
      expectedSackCount,
    );
  });
});
