// What is particular to each entity in a save. An entity with no hooks is saved by its declaration alone.
import { message } from '../../words/message';
import { isClosed } from '../booking/event-status';
import type { Writer } from '../records/declarations';
import type { WritableEntity } from '../records/entities';
import type { CheckedChange, Values } from '../records/inputs';
import type { Actor, Change, FieldsOf, Row } from '../records/records';
import { Refusal } from '../records/refusal';
import { checkLetterhead, checkProperty, checkUsers, isOwnPassword } from './save-admin';
import { closeEvent, reopenEvent } from './save-bills';
import { followGuarantee, noteMove, withTimes } from './save-blocks';
import { checkClosureDays, checkClosures, checkNotRemoved } from './save-closures';
import { checkNamed } from './save-lines';
import { acknowledgeOrder, advanceOrder, generateOrder } from './save-orders';
import { checkPayment, checkPaymentSeen } from './save-payments';
import { checkParts, checkRetiredNames, checkSharedRooms } from './save-venues';
import type { Saving } from './saving';

/** In the order in which a save calls them. */
interface Hooks<E extends WritableEntity> {
  /** Who may make this change, if not the declared writers. */
  writersOf?(change: Change, actor: Actor): Writer | 'approvers' | 'reopeners' | 'anyone' | undefined;
  /** What a create is taken to have sent, unless it says otherwise. */
  presumed?(actor: Actor): Partial<Values<E>>;
  /** The sent fields as they are to be stored. */
  prepare?(saving: Saving, sent: Partial<Values<E>>): Partial<FieldsOf[E]>;
  /** What a new record gets from the moment and from other records, unless its create says otherwise. */
  starting?(saving: Saving, sent: Values<E>): Partial<FieldsOf[E]>;
  /** Checks a change against the record as it is held, even if that was removed. */
  patching?(saving: Saving, held: Row<E>, change: CheckedChange<E>): void;
  patched?(saving: Saving, was: Row<E>, change: CheckedChange<E>): void;
  /** Checks one record as merged. */
  checkRecord?(row: Row<E>): void;
  /** Runs once in a save that edits the entity, when all its edits are in. */
  checkEdited?(saving: Saving): void;
  /** Runs once in such a save, when its events are settled too. */
  checkSettled?(saving: Saving): void;
  /** Applies a change in place of the plain write. Steps come last, so that they meet the event as the save leaves it. */
  step?(saving: Saving, change: CheckedChange<E>): void;
}

const HOOKS: { [E in WritableEntity]: Hooks<E> } = {
  Property: {
    starting() {
      throw new Refusal('forbidden', message('rules.hotel.addedByCommand'));
    },
    checkEdited: checkProperty,
  },
  Letterhead: { checkRecord: checkLetterhead },
  User: {
    writersOf: (change, actor) => (isOwnPassword(change, actor) ? 'anyone' : undefined),
    checkEdited: checkUsers,
  },
  Venue: {
    checkEdited(saving) {
      checkRetiredNames(saving);
      checkParts(saving);
    },
    checkSettled: checkSharedRooms,
  },
  VenueClosure: { patching: checkNotRemoved, checkRecord: checkClosureDays, checkSettled: checkClosures },
  EventType: {},
  MenuItem: {},
  RequirementItem: {},
  Event: {
    presumed: ({ id }) => ({ ownerId: id }),
    starting: ({ context: { now }, property }) => ({ createdAt: now, updatedAt: now, rates: property.rates }),
    patched(saving, { id, status }) {
      const isReinstated = isClosed(status) && !isClosed(saving.require('Event', id).status);
      if (isReinstated) saving.patch('Event', id, { lostReason: null, lostNote: '' });
    },
  },
  VenueBlock: {
    prepare: ({ property }, sent) => withTimes(sent, property.timezone),
    patched(saving, was, { version, fields }) {
      noteMove(saving, was, version);
      followGuarantee(saving, was, fields);
    },
  },
  EventMenuLine: {
    starting(saving, { menuItemId }) {
      if (!menuItemId) return { menuItemId: null };
      const { category, perPerson, onConsumption, components } = saving.require('MenuItem', menuItemId);
      return { category, perPerson, onConsumption, components };
    },
    checkRecord: checkNamed,
  },
  EventRequirement: { checkRecord: checkNamed },
  Payment: { patching: checkPaymentSeen, checkRecord: checkPayment },
  Adjustment: {},
  EventOrder: {
    writersOf: ({ fields: { status } }) => (status === 'approved' || status === 'rejected' ? 'approvers' : undefined),
    step: (saving, change) => (change.version === 0 ? generateOrder : advanceOrder)(saving, change),
  },
  Acknowledgement: { step: acknowledgeOrder },
  FinalBill: {
    writersOf: ({ version }) => (version > 0 ? 'reopeners' : undefined),
    step: (saving, change) => (change.version === 0 ? closeEvent : reopenEvent)(saving, change),
  },
};

export const hooksOf = <E extends WritableEntity>(entity: E): Hooks<E> => HOOKS[entity];
