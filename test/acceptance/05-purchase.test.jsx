import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressControl } from '../drivers/controls';
import { renderTab } from '../drivers/flows';

async function purchaseMonthlyPlan() {
  await renderTab('Train');
  await pressButton('See Pro plans');
  await pressControl('radio', /Monthly/);
  await pressButton('Subscribe monthly');
}

describe('purchasing the monthly plan', () => {
  it('unlocks Train', async () => {
    await purchaseMonthlyPlan();
    await openTab('Train');
    await pressButton('New workout');

    expect(screen.getByRole('button', { name: 'Add exercise' })).toBeEnabled();
  });

  it('shows the plan and its renewal date under Subscription', async () => {
    await purchaseMonthlyPlan();
    await pressButton('Account');
    await pressButton(/Subscription/);

    expect(screen.getByText('Pro monthly')).toBeOnTheScreen();
    expect(screen.getByText('Renews on 9 Feb 2027')).toBeOnTheScreen();
  });
});
