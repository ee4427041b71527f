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
  const [lastShift, setLastShift] = useState<{
    profileId: string;
    hardShift: HardShift | null;
  } | null>(null);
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
      const { pump, settings } = store.getState();
      if (toGearNumber === pump.gearNumber) {
        return;
      }
      const hardShift = detectHardShift({
        fromGearNumber: pump.gearNumber,
        toGearNumber,
        engineRpm: pump.entries.engineSpeed.value ?? 0,
        thresholdRpm: settings.hardShiftRpm,
      });
      store.dispatch(setGear(toGearNumber));
      setLastShift({ profileId: pump.profileId, hardShift });
      if (hardShift) {
        Vibration.vibrate();
      }
    },
    [store],
  );

  return {
    query,
    profile,
    hardShift: lastShift?.profileId === profileId ? lastShift.hardShift : null,
    dismissHardShift: useCallback(() => setLastShift(null), []),
    shiftTo,
  };
}
