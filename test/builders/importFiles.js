function buildCsv(defaultRow, rows) {
  const records = rows.map((row) => Object.values({ ...defaultRow, ...row }));
  return [Object.keys(defaultRow), ...records].map((cells) => `${cells.join(';')}\n`).join('');
}

/** Each of `rows` overrides cells of a valid set, by column name. */
export function buildStrongCsv(...rows) {
  const defaultRow = {
    Date: '2026-03-02 18:00:00',
    'Workout Name': 'Legs',
    Duration: '45m',
    'Exercise Name': 'Squat',
    'Set Order': '1',
    Weight: '50',
    'Weight Unit': 'kg',
    Reps: '8',
    Notes: '',
    'Workout Notes': '',
  };
  return buildCsv(defaultRow, rows);
}

/** Each of `rows` overrides cells of a bleeding day, by column name. */
export function buildDripCsv(...rows) {
  return buildCsv({ date: '2026-10-13', 'bleeding.value': '2', 'bleeding.exclude': 'false' }, rows);
}

/** Returns the text of an export file whose lists are empty, but for those in `fields`. */
export function buildExportText(fields) {
  const emptyLists = {
    cycles: [],
    exercises: [],
    routines: [],
    workouts: [],
    meals: [],
    journalEntries: [],
    photos: [],
  };
  return JSON.stringify({ format: 'phasewell', version: 1, ...emptyLists, ...fields });
}
