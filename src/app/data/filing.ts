import { summarize } from '../../rules/overview/summary';
import { eventFile } from '../../rules/records/event-file';
import type { Stored } from '../../rules/records/records';
import { surroundingsOf, upgradeRecord, upgradeSave } from '../../rules/upgrade/upgrade';
import { OtherRelease } from './api';
import { keepNewer } from './keep-newer';
import type { LocalDatabase, SyncState } from './local-database';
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

/** Puts records into their files. Use it inside one of the database's write transactions. */
export class Filing {
  constructor(private readonly database: LocalDatabase) {}

  async upgradeStored(stamp: number): Promise<void> {
    const { database } = this;
    const [catalogue = []] = await database.readFiles([CATALOGUE]);
    const surroundings = surroundingsOf(new Map(catalogue.map((record) => [record.id, record])), database.propertyId);
    const upgraded = (file: Stored[] = []) => file.map((record) => upgradeRecord(record, surroundings));
    const ids = await database.files.toCollection().primaryKeys();
    while (ids.length > 0) {
      const step = ids.splice(0, FILES_PER_UPGRADE_STEP);
      const files = await database.readFiles(step);
      await this.writeFiles(new Map(step.map((id, index) => [id, upgraded(files[index])])), stamp);
    }
    await database.outbox.toCollection().modify((save, row) => void (row.value = upgradeSave(save, surroundings)));
  }

  keepNewer(state: SyncState): Promise<void> {
    return keepNewer(this.database, state);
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
    // A later release upgrades the database once, so nothing of this one may follow.
    if (this.database.isNewerThanApp) throw new OtherRelease();
    const files = byFile(records);
    const heldIds = await this.possiblyHeld([...files.keys()]);
    const heldFiles = await this.database.readFiles(heldIds);
    for (const [index, id] of heldIds.entries()) {
      const file = merged(heldFiles[index] ?? [], files.get(id) ?? []);
      if (file === heldFiles[index]) files.delete(id);
      else files.set(id, file);
    }
    await this.writeFiles(files, stamp);
  }

  private async writeFiles(files: Map<string, Stored[]>, stamp: number): Promise<void> {
    await Promise.all([
      this.database.files.bulkPut(
        [...files.values()].map((file) => JSON.stringify(file)),
        [...files.keys()],
      ),
      this.database.summaries.bulkPut([...files].map(([id, file]) => storedSummary(id, file, stamp))),
    ]);
  }
}
