// What a file's rows would do to a hotel, worked out without changing it.
import type { EventBrief } from '../../rules/overview/summary';
import type { WritableEntity } from '../../rules/records/entities';
import type { EventFile } from '../../rules/records/event-file';
import { groupBy } from '../../rules/records/group-by';
import { against, type FieldRule, INPUTS } from '../../rules/records/inputs';
import { findRow, Overlay, type RecordSource } from '../../rules/records/record-source';
import { type Actor, type Change, type Row, rowsOf } from '../../rules/records/records';
import { Refusal } from '../../rules/records/refusal';
import { nameKey } from '../../rules/records/twins';
import { applySave, type Outcome } from '../../rules/save/save';
import { missing } from '../../rules/save/saving';
import type { Words } from '../../words/message';
import type { Column } from '../columns';
import type { Answers } from '../read/conventions';
import { type Place, rowName } from '../read/places';
import type { Findings, Problem } from '../read/problems';
import type { Table } from '../read/table';

export type KnownEvent = Pick<EventBrief, 'id' | 'name' | 'clientName' | 'reference' | 'status'> & {
  blocks: readonly { venueId: string; localStart: string }[];
};

/** The hotel that rows are imported into. */
export interface Destination {
  source: RecordSource;
  /** Every one of them, since a device's source holds only a few. */
  events: Iterable<KnownEvent>;
  filesOf: (eventIds: string[]) => EventFile[] | Promise<EventFile[]>;
  actor: Actor;
  now: string;
  newId: () => string;
  /** Awaited between rows, where a screen can draw. Reject to give up. */
  pause?: () => Promise<void> | undefined;
}

export const OUTCOMES = ['add', 'update', 'skip'] as const;

/** One catalogue entry or event, under the first of its rows. */
export interface Entry extends Place {
  outcome: (typeof OUTCOMES)[number];
  name: string;
  details: Words[];
  /** Of an event that is skipped, though its rows say something else than the hotel has. */
  differs?: boolean;
}

export interface PlannedSave {
  title: Words;
  changes: Change[];
}

export interface Plan extends Findings {
  entries: Entry[];
  /** The definites that come in as tentative, each with what it clashes with. */
  demoted: Problem[];
  /** In the order in which they must be made. */
  saves: PlannedSave[];
}

/** A plan in the making, with the hotel's records as its saves so far would leave them. */
export class Planning {
  readonly plan: Plan = { entries: [], problems: [], questions: [], ticks: [], demoted: [], notes: [], saves: [] };
  readonly records: Overlay;
  readonly property: Row<'Property'>;

  constructor(
    readonly hotel: Destination,
    private readonly table: Table,
    readonly answers: Answers,
  ) {
    this.records = new Overlay(hotel.source);
    const property = findRow(hotel.source, 'Property', hotel.actor.propertyId);
    if (!property) throw missing('Property');
    this.property = property;
  }

  rowName(row: number): Words {
    return rowName(this.table.sheets, row);
  }

  refuse(row: number, column: Column | undefined, message: Words): void {
    const header = column && this.table.headings.find((heading) => heading.column === column)?.header;
    this.plan.problems.push({ row, header, message });
  }

  /** Checks one cell with its field's rule, which a refused save could not trace to a column. Empty passes. */
  fits(row: number, column: Column, rule: FieldRule, value: unknown): boolean {
    const reading = value === null || value === undefined ? { value } : against(rule, value);
    if ('problem' in reading) this.refuse(row, column, reading.problem);
    return 'value' in reading;
  }

  /** Runs the write path, and keeps nothing. */
  rehearse(changes: Change[]): Outcome | Refusal {
    try {
      return applySave(this.records, changes, this.hotel);
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  }

  keep(save: PlannedSave, { writes }: Outcome): void {
    this.plan.saves.push(save);
    for (const record of writes) if (record.entity !== 'HistoryEntry') this.records.put(record);
  }

  /** A catalogue by `nameKey`. Of entries that share a name, the active one comes first. */
  named<E extends 'Venue' | 'EventType' | 'MenuItem' | 'RequirementItem'>(entity: E): Map<string, Row<E>[]> {
    const entries = rowsOf(this.records.entries(entity), entity).sort((a, b) => Number(b.active) - Number(a.active));
    return groupBy(entries, ({ name }) => nameKey(name));
  }
}

export const ruleOf = (entity: WritableEntity, field: string): FieldRule | undefined =>
  (INPUTS[entity] as Record<string, FieldRule>)[field];
