import type { PushRequest } from '../../rules/notices/notifications';
import type { Connection } from './connection';

/** `origin` is where the app is served, by which a push service can tell whose server is calling. */
export type PushTarget = PushRequest & { origin: string };

/** How far a subscription's notices have been looked for: up to which change, on which day, and under which role. */
export interface Watermark {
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
export type PushState = 'queued' | 'pushed' | 'claimed' | 'skipped';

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
           ON CONFLICT (session_id) DO UPDATE SET endpoint = excluded.endpoint, target = excluded.target`,
        )
        .run(sessionId, target.endpoint, JSON.stringify(target));
    });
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
  add(sessionId: string, { key, eventId }: { key: string; eventId: string }, state: PushState): boolean {
    const insert = this.connection.sql(
      `INSERT OR IGNORE INTO pushes (session_id, key, event_id, state)
       SELECT session_id, ?, ?, ? FROM subscriptions WHERE session_id = ?`,
    );
    return insert.run(key, eventId, state, sessionId).changes > 0;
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
        `SELECT key, event_id AS eventId, attempts FROM pushes INDEXED BY queued_pushes
         WHERE session_id = ? AND state = 'queued' AND due_at <= ?`,
      )
      .all(sessionId, now.getTime());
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
