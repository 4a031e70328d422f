import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { type Candidate, candidatesFor, roomsBySize } from '../../rules/booking/find-room';
import { setupsOf } from '../../rules/booking/rooms';
import { nameKey } from '../../rules/records/twins';
import { keysOf } from '../../rules/records/vocabulary';
import { addDays, addMonths, mondayOf } from '../../rules/time/property-time';
import { message } from '../../words/message';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { choicesOf, FieldInput } from '../ui/field-input';
import { Page } from '../ui/page';
import { PagedList } from '../ui/paged-list';
import { daySpan } from './diary-layout';
import { FoundRoom } from './found-room';
import { DAY_PARTS, RoomSearchForm, SOON_DAYS } from './room-search-form';

const MONTHS_OFFERED = 24;

@Component({
  selector: 'app-find-room-page',
  imports: [Page, FieldInput, PagedList, FoundRoom],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './find-room-page.html',
  styleUrl: './find-room-page.css',
})
export class FindRoomPage {
  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  private readonly today = computed(() => this.hotel.today().date);

  protected readonly form = new RoomSearchForm(this.today);

  protected readonly setups = computed(() => {
    const styles = this.hotel.venues().flatMap((venue) => (venue.active ? setupsOf(venue) : []));
    const distinct = [...new Map(styles.map((style) => [nameKey(style), style])).values()];
    return [{ value: '', label: message('diary.find.anySetup') }, ...choicesOf(distinct, (style) => style)];
  });

  protected readonly dates = computed(() => {
    const first = `${this.today().slice(0, 8)}01`;
    const months = Array.from({ length: MONTHS_OFFERED }, (_, index) => addMonths(first, index));
    return [
      { value: 'soon', label: message('diary.find.nextDays', { days: SOON_DAYS }) },
      { value: 'year', label: message('diary.find.nextYear') },
      { value: 'other', label: message('diary.find.otherDates') },
      ...choicesOf(months, (month) => this.words.date(month, 'fullMonthYear')),
    ];
  });

  protected readonly weekdays = computed(() =>
    Array.from({ length: 7 }, (_, index) => this.words.date(addDays(mondayOf(this.today()), index), 'weekday')),
  );

  protected readonly dayParts = choicesOf([...keysOf(DAY_PARTS), 'other' as const], (part) =>
    message(`diary.find.part.${part}`),
  );
  protected readonly hoursHint = computed(() => {
    const hours = this.form.hours();
    if (!hours || this.form.dayPart.typed() === 'other') return '';
    return this.words.t('terms.format.hours', {
      start: this.words.time(hours.startTime),
      end: this.words.time(hours.endTime),
    });
  });

  /** The search, once the device holds every booking that could bear on it. */
  protected readonly judged = computed(() => {
    const [search, zone] = [this.form.search(), this.hotel.zone()];
    const span = search && { start: daySpan(search.from, zone).start, end: daySpan(search.to, zone).end };
    return span && this.hotel.locksIn(span) ? search : undefined;
  });
  protected readonly candidates = computed(() => {
    const search = this.judged();
    return search ? candidatesFor(this.hotel.venues(), search) : [];
  });

  protected readonly outcome = computed(() => {
    const search = this.form.search();
    if (!search) return message(this.form.pax.typed() ? 'diary.find.incomplete' : 'diary.find.prompt');
    if (!this.judged()) return message('shell.loading');
    const rooms = roomsBySize(this.hotel.venues(), search.setup);
    const count = rooms.filter(({ capacity }) => capacity >= search.pax).length;
    const largest = rooms.at(-1);
    if (!largest) return message('diary.empty.heading');
    if (count === 0) return message('diary.find.tooSmall', { capacity: largest.capacity });
    return this.candidates().length > 0 ? message('diary.find.found', { count }) : message('diary.find.noDates');
  });

  protected readonly dateOf = ({ date }: Candidate): string => this.words.date(date, 'full');
}
