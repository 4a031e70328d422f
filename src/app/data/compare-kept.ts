// Works out, with the server, what it lacks of each thing that the device has kept.
import { locksHeldBy, Ranking } from '../../rules/booking/ranks';
import { currentBill, eventFile } from '../../rules/records/event-file';
import { groupBy } from '../../rules/records/group-by';
import { findRow, nameOf, Overlay, type RecordSource } from '../../rules/records/record-source';
import type { Actor, Entity } from '../../rules/records/records';
import { surroundingsOf, upgradeRecord } from '../../rules/upgrade/upgrade';
import { type Finding, findingsOf, neighboursOf } from '../../rules/recovery/findings';
import { type Difference, findingInWords } from '../../rules/recovery/in-words';
import { idsNamed } from '../../rules/recovery/record-values';
import { tipOf } from '../../rules/recovery/lineage';
import { type Comparison, IDS_PER_REQUEST, type Kept, type Offered } from '../../rules/recovery/protocol';
import { mayWrite } from '../../rules/save/authorize';
import { matcherOf } from '../../sheets/import/known-events';
import type { Api } from './api';
import { HeldRecords } from './held-records';
import type { LocalDatabase } from './local-database';
import { CATALOGUE } from './stored-files';

export interface Compared {
  kept: Kept;
  entity: Entity;
  name: string;
  isOnServer: boolean;
  isBilled: boolean;
  /** Those that had one of its rooms before it, when the server was lost. */
  aheadIds: string[];
  /** Whether this user's role allows it to be sent. */
  maySend: boolean;
  findings: Finding[];
  differences: Difference[];
  /** The names of the catalogue entries that it needs and the server lacks. */
  lacking: string[];
  offered: Offered[];
  /** Whether the server knows that some device has answered for these versions. */
  isGivenBack: boolean;
}

async function comparisonOf(api: Api, { lineage }: Kept, ids: string[]): Promise<Comparison> {
  const whole: Comparison = { sharedUpTo: null, pasts: {} };
  while (ids.length > 0) {
    const { sharedUpTo, pasts } = await api.compare(lineage, ids.splice(0, IDS_PER_REQUEST));
    Object.assign(whole, { sharedUpTo, pasts: { ...whole.pasts, ...pasts } });
  }
  return whole;
}

/** For each kept event that the server lacks, the server's events that import would take it for. */
async function sameEventsOf(database: LocalDatabase, source: RecordSource, all: Kept[]) {
  const lacking = all.flatMap(({ key, records }) => {
    const { event, blocks } = eventFile(records);
    return event && !source.get(event.id) ? { key, event: { ...event, blocks } } : [];
  });
  const summaries = lacking.length > 0 ? await database.summaries.toArray() : [];
  const matches = matcherOf(summaries.flatMap(({ event }) => event ?? []));
  return new Map(lacking.map(({ key, event }) => [key, matches(event)]));
}

/** Says who was ahead of an event, by the records as they were kept. */
function aheadAsKept(source: RecordSource, ofLoss: Kept[]): (eventId: string) => string[] {
  const asKept = new Overlay(source);
  for (const record of ofLoss.flatMap(({ records }) => records)) asKept.put(record);
  const ranking = new Ranking(asKept);
  return (eventId) =>
    locksHeldBy(asKept, eventId).flatMap((lock) => ranking.aheadOf(lock).map(({ holder }) => holder.id));
}

function described(source: RecordSource, kept: Kept, findings: Finding[]) {
  const withLost = new Overlay(source);
  for (const record of [...kept.named, ...kept.records]) if (!source.get(record.id)) withLost.put(record);
  const needed = new Set(findings.flatMap((finding) => idsNamed(finding.kept, finding.values)));
  return {
    lacking: kept.named.flatMap(({ id }) => (needed.has(id) && !source.get(id) ? nameOf(withLost, id) : [])),
    entity: withLost.get(kept.subjectId)?.entity ?? 'Event',
    // A closure has no name of its own.
    name: nameOf(withLost, findRow(withLost, 'VenueClosure', kept.subjectId)?.venueId ?? kept.subjectId),
    differences: findings.flatMap((finding) => findingInWords(withLost, finding)),
  };
}

/** Undefined if the server has moved on from the device's copy, which then has to be brought up to date first. */
export async function compareKept(database: LocalDatabase, api: Api, me: Actor): Promise<Compared[] | undefined> {
  const stored = await database.kept.toArray();
  const fileIds = [CATALOGUE, ...new Set(stored.map(({ subjectId }) => subjectId))];
  const source = new HeldRecords();
  (await database.readFiles(fileIds)).forEach((file, index) => source.holdFile(fileIds[index] ?? '', file));
  const surroundings = surroundingsOf(source, me.propertyId);
  const all = stored.map((kept) => ({
    ...kept,
    records: kept.records.map((each) => upgradeRecord(each, surroundings)),
  }));
  const sameEvents = await sameEventsOf(database, source, all);

  const compared: Compared[] = [];
  for (const ofLoss of groupBy(all, ({ lineage }) => tipOf(lineage)).values()) {
    const own = new Set(ofLoss.flatMap((kept) => [...kept.records, ...neighboursOf(source, kept)]).map(({ id }) => id));
    const others = ofLoss.flatMap(({ key }) => sameEvents.get(key) ?? []);
    const comparison = await comparisonOf(api, ofLoss[0], [...own, ...others]);
    const { sharedUpTo, pasts } = comparison;
    const versionHere = (id: string) => source.get(id)?.version ?? 0;
    if (sharedUpTo !== null && [...own].some((id) => pasts[id]?.version !== versionHere(id))) return undefined;

    const aheadOf = aheadAsKept(source, ofLoss);
    for (const kept of ofLoss as Kept[]) {
      const setting = { ...comparison, source, userId: me.id, sameEvents: sameEvents.get(kept.key) ?? [] };
      const findings = findingsOf(kept, setting);
      const newer = kept.records.filter(({ seq = 0 }) => seq > (sharedUpTo ?? Infinity));
      compared.push({
        kept,
        findings,
        ...described(source, kept, findings),
        isOnServer: !!source.get(kept.subjectId),
        isBilled: !!currentBill(eventFile(source.ofEvent(kept.subjectId))),
        aheadIds: aheadOf(kept.subjectId),
        maySend: kept.records.every(({ entity }) => mayWrite(me.role, entity)),
        offered: kept.records.map(({ entity, id, version }) => ({ entity, id, version, seen: versionHere(id) })),
        isGivenBack: newer.every(({ id, version }) => (pasts[id]?.givenBack ?? 0) >= version),
      });
    }
  }
  return compared;
}
