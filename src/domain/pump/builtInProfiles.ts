import * as v from 'valibot';
import pumpProfiles from '../reference/data/pumpProfiles.json';
import { pumpProfileSchema, type PumpProfile } from './pumpProfile';

function parseBuiltInProfile(data: object | undefined): PumpProfile {
  return v.parse(pumpProfileSchema, { ...data, isBuiltIn: true });
}

export const DEFAULT_PUMP_PROFILE: PumpProfile = parseBuiltInProfile(
  pumpProfiles[0],
);

/**
 * Typical values for each class of pump, not manufacturer data. The ids are
 * persisted as the selected profile, so they must not change.
 */
export const BUILT_IN_PUMP_PROFILES: readonly PumpProfile[] = [
  DEFAULT_PUMP_PROFILE,
  ...pumpProfiles.slice(1).map(parseBuiltInProfile),
];

/**
 * Returns a built-in profile's transmission name, such as "Cat TH55-E70".
 * A custom profile keeps its full name, so a copy differs from its original.
 */
export function getShortProfileName({
  name,
  isBuiltIn,
}: Pick<PumpProfile, 'name' | 'isBuiltIn'>): string {
  return isBuiltIn ? name.replace(/ · .*/, '') : name;
}
