import { computed, type Signal, signal } from '@angular/core';
import { blockOf, countedBy, headCount } from '../../../rules/booking/functions';
import { changeTo } from '../../../rules/records/changes';
import { copiedValues } from '../../../rules/records/declared';
import type { EventFile } from '../../../rules/records/event-file';
import { INPUTS } from '../../../rules/records/inputs';
import { findRow, lineName } from '../../../rules/records/record-source';
import type { Change, Line } from '../../../rules/records/records';
import type { Hotel } from '../../data/hotel';
import { type AnyField, type Field, type Given, optionalField } from '../../ui/field';
import { newTarget } from '../../ui/new-target';
import { ComponentTimes } from '../lines/component-times';
import { isPerPerson } from '../lines/line-draft';

export interface CarriedLine {
  id: string;
  /** The line itself, or the one that it is a copy of. */
  stored: Line;
  name: string;
  blockId: string | null;
  /** The head count that it stands at, if it is priced per person. */
  follows: 'function' | 'event' | undefined;
  /** Only a line that has a time gets the field. */
  time: Field<string | null> | undefined;
  /** Only a package that has components gets the field. */
  components: ComponentTimes | undefined;
}

/** A line, or a component of a package, that has a time. */
interface Timed {
  id: string;
  name: string;
  time: Field<string | null> | Field<string | null | undefined>;
}

const entityOf = (line: Line) => ('menuItemId' in line ? 'EventMenuLine' : 'EventRequirement');
const componentsOf = (line: Line) => ('menuItemId' in line ? line.components : []);
const timeField = (time: Given<string | null>) => optionalField(INPUTS.EventMenuLine.time, time);

/** An event's lines, which the booking form copies, moves and removes along with their functions. */
export class CarriedLines {
  private readonly copies = signal<CarriedLine[]>([]);
  /** Where the user has sent a line. Undefined removes it. */
  private readonly sentTo = signal<ReadonlyMap<string, string | null | undefined>>(new Map());
  private readonly times = new Map<string, Field<string | null>>();
  private readonly componentTimes = new Map<string, ComponentTimes>();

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
      if (componentsOf(stored).length > 0 && !this.componentTimes.has(stored.id))
        this.componentTimes.set(stored.id, new ComponentTimes(() => componentsOf(this.latest(stored))));
      return {
        id: stored.id,
        stored,
        name: lineName(records, stored),
        blockId: block?.id ?? null,
        follows: perHead ? (counted ? 'function' : 'event') : undefined,
        time: this.times.get(stored.id),
        components: this.componentTimes.get(stored.id),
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

  timedIn(blockId: string): Timed[] {
    return this.of(blockId).flatMap(({ id, name, time, components }) => [
      ...(time ? [{ id, name, time }] : []),
      ...(components?.rows() ?? []).flatMap((row, index) =>
        row.component.time ? { id: `${id} ${index}`, name: row.component.name, time: row.time } : [],
      ),
    ]);
  }

  fields(): AnyField[] {
    return this.all().flatMap(({ time, components }) => [time ?? [], components ?? []].flat());
  }

  copy(lines: CarriedLine[], blockId: string): void {
    const copies = lines.map((line) => {
      const components = line.components?.value();
      return {
        ...line,
        id: newTarget().id,
        blockId,
        time: line.time && timeField(line.time.typed()),
        components: components && new ComponentTimes(() => components),
      };
    });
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
    const writes = this.all().flatMap(({ id, stored, blockId, follows, time, components }) => {
      if (id === stored.id) {
        const moves = blockId !== stored.blockId && (several || this.sentTo().has(id));
        return changeTo(entityOf(stored), stored, {
          ...(moves && { blockId }),
          ...(time?.changed() && { time: time.value() }),
          ...(components?.changed() && { components: components.value() }),
        });
      }
      const quantity = follows ? headCountOf(follows === 'function' ? blockId : null) : stored.quantity;
      const fields = {
        ...copiedValues(entityOf(stored), stored),
        eventId: stored.eventId,
        blockId,
        quantity,
        time: time?.value() ?? null,
        ...(components && { components: components.value() }),
      };
      return changeTo(entityOf(stored), { id, version: 0 }, fields);
    });
    return [...removals, ...writes];
  }

  private latest(line: Line): Line {
    return findRow(this.hotel.view().records, entityOf(line), line.id) ?? line;
  }
}
