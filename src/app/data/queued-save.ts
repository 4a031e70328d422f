import type { Save, Stored } from '../../rules/records/records';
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

/** What the server said to a save. The mark names the save's place in the server's history. */
export type Answer = { save: Save; records: Stored[]; mark: string } | { save: QueuedSave; refusal: Words };
