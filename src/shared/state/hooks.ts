import {
  useDispatch as useUntypedDispatch,
  useSelector as useUntypedSelector,
  useStore as useUntypedStore,
} from 'react-redux';
import type { Dispatch, Store } from '@reduxjs/toolkit';
import type { RootState } from '../../app/store';

export const useDispatch = useUntypedDispatch.withTypes<Dispatch>();
export const useSelector = useUntypedSelector.withTypes<RootState>();
export const useStore = useUntypedStore.withTypes<Store<RootState>>();
