import * as v from 'valibot';

const PUMP_MAKERS = ['caterpillar', 'allison', 'custom'] as const;

export type PumpMaker = (typeof PUMP_MAKERS)[number];

export type PumpGear = {
  ratio: number;
  /** Engine speed from which the torque converter is locked. Integer. */
  lockupRpm: number;
  /** Integer. */
  maxPressurePsi: number;
};

export type PumpProfile = {
  id: string;
  name: string;
  maker: PumpMaker;
  isBuiltIn: boolean;
  plungerDiameterIn: number;
  strokeIn: number;
  /** Integer. */
  plungerCount: number;
  /** Reduction between the transmission output and the pump crankshaft. */
  gearboxRatio: number;
  maxHhp: number;
  /** Integer. */
  ironRatingPsi: number;
  rodLoadLbf: number | null;
  /** Integer. */
  idleRpm: number;
  /** Integer. */
  maxEngineRpm: number;
  /** Gear 1 first, in order of decreasing ratio. */
  gears: PumpGear[];
};

type Range = { readonly min: number; readonly max: number };

/** Inclusive ranges of the profile's fields. `nameLength` counts code points. */
export const PUMP_PROFILE_LIMITS = {
  nameLength: { min: 1, max: 60 },
  plungerDiameterIn: { min: 0.5, max: 30 },
  strokeIn: { min: 0.5, max: 120 },
  plungerCount: { min: 1, max: 12 },
  /** Applies to `gearboxRatio` and to each gear's `ratio`. */
  ratio: { min: 0.1, max: 50 },
  maxHhp: { min: 1, max: 20_000 },
  /** Applies to `ironRatingPsi` and to each gear's `maxPressurePsi`. */
  pressurePsi: { min: 1, max: 30_000 },
  rodLoadLbf: { min: 1, max: 2_000_000 },
  /** Applies to `idleRpm`, `maxEngineRpm` and each gear's `lockupRpm`. */
  engineRpm: { min: 1, max: 3_000 },
  gearCount: { min: 1, max: 12 },
} as const satisfies Record<string, Range>;

function createDecimalSchema({ min, max }: Range): v.GenericSchema<number> {
  const message = `Enter a number from ${min} to ${max}`;
  return v.pipe(
    v.number(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

function createIntegerSchema(range: Range): v.GenericSchema<number> {
  return v.pipe(createDecimalSchema(range), v.integer('Enter a whole number'));
}

const { nameLength, gearCount } = PUMP_PROFILE_LIMITS;
const ratioSchema = createDecimalSchema(PUMP_PROFILE_LIMITS.ratio);
const pressureSchema = createIntegerSchema(PUMP_PROFILE_LIMITS.pressurePsi);
const engineRpmSchema = createIntegerSchema(PUMP_PROFILE_LIMITS.engineRpm);
const gearCountMessage = `Use ${gearCount.min} to ${gearCount.max} gears`;

const fieldsSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  name: v.pipe(
    v.string(),
    v.check(name => name.trim().length >= nameLength.min, 'Enter a name'),
    v.check(
      name => Array.from(name).length <= nameLength.max,
      `Use ${nameLength.max} characters or fewer`,
    ),
  ),
  maker: v.picklist(PUMP_MAKERS),
  isBuiltIn: v.boolean(),
  plungerDiameterIn: createDecimalSchema(PUMP_PROFILE_LIMITS.plungerDiameterIn),
  strokeIn: createDecimalSchema(PUMP_PROFILE_LIMITS.strokeIn),
  plungerCount: createIntegerSchema(PUMP_PROFILE_LIMITS.plungerCount),
  gearboxRatio: ratioSchema,
  maxHhp: createDecimalSchema(PUMP_PROFILE_LIMITS.maxHhp),
  ironRatingPsi: pressureSchema,
  rodLoadLbf: v.nullable(createDecimalSchema(PUMP_PROFILE_LIMITS.rodLoadLbf)),
  idleRpm: engineRpmSchema,
  maxEngineRpm: engineRpmSchema,
  gears: v.pipe(
    v.array(
      v.object({
        ratio: ratioSchema,
        lockupRpm: engineRpmSchema,
        maxPressurePsi: pressureSchema,
      }),
    ),
    v.minLength(gearCount.min, gearCountMessage),
    v.maxLength(gearCount.max, gearCountMessage),
  ),
});

type IssuePath = [v.IssuePathItem, ...v.IssuePathItem[]];
type CrossFieldIssue = { message: string; path: IssuePath };

function createPathItem<Input extends object>(
  input: Input,
  key: keyof Input,
): v.IssuePathItem {
  return { type: 'unknown', origin: 'value', input, key, value: input[key] };
}

/** A rule is skipped while one of its numbers is NaN, as in an unfinished form. */
export function findCrossFieldIssues(profile: PumpProfile): CrossFieldIssue[] {
  const { idleRpm, maxEngineRpm, gears } = profile;
  const issues: CrossFieldIssue[] = [];
  const isSpeedRangeInverted = idleRpm > maxEngineRpm;
  if (isSpeedRangeInverted) {
    issues.push({
      message: 'Maximum speed cannot be below idle speed',
      path: [createPathItem(profile, 'maxEngineRpm')],
    });
  }

  gears.forEach((gear, gearIndex) => {
    const addGearIssue = (field: keyof PumpGear, message: string): void => {
      issues.push({
        message,
        path: [
          createPathItem(profile, 'gears'),
          createPathItem(gears, gearIndex),
          createPathItem(gear, field),
        ],
      });
    };
    const lowerGear = gears[gearIndex - 1];
    if (lowerGear && gear.ratio >= lowerGear.ratio) {
      addGearIssue('ratio', `Ratio must be lower than in gear ${gearIndex}`);
    }
    if (!isSpeedRangeInverted && gear.lockupRpm < idleRpm) {
      addGearIssue('lockupRpm', 'Lockup cannot be below idle speed');
    }
    if (!isSpeedRangeInverted && gear.lockupRpm > maxEngineRpm) {
      addGearIssue('lockupRpm', 'Lockup cannot be above maximum speed');
    }
  });
  return issues;
}

/**
 * Every rule of a pump profile, for the editor and for restore.
 *
 * Each issue has the path of its field, so `v.flatten(issues).nested` is keyed
 * by `maxEngineRpm`, `gears.2.ratio` and so on. The cross-field rules
 * (idle ≤ lockup ≤ maximum speed, decreasing ratios) run once every field has
 * the correct type.
 */
export const pumpProfileSchema: v.GenericSchema<PumpProfile> = v.pipe(
  fieldsSchema,
  v.rawCheck(({ dataset, addIssue }) => {
    if (dataset.typed) {
      findCrossFieldIssues(dataset.value).forEach(issue => addIssue(issue));
    }
  }),
);
