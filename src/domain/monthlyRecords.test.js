import {
  addRecords,
  findRecord,
  listRecords,
  listRecordsBetween,
  mapRecords,
  removeRecord,
  saveRecord,
} from './monthlyRecords';

const DECEMBER_RECORD = { id: 'a', date: '2026-12-31' };
const EARLY_JANUARY_RECORD = { id: 'b', date: '2027-01-02' };
const LATE_JANUARY_RECORD = { id: 'c', date: '2027-01-08' };
const COLLECTION = addRecords({}, [LATE_JANUARY_RECORD, DECEMBER_RECORD, EARLY_JANUARY_RECORD]);

describe('addRecords', () => {
  it('groups records by month in date order', () => {
    expect(COLLECTION).toEqual({
      '2026-12': [DECEMBER_RECORD],
      '2027-01': [EARLY_JANUARY_RECORD, LATE_JANUARY_RECORD],
    });
  });

  it('groups a photo by takenAt', () => {
    expect(Object.keys(addRecords({}, [{ id: 'd', takenAt: '2026-03-04' }]))).toEqual(['2026-03']);
  });
});

describe('saveRecord', () => {
  it('keeps one record when it is saved twice', () => {
    expect(saveRecord(COLLECTION, DECEMBER_RECORD)).toEqual(COLLECTION);
  });

  it('moves a redated record to its new month', () => {
    const result = saveRecord(COLLECTION, { id: 'a', date: '2026-11-30' }, DECEMBER_RECORD);

    expect(Object.keys(result).sort()).toEqual(['2026-11', '2027-01']);
  });

  it('keeps the references of other months', () => {
    expect(saveRecord(COLLECTION, LATE_JANUARY_RECORD)['2026-12']).toBe(COLLECTION['2026-12']);
  });
});

describe('removeRecord', () => {
  it('removes a month that becomes empty', () => {
    expect(Object.keys(removeRecord(COLLECTION, DECEMBER_RECORD))).toEqual(['2027-01']);
  });
});

describe('findRecord', () => {
  it('finds a record in an older month', () => {
    expect(findRecord(COLLECTION, 'a')).toBe(DECEMBER_RECORD);
  });

  it('returns null for an unknown id', () => {
    expect(findRecord(COLLECTION, 'z')).toBeNull();
  });
});

describe('listRecords', () => {
  it('returns the newest record first', () => {
    expect(listRecords(COLLECTION).map(({ id }) => id)).toEqual(['c', 'b', 'a']);
  });
});

describe('listRecordsBetween', () => {
  it('includes both bounds', () => {
    expect(listRecordsBetween(COLLECTION, '2026-12-31', '2027-01-02')).toEqual([
      DECEMBER_RECORD,
      EARLY_JANUARY_RECORD,
    ]);
  });
});

describe('mapRecords', () => {
  it('returns the same collection if no record changes', () => {
    expect(mapRecords(COLLECTION, (record) => record)).toBe(COLLECTION);
  });
});
