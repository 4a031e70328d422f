import type { Words } from '../../rules/words/message';
import { Injectable, signal } from '@angular/core';

/** Carries what a save had to tell from a form to the event's screen. */
@Injectable({ providedIn: 'root' })
export class SaveNotes {
  readonly latest = signal({ eventId: '', notes: [] as Words[] });
}
