import type { Salt } from '../../../domain/reference/salts';
import { SALTS } from '../../../domain/reference/salts';
import type { Segment } from '../../../shared/components/SegmentedControl';

export function getSaltLabel(salt: Salt): string {
  return salt.replace('2', '₂');
}

export const SALT_SEGMENTS: Segment<Salt>[] = SALTS.map(salt => ({
  value: salt,
  label: getSaltLabel(salt),
  accessibilityLabel: salt,
}));
