export type Unsubscribe = () => void;

export type LiveObserver<T> = {
  /** Receives only data that the server has confirmed. */
  onData(data: T): void;
  /** The last data may be out of date. `onData` follows when the server answers again. */
  onStale(): void;
  /** The source has ended. */
  onError(error: Error): void;
};

/** Server data that is delivered again whenever it changes. Calling the source subscribes to it. */
export type LiveSource<T> = (observer: LiveObserver<T>) => Unsubscribe;

export function mapSource<T, U>(source: LiveSource<T>, transform: (data: T) => U): LiveSource<U> {
  return (observer) => source({ ...observer, onData: (data) => observer.onData(transform(data)) });
}

/** Delivers the latest data of every source, in order, once each of them has delivered. */
export function combineSources<T>(sources: LiveSource<T>[]): LiveSource<T[]> {
  return (observer) => {
    const latestData: T[] = [];
    const pendingIndexes = new Set(sources.keys());
    if (sources.length === 0) observer.onData([]);

    const unsubscribeFunctions = sources.map((source, index) =>
      source({
        ...observer,
        onData(data) {
          latestData[index] = data;
          pendingIndexes.delete(index);
          if (pendingIndexes.size === 0) observer.onData([...latestData]);
        },
      }),
    );
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Delivers the data of the source that `createInnerSource` returns for the latest data of `outerSource`. */
export function switchSource<T, U>(
  outerSource: LiveSource<T>,
  createInnerSource: (data: T) => LiveSource<U>,
): LiveSource<U> {
  return (observer) => {
    let unsubscribeInner: Unsubscribe | undefined;
    const unsubscribeOuter = outerSource({
      ...observer,
      onData(data) {
        // Subscribing first keeps the listeners that both sources share, so their documents are not read again.
        const unsubscribePrevious = unsubscribeInner;
        unsubscribeInner = createInnerSource(data)(observer);
        unsubscribePrevious?.();
      },
    });
    return () => {
      unsubscribeOuter();
      unsubscribeInner?.();
    };
  };
}
