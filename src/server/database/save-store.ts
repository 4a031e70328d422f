import { LIMITS } from '../../rules/records/limits';
import type { Lock } from '../../rules/records/locks';
import { type Entity, eventIdOf, type Stored } from '../../rules/records/records';
import { remembered } from '../../rules/records/remembered';
import { tooMuchWork } from '../../rules/save/save-limits';
import type { Span } from '../../rules/time/property-time';
import type { Database } from './database';
import type { KnownEntries } from './entry-cache';
import { RecordStore } from './record-store';

/**
 * The records as one save finds them. The rules ask for the same ones many times, and each is read once. The save is
 * refused as soon as it has read or written more than its share, since every hotel on the server waits for it.
 * Read nothing after `put`, because later saves are given the entries that this one has read.
 */
export class SaveStore extends RecordStore {
  private readonly records = new Map<string, Stored | undefined>();
  private readonly lists = new Map<string, Stored[]>();
  private readonly locks = new Map<string, Lock[]>();
  private readonly spent = { recordsRead: 0, locksRead: 0, lengthRead: 0, lengthWritten: 0 };
  private readonly known: KnownEntries;

  constructor(database: Database, propertyId: string) {
    super(database, database.epochs, propertyId);
    this.known = database.entryCache.of(propertyId);
  }

  private spend(limit: keyof SaveStore['spent'], amount: number): void {
    this.spent[limit] += amount;
    if (this.spent[limit] > LIMITS[limit]) throw tooMuchWork();
  }

  protected override read(json: string): string {
    this.spend('recordsRead', 1);
    this.spend('lengthRead', json.length);
    return json;
  }

  protected override written(json: string): string {
    this.spend('lengthWritten', json.length);
    return json;
  }

  override get(id: string): Stored | undefined {
    return (
      this.known.records.get(id) ??
      remembered(this.records, id, () => {
        const record = super.get(id);
        if (record && eventIdOf(record) === undefined) this.known.records.set(id, record);
        return record;
      })
    );
  }

  override ofEvent(eventId: string): Stored[] {
    return remembered(this.lists, `of ${eventId}`, () => {
      const records = super.ofEvent(eventId);
      for (const record of records) this.records.set(record.id, record);
      return records;
    });
  }

  override entries(entity: Entity): Stored[] {
    return remembered(this.lists, entity, () => super.entries(entity));
  }

  override namesakes(entity: Entity, key: string): Stored[] {
    return remembered(this.known.lists, `${entity} named ${key}`, () => super.namesakes(entity, key));
  }

  override wholeVenues(): Stored[] {
    return remembered(this.known.lists, 'wholes', () => super.wholeVenues());
  }

  override closuresOf(venueId: string): Stored[] {
    return remembered(this.known.lists, `closures of ${venueId}`, () => super.closuresOf(venueId));
  }

  override locksStarting(venueId: string, window: Span): Lock[] {
    const key = `${venueId} ${window.start} ${window.end}`;
    const locks = remembered(this.locks, key, () => super.locksStarting(venueId, window));
    // A look that finds none is work too.
    this.spend('locksRead', locks.length + 1);
    return locks;
  }
}
