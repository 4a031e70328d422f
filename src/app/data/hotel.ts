import { computed, inject, Injectable, type Signal, untracked } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { type KnownNotices, noticesFor } from '../../rules/notices/notices';
import type { EventBrief, EventSummary } from '../../rules/overview/summary';
import { surveyor } from '../../rules/overview/survey';
import { type EventFile, eventFile, liveRows } from '../../rules/records/event-file';
import type { LockSource } from '../../rules/records/locks';
import { mayAcknowledge, mayAdminister } from '../../rules/records/permissions';
import { findRow, nameOf } from '../../rules/records/record-source';
import { type Row, rowsOf, sameValue, type Stored } from '../../rules/records/records';
import { Refusal } from '../../rules/records/refusal';
import { addDays, mondayOf, type Span, todayAt } from '../../rules/time/property-time';
import { message } from '../../words/message';
import { Clock } from './clock';
import { Connection } from './connection';
import { Language } from './language';
import type { View } from './store';

export type CatalogueEntity = 'User' | 'Venue' | 'EventType' | 'MenuItem' | 'RequirementItem';

export type PlacedEvent = Omit<EventBrief, 'total'>;

/** An event in a list that may be incomplete. It has no total until a first download is over. */
export type ListedEvent = PlacedEvent & { total?: bigint };

export type EventOrders = Pick<EventSummary, 'orders'> & { event?: Pick<EventBrief, 'billed'> };

interface HeldOrders {
  ofEvents: readonly EventOrders[];
  ofOpenEvents: readonly EventOrders[];
  areAll: boolean;
}

// Angular compiles a spread into a slow helper, and this runs for every event as a first download goes on.
const withoutTotal = (event: EventBrief): ListedEvent => Object.assign({}, event, { total: undefined });

export const entryName = (row: Row<CatalogueEntity>): string => ('displayName' in row ? row.displayName : row.name);

/** What the device knows of the hotel, for the screens. A query gives `undefined` until its whole answer is here. */
@Injectable({ providedIn: 'root' })
export class Hotel {
  private readonly connection = inject(Connection);
  private readonly language = inject(Language);
  /** Built on first use, by when `locale-data.worker.ts` has had the browser load what it needs. */
  private readonly collator = computed(() => new Intl.Collator(undefined, { numeric: true }));
  private readonly now = inject(Clock).ticks;
  // Each stays the same object until it changes, so that opening an event sets off no pass over all of them.
  private readonly catalogue = computed(() => this.view().catalogue);
  private readonly summaries = computed(() => this.stored().summaries);
  private readonly holdsAll = computed(() => this.stored().coverage.holdsAll);
  private readonly holdsUpcoming = computed(() => this.stored().coverage.holdsUpcoming);
  private readonly downloadIsOver = computed(() => this.stored().coverage.downloadIsOver);

  /** This week in any time zone: the property's own is not known until the first read is done. */
  private readonly firstSpan: Span = {
    start: addDays(mondayOf(addDays(this.now().toISOString(), -1)), -1),
    end: addDays(mondayOf(addDays(this.now().toISOString(), 1)), 9),
  };
  readonly started = this.connection.start(this.firstSpan);

  private readonly stored = toSignal(this.connection.store.view$, { requireSync: true });
  readonly view: Signal<Omit<View, 'summaries' | 'coverage'>> = this.stored;
  readonly me = computed(() => this.view().me, { equal: sameValue });
  readonly isAdmin = computed(() => mayAdminister(this.me().role));
  readonly property = computed(() => findRow(this.view().records, 'Property', this.me().propertyId), {
    equal: sameValue,
  });
  readonly zone = computed(() => this.property()?.timezone ?? 'UTC');
  readonly currency = computed(() => this.property()?.currency ?? '');
  /** The reader's words and formats, in the hotel's currency. */
  readonly speaker = this.language.speaker;
  readonly today = computed(() => todayAt(this.now().toISOString(), this.zone()), { equal: sameValue });

  readonly users = this.sorted('User');
  readonly venues = this.sorted('Venue');
  readonly eventTypes = this.sorted('EventType');
  readonly menuItems = this.sorted('MenuItem');
  readonly requirementItems = this.sorted('RequirementItem');
  readonly closures = computed(() => liveRows(this.catalogue(), 'VenueClosure'));

