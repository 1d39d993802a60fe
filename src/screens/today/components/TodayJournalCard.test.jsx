import { screen } from '@testing-library/react-native';
import { buildCycle } from '../../../../test/builders/cycles';
import { buildLapsedState, buildProState } from '../../../../test/builders/state';
import { renderApp } from '../../../../test/drivers/app';
import { openTab, pressButton, pressControl } from '../../../../test/drivers/controls';

const DAY_11_PROMPT = 'What would you like to cook for the first time?';
const LATE_PROMPT = 'Is there anything you have agreed to that you would rather not do?';

describe('TodayJournalCard', () => {
  it('saves an entry with one tap on a mood', async () => {
    await renderApp({ state: buildProState() });
    await pressControl('radio', 'Great');
    await openTab('Journal');

    expect(screen.getByLabelText('Saturday, 9 January. Great. Follicular')).toBeOnTheScreen();
  });

  it('shows the daily prompt', async () => {
    await renderApp({ state: buildProState() });

    expect(screen.getByText(DAY_11_PROMPT)).toBeOnTheScreen();
  });

  it('opens the editor with the daily prompt', async () => {
    await renderApp({ state: buildProState() });
    await pressButton('Write today’s entry');

    expect(screen.getByRole('heading', { name: DAY_11_PROMPT })).toBeOnTheScreen();
  });

  it('keeps the prompt of an entry when a period start changes its phase', async () => {
    const state = buildProState({ cycles: [buildCycle('2026-12-10')] });
    await renderApp({ state });
    await pressControl('radio', 'Low');
    await openTab('Cycle');
    await pressButton('Start period');
    await openTab('Today');

    expect(screen.getByText(LATE_PROMPT)).toBeOnTheScreen();
  });

  it('disables the moods for a lapsed subscriber', async () => {
    await renderApp({ state: buildLapsedState() });

    expect(screen.getByRole('radio', { name: 'Good' })).toBeDisabled();
  });
});
