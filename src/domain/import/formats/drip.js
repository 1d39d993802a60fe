import { parseDecimal } from '../../numbers';
import { groupDays } from '../groupPeriods';
import { createDateCellParser } from '../parseDates';

const KINDS_BY_FLOW = { 0: 'spotting', 1: 'bleeding', 2: 'bleeding', 3: 'bleeding' };

function classifyRow({ flow, exclude }) {
  const excludeFlag = exclude.toLowerCase();
  if (flow === '') {
    return { kind: 'otherTracking' };
  }
  if (excludeFlag === 'true') {
    return { kind: 'excludedDay' };
  }
  if (excludeFlag !== 'false' && excludeFlag !== '') {
    return { kind: 'invalidFlow', rawFlow: exclude };
  }
  return { kind: KINDS_BY_FLOW[parseDecimal(flow)] ?? 'invalidFlow', rawFlow: flow };
}

export const dripFormat = {
  source: 'drip',
  requiredColumns: { date: ['date'], flow: ['bleeding.value'] },
  optionalColumns: { exclude: ['bleeding.exclude'] },
  // drip doubles quotes in unquoted cells too, and a cell that starts with them would absorb the
  // following rows. Only notes contain quotes, and notes are not imported.
  repairText: (text) => text.replace(/""/g, ''),
  parse({ rows }, context) {
    const parseDateCell = createDateCellParser(rows.map((row) => row.date));
    const days = rows.map((row) => ({
      date: parseDateCell(row.date, row.line)?.date ?? null,
      rawDate: row.date,
      line: row.line,
      ...classifyRow(row),
    }));
    return { cycles: groupDays(days, context) };
  },
};
