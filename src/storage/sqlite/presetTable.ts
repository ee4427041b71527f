import type { CalculatorId, Preset } from '../../domain/presets';
import type { SqlDatabase, SqlStatement } from '../SqlDatabase';
import { buildUpserts, ORDER_BY_NAME, selectRows } from './statements';

const SELECT_PRESETS = `SELECT id, calculator, name,
  inputs_json AS inputsJson, saved_at AS savedAt FROM presets`;

export function selectAllPresets(database: SqlDatabase): Promise<Preset[]> {
  return selectRows<Preset>(database, `${SELECT_PRESETS} ${ORDER_BY_NAME}`);
}

export function selectPresets(
  database: SqlDatabase,
  calculator: CalculatorId,
): Promise<Preset[]> {
  return selectRows<Preset>(
    database,
    `${SELECT_PRESETS} WHERE calculator = ? ${ORDER_BY_NAME}`,
    [calculator],
  );
}

export function buildPresetWrites(presets: Preset[]): SqlStatement[] {
  return buildUpserts(
    'presets',
    presets.map(preset => ({
      id: preset.id,
      calculator: preset.calculator,
      name: preset.name,
      inputs_json: preset.inputsJson,
      saved_at: preset.savedAt,
    })),
  );
}
