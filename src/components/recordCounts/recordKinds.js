import { countRecords } from '../../domain/monthlyRecords';
import { formatCount } from '../../domain/numbers';

const RECORD_KINDS = [
  { fieldName: 'cycles', icon: 'water', color: 'menstrual', nouns: ['period'] },
  { fieldName: 'workouts', icon: 'barbell', color: 'follicular', nouns: ['workout'] },
  { fieldName: 'routines', icon: 'list', color: 'follicular', nouns: ['routine'] },
  { fieldName: 'customExercises', icon: 'body', color: 'follicular', nouns: ['custom exercise'] },
  { fieldName: 'meals', icon: 'restaurant', color: 'ovulatory', nouns: ['meal'] },
  {
    fieldName: 'journalEntries',
    icon: 'book',
    color: 'luteal',
    nouns: ['journal entry', 'journal entries'],
  },
  { fieldName: 'photos', icon: 'images', color: 'primary', nouns: ['photo'] },
];

/** Returns the number of records in each field of `fields`, which are lists or collections. */
export function countRecordsByKind(fields) {
  return Object.fromEntries(
    RECORD_KINDS.map(({ fieldName }) => {
      const records = fields[fieldName];
      return [fieldName, Array.isArray(records) ? records.length : countRecords(records)];
    }),
  );
}

function formatKindCount({ fieldName, nouns }, counts) {
  const label = formatCount(counts[fieldName], ...nouns);
  return fieldName === 'workouts' && counts.sets
    ? `${label} with ${formatCount(counts.sets, 'set')}`
    : label;
}

/** Returns `{ icon, color, label }` for each non-zero count. `counts.sets` is optional. */
export function listCountedKinds(counts) {
  return RECORD_KINDS.filter(({ fieldName }) => counts[fieldName] > 0).map((kind) => ({
    icon: kind.icon,
    color: kind.color,
    label: formatKindCount(kind, counts),
  }));
}
