import { createContext, useContext } from 'react';

export const ReducedMotionContext = createContext(false);

/** True while the system's Reduce Motion setting is on. */
export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}
