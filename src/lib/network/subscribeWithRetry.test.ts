import { createFakeLiveSource } from '../../../dev/fakes/network/fakeLiveSource';
import { subscribeWithRetry } from './subscribeWithRetry';

function subscribeToFakeSource() {
  jest.useFakeTimers();
  const fake = createFakeLiveSource();
  const observer = { onData: jest.fn(), onTimeout: jest.fn(), onError: jest.fn() };
  return { fake, observer, unsubscribe: subscribeWithRetry(fake.source, observer) };
}

it('subscribes again after an error', async () => {
  const { fake, observer } = subscribeToFakeSource();

  fake.emitError(new Error('dropped'));
  await jest.advanceTimersByTimeAsync(1000);
  fake.emitData('fresh');

  expect(observer.onData.mock.calls).toEqual([['fresh']]);
});

it('doubles the delay after a second error', async () => {
  const { fake } = subscribeToFakeSource();
  fake.emitError(new Error('dropped'));
  await jest.advanceTimersByTimeAsync(1000);

  fake.emitError(new Error('dropped'));

  await jest.advanceTimersByTimeAsync(1999);
  expect(fake.observers.size).toBe(0);
  await jest.advanceTimersByTimeAsync(1);
  expect(fake.observers.size).toBe(1);
});

it('cancels a pending retry on unsubscribe', async () => {
  const { fake, unsubscribe } = subscribeToFakeSource();
  fake.emitError(new Error('dropped'));

  unsubscribe();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(fake.observers.size).toBe(0);
});

it('delivers nothing after unsubscribe', () => {
  const { fake, observer, unsubscribe } = subscribeToFakeSource();

  unsubscribe();
  fake.emitData('late');

  expect(observer.onData).not.toHaveBeenCalled();
});

it('times out when the server never answers', () => {
  const { observer } = subscribeToFakeSource();

  jest.advanceTimersByTime(10_000);

  expect(observer.onTimeout).toHaveBeenCalledTimes(1);
});

it('times out when confirmed data stays stale', () => {
  const { fake, observer } = subscribeToFakeSource();
  fake.emitData('first');

  fake.emitStale();
  jest.advanceTimersByTime(10_000);

  expect(observer.onTimeout).toHaveBeenCalledTimes(1);
});

it('does not time out on a short interruption', () => {
  const { fake, observer } = subscribeToFakeSource();

  fake.emitStale();
  fake.emitData('fresh');
  jest.advanceTimersByTime(60_000);

  expect(observer.onTimeout).not.toHaveBeenCalled();
});
