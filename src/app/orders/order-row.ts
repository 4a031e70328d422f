import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { BriefBlock } from '../../rules/orders/order-brief';
import { NUMBER_PENDING } from '../../rules/orders/orders';
import { mayAcknowledge } from '../../rules/records/permissions';
import { localTimeAt } from '../../rules/time/property-time';
import { formatted, type Message, message } from '../../words/message';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { countsInWords } from '../ui/count-words';
import { DateMark } from '../ui/date-mark';
import { OrderStamps } from '../ui/order-stamps';
import { type InboxEntry, laterDates } from './inbox';
import { dutyOf, newDatesInWords } from './order-caution';
import { readingDepartment } from './order-lists';
import { datesInWords, departmentList } from './sheet';

@Component({
  selector: 'app-order-row',
  imports: [RouterLink, DateMark, OrderStamps],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let brief = entry().order;
    <a class="row" [routerLink]="['/order', brief.eventId, brief.id]">
      @if (dated() && entry().block; as block) {
        <app-date-mark [instant]="block.start" />
      } @else {
        <b class="time">{{ time() }}</b>
      }
      <span class="grow">
        <strong>{{ brief.eventName }}</strong>
        <span class="where">{{ where() }}</span>
        @if (later(); as functions) {
          <span class="muted">{{ functions }}</span>
        }
        @if (recounted(); as functions) {
          <b class="where">{{ functions }}</b>
        }
        @if (continues(); as days) {
          <span class="muted">{{ days }}</span>
        }
        @if (newDates(); as dates) {
          <b class="where">{{ dates }}</b>
        }
        @if (onOrder(); as facts) {
          <span class="muted">{{ facts }}</span>
        }
        @if (!forOperations()) {
          <span class="muted">{{ edition() }}</span>
        }
        <span class="muted marks">
          @if (option(); as status) {
            <span class="stamp caution">{{ status }}</span>
          }
          <app-order-stamps [orderId]="brief.id" [state]="brief.state" [reworded]="inboxStamp()" />
          @if (forOperations() && brief.state === 'outdated' && brief.carryOn) {
            <span class="stamp plain">{{ words.t('orders.inbox.carryOn') }}</span>
          }
          {{ remark() }}
        </span>
      </span>
    </a>
  `,
  styles: `
    :host {
      display: block;
      container-type: inline-size;
    }
    .time {
      flex: none;
      width: 3.75rem;
      font: 600 1.125rem/1.15 var(--serif);
      text-align: center;
    }
    .where {
      font-size: 0.875rem;
    }
    /* At a large text size, the words go under the time. */
    @container (width < 15rem) {
      .row {
        flex-direction: column;
        align-items: start;
        gap: 0;
      }
      .row::after {
        content: none;
      }
      .time {
        width: auto;
      }
    }
  `,
})
export class OrderRow {
  readonly entry = input.required<InboxEntry>();
  /** For a row that no heading dates. */
  readonly dated = input(false);

  private readonly hotel = inject(Hotel);
  protected readonly words = inject(Language);
  protected readonly forOperations = computed(() => mayAcknowledge(this.hotel.me().role));

  protected readonly time = computed(() => {
    const { block } = this.entry();
    return block ? this.words.time(localTimeAt(block.start, this.hotel.zone())) : '';
  });
  protected readonly where = computed(() => {
    const { block } = this.entry();
    const pax = this.countsOf(block);
    return this.words.list([this.dated() ? this.time() : '', block?.name ?? '', block?.venueName ?? '', pax], 'dots');
  });
  /** The rest of that day, or a morning's meeting would hide the evening's dinner. */
  protected readonly later = computed(() => {
    const { order, block, date } = this.entry();
    if (!block || this.dated()) return '';
    const blocks = order.present ?? order.blocks;
    const functions = blocks.slice(blocks.indexOf(block) + 1).flatMap(({ start, name, venueName }) => {
      const time = localTimeAt(start, this.hotel.zone());
      return time.startsWith(date) ? message('orders.inbox.function', { time, name: name ?? venueName }) : [];
    });
    const few = functions.length > 4 ? [...functions.slice(0, 2), '…', ...functions.slice(-1)] : functions;
    return few.length > 0 ? this.words.t('orders.inbox.later', { functions: few }) : '';
  });
  /** The new counts of functions other than the row's own. A congress's are in its order. */
  protected readonly recounted = computed(() => {
    const { order, block } = this.entry();
    if (order.state !== 'newCount') return '';
    const functions = (order.present ?? [])
      .filter((other) => other !== block && other.ordered)
      .map((other) => formatted('dots', [other.name ?? other.venueName, this.countsOf(other)]));
    return this.words.list(functions.length > 2 ? [...functions.slice(0, 2), '…'] : functions, 'commas');
  });
  protected readonly continues = computed(() => {
    const dates = this.dated() ? [] : laterDates(this.entry(), this.hotel.zone());
    if (dates.length === 0) return '';
    return this.words.t('orders.inbox.continues', { dates: datesInWords(dates, this.words.speaker(), 'day') });
  });
  /** What the order says of this function, where the event no longer agrees. */
  protected readonly onOrder = computed(() => {
    const { block } = this.entry();
    if (!block?.ordered) return block?.ordered === null ? this.words.t('orders.daySheet.awaiting') : '';
    const now = this.factsOf(block);
    const facts = this.factsOf(block.ordered).filter((fact, index) => fact !== now[index]);
    return facts.length > 0 ? this.words.t('orders.onOrder', { facts }) : '';
  });
  protected readonly option = computed(() => {
    const { option, state } = this.entry().order;
    return option && state !== 'cancelled' && this.forOperations() ? this.words.t(`terms.status.${option}`) : '';
  });
  protected readonly newDates = computed(() => {
    const { newDates, fewerDates = false, state } = this.entry().order;
    return newDates && state !== 'cancelled' ? newDatesInWords(newDates, fewerDates, this.words.speaker()) : '';
  });

  protected readonly inboxStamp = computed(() => {
    const [{ department }, { state, awaited, departments, carryOn }] = [this.hotel.me(), this.entry().order];
    if (!this.forOperations() || state === 'cancelled' || state === 'newCount') return undefined;
    if (!carryOn) return { text: message('orders.inbox.outdated'), tone: 'danger' };
    const allIn = state === 'acknowledged' && departments.includes(department);
    return allIn ? undefined : dutyOf(department, { departments, awaited });
  });

  protected readonly edition = computed(() => {
    const { number, revision } = this.entry().order;
    return this.words.list([number ?? NUMBER_PENDING, message('rules.order.unnumbered', { revision })], 'dots');
  });
  protected readonly remark = computed(() => {
    const [{ t, list }, { state, carryOn, awaited, submittedBy, comment, revision }] = [this.words, this.entry().order];
    if (this.forOperations()) return t('rules.order.unnumbered', { revision });
    if (state === 'submitted') return t('orders.submittedBy', { name: this.hotel.nameOf(submittedBy) });
    if (state === 'rejected') return list([comment ?? '']);
    return carryOn && awaited.length > 0 ? t('orders.waitingFor', { departments: departmentList(awaited) }) : '';
  });

  private factsOf(block: BriefBlock): string[] {
    const start = localTimeAt(block.start, this.hotel.zone());
    const facts = [formatted('day', start), formatted('time', start), block.venueName, this.countsOf(block)];
    return facts.map((fact) => this.words.say(fact));
  }

  private countsOf(block: BriefBlock | undefined): Message {
    return block?.counts
      ? countsInWords(block.counts, readingDepartment(this.hotel.me()))
      : message('terms.pax', { count: block?.pax ?? this.entry().order.pax });
  }
}
