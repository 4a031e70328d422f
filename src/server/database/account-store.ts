import { randomUUID } from 'node:crypto';
import type { Actor, FieldsOf } from '../../rules/records/records';
import type { CalendarStore } from './calendar-store';
import type { Connection } from './connection';

export interface Account {
  user: Actor;
  passwordHash: string;
  cursorKey: string;
}

export interface Session {
  id: string;
  userId: string;
}

type AccountRow = [id: string, fields: string, passwordHash: string, cursorKey: string];

const ACCOUNTS = `SELECT id, fields, password_hash, cursor_key FROM records JOIN accounts ON user_id = id WHERE entity = 'User'`;
const BY_ID = `${ACCOUNTS} AND id = ?`;
const BY_EMAIL = `${ACCOUNTS} AND fields ->> 'email' = ?`;
const BY_SESSION = `${BY_ID} AND EXISTS (SELECT 1 FROM sessions WHERE sessions.id = ?)`;

/** Password hashes and sessions, which never leave the server. */
export class AccountStore {
  constructor(
    private readonly connection: Connection,
    private readonly calendars: CalendarStore,
  ) {}

  private find(query: string, ...values: string[]): Account | undefined {
    const row = this.connection.sql<AccountRow>(query).raw().get(values);
    if (!row) return undefined;
    const [id, fields, passwordHash, cursorKey] = row;
    return { passwordHash, cursorKey, user: { id, ...(JSON.parse(fields) as FieldsOf['User']) } };
  }

  byId(userId: string): Account | undefined {
    return this.find(BY_ID, userId);
  }

  byEmail(email: string): Account | undefined {
    return this.find(BY_EMAIL, email);
  }

  /** Undefined once the session has ended. */
  bySession({ id, userId }: Session): Account | undefined {
    return this.find(BY_SESSION, userId, id);
  }

  /** Also ends the user's calendar link, and their sessions apart from the one that made the change. */
  setPassword(userId: string, passwordHash: string, keptSessionId?: string): void {
    this.connection
      .sql('INSERT INTO accounts VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET password_hash = excluded.password_hash')
      .run(userId, passwordHash, randomUUID());
    this.endSessionsOf(userId, keptSessionId);
    this.calendars.endLink(userId);
  }

  retireCursors(userId: string): void {
    this.connection.sql('UPDATE accounts SET cursor_key = ? WHERE user_id = ?').run(randomUUID(), userId);
  }

  startSession(session: Session, refreshHash: string, expiresAt: string): void {
    this.connection
      .sql('INSERT INTO sessions VALUES (?, ?, ?, ?)')
      .run(session.id, session.userId, refreshHash, expiresAt);
  }

  findSession(refreshHash: string, now: string): Session | undefined {
    return this.connection
      .sql<Session>('SELECT id, user_id AS userId FROM sessions WHERE refresh_hash = ? AND expires_at > ?')
      .get(refreshHash, now);
  }

  extendSession(id: string, expiresAt: string): void {
    this.connection.sql('UPDATE sessions SET expires_at = ? WHERE id = ?').run(expiresAt, id);
  }

  endSession(refreshHash: string): void {
    this.connection.sql('DELETE FROM sessions WHERE refresh_hash = ?').run(refreshHash);
  }

  endSessionsOf(userId: string, keptSessionId = ''): void {
    this.connection.sql('DELETE FROM sessions WHERE user_id = ? AND id <> ?').run(userId, keptSessionId);
  }

  endAllSessions(): void {
    this.connection.sql('DELETE FROM sessions').run();
  }

  endExpiredSessions(now: string): void {
    this.connection.sql('DELETE FROM sessions WHERE expires_at <= ?').run(now);
  }
}
