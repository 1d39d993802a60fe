import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { ServicesContext } from '../../context/ServicesContext';
import { FormScrollView } from './FormScrollView';
import { TextField } from './TextField';

function setFocusedInputLayout({ top, height }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 300, height),
  });
}

function setViewportHeight(height) {
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
}

function showKeyboard() {
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400 } });
}

/** Renders a 700 pt form with a focused input at 500 pt, and returns the `scrollTo` mock. */
function renderForm() {
  const scrollRef = createRef();
  render(
    <ServicesContext value={createFakeServices()}>
      <FormScrollView ref={scrollRef} testID="form">
        <TextField label="Note" multiline />
      </FormScrollView>
    </ServicesContext>,
  );
  setViewportHeight(700);
  setFocusedInputLayout({ top: 500, height: 100 });
  return scrollRef.current.scrollTo;
}

afterEach(() => DeviceEventEmitter.emit('keyboardDidHide'));

describe('FormScrollView', () => {
  it('reveals the input when the keyboard event follows the layout, as on iOS', () => {
    const scrollTo = renderForm();
    setViewportHeight(400);
    showKeyboard();

    expect(scrollTo.mock.calls).toEqual([[{ y: 232 }]]);
  });

  it('reveals the input when the layout follows the keyboard event, as on Android', () => {
    const scrollTo = renderForm();
    showKeyboard();
    setViewportHeight(400);

    expect(scrollTo.mock.calls).toEqual([[{ y: 232 }]]);
  });

  it('does not scroll for a visible input', () => {
    const scrollTo = renderForm();
    fireEvent.scroll(screen.getByTestId('form'), { nativeEvent: { contentOffset: { y: 300 } } });
    setViewportHeight(400);
    showKeyboard();

    expect(scrollTo).not.toHaveBeenCalled();
  });

  it('follows a multiline input as it grows', () => {
    const scrollTo = renderForm();
    setViewportHeight(400);
    showKeyboard();
    setFocusedInputLayout({ top: 500, height: 120 });
    fireEvent(screen.getByLabelText('Note'), 'layout');

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 252 });
  });
});
