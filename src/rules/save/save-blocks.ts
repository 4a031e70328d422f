// Where and when a block is, and for how many. Its venue and its times are saved apart, so that two people can each change one.
import { message } from '../../words/message';
import { usualSet } from '../booking/guarantees';
import type { FieldsOf, Row } from '../records/records';
import { Refusal } from '../records/refusal';
import { anchored, localSpanOf, spanProblem, type Times } from '../time/property-time';
import type { Saving } from './saving';

type Block = FieldsOf['VenueBlock'];

/** The sent fields, with times given both as instants and by the clock. */
export function withTimes(sent: Partial<Block>, zone: string): Partial<Block> {
  const { start, end, localStart, localEnd } = sent;
  if ([start, end, localStart, localEnd].every((time) => time === undefined)) return sent;
  // Merging one device's start with another's end could make a block that nobody chose.
  if (!start || !end || !localStart !== !localEnd) throw new Refusal('invalid', message('rules.time.together'));
  const times: Times =
    localStart && localEnd
      ? anchored({ start, end, localStart, localEnd }, zone)
      : { start, end, ...localSpanOf({ start, end }, zone) };
  const problem = spanProblem(times, zone);
  if (problem) throw new Refusal('invalid', problem.message);
  return { ...sent, ...times };
}

/** Remembers who moved the block, and whether that replaced a colleague's move which its author had not seen. */
export function noteMove(saving: Saving, was: Row<'VenueBlock'>, versionSeen: number): void {
  const is = saving.require('VenueBlock', was.id);
  const { actor, now } = saving.context;
  const moved = [
    ...(is.venueId === was.venueId ? [] : (['venue'] as const)),
    ...(is.start === was.start && is.end === was.end ? [] : (['times'] as const)),
  ];
  if (moved.length === 0) return;
  const unseen = moved
    .map((part) => was.lastMoves[part])
    .find((move) => move && move.userId !== actor.id && move.version > versionSeen);
  const { venueId, localStart, localEnd } = was;
  saving.patch('VenueBlock', was.id, {
    lastMoves: {
      ...was.lastMoves,
      ...Object.fromEntries(moved.map((part) => [part, { userId: actor.id, version: is.version }])),
    },
    // Moving the block again, knowing where it stands, settles the matter.
    ...(versionSeen >= was.version && { replacedMove: null }),
    ...(unseen && {
      replacedMove: { at: now, savedBy: actor.id, movedBy: unseen.userId, venueId, localStart, localEnd },
    }),
  });
}

/** A set that stood at the hotel's usual figure follows the guarantee, unless the save gives one. */
export function followGuarantee(saving: Saving, was: Row<'VenueBlock'>, { guaranteed, setFor }: Partial<Block>): void {
  if (guaranteed === undefined || setFor !== undefined || was.setFor === null) return;
  if (was.setFor === usualSet(was.guaranteed, saving.property))
    saving.patch('VenueBlock', was.id, { setFor: usualSet(guaranteed, saving.property) });
}
