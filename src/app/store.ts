import type { Store } from '@reduxjs/toolkit';
import {
  combineReducers,
  configureStore,
  createAction,
  createReducer,
} from '@reduxjs/toolkit';
import type { Persistor } from 'redux-persist';
import {
  FLUSH,
  PAUSE,
  PERSIST,
  persistStore,
  PURGE,
  REGISTER,
  REHYDRATE,
} from 'redux-persist';
import type { CalculatorsState } from '../features/calculators/calculatorsSlice';
import {
  calculatorsReducer,
  calculatorsStateSchema,
} from '../features/calculators/calculatorsSlice';
import type { PumpState } from '../features/pump/pumpSlice';
import { pumpReducer, pumpStateSchema } from '../features/pump/pumpSlice';
import type { KeyValueStorage } from '../platform/AppServices';
import type { ResultUnitsState } from '../shared/state/resultUnitsSlice';
import {
  resultUnitsReducer,
  resultUnitsStateSchema,
} from '../shared/state/resultUnitsSlice';
import type { SettingsState } from '../shared/state/settingsSlice';
import {
  settingsReducer,
  settingsStateSchema,
} from '../shared/state/settingsSlice';
import { persistSlice } from './persistence';

export type RootState = {
  settings: SettingsState;
  calculators: CalculatorsState;
  pump: PumpState;
  resultUnits: ResultUnitsState;
  /** True once a write of the slices above has failed. */
  hasPersistenceFailed: boolean;
};

export type AppStore = { store: Store<RootState>; persistor: Persistor };

const reportPersistenceFailure = createAction('persistence/fail');

export function createAppStore(storage: KeyValueStorage): AppStore {
  const options = {
    storage,
    onWriteFailure: (): void => {
      store.dispatch(reportPersistenceFailure());
    },
  };
  const reducer = combineReducers({
    settings: persistSlice(
      'settings',
      settingsReducer,
      settingsStateSchema,
      options,
    ),
    calculators: persistSlice(
      'calculators',
      calculatorsReducer,
      calculatorsStateSchema,
      options,
    ),
    pump: persistSlice('pump', pumpReducer, pumpStateSchema, options),
    resultUnits: persistSlice(
      'resultUnits',
      resultUnitsReducer,
      resultUnitsStateSchema,
      options,
    ),
    hasPersistenceFailed: createReducer(false, builder => {
      builder.addCase(reportPersistenceFailure, () => true);
    }),
  });
  const store: Store<RootState> = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        // Immer already freezes the state.
        immutableCheck: false,
        serializableCheck: {
          ignoreState: true,
          ignoredActions: [FLUSH, PAUSE, PERSIST, PURGE, REGISTER, REHYDRATE],
        },
      }),
  });
  return { store, persistor: persistStore(store) };
}
