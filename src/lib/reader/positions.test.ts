import { findResumeIndex, MAX_POSITION_COUNT, recordPosition } from './positions';

const position = { documentId: 'agpeya/prime', blockIndex: 40, savedAt: '2027-01-07T06:00:00.000Z' };

describe('recordPosition', () => {
  it('replaces the earlier position of the document', () => {
    expect(recordPosition([position], { ...position, blockIndex: 55 })).toEqual([
      { ...position, blockIndex: 55 },
    ]);
  });

  it('stores nothing for the top of a document', () => {
    expect(recordPosition([position], { ...position, blockIndex: 0 })).toEqual([]);
  });

  it('evicts the least recent position past the limit', () => {
    const positions = Array.from({ length: MAX_POSITION_COUNT }, (_, index) => ({
      ...position,
      documentId: `hymn/${index}`,
    }));

    expect(recordPosition(positions, position)).toEqual([position, ...positions.slice(0, -1)]);
  });
});

describe('findResumeIndex', () => {
  const prayer = { documentId: 'agpeya/prime', isPrayer: true };

  it('starts an unread document at the top', () => {
    expect(findResumeIndex([position], { documentId: 'hymn/1' }, new Date(position.savedAt))).toBe(0);
  });

  it('resumes a prayer after an interruption', () => {
    expect(findResumeIndex([position], prayer, new Date('2027-01-07T07:00:00Z'))).toBe(40);
  });

  it('starts a prayer at the top on the next day', () => {
    expect(findResumeIndex([position], prayer, new Date('2027-01-08T06:00:00Z'))).toBe(0);
  });

  it('resumes any other document after a year', () => {
    expect(findResumeIndex([position], { ...prayer, isPrayer: false }, new Date('2028-01-07'))).toBe(40);
  });
});
