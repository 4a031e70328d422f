import { ChangeDetectionStrategy, Component, computed, ElementRef, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { type Counts, headCount } from '../../../rules/booking/functions';
import type { EventFile } from '../../../rules/records/event-file';
import { clockOf } from '../../../rules/time/property-time';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { afterPaint } from '../../ui/after-paint';
import { FieldInput } from '../../ui/field-input';
import type { Batch } from './batch';
import { MENU_CATEGORY_CHOICES } from './line-draft';
import { placeKeeper } from './place-keeper';

/** Asks which of an event's functions an item is for. */
@Component({
  selector: 'app-batch-panel',
  imports: [IonButton, FieldInput],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack', role: 'group', '[attr.aria-label]': "words.t('forms.line.which')" },
  template: `
    @let fields = batch().pattern.fields;
    @let timed = !batch().pattern.hasComponents();
    <div #shared class="pair" (input)="keepInPlace(shared)">
      @if (fields.customName) {
        <app-field class="whole" [label]="words.t('terms.field.customName')" [field]="fields.customName" />
        <app-field kind="amount" [label]="words.t('terms.field.unitPrice')" [field]="fields.unitPrice" />
      }
      @if (fields.category && fields.perPerson) {
        <app-field
          kind="select"
          [label]="words.t('terms.field.category')"
          [field]="fields.category"
          [choices]="categories"
        />
        <app-field class="whole" kind="flag" [label]="words.t('terms.field.perPerson')" [field]="fields.perPerson" />
      } @else if (fields.customName && fields.department) {
        <app-field
          kind="select"
          [label]="words.t('terms.field.department')"
          [field]="fields.department"
          [choices]="batch().pattern.departments()"
        />
      }
      @if (timed) {
        <app-field
          class="whole"
          kind="time"
          [label]="words.t('terms.field.time')"
          [field]="fields.time"
          [hint]="words.t('forms.line.nextTime')"
        />
      }
    </div>
    <div>
      <h3>{{ words.t('forms.line.which') }}</h3>
      <p class="muted">{{ words.t('forms.line.tick') }}</p>
      @for (option of options(); track option.blockId) {
        @if (option.day && option.day !== options()[$index - 1]?.day) {
          <p class="day" aria-hidden="true">{{ option.day }}</p>
        }
        @let has = earlier().get(option.blockId);
        <label #row class="row">
          <input
            type="checkbox"
            [checked]="!!batch().lineFor(option.blockId)"
            [attr.aria-label]="words.list([option.day, option.title, option.about], 'dots')"
            [attr.aria-describedby]="has ? 'has-' + option.blockId : null"
            (change)="tick(option.blockId, row, $event)"
          />
          <span class="grow">
            <strong>{{ option.title }}</strong>
            <span class="muted">{{ option.about }}</span>
            @if (has) {
              <span class="marks" [id]="'has-' + option.blockId">
                <span class="stamp good">{{ words.t('forms.line.hasIt') }}</span>
                &ngsp;
                <span class="muted">{{ words.list(has, 'commas') }}</span>
              </span>
            }
          </span>
        </label>
        @if (timed && batch().timeFor(option.blockId); as time) {
          <app-field
            class="own"
            kind="time"
            [label]="words.t('forms.block.timeOf', { item: option.title })"
            [field]="time"
          />
        }
      }
    </div>
    <ion-button fill="outline" (click)="done.emit()">{{ words.t('terms.button.done') }}</ion-button>
  `,
  styleUrl: '../wide-selects.css',
  styles: `
    :host {
      margin: 0.5rem 0 0.5rem calc(-0.5rem - 3px);
      padding-left: 0.5rem;
      scroll-margin-top: 6rem;
      border-left: 3px solid var(--ink);
    }
    h3 {
      font-size: 1rem;
    }
    .day {
      margin-top: 0.75rem;
      border-bottom: 1px solid var(--ink);
      font-weight: 600;
    }
    .row {
      padding-block: 0.25rem;

      &:has(+ .own) {
        border-bottom: 0;
      }
    }
    .own {
      padding: 0 0 0.625rem 2rem;
      border-bottom: 1px solid var(--hairline);
    }
  `,
})
export class BatchPanel {
  readonly batch = input.required<Batch>();
  readonly file = input.required<EventFile>();
  readonly toggled = output<string | null>();
  readonly done = output();

  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  protected readonly categories = MENU_CATEGORY_CHOICES;
  protected readonly keepInPlace = placeKeeper();

  protected readonly options = computed(() => {
    const { words } = this;
    const { event, blocks } = this.file();
    const paxOf = (block?: Counts) => (event ? words.t('terms.pax', { count: headCount(block, event) }) : '');
    const functions = blocks.map((block) => {
      const venue = this.hotel.nameOf(block.venueId);
      return {
        blockId: block.id,
        day: words.date(clockOf(block.localStart).date),
        title: block.name || venue,
        about: words.list([words.hours(block), block.name && venue, paxOf(block)], 'dots'),
      };
    });
    return [{ blockId: null, day: '', title: words.t('terms.wholeEvent'), about: paxOf() }, ...functions];
  });

  /** The times at which each function has the item already. A line without one gives an empty text. */
  protected readonly earlier = computed(() => {
    const times = new Map<string | null, string[]>();
    for (const line of this.batch().earlierLines()) {
      const blockId = line.block()?.id ?? null;
      times.set(blockId, [...(times.get(blockId) ?? []), this.words.time(line.fields.time.value() ?? '')]);
    }
    return times;
  });

  constructor() {
    const panel = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    afterPaint(() => panel.scrollIntoView({ block: 'nearest' }));
  }

  protected tick(blockId: string | null, row: HTMLElement, { target }: Event): void {
    this.keepInPlace(row);
    this.toggled.emit(blockId);
    // A limit may have kept the line from being added.
    (target as HTMLInputElement).checked = !!this.batch().lineFor(blockId);
  }
}
