import type { LiveObserver, LiveSource } from '@/lib/network/liveSource';

export type FakeLiveSource<T> = {
  source: LiveSource<T>;
  observers: Set<LiveObserver<T>>;
  emitData(data: T): void;
  emitStale(): void;
  emitError(error: Error): void;
};

export function createFakeLiveSource<T>(): FakeLiveSource<T> {
  const observers = new Set<LiveObserver<T>>();
  return {
    observers,
    source(observer) {
      observers.add(observer);
      return () => observers.delete(observer);
    },
    emitData: (data) => [...observers].forEach((observer) => observer.onData(data)),
    emitStale: () => [...observers].forEach((observer) => observer.onStale()),
    emitError: (error) => [...observers].forEach((observer) => observer.onError(error)),
  };
}
