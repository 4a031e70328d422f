import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { localTimeAt } from '../../rules/time/property-time';
import { message } from '../../words/message';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import type { RefusedSave } from '../data/queued-save';
import { Dialogs } from '../ui/dialogs';
import { Page } from '../ui/page';
import { PagedList } from '../ui/paged-list';

@Component({
  selector: 'app-unsent-page',
  imports: [IonButton, Page, PagedList, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let view = hotel.view();
    <app-page [heading]="words.t('shell.unsent.heading')" back="/" [needsProperty]="false">
      <div class="column">
        @if (view.refused.length > 0) {
          <div class="heading">
            <h2>{{ words.t('shell.unsent.notSaved') }}</h2>
          </div>
          @for (save of view.refused; track save.saveId) {
            <div class="row">
              <div class="grow">
                <strong>{{ words.say(save.title) }}</strong>
                <span class="muted">{{ words.dateTime(localTimeAt(save.savedAt, hotel.zone())) }}</span>
                <p class="message danger">{{ words.say(save.message) }}</p>
                @if (followsOn(save, $index)) {
                  <p>{{ words.t('shell.unsent.followsOn') }}</p>
                }
                @for (detail of save.details; track $index) {
                  <p class="as-typed">{{ words.say(detail) }}</p>
                }
                <div class="answers">
                  @if (eventOf(save); as eventId) {
                    <ion-button fill="clear" [routerLink]="['/event', eventId]">
                      {{ words.t('orders.openEvent') }}
                    </ion-button>
                  }
                  <ion-button fill="clear" (click)="forget(save.saveId)">
                    {{ words.t('terms.button.discard') }}
                  </ion-button>
                </div>
              </div>
            </div>
          }
        }
        <div class="heading">
          <h2>{{ words.t('terms.pendingSync') }}</h2>
          <ion-button fill="clear" (click)="connection.syncNow()">
            {{ words.t('shell.unsent.syncNow') }}
          </ion-button>
        </div>
        @if (connection.offline()) {
          <p class="message caution">
            {{ words.t('shell.unsent.offline') }}
          </p>
        }
        <app-paged-list [items]="view.outbox">
          <ng-template let-save>
            <p class="row">
              <span class="grow">
                <strong>{{ words.say(save.title) }}</strong>
                <span class="muted">{{ words.dateTime(localTimeAt(save.savedAt, hotel.zone())) }}</span>
              </span>
            </p>
          </ng-template>
        </app-paged-list>
        @if (view.outbox.length === 0) {
          <p class="row muted">{{ words.t('shell.unsent.nothing') }}</p>
        }
      </div>
    </app-page>
  `,
  styles: `
    .message {
      margin-block: 0.5rem;
    }
    .heading,
    .row .answers {
      display: flex;
      flex-wrap: wrap;
      gap: 0 0.75rem;
    }
    .as-typed {
      user-select: text;
    }
  `,
})
export class UnsentPage {
  protected readonly words = inject(Language);
  protected readonly hotel = inject(Hotel);
  protected readonly connection = inject(Connection);
  private readonly dialogs = inject(Dialogs);
  protected readonly localTimeAt = localTimeAt;

  /** The server says only that it lacks a record, which puzzles whoever has just made that record. */
  protected followsOn({ changes }: RefusedSave, place: number): boolean {
    const neverMade = this.hotel
      .view()
      .refused.slice(0, place)
      .flatMap((earlier) => earlier.changes.filter(({ version }) => version === 0));
    return changes.some(({ id, fields }) => neverMade.some((made) => [id, fields['eventId']].includes(made.id)));
  }

  protected eventOf({ fileIds }: RefusedSave): string | undefined {
    return this.hotel.eventsSoFar().find(({ id }) => fileIds.includes(id))?.id;
  }

  protected async forget(saveId: string): Promise<void> {
    const question = {
      header: message('shell.unsent.discard'),
      message: message('shell.unsent.onlyCopy'),
      confirm: message('terms.button.discard'),
      decline: message('shell.unsent.keep'),
    };
    if (await this.dialogs.confirm(question)) this.connection.forgetRefused(saveId);
  }
}
