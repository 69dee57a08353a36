import { groupReports } from './reportGroups';

const report = { id: 'a', requestId: 'r', commentId: null, reason: 'spam', title: 'عنوان', body: 'نص' };

it('gathers the reasons of one target', () => {
  const groups = groupReports([report, { ...report, id: 'b', reason: 'privacy' }]);

  expect(groups.map(({ reasons }) => reasons)).toEqual([['spam', 'privacy']]);
});

it('keeps a comment apart from its request', () => {
  expect(groupReports([report, { ...report, id: 'b', commentId: 'c' }])).toHaveLength(2);
});

it('lists each reported version of an edited text once', () => {
  const [{ versions }] = groupReports([report, report, { ...report, body: 'نص معدّل' }]);

  expect(versions.map(({ body }) => body)).toEqual(['نص', 'نص معدّل']);
});
