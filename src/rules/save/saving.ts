import { type Message, message } from '../../words/message';
import { type Difference, differences } from '../records/differences';
import type { WritableEntity } from '../records/entities';
import { type EventFile, eventFile } from '../records/event-file';
import { LIMITS } from '../records/limits';
import type { Lock } from '../records/locks';
import { findRow, Overlay, type RecordSource } from '../records/record-source';
import {
  type Actor,
  type Entity,
  type FieldsOf,
  type Row,
  sameValue,
  type Stored,
  type TypedUnder,
} from '../records/records';
import { Refusal } from '../records/refusal';
import { tooMuchWork } from './save-limits';

/** What only the server knows. A device leaves these questions to it. */
export interface Registry {
  takeOrderNumber(year: number): number;
  /** True for a number issued before a restore, which may be on paper with revisions that the server has lost. */
  isRetiredNumber(number: string): boolean;
  belongsElsewhere(id: string): boolean;
  emailUsedElsewhere(email: string): boolean;
}

export interface SaveContext {
  actor: Actor;
  now: string;
  newId(): string;
  registry?: Registry;
  typedUnder?: TypedUnder;
  /** For a save that gives back lost work: the records that it speaks for, and whether it yields a room that is taken. */
  recovered?: { spokenFor: ReadonlySet<string>; givesWay: boolean };
}

export const missing = (entity: WritableEntity): Refusal =>
  new Refusal('missing', message('rules.save.missing', { kind: message(`terms.entity.${entity}`) }));

/** One save in progress: the records as they stood before it, and as it has left them so far. */
export class Saving {
  readonly after: Overlay;
  readonly notes: Message[] = [];
  readonly clashes: Lock[] = [];
  private readonly unchangedFiles = new Map<string, EventFile>();

  constructor(
    readonly before: RecordSource,
    readonly context: SaveContext,
  ) {
    this.after = new Overlay(before);
  }

  get property(): Row<'Property'> {
    return this.require('Property', this.context.actor.propertyId);
  }

  require<E extends WritableEntity>(entity: E, id: string): Row<E> {
    const row = findRow(this.after, entity, id);
    if (!row) throw missing(entity);
    return row;
  }

  file(eventId: string): EventFile {
    if (this.after.hasChanged(eventId)) return this.after.changedFile(eventId);
    const file = this.unchangedFiles.get(eventId) ?? eventFile(this.before.ofEvent(eventId));
    this.unchangedFiles.set(eventId, file);
    return file;
  }

  differences(eventId: string): Difference[] {
    return differences(this.before.ofEvent(eventId), this.after.ofEvent(eventId));
  }

  write<E extends Entity>(entity: E, id: string, fields: FieldsOf[E]): void {
    this.put({ entity, id, version: (this.before.get(id)?.version ?? 0) + 1, fields } as Stored);
  }

  private put(record: Stored): void {
    this.after.put(record);
    if (this.after.written.size > LIMITS.recordsWritten) throw tooMuchWork();
  }

  /** Changes nothing, the version included, unless some value differs. */
  patch<E extends Entity>(entity: E, id: string, patch: Partial<FieldsOf[E]>): void {
    const held: Record<string, unknown> = { ...this.after.get(id)?.fields };
    if (Object.entries(patch).every(([field, value]) => sameValue(held[field], value))) return;
    const stamp = 'updatedAt' in held ? { updatedAt: this.context.now } : {};
    this.write(entity, id, { ...held, ...patch, ...stamp } as FieldsOf[E]);
  }

  log(entry: Omit<FieldsOf['HistoryEntry'], 'at' | 'userId'>, userId: string | null = this.context.actor.id): void {
    const { now, recovered } = this.context;
    const fields = Object.assign({}, entry, { userId, at: now }, recovered && { recovered: true as const });
    this.put({ entity: 'HistoryEntry', id: this.context.newId(), version: 1, fields });
  }
}
