import { ChangeDetectionStrategy, Component, computed, inject, input, linkedSignal, model } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { keysOf } from '../../../rules/records/vocabulary';
import { localTimeAt } from '../../../rules/time/property-time';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { EventStamps } from '../../ui/event-stamps';
import type { Rows } from '../../ui/rows';
import { periodIn } from '../../ui/upcoming';
import { WhenSeen } from '../../ui/when-seen';
import { type Column, COLUMNS, type Sorting, sortingAfter } from './event-columns';
import type { DatedEvent } from './event-filter';

const FIRST_ROWS = 14;
const MORE_ROWS = 30;

/** The Events list at a desk. Like the phone's, it draws a screenful, and more as its end comes into sight. */
@Component({
  selector: 'app-event-table',
  imports: [IonButton, RouterLink, EventStamps, WhenSeen],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './event-table.html',
  styleUrl: './event-table.css',
})
export class EventTable {
  readonly rows = input.required<Rows<DatedEvent>>();
  /** The table starts short again whenever this changes, as it does for a new search. */
  readonly query = input<unknown>();
  readonly sorting = model.required<Sorting | undefined>();

  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  protected readonly columns = keysOf(COLUMNS).map((name) => ({ name, label: COLUMNS[name].label }));
  private readonly limit = linkedSignal({
    source: () => [this.query(), this.sorting()],
    computation: () => FIRST_ROWS,
  });

  protected readonly shown = computed(() => {
    const { hotel, words } = this;
    const rows = this.rows().slice(0, this.limit());
    const periods = this.sorting() ? [] : rows.map(periodIn(words));
    return rows.map(({ event, start }, index) => ({
      event,
      divider: periods[index] === periods[index - 1] ? '' : periods[index],
      date: words.date(localTimeAt(start, hotel.zone())),
      type: hotel.nameOf(event.typeId),
      owner: hotel.nameOf(event.ownerId),
      pax: words.number(event.pax),
      total: event.total === undefined ? '' : words.amount(event.total),
    }));
  });

  protected sortBy(column: Column): void {
    this.sorting.update((was) => sortingAfter(column, was));
  }

  protected showMore(): void {
    this.limit.update((limit) => limit + MORE_ROWS);
  }
}
