import type { FieldDefinition } from '../../../domain/fields/FieldDefinition';
import { LIMITS } from '../../../domain/fields/FieldDefinition';

export const DEFAULT_PROPPANT_SG = 2.65;

export const PROPPANT_SG_FIELD: FieldDefinition = {
  label: 'Proppant SG',
  ...LIMITS.proppantSg,
};

export const CONCENTRATION_FIELD: FieldDefinition = {
  label: 'Concentration',
  ...LIMITS.concentration,
};

export const SLURRY_RATE_FIELD: FieldDefinition = {
  label: 'Slurry rate',
  ...LIMITS.rate,
};
