import { Injectable, signal } from '@angular/core';
import type { Words } from '../../rules/words/message';

/** Carries what a save had to tell from a form to the event's screen. */
@Injectable({ providedIn: 'root' })
export class SaveNotes {
  readonly latest = signal({ eventId: '', notes: [] as Words[] });
}
