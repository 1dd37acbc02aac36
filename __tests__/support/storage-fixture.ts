import envelopesByKey from '@/__tests__/fixtures/storage-v1.json';

/** Returns the entries of a device on storage version 1. Records may be added to the fixture, but never changed. */
export function createFixtureEntries() {
  return new Map(Object.entries(envelopesByKey).map(([key, envelope]) => [key, JSON.stringify(envelope)]));
}
