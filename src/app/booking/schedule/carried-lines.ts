import { computed, type Signal, signal } from '@angular/core';
import { blockOf, countedBy, headCount } from '../../../rules/booking/functions';
import { changeTo } from '../../../rules/records/changes';
import { copiedValues } from '../../../rules/records/declared';
import type { EventFile } from '../../../rules/records/event-file';
import { INPUTS } from '../../../rules/records/inputs';
import { findRow, lineName } from '../../../rules/records/record-source';
import type { Change, Row } from '../../../rules/records/records';
import type { Hotel } from '../../data/hotel';
import { type Field, type Given, optionalField } from '../../ui/field';
import { newTarget } from '../../ui/new-target';
import { isPerPerson } from '../lines/line-draft';

type StoredLine = Row<'EventMenuLine'> | Row<'EventRequirement'>;

export interface CarriedLine {
  id: string;
  /** The line itself, or the one that it is a copy of. */
  stored: StoredLine;
  name: string;
  blockId: string | null;
  /** The head count that it stands at, if it is priced per person. */
  follows: 'function' | 'event' | undefined;
  /** Only a line that has a time gets the field. */
  time: Field<string | null> | undefined;
}

const entityOf = (line: StoredLine) => ('menuItemId' in line ? 'EventMenuLine' : 'EventRequirement');
const timeField = (time: Given<string | null>) => optionalField(INPUTS.EventMenuLine.time, time);

/** An event's lines, which the booking form copies, moves and removes along with their functions. */
export class CarriedLines {
  private readonly copies = signal<CarriedLine[]>([]);
  /** Where the user has sent a line. Undefined removes it. */
  private readonly sentTo = signal<ReadonlyMap<string, string | null | undefined>>(new Map());
  private readonly times = new Map<string, Field<string | null>>();

  // Read as they stand, so that a line that a colleague adds meanwhile is not left behind.
  private readonly held = computed(() => {
    const { event, blocks, menu, requirements } = this.file();
    const { records } = this.hotel.view();
    return [...menu, ...requirements].map((stored): CarriedLine => {
      const block = blockOf(stored, blocks);
      const counted = event && countedBy(stored, blocks, event);
      const perHead = event && isPerPerson(stored, this.hotel) && stored.quantity === headCount(counted, event);
      if (stored.time !== null && !this.times.has(stored.id))
        this.times.set(
          stored.id,
          timeField(() => this.latest(stored).time),
        );
      return {
        id: stored.id,
        stored,
        name: lineName(records, stored),
        blockId: block?.id ?? null,
        follows: perHead ? (counted ? 'function' : 'event') : undefined,
        time: this.times.get(stored.id),
      };
    });
  });

  /** As saving would leave them. Once it has, a copy is among the held lines too. */
  readonly all = computed(() =>
    [...new Map([...this.held(), ...this.copies()].map((line) => [line.id, line])).values()].flatMap((line) => {
      if (!this.sentTo().has(line.id)) return line;
      const blockId = this.sentTo().get(line.id);
      if (blockId === undefined) return [];
      // If a colleague removes the function that it was sent to, the user is asked again.
      return findRow(this.hotel.view().records, 'VenueBlock', blockId)?.deleted ? line : { ...line, blockId };
    }),
  );

  constructor(
    private readonly file: Signal<EventFile>,
    private readonly hotel: Hotel,
  ) {}

  of(blockId: string): CarriedLine[] {
    return this.all().filter((line) => line.blockId === blockId);
  }

  fields(): Field<string | null>[] {
    return this.all().flatMap(({ time }) => time ?? []);
  }

  copy(lines: CarriedLine[], blockId: string): void {
    const copies = lines.map((line) => ({
      ...line,
      id: newTarget().id,
      blockId,
      time: line.time && timeField(line.time.typed()),
    }));
    this.copies.update((earlier) => [...earlier, ...copies]);
  }

  /** To a function, to the whole event (null), or away (undefined). */
  send(lines: CarriedLine[], blockId: string | null | undefined): void {
    this.sentTo.update((earlier) => new Map([...earlier, ...lines.map(({ id }) => [id, blockId] as const)]));
  }

  /** With `several` blocks, the lines that counted as the only block's have to say so. */
  changes(several: boolean, headCountOf: (blockId: string | null) => number): Change[] {
    const kept = new Set(this.all().map(({ id }) => id));
    const removals = this.held()
      .filter(({ id }) => !kept.has(id))
      .flatMap(({ stored }) => changeTo(entityOf(stored), stored, { deleted: true }));
    const writes = this.all().flatMap(({ id, stored, blockId, follows, time }) => {
      if (id === stored.id) {
        const moves = blockId !== stored.blockId && (several || this.sentTo().has(id));
        return changeTo(entityOf(stored), stored, {
          ...(moves && { blockId }),
          ...(time?.changed() && { time: time.value() }),
        });
      }
      const quantity = follows ? headCountOf(follows === 'function' ? blockId : null) : stored.quantity;
      const fields = {
        ...copiedValues(entityOf(stored), stored),
        eventId: stored.eventId,
        blockId,
        quantity,
        time: time?.value() ?? null,
      };
      return changeTo(entityOf(stored), { id, version: 0 }, fields);
    });
    return [...removals, ...writes];
  }

  private latest(line: StoredLine): StoredLine {
    return findRow(this.hotel.view().records, entityOf(line), line.id) ?? line;
  }
}
