import { screen } from '@testing-library/react-native';
import { buildCycle, buildState } from '../../../../test/builders';
import { openTab, renderApp } from '../../../../test/renderApp';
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
    await renderApp({ state: buildState({ cycles: [buildCycle('2026-12-30')] }) });
    await openTab('Cycle');

    expect(listDayIcons()).toEqual([
      ['Monday, 4 January, Follicular', 'leaf'],
      ['Sunday, 10 January, Ovulatory (estimated)', 'sunny'],
      ['Friday, 15 January, Luteal', 'moon'],
    ]);
  });
});
