import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useAppStore } from '../context/StoreContext';
import { JOURNAL_NOTIFICATION, PERIOD_NOTIFICATION } from '../domain/reminders';

const TAB_NAMES_BY_NOTIFICATION_ID = {
  [PERIOD_NOTIFICATION.id]: 'Cycle',
  [JOURNAL_NOTIFICATION.id]: 'Journal',
};

/** Opens the tab of a tapped reminder. An open form with changes asks before it closes. */
export function useReminderNavigation(navigationRef, isNavigationReady) {
  const { notifications } = useServices();
  const isOnboarded = useAppStore((state) => state.profile.onboardingDone);

  useEffect(() => {
    if (!isNavigationReady) {
      return undefined;
    }
    return notifications.subscribeToTaps((notificationId) => {
      const tabName = TAB_NAMES_BY_NOTIFICATION_ID[notificationId];
      if (tabName && isOnboarded) {
        navigationRef.dispatch(StackActions.popTo('Main', { screen: tabName }));
      }
    });
  }, [isNavigationReady, isOnboarded, navigationRef, notifications]);
}
