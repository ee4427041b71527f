import type { PumpGear, PumpProfile } from '../../domain/pump/pumpProfile';
import type { SqlDatabase, SqlRow, SqlStatement } from '../SqlDatabase';
import {
  buildDeletes,
  buildInserts,
  buildUpserts,
  ORDER_BY_NAME,
  selectRows,
} from './statements';

type ProfileFields = Omit<PumpProfile, 'gears' | 'isBuiltIn'>;

function toProfileRow(profile: PumpProfile): SqlRow {
  return {
    id: profile.id,
    name: profile.name,
    maker: profile.maker,
    plunger_diameter_in: profile.plungerDiameterIn,
    stroke_in: profile.strokeIn,
    plunger_count: profile.plungerCount,
    gearbox_ratio: profile.gearboxRatio,
    max_hhp: profile.maxHhp,
    iron_rating_psi: profile.ironRatingPsi,
    rod_load_lbf: profile.rodLoadLbf,
    idle_rpm: profile.idleRpm,
    max_engine_rpm: profile.maxEngineRpm,
  };
}

function toGearRows(profile: PumpProfile): SqlRow[] {
  return profile.gears.map((gear, gearIndex) => ({
    profile_id: profile.id,
    gear_number: gearIndex + 1,
    ratio: gear.ratio,
    lockup_rpm: gear.lockupRpm,
    max_pressure_psi: gear.maxPressurePsi,
  }));
}

export async function selectPumpProfiles(
  database: SqlDatabase,
): Promise<PumpProfile[]> {
  // A join, because SQLite's JSON functions round a REAL to 15 digits.
  const rows = await selectRows<ProfileFields & PumpGear>(
    database,
    `SELECT id, name, maker,
      plunger_diameter_in AS plungerDiameterIn,
      stroke_in AS strokeIn,
      plunger_count AS plungerCount,
      gearbox_ratio AS gearboxRatio,
      max_hhp AS maxHhp,
      iron_rating_psi AS ironRatingPsi,
      rod_load_lbf AS rodLoadLbf,
      idle_rpm AS idleRpm,
      max_engine_rpm AS maxEngineRpm,
      ratio,
      lockup_rpm AS lockupRpm,
      max_pressure_psi AS maxPressurePsi
    FROM pump_profiles JOIN pump_gears ON profile_id = id
    ${ORDER_BY_NAME}, gear_number`,
  );
  const profilesById = new Map<string, PumpProfile>();
  for (const { ratio, lockupRpm, maxPressurePsi, ...fields } of rows) {
    const profile: PumpProfile = profilesById.get(fields.id) ?? {
      ...fields,
      isBuiltIn: false,
      gears: [],
    };
    profile.gears.push({ ratio, lockupRpm, maxPressurePsi });
    profilesById.set(profile.id, profile);
  }
  return Array.from(profilesById.values());
}

export function buildPumpProfileWrites(
  profiles: PumpProfile[],
): SqlStatement[] {
  const ids = profiles.map(profile => profile.id);
  return [
    ...buildUpserts('pump_profiles', profiles.map(toProfileRow)),
    ...buildDeletes('pump_gears', 'profile_id', ids),
    ...buildInserts('pump_gears', profiles.flatMap(toGearRows)),
  ];
}
