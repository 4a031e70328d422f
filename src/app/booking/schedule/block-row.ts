import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { Language } from '../../data/language';
import { anyProblem } from '../draft-list';
import type { BlockDraft } from './block-draft';
import type { ScheduleDraft } from './schedule-draft';

/** One of several functions in brief. A tap opens or closes its inputs. */
@Component({
  selector: 'app-block-row',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <button class="row" type="button" [attr.aria-expanded]="open()" (click)="toggled.emit()">
      <span class="grow">
        <strong>{{ words.say(block().title()) }}</strong>
        &ngsp;
        <span class="muted">{{ about() }}</span>
        @if (!open() && faulty()) {
          <span class="marks">
            <span class="stamp danger">{{ words.t('forms.schedule.faulty') }}</span>
          </span>
        }
      </span>
      &ngsp;
      <span class="row-action">{{ words.t(open() ? 'terms.button.done' : 'terms.button.edit') }}</span>
    </button>
  `,
  styles: `
    .row {
      flex-wrap: wrap;
      row-gap: 0;
      padding-block: 0.25rem;
      border: 0;
    }
    /* Centring it then leaves room for the inputs below. */
    [aria-expanded='true'] {
      scroll-margin-bottom: 60vh;
    }
    .grow {
      flex-basis: 9rem;
    }
  `,
})
export class BlockRow {
  readonly block = input.required<BlockDraft>();
  readonly schedule = input.required<ScheduleDraft>();
  readonly open = input.required<boolean>();
  readonly toggled = output();

  protected readonly words = inject(Language);
  protected readonly faulty = computed(() => anyProblem(this.schedule().fieldsOf(this.block())));
  protected readonly about = computed(() => {
    const block = this.block();
    const [when, pax, lines] = [block.when(), block.pax(), this.schedule().lines.of(block.id).length];
    const [guaranteed, expected] = [block.guaranteed(), pax === null ? '' : this.words.t('terms.pax', { count: pax })];
    return this.words.list(
      [
        when ? this.words.hours(when) : '',
        block.name() && block.venueName(),
        block.fields.setupStyle.typed().trim(),
        guaranteed === null ? expected : this.words.t('counts.guaranteedFigure', { figure: guaranteed }),
        lines === 0 ? '' : this.words.t('forms.schedule.lines', { count: lines }),
      ],
      'dots',
    );
  });
}
