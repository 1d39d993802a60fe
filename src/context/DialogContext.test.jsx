import { act, renderHook, screen } from '@testing-library/react-native';
import { DialogProvider, useDialogs } from './DialogContext';
import { ServicesContext } from './ServicesContext';

const SERVICES = { DatePicker: 'DatePicker' };

function Providers({ children }) {
  return (
    <ServicesContext value={SERVICES}>
      <DialogProvider>{children}</DialogProvider>
    </ServicesContext>
  );
}

function renderDialogs() {
  return renderHook(useDialogs, { wrapper: Providers }).result.current;
}

function openPicker(dialogs, title) {
  let resultPromise;
  act(() => {
    resultPromise = dialogs.pickDate({ title, value: '2027-01-09' });
  });
  return resultPromise;
}

function getPickerProps() {
  return screen.UNSAFE_getByType('DatePicker').props;
}

describe('useDialogs', () => {
  it('cancels a request while another dialog is open', async () => {
    const dialogs = renderDialogs();
    openPicker(dialogs, 'First');

    expect(await openPicker(dialogs, 'Second')).toBeNull();
  });

  it('gives the answer to the first of two requests', async () => {
    const dialogs = renderDialogs();
    const resultPromise = openPicker(dialogs, 'First');
    openPicker(dialogs, 'Second');
    act(() => getPickerProps().onConfirm(new Date(2027, 0, 5)));

    expect(await resultPromise).toBe('2027-01-05');
  });

  it('keeps the next dialog open when a closed one answers again', () => {
    const dialogs = renderDialogs();
    openPicker(dialogs, 'First');
    const { onCancel } = getPickerProps();
    act(onCancel);
    openPicker(dialogs, 'Second');
    act(onCancel);

    expect(getPickerProps().title).toBe('Second');
  });
});
