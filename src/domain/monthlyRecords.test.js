import {
  addRecords,
  findRecord,
  listRecords,
  listRecordsBetween,
  mapRecords,
  removeRecord,
  saveRecord,
} from './monthlyRecords';

const decemberRecord = { id: 'a', date: '2026-12-31' };
const earlyJanuaryRecord = { id: 'b', date: '2027-01-02' };
const lateJanuaryRecord = { id: 'c', date: '2027-01-08' };
const collection = addRecords({}, [lateJanuaryRecord, decemberRecord, earlyJanuaryRecord]);

describe('addRecords', () => {
  it('groups records by month in date order', () => {
    expect(collection).toEqual({
      '2026-12': [decemberRecord],
      '2027-01': [earlyJanuaryRecord, lateJanuaryRecord],
    });
  });

  it('groups a photo by takenAt', () => {
    expect(Object.keys(addRecords({}, [{ id: 'd', takenAt: '2026-03-04' }]))).toEqual(['2026-03']);
  });
});

describe('saveRecord', () => {
  it('keeps one record when it is saved twice', () => {
    expect(saveRecord(collection, decemberRecord)).toEqual(collection);
  });

  it('moves a redated record to its new month', () => {
    const result = saveRecord(collection, { id: 'a', date: '2026-11-30' }, decemberRecord);

    expect(Object.keys(result).sort()).toEqual(['2026-11', '2027-01']);
  });

  it('keeps the references of other months', () => {
    expect(saveRecord(collection, lateJanuaryRecord)['2026-12']).toBe(collection['2026-12']);
  });
});

describe('removeRecord', () => {
  it('removes a month that becomes empty', () => {
    expect(Object.keys(removeRecord(collection, decemberRecord))).toEqual(['2027-01']);
  });
});

describe('findRecord', () => {
  it('finds a record in an older month', () => {
    expect(findRecord(collection, 'a')).toBe(decemberRecord);
  });

  it('returns null for an unknown id', () => {
    expect(findRecord(collection, 'z')).toBeNull();
  });
});

describe('listRecords', () => {
  it('returns the newest record first', () => {
    expect(listRecords(collection).map(({ id }) => id)).toEqual(['c', 'b', 'a']);
  });
});

describe('listRecordsBetween', () => {
  it('includes both bounds', () => {
    expect(listRecordsBetween(collection, '2026-12-31', '2027-01-02')).toEqual([
      decemberRecord,
      earlyJanuaryRecord,
    ]);
  });
});

describe('mapRecords', () => {
  it('returns the same collection if no record changes', () => {
    expect(mapRecords(collection, (record) => record)).toBe(collection);
  });
});
