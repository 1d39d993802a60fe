import { fireEvent, screen } from '@testing-library/react-native';
import { buildCollection } from '../../../test/builders/collections';
import { buildProState } from '../../../test/builders/state';
import { buildSet, buildWorkout, ROUTINE, SQUAT } from '../../../test/builders/workouts';
import { advanceTime, launchApp, relaunchApp, setAppStatus } from '../../../test/drivers/app';
import {
  doubleTapButton,
  fillField,
  pressButton,
  pressButtons,
  pressControl,
} from '../../../test/drivers/controls';
import { renderTab } from '../../../test/drivers/flows';
import { readStoredRecords } from '../../../test/drivers/services';
import * as rowRules from '../../domain/workouts/rows';

const WEIGHT_FIELD = 'Back squat set 1 weight in kg';
const REPS_FIELD = 'Back squat set 1 reps';

let services;

function logSet(setNumber = 1) {
  return pressControl('checkbox', `Log Back squat set ${setNumber}`);
}

function getTimer() {
  return screen.getByLabelText(/Change rest time/);
}

beforeEach(async () => {
  const sets = [buildSet(SQUAT, 47.5, 10), buildSet(SQUAT, 47.5, 8)];
  const workouts = buildCollection(buildWorkout('2027-01-02', sets));
  services = await renderTab('Train', { state: buildProState({ workouts, routines: [ROUTINE] }) });
  await pressButton('Start routine Strength');
});

describe('the set table', () => {
  it('logs a set equal to last time’s in one tap', async () => {
    await logSet();

    expect(screen.getByText('0:00 · 475 kg')).toBeOnTheScreen();
  });

  it('adds nothing to the weekly volume before Finish', async () => {
    await logSet();
    await pressButton('Minimise');

    expect(screen.getByText('0 kg this week')).toBeOnTheScreen();
  });

  it.each([
    [WEIGHT_FIELD, '1001', 'Weight: Enter a number from 0 to 1000.'],
    [REPS_FIELD, '201', 'Reps: Enter a whole number from 1 to 200.'],
  ])('rejects %s of %s and keeps the other sets', async (label, text, expectedMessage) => {
    await logSet(2);
    await fillField(label, text);
    await logSet(1);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText('0:00 · 380 kg')).toBeOnTheScreen();
  });

  it('logs in lb after the unit heading is pressed', async () => {
    fireEvent.press(screen.getAllByLabelText('Switch from kg to lb')[0]);
    await fillField('Back squat set 1 weight in lb', '100');
    await logSet();

    expect(screen.getByText('0:00 · 454 kg')).toBeOnTheScreen();
  });

  it('restores a deleted set at its index on Undo', async () => {
    await fillField(WEIGHT_FIELD, '52,5');
    await pressButton('Options for Back squat set 1');
    await pressButton('Delete set');
    expect(screen.getByLabelText(WEIGHT_FIELD)).toHaveDisplayValue('');

    await pressButton('Undo');
    expect(screen.getByLabelText(WEIGHT_FIELD)).toHaveDisplayValue('52,5');
  });

  it('keeps an unlogged row after the app is killed', async () => {
    await fillField(WEIGHT_FIELD, '52,5');
    await relaunchApp(services);
    await pressButton(/^Resume/);

    expect(screen.getByLabelText(WEIGHT_FIELD)).toHaveDisplayValue('52,5');
  });

  it('renders only the edited table on a keystroke', async () => {
    const fillRows = jest.spyOn(rowRules, 'fillRows').mockClear();
    await fillField(REPS_FIELD, '9');

    expect(fillRows).toHaveBeenCalledTimes(1);
  });
});

describe('the exercise list', () => {
  it.each([
    ['Move down', ['Bench press', 'Back squat']],
    ['Remove exercise', ['Bench press']],
  ])('after %s, lists %j', async (menuItem, expectedNames) => {
    await pressButton('Options for Back squat');
    await pressButton(menuItem);
    const headings = screen.getAllByRole('heading', { name: /squat|press/ });

    expect(headings.map(({ props }) => props.children)).toEqual(expectedNames);
  });

  it('opens the how-to in one tap', async () => {
    await pressButton('How to do Back squat');

    expect(screen.getByText('Common mistake')).toBeOnTheScreen();
  });
});

