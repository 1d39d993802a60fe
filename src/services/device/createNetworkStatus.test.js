import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNetworkStatus } from './createNetworkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function emitState(isConnected) {
  const [listener] = addEventListener.mock.calls[0];
  listener({ isConnected });
}

describe('createNetworkStatus', () => {
  it('disables the reachability request', () => {
    createNetworkStatus();

    expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  });

  it('treats an unknown state as connected', () => {
    const network = createNetworkStatus();
    emitState(null);

    expect(network.isConnected()).toBe(true);
  });

  it('notifies a subscriber only of changes', () => {
    const listener = jest.fn();
    createNetworkStatus().subscribe(listener);
    [true, false, false, true].forEach(emitState);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});
