import { addDays } from '../../src/domain/dates';

/** The period lasts five days unless `endDate` is given; null leaves it open. */
export function buildCycle(startDate, endDate = addDays(startDate, 4)) {
  const id = `${startDate.replaceAll('-', '')}-0000-4000-8000-000000000000`;
  return { id, startDate, endDate, note: null };
}

/** Returns one completed cycle for each of `cycleLengths`, followed by the current cycle. */
export function buildCycles(firstStartDate, cycleLengths) {
  const cycles = [buildCycle(firstStartDate)];
  cycleLengths.forEach((length) =>
    cycles.push(buildCycle(addDays(cycles.at(-1).startDate, length))),
  );
  return cycles;
}
