import { computed, inject } from '@angular/core';
import { ActivatedRoute } from '@angular/router';
import { eventFile } from '../../rules/records/event-file';
import { Hotel } from '../data/hotel';

/** The event that the address names. Call it while a screen is being constructed. */
export function routedEvent() {
  const eventId = inject(ActivatedRoute).snapshot.paramMap.get('eventId') ?? '';
  return { id: eventId, url: `/event/${eventId}`, file: inject(Hotel).file(eventId) };
}

/** The same for a form, whose route opens only on a whole event. A new event's file is empty. */
export function editedEvent() {
  const routed = routedEvent();
  return { ...routed, file: computed(() => routed.file() ?? eventFile([])) };
}
