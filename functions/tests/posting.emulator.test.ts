import { millisecondsInHour } from 'date-fns/constants';
import { buildRequestInput, createUsers, expectRefusal } from './support/clients';
import { database, insertCircle, readDocument, readRequest, setRateLimitUses } from './support/database';

let author;
let reader;

beforeEach(async () => {
  [author, reader] = await createUsers(2);
});

async function postRequest(overrides = {}) {
  return (await author.callFunction('createPrayerRequest', buildRequestInput(overrides))).requestId;
}

describe('posting', () => {
  it('stores trimmed text under the name of the author', async () => {
    const requestId = await postRequest({ title: '  شفاء أبي ', body: '<b>صلّوا</b>\n' });

    expect(await readRequest(requestId)).toMatchObject({
      title: 'شفاء أبي',
      body: '<b>صلّوا</b>',
      authorUid: author.uid,
      authorDisplayName: 'مينا',
    });
  });

  it('ignores fields that only the server sets', async () => {
    const requestId = await postRequest({ authorUid: reader.uid, status: 'answered', commentCount: 9 });

    expect(await readRequest(requestId)).toMatchObject({
      authorUid: author.uid,
      status: 'open',
      commentCount: 0,
    });
  });

  it.each([
    ['public', true],
    ['private', false],
  ])('marks a request of a %s circle with isPublic %s', async (visibility, isPublic) => {
    const circle = await insertCircle([author], visibility);

    expect(await readRequest(await postRequest({ circleId: circle.id }))).toMatchObject({ isPublic });
  });

  it("advances the circle's lastRequestAt", async () => {
    const circle = await insertCircle([author]);
    const { createdAt } = await readRequest(await postRequest({ circleId: circle.id }));

    expect(await readDocument(`circles/${circle.id}`)).toMatchObject({ lastRequestAt: createdAt });
  });

  it.each([
    ['a title of 81 characters', { title: 'م'.repeat(81) }],
    ['a body of 1,001 characters', { body: 'م'.repeat(1001) }],
    ['a circleId that is a path', { circleId: 'a/members/b' }],
    ['no choice of anonymity', { anonymous: null }],
  ])('refuses %s', (_, overrides) => expectRefusal(postRequest(overrides), 'invalidInput'));

  it('refuses a user who has no display name yet', async () => {
    await database.doc(`users/${author.uid}`).update({ displayName: null });

    await expectRefusal(postRequest(), 'displayNameRequired');
  });
});

describe('the limit of 5 posts in 24 hours', () => {
  it('says how long to wait', async () => {
    await setRateLimitUses('requestsPerUser', author.uid, 5, 23 * millisecondsInHour);

    await expect(postRequest()).rejects.toMatchObject({
      details: { reason: 'postLimitReached', retryAfterSeconds: expect.closeTo(3600, -2) },
    });
  });

  it('forgets posts that are 24 hours old', async () => {
    await setRateLimitUses('requestsPerUser', author.uid, 5, 24 * millisecondsInHour);

    await expect(postRequest()).resolves.toEqual(expect.any(String));
  });

  it('counts a deleted post', async () => {
    await setRateLimitUses('requestsPerUser', author.uid, 4);
    await author.callFunction('deletePrayerRequest', { requestId: await postRequest() });

    await expectRefusal(postRequest(), 'postLimitReached');
  });
});
