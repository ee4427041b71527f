import {
  calculateFillHeight,
  calculateProppantLeft,
  calculateSettledVolume,
  calculateTagDepth,
  calculateTagRange,
  calculateWellboreVolume,
} from './screenout';

const casingIdIn = 4.778;

function calculateSandFillHeight(proppantLb: number): number {
  const settledVolumeFt3 = calculateSettledVolume({
    proppantLb,
    bulkDensityLbPerFt3: 100,
  });
  return calculateFillHeight({ settledVolumeFt3, casingIdIn });
}

describe('10,000 lb in a 15,000 ft well (acceptance check 7)', () => {
  const fillHeightFt = calculateSandFillHeight(10_000);
  const tag = calculateTagDepth({ bottomDepthFt: 15_000, fillHeightFt });

  it('fills 803.1 ft', () => {
    expect(fillHeightFt).toBeCloseTo(803.1, 1);
  });

  it('tags at 14,196.9 ft', () => {
    expect(tag).toEqual({
      status: 'ok',
      tagDepthFt: expect.closeTo(14_196.9, 1),
    });
  });

  it('is within 0.2% of the printed 802 ft of fill', () => {
    expect(Math.abs(fillHeightFt / 802 - 1)).toBeLessThan(0.002);
  });

  it('is within 0.2% of the printed 14,198 ft tag', () => {
    expect(
      tag.status === 'ok' && Math.abs(tag.tagDepthFt / 14_198 - 1),
    ).toBeLessThan(0.002);
  });
});

describe('3 ppa in a 21,000 ft horizontal well', () => {
  const wellboreVolumeBbl = calculateWellboreVolume({
    casingIdIn,
    bottomDepthFt: 21_000,
  });
  const slurry = { wellboreVolumeBbl, concentrationPpa: 3, proppantSg: 2.65 };
  const fillHeightFt = calculateSandFillHeight(
    calculateProppantLeft({ ...slurry, flushVolumeBbl: 0 }),
  );

  it('holds 465.7 bbl', () => {
    expect(wellboreVolumeBbl).toBeCloseTo(465.7, 1);
  });

  it.each([
    [0, 51_658],
    [200, 29_473],
    [500, 0],
  ])('after %d bbl of flush leaves %d lb', (flushVolumeBbl, expectedLb) => {
    expect(calculateProppantLeft({ ...slurry, flushVolumeBbl })).toBeCloseTo(
      expectedLb,
      0,
    );
  });

  it('fills 4,149 ft with no flush', () => {
    expect(fillHeightFt).toBeCloseTo(4149, 0);
  });

  it('tags from 5,851 to 16,851 ft with the heel at 10,000 ft', () => {
    expect(
      calculateTagRange({
        bottomDepthFt: 21_000,
        heelDepthFt: 10_000,
        fillHeightFt,
      }),
    ).toEqual({
      status: 'ok',
      shallowestTagFt: expect.closeTo(5851, 0),
      deepestTagFt: expect.closeTo(16_851, 0),
    });
  });
});

describe('calculateTagDepth', () => {
  it.each([
    [0, { status: 'ok', tagDepthFt: 1000 }],
    [1000, { status: 'ok', tagDepthFt: 0 }],
    [1000.0000000000001, { status: 'ok', tagDepthFt: 0 }],
    [1000.1, { status: 'fillReachesSurface' }],
  ])(
    'with %d ft of fill in a 1,000 ft well returns %j',
    (fillHeightFt, expectedTag) => {
      expect(calculateTagDepth({ bottomDepthFt: 1000, fillHeightFt })).toEqual(
        expectedTag,
      );
    },
  );
});

describe('calculateTagRange', () => {
  const well = { bottomDepthFt: 21_000, heelDepthFt: 10_000 };

  it('stops the shallowest tag at surface', () => {
    expect(calculateTagRange({ ...well, fillHeightFt: 12_000 })).toEqual({
      status: 'ok',
      shallowestTagFt: 0,
      deepestTagFt: 9000,
    });
  });

  it('reports fill longer than the well', () => {
    expect(calculateTagRange({ ...well, fillHeightFt: 21_001 })).toEqual({
      status: 'fillReachesSurface',
    });
  });

  it.each([21_000, 22_000])('rejects a heel at %d ft', heelDepthFt => {
    expect(
      calculateTagRange({ ...well, heelDepthFt, fillHeightFt: 100 }),
    ).toEqual({
      status: 'heelNotAboveBottom',
    });
  });
});
