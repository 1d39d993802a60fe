import { screen } from '@testing-library/react-native';
import { buildCollection } from '../../../test/builders/collections';
import { buildCycle } from '../../../test/builders/cycles';
import { buildLapsedState, buildProState, buildState } from '../../../test/builders/state';
import { buildWorkout } from '../../../test/builders/workouts';
import { advanceTime, launchApp, renderApp } from '../../../test/drivers/app';
import { pickDate, pressButton } from '../../../test/drivers/controls';
import { createTestServices, readStoredRecords } from '../../../test/drivers/services';

const OPEN_PERIOD_STATE = buildState({ cycles: [buildCycle('2027-01-06', null)] });

describe('TodayScreen', () => {
  it('moves to the next cycle day at midnight', async () => {
    await renderApp({ now: '2027-01-09T23:59:59' });
    await advanceTime(1000);

    expect(screen.getByLabelText('Day 12, Ovulatory (estimated)')).toBeOnTheScreen();
  });

  it('allows the new day in the date picker after midnight', async () => {
    await renderApp({ state: buildState({ cycles: [] }), now: '2026-06-11T23:59:59' });
    await advanceTime(1000);
    await pressButton('Log period start');
    await pickDate('2026-06-12');

    expect(screen.getByLabelText('Day 1, Menstrual')).toBeOnTheScreen();
  });

  it('asks for the period start if no cycle is logged', async () => {
    await renderApp({ state: buildState({ cycles: [] }) });
    await pressButton('Log period start');
    await pickDate('2027-01-07');

    expect(screen.getByLabelText('Day 3, Menstrual')).toBeOnTheScreen();
  });

  it('starts a period in one tap from the first day of the likely window', async () => {
    await renderApp({ now: '2027-01-22T12:00' });
    await pressButton('Start period today');

    expect(screen.getByLabelText('Day 1, Menstrual')).toBeOnTheScreen();
  });

  it('undoes a start', async () => {
    await renderApp({ now: '2027-01-22T12:00' });
    await pressButton('Start period today');
    await pressButton('Undo');

    expect(screen.getByLabelText('Day 24, Luteal')).toBeOnTheScreen();
  });

  it('ends a period in one tap', async () => {
    await renderApp({ state: OPEN_PERIOD_STATE });
    await pressButton('End period today');

    expect(screen.getByText('Period logged for 6–9 Jan.')).toBeOnTheScreen();
  });

  it('starts a due period on an earlier day', async () => {
    await renderApp({ now: '2027-01-29T12:00' });
    await pressButton('It started earlier');
    await pickDate('2027-01-27');

    expect(screen.getByLabelText('Day 3, Menstrual')).toBeOnTheScreen();
  });

  it.each([
    [6, '2027-01-11T12:00'],
    [10, '2027-01-15T12:00'],
  ])('explains the phase on day %i of an open period', async (_cycleDay, now) => {
    await renderApp({ state: OPEN_PERIOD_STATE, now });

    expect(screen.getByText(/your phases assume the usual 5 days/)).toBeOnTheScreen();
  });

  it('extends the menstrual phase to a period that ends on day 7', async () => {
    await renderApp({ state: OPEN_PERIOD_STATE, now: '2027-01-12T12:00' });
    await pressButton('Ended today');

    expect(screen.getByLabelText('Day 7, Menstrual')).toBeOnTheScreen();
  });

  it('proposes the typical length for a period that is open past day 10', async () => {
    const services = await renderApp({ state: OPEN_PERIOD_STATE, now: '2027-01-16T12:00' });
    await pressButton('Ended 10 Jan');

    expect(await readStoredRecords(services, 'cycles')).toMatchObject([{ endDate: '2027-01-10' }]);
    expect(screen.queryByText('When did your period end?')).toBeNull();
  });

  it.each([
    ['2027-02-01T12:00', 'Still within your likely window, 22 Jan – 1 Feb'],
    ['2027-02-02T12:00', 'Past your likely window, 22 Jan – 1 Feb'],
  ])('relates %s to the window while late', async (now, expectedText) => {
    await renderApp({ now });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers a lapsed subscriber to renew', async () => {
    await renderApp({ state: buildLapsedState() });

    expect(screen.getByRole('button', { name: 'Renew' })).toBeOnTheScreen();
  });

  it('tells a lapsed subscriber that only Pro records are read-only', async () => {
    const workouts = buildCollection(buildWorkout('2026-12-01'));
    await renderApp({ state: buildLapsedState({ workouts }) });

    expect(screen.getByText('Pro records are read-only.')).toBeOnTheScreen();
  });

  it('asks her to connect if Pro lapsed only because the store is unreachable', async () => {
    const services = await createTestServices({ state: buildProState(), now: '2027-01-20T12:00' });
    services.network.setMode('offline');
    await launchApp(services);

    expect(screen.getByText('Connect to confirm Pro')).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const services = await renderApp({ state: OPEN_PERIOD_STATE });
    services.keyValueStorage.setMode('diskFull');
    await pressButton('End period today');

    expect(screen.getByText('Your latest changes aren’t saved yet')).toBeOnTheScreen();
  });
});
