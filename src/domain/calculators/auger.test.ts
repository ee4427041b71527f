import fc from 'fast-check';
import {
  calculateDeliveredConcentration,
  calculateRequiredSpeed,
  calculateRpmCorrection,
  calculateTargetDeviation,
  listAugerRampRows,
  type AugerSetup,
} from './auger';

const cleanSetup: AugerSetup = {
  rate: { basis: 'clean', rateBpm: 85 },
  outputLbPerRev: 33.4,
  augerCount: 1,
};
const slurrySetup: AugerSetup = {
  rate: { basis: 'slurry', rateBpm: 90, proppantSg: 2.65 },
  outputLbPerRev: 30,
  augerCount: 3,
};

describe('calculateRequiredSpeed', () => {
  it('gives 213.8 RPM and 7,140 lb/min for 2 ppa at 85 BPM clean', () => {
    expect(calculateRequiredSpeed({ ...cleanSetup, targetPpa: 2 })).toEqual({
      concentrationPpa: 2,
      cleanRateBpm: 85,
      sandRateLbPerMin: 7140,
      rpmPerAuger: expect.closeTo(213.8, 1),
    });
  });

  it('gives each of three augers 110.9 RPM for 3 ppa at 90 BPM slurry', () => {
    expect(
      calculateRequiredSpeed({ ...slurrySetup, targetPpa: 3 }).rpmPerAuger,
    ).toBeCloseTo(110.9, 1);
  });
});

describe('calculateDeliveredConcentration', () => {
  it('gives 1.871 ppa at 200 RPM', () => {
    expect(
      calculateDeliveredConcentration({ ...cleanSetup, actualRpm: 200 }),
    ).toEqual({
      status: 'ok',
      deliveredPpa: expect.closeTo(1.871, 3),
    });
  });

  it('gives 0 ppa with the augers stopped', () => {
    expect(
      calculateDeliveredConcentration({ ...slurrySetup, actualRpm: 0 }),
    ).toEqual({
      status: 'ok',
      deliveredPpa: 0,
    });
  });

  it.each([
    [600, 'overMaxConcentration'],
    [927.129, 'noCleanRate'],
    [999, 'noCleanRate'],
  ])('rejects %d RPM at 90 BPM slurry as %s', (actualRpm, status) => {
    expect(
      calculateDeliveredConcentration({ ...slurrySetup, actualRpm }),
    ).toEqual({ status });
  });

  it('delivers the target at the required speed, up to exactly 30 ppa', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(cleanSetup, slurrySetup),
        fc.double({ min: 0, max: 30, noNaN: true }),
        (setup, targetPpa) => {
          const actualRpm = calculateRequiredSpeed({
            ...setup,
            targetPpa,
          }).rpmPerAuger;
          expect(
            calculateDeliveredConcentration({ ...setup, actualRpm }),
          ).toEqual({
            status: 'ok',
            deliveredPpa: expect.closeTo(targetPpa, 9),
          });
        },
      ),
      { examples: [[slurrySetup, 30]] },
    );
  });
});

describe('calculateTargetDeviation', () => {
  it.each([
    [1.871, 'under', -6.45],
    [1.959, 'under', -2.05],
    [1.96, 'onTarget', -2],
    [2, 'onTarget', 0],
    [2.04, 'onTarget', 2],
    [2.041, 'over', 2.05],
  ])(
    'rates %d ppa against 2 ppa as %s',
    (deliveredPpa, status, expectedPercent) => {
      expect(calculateTargetDeviation({ deliveredPpa, targetPpa: 2 })).toEqual({
        status,
        deviationPercent: expect.closeTo(expectedPercent, 6),
      });
    },
  );

  it('rates 200 RPM as 6.4% under 2 ppa', () => {
    const delivery = calculateDeliveredConcentration({
      ...cleanSetup,
      actualRpm: 200,
    });
    expect(
      delivery.status === 'ok' &&
        calculateTargetDeviation({ ...delivery, targetPpa: 2 }),
    ).toEqual({
      status: 'under',
      deviationPercent: expect.closeTo(-6.4, 1),
    });
  });

  it('is on target with no sand and a target of 0', () => {
    expect(calculateTargetDeviation({ deliveredPpa: 0, targetPpa: 0 })).toEqual(
      {
        status: 'onTarget',
        deviationPercent: 0,
      },
    );
  });

  it('has no percentage for sand against a target of 0', () => {
    expect(calculateTargetDeviation({ deliveredPpa: 1, targetPpa: 0 })).toEqual(
      { status: 'overZeroTarget' },
    );
  });
});

describe('calculateRpmCorrection', () => {
  it.each([
    [200, 14],
    [220, -6],
  ])('corrects %d RPM by %d to reach 214 RPM', (actualRpm, expectedRpm) => {
    expect(calculateRpmCorrection({ requiredRpm: 214, actualRpm })).toBe(
      expectedRpm,
    );
  });
});

describe('listAugerRampRows', () => {
  it('steps from the first step to the target', () => {
    const rows = listAugerRampRows({
      ...cleanSetup,
      targetPpa: 0.6,
      stepPpa: 0.25,
    });
    expect(rows).toMatchObject([
      { concentrationPpa: 0.25, rpmPerAuger: expect.closeTo(26.72, 2) },
      { concentrationPpa: 0.5, rpmPerAuger: expect.closeTo(53.44, 2) },
      { concentrationPpa: 0.6, rpmPerAuger: expect.closeTo(64.13, 2) },
    ]);
  });

  it('holds a slurry rate constant, so the clean rate falls', () => {
    const rows = listAugerRampRows({
      ...slurrySetup,
      targetPpa: 2,
      stepPpa: 1,
    });
    expect(rows.map(row => row.cleanRateBpm)).toEqual([
      expect.closeTo(86.1, 2),
      expect.closeTo(82.52, 2),
    ]);
  });

  it('has no rows for a target of 0', () => {
    expect(
      listAugerRampRows({ ...cleanSetup, targetPpa: 0, stepPpa: 0.25 }),
    ).toEqual([]);
  });
});
