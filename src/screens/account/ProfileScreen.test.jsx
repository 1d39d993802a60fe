import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';

async function openProfile() {
  await renderApp();
  await pressButton('Account');
  await pressButton(/Profile/);
}

describe('ProfileScreen', () => {
  it('applies a new cycle length to the prediction', async () => {
    await openProfile();
    await pressButton('Increase cycle length');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByText('Next period in 19 days')).toBeOnTheScreen();
  });

  it('shows a message for an invalid target', async () => {
    await openProfile();
    await fillField('Protein', '1e3');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Protein: Enter a whole number from 1 to 999.',
    );
  });
});
