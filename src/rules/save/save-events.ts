// What follows for each event once a save's changes are in: status rules, pax, conflicts, history and its orders.
import { clashesOf, clashMessage } from '../booking/conflicts';
import { type EventFile, eventFile, wholeSpan } from '../records/event-file';
import { isClosed, nextStatuses, shownStatus } from '../booking/event-status';
import { outdatedBy, outdatingCauses } from '../orders/outdating';
import { differences } from '../records/differences';
import { historyOf } from '../records/history';
import { todayAt } from '../time/property-time';
import { findRow, type Lock } from '../records/record-source';
import type { Change } from '../records/records';
import { Refusal } from '../records/refusal';
import type { Saving } from './saving';

export function settleEvents(saving: Saving, edits: readonly Change[]): void {
  const events = saving.after.changedEventIds().map((id) => {
    const before = eventFile(saving.before.ofEvent(id));
    return { id, before, promoted: before.event?.status !== 'definite' };
  });
  // Events that were already definite keep their rooms, so the others hold nothing until their turn has come.
  const waiting = new Set(events.filter(({ promoted }) => promoted).map(({ id }) => id));
  const quantitiesSet = new Set(edits.filter(({ fields }) => 'quantity' in fields).map(({ id }) => id));

  for (const { id, before } of events.sort((a, b) => Number(a.promoted) - Number(b.promoted))) {
    if (saving.file(id).blocks.length === 0) throw new Refusal('invalid', 'An event needs at least one venue block.');
    moveStatus(saving, id, before);
    followPax(saving, id, before, quantitiesSet);
    for (const difference of differences(before, saving.file(id)))
      for (const entry of historyOf(saving.after, difference)) saving.log({ eventId: id, ...entry });
    const clashes = findClashes(saving, id, waiting);
    if (clashes.length > 0) settleClashes(saving, id, before, clashes);
    waiting.delete(id);
    markOrders(saving, id, before);
  }
}

function moveStatus(saving: Saving, id: string, before: EventFile): void {
  const { status } = saving.require('Event', id);
  if (!before.event || before.event.status === status) return;
  const today = todayAt(saving.context.now, saving.property.timezone);
  const from = shownStatus({ ...before.event, ...wholeSpan(before.blocks) }, today);
  if (!nextStatuses(from).includes(status)) {
    const reason = from === 'completed' ? 'its status is fixed' : 'it can only be reinstated as a hold';
    throw new Refusal('bad_transition', `“${before.event.name}” is ${from}, so ${reason}.`);
  }
  saving.patch('Event', id, { reversion: null });
}

function followPax(saving: Saving, id: string, before: EventFile, quantitiesSet: Set<string>): void {
  const { pax } = saving.require('Event', id);
  if (!before.event || before.event.pax === pax) return;
  for (const line of saving.file(id).menu) {
    const item = findRow(saving.after, 'MenuItem', line.menuItemId);
    if (item?.perPerson && line.quantity === before.event.pax && !quantitiesSet.has(line.id)) {
      saving.patch('EventMenuLine', line.id, { quantity: pax });
      saving.notes.push(`${item.name} followed the pax, from ${line.quantity} to ${pax}.`);
    } else if (item && line.quantity !== pax) {
      saving.notes.push(`${item.name} did not follow the pax and stays at ${line.quantity}.`);
    }
  }
}

function findClashes(saving: Saving, id: string, waiting: Set<string>): Lock[] {
  const { blocks } = saving.file(id);
  const claimed = waiting.has(id) ? blocks : blocks.filter((block) => saving.after.written.has(block.id));
  const { status } = saving.require('Event', id);
  return clashesOf(saving.after, { id, status, blocks: claimed }).filter((lock) => !waiting.has(lock.eventId));
}

function settleClashes(saving: Saving, id: string, before: EventFile, clashes: Lock[]): void {
  const reason = clashMessage(saving.after, clashes, saving.property.timezone);
  if (before.event?.status === 'definite') throw new Refusal('venue_booked', reason);
  const { now, actor } = saving.context;
  saving.patch('Event', id, { status: 'tentative', reversion: { at: now, savedBy: actor.id, reason } });
  saving.log({ eventId: id, field: 'status', oldValue: 'definite', newValue: 'tentative' }, null);
  saving.clashes.push(reason);
}

function markOrders(saving: Saving, id: string, before: EventFile): void {
  if (before.orders.length === 0) return;
  const causes = outdatingCauses(differences(before, saving.file(id)));
  if (causes.length === 0) return;
  const cancelled = isClosed(saving.require('Event', id).status);
  for (const order of before.orders) {
    saving.patch('EventOrder', order.id, { cancelled, ...(order.status !== 'rejected' && outdatedBy(order, causes)) });
  }
}
