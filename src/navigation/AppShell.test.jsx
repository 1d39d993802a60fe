import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../test/drivers/app';
import { doubleTapButton, fillField, pressButton } from '../../test/drivers/controls';
import { renderProfile } from '../../test/drivers/flows';

describe('AppShell', () => {
  it('closes one screen on a double tap of Back', async () => {
    await renderProfile();
    await doubleTapButton('Back');

    expect(screen.getByRole('heading', { name: 'Account' })).toBeOnTheScreen();
  });

  it('moves the screen reader to the title of a dialog', async () => {
    const { screenReader } = await renderProfile();
    await fillField('Fat', '70');
    await pressButton('Back');
    await advanceTime(300);

    expect(screenReader.focusedElements.at(-1).props.children).toBe('Discard your changes?');
  });

  it('announces the error of a field', async () => {
    const { screenReader } = await renderProfile();
    await fillField('Fat', 'abc');
    await pressButton('Save');

    expect(screenReader.announcements).toContain('Fat: Enter a whole number from 1 to 999.');
  });
});