describe('the rest timer', () => {
  it('continues when an earlier set is edited', async () => {
    await logSet();
    await advanceTime(50_000);
    await fillField(REPS_FIELD, '9');
    await advanceTime(1000);

    expect(getTimer()).toHaveTextContent(/0:39/);
  });

  it('shows 0:30 after a 60 s lock, and 0:00 after a kill and 60 s more', async () => {
    await pressButton('Start timer');
    await setAppStatus(services, 'background');
    await advanceTime(60_000);
    await setAppStatus(services, 'active');
    expect(getTimer()).toHaveTextContent(/0:30/);

    screen.unmount();
    await advanceTime(60_000);
    await launchApp(services);
    await pressButton(/^Resume/);
    expect(getTimer()).toHaveTextContent(/0:00/);
    expect(services.haptics.playedPatterns).not.toContain('alert');
  });

  it('starts from the adjusted duration', async () => {
    await pressButton(/Change rest time/);
    await pressControl('radio', '2:00');
    await pressButton('Done');
    await logSet();
    await advanceTime(1000);

    expect(getTimer()).toHaveTextContent(/1:59/);
  });

  it('starts from the duration set for the exercise', async () => {
    await pressButton('Options for Back squat');
    await pressButton('Rest time');
    await pressControl('radio', '3:00');
    await pressButton('Done');
    await logSet();

    expect(getTimer()).toHaveTextContent(/3:00/);
  });

  it('renders no set table on a tick', async () => {
    const fillRows = jest.spyOn(rowRules, 'fillRows').mockClear();
    await pressButton('Start timer');
    await advanceTime(5000);

    expect(fillRows).not.toHaveBeenCalled();
  });
});

describe('ending the workout', () => {
  it('logs a typed row on request', async () => {
    await fillField(WEIGHT_FIELD, '50');
    await pressButtons('Finish', 'Log it');

    expect(screen.getByText('500 kg')).toBeOnTheScreen();
  });

  it('names a new record', async () => {
    await fillField(WEIGHT_FIELD, '50');
    await pressButtons('Finish', 'Log it');

    expect(screen.getByText(/Heaviest set: 50 kg × 10/)).toBeOnTheScreen();
  });

  it('saves one workout on a double tap', async () => {
    await logSet();
    await doubleTapButton('Finish');

    expect(await readStoredRecords(services, 'workouts:2027-01')).toMatchObject([
      { date: '2027-01-02' },
      { date: '2027-01-09' },
    ]);
  });

  it('omits a typed row on request', async () => {
    await logSet(2);
    await fillField(WEIGHT_FIELD, '50');
    await pressButton('Finish');
    await pressButton('Leave it out');

    expect(screen.getByText('380 kg')).toBeOnTheScreen();
  });

  it('offers to discard a workout without sets', async () => {
    await pressButton('Finish');

    expect(screen.getByText('Nothing to save yet')).toBeOnTheScreen();
  });

  it('proposes the time of the last set after hours of inactivity', async () => {
    services.clock.setNow(new Date('2027-01-09T12:35'));
    await logSet();
    services.clock.setNow(new Date('2027-01-09T19:00'));
    await pressButton('Finish');
    await pressButton('At 12:35');

    expect(screen.getByText('35 min')).toBeOnTheScreen();
  });

  it('discards after confirmation', async () => {
    await logSet();
    await pressButton('Discard');
    await pressButton('Discard workout');

    expect(screen.getByRole('button', { name: 'New workout' })).toBeOnTheScreen();
  });
});

describe('after the subscription ends', () => {
  beforeEach(async () => {
    await logSet();
    services.billing.setSubscription(null);
    await relaunchApp(services);
    await pressButton(/^Resume/);
  });

  it('disables the set fields', () => {
    expect(screen.getByLabelText(WEIGHT_FIELD)).toBeDisabled();
  });

  it('saves the workout on Finish', async () => {
    await pressButton('Finish');

    expect(screen.getByText('Strength saved')).toBeOnTheScreen();
  });
});

describe('the wake lock', () => {
  it('is held while the screen is open', () => {
    expect(services.wakeLock.isLockHeld()).toBe(true);
  });

  it('is released when the screen closes', async () => {
    await pressButton('Minimise');

    expect(services.wakeLock.isLockHeld()).toBe(false);
  });
});
