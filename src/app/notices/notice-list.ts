import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { type NoticeTab, tabOf } from '../../rules/notices/notice';
import { changeTo } from '../../rules/records/changes';
import { eventFile } from '../../rules/records/event-file';
import { message } from '../../words/message';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { Attempt } from '../ui/attempt';
import { JumpQuestion } from '../ui/jump-question';
import { BlockedBanner } from './blocked-banner';

const SHOWN_AT_FIRST = 2;
const SHOWN_PER_TAP = 20;

/** One tab's notices, but for the orders that its list already shows as waiting. */
@Component({
  selector: 'app-notice-list',
  imports: [IonButton, BlockedBanner, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (notices().length > 0) {
      <section [attr.aria-label]="words.t('notices.heading')">
        @for (notice of shown(); track notice.key) {
          <div class="message" [class]="notice.tone">
            <a [routerLink]="notice.path">
              <span [class.comment]="notice.kind === 'rejected'">{{ words.say(notice.text) }}</span>
            </a>
            <div class="answers">
              @if (notice.clashGone) {
                <ion-button fill="clear" (click)="makeDefinite(notice.eventId)">
                  {{ words.t('notices.makeDefinite') }}
                </ion-button>
              }
              <ion-button fill="clear" (click)="connection.dismiss([notice.key])">
                {{ words.t('terms.button.dismiss') }}
              </ion-button>
            </div>
          </div>
        }
        @if (notices().length > firstCount) {
          <div class="rest">
            @if (notices().length - shown().length; as rest) {
              <ion-button fill="clear" (click)="showMore()">
                {{ words.t('shell.showMore', { rest }) }}
              </ion-button>
            }
            <ion-button class="all" fill="clear" (click)="dismissAll()">{{ words.t('notices.dismissAll') }}</ion-button>
          </div>
        }
        @if (attempt.problem(); as problem) {
          <p class="message danger" role="alert">{{ words.say(problem) }}</p>
        }
      </section>
    }
    @if (tab() === 'approvals') {
      <app-blocked-banner />
    }
  `,
  styleUrl: './notice.css',
  styles: `
    :host,
    section {
      display: grid;
      grid-template-columns: minmax(0, 1fr);
      gap: 0.25rem;
    }
    :host:not(:has(section, .message)) {
      display: none;
    }
    /* A rejection's comment can be long, and the order shows all of it. */
    .comment {
      display: -webkit-box;
      overflow: hidden;
      -webkit-box-orient: vertical;
      -webkit-line-clamp: 8;
    }
    .answers {
      display: flex;
      flex-wrap: wrap;
      justify-content: end;
      column-gap: 0.5rem;
    }
    .rest {
      display: flex;
      flex-wrap: wrap;
    }
    .all {
      margin-left: auto;
    }
  `,
})
export class NoticeList {
  readonly tab = input<NoticeTab>('events');

  protected readonly words = inject(Language);
  protected readonly connection = inject(Connection);
  private readonly hotel = inject(Hotel);
  private readonly jumpQuestion = inject(JumpQuestion);
  protected readonly attempt = new Attempt();
  protected readonly firstCount = SHOWN_AT_FIRST;
  private readonly count = signal(SHOWN_AT_FIRST);

  protected readonly notices = computed(() => {
    const tab = this.tab();
    return this.hotel.notices().filter(({ text, kind }) => text && tabOf(kind) === tab);
  });
  protected readonly shown = computed(() =>
    this.notices()
      .slice(0, this.count())
      .map(({ text = '', ...notice }) => {
        const tone = notice.forInformation ? '' : this.tab() === 'approvals' ? 'danger' : 'caution';
        return { ...notice, text, tone };
      }),
  );

  protected showMore(): void {
    this.count.update((count) => count + SHOWN_PER_TAP);
  }

  protected makeDefinite(eventId: string): Promise<void> {
    return this.attempt.run(async () => {
      await this.connection.store.open(eventId);
      const { event, blocks } = eventFile(this.hotel.view().records.ofEvent(eventId));
      if (!event || !(await this.jumpQuestion.allows({ id: eventId, status: 'definite', blocks }))) return;
      const changes = changeTo('Event', event, { status: 'definite', seenStatus: event.status });
      await this.connection.save({ title: message('notices.makingDefinite', { name: event.name }), changes });
    });
  }

  protected dismissAll(): void {
    this.connection.dismiss(this.notices().map(({ key }) => key));
  }
}
