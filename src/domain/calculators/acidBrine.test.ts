import fc from 'fast-check';
import { SALTS } from '../reference/salts';
import {
  calculateBlend,
  checkSaltDropOut,
  dissolveExtraSalt,
} from './acidBrine';

const acid = { volumeBbl: 50, sg: 1.0745 };
const brine = { volumeBbl: 100, sg: 1.1 };

describe('calculateBlend', () => {
  it('weights SG by volume', () => {
    expect(calculateBlend({ acid, brine })).toEqual({
      volumeBbl: 150,
      sg: expect.closeTo(1.0915, 4),
      densityPpg: expect.closeTo(9.09, 2),
    });
  });
});

describe('dissolveExtraSalt', () => {
  it('raises the volume and SG of the blend', () => {
    const result = dissolveExtraSalt({
      salt: 'NaCl',
      brine,
      extraSaltLb: 2000,
    });
    expect(
      result.status === 'ok' && calculateBlend({ acid, brine: result.brine }),
    ).toMatchObject({
      volumeBbl: expect.closeTo(152.12, 2),
      sg: expect.closeTo(1.1139, 4),
    });
  });

  it.each([0.5, 1.2005, 2.5])(
    'keeps a brine of SG %d with no extra salt',
    sg => {
      expect(
        dissolveExtraSalt({
          salt: 'NaCl',
          brine: { volumeBbl: 100, sg },
          extraSaltLb: 0,
        }),
      ).toEqual({
        status: 'ok',
        brine: { volumeBbl: 100, sg },
      });
    },
  );

  it.each([
    [0.99, 1, 'brineOutsideTable'],
    [1.21, 1, 'brineOutsideTable'],
    [1.2005, 1, 'overSolubility'],
    [1.1, 10_000, 'overSolubility'],
  ])('rejects SG %d with %d lb as %s', (sg, extraSaltLb, status) => {
    expect(
      dissolveExtraSalt({
        salt: 'NaCl',
        brine: { volumeBbl: 100, sg },
        extraSaltLb,
      }),
    ).toEqual({ status });
  });

  it('accepts salt up to exactly the cap', () => {
    expect(
      dissolveExtraSalt({
        salt: 'NaCl',
        brine: { volumeBbl: 74, sg: 1 },
        extraSaltLb: 9100,
      }),
    ).toMatchObject({ status: 'ok', brine: { sg: expect.closeTo(1.1993, 9) } });
  });

  it('conserves mass', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...SALTS),
        fc.double({ min: 1, max: 1.1, noNaN: true }),
        fc.integer({ min: 0, max: 3000 }),
        (salt, sg, extraSaltLb) => {
          const result = dissolveExtraSalt({
            salt,
            brine: { volumeBbl: 100, sg },
            extraSaltLb,
          });
          expect(
            result.status === 'ok' &&
              350 * result.brine.sg * result.brine.volumeBbl,
          ).toBeCloseTo(35_000 * sg + extraSaltLb, 6);
        },
      ),
    );
  });
});

describe('checkSaltDropOut', () => {
  it('warns for strong acid with nearly saturated NaCl', () => {
    expect(
      checkSaltDropOut({
        salt: 'NaCl',
        acid: { volumeBbl: 50, sg: 1.1411 },
        brine: { volumeBbl: 50, sg: 1.19 },
      }),
    ).toEqual({
      status: 'likely',
      saltWeightPercent: expect.closeTo(12.7, 1),
      limitWeightPercent: expect.closeTo(7.0, 1),
    });
  });

  it('does not warn below the limit', () => {
    expect(checkSaltDropOut({ salt: 'NaCl', acid, brine }).status).toBe(
      'unlikely',
    );
  });

  it('checks a brine within the saturation allowance at the cap', () => {
    expect(
      checkSaltDropOut({
        salt: 'NaCl',
        acid: { volumeBbl: 120.05, sg: 1 },
        brine: { volumeBbl: 100, sg: 1.2005 },
      }),
    ).toMatchObject({ saltWeightPercent: expect.closeTo(13, 9) });
  });

  it.each([
    ['CaCl2', 1.0745, 1.1, 'noSolubilityData'],
    ['CaBr2', 1.0745, 1.1, 'noSolubilityData'],
    ['NaCl', 0.99, 1.1, 'acidOutsideTable'],
    ['NaCl', 1.19, 1.1, 'acidOutsideTable'],
    ['KCl', 1.0745, 0.99, 'brineOutsideTable'],
    ['KCl', 1.0745, 1.19, 'brineOutsideTable'],
  ] as const)(
    'skips %s at acid SG %d and brine SG %d: %s',
    (salt, acidSg, brineSg, reason) => {
      expect(
        checkSaltDropOut({
          salt,
          acid: { ...acid, sg: acidSg },
          brine: { ...brine, sg: brineSg },
        }),
      ).toEqual({ status: 'notChecked', reason });
    },
  );
});
