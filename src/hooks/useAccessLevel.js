import { useAppStore } from '../context/StoreContext';
import { selectAccessLevel } from '../store/access';

/** @returns {'free' | 'pro' | 'lapsed'} */
export function useAccessLevel() {
  return useAppStore(selectAccessLevel);
}

/** Returns whether the controls that add or edit Pro records are disabled. */
export function useIsReadOnly() {
  return useAccessLevel() !== 'pro';
}
