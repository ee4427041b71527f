import {
  calculateChemicalRate,
  calculateChemicalTotal,
  calculateCleanRate,
  calculateSandRate,
} from './cleanRate';
import { calculateAbsoluteVolumeFactor } from './proppantVolume';

describe('100 BPM at 2 ppa and SG 2.65 (acceptance check 6)', () => {
  const cleanRateBpm = calculateCleanRate({
    slurryRateBpm: 100,
    concentrationPpa: 2,
    proppantSg: 2.65,
  });

  it('gives 91.69 BPM clean', () => {
    expect(cleanRateBpm).toBeCloseTo(91.69, 2);
  });

  it('is within 0.2% of the printed 91.6 BPM', () => {
    expect(Math.abs(cleanRateBpm / 91.6 - 1)).toBeLessThan(0.002);
  });

  it("is within 0.1% of Economides' clean fraction of 0.917", () => {
    expect(Math.abs(cleanRateBpm / 100 / 0.917 - 1)).toBeLessThan(0.001);
  });

  it('gives 3.85 gpm at 1 gpt', () => {
    expect(
      calculateChemicalRate({ cleanRateBpm, loadingPerThousandGal: 1 }),
    ).toBeCloseTo(3.85, 2);
  });
});

describe('12 m³/min at 300 kg/m³', () => {
  const LITERS_PER_GALLON = 3.785411784;
  const KG_PER_LB = 0.45359237;
  const M3_PER_BARREL = 0.158987294928;
  const concentrationPpa = (0.3 * LITERS_PER_GALLON) / KG_PER_LB;
  const cleanRateBpm = calculateCleanRate({
    slurryRateBpm: 12 / M3_PER_BARREL,
    concentrationPpa,
    proppantSg: 2.65,
  });

  it('gives 10.78 m³/min clean', () => {
    expect(cleanRateBpm * M3_PER_BARREL).toBeCloseTo(10.78, 2);
  });

  it('gives 3,233 kg/min of sand', () => {
    expect(
      calculateSandRate({ cleanRateBpm, concentrationPpa }) * KG_PER_LB,
    ).toBeCloseTo(3233, 0);
  });

  it('gives 8.08 L/min at 0.75 L/m³', () => {
    const rateGpm = calculateChemicalRate({
      cleanRateBpm,
      loadingPerThousandGal: 0.75,
    });
    expect(rateGpm * LITERS_PER_GALLON).toBeCloseTo(8.08, 2);
  });
});

describe('calculateCleanRate', () => {
  it('equals the slurry rate on pad and flush', () => {
    expect(
      calculateCleanRate({
        slurryRateBpm: 90,
        concentrationPpa: 0,
        proppantSg: 2.65,
      }),
    ).toBe(90);
  });
});

describe('calculateChemicalTotal', () => {
  it('gives 168 gal for 8,000 bbl at 0.5 gpt', () => {
    expect(
      calculateChemicalTotal({
        cleanVolumeBbl: 8000,
        loadingPerThousandGal: 0.5,
      }),
    ).toBe(168);
  });
});

describe('calculateAbsoluteVolumeFactor', () => {
  it("is within 0.2% of Calfrac's 0.0444 gal/lb at SG 2.70", () => {
    expect(
      Math.abs(calculateAbsoluteVolumeFactor(2.7) / 0.0444 - 1),
    ).toBeLessThan(0.002);
  });
});
