import { act, screen } from '@testing-library/react-native';
import { buildLapsedState, buildProState } from '../test/builders/state';
import { advanceTime, launchApp } from '../test/drivers/app';
import { renderTab } from '../test/drivers/flows';
import { createTestServices, deferNextCall } from '../test/drivers/services';

describe('App at launch', () => {
  it('shows Today while the subscription check is pending', async () => {
    const services = await createTestServices({ state: buildProState() });
    deferNextCall(services.billing, 'getStatus');
    await launchApp(services);

    expect(services.billing.getStatus).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Day 11, Follicular')).toBeOnTheScreen();
  });

  it('renders nothing until storage has answered', async () => {
    const services = await createTestServices();
    const releaseRead = deferNextCall(services.keyValueStorage, 'getItems');
    await launchApp(services);
    await advanceTime(500);
    expect(screen.toJSON()).toBeNull();

    await act(releaseRead);
    expect(screen.getByLabelText('Day 11, Follicular')).toBeOnTheScreen();
  });
});

describe('App for a lapsed subscriber', () => {
  it.each(['Train', 'Eat', 'Journal'])(
    'shows the banner instead of the overlay on %s',
    async (tabName) => {
      await renderTab(tabName, { state: buildLapsedState() });

      expect(screen.getByText('Pro has ended')).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'See Pro plans' })).toBeNull();
    },
  );
});
