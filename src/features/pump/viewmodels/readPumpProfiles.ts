import { BUILT_IN_PUMP_PROFILES } from '../../../domain/pump/builtInProfiles';
import type { PumpProfile } from '../../../domain/pump/pumpProfile';
import type { Repository } from '../../../storage/Repository';

/** The built-in profiles, then the user's. */
export async function readPumpProfiles(
  repository: Repository,
): Promise<PumpProfile[]> {
  return [...BUILT_IN_PUMP_PROFILES, ...(await repository.listPumpProfiles())];
}
