// Unsent work whose author is not signed in. It belongs to an email in a property, because after a restore the same
// person may be added again as another user. It rests in the database of the user who made it.
import { normalEmail } from '../../rules/records/email';
import { mayBook } from '../../rules/records/permissions';
import type { Actor } from '../../rules/records/records';
import type { Role } from '../../rules/records/vocabulary';
import { type LeftOver, LocalDatabase } from './local-database';
import type { QueuedSave } from './queued-save';
import { writeTally } from './unsent-marks';

const WAITING_KEY = 'banquet.waiting';

interface Author {
  server: string;
  user: Actor;
}

/** Up to 0.2.0 a note had no `owner`, so that work waits for the very same user. */
interface Note {
  name: string;
  count: number;
  kept?: number;
  owner?: { server: string; propertyId: string; email: string; role: Role };
}

export type WaitingWork = Note & { userId: string };

const notesByUser = () => JSON.parse(localStorage.getItem(WAITING_KEY) ?? '{}') as Record<string, Note>;

function writeNote(userId: string, note: Note | undefined): void {
  localStorage.setItem(WAITING_KEY, JSON.stringify({ ...notesByUser(), [userId]: note }));
}

export const waitingWork = (): WaitingWork[] =>
  Object.entries(notesByUser()).map(([userId, note]) => ({ ...note, userId }));

export function noteWaitingWork({ server, user }: Author, { count, kept }: LeftOver): void {
  const { id, displayName: name, propertyId, email, role } = user;
  writeNote(id, count + kept > 0 ? { name, count, kept, owner: { server, propertyId, email, role } } : undefined);
}

const databaseOf = ({ userId, owner }: WaitingWork, server: string) =>
  new LocalDatabase({ server: owner?.server ?? server, user: { id: userId, propertyId: owner?.propertyId ?? '' } });

/** `lastServer` stands in for a note that names none. */
export async function discardWork(work: WaitingWork, lastServer: string): Promise<void> {
  await databaseOf(work, lastServer).delete();
  // Or the next sign-in would take it for work that the browser has cleared.
  writeTally(work.userId, 'unsent', 0);
  writeNote(work.userId, undefined);
}

/** A user may learn only at sign-in that they have left. Their unsent saves stay, as they do for any leaver. */
export async function dropKeptOfLeaver(server: string, email: string): Promise<void> {
  for (const work of waitingWork()) {
    const { userId, ...note } = work;
    if (!note.kept || note.owner?.server !== server || note.owner.email !== normalEmail(email)) continue;
    const { count } = await databaseOf(work, server).keepOnlyUnsent({ isLeaver: true });
    writeNote(userId, count > 0 ? { ...note, kept: 0 } : undefined);
  }
}

/** A booker's work holds prices and notes, so it goes on waiting while its author is in operations. */
const passesTo = ({ userId, owner }: WaitingWork, { server, user }: Author): boolean =>
  userId !== user.id &&
  owner?.server === server &&
  owner.propertyId === user.propertyId &&
  owner.email === user.email &&
  (mayBook(user.role) || !mayBook(owner.role));

/** A booking names its owner, whom the server now knows by another id. */
function renamed(save: QueuedSave, formerId: string, id: string): QueuedSave {
  const changes = save.changes.map((change) => ({
    ...change,
    fields: Object.fromEntries(
      Object.entries(change.fields).map(([field, value]) => [field, value === formerId ? id : value]),
    ),
  }));
  return { ...save, changes };
}

/** Moves into the author's database what they left as an earlier user. If it is cut short, it can be done again. */
export async function adoptWaitingWork(author: Author, database: LocalDatabase): Promise<void> {
  for (const work of waitingWork().filter((each) => passesTo(each, author))) {
    const former = databaseOf(work, author.server);
    const [{ outbox, refused }, kept] = await Promise.all([former.unsent(), former.kept.toArray()]).finally(() =>
      former.close(),
    );
    await database.addKept(kept);
    await database.add({ outbox: outbox.map((save) => renamed(save, work.userId, author.user.id)), refused });
    await discardWork(work, author.server);
  }
}
