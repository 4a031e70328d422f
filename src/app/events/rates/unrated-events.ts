import { computed, inject, type Signal, signal } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { of, switchMap } from 'rxjs';
import { isOption } from '../../../rules/booking/event-status';
import { firstDate } from '../../../rules/booking/move';
import type { Rates } from '../../../rules/money/rates';
import { isToCome } from '../../../rules/overview/dues';
import type { EventFile } from '../../../rules/records/event-file';
import { byStart } from '../../../rules/records/records';
import { Refusal } from '../../../rules/records/refusal';
import { message } from '../../../words/message';
import { currentOrderOf } from '../../booking/standing';
import { Connection } from '../../data/connection';
import { Hotel } from '../../data/hotel';
import type { SaveRequest } from '../../data/save-request';
import { ratesSaves } from './rates-save';

/** The events to come that have no rates, and which of them are to take those that the hotel is turning on. */
export class UnratedEvents {
  private readonly hotel = inject(Hotel);
  private readonly store = inject(Connection).store;
  private readonly chosen = signal<ReadonlyMap<string, boolean>>(new Map());
  private readonly files: Signal<EventFile[] | undefined>;

  /** Undefined until they have all been read. A definite's price has been agreed, so only options start ticked. */
  readonly rows = computed(() =>
    this.files()?.flatMap((file) => {
      const { event } = file;
      if (!event || event.rates) return [];
      const ticked = this.chosen().get(event.id) ?? isOption(event.status);
      return { event, file, ticked, date: firstDate(file.blocks), hasOrder: !!currentOrderOf(file) };
    }),
  );
  readonly ticked = computed(() => this.rows()?.filter(({ ticked }) => ticked) ?? []);
  readonly outdatedOrders = computed(() => this.ticked().filter(({ hasOrder }) => hasOrder).length);

  /** Nothing is read unless `wanted`. */
  constructor(wanted: Signal<boolean>) {
    const ids = computed(() => (wanted() ? this.idsToCome() : undefined));
    this.files = toSignal(toObservable(ids).pipe(switchMap((ids) => (ids ? this.store.filesOf(ids) : of(undefined)))));
  }

  tick(rows: readonly { event: { id: string } }[], ticked: boolean): void {
    this.chosen.update((earlier) => new Map([...earlier, ...rows.map(({ event }) => [event.id, ticked] as const)]));
  }

  saves(rates: Rates): SaveRequest[] {
    if (!this.rows()) throw new Refusal('invalid', message('events.rates.stillLoading'));
    return this.ticked().flatMap(({ file }) => ratesSaves(this.hotel.view().records, file, rates));
  }

  private idsToCome(): string[] | undefined {
    const today = this.hotel.today();
    return this.hotel
      .events()
      ?.filter((event) => isToCome(event, today) && !event.billed)
      .sort(byStart)
      .map(({ id }) => id);
  }
}
