import { computed, type Signal, signal } from '@angular/core';
import { clashesOf } from '../../../rules/booking/conflicts';
import { copyWarnings, nextWeekly, weeklyDates } from '../../../rules/booking/copy';
import { firstDate, shiftedTo } from '../../../rules/booking/move';
import type { EventFile } from '../../../rules/records/event-file';
import { date as dateRule } from '../../../rules/records/field-rules';
import { against, REQUIRED } from '../../../rules/records/inputs';
import type { Row } from '../../../rules/records/records';
import type { Message } from '../../../words/message';
import type { Hotel } from '../../data/hotel';
import { type AnyField, Field, requiredField } from '../../ui/field';
import { previewUntil } from './preview';

export interface PlannedCopy {
  date: string;
  blocks: Row<'VenueBlock'>[];
  /** Why there can be no copy on this date. */
  problem: Message | undefined;
  wanted: boolean;
  warnings: Message[];
}

const dateField = (initial: string) =>
  new Field<string>(initial, (typed) => (typed === '' ? { problem: REQUIRED } : against(dateRule, typed)));

/** The dates that an event is to be copied to, and what is in the way on each. */
export class CopyPlan {
  readonly repeat = requiredField('once');
  readonly first: Field<string>;
  readonly until = dateField('');
  readonly weekly = computed(() => this.repeat.typed() === 'weekly');
  readonly copies: Signal<PlannedCopy[]>;
  /** The dates that the user has ticked or unticked. */
  private readonly chosen = signal<ReadonlyMap<string, boolean>>(new Map());

  private readonly range = computed(() => {
    const [first, until] = [this.first.value(), this.until.value()];
    if (!this.weekly()) return { dates: first ? [first] : [] };
    return first && until ? weeklyDates(first, until) : { dates: [] };
  });

  private readonly shifted = computed(() => {
    const [range, { blocks }] = [this.range(), this.file()];
    return ('dates' in range ? range.dates : []).map((date) => ({
      date,
      blocks: [],
      problem: undefined,
      ...shiftedTo(blocks, date, this.hotel.zone()),
    }));
  });

  constructor(
    private readonly file: Signal<EventFile>,
    private readonly hotel: Hotel,
    saving: () => boolean,
  ) {
    const date = firstDate(file().blocks);
    this.first = dateField(date && nextWeekly(date, hotel.today()));
    this.copies = previewUntil(saving, () => this.judge());
    this.first.alsoCheck = () => (this.weekly() ? undefined : this.copies()[0]?.problem);
    this.until.alsoCheck = () => {
      const range = this.range();
      return 'problem' in range ? range.problem : undefined;
    };
  }

  fields(): AnyField[] {
    return [this.repeat, this.first, ...(this.weekly() ? [this.until] : [])];
  }

  toggle({ date, wanted }: PlannedCopy): void {
    this.chosen.update((earlier) => new Map([...earlier, [date, !wanted]]));
  }

  private judge(): PlannedCopy[] {
    const { event } = this.file();
    if (!event) return [];
    const { records } = this.hotel.view();
    const isFree = (blocks: PlannedCopy['blocks']) =>
      clashesOf(records, { id: '', status: 'definite', blocks }).length === 0;
    const copies = this.shifted().map((copy) => ({
      ...copy,
      wanted: !copy.problem && (!this.weekly() || (this.chosen().get(copy.date) ?? isFree(copy.blocks))),
    }));
    const clock = { today: this.hotel.today(), zone: this.hotel.zone() };
    const warnings = copyWarnings(records, event, copies, clock);
    return copies.map((copy, index) => ({ ...copy, warnings: warnings[index] ?? [] }));
  }
}
