import {
  calculateForecastPressure,
  calculateSlurryColumn,
  calculateSlurryDensity,
  listSlurryRampRows,
} from './slurry';

const sandInWater = {
  fluidSg: 1,
  proppantSg: 2.65,
  concentrationPpa: 2,
  tvdFt: 10_000,
};
const lightProppantInBrine = { ...sandInWater, fluidSg: 1.2, proppantSg: 1.05 };

describe('2 ppa of sand in water at 10,000 ft (acceptance check 8)', () => {
  const column = calculateSlurryColumn(sandInWater);

  it('gives 9.472 ppg, 4,925 psi and a 594 psi drop', () => {
    expect(column).toEqual({
      concentrationPpa: 2,
      densityPpg: expect.closeTo(9.472, 3),
      hydrostaticPsi: expect.closeTo(4925, 0),
      cleanHydrostaticPsi: expect.closeTo(4331.6, 6),
      surfacePressureChange: {
        direction: 'drop',
        magnitudePsi: expect.closeTo(594, 0),
      },
    });
  });

  it('is within 0.2% of the printed 9.48 ppg', () => {
    expect(Math.abs(column.densityPpg / 9.48 - 1)).toBeLessThan(0.002);
  });

  it('is within 0.2% of the printed 4,930 psi', () => {
    expect(Math.abs(column.hydrostaticPsi / 4930 - 1)).toBeLessThan(0.002);
  });
});

describe('calculateSlurryDensity', () => {
  it("is within 0.2% of Economides' 9.56 ppg", () => {
    const densityPpg = calculateSlurryDensity({
      fluidSg: 1.011,
      proppantSg: 2.65,
      concentrationPpa: 2,
    });
    expect(Math.abs(densityPpg / 9.56 - 1)).toBeLessThan(0.002);
  });
});

describe('calculateSlurryColumn', () => {
  it('gives a rise for a proppant lighter than the fluid', () => {
    expect(
      calculateSlurryColumn(lightProppantInBrine).surfacePressureChange,
    ).toEqual({
      direction: 'rise',
      magnitudePsi: expect.closeTo(120.9, 1),
    });
  });

  it.each([
    ['no proppant', { concentrationPpa: 0 }],
    ['a neutrally buoyant proppant', { fluidSg: 1.07, proppantSg: 1.07 }],
  ])('gives no change for %s', (_, overrides) => {
    expect(
      calculateSlurryColumn({ ...sandInWater, ...overrides })
        .surfacePressureChange,
    ).toEqual({
      direction: 'none',
      magnitudePsi: 0,
    });
  });
});

describe('calculateForecastPressure', () => {
  it.each([
    ['subtracts a drop', sandInWater, 8000, 7406],
    ['adds a rise', lightProppantInBrine, 8000, 8121],
    ['stops at 0', sandInWater, 500, 0],
  ])('%s', (_, inputs, cleanSurfacePressurePsi, expectedPsi) => {
    const column = calculateSlurryColumn(inputs);
    expect(
      calculateForecastPressure({ cleanSurfacePressurePsi, column }),
    ).toBeCloseTo(expectedPsi, 0);
  });
});

describe('listSlurryRampRows', () => {
  it('runs from clean fluid to the entered concentration', () => {
    expect(
      listSlurryRampRows({
        ...sandInWater,
        concentrationPpa: 1.2,
        stepPpa: 0.5,
      }),
    ).toMatchObject([
      { concentrationPpa: 0, densityPpg: 8.33 },
      { concentrationPpa: 0.5, densityPpg: expect.closeTo(8.634, 3) },
      { concentrationPpa: 1, densityPpg: expect.closeTo(8.926, 3) },
      { concentrationPpa: 1.2, densityPpg: expect.closeTo(9.039, 3) },
    ]);
  });
});
