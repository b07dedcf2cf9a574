import { runInThisContext } from 'node:vm';

// Jest hands tests a copy of `process`; only a change to the real one moves the clock's zone.
const { env } = runInThisContext('process');
const original = env.TZ;

afterEach(() => {
  if (original === undefined) delete env.TZ;
  else env.TZ = original;
});

/** Puts the phone in an IANA zone until the test ends. */
export function setTimeZone(zone) {
  env.TZ = zone;
}
