// A hotel's events by month. Going through tens of thousands is slow, so each month is sorted and added up only once.
import { eventsOf, type Tally, tally } from './figures';
import { monthOf } from './period';
import type { EventBrief } from './summary';

export interface Month {
  events: EventBrief[];
  definites: EventBrief[];
  options: EventBrief[];
  closed: EventBrief[];
  tallies: Record<'billed' | 'unbilled' | 'weighted' | 'options' | 'fees' | 'lost', Tally>;
}

function monthFrom(events: EventBrief[]): Month {
  const definites = eventsOf(events, 'definite');
  const options = eventsOf(events, 'options');
  const closed = eventsOf(events, 'lost');
  const tallies = {
    billed: tally(definites, 'billed'),
    unbilled: tally(definites, 'unbilled'),
    weighted: tally(options, 'weighted'),
    options: tally(options, 'options'),
    fees: tally(closed, 'fees'),
    lost: tally(closed, 'lost'),
  };
  return { events, definites, options, closed, tallies };
}

export class Months {
  /** Those with a function in a later month than their first. */
  readonly runningOn: EventBrief[] = [];
  readonly hasBills: boolean = false;
  private readonly events = new Map<string, EventBrief[]>();
  private readonly added = new Map<string, Month>();

  constructor(all: readonly EventBrief[]) {
    for (const event of all) {
      const month = monthOf(event);
      if (!this.events.get(month)?.push(event)) this.events.set(month, [event]);
      if (!event.blocks.at(-1)?.localStart.startsWith(month)) this.runningOn.push(event);
      if (event.billed) this.hasBills = true;
    }
  }

  /** Those that have an event. */
  names(): string[] {
    return [...this.events.keys()];
  }

  of(name: string): Month {
    const month = this.added.get(name) ?? monthFrom(this.events.get(name) ?? []);
    this.added.set(name, month);
    return month;
  }
}
