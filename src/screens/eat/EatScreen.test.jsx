import { screen } from '@testing-library/react-native';
import { buildCycle } from '../../../test/builders/cycles';
import { advanceTime } from '../../../test/drivers/app';
import {
  fillField,
  openTab,
  pickDate,
  pressButton,
  pressButtons,
} from '../../../test/drivers/controls';
import { renderEatTab, renderTab } from '../../../test/drivers/flows';
import { readStoredRecords } from '../../../test/drivers/services';

describe('the day view', () => {
  it('shows the day pressed in the week strip', async () => {
    await renderEatTab({ meals: [{ date: '2027-01-06', name: 'Lentil soup' }] });
    await pressButton('Wednesday, 6 January, 1 meal');

    expect(screen.getByText('Lentil soup')).toBeOnTheScreen();
  });

  it('moves back by a week', async () => {
    await renderEatTab();
    await pressButton('Previous week');

    expect(screen.getByLabelText('Saturday, 2 January, 0 meals')).toBeSelected();
  });

  it('stops at today when the next week’s day is in the future', async () => {
    await renderEatTab();
    await pressButton('Choose a day');
    await pickDate('2027-01-03');
    await pressButton('Next week');

    expect(screen.getByLabelText('Saturday, 9 January, 0 meals')).toBeSelected();
  });

  it('disables a future day', async () => {
    await renderEatTab();

    expect(screen.getByLabelText('Sunday, 10 January, 0 meals')).toBeDisabled();
  });

  it('dates a new meal on the selected day, with that day’s phase', async () => {
    const services = await renderEatTab();
    await pressButton('Previous week');
    await pressButton('Add meal');
    await fillField('Name', 'Black coffee');
    await pressButton('Save');

    expect(await readStoredRecords(services, 'meals:2027-01')).toMatchObject([
      { date: '2027-01-02', phase: 'menstrual' },
    ]);
  });

  it('lists a new meal on the selected day', async () => {
    await renderEatTab();
    await pressButtons('Previous week', 'Add meal');
    await fillField('Name', 'Black coffee');
    await pressButton('Save');

    expect(screen.getByText('Black coffee')).toBeOnTheScreen();
  });

  it('moves to the new day at midnight', async () => {
    await renderEatTab({ now: '2027-01-09T23:59:50' });
    await advanceTime(20_000);

    expect(screen.getByLabelText('Sunday, 10 January, 0 meals')).toBeSelected();
  });

  it('resets the totals on Today at midnight', async () => {
    await renderEatTab({ meals: [{ date: '2027-01-09' }], now: '2027-01-09T23:59:50' });
    await openTab('Today');
    await advanceTime(20_000);

    expect(screen.getByText('0 kcal')).toBeOnTheScreen();
  });

  it('opens today from the Today card after another day was selected', async () => {
    await renderEatTab();
    await pressButton('Previous week');
    await openTab('Today');
    await pressButton(/Today’s meals/);

    expect(screen.getByLabelText('Saturday, 9 January, 0 meals')).toBeSelected();
  });

  it('states a passed target without an alert', async () => {
    await renderEatTab({ meals: [{ calories: 2120, caloriesOverridden: true }] });

    expect(screen.getByLabelText('120 kcal above')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows a target edited through its link', async () => {
    await renderEatTab();
    await pressButton('Edit targets');
    await fillField('Calories', '2200');
    await pressButton('Save');

    expect(screen.getByLabelText('Calories: 0 of 2,200 kcal')).toBeOnTheScreen();
  });

  it('offers a free user Pro instead of Add meal', async () => {
    await renderTab('Eat');

    expect(screen.getByRole('button', { name: 'See Pro plans' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add meal' })).toBeNull();
  });
});

describe('the meal ideas', () => {
  it('logs an idea on the selected day', async () => {
    const services = await renderEatTab();
    await pressButton(/^Friday, 8 January/);
    await pressButton('Log this: Apple bircher oats');
    await pressButton('Save');

    expect(await readStoredRecords(services, 'meals:2027-01')).toMatchObject([
      { name: 'Apple bircher oats', type: 'breakfast', date: '2027-01-08', time: '08:00' },
    ]);
  });

  it('lists the ingredients of a recipe', async () => {
    await renderEatTab({ cycles: [buildCycle('2027-01-08', null)] });
    await pressButton(/^Apricot and almond porridge/);

    expect(screen.getByText('50 g porridge oats')).toBeOnTheScreen();
  });

  it('pre-fills the form from a recipe', async () => {
    await renderEatTab({ cycles: [buildCycle('2027-01-08', null)] });
    await pressButton(/^Apricot and almond porridge/);

    await pressButton('Log this');

    expect(screen.getByLabelText('Protein')).toHaveDisplayValue('23');
    expect(screen.getByText('574 kcal')).toBeOnTheScreen();
  });

  it('filters the ideas by type and diet', async () => {
    await renderEatTab();
    await pressButton('Dinner');
    await pressButton('Vegetarian');

    expect(screen.getAllByLabelText(/^Log this/)).toHaveLength(2);
    expect(screen.getByText('Sticky teriyaki tempeh')).toBeOnTheScreen();
  });

  it('explains the list when no period is logged', async () => {
    await renderEatTab({ cycles: [] });

    expect(screen.getByText(/^Ideas from every phase/)).toBeOnTheScreen();
  });
});
