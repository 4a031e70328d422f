import { ChangeDetectionStrategy, Component, computed, inject, input, model } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { IonButton } from '@ionic/angular/ion-button';
import { switchMap } from 'rxjs';
import { descriptionsIn } from '../../rules/orders/dishes';
import type { EventFile } from '../../rules/records/event-file';
import { sameItems } from '../../rules/records/records';
import { addDays, localTimeAt, mondayOf, startOfDay } from '../../rules/time/property-time';
import { message, type Words } from '../../words/message';
import type { Speaker } from '../../words/speaker';
import { Clock } from '../data/clock';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { Language } from '../data/language';
import { problemOf } from '../data/problems';
import { Attempt } from '../ui/attempt';
import { Segments } from '../ui/segments';
import { daySheet, type DaySheetRequest, fileNameOf, onDaySheet } from './day-sheet';
import { readingDepartment } from './order-lists';
import { shareSheet } from './share-sheet';
import { SheetView } from './sheet-view';
import { orderSheetsOn, ordersOn } from './week-orders';

@Component({
  selector: 'app-day-sheet',
  imports: [IonButton, Segments, SheetView],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    <div class="cluster">
      <app-segments
        class="spans"
        [attr.aria-label]="words.t('orders.daySheet.shows')"
        [choices]="spans"
        [(value)]="span"
      />
      <ion-button fill="outline" [disabled]="!sheet()" (click)="share()">
        {{ words.t('terms.button.sharePdf') }}
      </ion-button>
      @if (hasOrders()) {
        <ion-button fill="outline" (click)="shareOrders()">{{ words.t('orders.daySheet.shareOrders') }}</ion-button>
      }
    </div>
    @if (attempt.problem() || read()?.problem; as problem) {
      <p class="message danger" role="alert">{{ words.say(problem) }}</p>
    }
    @if (sheet(); as sheet) {
      <app-sheet-view [sheet]="sheet" />
    } @else if (!read()?.problem) {
      <p class="empty">{{ words.t('shell.loading') }}</p>
    }
  `,
  styles: `
    .spans {
      flex: 1000 1 auto;
    }
    ion-button {
      flex: auto;
    }
  `,
})
export class DaySheetView {
  readonly date = input.required<string>();
  readonly span = model<'day' | 'week'>('day');

  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  private readonly connection = inject(Connection);
  private readonly clock = inject(Clock);
  protected readonly attempt = new Attempt();
  protected readonly spans = (['day', 'week'] as const).map((value) => ({
    value,
    label: message(`orders.daySheet.${value}`),
  }));

  private readonly department = computed(() => readingDepartment(this.hotel.me()));
  private readonly first = computed(() => (this.span() === 'day' ? this.date() : mondayOf(this.date())));
  private readonly dates = computed(() =>
    Array.from({ length: this.span() === 'day' ? 1 : 7 }, (_, days) => addDays(this.first(), days)),
  );

  /** An event's summary is replaced whenever its file changes, so the files are read again only then. */
  private readonly summaries = computed(
    () => {
      const [zone, forOperations] = [this.hotel.zone(), this.department() !== undefined];
      const days = {
        start: startOfDay(this.first(), zone),
        end: startOfDay(addDays(this.first(), this.dates().length), zone),
      };
      return this.hotel.summariesAround(days)?.filter(onDaySheet(days, forOperations));
    },
    { equal: (was, is) => (was && is ? sameItems(was, is) : was === is) },
  );

  protected readonly read = toSignal(
    toObservable(computed(() => ({ dates: this.dates(), summaries: this.summaries() }))).pipe(
      switchMap(async ({ dates, summaries }): Promise<{ dates: string[]; files?: EventFile[]; problem?: Words }> => {
        try {
          return { dates, files: summaries && (await this.connection.store.filesOf(summaries.map(({ id }) => id))) };
        } catch (error) {
          return { dates, problem: problemOf(error, message('orders.daySheet.unreadable')) };
        }
      }),
    ),
  );

  protected readonly sheet = computed(() => {
    const request = this.requestNow();
    return request && daySheet(request, this.words.speaker());
  });
  protected readonly hasOrders = computed(() => {
    const { dates = [], files = [] } = this.read() ?? {};
    return !this.department() && ordersOn(dates, files).length > 0;
  });

  protected share(): Promise<void> {
    return this.shareWith((request, speaker) => shareSheet(daySheet(request, speaker), speaker));
  }

  /** The sheet goes first, since it also lists the events that have no order. */
  protected shareOrders(): Promise<void> {
    return this.shareWith((request, speaker) => {
      const fileName = fileNameOf(speaker.t('terms.entities.EventOrder'), request.dates);
      return shareSheet({ ...daySheet(request, speaker), fileName }, speaker, orderSheetsOn(request, speaker));
    });
  }

  private shareWith(share: (request: DaySheetRequest, speaker: Speaker) => Promise<void>): Promise<void> {
    return this.attempt.run(async () => {
      const request = this.requestNow();
      if (request) await share(request, this.words.speaker());
    }, message('orders.shareFailed'));
  }

  private requestNow(): DaySheetRequest | undefined {
    const { hotel } = this;
    const { dates, files } = this.read() ?? {};
    if (!dates || !files) return undefined;
    return {
      dates,
      files,
      department: this.department(),
      ordersFrom: hotel.ordersFrom(),
      hotelName: hotel.property()?.name ?? '',
      now: localTimeAt(this.clock.now().toISOString(), hotel.zone()),
      descriptionOf: descriptionsIn(hotel.view().catalogue),
      nameOf: (id) => hotel.nameOf(id),
      isPending: (id) => hotel.isPending(id),
    };
  }
}
