import envelopesByKey from '@/__tests__/fixtures/storage-v1.json';

/** Returns the entries of a device on storage version 1. Records may be added to the fixture, but never changed. */
export function createFixtureEntries() {
  return new Map(Object.entries(envelopesByKey).map(([key, envelope]) => [key, JSON.stringify(envelope)]));
}

/** Returns the version 1 entries of `records`, which are keyed by `<name>:<id>`. */
export function createEntries(records) {
  return new Map(
    Object.entries(records).map(([key, data]) => [`pizarron:${key}`, JSON.stringify({ version: 1, data })]),
  );
}
