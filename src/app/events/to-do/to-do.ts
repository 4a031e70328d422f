import { computed, inject, Injectable } from '@angular/core';
import { toDo } from '../../../rules/overview/to-do';
import { Clock } from '../../data/clock';
import { Hotel } from '../../data/hotel';

/** Worked out once, for the line on Events and for the list. Both are undefined until every event is here. */
@Injectable({ providedIn: 'root' })
export class ToDo {
  private readonly hotel = inject(Hotel);
  private readonly now = inject(Clock).ticks;

  readonly everyones = computed(() => {
    const [survey, property] = [this.hotel.survey(), this.hotel.property()];
    const clock = { today: this.hotel.today(), now: this.now().toISOString() };
    return survey && property && toDo(survey, property, clock);
  });
  readonly mine = computed(() => {
    const { id } = this.hotel.me();
    return this.everyones()?.filter(({ event }) => event.ownerId === id);
  });
}
