import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { buildState } from '../../../test/builders/state';
import { advanceTime } from '../../../test/drivers/app';
import { pressButton } from '../../../test/drivers/controls';
import { createTestServices } from '../../../test/drivers/services';
import { App } from '../../App';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const androidPicker = {
  getProps: () => DateTimePickerAndroid.open.mock.calls[0][0],
  confirmDate: (date) => act(async () => androidPicker.getProps().onValueChange({}, date)),
  dismissPicker: () => act(async () => androidPicker.getProps().onDismiss()),
};

const iosPicker = {
  getProps: () => screen.UNSAFE_getByType('DateTimePicker').props,
  async confirmDate(date) {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
    await pressButton('Done');
  },
  dismissPicker: () => pressButton('Close'),
};

const picker = Platform.OS === 'android' ? androidPicker : iosPicker;

async function openPicker() {
  const services = await createTestServices({ state: buildState({ cycles: [] }) });
  render(<App services={{ ...services, DatePicker: NativeDatePicker }} />);
  await advanceTime();
  await pressButton('Log period start');
}

describe('NativeDatePicker', () => {
  it('allows dates to the end of today', async () => {
    await openPicker();

    expect(picker.getProps().maximumDate).toEqual(new Date('2027-01-09T23:59'));
  });

  it('returns the local date that was chosen', async () => {
    await openPicker();
    await picker.confirmDate(new Date('2027-01-07T23:30'));

    expect(screen.getByLabelText('Day 3, Menstrual')).toBeOnTheScreen();
  });

  it('closes only the Android dialog on a return to the app', async () => {
    await openPicker();
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual(
      Platform.select({ android: [['date']], ios: [] }),
    );
  });

  it('logs no period when dismissed', async () => {
    await openPicker();
    await picker.dismissPicker();

    expect(screen.getByRole('button', { name: 'Log period start' })).toBeOnTheScreen();
  });
});
