import { screen } from '@testing-library/react-native';
import { buildCycle } from '../builders/cycles';
import { buildState } from '../builders/state';
import { renderTab } from '../drivers/flows';

describe('Cycle after cycles of 26, 28 and 30 days', () => {
  it('predicts the last start plus 28 days', async () => {
    const startDates = ['2026-10-07', '2026-11-02', '2026-11-30', '2026-12-30'];
    await renderTab('Cycle', {
      state: buildState({ cycles: startDates.map((date) => buildCycle(date)) }),
    });

    expect(screen.getByText('27 Jan')).toBeOnTheScreen();
    expect(screen.getByText('From your last 3 cycles, 28 days on average.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wednesday, 27 January, Predicted')).toBeOnTheScreen();
  });
});
