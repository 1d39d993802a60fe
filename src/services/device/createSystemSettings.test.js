import { Linking } from 'react-native';
import { createSystemSettings } from './createSystemSettings';

describe('createSystemSettings', () => {
  it('opens the settings page of the app', async () => {
    await createSystemSettings().openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
