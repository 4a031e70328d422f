import { addDays, type Span } from '../time/property-time';

/** Finds the events that may have a block starting in a window. One that has moved stays listed, for a wasted look. */
export class LockIndex {
  private readonly idsByDate = new Map<string, Set<string>>();

  add(eventId: string, { start }: Span): void {
    const date = start.slice(0, 10);
    if (!this.idsByDate.get(date)?.add(eventId)) this.idsByDate.set(date, new Set([eventId]));
  }

  eventsStarting(window: Span): string[] {
    const ids = new Set<string>();
    for (let date = window.start.slice(0, 10); date <= window.end; date = addDays(date, 1))
      for (const id of this.idsByDate.get(date) ?? []) ids.add(id);
    return [...ids];
  }
}
