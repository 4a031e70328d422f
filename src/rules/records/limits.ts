/** Each is well above real use, and bounds the work that one request can cause. */
export const LIMITS = {
  nameLength: 200,
  noteLength: 5000,
  setupStyles: 50,
  parts: 50,
  turnaroundMinutes: 1440,
  /** In one save. */
  changes: 500,
  saveBytes: 1_000_000,
  newOrders: 10,
  /** Of one event. */
  blocks: 200,
  lines: 1000,
  revisions: 100,
  /** Of the snapshots of all of an event's revisions, as JSON. */
  ordersLength: 20_000_000,
};

export const isTooLargeToSend = (changes: readonly object[]): boolean =>
  new TextEncoder().encode(JSON.stringify(changes)).length > LIMITS.saveBytes;
