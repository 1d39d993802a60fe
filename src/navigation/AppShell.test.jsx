import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, fillField, pressButton, renderApp } from '../../test/renderApp';

async function openProfile() {
  const services = await renderApp();
  await pressButton('Account');
  await pressButton(/^Profile/);
  return services;
}

describe('AppShell', () => {
  it('closes one screen on a double tap of Back', async () => {
    await openProfile();
    const backButton = screen.getByRole('button', { name: 'Back' });
    act(() => {
      fireEvent.press(backButton);
      fireEvent.press(backButton);
    });
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Account' })).toBeOnTheScreen();
  });

  it('moves the screen reader to the title of a dialog', async () => {
    const { screenReader } = await openProfile();
    await fillField('Fat', '70');
    await pressButton('Back');
    await advanceTime(300);

    expect(screenReader.focusedElements.at(-1).props.children).toBe('Discard your changes?');
  });

  it('announces the error of a field', async () => {
    const { screenReader } = await openProfile();
    await fillField('Fat', 'abc');
    await pressButton('Save');

    expect(screenReader.announcements).toContainEqual(expect.stringMatching(/^Enter a /));
  });
});
