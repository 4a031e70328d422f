import { Injectable } from '@angular/core';

/** The open screens that take input, so that nothing reloads the app under someone who is typing. */
@Injectable({ providedIn: 'root' })
export class Typing {
  readonly screens = new Set<{ hasUnsavedInput(): boolean }>();
  readonly forms = new Set<{ hasUnsavedInput(): boolean; submit(): Promise<void> }>();

  constructor() {
    addEventListener('beforeunload', (event) => this.inProgress() && event.preventDefault());
  }

  inProgress(): boolean {
    return [...this.screens].some((screen) => screen.hasUnsavedInput());
  }

  async submitForms(): Promise<void> {
    for (const form of this.forms) if (form.hasUnsavedInput()) await form.submit();
  }

  /** Lets the page go without a question, once what was typed is safe elsewhere. */
  abandon(): void {
    this.screens.clear();
  }
}
