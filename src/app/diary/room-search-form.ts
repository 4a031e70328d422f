import { computed, signal } from '@angular/core';
import { lastSearchable, rangeProblem, type RoomSearch } from '../../rules/booking/find-room';
import { clockTime, date } from '../../rules/records/field-rules';
import { INPUTS } from '../../rules/records/inputs';
import { addDays, addMonths, FIRST_DATE, readSpan } from '../../rules/time/property-time';
import { countField, requiredField, textField } from '../ui/field';

export const SOON_DAYS = 30;

export const DAY_PARTS = {
  morning: { startTime: '08:00', endTime: '12:00' },
  afternoon: { startTime: '13:00', endTime: '17:00' },
  evening: { startTime: '18:00', endTime: '00:00' },
  allDay: { startTime: '08:00', endTime: '18:00' },
};

/** What is asked of Find a room. Dates and hours each have ready choices, and 'other' for typing them. */
export class RoomSearchForm {
  readonly pax = countField(INPUTS.Event.pax);
  readonly setup = textField(INPUTS.VenueBlock.setupStyle);
  /** 'soon', 'year', 'other', or the first date of a month. */
  readonly dates = requiredField('soon');
  readonly from;
  readonly to;
  readonly weekdays = signal<readonly number[]>([]);
  readonly dayPart = requiredField('allDay');
  readonly start = textField(clockTime, DAY_PARTS.allDay.startTime);
  readonly end = textField(clockTime, DAY_PARTS.allDay.endTime);

  constructor(private readonly today: () => string) {
    this.from = textField(date, today());
    this.to = textField(date, addDays(today(), SOON_DAYS - 1));
    this.to.alsoCheck = () => {
      const range = this.range();
      return range && rangeProblem(range);
    };
    this.end.alsoCheck = () => {
      const hours = this.hours();
      // Without clock changes, only what is wrong on every date is found.
      const span = hours && readSpan({ date: FIRST_DATE, ...hours }, 'UTC');
      return span && 'message' in span ? span.message : undefined;
    };
  }

  private readonly range = computed(() => {
    const [choice, today] = [this.dates.typed(), this.today()];
    if (choice === 'soon') return { from: today, to: addDays(today, SOON_DAYS - 1) };
    if (choice === 'year') return { from: today, to: addDays(lastSearchable(today), -1) };
    if (choice !== 'other') return { from: choice < today ? today : choice, to: addDays(addMonths(choice, 1), -1) };
    const [from, to] = [this.from.value(), this.to.value()];
    return from && to ? { from, to } : undefined;
  });

  readonly hours = computed(() => {
    const part = this.dayPart.typed();
    if (part !== 'other') return DAY_PARTS[part as keyof typeof DAY_PARTS];
    const [startTime, endTime] = [this.start.value(), this.end.value()];
    return startTime && endTime ? { startTime, endTime } : undefined;
  });

  /** Undefined while anything is missing or wrong. */
  readonly search = computed((): RoomSearch | undefined => {
    const [pax, range, hours] = [this.pax.value(), this.range(), this.hours()];
    if (!pax || !range || !hours || this.to.alsoCheck() || this.end.alsoCheck()) return undefined;
    return { pax, setup: this.setup.typed(), weekdays: this.weekdays(), ...range, ...hours };
  });

  toggleWeekday(weekday: number): void {
    this.weekdays.update((days) =>
      days.includes(weekday) ? days.filter((day) => day !== weekday) : [...days, weekday],
    );
  }
}
