import { ChangeDetectionStrategy, Component, computed, inject, input, model } from '@angular/core';
import type { Offers, Picks } from '../../../sheets/read/table';
import { Language } from '../../data/language';

/** Which sheets of a workbook are read, or in which encoding a CSV file is. Most files have no such choice. */
@Component({
  selector: 'app-file-picks',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (hasSheetsToPick()) {
      <fieldset>
        <legend>{{ words.t('admin.import.sheets') }}</legend>
        <div class="columns">
          @for (tab of offers().tabs; track tab.name) {
            <label class="tick">
              <input
                #box
                type="checkbox"
                [checked]="sheets().includes(tab.name)"
                (change)="tick(tab.name, box.checked)"
              />
              {{ tab.hidden ? words.t('admin.import.hiddenSheet', { sheet: tab.name }) : tab.name }}
            </label>
          }
        </div>
      </fieldset>
    }
    @if (offers().encodings[0]; as used) {
      <div>
        <label class="caption" for="encoding">{{ words.t('admin.import.encoding') }}</label>
        <select #select id="encoding" class="input" (change)="picks.set({ encoding: select.value })">
          @for (guess of encodings(); track guess.encoding) {
            <option [value]="guess.encoding" [selected]="guess.encoding === used.encoding">
              {{ guess.sample }} · {{ guess.encoding }}
            </option>
          }
        </select>
      </div>
    }
  `,
  styleUrl: '../ticks.css',
})
export class FilePicks {
  protected readonly words = inject(Language);
  readonly offers = input.required<Offers>();
  /** The sheets that were read, which stand until others are picked. */
  readonly read = input.required<readonly { name: string }[]>();
  readonly picks = model.required<Picks>();

  protected readonly hasSheetsToPick = computed(() => this.offers().tabs.some(({ hidden }, at) => hidden || at > 0));
  protected readonly sheets = computed(() => this.picks().sheets ?? this.read().map(({ name }) => name));
  protected readonly encodings = computed(() =>
    this.offers().encodings.toSorted((a, b) => b.encoding.localeCompare(a.encoding)),
  );

  protected tick(name: string, ticked: boolean): void {
    const others = this.sheets().filter((sheet) => sheet !== name);
    this.picks.set({ sheets: ticked ? [...others, name] : others });
  }
}
