import { screen } from '@testing-library/react-native';
import { buildCycle, buildCycles } from '../../../test/builders/cycles';
import { buildState } from '../../../test/builders/state';
import { pickDate, pressButton } from '../../../test/drivers/controls';
import { renderTab } from '../../../test/drivers/flows';

async function openCycleTab(cycles) {
  await renderTab('Cycle', { state: buildState({ cycles }) });
}

describe('CycleScreen', () => {
  it('starts a period on the selected date', async () => {
    await openCycleTab([buildCycle('2026-12-10')]);
    await pressButton(/^Thursday, 7 January/);
    await pressButton('Start period');

    expect(screen.getByLabelText('Thursday, 7 January, Period')).toBeOnTheScreen();
  });

  it('rejects a future start', async () => {
    await openCycleTab([buildCycle('2026-12-10')]);
    await pressButton(/^Sunday, 10 January/);
    await pressButton('Start period');

    expect(screen.getByRole('alert')).toHaveTextContent('A period can’t start in the future.');
  });

  it('closes an open period at the proposed date when another starts', async () => {
    await openCycleTab([buildCycle('2026-12-10', null)]);
    await pressButton('Start period');
    await pressButton('It ended on 14 Dec');

    expect(screen.getByRole('button', { name: /10 Dec 2026/ })).toHaveTextContent(
      /30 days.*5-day period/,
    );
  });

  it('closes an open period at a chosen date when another starts', async () => {
    await openCycleTab([buildCycle('2026-12-10', null)]);
    await pressButton('Start period');
    await pressButton('Choose another day');
    await pickDate('2026-12-12');

    expect(screen.getByText('3-day period')).toBeOnTheScreen();
  });

  it('saves nothing if she declines a start fewer than 21 days after the last', async () => {
    await openCycleTab([buildCycle('2026-12-30')]);
    await pressButton('Start period');
    await pressButton('Cancel');

    expect(screen.getByText('Today, day 11')).toBeOnTheScreen();
  });

  it('marks a confirmed short cycle as left out of the average', async () => {
    await openCycleTab([buildCycle('2026-12-30')]);
    await pressButton('Start period');
    await pressButton('Yes, log it');

    expect(screen.getByText('5-day period · Left out of your average')).toBeOnTheScreen();
  });

  it('adds a missed period inside a cycle longer than 45 days', async () => {
    await openCycleTab(buildCycles('2026-11-04', [56]));
    await pressButton('Add a missed period');
    await pressButton('Save');

    expect(screen.getByText('From your last 2 cycles, 28 days on average.')).toBeOnTheScreen();
  });

  it('bases the prediction on the typical length before a cycle is complete', async () => {
    await openCycleTab([buildCycle('2026-12-30')]);

    expect(screen.getByText('From your typical cycle length of 28 days.')).toBeOnTheScreen();
  });

  it('shows the second prediction in the next month', async () => {
    await openCycleTab([buildCycle('2026-12-30')]);
    await pressButton('Next month');

    expect(screen.getByLabelText('Wednesday, 24 February, Predicted')).toBeOnTheScreen();
  });

  it('returns to the current month on Go to today', async () => {
    await openCycleTab([buildCycle('2026-12-30')]);
    await pressButton('Previous month');
    await pressButton('Go to today');

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });

  it('opens the editor of the period on the selected date', async () => {
    await openCycleTab(buildCycles('2026-12-02', [28]));
    await pressButton('Previous month');
    await pressButton(/^Friday, 4 December/);
    await pressButton('Edit this period');

    expect(screen.getByRole('button', { name: 'First day: 2 Dec 2026' })).toBeOnTheScreen();
  });

  it('does not call a period ongoing after day 10', async () => {
    await openCycleTab([buildCycle('2026-12-30', null)]);

    expect(screen.getByText('No end logged · Current cycle')).toBeOnTheScreen();
  });

  it('says that the prediction moves while late', async () => {
    await openCycleTab([buildCycle('2026-07-15')]);

    expect(screen.getByText('moves on daily until you log it')).toBeOnTheScreen();
  });
});
