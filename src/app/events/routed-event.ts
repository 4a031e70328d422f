import { inject } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { Hotel } from '../data/hotel';

/** The event that the address names. Call it while a screen is being constructed. */
export function routedEvent() {
  const eventId = inject(ActivatedRoute).snapshot.paramMap.get('eventId') ?? '';
  return { id: eventId, url: `/event/${eventId}`, file: inject(Hotel).file(eventId) };
}
