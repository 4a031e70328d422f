// There is no record of a client: a client is the events that share a name.
import { searchKey } from '../../words/search';
import { ascending, byStart } from '../records/records';
import type { EventBrief } from './summary';

type Named = Pick<EventBrief, 'clientName' | 'start' | 'end'>;

export interface Client<Event> {
  key: string;
  /** As the latest event spells it. */
  name: string;
  /** Latest first. */
  events: Event[];
}

export const clientKey = (name: string): string => searchKey(name).replace(/\s/g, '');

export function clientsOf<Event extends Named>(events: readonly Event[]): Map<string, Client<Event>> {
  const clients = new Map<string, Client<Event>>();
  for (const event of events.toSorted((a, b) => byStart(b, a))) {
    const key = clientKey(event.clientName);
    const known = clients.get(key);
    if (known) known.events.push(event);
    else if (key !== '') clients.set(key, { key, name: event.clientName, events: [event] });
  }
  return clients;
}

/** Those with every typed word in their name: first the names that begin so, then the more frequent. */
export function clientsLike<Event>(clients: Iterable<Client<Event>>, typed: string): Client<Event>[] {
  const [whole, words] = [clientKey(typed), searchKey(typed).split(/\s+/)];
  if (whole === '') return [];
  const begins = ({ key }: Client<Event>) => Number(key.startsWith(whole));
  return [...clients]
    .filter(({ key }) => words.every((word) => key.includes(word)))
    .sort((a, b) => begins(b) - begins(a) || b.events.length - a.events.length || ascending(a.key, b.key));
}
