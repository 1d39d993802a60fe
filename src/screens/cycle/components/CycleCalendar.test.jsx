import { screen } from '@testing-library/react-native';
import { buildCycle } from '../../../../test/builders/cycles';
import { buildState } from '../../../../test/builders/state';
import { renderTab } from '../../../../test/drivers/flows';
import { Icon } from '../../../components/ui';

function listDayIcons() {
  return screen
    .getAllByLabelText(/day, \d+ January/)
    .flatMap((day) =>
      day.findAllByType(Icon).map((icon) => [day.props.accessibilityLabel, icon.props.name]),
    );
}

describe('CycleCalendar', () => {
  it('shows an icon on the first day of each phase between periods', async () => {
    await renderTab('Cycle', { state: buildState({ cycles: [buildCycle('2026-12-30')] }) });

    expect(listDayIcons()).toEqual([
      ['Monday, 4 January, Follicular', 'leaf'],
      ['Sunday, 10 January, Ovulatory (estimated)', 'sunny'],
      ['Friday, 15 January, Luteal', 'moon'],
    ]);
  });
});
