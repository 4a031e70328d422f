import { inject, Injectable, signal } from '@angular/core';
import { eventFile } from '../../rules/records/event-file';
import { sameValue } from '../../rules/records/records';
import type { Words } from '../../words/message';
import { Hotel } from '../data/hotel';

interface Told {
  eventId: string;
  notes: Words[];
  areTrue: () => boolean;
}

/** Carries what a save had to tell from a form to the event's screen, for as long as it stays true. */
@Injectable({ providedIn: 'root' })
export class SaveNotes {
  private readonly hotel = inject(Hotel);
  private readonly latest = signal<Told | undefined>(undefined);

  /** `facts` reads what the notes speak of. They go when it changes, as it does if the server refuses the save. */
  tell(eventId: string, notes: Words[], facts: () => unknown = () => this.countsAndTimesOf(eventId)): void {
    const told = facts();
    this.latest.set({ eventId, notes, areTrue: () => sameValue(facts(), told) });
  }

  about(eventId: string): Words[] {
    const latest = this.latest();
    return latest?.eventId === eventId && latest.areTrue() ? latest.notes : [];
  }

  forget(eventId: string): void {
    if (this.latest()?.eventId === eventId) this.latest.set(undefined);
  }

  private countsAndTimesOf(eventId: string) {
    const { event, blocks, menu, requirements } = eventFile(this.hotel.recordsOf(eventId) ?? []);
    return [
      event?.pax,
      blocks.map(({ localStart, localEnd, pax, guaranteed }) => [localStart, localEnd, pax, guaranteed]),
      [...menu, ...requirements].map(({ quantity, time }) => [quantity, time]),
    ];
  }
}
