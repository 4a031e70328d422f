import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import type { Topic } from '../../../sheets/read/conventions';
import type { Tick } from '../../../sheets/read/problems';
import { Language } from '../../data/language';
import { PagedList } from '../../ui/paged-list';

/** The rows that can each be answered otherwise than their question was. */
@Component({
  selector: 'app-row-ticks',
  imports: [PagedList],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (rows().length > 0) {
      <fieldset>
        <legend>{{ words.t(topic() === 'clock' ? 'admin.import.evenings' : 'admin.import.newEvents') }}</legend>
        <div class="scroller">
          <app-paged-list [items]="rows()">
            <ng-template let-row>
              <label class="tick">
                <input #box type="checkbox" [checked]="row.ticked" (change)="tick(row, box.checked)" />
                {{ words.say(row.label) }}
              </label>
            </ng-template>
          </app-paged-list>
        </div>
      </fieldset>
    }
  `,
  styleUrl: '../ticks.css',
  styles: `
    /* A long list grows as its end is seen, which would keep the preview below it out of reach. */
    .scroller {
      max-height: 15.5rem;
      overflow-y: auto;
    }
  `,
})
export class RowTicks {
  protected readonly words = inject(Language);
  readonly topic = input.required<Topic>();
  readonly ticks = input.required<Tick[]>();
  readonly changed = output<Tick>();

  protected readonly rows = computed(() => this.ticks().filter(({ topic }) => topic === this.topic()));

  protected tick(row: Tick, ticked: boolean): void {
    this.changed.emit({ ...row, ticked });
  }
}
