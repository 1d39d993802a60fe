import { screen } from '@testing-library/react-native';
import { buildCycle } from '../../../../test/builders/cycles';
import { buildLapsedState, buildProState } from '../../../../test/builders/state';
import { renderApp } from '../../../../test/drivers/app';
import { openTab, pressButton, pressControl } from '../../../../test/drivers/controls';
import { selectDailyPrompt } from '../../../domain/journal/prompts';

function getTodayPromptText(state) {
  return selectDailyPrompt({ ...state, date: '2027-01-09' }).text;
}

describe('TodayJournalCard', () => {
  it('saves an entry with one tap on a mood', async () => {
    await renderApp({ state: buildProState() });
    await pressControl('radio', 'Great');
    await openTab('Journal');

    expect(screen.getByLabelText('Saturday, 9 January. Great. Follicular')).toBeOnTheScreen();
  });

  it('shows the daily prompt', async () => {
    const state = buildProState();
    await renderApp({ state });

    expect(screen.getByText(getTodayPromptText(state))).toBeOnTheScreen();
  });

  it('opens the editor with the daily prompt', async () => {
    const state = buildProState();
    await renderApp({ state });
    await pressButton('Write today’s entry');

    expect(screen.getByRole('heading', { name: getTodayPromptText(state) })).toBeOnTheScreen();
  });

  it('keeps the prompt of an entry when a period start changes its phase', async () => {
    const state = buildProState({ cycles: [buildCycle('2026-12-10')] });
    await renderApp({ state });
    await pressControl('radio', 'Low');
    await openTab('Cycle');
    await pressButton('Start period');
    await openTab('Today');

    expect(screen.getByText(getTodayPromptText(state))).toBeOnTheScreen();
  });

  it('disables the moods for a lapsed subscriber', async () => {
    await renderApp({ state: buildLapsedState() });

    expect(screen.getByRole('radio', { name: 'Good' })).toBeDisabled();
  });
});
