import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { CALENDAR_SCOPES, type CalendarScope } from '../../rules/records/calendar-link';
import { mayBook, mayManage } from '../../rules/records/permissions';
import type { PlainKey } from '../../words/catalogue';
import { message, type Words } from '../../words/message';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { Attempt } from '../ui/attempt';
import { Dialogs } from '../ui/dialogs';
import { Page } from '../ui/page';
import { Segments } from '../ui/segments';

/** The server keeps only a hash of the address, so the address is shown just once. */
@Component({
  selector: 'app-calendar-page',
  imports: [IonButton, Page, Segments],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'ion-page' },
  template: `
    <app-page back="/more" [heading]="words.t('calendar.heading')" [problem]="attempt.problem()">
      <div class="column stack">
        @if (linked(); as scope) {
          <p class="message good" role="status">{{ words.t(whatItShows[isBooker() ? scope : 'definite']) }}</p>
        }
        @if (address(); as address) {
          <p>{{ words.t('calendar.secret') }}</p>
          <code>{{ address }}</code>
          <div class="cluster">
            <ion-button (click)="copy(address)">{{ words.t('calendar.copy') }}</ion-button>
            <ion-button fill="outline" [href]="subscription()">{{ words.t('calendar.subscribe') }}</ion-button>
            <span class="muted" role="status">{{ words.say(copying()) }}</span>
          </div>
          <p>{{ words.t('calendar.howTo') }}</p>
        } @else {
          <p>{{ words.t('calendar.about') }}</p>
        }
        <p class="muted">{{ words.t('calendar.slow') }}</p>
        @if (isBooker() && linked() !== undefined && !address()) {
          <div class="heading">
            <h2 id="calendar-scope">{{ words.t('calendar.shows') }}</h2>
          </div>
          <app-segments aria-labelledby="calendar-scope" [choices]="scopes" [(value)]="chosen" />
        }
      </div>
      <div footer class="cluster">
        @if (linked()) {
          <ion-button class="danger" fill="outline" (click)="turnOff()">{{ words.t('calendar.off') }}</ion-button>
          <ion-button class="grow" fill="outline" (click)="replace()">{{ words.t('calendar.replace') }}</ion-button>
        } @else if (linked() === null) {
          <ion-button class="grow" (click)="link()">{{ words.t('calendar.create') }}</ion-button>
        } @else if (attempt.problem()) {
          <ion-button class="grow" (click)="ask()">{{ words.t('terms.button.retry') }}</ion-button>
        }
      </div>
    </app-page>
  `,
  styles: `
    code {
      padding: 0.75rem;
      border: 1px solid var(--edge);
      background: var(--paper);
      font-size: 0.875rem;
      user-select: all;
    }
  `,
})
export class CalendarPage {
  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  private readonly api = inject(Connection).api;
  private readonly dialogs = inject(Dialogs);
  protected readonly attempt = new Attempt();

  protected readonly scopes = CALENDAR_SCOPES.map((value) => ({ value, label: message(`calendar.scope.${value}`) }));
  protected readonly whatItShows = {
    mine: 'calendar.on.mine',
    all: 'calendar.on.all',
    definite: 'calendar.on.definite',
  } as const;
  protected readonly isBooker = computed(() => mayBook(this.hotel.me().role));
  /** Admins and approvers seldom own an event, and would get an empty calendar. */
  protected readonly chosen = signal<CalendarScope>(
    this.isBooker() && !mayManage(this.hotel.me().role) ? 'mine' : 'all',
  );
  /** Null with no link, and undefined until the server has said. */
  protected readonly linked = signal<CalendarScope | null | undefined>(undefined);
  protected readonly address = signal('');
  protected readonly subscription = computed(() => this.address().replace(/^https?:/, 'webcal:'));
  protected readonly copying = signal<Words>('');

  constructor() {
    void this.ask();
  }

  protected ask(): Promise<void> {
    return this.attempt.run(async () => {
      const { scope } = await this.api.calendarStatus();
      this.show(scope);
      if (scope) this.chosen.set(scope);
    });
  }

  protected link(): Promise<void> {
    const scope = this.chosen();
    return this.attempt.run(async () =>
      this.show(scope, await this.api.linkCalendar(scope, this.words.speaker().language)),
    );
  }

  protected async replace(): Promise<void> {
    if (await this.mayEnd('calendar.replaceAsk', 'calendar.replace')) await this.link();
  }

  protected async turnOff(): Promise<void> {
    if (await this.mayEnd('calendar.offAsk', 'calendar.off'))
      await this.attempt.run(async () => this.show((await this.api.unlinkCalendar()).scope));
  }

  /** A page that is served over plain http has no clipboard. */
  protected async copy(address: string): Promise<void> {
    try {
      await navigator.clipboard.writeText(address);
      this.copying.set(message('calendar.copied'));
    } catch {
      this.copying.set(message('calendar.notCopied'));
    }
  }

  private show(scope: CalendarScope | null, address = ''): void {
    this.linked.set(scope);
    this.address.set(address);
    this.copying.set('');
  }

  private mayEnd(header: PlainKey, confirm: PlainKey): Promise<boolean> {
    return this.dialogs.confirm({
      header: message(header),
      message: message('calendar.ends'),
      confirm: message(confirm),
      decline: message('terms.button.cancel'),
    });
  }
}
