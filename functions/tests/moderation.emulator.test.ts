import { createEditor, createUsers, expectRefusal } from './support/clients';
import { database, findDocuments, insertRequest, readRequest } from './support/database';

let author;
let reporters;
let editor;

beforeAll(async () => {
  [author, ...reporters] = await createUsers(4);
  editor = await createEditor();
});

async function fileReports(users, requestId, commentId = null) {
  for (const user of users)
    await user.callFunction('reportContent', { requestId, commentId, reason: 'offensive' });
}

function resolveReports(decision, requestId, commentId = null) {
  return editor.callFunction('resolveReports', { requestId, commentId, decision });
}

it.each([
  [2, 'open'],
  [3, 'hidden'],
])('leaves a request that %i members reported %s', async (reporterCount, status) => {
  const requestId = await insertRequest(author);
  await fileReports(reporters.slice(0, reporterCount), requestId);

  expect(await readRequest(requestId)).toMatchObject({ status });
});

it('counts three reports from one member once', async () => {
  const requestId = await insertRequest(author);
  await fileReports(Array(3).fill(reporters[0]), requestId);

  expect(await findDocuments('reports', { requestId })).toHaveLength(1);
  expect(await readRequest(requestId)).toMatchObject({ status: 'open' });
});

it('does not hide a request for the reports of its comment', async () => {
  const requestId = await insertRequest(author, { comments: [[editor, 'تعليق']] });
  await fileReports(reporters, requestId, 'comment-0');
  await fileReports([reporters[0]], requestId);

  expect(await readRequest(requestId)).toMatchObject({ status: 'open' });
});

it('keeps the reported text after an edit', async () => {
  const requestId = await insertRequest(author, { body: 'النص الأول' });
  await fileReports([reporters[0]], requestId);
  await author.callFunction('editPrayerRequest', { requestId, title: 'عنوان', body: 'نص آخر' });

  expect(await findDocuments('reports', { requestId })).toMatchObject([{ body: 'النص الأول' }]);
});

it.each([null, 'comment-0'])(
  "refuses an anonymous author's report of their own commentId %s",
  async (commentId) => {
    const requestId = await insertRequest(author, { anonymous: true, comments: [[author, 'تعليق']] });

    await expectRefusal(fileReports([author], requestId, commentId), 'cannotReportOwnContent');
  },
);

it.each([
  [false, 'open'],
  [true, 'answered'],
])('restores a hidden request with isAnswered %s as %s', async (isAnswered, status) => {
  const requestId = await insertRequest(author, { isAnswered, update: 'تحديث', reporters });
  await resolveReports('restore', requestId);

  expect(await readRequest(requestId)).toMatchObject({ status });
  expect(await findDocuments('reports', { requestId, state: 'open' })).toEqual([]);
});

it('does not let the same members hide a restored request again', async () => {
  const requestId = await insertRequest(author);
  await fileReports(reporters, requestId);
  await resolveReports('restore', requestId);
  await fileReports(reporters, requestId);

  expect(await readRequest(requestId)).toMatchObject({ status: 'open' });
});

it('does not restore a request that no longer has an author', async () => {
  const requestId = await insertRequest(author, { reporters });
  await database.doc(`prayerRequestAuthors/${requestId}`).delete();
  await resolveReports('restore', requestId);

  expect(await readRequest(requestId)).toMatchObject({ status: 'hidden' });
});

it('removes a request with its reports', async () => {
  const requestId = await insertRequest(author, { reporters });
  await resolveReports('remove', requestId);

  expect(await readRequest(requestId)).toBeUndefined();
  expect(await findDocuments('reports', { requestId })).toEqual([]);
});

it('removes a comment and keeps its request', async () => {
  const requestId = await insertRequest(author, { comments: [[author, 'تعليق']] });
  await fileReports([reporters[0]], requestId, 'comment-0');
  await resolveReports('remove', requestId, 'comment-0');

  expect(await findDocuments(`prayerRequests/${requestId}/comments`)).toEqual([]);
  expect(await readRequest(requestId)).toMatchObject({ status: 'open', commentCount: 0 });
});

it('refuses a second decision on the same reports', async () => {
  const requestId = await insertRequest(author, { reporters });
  await resolveReports('restore', requestId);

  await expectRefusal(resolveReports('remove', requestId), 'notFound');
});
