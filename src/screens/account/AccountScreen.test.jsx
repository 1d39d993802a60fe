import { screen } from '@testing-library/react-native';
import { buildState } from '../../../test/builders/state';
import { relaunchApp } from '../../../test/drivers/app';
import { pressButton, pressControl } from '../../../test/drivers/controls';
import { renderAccount } from '../../../test/drivers/flows';

async function toggleAppLock({ isAppLockEnabled, result }) {
  const services = await renderAccount({ state: buildState({ isAppLockEnabled }) });
  services.deviceAuthentication.setMode(result);
  await pressControl('switch', /^App lock/);
  return services;
}

describe('AccountScreen', () => {
  it.each([
    /not medical advice, diagnosis or treatment/,
    /A new phone starts empty/,
    /^Version \d+\.\d+\.\d+$/,
  ])('shows %s', async (text) => {
    await renderAccount();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('says in Privacy what the server can read', async () => {
    await renderAccount();
    await pressButton(/^Privacy/);

    expect(screen.getByText(/date, phase and album name/)).toBeOnTheScreen();
  });

  it('credits the food data, the fonts and the icons', async () => {
    await renderAccount();
    await pressButton(/^About and credits/);

    expect(screen.getAllByText(/^(USDA FoodData Central|Montserrat|Lato|Ionicons)$/)).toHaveLength(
      4,
    );
  });
});

describe('the App lock switch', () => {
  it.each([
    { isAppLockEnabled: false, result: 'succeeded', expected: true },
    { isAppLockEnabled: false, result: 'failed', expected: false },
    { isAppLockEnabled: false, result: 'noPasscode', expected: false },
    { isAppLockEnabled: true, result: 'succeeded', expected: false },
    { isAppLockEnabled: true, result: 'failed', expected: true },
    { isAppLockEnabled: true, result: 'noPasscode', expected: false },
  ])(
    'goes from $isAppLockEnabled to $expected on result $result',
    async ({ expected, ...options }) => {
      await toggleAppLock(options);

      expect(
        screen.getByRole('switch', { name: /^App lock/, checked: expected }),
      ).toBeOnTheScreen();
    },
  );

  it('says that the phone needs a passcode', async () => {
    await toggleAppLock({ isAppLockEnabled: false, result: 'noPasscode' });

    expect(screen.getByText(/^Set a passcode/)).toBeOnTheScreen();
  });

  it('opens the app and reports a paused lock once the passcode is removed', async () => {
    const services = await toggleAppLock({ isAppLockEnabled: false, result: 'succeeded' });
    services.deviceAuthentication.setMode('noPasscode');
    await relaunchApp(services);
    await pressButton('Account');

    expect(screen.getByText('Paused until your phone has a passcode')).toBeOnTheScreen();
  });
});
