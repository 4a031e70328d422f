import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  output,
  signal,
} from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { isOnConsumption } from '../../../rules/billing/billed-quantity';
import { expectedCount } from '../../../rules/booking/functions';
import { lineName } from '../../../rules/records/record-source';
import type { Line, Row } from '../../../rules/records/records';
import { message } from '../../../words/message';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { afterPaint } from '../../ui/after-paint';
import { FieldInput } from '../../ui/field-input';
import { billedCounts } from './bill-sheet';
import type { ClosingDraft } from './closing-draft';
import { type ClosingRow, closingRows } from './closing-rows';

const FIRST_ROWS = 7;
const ROWS_PER_FRAME = 12;

/** Each function's actual count, and the quantities that need a look. A screenful is drawn at once, and the rest once `mayGrow`. */
@Component({
  selector: 'app-closing-counts',
  imports: [IonButton, FieldInput],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @for (row of shown(); track row.id) {
      @if (row.input; as input) {
        <div class="row" role="group" [class]="row.kind" [attr.aria-label]="row.title">
          <span class="grow">
            <strong>{{ row.title }}</strong>
            @for (about of row.about; track $index) {
              <span class="muted">{{ about }}</span>
            }
            @if (row.verdict; as verdict) {
              <span class="marks">
                <span class="stamp" [class]="verdict.rose ? 'good' : 'caution'">{{ words.say(verdict.text) }}</span>
              </span>
            }
          </span>
          <app-field kind="count" [label]="input.label" [field]="input.field" />
        </div>
      } @else {
        <h3 class="divider">{{ row.title }}</h3>
      }
    }
    @if (isWhole() && hidesLines()) {
      <ion-button mode="ios" fill="clear" (click)="showsAll.set(true)">{{ words.t('bill.close.allLines') }}</ion-button>
    }
  `,
  styles: `
    .row {
      flex-wrap: wrap;
      align-items: start;
    }
    .grow {
      min-width: 9rem;
    }
    app-field {
      width: 6.5rem;
    }
    .function strong {
      font: 600 1.125rem var(--serif);
    }
    .line {
      padding-left: 1rem;
    }
    .stamp {
      white-space: normal;
    }
  `,
})
export class ClosingCounts {
  readonly draft = input.required<ClosingDraft>();
  readonly mayGrow = input.required<boolean>();
  readonly drawn = output();

  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  protected readonly showsAll = signal(false);
  private readonly limit = signal(FIRST_ROWS);

  private readonly rows = computed(() => {
    const draft = this.draft();
    return closingRows(draft.file(), (line) => this.showsAll() || draft.wasTypedIn(line));
  });
  protected readonly isWhole = computed(() => this.limit() >= this.rows().length);
  protected readonly hidesLines = computed(() => {
    const { menu, requirements } = this.draft().file();
    return this.rows().filter(({ kind }) => kind === 'line').length < menu.length + requirements.length;
  });
  protected readonly shown = computed(() =>
    this.rows()
      .slice(0, this.limit())
      .map((row) => ({ id: row.id, kind: row.kind, verdict: 'verdict' in row && row.verdict, ...this.entryOf(row) })),
  );

  constructor() {
    afterRenderEffect(() => {
      const limit = this.limit();
      if (this.isWhole()) this.drawn.emit();
      else if (this.mayGrow()) afterPaint(() => this.limit.update((rows) => Math.max(rows, limit + ROWS_PER_FRAME)));
    });
  }

  /** So that a field with a problem is there to be gone to. */
  drawAll(): void {
    this.limit.set(Infinity);
  }

  private entryOf(row: ClosingRow) {
    if (row.kind === 'wholeEvent') return { title: this.words.t('terms.wholeEvent'), about: [], input: undefined };
    return row.kind === 'function' ? this.functionEntry(row.block) : this.lineEntry(row.line);
  }

  private functionEntry(block: Row<'VenueBlock'>) {
    const expected = expectedCount(block, this.draft().file().event);
    return {
      title: block.name || this.hotel.nameOf(block.venueId),
      about: [this.words.span(block), this.words.say(billedCounts({ ...block, expected, actual: null }))],
      input: { label: message('bill.close.actual'), field: this.draft().actual(block) },
    };
  }

  private lineEntry(line: Line) {
    const consumed = isOnConsumption(line);
    const priced = { quantity: line.quantity, price: line.unitPrice };
    return {
      title: lineName(this.hotel.view().records, line),
      about: [this.words.t(consumed ? 'bill.close.estimated' : 'bill.close.ordered', priced)],
      input: {
        label: message(consumed ? 'bill.close.consumed' : 'bill.close.billed'),
        field: this.draft().quantity(line),
      },
    };
  }
}
