import { createJsonCache } from './jsonCache';

it('reads a file once for concurrent requests', async () => {
  const cache = createJsonCache(100);
  const readText = jest.fn(async () => '[1]');

  await Promise.all([cache.readJson('a', readText), cache.readJson('a', readText)]);

  expect(readText).toHaveBeenCalledTimes(1);
});

it('evicts the least recently used entry when it exceeds the limit', async () => {
  const cache = createJsonCache(10);
  for (const key of ['a', 'b', 'a', 'c']) await cache.readJson(key, async () => '"old"');

  expect(await cache.readJson('a', async () => '"new"')).toBe('old');
  expect(await cache.readJson('b', async () => '"new"')).toBe('new');
});

it('reads again after a failure', async () => {
  const cache = createJsonCache(100);
  await expect(cache.readJson('a', async () => '{')).rejects.toThrow();

  expect(await cache.readJson('a', async () => '1')).toBe(1);
});
