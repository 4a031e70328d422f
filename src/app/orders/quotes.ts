import { inject, Injectable } from '@angular/core';
import { snapshotOf } from '../../rules/orders/snapshot';
import { Refusal } from '../../rules/records/refusal';
import { message } from '../../words/message';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { shareSheet } from './share-sheet';

@Injectable({ providedIn: 'root' })
export class Quotes {
  private readonly connection = inject(Connection);
  private readonly hotel = inject(Hotel);

  /** Shares the event as it stands, unsent changes included. */
  async share(eventId: string): Promise<void> {
    const { hotel } = this;
    const [{ quoteSheet }, [file] = []] = await Promise.all([
      import('./quote-sheet'),
      this.connection.store.filesOf([eventId]),
    ]);
    const [event, property] = [file?.event, hotel.property()];
    if (!file || !event || !property) throw new Refusal('missing', message('shell.notHeld.event'));
    const snapshot = snapshotOf(hotel.view().records, property, { ...file, event });
    const { optionDate, minimumSpend } = event;
    const terms = { optionDate, minimumSpend, payments: file.payments, today: hotel.today().date };
    await shareSheet(quoteSheet(snapshot, terms, hotel.speaker()), hotel.speaker());
  }
}
