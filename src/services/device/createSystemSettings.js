import { Linking } from 'react-native';

/** The app's page in the phone's Settings, where a denied permission can be granted. */
export function createSystemSettings() {
  return { openSettings: () => Linking.openSettings() };
}
