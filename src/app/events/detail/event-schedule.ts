import { afterRenderEffect, ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { currentBill, type EventFile } from '../../../rules/records/event-file';
import type { Row } from '../../../rules/records/records';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { afterPaint } from '../../ui/after-paint';
import { atDesk } from '../../ui/at-desk';
import { functionEntry, lineEntry } from './schedule-entry';
import { scheduleRows } from './schedule-rows';

/** A phone has room for few under the summary. */
const FIRST_ROWS = { phone: 7, desk: 20 };
const ROWS_PER_FRAME = 40;

/** An event's functions and lines. A screenful is drawn at once, and the rest over the next frames. */
@Component({
  selector: 'app-event-schedule',
  imports: [IonButton, RouterLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[class.by-day]': 'file().blocks.length > 1' },
  template: `
    @for (row of shown(); track $index) {
      @switch (row.kind) {
        @case ('section') {
          <div class="heading">
            <h3>{{ words.say(row.text) }}</h3>
            @if (isBilled()) {
              <span class="muted">{{ words.t('bill.detail.asOrdered') }}</span>
            } @else {
              <span class="cluster">
                @for (edit of row.edits; track edit.path) {
                  <ion-button mode="ios" fill="clear" [routerLink]="['/event', event().id, edit.path]">
                    {{ words.say(edit.label) }}
                  </ion-button>
                }
              </span>
            }
          </div>
        }
        @case ('day') {
          <h4>{{ words.say(row.text) }}</h4>
        }
        @case ('empty') {
          <p class="row muted">{{ words.say(row.text) }}</p>
        }
        @default {
          <p class="row" [class]="row.kind">
            <span class="grow">
              <strong>{{ row.title }}</strong>
              <span class="muted">{{ row.about }}</span>
              @if (row.place) {
                <span class="muted">{{ row.place }}</span>
              }
              @if (row.note) {
                <span class="muted as-typed">{{ row.note }}</span>
              }
            </span>
            <span class="amount">{{ row.amount }}</span>
          </p>
        }
      }
    }
  `,
  styleUrl: './section.css',
  styles: `
    .row {
      flex-wrap: wrap;
      row-gap: 0;
    }
    /* Far down a long event, only what is near the screen is laid out, and so has to be taken down on leaving. */
    .row:nth-child(n + 30) {
      content-visibility: auto;
      contain-intrinsic-block-size: auto 2.5rem;
    }
    .cluster {
      row-gap: 0;
    }
    .grow {
      flex-basis: 8rem;
    }
    .amount {
      margin-left: auto;
    }
    .as-typed {
      font-style: italic;
      text-align: left;
    }
    h4 {
      margin: 0.75rem 0 0;
      padding: 0.375rem 0.5rem;
      background: var(--pressed);
      font: 600 1rem var(--serif);
    }
    :host(.by-day) .line {
      padding-left: 1rem;
      font-size: 0.9375rem;
    }
    :host(.by-day) .line strong {
      font-weight: 400;
    }
  `,
})
export class EventSchedule {
  readonly event = input.required<Row<'Event'>>();
  readonly file = input.required<EventFile>();

  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  protected readonly isBilled = computed(() => !!currentBill(this.file()));
  private readonly limit = signal(atDesk()() ? FIRST_ROWS.desk : FIRST_ROWS.phone);
  private readonly rows = computed(() => scheduleRows(this.file()));

  protected readonly shown = computed(() => {
    const [{ records }, speaker] = [this.hotel.view(), this.words.speaker()];
    const within = { event: this.event(), alone: this.file().blocks.length === 1 };
    return this.rows()
      .slice(0, this.limit())
      .map((row) => {
        if (row.kind === 'function') return { kind: row.kind, ...functionEntry(row.block, within, records, speaker) };
        return row.kind === 'line' ? { kind: row.kind, ...lineEntry(row.line, records, speaker) } : row;
      });
  });

  constructor() {
    afterRenderEffect(() => {
      const limit = this.limit();
      if (limit < this.rows().length) afterPaint(() => this.limit.set(limit + ROWS_PER_FRAME));
    });
  }
}
