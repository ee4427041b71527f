import type { Reducer } from '@reduxjs/toolkit';
import type { PersistedState } from 'redux-persist';
import { persistReducer } from 'redux-persist';
import * as v from 'valibot';
import type { KeyValueStorage } from '../platform/AppServices';

const PERSISTED_STATE_VERSION = 1;
const WRITE_THROTTLE_MS = 250;

export type PersistenceOptions = {
  storage: KeyValueStorage;
  onWriteFailure: () => void;
};

/**
 * Stores a slice under its own key, so that one corrupt slice costs no other.
 * Stored state that fails `schema` gives way to the slice's defaults.
 */
export function persistSlice<State>(
  key: string,
  reducer: Reducer<State>,
  schema: v.GenericSchema<unknown, State>,
  { storage, onWriteFailure }: PersistenceOptions,
): Reducer<State> {
  async function validateStoredState(
    storedState: PersistedState,
  ): Promise<PersistedState> {
    if (storedState === undefined) {
      return undefined;
    }
    const { _persist, ...state } = storedState;
    const result = v.safeParse(schema, state);
    return result.success ? { ...result.output, _persist } : undefined;
  }

  return persistReducer(
    {
      key,
      storage,
      version: PERSISTED_STATE_VERSION,
      // With a timeout, a slow read lets the defaults overwrite stored state.
      timeout: 0,
      throttle: WRITE_THROTTLE_MS,
      migrate: validateStoredState,
      writeFailHandler: onWriteFailure,
    },
    reducer,
  ) as unknown as Reducer<State>;
}
