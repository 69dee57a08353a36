import type { LiveSource, Unsubscribe } from './liveSource';

const CONNECTION_TIMEOUT_MS = 10_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

type RetryObserver<T> = {
  onData(data: T): void;
  /** The server has confirmed nothing for `CONNECTION_TIMEOUT_MS`. */
  onTimeout(): void;
  onError(error: Error): void;
};

type Timer = ReturnType<typeof setTimeout>;

/** Subscribes to `source`, and subscribes again with exponential backoff whenever it ends with an error. */
export function subscribeWithRetry<T>(source: LiveSource<T>, observer: RetryObserver<T>): Unsubscribe {
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: Timer | undefined;
  let unsubscribe = subscribeToSource();

  function subscribeToSource(): Unsubscribe {
    return subscribeWithTimeout(source, {
      ...observer,
      onData(data) {
        retryDelayMs = MIN_RETRY_DELAY_MS;
        observer.onData(data);
      },
      onError(error) {
        unsubscribe();
        retryTimer = setTimeout(() => (unsubscribe = subscribeToSource()), retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        observer.onError(error);
      },
    });
  }

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}

function subscribeWithTimeout<T>(source: LiveSource<T>, observer: RetryObserver<T>): Unsubscribe {
  let isSubscribed = true;
  let timer: Timer | undefined = setTimeout(observer.onTimeout, CONNECTION_TIMEOUT_MS);

  const unsubscribe = source({
    onData(data) {
      clearTimeout(timer);
      timer = undefined;
      if (isSubscribed) observer.onData(data);
    },
    onStale() {
      if (isSubscribed) timer ??= setTimeout(observer.onTimeout, CONNECTION_TIMEOUT_MS);
    },
    onError(error) {
      if (isSubscribed) observer.onError(error);
    },
  });

  return () => {
    if (!isSubscribed) return;
    isSubscribed = false;
    clearTimeout(timer);

    // Deferred, so that a subscription that replaces this one takes over its listeners without new reads.
    void Promise.resolve().then(unsubscribe);
  };
}
