import { Platform } from 'react-native';
import { Banner } from '../../../components/ui';
import { useServices } from '../../../context/ServicesContext';

const ANDROID_14_API_LEVEL = 34;

/** Android 14 denies SCHEDULE_EXACT_ALARM by default, and expo-notifications cannot report it. */
export function ExactAlarmBanner() {
  const { systemSettings } = useServices();
  const isDeniedByDefault = Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;

  if (!isDeniedByDefault) {
    return null;
  }
  return (
    <Banner
      icon="alarm"
      title="Get alerts on time"
      message="Android may delay reminders and the rest timer’s alert unless you allow ‘Alarms & reminders’."
      action={{ label: 'Check in Settings', onPress: () => systemSettings.openSettings() }}
    />
  );
}
