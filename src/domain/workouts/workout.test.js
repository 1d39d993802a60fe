import { buildWorkout } from '../../../test/builders/workouts';
import { applyWorkoutDetails } from './workout';

describe('applyWorkoutDetails', () => {
  const timestamps = { startedAt: '2027-01-05T10:00:37.000Z', endedAt: '2027-01-05T10:45:12.000Z' };
  const workout = buildWorkout('2027-01-05', undefined, timestamps);
  const details = {
    name: 'Legs',
    note: '',
    date: '2027-01-05',
    startTime: '10:00',
    durationMinutes: 45,
  };

  beforeEach(() => setTimeZone('Europe/London'));

  it('keeps unchanged timestamps exact', () => {
    expect(applyWorkoutDetails(workout, details)).toMatchObject(timestamps);
  });

  it('keeps the local start time and the duration across a daylight-saving change', () => {
    expect(applyWorkoutDetails(workout, { ...details, date: '2026-07-01' })).toMatchObject({
      date: '2026-07-01',
      startedAt: '2026-07-01T09:00:00.000Z',
      endedAt: '2026-07-01T09:44:35.000Z',
    });
  });

  it('moves the end when the duration changes', () => {
    expect(applyWorkoutDetails(workout, { ...details, durationMinutes: 60 }).endedAt).toBe(
      '2027-01-05T11:00:37.000Z',
    );
  });
});
