import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process.env`, and Node reloads its time zone only for the real one.
const environment = runInThisContext('process.env');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Sets the zone that `Date` uses until the end of the current test. */
export function setTimeZone(timeZone) {
  environment.TZ = timeZone;
}

afterEach(() => setTimeZone(initialTimeZone));
