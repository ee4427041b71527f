import { CASING_SIZES } from './casing';
import {
  COMMON_HCL_STRENGTHS,
  interpolateHclWeightPercent,
  interpolateSaltSolubilityInHcl,
} from './hcl';
import { PROPPANTS } from './proppants';
import {
  getSaltDensityRows,
  interpolateBrineSg,
  SALT_PROPERTIES,
  SALTS,
} from './salts';

describe('salts', () => {
  it.each(SALTS)('%s starts at fresh water', salt => {
    expect(getSaltDensityRows(salt)[0]).toMatchObject({
      weightPercent: 0,
      sg: 1,
    });
  });

  it.each(SALTS)('%s increases strictly in wt%% and in SG', salt => {
    getSaltDensityRows(salt).reduce((previousRow, row) => {
      expect(row.weightPercent).toBeGreaterThan(previousRow.weightPercent);
      expect(row.sg).toBeGreaterThan(previousRow.sg);
      return row;
    });
  });

  it.each([
    ['NaCl', 26, 1.1993],
    ['KCl', 24, 1.1644],
    ['CaCl2', 40, 1.3982],
    ['CaBr2', 57, 1.788],
  ] as const)('caps %s at %d wt%%', (salt, maxWeightPercent, maxSg) => {
    expect(SALT_PROPERTIES[salt]).toMatchObject({ maxWeightPercent, maxSg });
  });

  it('marks only CaBr2 as approximate', () => {
    expect(SALTS.filter(salt => SALT_PROPERTIES[salt].isApproximate)).toEqual([
      'CaBr2',
    ]);
  });

  it('marks the calcium salts as exothermic', () => {
    expect(SALTS.filter(salt => SALT_PROPERTIES[salt].isExothermic)).toEqual([
      'CaCl2',
      'CaBr2',
    ]);
  });

  it("matches Lange's Handbook for 15 wt% NaCl within 0.2%", () => {
    expect(Math.abs(interpolateBrineSg('NaCl', 15) / 1.112 - 1)).toBeLessThan(
      0.002,
    );
  });
});

describe('HCl', () => {
  it('lists the four common strengths', () => {
    expect(COMMON_HCL_STRENGTHS).toEqual([
      { weightPercent: 7.5, sg: 1.037 },
      { weightPercent: 15, sg: 1.0745 },
      { weightPercent: 20, sg: 1.0999 },
      { weightPercent: 28, sg: 1.1411 },
    ]);
  });

  it('interpolates wt% from SG', () => {
    expect(interpolateHclWeightPercent(1.062)).toBeCloseTo(12.5, 6);
  });

  it('interpolates salt solubility', () => {
    expect(interpolateSaltSolubilityInHcl('KCl', 12.5)).toBeCloseTo(10.25, 6);
  });

  it('applies the last solubility row above 20 wt% HCl', () => {
    expect(interpolateSaltSolubilityInHcl('NaCl', 28)).toBe(3);
  });
});

describe('casing', () => {
  it('gives 5.5 in, 20 lb/ft casing an ID of 4.778 in', () => {
    expect(CASING_SIZES).toContainEqual({
      kind: 'casing',
      outerDiameterIn: 5.5,
      weightLbPerFt: 20,
      innerDiameterIn: 4.778,
    });
  });

  it('holds only tubing and casing', () => {
    expect(new Set(CASING_SIZES.map(size => size.kind))).toEqual(
      new Set(['tubing', 'casing']),
    );
  });
});

describe('proppants', () => {
  it('lists white sand first', () => {
    expect(PROPPANTS[0]).toEqual({
      name: 'White sand',
      sg: 2.65,
      bulkDensityLbPerFt3: 95,
    });
  });
});
