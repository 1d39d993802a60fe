import { screen } from '@testing-library/react-native';
import { buildCycle } from '../builders/cycles';
import { buildState } from '../builders/state';
import { renderApp } from '../drivers/app';
import { openTab, pressButton } from '../drivers/controls';
import { readStoredValues } from '../drivers/services';

const STATE = buildState({ cycles: [buildCycle('2027-01-06', null)] });

async function endPeriodFourDaysAgo() {
  await openTab('Cycle');
  await pressButton('Tuesday, 5 January');
  await pressButton('End period');
}

describe('ending a period before its start', () => {
  it('shows an error', async () => {
    await renderApp({ state: STATE });
    await endPeriodFourDaysAgo();

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t end before it starts/);
  });

  it('saves nothing', async () => {
    const services = await renderApp({ state: STATE });
    const expectedValues = await readStoredValues(services);
    await endPeriodFourDaysAgo();

    expect(await readStoredValues(services)).toEqual(expectedValues);
  });
});
