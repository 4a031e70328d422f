import { signal } from '@angular/core';
import { Refusal } from '../../rules/records/refusal';
import type { Words } from '../../words/message';
import { problemOf } from '../data/problems';
import { buzzRefused } from '../device/haptics';

/** Runs a screen's actions one at a time, so that a double tap acts once, and keeps the last failure to be shown. */
export class Attempt {
  readonly busy = signal(false);
  readonly problem = signal<Words>('');

  async run(action: () => Promise<unknown>, failure?: Words): Promise<void> {
    if (this.busy()) return;
    this.busy.set(true);
    this.problem.set('');
    try {
      await action();
    } catch (error) {
      if (error instanceof Refusal && error.code === 'venue_booked') buzzRefused();
      this.problem.set(problemOf(error, failure));
    } finally {
      this.busy.set(false);
    }
  }
}
