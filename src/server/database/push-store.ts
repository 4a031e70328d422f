import type { PushAddress, PushRequest, PushStatus } from '../../rules/notices/notifications';
import type { Connection } from './connection';

/** Far more than can be standing at once on all of a user's devices. */
const CLAIMS_PER_USER = 5000;

/** `origin` is where the app is served, by which a push service can tell whose server is calling. */
export type PushTarget = PushRequest & { origin: string };

/** What the push service last answered for an address. It is stored in the target, and so goes with the address. */
interface LastAnswer {
  failing: boolean;
  pausedUntil: number;
}

/** How far a subscription's notices have been looked for: up to which change, on which day, and under which role. */
interface Watermark {
  seq: number;
  date: string;
  cursorKey: string;
}

export interface Subscription extends Watermark {
  sessionId: string;
  userId: string;
  target: PushTarget;
}

/** A notice is `skipped` if it is older than the subscription, switched off, or could not be delivered. */
type PushState = 'queued' | 'pushed' | 'claimed' | 'skipped';

export interface QueuedPush {
  key: string;
  eventId: string;
  attempts: number;
}

/** Each sign-in's push subscription, and what became of each of its notices. Both go when the sign-in does. */
export class PushStore {
  constructor(private readonly connection: Connection) {}

  subscribe(sessionId: string, target: PushTarget): void {
    const { connection } = this;
    connection.transaction(() => {
      // The browser may have been signed out while offline, and now be someone else's.
      connection
        .sql('DELETE FROM subscriptions WHERE endpoint = ? AND session_id <> ?')
        .run(target.endpoint, sessionId);
      connection
        .sql(
          `INSERT INTO subscriptions (session_id, endpoint, target) VALUES (?, ?, ?)
           ON CONFLICT (session_id) DO UPDATE SET endpoint = excluded.endpoint,
             target = iif(endpoint = excluded.endpoint, json_patch(target, excluded.target), excluded.target)`,
        )
        .run(sessionId, target.endpoint, JSON.stringify(target));
    });
  }

  /** Moves a subscription to a new address. Knowing the old one's secret is the proof of being its browser. */
  renew(old: PushAddress, { endpoint, keys }: PushAddress): boolean {
    const held = this.connection
      .sql<{ sessionId: string; target: string }>(
        `SELECT session_id AS sessionId, json_remove(target, '$.last') AS target FROM subscriptions
         WHERE endpoint = ? AND target ->> '$.keys.auth' = ?`,
      )
      .get(old.endpoint, old.keys.auth);
    if (held) this.subscribe(held.sessionId, { ...(JSON.parse(held.target) as PushTarget), endpoint, keys });
    return held !== undefined;
  }

  statusOf(sessionId: string): PushStatus {
    const failing = this.connection
      .sql<number | null>(`SELECT target ->> '$.last.failing' FROM subscriptions WHERE session_id = ?`)
      .pluck()
      .get(sessionId);
    return { subscribed: failing !== undefined, failing: failing === 1 };
  }

  noteAnswer(endpoint: string, last: LastAnswer): void {
    this.connection
      .sql('UPDATE subscriptions SET target = json_patch(target, ?) WHERE endpoint = ?')
      .run(JSON.stringify({ last }), endpoint);
  }

  unsubscribe(sessionId: string): void {
    this.connection.sql('DELETE FROM subscriptions WHERE session_id = ?').run(sessionId);
  }

  dropEndpoint(endpoint: string): void {
    this.connection.sql('DELETE FROM subscriptions WHERE endpoint = ?').run(endpoint);
  }

  subscriptions(now: Date): Subscription[] {
    return this.connection
      .sql<Omit<Subscription, 'target'> & { target: string }>(
        `SELECT session_id AS sessionId, user_id AS userId, target, seq, date, cursor_key AS cursorKey
         FROM subscriptions CROSS JOIN sessions ON sessions.id = session_id WHERE expires_at > ?`,
      )
      .all(now.toISOString())
      .map((row) => ({ ...row, target: JSON.parse(row.target) as PushTarget }));
  }

  advance(sessionId: string, { seq, date, cursorKey }: Watermark): void {
    this.connection
      .sql('UPDATE subscriptions SET seq = ?, date = ?, cursor_key = ? WHERE session_id = ?')
      .run(seq, date, cursorKey, sessionId);
  }

