import { type Change, sameValue, type Save } from '../../rules/records/records';
import { Refusal } from '../../rules/records/refusal';
import { message } from '../../words/message';
import { type Api, NotAnswered, OtherRelease, SignedOut, Unreachable } from './api';
import { newId } from './ids';
import type { LocalDatabase } from './local-database';

const meaning = (changes: Change[] = []) => changes.map(({ id, fields }) => [id, fields]);

/** The usual sentences promise that a save is kept, or take it that nothing has happened. */
function inOwnWords(error: unknown, mayHaveArrived: boolean): unknown {
  if (error instanceof SignedOut) return new NotAnswered(message('shell.direct.signedOut'));
  if (error instanceof OtherRelease) return new NotAnswered(message('shell.direct.otherRelease'));
  return error instanceof Unreachable && mayHaveArrived ? new NotAnswered(message('shell.direct.unanswered')) : error;
}

/** Saves that hold a password, which must never rest in the outbox. */
export class DirectSaves {
  /** The last one, until the server has answered it. */
  private unanswered: Save | undefined;
  private mayHaveArrived = false;

  constructor(
    private readonly database: LocalDatabase,
    private readonly api: Api,
  ) {}

  async send(changes: Change[]): Promise<void> {
    // A retry keeps its id, so that it gets the first outcome if only the reply was lost.
    const retried = sameValue(meaning(this.unanswered?.changes), meaning(changes)) ? this.unanswered : undefined;
    this.unanswered = retried ?? { saveId: newId(), changes };
    this.mayHaveArrived = navigator.onLine || (!!retried && this.mayHaveArrived);
    const asked = await this.database.syncState();
    try {
      await this.database.settle([await this.api.push(this.unanswered, asked.lineage)], asked);
    } catch (error) {
      if (error instanceof Refusal) this.unanswered = undefined;
      throw inOwnWords(error, this.mayHaveArrived);
    }
    this.unanswered = undefined;
  }
}
