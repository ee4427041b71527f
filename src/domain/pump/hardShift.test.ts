import { detectHardShift } from './hardShift';

describe('detectHardShift', () => {
  it.each([
    [3, 4, 1800, ['highRpm']],
    [4, 3, 1501, ['highRpm']],
    [3, 5, 1200, ['skippedGear']],
    [5, 3, 1500, ['skippedGear']],
    [1, 7, 1800, ['highRpm', 'skippedGear']],
  ])(
    'flags gear %d to %d at %d RPM for %j',
    (fromGearNumber, toGearNumber, engineRpm, causes) => {
      const shift = { fromGearNumber, toGearNumber, engineRpm };
      expect(detectHardShift({ ...shift, thresholdRpm: 1500 })).toEqual({
        ...shift,
        causes,
      });
    },
  );

  it.each([
    ['one step at exactly the threshold', 4, 1500, 1500],
    ['one step below a raised threshold', 4, 1800, 1850],
    ['no gear change', 3, 1800, 1500],
  ])('does not flag %s', (_, toGearNumber, engineRpm, thresholdRpm) => {
    expect(
      detectHardShift({
        fromGearNumber: 3,
        toGearNumber,
        engineRpm,
        thresholdRpm,
      }),
    ).toBeNull();
  });
});
