import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';

/** While mounted, Android's back button calls `onPress` instead of leaving the screen. */
export function useBackButton(onPress) {
  const { backButton } = useServices();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => backButton.subscribe(() => handlePress()), [backButton]);
}
