import { QueryClient } from '@tanstack/react-query';
import { clearCircleCache, findCachedRequest } from './cachedContent';
import { getServerQueryKey } from './queryCache';

const privateCircle = { id: 'family', visibility: 'private' };
const privateRequest = { id: 'private', circleId: 'family', isPublic: false };
const publicRequest = { id: 'public', circleId: 'youth', isPublic: true };

let queryClient;

function getCachedData(key) {
  return queryClient.getQueryData(getServerQueryKey('mina', key));
}

beforeEach(() => {
  queryClient = new QueryClient();
  const entries = [
    [['feed', 'circles'], { items: [privateRequest, publicRequest] }],
    [['request', 'private', 'document'], privateRequest],
    [['request', 'private', 'comments'], { items: [{ id: 'comment' }] }],
    [['circle', 'family'], privateCircle],
    [['circle', 'family', 'members'], { items: [{ id: 'mariam' }] }],
    [['joinedCircles'], [privateCircle]],
  ];
  for (const [key, data] of entries) queryClient.setQueryData(getServerQueryKey('mina', key), data);
});

it.each([
  [['feed', 'circles'], { items: [publicRequest] }],
  [['request', 'private', 'document'], undefined],
  [['request', 'private', 'comments'], undefined],
  [['circle', 'family'], null],
  [['circle', 'family', 'members'], undefined],
  [['joinedCircles'], []],
])('erases a private circle that was left from the query %j', (key, expectedData) => {
  clearCircleCache(queryClient, 'mina', 'family');

  expect(getCachedData(key)).toEqual(expectedData);
});

it('keeps the requests of a public circle that was left', () => {
  clearCircleCache(queryClient, 'mina', 'youth');

  expect(findCachedRequest(queryClient, 'mina', 'public')).toEqual(publicRequest);
});

it("finds no request in another account's feed", () => {
  expect(findCachedRequest(queryClient, 'mariam', 'private')).toBeUndefined();
});
