// Compares three states of each record: where the histories parted, what a device kept, and what the server has now.
import { declarationOf } from '../records/entities';
import type { RecordSource } from '../records/record-source';
import { sameValue, type Stored } from '../records/records';
import { areAlike, successorOf } from './likeness';
import type { Comparison, Kept, Numbered } from './protocol';
import { idsNamed, isMadeAfresh, valuesOf } from './record-values';

/**
 * `retyped` is sent only if its user says so. The others cannot be sent: a colleague has `changed` it since, it
 * `awaitsUser` to be added again, or it has to be made `afresh`.
 */
export type Fate = 'send' | 'retyped' | 'changed' | 'awaitsUser' | 'afresh';

/** Values of one record that the server lacks, and which share a fate. */
export interface Finding {
  kept: Stored;
  present: Stored | undefined;
  values: Record<string, unknown>;
  fate: Fate;
}

interface Setting extends Comparison {
  /** The server's records now, with at least the catalogues and the kept event. */
  source: RecordSource;
  userId: string;
  /** The events that import's rule takes for the kept one. */
  sameEvents: readonly string[];
}

/** The records among which one that was typed again would be. */
export function neighboursOf(source: RecordSource, { subjectId, records, named }: Kept): Stored[] {
  const successors = [...records, ...named].flatMap((lost) => successorOf(source, lost) ?? []);
  const [{ entity }] = records as [Stored];
  const { scope, unique } = declarationOf(entity);
  const beside = scope === 'event' ? source.ofEvent(subjectId) : unique ? [] : source.entries(entity);
  return [...successors, ...beside.filter((record) => record.entity !== 'HistoryEntry')];
}

const declaredValues = (record: Stored): Record<string, unknown> =>
  Object.fromEntries(
    Object.entries(valuesOf(record)).filter(([field]) => field in declarationOf(record.entity).fields),
  );

/** A record's times are saved together, and every other field on its own. */
function fieldGroups({ entity }: Stored): string[][] {
  const declared = Object.entries(declarationOf(entity).fields);
  const times = declared.flatMap(([field, { kind }]) => (kind === 'instant' || kind === 'localTime' ? field : []));
  return [times, ...declared.flatMap(([field]) => (times.includes(field) ? [] : [[field]]))];
}

function withSuccessors(record: Stored, successors: Map<unknown, string>): Stored {
  const swap = (value: unknown): unknown => (Array.isArray(value) ? value.map(swap) : (successors.get(value) ?? value));
  const values = Object.entries(valuesOf(record)).map(([field, value]) => [field, swap(value)]);
  return { ...record, fields: Object.fromEntries(values) as object } as Stored;
}

class Comparing {
  private readonly addedSince: Stored[];

  constructor(
    private readonly kept: Kept,
    private readonly setting: Setting,
  ) {
    const own = new Set(kept.records.map(({ id }) => id));
    this.addedSince = neighboursOf(setting.source, kept).filter(({ id }) => !own.has(id) && this.isAddedSince(id));
  }

  findings(): Finding[] {
    const successors = new Map<unknown, string>();
    for (const lost of this.kept.named) successors.set(lost.id, this.successorOf(lost)?.id ?? lost.id);
    const found = this.kept.records
      .filter((record) => this.isNewest(record))
      .flatMap((record) => this.ofRecord(withSuccessors(record, successors)));
    // Each round follows one more step of the way from a line to its function to its event.
    return [1, 2].reduce((findings) => findings.map((each) => this.withDependencies(each, findings)), found);
  }

  private isAddedSince(id: string): boolean {
    return !this.setting.pasts[id]?.base;
  }

  private successorOf(lost: Stored): Stored | undefined {
    const successor = successorOf(this.setting.source, lost);
    return successor && this.isAddedSince(successor.id) ? successor : undefined;
  }

  /** Whoever gave back a later version has answered for this one. */
  private isNewest(record: Numbered): boolean {
    const { sharedUpTo, pasts } = this.setting;
    const givenBack = pasts[record.id]?.givenBack ?? 0;
    if (sharedUpTo === null || (record.seq ?? 0) <= sharedUpTo) return false;
    // A lost order stays on the list of the one who gave its event back.
    return isMadeAfresh(record) && !this.kept.sent ? givenBack < record.version : givenBack <= record.version;
  }

