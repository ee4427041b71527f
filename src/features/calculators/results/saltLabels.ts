import type { Salt } from '../../../domain/reference/salts';
import { SALTS } from '../../../domain/reference/salts';
import type { Choice } from '../../../shared/components/RadioOption';

export function getSaltLabel(salt: Salt): string {
  return salt.replace('2', '₂');
}

export const SALT_SEGMENTS: Choice<Salt>[] = SALTS.map(salt => ({
  value: salt,
  label: getSaltLabel(salt),
  accessibilityLabel: salt,
}));
