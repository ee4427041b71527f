import type { NumberFormat } from '../../domain/numbers/numberFormat';
import type { PumpProfile } from '../../domain/pump/pumpProfile';
import { formatCount } from './formatCount';

/** `7 gears · 5 plungers · 2,250 HHP` */
export function describePumpProfile(
  profile: PumpProfile,
  numberFormat: NumberFormat,
): string {
  return [
    formatCount(profile.gears.length, 'gear'),
    formatCount(profile.plungerCount, 'plunger'),
    `${numberFormat.formatTrimmed(profile.maxHhp)} HHP`,
  ].join(' · ');
}
