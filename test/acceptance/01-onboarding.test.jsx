import { screen } from '@testing-library/react-native';
import { relaunchApp, renderApp } from '../drivers/app';
import { pressButton } from '../drivers/controls';
import { acceptDisclaimer, answerCycleQuestions } from '../drivers/flows';

async function completeOnboarding() {
  const services = await renderApp({ state: {}, now: '2027-01-19T12:00' });
  await acceptDisclaimer();
  await answerCycleQuestions('Saturday, 9 January');
  return services;
}

describe('onboarding with a last start 10 days ago', () => {
  it('leads to the Paywall', async () => {
    await completeOnboarding();

    expect(screen.getByRole('button', { name: 'Subscribe yearly' })).toBeOnTheScreen();
  });

  it('shows day 11 and the next period in 18 days after Not now', async () => {
    await completeOnboarding();
    await pressButton('Not now');

    expect(screen.getByLabelText('Day 11, Follicular')).toBeOnTheScreen();
    expect(screen.getByText('Next period in 18 days')).toBeOnTheScreen();
  });

  it('opens on Today after a restart', async () => {
    await relaunchApp(await completeOnboarding());

    expect(screen.getByLabelText('Day 11, Follicular')).toBeOnTheScreen();
  });
});
