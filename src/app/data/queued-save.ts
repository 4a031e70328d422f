import type { Save, Stored } from '../../rules/records/records';
import type { Lineage } from '../../rules/recovery/lineage';
import type { Words } from '../../words/message';

export interface QueuedSave extends Save {
  /** The files that it reads and changes. */
  fileIds: string[];
  savedAt: string;
  /** What was saved, in words, so that it stays readable if it is refused. */
  title: Words;
  details: Words[];
}

export interface RefusedSave extends QueuedSave {
  message: Words;
}

export interface Unsent {
  outbox: QueuedSave[];
  refused: RefusedSave[];
}

export interface Confirmation {
  save: Save;
  records: Stored[];
  /** The save's place in the server's history. */
  mark: string;
  /** That history from the device's place in it, for a booker. */
  lineage?: Lineage;
}

/** What the server said to a save. */
export type Answer = Confirmation | { save: QueuedSave; refusal: Words };
