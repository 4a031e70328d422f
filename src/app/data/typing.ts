import { Injectable } from '@angular/core';

interface Form {
  hasUnsavedInput(): boolean;
  submit(): Promise<void>;
  /** Whether its save would go straight to the server, and so could not wait in the outbox. */
  savesDirectly?(): boolean;
}

/** The open screens that take input, so that nothing reloads the app under someone who is typing. */
@Injectable({ providedIn: 'root' })
export class Typing {
  readonly screens = new Set<{ hasUnsavedInput(): boolean }>();
  readonly forms = new Set<Form>();

  constructor() {
    addEventListener('beforeunload', (event) => this.inProgress() && event.preventDefault());
  }

  inProgress(): boolean {
    return [...this.screens].some((screen) => screen.hasUnsavedInput());
  }

  canBeQueued(): boolean {
    return ![...this.forms].some((form) => form.savesDirectly?.());
  }

  async submitForms(): Promise<void> {
    for (const form of this.forms) if (form.hasUnsavedInput()) await form.submit();
  }

  /** Lets the page go without a question, once what was typed is safe elsewhere or can no longer be saved. */
  abandon(): void {
    this.screens.clear();
  }
}
