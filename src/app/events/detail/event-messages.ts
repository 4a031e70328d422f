import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { eventWarnings } from '../../../rules/booking/event-warnings';
import { reversionText } from '../../../rules/booking/notices';
import { hasNewCount, lastDispatched } from '../../../rules/orders/orders';
import type { EventFile } from '../../../rules/records/event-file';
import { type Row, sameValue } from '../../../rules/records/records';
import { SaveNotes } from '../../booking/save-notes';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { EventActions } from './event-actions';

/** Any more would push the event itself off a phone's first screen. */
const FIRST_WARNINGS = 3;

/** What whoever opens the event should know first. */
@Component({
  selector: 'app-event-messages',
  imports: [IonButton],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (reversion(); as reverted) {
      <p class="message" [class]="reverted.clashGone ? 'caution' : 'danger'">
        {{ words.say(reverted.text) }}
        @if (reverted.clashGone) {
          <ion-button fill="clear" (click)="actions.changeStatus(event(), 'definite')">
            {{ words.t('events.status.make.definite') }}
          </ion-button>
        }
      </p>
    }
    @if (outdatedOrder(); as order) {
      @if (hasNewCount(order)) {
        <p class="message caution">{{ words.t('counts.order.needsRevision') }}</p>
      } @else {
        <p class="message danger">{{ words.t('events.order.needsRevision') }}</p>
      }
    }
    @for (note of notes(); track $index) {
      <p class="message" role="status">{{ words.say(note) }}</p>
    }
    @for (warning of shown(); track $index) {
      <p class="message caution" role="status">{{ words.say(warning) }}</p>
    }
    @if (warnings().length - shown().length; as rest) {
      <p>
        <ion-button fill="clear" (click)="showsAll.set(true)">
          {{ words.t('events.detail.moreWarnings', { count: rest }) }}
        </ion-button>
      </p>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
  `,
})
export class EventMessages {
  readonly event = input.required<Row<'Event'>>();
  readonly file = input.required<EventFile>();

  protected readonly words = inject(Language);
  protected readonly actions = inject(EventActions);
  private readonly hotel = inject(Hotel);
  private readonly saveNotes = inject(SaveNotes);
  private readonly booking = computed(() => ({ ...this.event(), blocks: this.file().blocks }));

  protected readonly notes = computed(() =>
    this.saveNotes.about(this.event().id).filter((note) => !this.shown().some((warning) => sameValue(warning, note))),
  );

  // It may call the rooms free, so it waits until every other event is known.
  protected readonly reversion = computed(
    () =>
      this.event().reversion &&
      this.hotel.events() &&
      reversionText(this.hotel.view().records, this.booking(), this.hotel.zone()),
  );

  /** The departments are still holding an order that no longer describes the event. */
  protected readonly outdatedOrder = computed(() => {
    const order = lastDispatched(this.file().orders);
    return order?.outdated && !this.actions.closed() && !this.actions.billed() ? order : undefined;
  });
  protected readonly hasNewCount = hasNewCount;

  protected readonly warnings = computed(() =>
    eventWarnings(this.hotel.view().records, this.file(), { today: this.hotel.today(), zone: this.hotel.zone() }),
  );
  protected readonly showsAll = signal(false);
  protected readonly shown = computed(() => this.warnings().slice(0, this.showsAll() ? undefined : FIRST_WARNINGS));
}
