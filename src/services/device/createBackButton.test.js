import { BackHandler } from 'react-native';
import { createBackButton } from './createBackButton';

describe('createBackButton', () => {
  it('handles a press with the listener instead of the navigator', () => {
    jest.spyOn(BackHandler, 'addEventListener');
    const listener = jest.fn();
    createBackButton().subscribe(listener);
    const [, handlePress] = BackHandler.addEventListener.mock.calls[0];

    expect(handlePress()).toBe(true);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
