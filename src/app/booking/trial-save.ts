// Asks the rules what a save would do, so that a form need not work it out again.
import type { Change, Stored } from '../../rules/records/records';
import { Refusal } from '../../rules/records/refusal';
import { applySave } from '../../rules/save/save';
import type { Hotel } from '../data/hotel';
import { newId } from '../data/ids';

/** The records that saving would write now, or undefined if the device would refuse it. Nothing is stored. */
export function trialSave(hotel: Hotel, changes: readonly Change[]): Stored[] | undefined {
  const { records, me } = hotel.view();
  try {
    const { writes, clashes } = applySave(records, changes, { actor: me, now: new Date().toISOString(), newId });
    return clashes.length === 0 ? writes : undefined;
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}
