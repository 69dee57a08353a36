import './support/environment';

import { writeDocuments } from '../../dev/backend/writeDocuments';
import { createCircle } from '../src/circles/createCircle';
import { joinCircleByCode } from '../src/circles/joinCircleByCode';
import { joinPublicCircle } from '../src/circles/joinPublicCircle';
import { reportContent } from '../src/moderation/reportContent';
import { addComment } from '../src/prayer/addComment';
import { addRequestUpdate } from '../src/prayer/addRequestUpdate';
import { countReaction } from '../src/prayer/countReaction';
import { createPrayerRequest } from '../src/prayer/createPrayerRequest';
import { createAttempt, verifyCode } from '../src/signIn/attempts';
import {
  buildCircleInput,
  buildReplyInput,
  buildRequestInput,
  createUsers,
  expectRefusal,
  setReaction,
} from './support/clients';
import {
  database,
  findDocuments,
  insertAccount,
  insertCircle,
  insertRequest,
  readDocument,
  readRequest,
  setRateLimitUses,
} from './support/database';
import { retryEmulatorLockErrors } from './support/transactionRetry';

/** Runs the function in this process, because the emulator would run the calls in sequence. */
function runCallable(callable, { uid }, data, ipAddress = '192.0.2.1') {
  return callable.run({ data, auth: { uid }, rawRequest: { headers: { 'x-forwarded-for': ipAddress } } });
}

/** Counts the calls by their refusal reason, or as `success`. */
async function countOutcomes(calls) {
  const counts = {};
  for (const result of await Promise.allSettled(calls)) {
    const outcome =
      result.status === 'fulfilled' ? 'success' : (result.reason.reason ?? result.reason.message);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

let users;
let author;

beforeAll(async () => {
  retryEmulatorLockErrors();
  users = await createUsers(50);
});

beforeEach(async () => {
  author = await insertAccount();
});

it('creates 5 of 20 simultaneous posts by one member', async () => {
  const calls = Array.from({ length: 20 }, () =>
    runCallable(createPrayerRequest, author, buildRequestInput()),
  );

  expect(await countOutcomes(calls)).toEqual({ success: 5, postLimitReached: 15 });
  expect(await findDocuments('prayerRequests', { authorUid: author.uid })).toHaveLength(5);
});

it('counts 50 simultaneous reactions exactly', async () => {
  const requestId = await insertRequest(author);
  await Promise.all(users.map((user, index) => setReaction(user, requestId, index < 30 ? '🙏' : '❤️')));
  // These run at once, beside the emulator's own events, which arrive in sequence.
  await Promise.all(users.map(({ uid }) => countReaction.run({ params: { requestId, uid } })));

  expect((await readRequest(requestId)).reactionCounts).toEqual({
    '🙏': 30,
    '❤️': 20,
    '😢': 0,
    '🕊️': 0,
    '✨': 0,
  });
});

it('counts a reaction once when its events repeat and arrive late', async () => {
  const requestId = await insertRequest(author, { reactions: [[author, '🙏']] });
  await writeDocuments(database, [[`prayerRequests/${requestId}/reactions/${author.uid}`, { emoji: '✨' }]]);
  await Promise.all([1, 2, 3].map(() => countReaction.run({ params: { requestId, uid: author.uid } })));

  expect((await readRequest(requestId)).reactionCounts).toMatchObject({ '🙏': 0, '✨': 1 });
});

it.each([
  ['directly', joinPublicCircle],
  ['by code', joinCircleByCode],
])('counts 50 simultaneous joins %s exactly', async (_, callable) => {
  const { id: circleId, inviteCode } = await insertCircle([author], 'public');
  await Promise.all(users.map((user) => runCallable(callable, user, { circleId, inviteCode })));

  expect(await readDocument(`circles/${circleId}`)).toMatchObject({ memberCount: 51 });
  expect(await findDocuments(`circles/${circleId}/members`)).toHaveLength(51);
});

it('counts 20 simultaneous comments exactly', async () => {
  const requestId = await insertRequest(author);
  await Promise.all(
    users.slice(0, 20).map((user) => runCallable(addComment, user, buildReplyInput(requestId))),
  );

  expect(await readRequest(requestId)).toMatchObject({ commentCount: 20 });
});

it('hides a request after 3 simultaneous reports', async () => {
  const input = { requestId: await insertRequest(author), commentId: null, reason: 'spam' };
  await Promise.all(users.slice(0, 3).map((user) => runCallable(reportContent, user, input)));

  expect(await readRequest(input.requestId)).toMatchObject({ status: 'hidden' });
});

it('limits the invite guesses of several accounts on one network', async () => {
  await setRateLimitUses('inviteGuessesPerNetwork', '192.0.2.2', 99);
  const calls = users
    .slice(0, 2)
    .map((user) => runCallable(joinCircleByCode, user, { inviteCode: 'ZZZZZZ' }, '192.0.2.2'));

  expect(await countOutcomes(calls)).toEqual({ unknownInviteCode: 1, rateLimited: 1 });
});

it('checks 5 of 7 simultaneous guesses of a sign-in code', async () => {
  const { attemptId } = await createAttempt(author.email, '192.0.2.3', 'challenge');
  const verifications = await Promise.all(Array.from({ length: 7 }, () => verifyCode(attemptId, 'wrong')));

  expect(verifications.filter(({ outcome }) => outcome === 'wrong')).toHaveLength(5);
});

describe('an idempotency key', () => {
  it('creates one request for a double tap', async () => {
    const input = buildRequestInput();
    const outputs = await Promise.all([1, 2].map(() => runCallable(createPrayerRequest, author, input)));

    expect(outputs[1]).toEqual(outputs[0]);
    expect(await findDocuments('prayerRequests', { authorUid: author.uid })).toHaveLength(1);
  });

  it.each([
    ['comments', addComment],
    ['updates', addRequestUpdate],
  ])('adds one document to %s for a retry', async (collectionId, callable) => {
    const input = buildReplyInput(await insertRequest(author));
    await runCallable(callable, author, input);
    await runCallable(callable, author, input);

    expect(await findDocuments(`prayerRequests/${input.requestId}/${collectionId}`)).toHaveLength(1);
  });

  it('creates one circle for a retry', async () => {
    const input = buildCircleInput();
    await runCallable(createCircle, author, input);
    await runCallable(createCircle, author, input);

    expect(await findDocuments('circles', { ownerUid: author.uid })).toHaveLength(1);
  });

  it('lets the retry of the fifth post succeed', async () => {
    const input = buildRequestInput();
    await setRateLimitUses('requestsPerUser', author.uid, 4);
    const output = await runCallable(createPrayerRequest, author, input);

    expect(await runCallable(createPrayerRequest, author, input)).toEqual(output);
  });

  it('refuses a retry that turns a posted request anonymous', async () => {
    const input = buildRequestInput();
    await runCallable(createPrayerRequest, author, input);

    await expectRefusal(
      runCallable(createPrayerRequest, author, { ...input, anonymous: true }),
      'idempotencyKeyReused',
    );
  });
});
