/** Each is well above real use, and bounds the work that one request can cause. */
export const LIMITS = {
  nameLength: 200,
  noteLength: 5000,
  addressLength: 500,
  termsLength: 20_000,
  /** As a data URL. */
  logoLength: 150_000,
  pax: 10_000,
  setupStyles: 50,
  parts: 50,
  components: 20,
  turnaroundMinutes: 1440,
  /** In one save. */
  changes: 500,
  saveBytes: 1_000_000,
  newOrders: 10,
  /** What one save may come to: in records, in locks that it meets, and in characters of JSON. */
  recordsRead: 20_000,
  locksRead: 50_000,
  lengthRead: 30_000_000,
  recordsWritten: 5000,
  lengthWritten: 12_000_000,
  /** Of one event. */
  blocks: 200,
  lines: 1000,
  revisions: 100,
  adjustments: 100,
  bills: 50,
  /** With those that were removed. */
  payments: 500,
  /** Of its blocks and lines, with those that were removed. */
  everAdded: 5000,
  notesLength: 1_000_000,
  /** Of the snapshots of all of an event's revisions, as JSON. */
  ordersLength: 20_000_000,
  /** Of one property, with those that are inactive. */
  venues: 500,
  users: 2000,
  catalogueEntries: 10_000,
  closures: 5000,
};

export const isTooLargeToSend = (changes: readonly object[]): boolean =>
  new TextEncoder().encode(JSON.stringify(changes)).length > LIMITS.saveBytes;
