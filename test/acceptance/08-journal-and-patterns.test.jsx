import { screen } from '@testing-library/react-native';
import { buildProState } from '../builders/state';
import { pressButton, pressControl } from '../drivers/controls';
import { renderTab } from '../drivers/flows';

describe('a journal entry saved with mood 4', () => {
  beforeEach(async () => {
    await renderTab('Journal', { state: buildProState() });
    await pressButton('Write today’s entry');
    await pressControl('radio', 'Good');
    await pressButton('Save');
  });

  it('is listed with the current phase tag', () => {
    expect(screen.getByRole('button', { name: /^Saturday, 9 January\. Good/ })).toHaveTextContent(
      /Follicular/,
    );
  });

  it('is included in the mood-by-phase chart', () => {
    expect(screen.getByLabelText('Follicular: average 4.0 from 1 entry')).toBeOnTheScreen();
  });
});
