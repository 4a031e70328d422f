// What a pull gives an operations user, whose download may leave out the events that were long over when it began.
import { heldSchedule, scheduleFor } from '../rules/orders/schedule';
import { asOperationsGet } from '../rules/records/readers';
import { findRow } from '../rules/records/record-source';
import type { Actor } from '../rules/records/records';
import { seqOf } from '../rules/recovery/lineage';
import { addDays, clockAt } from '../rules/time/property-time';
import type { Database } from './database/database';
import { orderedUntil, orderRecordIdsUpTo } from './database/event-orders';
import { parseRecord, type RecordStore } from './database/record-store';

/** At least three months. */
const DAYS_BACK = 92;

/** A device has the orders of every day from a date on, and of every event that has changed since the mark. */
export interface Cut {
  from: string;
  mark: string;
}

interface Row {
  seq: number;
  eventId: string;
  /** Empty if it is left out. */
  json: string;
}

export class DepartmentPull {
  private readonly store: RecordStore;
  private readonly today: string;
  private readonly leftOut = new Map<string, boolean>();
  /** The events for which this page has brought what may have been left out. */
  private readonly completed = new Set<string>();
  readonly cut: Cut | undefined;

  /** Takes the cut that the download has already, or 'new' for a fresh one. */
  constructor(
    private readonly database: Database,
    private readonly user: Actor,
    now: Date,
    cut: Cut | 'new' | undefined,
  ) {
    this.store = database.records(user.propertyId);
    this.today = clockAt(now.toISOString(), findRow(this.store, 'Property', user.propertyId)?.timezone ?? 'UTC').date;
    this.cut =
      cut === 'new'
        ? { from: addDays(this.today, -DAYS_BACK), mark: database.epochs.markAt(this.store.lastSeq()) }
        : cut;
  }

  *rowsAfter(seq: number): Iterable<Row> {
    for (const row of this.store.changedForOperationsAfter(seq))
      yield { seq: row.seq, eventId: row.eventId, json: this.isLeftOut(row) ? '' : this.jsonOf(row.id) };
  }

  /** The row's record if the department may have it, after any others of its event that the device may lack. */
  asSent(row: Row): string | undefined {
    const json = row.json && this.forDepartment(row.json);
    return json && [...this.restOfEvent(row), json].join();
  }

  private isLeftOut({ seq, eventId }: Omit<Row, 'json'>): boolean {
    const { cut } = this;
    if (!cut || !eventId || seq > seqOf(cut.mark)) return false;
    const isLeftOut =
      this.leftOut.get(eventId) ??
      (isBefore(cut, heldSchedule(this.store, eventId)?.fields.audience?.until ?? '') &&
        orderedUntil(this.database, this.user.propertyId, eventId).every((date) => isBefore(cut, date)));
    this.leftOut.set(eventId, isLeftOut);
    return isLeftOut;
  }

  /** The event may have moved since, but if it was left out, it still has an order for the dates that it had then. */
  private restOfEvent({ seq, eventId }: Row): string[] {
    const { cut, database, user } = this;
    if (!cut || !eventId || seq <= seqOf(cut.mark) || this.completed.has(eventId)) return [];
    this.completed.add(eventId);
    if (!orderedUntil(database, user.propertyId, eventId).some((date) => isBefore(cut, date))) return [];
    return orderRecordIdsUpTo(database, user.propertyId, eventId, seqOf(cut.mark)).flatMap(
      (id) => this.forDepartment(this.jsonOf(id)) ?? [],
    );
  }

  private jsonOf(id: string): string {
    return this.store.jsonOf(id) as string;
  }

  private forDepartment(json: string): string | undefined {
    const record = parseRecord(json);
    if (record.entity === 'EventSchedule') {
      const fields = scheduleFor(this.user.department, record.fields, this.today);
      return fields && JSON.stringify({ ...record, fields });
    }
    const sent = asOperationsGet(this.user, record, this.store);
    return sent === record ? json : sent && JSON.stringify(sent);
  }
}

/** A function of the evening before can run into the first day. */
const isBefore = ({ from }: Cut, date: string): boolean => date < addDays(from, -1);