  private readonly heldEvents = computed(() =>
    this.summaries()
      .map(({ event }) => event)
      .filter((event) => event !== undefined),
  );
  /** Every event, with its total. */
  readonly events = computed(() => (this.holdsAll() ? this.heldEvents() : undefined));
  private readonly surveyor = computed(() => surveyor(this.today()));
  private readonly surveySoFar = computed(() => this.surveyor()(this.summaries()));
  readonly survey = computed(() => (this.holdsAll() ? this.surveySoFar() : undefined));
  /** Those that have arrived, for a list that says that there may be more. */
  readonly eventsSoFar = computed((): readonly ListedEvent[] =>
    this.downloadIsOver() ? this.heldEvents() : this.heldEvents().map(withoutTotal),
  );
  /** Each event's orders, once the upcoming events are here. More may follow until `areAll`. */
  readonly orders = computed((): HeldOrders | undefined =>
    this.holdsUpcoming()
      ? { ofEvents: this.summaries(), ofOpenEvents: this.surveySoFar().open, areAll: this.holdsAll() }
      : undefined,
  );
  /** Set if the device was not sent the orders from before this date. */
  readonly ordersFrom = computed(() => this.stored().coverage.ordersFrom);

  private readonly reader = computed(() => {
    // It says when guarantees are due.
    this.property();
    const known: KnownNotices = new WeakMap();
    return { me: this.me(), today: this.today(), zone: this.zone(), known };
  });
  /** Empty until every upcoming event is in memory. */
  readonly notices = computed(
    () => {
      // Whatever changes the records or the dismissals renews the summaries too.
      const { records, dismissed } = untracked(this.view);
      const { me, known, ...day } = this.reader();
      const all = this.holdsUpcoming()
        ? noticesFor(me, this.surveySoFar().open, { source: records, ...day }, known)
        : [];
      return all.filter(({ key }) => !dismissed.has(key));
    },
    { equal: (was, is) => was.length === is.length && was.every((notice, index) => sameValue(notice, is[index])) },
  );
  /** The orders that have an unsent acknowledgement. */
  readonly acknowledging = computed(
    () => new Set(this.view().outbox.flatMap(({ changes }) => changes.map(({ fields }) => fields['eventOrderId']))),
  );

  constructor() {
    this.language.followCurrency(this.currency);
  }

  /** A choice from `eventsSoFar`, once none can be missing from it, and so it can be added up. */
  totalled(chosen: readonly ListedEvent[]): readonly EventBrief[] | undefined {
    return this.holdsAll() ? (chosen as readonly EventBrief[]) : undefined;
  }

  /** For work that began once every event was here. It fails if a new download has begun since. */
  async readFiles(eventIds: string[]): Promise<EventFile[]> {
    const files = await this.connection.store.filesOf(eventIds);
    if (!files) throw new Refusal('missing', message('shell.notHeld.event'));
    return files;
  }

  /** What the rooms can be judged by during the span. */
  locksIn(span: Span): LockSource | undefined {
    const { coverage, records } = this.stored();
    return coverage.holdsBlocksIn(span) ? records : undefined;
  }

  /** At least the events that have a block in the span. It is the same list for every span. */
  eventsAround(span: Span): readonly PlacedEvent[] | undefined {
    return this.locksIn(span) && this.heldEvents();
  }

  /** The same with their totals and orders. Operations hold no blocks to be found by, so they wait for everything. */
  summariesAround(span: Span): readonly EventSummary[] | undefined {
    const isHeld = this.holdsAll() || (!mayAcknowledge(this.me().role) && this.downloadIsOver() && this.locksIn(span));
    return isHeld ? this.summaries() : undefined;
  }

  /** All of an event's records. It must have been opened, which the guard of each event route does. */
  recordsOf(eventId: string): Stored[] | undefined {
    const { coverage, records } = this.stored();
    const held = records.ofEvent(eventId);
    return coverage.isWhole(eventId, held) ? held : undefined;
  }

  /** The same records, by kind. */
  file(eventId: string): Signal<EventFile | undefined> {
    return computed(() => {
      const records = this.recordsOf(eventId);
      return records && eventFile(records);
    });
  }

  nameOf(id: string | null): string {
    return nameOf(this.view().records, id);
  }

  isPending(id: string): boolean {
    return this.view().pending.has(id);
  }

  private sorted<E extends CatalogueEntity>(entity: E): Signal<Row<E>[]> {
    return computed(() =>
      rowsOf(this.catalogue(), entity).sort((a, b) => this.collator().compare(entryName(a), entryName(b))),
    );
  }
}
