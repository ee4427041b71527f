import fc from 'fast-check';
import { SALT_PROPERTIES, SALTS, type Salt } from '../reference/salts';
import {
  findBrineBySg,
  findBrineByWeightPercent,
  findNearestTableRowIndex,
  listBrineTableRows,
  type Brine,
  type BrineResult,
} from './brine';

function unwrapBrine(result: BrineResult): Brine {
  if (result.status !== 'ok') {
    throw new Error(`Expected status ok, received ${result.status}`);
  }
  return result.brine;
}

function findBrineByPpg(salt: Salt, densityPpg: number): BrineResult {
  return findBrineBySg({ salt, sg: densityPpg / 8.33 });
}

describe('findBrineByWeightPercent', () => {
  it('gives KCl at 7 wt% an SG of 1.0453 and 25.61 lb/bbl (acceptance check 4)', () => {
    expect(
      unwrapBrine(findBrineByWeightPercent({ salt: 'KCl', weightPercent: 7 })),
    ).toEqual({
      salt: 'KCl',
      weightPercent: 7,
      sg: 1.0453,
      densityPpg: expect.closeTo(8.707, 3),
      saltLbPerBbl: expect.closeTo(25.61, 2),
      waterBblPerBbl: expect.closeTo(0.9721, 4),
      isSaturated: false,
    });
  });

  it('interpolates between table rows', () => {
    const result = findBrineByWeightPercent({ salt: 'KCl', weightPercent: 21 });
    expect(unwrapBrine(result).sg).toBeCloseTo(1.1421, 6);
  });

  it('rejects NaCl at 30 wt% (acceptance check 5)', () => {
    expect(
      findBrineByWeightPercent({ salt: 'NaCl', weightPercent: 30 }),
    ).toEqual({
      status: 'overSolubility',
    });
  });

  it('labels the cap as saturated', () => {
    const result = findBrineByWeightPercent({
      salt: 'NaCl',
      weightPercent: 26,
    });
    expect(unwrapBrine(result).isSaturated).toBe(true);
  });

  it('has no allowance over the cap', () => {
    expect(
      findBrineByWeightPercent({ salt: 'NaCl', weightPercent: 26.01 }).status,
    ).toBe('overSolubility');
  });
});

describe('findBrineBySg', () => {
  it('gives 10.5 ppg CaCl2 as 27.84 wt%', () => {
    expect(
      unwrapBrine(findBrineByPpg('CaCl2', 10.5)).weightPercent,
    ).toBeCloseTo(27.84, 2);
  });

  it.each([
    ['NaCl', 10.0, 26, 1.1993],
    ['KCl', 9.7, 24, 1.1644],
  ] as const)(
    'computes %s at %d ppg at the cap',
    (salt, densityPpg, weightPercent, sg) => {
      expect(unwrapBrine(findBrineByPpg(salt, densityPpg))).toMatchObject({
        weightPercent,
        sg,
        isSaturated: true,
      });
    },
  );

  describe.each([
    ['NaCl', 10.020169],
    ['KCl', 9.729452],
    ['CaCl2', 11.677006],
    ['CaBr2', 14.92404],
  ] as const)('%s, whose cap plus 0.03 ppg is %d ppg', (salt, boundaryPpg) => {
    it('accepts exactly that density', () => {
      expect(unwrapBrine(findBrineByPpg(salt, boundaryPpg)).isSaturated).toBe(
        true,
      );
    });

    it('rejects a higher density', () => {
      expect(findBrineByPpg(salt, boundaryPpg + 0.00001).status).toBe(
        'overSolubility',
      );
    });
  });

  it('accepts fresh water', () => {
    expect(unwrapBrine(findBrineByPpg('KCl', 8.33)).weightPercent).toBe(0);
  });

  it('rejects a density below fresh water', () => {
    expect(findBrineByPpg('KCl', 8.32)).toEqual({ status: 'belowFreshWater' });
  });

  it('inverts findBrineByWeightPercent', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...SALTS),
        fc.integer({ min: 0, max: 10_000 }),
        (salt, basisPoints) => {
          const weightPercent =
            (SALT_PROPERTIES[salt].maxWeightPercent * basisPoints) / 10_000;
          const { sg } = unwrapBrine(
            findBrineByWeightPercent({ salt, weightPercent }),
          );
          expect(
            unwrapBrine(findBrineBySg({ salt, sg })).weightPercent,
          ).toBeCloseTo(weightPercent, 9);
        },
      ),
    );
  });
});

describe('reference table', () => {
  it('runs from fresh water to the saturated brine', () => {
    const rows = listBrineTableRows('NaCl');
    expect([rows[0], rows.at(-1)]).toMatchObject([
      {
        weightPercent: 0,
        densityPpg: 8.33,
        saltLbPerBbl: 0,
        waterBblPerBbl: 1,
      },
      {
        weightPercent: 26,
        saltLbPerBbl: expect.closeTo(109.14, 2),
        isSaturated: true,
      },
    ]);
  });

  it.each([
    [7, 7],
    [7.4, 7],
    [21.2, 21],
    [24, 22],
  ])('finds the KCl row nearest to %d wt%%', (weightPercent, expectedIndex) => {
    const brine = unwrapBrine(
      findBrineByWeightPercent({ salt: 'KCl', weightPercent }),
    );
    expect(findNearestTableRowIndex(brine)).toBe(expectedIndex);
  });
});
