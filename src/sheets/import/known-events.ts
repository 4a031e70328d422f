// Tells which of a file's events the hotel has already.
import { v5 } from 'uuid';
import { isClosed } from '../../rules/booking/event-status';
import { nameKey } from '../../rules/records/twins';
import { clockOf } from '../../rules/time/property-time';
import type { Booking } from './booking-rows';
import type { Destination, KnownEvent } from './plan';

/** Two devices that import one file give its records the same ids, so the server takes each only once. */
export const idFor = (key: string): string => v5(key, v5.URL);

/** With the id that it is to have, or that of the event that it is. */
export interface Identified extends Booking {
  id: string;
}

/** What an event is told by. Its name and Reference are `nameKey`s. */
interface Marks {
  name: string;
  reference: string;
  firstDate: string;
  status: KnownEvent['status'];
  /** Its name, client, first start and venue. There are several if it starts in several venues. */
  looks: string[];
}

type Held = Marks & { id: string };

function marksOf({ name, clientName, reference, status, blocks }: Omit<KnownEvent, 'id'>): Marks {
  const start = blocks[0]?.localStart ?? '';
  const looks = blocks
    .filter(({ localStart }) => localStart === start)
    .map(({ venueId }) => [nameKey(name), nameKey(clientName), start, venueId].join(' '))
    .sort();
  return { name: nameKey(name), reference: nameKey(reference), firstDate: clockOf(start).date, status, looks };
}

const marksOfRows = ({ reference, cells: { event, clientName, status }, functions }: Booking) =>
  marksOf({
    name: event,
    clientName: clientName ?? '',
    reference,
    status: status === 'completed' ? 'definite' : (status ?? 'hold'),
    blocks: functions,
  });

const withState = ({ status }: Marks, look: string) => `${look} ${isClosed(status) ? 'closed' : 'open'}`;

/** The hotel's events, and those of the rows so far. */
class Register {
  private readonly byId = new Map<string, Held>();
  private readonly byKey = new Map<string, Held[]>();
  /** An event without a Reference stands for one of the file's, and so for no other. */
  private readonly standsFor = new Map<string, string>();

  add(event: Held): void {
    this.byId.set(event.id, event);
    const { reference, firstDate, name } = event;
    const looks = event.looks.flatMap((look) => [look, withState(event, look)]);
    const keys = reference ? [`dated ${reference} ${firstDate}`, `named ${reference} ${name}`] : [];
    for (const key of [...keys, ...looks, ...(reference ? [] : looks.map((look) => `unreferenced ${look}`))]) {
      const others = this.byKey.get(key);
      if (others) others.push(event);
      else this.byKey.set(key, [event]);
    }
  }

  withId(id: string): Held | undefined {
    return this.byId.get(id);
  }

  under(key: string): readonly Held[] {
    return this.byKey.get(key) ?? [];
  }

  /** The events that look like a row's, unless References tell them apart. */
  alike({ reference }: Marks, looks: string[], id: string): Held[] {
    // The id still tells an imported event that has since been renamed or moved.
    const imported = this.withId(id);
    const found = looks.flatMap((look) => this.under(reference ? `unreferenced ${look}` : look));
    const isFree = (event: Held) => !event.reference && (this.standsFor.get(event.id) ?? reference) === reference;
    return [...(imported ? [imported] : []), ...found].filter((event) => !reference || isFree(event));
  }

  take({ id }: Held, { reference }: Marks): void {
    if (reference) this.standsFor.set(id, reference);
  }
}

/** Finds the hotel's events that an import of another event would match, or ask about. */
export function matcherOf(events: Iterable<KnownEvent>): (other: Omit<KnownEvent, 'id'>) => string[] {
  const register = new Register();
  for (const event of events) register.add({ ...marksOf(event), id: event.id });
  return (other) => {
    const marks = marksOf(other);
    const { reference, firstDate, name, looks } = marks;
    const referenced = [`dated ${reference} ${firstDate}`, `named ${reference} ${name}`];
    const found = [...referenced.flatMap((key) => register.under(key)), ...register.alike(marks, looks, '')];
    return found.map(({ id }) => id);
  };
}

export interface Sorted {
  fresh: Identified[];
  known: Identified[];
  /** The hotel has their Reference and name on another date. */
  moved: (Identified & { heldId: string; heldDate: string })[];
}

/** The bookings that are new to the hotel, those that it or an earlier row has, and those that may be either. */
export function sortOut(bookings: Booking[], hotel: Destination): Sorted {
  const register = new Register();
  for (const event of hotel.events) register.add({ ...marksOf(event), id: event.id });
  const all = bookings.map((booking) => ({ booking, marks: marksOfRows(booking) }));
  const inFile = new Set(all.flatMap(({ marks }) => marks.looks.map((look) => withState(marks, look))));
  const rows = all.map(({ booking, marks }) => {
    // A file may have an event that was cancelled and booked again. The cancelled one must not stand for the other.
    const looks = marks.looks.map((look) =>
      inFile.has(`${look} closed`) && inFile.has(`${look} open`) ? withState(marks, look) : look,
    );
    const lookId = idFor(looks[0] ?? '');
    const id = marks.reference ? idFor([hotel.actor.propertyId, marks.reference, marks.firstDate].join(' ')) : lookId;
    return { booking, marks, id, alike: () => register.alike(marks, looks, lookId) };
  });

  type Filed = (typeof rows)[number];
  const matches = new Map<Filed, Held>();
  function match(row: Filed, event: Held | undefined): void {
    if (!event) return;
    matches.set(row, event);
    register.take(event, row.marks);
  }
  const byReference = ({ booking, marks, id }: Filed) =>
    register.withId(booking.reference.toLowerCase()) ??
    register.withId(id) ??
    register.under(`dated ${marks.reference} ${marks.firstDate}`)[0];
  // The surest matches come first, so that a likeness cannot take an event that is another row's.
  for (const row of rows) if (row.marks.reference) match(row, byReference(row));
  for (const row of rows.filter((each) => !matches.has(each)))
    match(
      row,
      row.alike().find(({ status }) => status === row.marks.status),
    );

  const sorted: Sorted = { fresh: [], known: [], moved: [] };
  for (const row of rows) {
    const { booking, marks, id } = row;
    if (!matches.has(row)) match(row, row.alike()[0]);
    const same = matches.get(row);
    const namesake = register.under(`named ${marks.reference} ${marks.name}`).at(-1);
    if (same) sorted.known.push({ ...booking, id: same.id });
    else if (namesake) sorted.moved.push({ ...booking, id, heldId: namesake.id, heldDate: namesake.firstDate });
    else {
      sorted.fresh.push({ ...booking, id });
      register.add({ ...marks, id });
    }
  }
  return sorted;
}
