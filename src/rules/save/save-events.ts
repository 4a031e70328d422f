// What follows for each event once a save's changes are in: status rules, pax, conflicts, history and its orders.
import { message } from '../../words/message';
import { ENGLISH } from '../../words/speaker';
import { clashesOf, clashMessage } from '../booking/conflicts';
import { isOption, nextStatuses, shownStatus } from '../booking/event-status';
import { leftBehind } from '../booking/left-behind';
import { historyOf } from '../history/entries';
import { type EventFile, eventFile, wholeSpan } from '../records/event-file';
import { changesTo, type CheckedChange } from '../records/inputs';
import type { Lock } from '../records/locks';
import { findRow } from '../records/record-source';
import { Refusal } from '../records/refusal';
import { todayAt } from '../time/property-time';
import { checkLineBlocks, followHeadCounts } from './save-lines';
import { markOrders } from './save-orders';
import type { Saving } from './saving';

type EventEdits = readonly CheckedChange<'Event'>[];

export function settleEvents(saving: Saving, edits: readonly CheckedChange[]): void {
  const events = saving.after.changedEventIds().map((id) => {
    const before = eventFile(saving.before.ofEvent(id));
    return { id, before, promoted: before.event?.status !== 'definite' };
  });
  // Events that were already definite keep their rooms, so the others hold nothing until their turn has come.
  const waiting = new Set(events.filter(({ promoted }) => promoted).map(({ id }) => id));
  const eventEdits = changesTo(edits, 'Event');
  const quantitiesSet = new Set(edits.filter(({ fields }) => 'quantity' in fields).map(({ id }) => id));
  // Recovered lines have followed their head count already.
  for (const id of saving.context.recovered?.spokenFor ?? []) quantitiesSet.add(id);

  for (const { id, before } of events.sort((a, b) => Number(a.promoted) - Number(b.promoted))) {
    const edited = saving.file(id);
    if (edited.blocks.length === 0) throw new Refusal('invalid', message('rules.event.needsBlock'));
    checkLineBlocks(saving, before, edited);
    checkNoneLeftBehind(before, edited, eventEdits);
    checkStatusSeen(before, edited, eventEdits);
    moveStatus(saving, id, before);
    followHeadCounts(saving, before, edited, quantitiesSet);
    for (const difference of saving.differences(id))
      for (const entry of historyOf(saving.after, difference)) saving.log({ eventId: id, ...entry });
    const clashes = findClashes(saving, id, waiting);
    if (clashes.length > 0) settleClashes(saving, id, before, clashes);
    waiting.delete(id);
    markOrders(saving, id, before);
  }
}

function checkNoneLeftBehind(before: EventFile, { event, blocks }: EventFile, edits: EventEdits): void {
  const seen = edits.find(({ id }) => id === event?.id)?.commands.seenBlocks;
  const problem = event && seen && leftBehind(event.name, seen, { before: before.blocks, after: blocks });
  if (problem) throw new Refusal('outdated', problem);
}

/** Nobody undoes a sale or its end without having seen it. An option can be overwritten, since nothing rests on it. */
function checkStatusSeen({ event: was }: EventFile, { event: is }: EventFile, edits: EventEdits): void {
  if (!was || isOption(was.status) || is?.status === was.status) return;
  const seen = edits.find(({ id, commands }) => id === was.id && commands.seenStatus)?.commands.seenStatus;
  if (seen === undefined || seen === was.status) return;
  const status = message(`terms.status.${was.status}`);
  throw new Refusal('outdated', message('events.status.unseen', { name: was.name, status }));
}

function moveStatus(saving: Saving, id: string, before: EventFile): void {
  const { status } = saving.require('Event', id);
  if (!before.event || before.event.status === status) return;
  const today = todayAt(saving.context.now, saving.property.timezone);
  const from = shownStatus({ ...before.event, ...wholeSpan(before.blocks) }, today);
  if (!nextStatuses(from).includes(status)) {
    const fixed = from === 'cancelled' || from === 'lost' ? from : 'completed';
    throw new Refusal('bad_transition', message(`rules.event.${fixed}`, { name: before.event.name }));
  }
  saving.patch('Event', id, { reversion: null });
}

function findClashes(saving: Saving, id: string, waiting: Set<string>): Lock[] {
  const { blocks } = saving.file(id);
  const claimed = waiting.has(id) ? blocks : blocks.filter((block) => saving.after.written.has(block.id));
  const { status } = saving.require('Event', id);
  return clashesOf(saving.after, { id, status, blocks: claimed }).filter((lock) => !waiting.has(lock.holder.id));
}

function settleClashes(saving: Saving, id: string, before: EventFile, clashes: Lock[]): void {
  const reason = clashMessage(saving.after, clashes, saving.property.timezone);
  const { now, actor, recovered } = saving.context;
  if (recovered ? !recovered.givesWay : before.event?.status === 'definite') throw new Refusal('venue_booked', reason);
  const rivalOwners = () =>
    new Set(clashes.flatMap(({ holder }) => findRow(saving.after, 'Event', holder.id)?.ownerId ?? []));
  saving.patch('Event', id, {
    status: 'tentative',
    reversion: {
      at: now,
      savedBy: actor.id,
      reason: ENGLISH.say(reason),
      ...(recovered && { rivalOwnerIds: [...rivalOwners()] }),
    },
  });
  saving.log({ eventId: id, field: 'status', oldValue: 'definite', newValue: 'tentative' }, null);
  saving.clashes.push(...clashes);
}
