import { screen } from '@testing-library/react-native';
import { openTab, renderApp } from '../renderApp';

describe('Train for a free user', () => {
  it('shows the paywall overlay', async () => {
    await renderApp();
    await openTab('Train');

    expect(screen.getByRole('button', { name: 'See Pro plans' })).toBeOnTheScreen();
  });

  it('offers no reachable control that starts a workout', async () => {
    await renderApp();
    await openTab('Train');

    expect(screen.queryByRole('button', { name: /workout/i })).toBeNull();
  });
});
