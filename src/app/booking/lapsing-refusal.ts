import { effect } from '@angular/core';
import type { Change } from '../../rules/records/records';
import type { Hotel } from '../data/hotel';
import type { Attempt } from '../ui/attempt';
import { trialSave } from './trial-save';

/** Takes a form's refusal away once its save would pass, as when a colleague frees the room. Other failures stay. */
export function lapseRefusals({ problem }: Attempt, hotel: Hotel, changes: () => Change[]): void {
  let wasRefused = false;
  effect(() => {
    const refused = problem() !== '' && !trialSave(hotel, changes());
    if (wasRefused && !refused) problem.set('');
    wasRefused = refused;
  });
}
