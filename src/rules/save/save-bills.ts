// Closing and reopening an event, and what a billed one still takes.
import { message } from '../../words/message';
import { whyNotClosable } from '../billing/closing';
import { billDigest, billProblem, finalBillOf } from '../billing/final-bill';
import { recorded } from '../history/entries';
import { fieldOf, valueOf } from '../records/declared';
import { declarationOf } from '../records/entities';
import { currentBill } from '../records/event-file';
import type { CheckedChange, Values } from '../records/inputs';
import { eventIdOf, sameValue } from '../records/records';
import { Refusal } from '../records/refusal';
import { signatureOf } from './save-orders';
import type { Saving } from './saving';

function refuseIfBilled(saving: Saving, eventId: string): void {
  const file = saving.file(eventId);
  if (currentBill(file)) throw new Refusal('closed', message('bill.refused.billed', { name: file.event?.name ?? '' }));
}

/** Runs before any change is applied. A field that is sent as it already stands changes nothing, and passes. */
export function checkNotBilled(saving: Saving, { entity, id, version, fields }: CheckedChange): void {
  const { scope, takenOnceBilled } = declarationOf(entity);
  if (scope !== 'event' || takenOnceBilled) return;
  const held = version > 0 ? saving.before.get(id) : undefined;
  const eventId = held ? eventIdOf(held) : 'eventId' in fields ? fields.eventId : undefined;
  const isRefused = ([field, value]: [string, unknown]) =>
    !fieldOf(entity, field)?.takenOnceBilled && !sameValue(held && valueOf(held.fields, field), value);
  if (eventId && saving.before.get(eventId) && Object.entries(fields).some(isRefused)) refuseIfBilled(saving, eventId);
}

export function closeEvent(saving: Saving, { id, fields, commands: { seen } }: CheckedChange<'FinalBill'>): void {
  const { eventId, reopened } = fields as Values<'FinalBill'>;
  if (reopened) throw new Refusal('invalid', message('bill.refused.createdReopened'));
  const event = saving.require('Event', eventId);
  const file = { ...saving.file(eventId), event };
  refuseIfBilled(saving, eventId);
  const untimely = whyNotClosable(event, file.blocks, saving.context.now);
  if (untimely) throw new Refusal('bad_transition', untimely);

  const snapshot = finalBillOf(saving.after, saving.property, file);
  if (seen && seen !== billDigest(snapshot))
    throw new Refusal('outdated', message('bill.refused.changed', { name: event.name }));
  const problem = billProblem(saving.after, file, snapshot);
  if (problem) throw new Refusal('invalid', problem);
  saving.write('FinalBill', id, {
    eventId,
    revision: (file.bills.at(-1)?.revision ?? 0) + 1,
    snapshot,
    reopened: false,
    createdAt: saving.context.now,
    signatures: { closed: signatureOf(saving) },
  });
  logStep(saving, id, 'closed');
}

export function reopenEvent(saving: Saving, { id, fields: { reopened } }: CheckedChange<'FinalBill'>): void {
  const bill = saving.require('FinalBill', id);
  if (reopened === undefined || reopened === bill.reopened) return;
  if (!reopened) throw new Refusal('bad_transition', message('bill.refused.staysReplaced'));
  saving.patch('FinalBill', id, { reopened, signatures: { ...bill.signatures, reopened: signatureOf(saving) } });
  logStep(saving, id, 'reopened');
}

function logStep(saving: Saving, billId: string, step: 'closed' | 'reopened'): void {
  const { eventId, revision, snapshot } = saving.require('FinalBill', billId);
  saving.log({ eventId, ...recorded('bill', { is: { step, revision, payable: snapshot.payable } }) });
}
