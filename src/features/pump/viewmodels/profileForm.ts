import * as v from 'valibot';
import type {
  Entries,
  FieldDefinitions,
} from '../../../domain/fields/fieldGroup';
import { createEntries, mapFields } from '../../../domain/fields/fieldGroup';
import type { NumericEntry } from '../../../domain/fields/numericEntry';
import {
  createEntry,
  isEntryEmpty,
  readEntry,
  writeEntryValue,
} from '../../../domain/fields/numericEntry';
import { lowerGearLimits } from '../../../domain/pump/gearLimits';
import type { PumpMaker, PumpProfile } from '../../../domain/pump/pumpProfile';
import {
  findCrossFieldIssues,
  pumpProfileSchema,
} from '../../../domain/pump/pumpProfile';
import type { UnitSystem } from '../../../domain/units/quantities';
import type { GearFieldName, ProfileFieldName } from './profileFields';
import { GEAR_FIELDS, PROFILE_FIELDS } from './profileFields';

export type ProfileForm = {
  name: string;
  maker: PumpMaker;
  entries: Entries<ProfileFieldName>;
  gears: Entries<GearFieldName>[];
  /** The profile that the gear limits were last checked against. */
  baseline: PumpProfile;
  /** The gears whose limit the editor has lowered, and the user has not retyped. */
  loweredGearNumbers: number[];
};

export function createProfileForm(
  profile: PumpProfile,
  unitSystem: UnitSystem,
): ProfileForm {
  return {
    name: profile.name,
    maker: profile.maker,
    entries: createEntries(PROFILE_FIELDS, unitSystem, {
      ...profile,
      rodLoadLbf: profile.rodLoadLbf ?? undefined,
    }),
    gears: profile.gears.map(gear =>
      createEntries(GEAR_FIELDS, unitSystem, gear),
    ),
    baseline: profile,
    loweredGearNumbers: [],
  };
}

/** A missing or invalid field reads as NaN, which `pumpProfileSchema` rejects. */
function readNumbers<Name extends string>(
  definitions: FieldDefinitions<Name>,
  entries: Entries<Name>,
): Record<Name, number> {
  return mapFields(
    definitions,
    (definition, name) => readEntry(definition, entries[name]).value ?? NaN,
  );
}

/** Pressures are stored in whole psi, rounded down to stay within a rating. */
export function readProfile(form: ProfileForm): PumpProfile {
  const numbers = readNumbers(PROFILE_FIELDS, form.entries);
  return {
    ...form.baseline,
    ...numbers,
    name: form.name.trim(),
    maker: form.maker,
    ironRatingPsi: Math.floor(numbers.ironRatingPsi),
    rodLoadLbf: isEntryEmpty(form.entries.rodLoadLbf)
      ? null
      : numbers.rodLoadLbf,
    gears: form.gears.map(entries => {
      const gear = readNumbers(GEAR_FIELDS, entries);
      return { ...gear, maxPressurePsi: Math.floor(gear.maxPressurePsi) };
    }),
  };
}

/** Messages by field path, such as `maxEngineRpm` or `gears.2.ratio`. */
export function findProfileErrors(
  profile: PumpProfile,
): Record<string, string | undefined> {
  // The schema skips its cross-field rules while any field is blank.
  const issues = [
    ...(v.safeParse(pumpProfileSchema, profile).issues ?? []),
    ...findCrossFieldIssues(profile),
  ];
  return Object.fromEntries(
    issues.map(({ path, message }) => [
      path?.map(({ key }) => key).join('.'),
      `${message}.`,
    ]),
  );
}

function hasEveryNumber(profile: PumpProfile): boolean {
  const values = [profile, ...profile.gears].flatMap(record =>
    Object.values(record),
  );
  return !values.some(value => Number.isNaN(value));
}

/** Lowers each gear limit that the edits since `baseline` have left too high. */
export function applyGearLimitRule(form: ProfileForm): ProfileForm {
  // A field that is being retyped counts as unchanged, so the limits hold still.
  const typedProfile = readProfile(form);
  const numbers = mapFields(PROFILE_FIELDS, (_definition, name) =>
    Number.isNaN(typedProfile[name]) ? form.baseline[name] : typedProfile[name],
  );
  const editedProfile = { ...typedProfile, ...numbers } as PumpProfile;
  if (!hasEveryNumber(editedProfile)) {
    return form;
  }
  const { profile, loweredGearNumbers } = lowerGearLimits({
    previousProfile: form.baseline,
    editedProfile,
  });
  return {
    ...form,
    baseline: profile,
    loweredGearNumbers: [
      ...new Set([...form.loweredGearNumbers, ...loweredGearNumbers]),
    ].sort((first, second) => first - second),
    gears: form.gears.map((entries, index) => {
      const gear = profile.gears[index];
      return gear && loweredGearNumbers.includes(index + 1)
        ? {
            ...entries,
            maxPressurePsi: writeEntryValue(
              GEAR_FIELDS.maxPressurePsi,
              entries.maxPressurePsi,
              gear.maxPressurePsi,
            ),
          }
        : entries;
    }),
  };
}

export function setGearEntry(
  form: ProfileForm,
  gearIndex: number,
  name: GearFieldName,
  entry: NumericEntry,
): ProfileForm {
  return {
    ...form,
    gears: form.gears.map((entries, index) =>
      index === gearIndex ? { ...entries, [name]: entry } : entries,
    ),
    loweredGearNumbers: form.loweredGearNumbers.filter(
      gearNumber => name !== 'maxPressurePsi' || gearNumber !== gearIndex + 1,
    ),
  };
}

/** Adds or removes the top gear. A new gear needs only its ratio. */
export function setGearCount(
  form: ProfileForm,
  gearCount: number,
): ProfileForm {
  const topGear = form.gears.at(-1);
  const gears =
    topGear && gearCount > form.gears.length
      ? [...form.gears, { ...topGear, ratio: createEntry(null, 'none') }]
      : form.gears.slice(0, gearCount);
  return {
    ...form,
    gears,
    loweredGearNumbers: form.loweredGearNumbers.filter(
      gearNumber => gearNumber <= gearCount,
    ),
  };
}
