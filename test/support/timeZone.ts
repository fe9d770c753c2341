import { runInThisContext } from 'node:vm';

// Jest gives a test a copy of `process`, and only the real environment changes the time zone of `Date`.
const { env } = runInThisContext('process');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function setTimeZone(timeZone: string) {
  env.TZ = timeZone;
}

afterEach(() => setTimeZone(initialTimeZone));
