import { computed, inject, Injectable, type Signal, untracked } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { type KnownNotices, noticesFor } from '../../rules/notices/notices';
import { type EventFile, eventFile } from '../../rules/records/event-file';
import { mayAdminister } from '../../rules/records/permissions';
import { findRow, nameOf } from '../../rules/records/record-source';
import { type Row, rowsOf, sameValue } from '../../rules/records/records';
import { addDays, type Span, todayAt } from '../../rules/time/property-time';
import { Language } from '../ui/language';
import { Clock } from './clock';
import { Connection } from './connection';

export type CatalogueEntity = 'User' | 'Venue' | 'EventType' | 'MenuItem' | 'RequirementItem';

export const entryName = (row: Row<CatalogueEntity>): string => ('displayName' in row ? row.displayName : row.name);

/** What the device knows of the hotel, as signals for the screens. */
@Injectable({ providedIn: 'root' })
export class Hotel {
  private readonly connection = inject(Connection);
  private readonly language = inject(Language);
  /** Built on first use, by when `locale-data.worker.ts` has had the browser load what it needs. */
  private readonly collator = computed(() => new Intl.Collator(undefined, { numeric: true }));
  private readonly now = inject(Clock).ticks;
  // Each stays the same object until it changes, so that opening an event sets off no pass over all of them.
  private readonly catalogue = computed(() => this.view().catalogue);
  private readonly summaries = computed(() => this.view().summaries);

  /** This week in any time zone: the property's own is not known until the first read is done. */
  private readonly firstSpan: Span = {
    start: addDays(this.now().toISOString(), -8),
    end: addDays(this.now().toISOString(), 9),
  };
  readonly started = this.connection.start(this.firstSpan);

  readonly view = toSignal(this.connection.store.view$, { requireSync: true });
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
  readonly complete = computed(() => this.view().complete);
  readonly holdsUpcoming = computed(() => this.view().holdsUpcoming);
  /** A first download brings the rooms before the menus, so an event's total is too low until it is over. */
  readonly hasLines = computed(() => this.view().downloaded === null);

  readonly users = this.sorted('User');
  readonly venues = this.sorted('Venue');
  readonly eventTypes = this.sorted('EventType');
  readonly menuItems = this.sorted('MenuItem');
  readonly requirementItems = this.sorted('RequirementItem');

  readonly events = computed(() =>
    this.summaries()
      .map(({ event }) => event)
      .filter((event) => event !== undefined),
  );
  private readonly reader = computed(() => {
    const known: KnownNotices = new WeakMap();
    return { me: this.me(), today: this.today(), zone: this.zone(), known };
  });
  /** Empty until every upcoming event is in memory. */
  readonly notices = computed(
    () => {
      // Whatever changes the records or the dismissals renews the summaries too.
      const { records, dismissed } = untracked(this.view);
      const { me, known, ...day } = this.reader();
      const summaries = this.summaries();
      const all = this.holdsUpcoming() ? noticesFor(me, summaries, { source: records, ...day }, known) : [];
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

  /** Whether every event in the span is in memory yet. */
  covers(span: Span): boolean {
    return this.view().covers(span);
  }

  /** The event must have been opened, which the guard of each event route does. */
  file(eventId: string): Signal<EventFile> {
    return computed(() => eventFile(this.view().records.ofEvent(eventId)));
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
