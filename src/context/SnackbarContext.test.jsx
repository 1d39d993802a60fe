import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createFakeScreenReader } from '../../dev/fakes/createFakeScreenReader';
import { ServicesContext } from './ServicesContext';
import { SnackbarProvider, useSnackbar } from './SnackbarContext';

/** Returns `showMessage(message)`. */
function renderSnackbar(screenReader = createFakeScreenReader()) {
  const wrapper = ({ children }) => (
    <ServicesContext value={{ screenReader }}>
      <SnackbarProvider>{children}</SnackbarProvider>
    </ServicesContext>
  );
  const { result } = renderHook(useSnackbar, { wrapper });
  return (message) => act(async () => result.current({ message }));
}

describe('useSnackbar', () => {
  it('shows a message above a keyboard that is already open', async () => {
    const showMessage = renderSnackbar();
    const layout = { y: 0, height: 844 };
    await act(async () => {
      fireEvent(screen.root, 'layout', { persist: jest.fn(), nativeEvent: { layout } });
      DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
        endCoordinates: { screenY: 544 },
      });
    });
    await showMessage('Saved');

    expect(screen.root).toHaveStyle({ paddingBottom: 300 });
    expect(screen.root).toHaveTextContent('Saved');
  });

  it.each([
    [29_999, 1],
    [30_000, 0],
  ])('after %i ms of an extended timeout, shows %i messages', async (elapsedMs, expectedCount) => {
    const getMessageTimeout = async () => 30_000;
    await renderSnackbar({ ...createFakeScreenReader(), getMessageTimeout })('Saved');
    act(() => jest.advanceTimersByTime(elapsedMs));

    expect(screen.queryAllByText('Saved')).toHaveLength(expectedCount);
  });

  it('restarts the timeout for a new message', async () => {
    const showMessage = renderSnackbar();
    await showMessage('Saved');
    act(() => jest.advanceTimersByTime(3000));
    await showMessage('Deleted');
    act(() => jest.advanceTimersByTime(3000));

    expect(screen.getByText('Deleted')).toBeOnTheScreen();
  });
});
