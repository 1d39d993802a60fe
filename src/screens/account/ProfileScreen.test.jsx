import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../test/drivers/controls';
import { renderProfile } from '../../../test/drivers/flows';

describe('ProfileScreen', () => {
  it('applies a new cycle length to the prediction', async () => {
    await renderProfile();
    await pressButton('Increase cycle length');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByText('Next period in 19 days')).toBeOnTheScreen();
  });

  it('shows a message for an invalid target', async () => {
    await renderProfile();
    await fillField('Protein', '1e3');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Protein: Enter a whole number from 1 to 999.',
    );
  });
});
