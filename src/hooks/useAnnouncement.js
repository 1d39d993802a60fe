import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { useServices } from '../context/ServicesContext';

/**
 * Has a screen reader speak each new, non-empty `message` of the focused screen. A phone does not
 * announce `role="alert"`, and iOS has no live regions.
 */
export function useAnnouncement(message, { isSilentOnMount = false } = {}) {
  const { screenReader } = useServices();
  // Undefined outside a screen, as in a sheet.
  const navigation = useContext(NavigationContext);
  const previousMessageRef = useRef(isSilentOnMount ? message : null);

  useEffect(() => {
    const isVisible = navigation?.isFocused() ?? true;
    if (message && message !== previousMessageRef.current && isVisible) {
      screenReader.announceMessage(message);
    }
    previousMessageRef.current = message;
  }, [message, navigation, screenReader]);
}
