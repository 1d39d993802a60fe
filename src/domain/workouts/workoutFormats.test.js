import { formatMinutes, formatRowValue, formatSeconds, formatSet } from './workoutFormats';

describe('workout formats', () => {
  it.each([
    [0, '0:00'],
    [64, '1:04'],
    [3723, '1:02:03'],
  ])('formats %d seconds as %s', (seconds, expected) => {
    expect(formatSeconds(seconds)).toBe(expected);
  });

  it.each([
    [52, '52 min'],
    [65, '1 h 5 min'],
    [120, '2 h'],
  ])('formats %d minutes as %s', (minutes, expected) => {
    expect(formatMinutes(minutes)).toBe(expected);
  });

  it.each([
    [6.80388555, '6.8 kg × 10'],
    [0, '10 reps'],
  ])('formats a set of weight %d as %s', (weight, expected) => {
    expect(formatSet({ weight, reps: 10, unit: 'kg' })).toBe(expected);
  });

  it.each([
    [1000, '1000'],
    [6.80388555, '6.8'],
    ['65,', '65,'],
  ])('formats row value %j as %s', (value, expected) => {
    expect(formatRowValue(value)).toBe(expected);
  });
});
