import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import type { Task } from '../../../rules/overview/to-do';
import { message } from '../../../words/message';
import { Hotel } from '../../data/hotel';
import { Language } from '../../data/language';
import { Page } from '../../ui/page';
import { PagedList } from '../../ui/paged-list';
import { Segments } from '../../ui/segments';
import { ToDo } from './to-do';
import { ToDoRow } from './to-do-row';

@Component({
  selector: 'app-to-do-page',
  imports: [Page, PagedList, Segments, ToDoRow],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <app-page back="/events" [heading]="words.t('sales.toDo.heading')" [loading]="!tasks()">
      <div class="column">
        <app-segments [attr.aria-label]="words.t('terms.field.ownerId')" [choices]="choices" [(value)]="showsAll" />
        <app-paged-list [items]="tasks() ?? []" [firstRows]="8" [query]="showsAll()" [groupOf]="urgencyOf()">
          <ng-template let-task><app-to-do-row [task]="task" [namesOwner]="showsAll()" /></ng-template>
        </app-paged-list>
        @if (tasks()?.length === 0) {
          <p class="empty">{{ words.t(showsAll() ? 'sales.toDo.none' : 'sales.toDo.noneMine') }}</p>
        }
      </div>
    </app-page>
  `,
})
export class ToDoPage {
  protected readonly words = inject(Language);
  private readonly hotel = inject(Hotel);
  private readonly toDo = inject(ToDo);

  protected readonly choices = [
    { value: false, label: message('sales.toDo.mine') },
    { value: true, label: message('sales.toDo.everyones') },
  ];
  protected readonly showsAll = signal(inject(ActivatedRoute).snapshot.queryParamMap.get('whose') === 'all');
  protected readonly tasks = computed(() => (this.showsAll() ? this.toDo.everyones() : this.toDo.mine()));
  protected readonly urgencyOf = computed(() => {
    const [{ date: today }, { t }] = [this.hotel.today(), this.hotel.speaker()];
    return ({ date }: Task) => t(`sales.toDo.${date < today ? 'overdue' : date === today ? 'today' : 'soon'}`);
  });
}
