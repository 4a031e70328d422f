import { ChangeDetectionStrategy, Component, computed, inject, input, linkedSignal } from '@angular/core';
import { keysOf } from '../../../rules/records/vocabulary';
import type { Entry } from '../../../sheets/import/plan';
import type { Preview } from '../../../sheets/import/preview';
import { placeName } from '../../../sheets/read/places';
import { describeProblem } from '../../../sheets/read/problems';
import { message } from '../../../words/message';
import { Language } from '../../data/language';
import { PagedList } from '../../ui/paged-list';
import { Segments } from '../../ui/segments';

/** The preview's lists, one at a time, starting with the one that matters most. */
@Component({
  selector: 'app-preview-view',
  imports: [PagedList, Segments],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { class: 'stack' },
  template: `
    @for (note of preview().notes; track $index) {
      <p class="message">{{ words.say(note) }}</p>
    }
    @if (tabs().length > 1) {
      <app-segments [attr.aria-label]="words.t('admin.import.preview')" [choices]="tabs()" [(value)]="tab" />
    } @else if (tabs()[0]; as only) {
      <h2 class="divider">{{ words.say(only.label) }}</h2>
    }
    @let shown = tab();
    @if (shown === 'problems' || shown === 'demoted') {
      <app-paged-list [items]="lists()[shown]" [query]="shown">
        <ng-template let-problem>
          <p class="message finding" [class]="shown === 'problems' ? 'danger' : 'caution'">
            {{ words.say(describe(problem)) }}
          </p>
        </ng-template>
      </app-paged-list>
    } @else if (shown) {
      <app-paged-list [items]="lists()[shown]" [query]="shown">
        <ng-template let-entry>
          <div class="row">
            <span class="grow">
              <span class="name">
                <strong>{{ entry.name }}</strong>
                <span class="stamp">{{ words.t('admin.import.row', { row: placeName(entry) }) }}</span>
              </span>
              @for (line of entry.details; track $index) {
                <span class="muted">{{ words.say(line) }}</span>
              }
            </span>
          </div>
        </ng-template>
      </app-paged-list>
    }
  `,
  styles: `
    .finding {
      margin-bottom: 0.375rem;
    }

    .row .name {
      display: flex;
      flex-wrap: wrap;
      align-items: baseline;
      justify-content: space-between;
      column-gap: 0.75rem;
    }
  `,
})
export class PreviewView {
  protected readonly words = inject(Language);
  readonly preview = input.required<Preview>();

  protected readonly describe = describeProblem;
  protected readonly placeName = placeName;
  protected readonly lists = computed(() => {
    const { problems, demoted, entries } = this.preview();
    const to = (outcome: Entry['outcome']) => entries.filter((entry) => entry.outcome === outcome && !entry.differs);
    const differs = entries.filter((entry) => entry.differs);
    return { problems, demoted, differs, add: to('add'), update: to('update'), skip: to('skip') };
  });
  protected readonly tabs = computed(() =>
    keysOf(this.lists())
      .map((value) => ({ value, rows: this.lists()[value].length }))
      .filter(({ rows }) => rows > 0)
      .map(({ value, rows }) => ({ value, label: message(`admin.import.list.${value}`, { rows }) })),
  );
  protected readonly tab = linkedSignal(() => this.tabs()[0]?.value);
}
