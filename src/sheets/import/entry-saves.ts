// Catalogue entries travel several to a save, since each save is a round of checks, an outcome and a row of the outbox.
import type { Change } from '../../rules/records/records';
import { Refusal } from '../../rules/records/refusal';
import { message, type Words } from '../../words/message';
import type { Column } from '../columns';
import type { Planning } from './plan';

/** So many stay within a save's size, even with the longest descriptions. */
const ENTRIES_PER_SAVE = 40;

/** Every further new entry would be refused alike, so this is told once. */
const saysFull = (problem: Words): boolean =>
  typeof problem !== 'string' &&
  (problem.key === 'rules.save.tooManyVenues' || problem.key === 'rules.save.tooManyEntries');

export interface EntryChange {
  row: number;
  name: string;
  change: Change;
}

/** A save that the rules refuse is tried entry by entry, to find the rows at fault. Their problem goes to `column`. */
export async function planEntrySaves(planning: Planning, entries: EntryChange[], column?: Column): Promise<void> {
  let isFull = false;

  function plan(batch: EntryChange[]): void {
    if (isFull) return;
    const changes = batch.map(({ change }) => change);
    const outcome = planning.rehearse(changes);
    if (!(outcome instanceof Refusal)) {
      const title = message('sheets.plan.saveEntries', { names: batch.map(({ name }) => name) });
      return planning.keep({ title, changes }, outcome);
    }
    isFull = batch.length === 1 && saysFull(outcome.problem);
    for (const entry of batch) {
      if (batch.length > 1) plan([entry]);
      else planning.refuse(entry.row, column, outcome.problem);
    }
  }

  for (let first = 0; first < entries.length; first += ENTRIES_PER_SAVE) {
    await planning.hotel.pause?.();
    plan(entries.slice(first, first + ENTRIES_PER_SAVE));
  }
}
