import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { Language } from '../../data/language';
import { RowLink } from '../../ui/row-link';
import { ToDo } from './to-do';

/** Someone who owns nothing that is due, as a director may, still has a way to everyone's list. */
@Component({
  selector: 'app-to-do-line',
  imports: [RowLink],
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { '[style.display]': 'everyones() > 0 ? "block" : "none"' },
  template: `
    <a class="row wraps" [appRowLink]="mine() > 0 ? '/to-do' : '/to-do?whose=all'">
      <strong class="grow">{{ words.t('sales.toDo.heading') }}</strong>
      @if (mine() > 0) {
        <span class="stamp caution">{{ words.t('sales.toDo.due', { count: mine() }) }}</span>
      } @else {
        <span class="muted">{{ words.t('sales.toDo.colleagues', { count: everyones() }) }}</span>
      }
    </a>
  `,
  styles: `
    .row {
      margin-top: -0.5rem;
      border-color: var(--ink);
    }
    .row strong {
      font: 600 1.125rem var(--serif);
    }
  `,
})
export class ToDoLine {
  protected readonly words = inject(Language);
  private readonly toDo = inject(ToDo);
  protected readonly mine = computed(() => this.toDo.mine()?.length ?? 0);
  protected readonly everyones = computed(() => this.toDo.everyones()?.length ?? 0);
}
