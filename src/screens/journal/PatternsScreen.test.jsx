import { screen } from '@testing-library/react-native';
import { buildMoodHistory } from '../../../test/builders/journal';
import { buildLapsedState, buildProState } from '../../../test/builders/state';
import { pressButton } from '../../../test/drivers/controls';
import { renderTab } from '../../../test/drivers/flows';

const LOW_LUTEAL_HISTORY = buildMoodHistory(Array(3).fill({ luteal: 2 }));

async function openPatterns(state) {
  await renderTab('Journal', { state });
  await pressButton(/patterns/i);
}

describe('PatternsScreen', () => {
  it('says that one cycle is too few', async () => {
    await openPatterns(buildProState(buildMoodHistory([{ luteal: 1 }])));

    expect(screen.getByText(/You have 1 of the 3 cycles needed/)).toBeOnTheScreen();
  });

  it('says when no phase stands out', async () => {
    await openPatterns(buildProState(buildMoodHistory([{}, {}, {}])));

    expect(screen.getByText('No clear pattern so far')).toBeOnTheScreen();
  });

  it('states a pattern to a lapsed subscriber', async () => {
    await openPatterns(buildLapsedState(LOW_LUTEAL_HISTORY));

    expect(screen.getAllByText(/lowest in your luteal phase in each of/)[0]).toBeOnTheScreen();
  });

  it('shows a phase without records as a dash', async () => {
    await openPatterns(buildProState());

    expect(screen.getByLabelText('Luteal: no workouts')).toHaveTextContent('–');
  });

  it('steps from the current cycle day to the next', async () => {
    await openPatterns(buildProState(LOW_LUTEAL_HISTORY));
    await pressButton('Next cycle day');

    expect(screen.getByText('3.0 on day 12')).toBeOnTheScreen();
  });

  it('links an empty chart to the tab that fills it', async () => {
    await openPatterns(buildProState());
    await pressButton('Log a workout');

    expect(screen.getByRole('tab', { name: 'Train' })).toBeSelected();
  });

  it('asks for a period when none is logged', async () => {
    await openPatterns(buildProState({ cycles: [] }));

    expect(screen.getByRole('button', { name: 'Add a period' })).toBeOnTheScreen();
  });
});
