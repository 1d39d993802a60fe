import { AppState } from 'react-native';
import { createAppState } from './createAppState';

describe('createAppState', () => {
  it('subscribes the listener to change events', () => {
    const listener = jest.fn();
    createAppState().subscribe(listener);

    expect(AppState.addEventListener).toHaveBeenCalledWith('change', listener);
  });

  it('removes the native subscription on unsubscribe', () => {
    const unsubscribe = createAppState().subscribe(jest.fn());
    unsubscribe();

    expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
  });
});
