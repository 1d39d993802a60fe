import { formatCount, formatNumber } from '../numbers';

const padNumber = (value) => String(value).padStart(2, '0');

/** "1:04", or "1:02:03" from one hour on. */
export function formatSeconds(totalSeconds) {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "52 min", "1 h 5 min" or "2 h"; an empty string for 0. */
export function formatMinutes(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** "47.5 kg × 10", "47.5 × 10" if the unit is `impliedUnit`, or "10 reps" for a weight of 0. */
export function formatSet({ weight, unit, reps }, { impliedUnit } = {}) {
  if (weight === 0) {
    return formatCount(reps, 'rep');
  }
  const unitText = unit === impliedUnit ? '' : ` ${unit}`;
  return `${formatNumber(weight, 2)}${unitText} × ${reps}`;
}

/** Returns the text of a row's field. A number has no thousands comma, so that it parses again. */
export function formatRowValue(value) {
  return typeof value === 'number' ? String(Number(value.toFixed(2))) : value;
}
