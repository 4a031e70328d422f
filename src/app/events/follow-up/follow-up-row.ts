import { ChangeDetectionStrategy, Component, inject, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import type { Row } from '../../../rules/records/records';
import { Connection } from '../../data/connection';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { EventActions } from '../detail/event-actions';
import { followUpSave, NO_FOLLOW_UP } from './follow-up-save';

/** An event's follow-up, at the top of its screen. Nothing shows while it has none. */
@Component({
  selector: 'app-follow-up-row',
  imports: [IonButton, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let form = actions.routed.url + '/follow-up';
    @if (event().followUpDate; as date) {
      <div class="message" [class.caution]="date <= today().date">
        <a [routerLink]="form">
          <b>{{ words.t('sales.followUp.on', { date: date }) }}</b>
          <span class="as-typed">{{ event().followUpNote }}</span>
        </a>
        <ion-button fill="clear" (click)="finish()">{{ words.t('sales.followUp.markDone') }}</ion-button>
      </div>
    } @else if (finished()) {
      <div class="message" role="status">
        <span>{{ words.t('sales.followUp.done') }}</span>
        <ion-button fill="clear" [routerLink]="form">{{ words.t('sales.followUp.next') }}</ion-button>
      </div>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    .message > :first-child {
      flex: 1 1 9rem;
    }
    a {
      display: grid;
      align-content: center;
      min-height: var(--target);
      color: inherit;
      text-decoration: none;
    }
    b {
      font-weight: 600;
      text-decoration: underline;
    }
    a:active {
      opacity: 0.7;
    }
  `,
})
export class FollowUpRow {
  readonly event = input.required<Row<'Event'>>();

  protected readonly words = inject(Language);
  protected readonly actions = inject(EventActions);
  protected readonly today = inject(Hotel).today;
  private readonly connection = inject(Connection);
  protected readonly finished = signal(false);

  protected finish(): Promise<void> {
    return this.actions.attempt.run(async () => {
      await this.connection.save(followUpSave(this.event(), NO_FOLLOW_UP));
      this.finished.set(true);
    });
  }
}
