import { screen } from '@testing-library/react-native';
import { PRO_ENTITLEMENT } from '../../../test/builders/state';
import { renderApp } from '../../../test/drivers/app';
import { pressButton } from '../../../test/drivers/controls';
import { acceptDisclaimer, answerCycleQuestions } from '../../../test/drivers/flows';

async function openFirstQuestion(state = {}) {
  await renderApp({ state, now: '2027-01-19T12:00' });
  await acceptDisclaimer();
}

describe('onboarding', () => {
  it('requires the disclaimer to be accepted', async () => {
    await renderApp({ state: {} });
    await pressButton('Get started');

    expect(screen.getByRole('alert')).toHaveTextContent('Please accept this to continue.');
  });

  it('says that a new phone starts empty', async () => {
    await renderApp({ state: {} });

    expect(
      screen.getByText(/A new phone starts empty without your export or photo backup/),
    ).toBeOnTheScreen();
  });

  it('requires the last start date', async () => {
    await openFirstQuestion();
    await pressButton('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a day to continue.');
  });

  it('disables future dates', async () => {
    await openFirstQuestion();

    expect(screen.getByLabelText('Wednesday, 20 January')).toBeDisabled();
  });

  it('says that an older period is closed at the typical length', async () => {
    await openFirstQuestion();
    await pressButton('Monday, 4 January');
    await pressButton('Continue');
    await pressButton('Continue');
    await pressButton('Increase period length');

    expect(screen.getByText(/We’ll log your last period as 4–9 Jan/)).toBeOnTheScreen();
  });

  it('leads a subscriber from her plan to Today', async () => {
    await openFirstQuestion({ entitlement: PRO_ENTITLEMENT });
    await answerCycleQuestions('Monday, 4 January');
    await pressButton('Continue');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });
});
