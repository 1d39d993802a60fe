import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from '../drivers/app';
import { renderTab } from '../drivers/flows';

describe('Train for a free user', () => {
  it('shows the paywall overlay', async () => {
    await renderTab('Train');

    expect(screen.getByRole('button', { name: 'See Pro plans' })).toBeOnTheScreen();
  });

  it('offers no reachable control that starts a workout', async () => {
    await renderTab('Train');

    expect(screen.queryByRole('button', { name: /workout/i })).toBeNull();
  });

  it('starts no session if the covered New workout button is activated', async () => {
    await renderTab('Train');
    const button = screen.getByLabelText('New workout', { includeHiddenElements: true });
    // A hardware keyboard can send a click to a view that ignores touches.
    fireEvent(button, 'click', { nativeEvent: {} });
    await advanceTime();

    expect(screen.getByText('You need Phasewell Pro to add or change this.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Finish' })).toBeNull();
  });
});
