import { addRecords } from '../../src/domain/monthlyRecords';

/** Returns `records` grouped by month, as the store holds them. */
export function buildCollection(...records) {
  return addRecords({}, records);
}