  /** Says whether the notice is new to this subscription. Does nothing for a sign-in that has none. */
  add(sessionId: string, { key, eventId }: { key: string; eventId: string }, state: PushState, dueAt = 0): boolean {
    const insert = this.connection.sql(
      `INSERT OR IGNORE INTO pushes (session_id, key, event_id, state, due_at)
       SELECT session_id, ?, ?, ?, ? FROM subscriptions WHERE session_id = ?`,
    );
    return insert.run(key, eventId, state, dueAt, sessionId).changes > 0;
  }

  /** A claim can be ahead of the server's own look, so any key is taken, and only the latest are kept. */
  claim(sessionId: string, keys: readonly string[]): void {
    for (const key of keys) this.add(sessionId, { key, eventId: '' }, 'claimed');
    this.mark(sessionId, keys, 'claimed');
    this.connection
      .sql(
        `DELETE FROM pushes WHERE rowid IN
         (SELECT pushes.rowid FROM sessions CROSS JOIN pushes ON session_id = id
          WHERE user_id = (SELECT user_id FROM sessions WHERE id = ?) AND event_id = ''
          ORDER BY pushes.rowid DESC LIMIT -1 OFFSET ${CLAIMS_PER_USER})`,
      )
      .run(sessionId);
  }

  stateOf(sessionId: string, key: string): PushState | undefined {
    return this.connection
      .sql<PushState>('SELECT state FROM pushes WHERE session_id = ? AND key = ?')
      .pluck()
      .get(sessionId, key);
  }

  mark(sessionId: string, keys: readonly string[], state: PushState): void {
    this.connection
      .sql('UPDATE pushes SET state = ? WHERE session_id = ? AND key IN (SELECT value FROM json_each(?))')
      .run(state, sessionId, JSON.stringify(keys));
  }

  countAttempt(sessionId: string, keys: readonly string[], nextAt: number): void {
    this.connection
      .sql(
        `UPDATE pushes SET attempts = attempts + 1, due_at = ?
         WHERE session_id = ? AND key IN (SELECT value FROM json_each(?))`,
      )
      .run(nextAt, sessionId, JSON.stringify(keys));
  }

  /** Forgets the notices that no longer stand, so that a long sign-in does not gather them for ever. */
  keepOnly(sessionId: string, keys: readonly string[]): void {
    this.connection
      .sql(
        `DELETE FROM pushes WHERE session_id = ? AND state <> 'queued' AND key NOT IN (SELECT value FROM json_each(?))`,
      )
      .run(sessionId, JSON.stringify(keys));
  }

  due(sessionId: string, now: Date): QueuedPush[] {
    return this.connection
      .sql<QueuedPush>(
        `SELECT key, event_id AS eventId, attempts FROM pushes INDEXED BY queued_pushes JOIN subscriptions USING (session_id)
         WHERE session_id = ? AND state = 'queued' AND max(due_at, coalesce(target ->> '$.last.pausedUntil', 0)) <= ?`,
      )
      .all(sessionId, now.getTime());
  }

  eventsToldOf(sessionId: string): string[] {
    return this.connection
      .sql<string>('SELECT DISTINCT event_id FROM pushes WHERE session_id = ?')
      .pluck()
      .all(sessionId);
  }

  eventsChangedAfter(propertyId: string, seq: number): string[] {
    return this.connection
      .sql<string>(
        `SELECT DISTINCT event_id FROM records INDEXED BY records_by_property
         WHERE property_id = ? AND seq > ? AND event_id <> ''`,
      )
      .pluck()
      .all(propertyId, seq);
  }

  /** These can remind their owner long after their dates. */
  eventsWithSomethingDue(propertyId: string, date: string): string[] {
    return this.connection
      .sql<string>(
        `SELECT event_id FROM records INDEXED BY follow_ups
         WHERE entity = 'Event' AND property_id = ? AND fields ->> 'followUpDate' <= ?
         UNION SELECT event_id FROM records INDEXED BY open_payments
         WHERE entity = 'Payment' AND fields ->> 'receivedDate' IS NULL AND property_id = ? AND fields ->> 'dueDate' <= ?`,
      )
      .pluck()
      .all(propertyId, date, propertyId, date);
  }

  eventsStartingAfter(propertyId: string, instant: string): string[] {
    return this.connection
      .sql<string>(
        `SELECT DISTINCT event_id FROM records INDEXED BY blocks_by_venue
         WHERE entity = 'VenueBlock' AND fields ->> 'start' > ? AND property_id = ?`,
      )
      .pluck()
      .all(instant, propertyId);
  }
}
