// An invented hotel whose staff make ordinary saves, through the real rules and in the order of their dates.
import { type BookedFile, eventFile } from '../src/rules/records/event-file';
import { type Actor, type Change, type Row, rowsOf } from '../src/rules/records/records';
import { todayAt } from '../src/rules/time/property-time';
import { hashPassword } from '../src/server/access/passwords';
import { writeChanges } from '../src/server/commit';
import type { Database } from '../src/server/database/database';
import { addProperty } from '../src/server/properties';
import { PROPERTY, RATES, STAFF } from './catalogue';
import { create, patch } from './changes';

export const emailOf = (login: string): string => `${login}@lindenhof.example`;

/** A function is called when its turn comes, so that it can read what earlier saves stored. */
export type Planned = Change[] | (() => Change[]);

export class Hotel {
  readonly today = todayAt(new Date().toISOString(), PROPERTY.timezone).date;
  readonly staff: Row<'User'>[];
  private readonly steps: { at: number; actor: Actor; changes: Planned }[] = [];

  static async open(database: Database, password: string): Promise<Hotel> {
    const admin = await addProperty(database, PROPERTY, { email: emailOf('admin'), password });
    const hotel = new Hotel(database, admin, password);
    const hash = await hashPassword(password);
    for (const { id } of hotel.staff) database.accounts.setPassword(id, hash);
    return hotel;
  }

  private constructor(
    private readonly database: Database,
    readonly admin: Actor,
    password: string,
  ) {
    const users = STAFF.map(({ login, ...user }) => create('User', { ...user, email: emailOf(login), password }));
    const rates = patch({ entity: 'Property', id: admin.propertyId }, { rates: RATES });
    this.staff = rowsOf(this.setUp([rates, ...users]), 'User');
  }

  /** Saves at once, as the admin. */
  setUp(changes: Change[]) {
    return this.database.transaction(() => writeChanges(this.database, this.admin, changes, new Date()));
  }

  user(login: string): Actor {
    return this.staff.find(({ email }) => email === emailOf(login)) as Actor;
  }

  file(eventId: string): BookedFile {
    return eventFile(this.database.records(this.admin.propertyId).ofEvent(eventId)) as BookedFile;
  }

  plan(at: number, actor: Actor, changes: Planned): void {
    this.steps.push({ at, actor, changes });
  }

  work(): void {
    this.database.transaction(() => {
      for (const { at, actor, changes } of this.steps.sort((a, b) => a.at - b.at))
        writeChanges(this.database, actor, Array.isArray(changes) ? changes : changes(), new Date(at));
    });
  }
}
