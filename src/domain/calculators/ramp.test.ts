import { listRampConcentrations } from './ramp';

describe('listRampConcentrations', () => {
  it('ends once on a multiple of the step', () => {
    expect(listRampConcentrations(1.5, 0.5)).toEqual([0, 0.5, 1, 1.5]);
  });

  it('ends on a concentration between steps', () => {
    expect(listRampConcentrations(1.2, 0.5)).toEqual([0, 0.5, 1, 1.2]);
  });

  it('lists a concentration below the first step', () => {
    expect(listRampConcentrations(0.1, 0.5)).toEqual([0, 0.1]);
  });

  it('has one row for 0 ppa', () => {
    expect(listRampConcentrations(0, 0.5)).toEqual([0]);
  });

  it('does not repeat the last step because of floating-point error', () => {
    expect(listRampConcentrations(0.1 + 0.2, 0.1)).toEqual([
      0, 0.1, 0.2, 0.30000000000000004,
    ]);
  });

  it('has one row for each 50 kg/m³ step, for every metric end value', () => {
    const ppaPerKgM3 = 1 / 119.826427;
    for (let stepCount = 0; stepCount <= 71; stepCount++) {
      expect(
        listRampConcentrations(50 * stepCount * ppaPerKgM3, 50 * ppaPerKgM3),
      ).toHaveLength(stepCount + 1);
    }
  });
});