  private ofRecord(kept: Stored): Finding[] {
    const present = this.setting.source.get(kept.id) ?? this.successorOf(kept);
    const found = present ? this.ofChanged(kept, present) : this.ofAdded(kept);
    if (!isMadeAfresh(kept)) return found;
    const isMadeAgain = this.addedSince.some(({ entity }) => entity === kept.entity);
    return isMadeAgain ? [] : found.slice(0, 1).map((finding) => ({ ...finding, fate: 'afresh' }));
  }

  private ofAdded(kept: Stored): Finding[] {
    const { userId, sameEvents } = this.setting;
    const values = declaredValues(kept);
    if (values['deleted']) return [];
    const finding = (fate: Fate): Finding[] => [{ kept, present: undefined, values, fate }];
    // No device holds a password, and a user cannot be added without one.
    if (kept.entity === 'User') return kept.fields.active ? finding('afresh') : [];
    for (const field of Object.keys(values)) if (this.namesLostUser(kept, field)) values[field] = userId;
    const isRetyped =
      kept.entity === 'Event'
        ? sameEvents.some((id) => this.isAddedSince(id))
        : this.addedSince.some((other) => areAlike(kept, other));
    return finding(isRetyped ? 'retyped' : 'send');
  }

  private ofChanged(kept: Stored, present: Stored): Finding[] {
    const [mine, theirs, base] = [valuesOf(kept), valuesOf(present), this.setting.pasts[kept.id]?.base];
    const differ = (fields: string[], one: typeof base, other: typeof base) =>
      fields.some((field) => !sameValue(one?.[field], other?.[field]));
    const groups = fieldGroups(kept);
    if (mine['deleted']) {
      const fate = differ(groups.flat(), base, theirs) ? 'changed' : 'send';
      return theirs['deleted'] ? [] : [{ kept, present, values: { deleted: true }, fate }];
    }
    const byFate = new Map<Fate, Finding['values']>();
    for (const fields of groups.filter((each) => (!base || differ(each, base, mine)) && differ(each, theirs, mine))) {
      const awaitsUser = fields.some((field) => this.namesLostUser(kept, field));
      const fate =
        !base || theirs['deleted'] || differ(fields, base, theirs) ? 'changed' : awaitsUser ? 'awaitsUser' : 'send';
      byFate.set(fate, { ...byFate.get(fate), ...Object.fromEntries(fields.map((field) => [field, mine[field]])) });
    }
    return [...byFate].map(([fate, values]) => ({ kept, present, values, fate }));
  }

  private namesLostUser(record: Stored, field: string): boolean {
    const declared = declarationOf(record.entity).fields[field];
    const id = valuesOf(record)[field];
    return declared?.kind === 'id' && declared.refers === 'User' && !!id && !this.setting.source.get(id as string);
  }

  /** What needs a record that is held back or gone is held back too, and so is a removal that others depend on. */
  private withDependencies(finding: Finding, all: readonly Finding[]): Finding {
    if (finding.fate !== 'send') return finding;
    const { source } = this.setting;
    if (finding.values['deleted']) {
      const isStillNamed = source.ofEvent(this.kept.subjectId).some((record) => {
        const sent = all.find(({ kept, fate }) => kept.id === record.id && fate === 'send');
        const values = { ...valuesOf(record), ...sent?.values };
        return !values['deleted'] && idsNamed(record, values).includes(finding.kept.id);
      });
      return isStillNamed ? { ...finding, fate: 'changed' } : finding;
    }
    for (const id of idsNamed(finding.kept, finding.values)) {
      const named = source.get(id);
      if (named && valuesOf(named)['deleted']) return { ...finding, fate: 'changed' };
      const added = named ? undefined : all.find(({ kept }) => kept.id === id);
      if (added && added.fate !== 'send') return { ...finding, fate: added.fate };
    }
    return finding;
  }
}

/** All that a device has kept of one subject and the server lacks. */
export const findingsOf = (kept: Kept, setting: Setting): Finding[] => new Comparing(kept, setting).findings();
