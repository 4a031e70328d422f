import type { Stored } from '../../rules/records/records';
import type { Span } from '../../rules/time/property-time';
import type { SyncState } from './local-database';

export const isCreation = ({ entity, fields }: Stored): boolean =>
  entity === 'HistoryEntry' && fields.field === 'event';

/** How much of the hotel a tab can vouch for, while a first download or a launch is still bringing the rest. */
export class Coverage {
  /** A first download brings the rooms before the menus and the orders, so totals are too low until it is over. */
  readonly downloadIsOver: boolean;
  /** Every event that is not over, if only with its blocks. */
  readonly holdsUpcoming: boolean;
  readonly holdsAll: boolean;
  /** For a department, all is only the orders from this date on. */
  readonly ordersFrom: string | undefined;

  /** `read` is how much of the device's database is in memory. */
  constructor(
    private readonly download: Partial<
      Pick<SyncState, 'downloaded' | 'heldFrom' | 'cutShort' | 'wholeBefore' | 'ordersFrom'>
    >,
    private readonly read: Span | 'all' | 'nothing',
  ) {
    this.downloadIsOver = download.downloaded === null;
    this.holdsUpcoming = read === 'all' && (this.downloadIsOver || !!download.heldFrom);
    this.holdsAll = read === 'all' && this.downloadIsOver;
    this.ordersFrom = download.ordersFrom ?? undefined;
  }

  holdsBlocksIn({ start, end }: Span): boolean {
    const { read, download } = this;
    const isRead = typeof read === 'string' ? read === 'all' : start >= read.start && end <= read.end;
    return isRead && (this.downloadIsOver || (!!download.heldFrom && start >= download.heldFrom));
  }

  /** One that was booked since the download began has come whole too, which the first entry of its history shows. */
  isWhole(eventId: string, records: readonly Stored[]): boolean {
    if (this.downloadIsOver) return true;
    const { cutShort, wholeBefore = '' } = this.download;
    const isPassed = eventId < wholeBefore && records.some(({ id }) => id === eventId);
    return isPassed || (eventId !== cutShort && records.some(isCreation));
  }
}
