import { listReleaseExclusions } from './sourceCatalog';

const restrictedSource = { repository: 'owner/hymns', rights: 'permissionRequired' };

it('names a source that needs permission and has no decision', () => {
  expect(() => listReleaseExclusions({ hymns: restrictedSource })).toThrow('hymns (owner/hymns)');
});

it('keeps a source with a recorded permission', () => {
  const releaseDecision = { action: 'include', permission: 'Letter of 2027-01-01' };

  expect(listReleaseExclusions({ hymns: { ...restrictedSource, releaseDecision } })).toEqual([]);
});

it('lists a source that the operator left out', () => {
  const releaseDecision = { action: 'exclude' };

  expect(listReleaseExclusions({ hymns: { ...restrictedSource, releaseDecision } })).toEqual(['hymns']);
});
