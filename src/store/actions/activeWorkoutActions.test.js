import { SCENARIOS } from '../../../dev/scenarios/scenarios';
import { buildLapsedState, buildProState, buildState } from '../../../test/builders/state';
import { ROUTINE } from '../../../test/builders/workouts';
import { createTestServices, interruptWritesAfter } from '../../../test/drivers/services';
import {
  createProStore,
  createTestStore,
  launchStore,
  relaunchStore,
} from '../../../test/drivers/store';
import { listRecords } from '../../domain/monthlyRecords';
import { updateRow } from '../../domain/workouts/blocks';
import { getDurationMinutes } from '../../domain/workouts/workout';

const AFTER_EXPIRY = new Date('2027-12-01T12:00');

function logFirstSet({ actions }) {
  actions.updateActiveWorkout(({ blocks: [block, ...otherBlocks] }) => ({
    blocks: [
      updateRow(block, block.rows[0].id, { weight: '50', reps: '10', isLogged: true }),
      ...otherBlocks,
    ],
  }));
  actions.startRestAfterSet();
}

async function createStoreWithLoggedSet(options) {
  const appStore = await createTestStore({ state: buildProState(), ...options });
  appStore.actions.startWorkout(ROUTINE);
  logFirstSet(appStore);
  await appStore.actions.flushWrites();
  return appStore;
}

describe('startWorkout', () => {
  it.each([
    ['free', buildState()],
    ['lapsed', buildLapsedState()],
  ])('refuses a %s user', async (_accessLevel, state) => {
    const { actions } = await createTestStore({ state });

    expect(() => actions.startWorkout()).toThrow('You need Phasewell Pro');
  });

  it('refuses a second active workout', async () => {
    const { actions } = await createStoreWithLoggedSet();

    expect(() => actions.startWorkout()).toThrow('Finish or discard your current workout first.');
  });
});

describe('finishWorkout', () => {
  it('stores the logged sets with the phase of the start date', async () => {
    setTimeZone('UTC');
    const appStore = await createStoreWithLoggedSet();
    appStore.actions.finishWorkout({ endedAt: '2027-01-09T12:40:00.000Z' });
    const { store } = await relaunchStore(appStore);

    expect(listRecords(store.getState().workouts)).toEqual([
      {
        id: expect.any(String),
        name: 'Strength',
        date: '2027-01-09',
        startedAt: expect.stringContaining('2027-01-09T12:00'),
        endedAt: '2027-01-09T12:40:00.000Z',
        status: 'finished',
        phase: 'follicular',
        note: null,
        updatedAt: expect.any(String),
        sets: [
          {
            id: expect.any(String),
            exerciseId: ROUTINE.exercises[0].exerciseId,
            order: 0,
            reps: 10,
            weight: 50,
            unit: 'kg',
          },
        ],
      },
    ]);
  });

  it('dates a workout from Sunday 23:40 to Monday 00:20 as 40 minutes on Sunday', async () => {
    const { actions, services } = await createStoreWithLoggedSet({ now: '2027-01-10T23:40' });
    services.clock.setNow(new Date('2027-01-11T00:20'));
    const workout = actions.finishWorkout();

    expect([workout.date, getDurationMinutes(workout)]).toEqual(['2027-01-10', 40]);
  });

  it('saves the workout after the clock was set back', async () => {
    const { actions, services } = await createStoreWithLoggedSet();
    services.clock.setNow(new Date('2027-01-09T11:00'));

    expect(getDurationMinutes(actions.finishWorkout())).toBe(0);
  });

  it('saves one workout when called twice', async () => {
    const { actions, store } = await createStoreWithLoggedSet();
    actions.finishWorkout();
    actions.finishWorkout();

    expect(listRecords(store.getState().workouts)).toHaveLength(1);
  });

  it('refuses a workout without sets', async () => {
    const { actions } = await createProStore();
    actions.startWorkout(ROUTINE);

    expect(() => actions.finishWorkout()).toThrow('Log at least one set');
  });

  it.each([
    [0, { finishedCount: 0, isActive: true, isResting: true }],
    [1, { finishedCount: 1, isActive: false, isResting: false }],
    [2, { finishedCount: 1, isActive: false, isResting: false }],
  ])('is atomic when the app is killed after %d writes', async (writeCount, expected) => {
    const { services } = await createStoreWithLoggedSet();
    const { actions } = await launchStore(interruptWritesAfter(services, writeCount));
    actions.finishWorkout();
    await new Promise(setImmediate);
    const { workouts, activeWorkout, restTimer } = (await launchStore(services)).store.getState();

    expect({
      finishedCount: listRecords(workouts).length,
      isActive: activeWorkout !== null,
      isResting: restTimer.endsAt !== null,
    }).toEqual(expected);
  });
});

describe('a workout that is active at expiry', () => {
  let appStore;

  beforeEach(async () => {
    appStore = await createStoreWithLoggedSet();
    appStore.services.clock.setNow(AFTER_EXPIRY);
  });

  it('can be finished', () => {
    expect(appStore.actions.finishWorkout().status).toBe('finished');
  });

  it('can be discarded', () => {
    appStore.actions.discardWorkout();

    expect(appStore.store.getState().activeWorkout).toBeNull();
  });

  it('cannot be edited', () => {
    expect(() => logFirstSet(appStore)).toThrow('You need Phasewell Pro');
  });
});

describe('logging a set with ten years of history', () => {
  let appStore;

  beforeAll(async () => {
    const { workouts, routines } = await SCENARIOS.proTenYears.buildState(
      await createTestServices(),
    );
    appStore = await createProStore({ workouts });
    appStore.actions.startWorkout(routines[0]);
    await appStore.actions.flushWrites();
  });

  it('runs against at least 39,000 sets', () => {
    const sets = listRecords(appStore.store.getState().workouts).flatMap((workout) => workout.sets);

    expect(sets.length).toBeGreaterThan(39_000);
  });

  it('writes less than 10 KB', async () => {
    const setItem = jest.spyOn(appStore.services.keyValueStorage, 'setItem');
    logFirstSet(appStore);
    await appStore.actions.flushWrites();

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([
      'phasewell:activeWorkout',
      'phasewell:restTimer',
    ]);
    expect(setItem.mock.calls.flat().join('').length).toBeLessThan(10_000);
  });

  it('reads no month of the history', () => {
    const { workouts } = appStore.store.getState();
    const readMonth = jest.fn((monthWorkouts) => monthWorkouts);
    for (const [month, monthWorkouts] of Object.entries(workouts)) {
      Object.defineProperty(workouts, month, { get: () => readMonth(monthWorkouts) });
    }
    logFirstSet(appStore);

    expect(readMonth).not.toHaveBeenCalled();
  });
});
