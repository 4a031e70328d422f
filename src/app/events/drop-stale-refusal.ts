import { effect } from '@angular/core';
import { sameValue } from '../../rules/records/records';
import type { Words } from '../../words/message';
import type { Attempt } from '../ui/attempt';

/** Takes a refusal off the screen once the `grounds` that it can rest on have changed. Call it in a constructor. */
export function dropStaleRefusal({ problem }: Attempt, grounds: () => unknown): void {
  let shown: { problem: Words; grounds: unknown } | undefined;
  effect(() => {
    const was = shown;
    shown = problem() ? { problem: problem(), grounds: grounds() } : undefined;
    if (shown && shown.problem === was?.problem && !sameValue(shown.grounds, was.grounds)) problem.set('');
  });
}
