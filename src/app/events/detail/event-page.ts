import { ChangeDetectionStrategy, Component, inject, viewChild } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { SaveNotes } from '../../booking/save-notes';
import { Language } from '../../data/language';
import { atDesk } from '../../ui/at-desk';
import { EventStamps } from '../../ui/event-stamps';
import { hasBeenPainted } from '../../ui/first-paint';
import { NotHeld } from '../../ui/not-held';
import { Page } from '../../ui/page';
import { FollowUpRow } from '../follow-up/follow-up-row';
import { EventActions } from './event-actions';
import { EventFinalBill } from './event-final-bill';
import { EventMessages } from './event-messages';
import { EventOrders } from './event-orders';
import { EventPayments } from './event-payments';
import { EventRevenue } from './event-revenue';
import { EventSchedule } from './event-schedule';
import { EventSummary } from './event-summary';

@Component({
  selector: 'app-event-page',
  imports: [
    IonButton,
    Page,
    RouterLink,
    NotHeld,
    EventStamps,
    EventMessages,
    FollowUpRow,
    EventSummary,
    EventSchedule,
    EventRevenue,
    EventFinalBill,
    EventPayments,
    EventOrders,
  ],
  providers: [EventActions],
  changeDetection: ChangeDetectionStrategy.OnPush,
  templateUrl: './event-page.html',
  styles: `
    .sections,
    .sections > div {
      display: grid;
      grid-template-columns: minmax(0, 1fr);
      gap: 1.25rem 3rem;
      align-content: start;
      align-items: start;
    }
    .sections {
      margin-top: 1rem;
    }
    ion-button {
      flex: 9 1 auto;
    }
    ion-button[fill='outline'] {
      flex-grow: 1;
    }
    @media (min-width: 64rem) {
      .sections {
        grid-template: auto 1fr / minmax(0, 2fr) minmax(0, 3fr);
      }
      app-event-schedule {
        grid-area: 1 / 2 / span 2;
      }
      [footer] {
        justify-self: end;
        min-width: 30rem;
      }
    }
  `,
})
export class EventPage {
  protected readonly words = inject(Language);
  protected readonly actions = inject(EventActions);
  private readonly saveNotes = inject(SaveNotes);
  private readonly page = viewChild(Page);
  protected readonly atDesk = atDesk();
  protected readonly painted = hasBeenPainted();

  /** What a form's save had to tell is at the top. */
  ionViewWillEnter(): void {
    if (this.saveNotes.about(this.actions.routed.id).length > 0) this.page()?.scrollToTop();
  }

  ionViewDidLeave(): void {
    this.saveNotes.forget(this.actions.routed.id);
    this.actions.attempt.problem.set('');
  }
}
