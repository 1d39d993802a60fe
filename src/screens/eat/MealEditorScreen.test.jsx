import { screen } from '@testing-library/react-native';
import { pressSystemBack } from '../../../test/drivers/app';
import {
  doubleTapButton,
  fillField,
  fillFields,
  pickDate,
  pickTime,
  pressButton,
  pressButtons,
  pressControl,
} from '../../../test/drivers/controls';
import { renderEatTab } from '../../../test/drivers/flows';
import { readStoredRecords } from '../../../test/drivers/services';

const PORRIDGE = { date: '2027-01-08', time: '07:30', type: 'breakfast', name: 'Porridge' };

async function openNewMeal(options) {
  const services = await renderEatTab(options);
  await pressButton('Add meal');
  return services;
}

async function addFood(name) {
  await fillField('Search foods', name);
  await pressButton(`Add ${name}`);
}

describe('the meal form', () => {
  it.each(['501', '-5'])(
    'keeps %s g in its field with a message, and saves nothing',
    async (text) => {
      const services = await openNewMeal();
      await fillFields({ Name: 'Steak', Protein: text });
      await pressButton('Save');

      expect(screen.getByRole('alert')).toHaveTextContent('Protein: Enter a number from 0 to 500.');
      expect(screen.getByLabelText('Protein')).toHaveDisplayValue(text);
      expect(await readStoredRecords(services, 'meals:2027-01')).toEqual([]);
    },
  );

  it('keeps overridden calories when the grams change', async () => {
    const services = await openNewMeal();
    await pressButton('Enter my own');
    await fillFields({ Name: 'Soup', Calories: '410', Protein: '12' });
    await pressButton('Save');

    expect(await readStoredRecords(services, 'meals:2027-01')).toMatchObject([
      { calories: 410, caloriesOverridden: true },
    ]);
  });

  it('resets a stored override', async () => {
    const services = await renderEatTab({ meals: [{ calories: 410, caloriesOverridden: true }] });
    await pressButton(/^Chicken wrap/);
    await pressButton('Work out from macros');
    await pressButton('Save');

    expect(await readStoredRecords(services, 'meals:2027-01')).toMatchObject([
      { calories: 370, caloriesOverridden: false },
    ]);
  });

  it('suggests the type from a picked time', async () => {
    await openNewMeal();
    await pressButton('Time: 12:00');
    await pickTime('07:45');

    expect(screen.getByRole('radio', { name: 'Breakfast' })).toBeChecked();
  });

  it('keeps a chosen type when the time changes', async () => {
    await openNewMeal();
    await pressControl('radio', 'Snack');
    await pressButton('Time: 12:00');
    await pickTime('07:45');

    expect(screen.getByRole('radio', { name: 'Snack' })).toBeChecked();
  });

  it('suggests the time from the type on a past day', async () => {
    await openNewMeal();
    await pressButton('Date: Today');
    await pickDate('2027-01-08');
    await pressControl('radio', 'Dinner');

    expect(screen.getByLabelText('Time: 19:00')).toBeOnTheScreen();
  });

  it('saves one record on a double tap', async () => {
    const services = await openNewMeal();
    await fillField('Name', 'Tea');
    await doubleTapButton('Save');

    expect(await readStoredRecords(services, 'meals:2027-01')).toHaveLength(1);
  });

  it('asks before discarding an added food', async () => {
    await openNewMeal();
    await addFood('Banana');
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('removes a deleted meal from the day', async () => {
    await renderEatTab({ meals: [{ name: 'Lentil soup' }] });
    await pressButtons(/^Lentil soup/, 'Delete meal');

    expect(screen.queryByText('Lentil soup')).toBeNull();
  });

  it('restores a deleted meal with Undo', async () => {
    await renderEatTab({ meals: [{ name: 'Lentil soup' }] });
    await pressButton(/^Lentil soup/);
    await pressButton('Delete meal');
    await pressButton('Undo');

    expect(screen.getByText('Lentil soup')).toBeOnTheScreen();
  });
});

describe('Log again', () => {
  it('repeats yesterday’s breakfast in three taps', async () => {
    const services = await renderEatTab({ meals: [PORRIDGE], now: '2027-01-09T08:05' });
    await pressButton('Add meal');
    await pressButton('Porridge');
    await pressButton('Save');

    expect(await readStoredRecords(services, 'meals:2027-01')).toMatchObject([
      PORRIDGE,
      { name: 'Porridge', date: '2027-01-09', time: '08:05', calories: 370 },
    ]);
  });

  it('copies an opened meal to today', async () => {
    const services = await renderEatTab({ meals: [PORRIDGE] });
    await pressButton(/^Friday, 8 January/);
    await pressButton(/^Porridge/);
    await pressButton('Log again today');
    await pressButton('Save');

    expect(await readStoredRecords(services, 'meals:2027-01')).toMatchObject([
      PORRIDGE,
      { name: 'Porridge', date: '2027-01-09' },
    ]);
  });

  it('fills the form from a meal found by search', async () => {
    await openNewMeal({ meals: [PORRIDGE] });
    await fillField('Search foods', 'poridge');
    await pressButton(/^Porridge, Breakfast, 8 Jan/);

    expect(screen.getByText('370 kcal')).toBeOnTheScreen();
  });
});

describe('the food search', () => {
  it('fills the name and grams from the added foods', async () => {
    const services = await openNewMeal();
    await addFood('Almonds');
    await addFood('Almond butter');
    await pressButton('Save');

    expect(await readStoredRecords(services, 'meals:2027-01')).toMatchObject([
      { name: 'Almonds and almond butter', proteinG: 9.3, carbsG: 9, fatG: 22.7 },
    ]);
  });

  it('adds the amount stated in the query', async () => {
    await openNewMeal();
    await fillField('Search foods', '2 eggs');
    await pressButton('Add Egg');

    expect(screen.getByLabelText('Protein')).toHaveDisplayValue('12.4');
  });

  it('counts a food once on a double tap', async () => {
    await openNewMeal();
    await fillField('Search foods', 'egg');
    await pressButton(/^Egg:/);
    await doubleTapButton('Add to meal');

    expect(screen.getByLabelText('Protein')).toHaveDisplayValue('6.2');
  });

  it('keeps a typed name', async () => {
    await openNewMeal();
    await fillField('Name', 'Desk snack');
    await addFood('Almonds');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Desk snack');
  });

  it('adds a typed weight', async () => {
    await openNewMeal();
    await fillField('Search foods', 'almonds');
    await pressButton(/^Almonds:/);
    await fillField('Weight', '200');
    await pressButton('Add to meal');

    expect(screen.getByLabelText('Protein')).toHaveDisplayValue('42.9');
  });

  it('refuses a weight of 0 at its field', async () => {
    await openNewMeal();
    await fillField('Search foods', 'almonds');
    await pressButton(/^Almonds:/);
    await fillField('Weight', '0');
    await pressButton('Add to meal');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 1 to 2000.');
  });

  it('changes the amount of an added food by half a portion', async () => {
    await openNewMeal();
    await addFood('Almonds');
    await pressButton(/^Almonds:/);
    await pressButton('Increase portions');
    await pressButton('Update amount');

    expect(screen.getByLabelText('Protein')).toHaveDisplayValue('9');
  });

  it('subtracts a removed food from edited grams', async () => {
    await openNewMeal();
    await addFood('Almonds');
    await fillField('Protein', '10');
    await pressButton('Remove Almonds');

    expect(screen.getByLabelText('Protein')).toHaveDisplayValue('4');
  });

  it.each([
    ['without', 'Bibimbap'],
    ['with', 'Curry'],
  ])('uses a query %s results as the name of a manual entry', async (_description, query) => {
    await openNewMeal();
    await fillField('Search foods', query);
    await pressButton('Enter it myself');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue(query);
  });

  it('returns to the typed values on the system back button', async () => {
    const services = await openNewMeal();
    await fillFields({ Protein: '12', 'Search foods': 'egg' });
    await pressSystemBack(services);

    expect(screen.getByLabelText('Protein')).toHaveDisplayValue('12');
  });
});
