import * as v from 'valibot';
import { DEFAULT_PUMP_PROFILE } from './builtInProfiles';
import { pumpProfileSchema, type PumpGear } from './pumpProfile';

function findIssues(overrides: object): Record<string, unknown> {
  const result = v.safeParse(pumpProfileSchema, {
    ...DEFAULT_PUMP_PROFILE,
    ...overrides,
  });
  return result.issues ? { ...v.flatten(result.issues).nested } : {};
}

function editThirdGear(overrides: Partial<PumpGear>): { gears: PumpGear[] } {
  return {
    gears: DEFAULT_PUMP_PROFILE.gears.map((gear, index) =>
      index === 2 ? { ...gear, ...overrides } : gear,
    ),
  };
}

function createGears(length: number): { gears: PumpGear[] } {
  return {
    gears: Array.from({ length }, (_, index) => ({
      ratio: 20 - index,
      lockupRpm: 1400,
      maxPressurePsi: 5000,
    })),
  };
}

describe('pumpProfileSchema', () => {
  it.each([
    ['no rod load', { rodLoadLbf: null }],
    ['a name of 60 emoji', { name: '🔥'.repeat(60) }],
    ['30,000 psi', { ironRatingPsi: 30_000 }],
    ['3,000 RPM', { maxEngineRpm: 3000 }],
    [
      'equal idle, lockup and maximum speeds',
      { idleRpm: 1400, maxEngineRpm: 1400 },
    ],
    ['one gear', createGears(1)],
    ['twelve gears', createGears(12)],
    ['a gear limit above the rule', editThirdGear({ maxPressurePsi: 20_000 })],
  ])('accepts %s', (_, overrides) => {
    expect(findIssues(overrides)).toEqual({});
  });

  it.each([
    ['id', ''],
    ['name', '  '],
    ['name', 'x'.repeat(61)],
    ['maker', 'other'],
    ['plungerDiameterIn', 0],
    ['strokeIn', -8],
    ['plungerCount', 2.5],
    ['gearboxRatio', NaN],
    ['maxHhp', Infinity],
    ['maxHhp', '2250'],
    ['ironRatingPsi', 30_001],
    ['rodLoadLbf', 0],
    ['idleRpm', 0],
    ['maxEngineRpm', 3001],
    ['gears', null],
  ])('rejects %s of %p', (field, value) => {
    expect(Object.keys(findIssues({ [field]: value }))).toEqual([field]);
  });

  it.each([0, 13])('rejects %d gears', gearCount => {
    expect(findIssues(createGears(gearCount))).toEqual({
      gears: ['Use 1 to 12 gears'],
    });
  });

  it.each([
    ['ratio', 4.59, 'Ratio must be lower than in gear 2'],
    ['lockupRpm', 699, 'Lockup cannot be below idle speed'],
    ['lockupRpm', 1951, 'Lockup cannot be above maximum speed'],
    ['maxPressurePsi', 30_001, 'Enter a number from 1 to 30000'],
  ])(
    'reports a gear %s of %d at its gear index',
    (field, value, expectedMessage) => {
      expect(findIssues(editThirdGear({ [field]: value }))).toEqual({
        [`gears.2.${field}`]: [expectedMessage],
      });
    },
  );

  it('reports idle above maximum speed once, not on every gear', () => {
    expect(findIssues({ idleRpm: 2000 })).toEqual({
      maxEngineRpm: ['Maximum speed cannot be below idle speed'],
    });
  });

  it('reports a cross-field issue together with a field issue', () => {
    const issues = findIssues({ name: '', ...editThirdGear({ ratio: 5 }) });
    expect(Object.keys(issues)).toEqual(['name', 'gears.2.ratio']);
  });
});
