import { type EventSummary, summarize } from '../../rules/overview/summary';
import { eventFile } from '../../rules/records/event-file';
import { Overlay, type RecordSource } from '../../rules/records/record-source';
import type { Actor } from '../../rules/records/records';
import { Refusal } from '../../rules/records/refusal';
import { applySave } from '../../rules/save/save';
import type { QueuedSave } from './queued-save';
import { CATALOGUE } from './stored-files';

/** Any pull may bring a rival for a queued booking, so the saves that go next are judged afresh each time. */
const ALWAYS_REPLAYED = 50;

/** The records as they will be once the outbox has been sent. A long outbox is replayed only where it has changed. */
export class Replay {
  records: Overlay;
  /** Of the events that unsent saves have changed. */
  readonly summaries = new Map<string, EventSummary>();
  private outbox = new Set<QueuedSave>();

  constructor(private readonly held: RecordSource) {
    this.records = new Overlay(held);
  }

  update(outbox: readonly QueuedSave[], changedFiles: Iterable<string>, actor: Actor): void {
    const queued = new Set(outbox);
    const stale = new Set(changedFiles);
    const touch = ({ fileIds }: QueuedSave) => fileIds.forEach((id) => stale.add(id));
    for (const save of this.outbox) if (!queued.has(save)) touch(save);
    outbox.forEach((save, index) => (index < ALWAYS_REPLAYED || !this.outbox.has(save)) && touch(save));
    this.outbox = queued;

    // Every save reads the catalogue, and one that has many files takes them all along.
    const isStale = ({ fileIds }: QueuedSave) => stale.has(CATALOGUE) || fileIds.some((id) => stale.has(id));
    for (let size = -1; size < stale.size;) {
      size = stale.size;
      outbox.filter(isStale).forEach(touch);
    }
    if (stale.has(CATALOGUE)) this.records = new Overlay(this.held);
    for (const id of stale) this.records.forgetEvent(id);
    for (const save of outbox.filter(isStale)) this.apply(save, actor);
    for (const id of stale) {
      if (this.records.hasChanged(id)) this.summaries.set(id, summarize(id, eventFile(this.records.ofEvent(id))));
      else this.summaries.delete(id);
    }
  }

  private apply({ saveId, changes, savedAt, typedUnder }: QueuedSave, actor: Actor): void {
    const { held, records } = this;
    let ids = 0;
    // A pull can bring a save's records before its reply does.
    const unseen = changes.filter(({ id, version }) => version > 0 || !held.get(id));
    try {
      const context = { actor, typedUnder, now: savedAt, newId: () => `${saveId}.${ids++}` };
      // Versions stay the server's, because the next change quotes one to say how much its author has seen.
      for (const record of applySave(records, unseen, context).writes)
        records.put({ ...record, version: held.get(record.id)?.version ?? 1 });
    } catch (error) {
      // The save no longer fits what the device holds, so it is not shown. The server has the last word on it.
      if (!(error instanceof Refusal)) throw error;
    }
  }
}
