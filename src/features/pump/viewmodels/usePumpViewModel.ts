import { useCallback, useEffect, useState } from 'react';
import { Vibration } from 'react-native';
import {
  BUILT_IN_PUMP_PROFILES,
  DEFAULT_PUMP_PROFILE,
} from '../../../domain/pump/builtInProfiles';
import type { HardShift } from '../../../domain/pump/hardShift';
import { detectHardShift } from '../../../domain/pump/hardShift';
import type { PumpProfile } from '../../../domain/pump/pumpProfile';
import type { RepositoryQuery } from '../../../shared/services/useRepositoryQuery';
import { useRepositoryQuery } from '../../../shared/services/useRepositoryQuery';
import { useSelector, useStore } from '../../../shared/state/hooks';
import { setGear, setProfile } from '../pumpSlice';
import { selectOperatingPoint } from './pumpSelectors';
import { readPumpProfiles } from './readPumpProfiles';

type PumpViewModel = {
  query: RepositoryQuery<PumpProfile[]>;
  /** Undefined while a custom profile loads. */
  profile: PumpProfile | undefined;
  hardShift: HardShift | null;
  dismissHardShift(): void;
  shiftTo(gearNumber: number): void;
};

export function usePumpViewModel(): PumpViewModel {
  const store = useStore();
  const query = useRepositoryQuery(readPumpProfiles);
  const profileId = useSelector(state => state.pump.profileId);
  const [hardShift, setHardShift] = useState<HardShift | null>(null);
  const [shiftProfileId, setShiftProfileId] = useState(profileId);
  if (shiftProfileId !== profileId) {
    setShiftProfileId(profileId);
    setHardShift(null);
  }
  const profile = (query.data ?? BUILT_IN_PUMP_PROFILES).find(
    ({ id }) => id === profileId,
  );

  // An edit or a restore can narrow the selected profile, or remove it. This
  // runs on each load, so a profile that is merely not loaded yet is kept.
  useEffect(() => {
    if (query.data) {
      const selectedId = store.getState().pump.profileId;
      store.dispatch(
        setProfile(
          query.data.find(({ id }) => id === selectedId) ??
            DEFAULT_PUMP_PROFILE,
        ),
      );
    }
  }, [query.data, store]);

  const shiftTo = useCallback(
    (toGearNumber: number) => {
      const state = store.getState();
      const fromGearNumber = state.pump.gearNumber;
      if (!profile || toGearNumber === fromGearNumber) {
        return;
      }
      const shift = detectHardShift({
        fromGearNumber,
        toGearNumber,
        // Without a valid speed, only a skipped gear can be detected.
        engineRpm: selectOperatingPoint(state, profile)?.engineRpm ?? 0,
        thresholdRpm: state.settings.hardShiftRpm,
      });
      store.dispatch(setGear(toGearNumber));
      setHardShift(shift);
      if (shift) {
        Vibration.vibrate();
      }
    },
    [profile, store],
  );

  return {
    query,
    profile,
    hardShift,
    dismissHardShift: () => setHardShift(null),
    shiftTo,
  };
}
