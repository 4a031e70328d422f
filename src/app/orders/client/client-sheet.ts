import type { Values } from '../../../rules/records/inputs';
import type { Sheet, SheetFact } from '../sheet';

export type Letterhead = Values<'Letterhead'>;

/** What the hotel hands a client. It prints on the letterhead, with the terms after its parts. */
export interface ClientSheet extends Sheet {
  /** Each side's role and name, which get a place to sign. */
  signers?: SheetFact[];
}
