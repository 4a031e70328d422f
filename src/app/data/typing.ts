import { Injectable } from '@angular/core';

/** The open screens that take input, so that nothing reloads the app under someone who is typing. */
@Injectable({ providedIn: 'root' })
export class Typing {
  readonly screens = new Set<{ hasUnsavedInput(): boolean }>();

  inProgress(): boolean {
    return [...this.screens].some((screen) => screen.hasUnsavedInput());
  }
}
