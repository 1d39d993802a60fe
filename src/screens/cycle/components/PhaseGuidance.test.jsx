import { screen } from '@testing-library/react-native';
import { buildCycle } from '../../../../test/builders/cycles';
import { buildProState } from '../../../../test/builders/state';
import { openTab, pressButton } from '../../../../test/drivers/controls';
import { renderTab } from '../../../../test/drivers/flows';

async function openGuidance(overrides) {
  await renderTab('Cycle', { state: buildProState(overrides) });
}

describe('PhaseGuidance', () => {
  it.each([
    ['Follicular', 'on day 11', [buildCycle('2026-12-30')]],
    ['Luteal', 'when Late', [buildCycle('2026-12-10')]],
    ['Menstrual', 'without a cycle', []],
  ])('selects the %s tab %s', async (name, _description, cycles) => {
    await openGuidance({ cycles });

    expect(screen.getByRole('tab', { name })).toBeSelected();
  });

  it('opens the full text of a card of another phase', async () => {
    await openGuidance();
    await openTab('Menstrual');
    await pressButton('Show all 12');
    await pressButton(/Warmth for cramps/);

    expect(screen.getByText(/Hold something warm against the sore spot/)).toBeOnTheScreen();
  });
});
