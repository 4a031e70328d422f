import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { isClosed } from '../../../rules/booking/event-status';
import type { Task } from '../../../rules/overview/to-do';
import { startOfDay } from '../../../rules/time/property-time';
import { formatted, type Message, message } from '../../../words/message';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { DateMark } from '../../ui/date-mark';
import { RowLink } from '../../ui/row-link';
import { datingBlock } from '../../ui/upcoming';

function whatToDo(task: Task, today: string): Message {
  switch (task.kind) {
    case 'option':
      return message(task.date < today ? 'terms.optionExpired' : 'sales.toDo.task.option');
    case 'payment': {
      const { amount } = task.payment;
      const what = amount.startsWith('-') ? 'refund' : 'payment';
      return message(`sales.toDo.task.${what}`, { amount: amount.replace('-', '') });
    }
    case 'order': {
      const state = task.latest?.state;
      return message(`sales.toDo.task.${state === 'submitted' ? 'approval' : state ? 'revision' : 'order'}`);
    }
    default:
      return message(`sales.toDo.task.${task.kind}`);
  }
}

@Component({
  selector: 'app-to-do-row',
  imports: [RowLink, DateMark],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { style: 'display: block' },
  template: `
    @let item = task();
    <a class="row wraps" [appRowLink]="item.path">
      <app-date-mark [instant]="due()" />
      <span class="grow">
        <strong>{{ words.say(what()) }}</strong>
        <span class="name">{{ item.event.name }}</span>
        <span class="muted">{{ words.say(about()) }}</span>
        @if (item.kind === 'followUp' && item.note) {
          <span class="muted note" dir="auto">{{ item.note }}</span>
        }
      </span>
    </a>
  `,
  styles: `
    .name {
      text-align: left;
      unicode-bidi: plaintext;
    }
    .note {
      overflow: hidden;
      font-style: italic;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
  `,
})
export class ToDoRow {
  readonly task = input.required<Task>();
  readonly namesOwner = input.required<boolean>();

  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);

  protected readonly due = computed(() => startOfDay(this.task().date, this.hotel.zone()));
  protected readonly what = computed(() => whatToDo(this.task(), this.hotel.today().date));
  protected readonly about = computed(() => {
    const { blocks, clientName, ownerId, status } = this.task().event;
    const day = formatted('date', datingBlock(blocks, this.hotel.today())?.localStart ?? '');
    const off = isClosed(status) ? message(`terms.status.${status}`) : '';
    return formatted('dots', [off, day, clientName, this.namesOwner() ? this.hotel.nameOf(ownerId) : '']);
  });
}
