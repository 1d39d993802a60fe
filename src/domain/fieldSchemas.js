import { string } from 'yup';
import { isValidDate } from './dates';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT/;

export const dateSchema = string().test('date', 'Choose a date.', isValidDate);

export const timeSchema = string().required().matches(TIME_PATTERN, 'Choose a time.');

/** Converts an ISO timestamp to UTC with milliseconds, because timestamps are compared as strings. */
export const timestampSchema = string()
  .transform((text) => (TIMESTAMP_PATTERN.test(text) ? new Date(text).toJSON() : null))
  .required('${path} must be an ISO timestamp');

export function createTextSchema(maxLength) {
  return string().trim().max(maxLength, `Use up to ${maxLength} characters.`);
}

/** Blank or absent text becomes null. */
export function createOptionalTextSchema(maxLength) {
  return createTextSchema(maxLength)
    .transform((text) => (text === '' ? null : text))
    .nullable()
    .default(null);
}
