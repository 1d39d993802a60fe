import { act, screen } from '@testing-library/react-native';
import { buildProState, PROFILE } from '../builders/state';
import { advanceTime, renderApp } from '../drivers/app';
import { pressButtons } from '../drivers/controls';

describe('a photo taken offline with backup on', () => {
  it('is pending, and is uploaded on reconnect', async () => {
    const { network } = await renderApp({
      state: buildProState({ profile: { ...PROFILE, photoBackup: true } }),
    });
    act(() => network.setMode('offline'));
    await pressButtons('Gallery', 'Add photo', /^Camera/, 'Take photo', 'Use', 'Save');
    expect(screen.getByLabelText('9 Jan 2027, Front, Follicular, Pending')).toBeOnTheScreen();

    act(() => network.setMode('online'));
    await advanceTime();
    expect(screen.getByLabelText('9 Jan 2027, Front, Follicular, Backed up')).toBeOnTheScreen();
  });
});
