import { Banner } from '../../../components/ui';
import { useServices } from '../../../context/ServicesContext';

export function NotificationPermissionBanner({ permission, hasActiveReminder, onRequest }) {
  const { systemSettings } = useServices();

  if (permission === 'denied') {
    return (
      <Banner
        icon="notifications-off"
        title="Notifications are off"
        message="Allow them for Phasewell in Settings to get reminders."
        action={{ label: 'Settings', onPress: () => systemSettings.openSettings() }}
      />
    );
  }
  // An imported profile can have reminders on before this phone has asked for the permission.
  if (permission === 'undetermined' && hasActiveReminder) {
    return (
      <Banner
        icon="notifications-off"
        title="One more step"
        message="Your reminders can’t arrive until you allow notifications."
        action={{ label: 'Allow', onPress: onRequest }}
      />
    );
  }
  return null;
}
