import { DEFAULT_PUMP_PROFILE as profile } from './builtInProfiles';
import { calculateDisplacement, calculatePumpRate } from './pumpRate';

describe('calculatePumpRate', () => {
  it.each([
    [3, 5.497],
    [4, 7.491],
  ])('gives gear %d %d BPM at 1,800 RPM', (gearNumber, expectedBpm) => {
    expect(
      calculatePumpRate({ profile, gearNumber, engineRpm: 1800 }),
    ).toBeCloseTo(expectedBpm, 3);
  });
});

describe('calculateDisplacement', () => {
  it('is within 0.1% of the published 0.104976 bbl/rev for a 6 × 12 in triplex', () => {
    const galPerRev = calculateDisplacement({
      plungerDiameterIn: 6,
      strokeIn: 12,
      plungerCount: 3,
    });
    expect(Math.abs(galPerRev / 42 / 0.104976 - 1)).toBeLessThan(0.001);
  });
});
