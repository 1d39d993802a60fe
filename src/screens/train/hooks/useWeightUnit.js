import { useAppStore } from '../../../context/StoreContext';

export function useWeightUnit() {
  return useAppStore((state) => state.profile.weightUnit);
}
