import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getLocalIsoDate, type IsoDate } from '@/lib/dates/isoDate';

const POLL_INTERVAL_MS = 15_000;

/** Polls, because one long timer would miss a change of the clock or the time zone. */
function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns a value derived from the current time, and renders again when that value changes. */
export function useClock<T extends string | number | boolean>(select: (now: Date) => T): T {
  return useSyncExternalStore(subscribeToClock, () => select(new Date()));
}

export function useCurrentDate(): IsoDate {
  return useClock(getLocalIsoDate);
}
