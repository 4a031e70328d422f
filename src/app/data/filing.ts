import { eventFile } from '../../rules/records/event-file';
import { EDITION } from '../../rules/records/format';
import type { Stored } from '../../rules/records/records';
import { summarize } from '../../rules/records/summary';
import { type Surroundings, surroundingsOf, upgradeRecord, upgradeSave } from '../../rules/records/upgrade';
import type { LocalDatabase, SyncState } from './local-database';
import type { QueuedSave } from './queued-save';
import { byFile, CATALOGUE, type StoredSummary, weekOf } from './stored-files';

const MANY_FILES = 50;
const FILES_PER_UPGRADE_STEP = 500;

function storedSummary(id: string, records: Stored[], stamp: number): StoredSummary {
  const summary = summarize(id, eventFile(records));
  const weeks = new Set(summary.event?.blocks.flatMap(({ start, end }) => [weekOf(start), weekOf(end)]));
  return Object.assign(summary, { stamp, weeks: [...weeks] });
}

/** A record never replaces one of its own or a higher version. Returns `held` itself if nothing is new. */
function merged(held: Stored[], arrived: Stored[]): Stored[] {
  if (held.length === 0) return arrived;
  const records = new Map(held.map((record) => [record.id, record]));
  let changed = false;
  for (const record of arrived) {
    if (record.version <= (records.get(record.id)?.version ?? 0)) continue;
    records.set(record.id, record);
    changed = true;
  }
  return changed ? [...records.values()] : held;
}

/** In 0.1.0 a save had one file. */
function upgradeQueuedSave(
  { fileId, ...save }: QueuedSave & { fileId?: string },
  surroundings: Surroundings,
): QueuedSave {
  return upgradeSave(fileId === undefined ? save : { ...save, fileIds: [fileId] }, surroundings);
}

/** Puts records into their files, in this release's format. Use it inside one of the database's write transactions. */
export class Filing {
  constructor(private readonly database: LocalDatabase) {}

  private async surroundings(arriving: Stored[] = []): Promise<Surroundings> {
    const [held = []] = await this.database.readFiles([CATALOGUE]);
    const records = new Map(merged(held, arriving).map((record) => [record.id, record]));
    return surroundingsOf(records, this.database.propertyId);
  }

  async upgradeStored({ upgraded, stamp }: SyncState): Promise<void> {
    const surroundings = await this.surroundings();
    const since = upgraded.edition === EDITION ? upgraded.stamp : -1;
    const ids = await this.database.summaries.where('stamp').above(since).primaryKeys();
    while (ids.length > 0) {
      const step = ids.splice(0, FILES_PER_UPGRADE_STEP);
      const files = await this.database.readFiles(step);
      await this.writeFiles(new Map(step.map((id, index) => [id, files[index] ?? []])), surroundings, stamp);
    }
    await this.database.outbox
      .toCollection()
      .modify((save, row) => void (row.value = upgradeQueuedSave(save, surroundings)));
  }

  /** A first download brings many files in order of id and nearly all new, so one look at the keys saves a read of each. */
  private async possiblyHeld(ids: string[]): Promise<string[]> {
    if (ids.length < MANY_FILES) return ids;
    const sorted = ids.toSorted();
    const held = new Set(
      await this.database.files.where(':id').between(sorted[0], sorted.at(-1), true, true).primaryKeys(),
    );
    return ids.filter((id) => held.has(id));
  }

  async storeRecords(records: Stored[], stamp: number): Promise<void> {
    const files = byFile(records);
    const surroundings = await this.surroundings(files.get(CATALOGUE));
    const heldIds = await this.possiblyHeld([...files.keys()]);
    const heldFiles = await this.database.readFiles(heldIds);
    for (const [index, id] of heldIds.entries()) {
      const file = merged(heldFiles[index] ?? [], files.get(id) ?? []);
      if (file === heldFiles[index]) files.delete(id);
      else files.set(id, file);
    }
    await this.writeFiles(files, surroundings, stamp);
  }

  /** Arrivals are upgraded too, because a phone build may be newer than its server. */
  private async writeFiles(files: Map<string, Stored[]>, surroundings: Surroundings, stamp: number): Promise<void> {
    const upgraded = [...files].map(([id, file]) => ({
      id,
      file: file.map((record) => upgradeRecord(record, surroundings)),
    }));
    await Promise.all([
      this.database.files.bulkPut(
        upgraded.map(({ file }) => JSON.stringify(file)),
        [...files.keys()],
      ),
      this.database.summaries.bulkPut(upgraded.map(({ id, file }) => storedSummary(id, file, stamp))),
    ]);
  }
}
