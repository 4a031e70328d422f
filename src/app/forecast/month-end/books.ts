import { computed, inject, type Signal } from '@angular/core';
import type { Books } from '../../../rules/overview/month-end';
import type { Row } from '../../../rules/records/records';
import { Hotel } from '../../data/hotel';

export interface NamedBooks extends Books {
  venues: readonly Row<'Venue'>[];
  nameOf: (id: string) => string;
}

/** Undefined until the device holds every event. Call it while a component is being constructed. */
export function hotelBooks(): Signal<NamedBooks | undefined> {
  const hotel = inject(Hotel);
  return computed(() => {
    const events = hotel.events();
    return (
      events && {
        events,
        venues: hotel.venues(),
        closures: hotel.closures(),
        currency: hotel.currency(),
        nameOf: (id) => hotel.nameOf(id),
      }
    );
  });
}
