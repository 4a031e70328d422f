import { inject, Injectable } from '@angular/core';
import { Ranking } from '../../rules/booking/ranks';
import { snapshotOf } from '../../rules/orders/snapshot';
import type { EventFile } from '../../rules/records/event-file';
import { blockLock, type Lock } from '../../rules/records/locks';
import type { Row } from '../../rules/records/records';
import { Refusal } from '../../rules/records/refusal';
import { message } from '../../words/message';
import { Connection } from '../data/connection';
import { Hotel } from '../data/hotel';
import { ClientPapers } from './client/client-papers';

@Injectable({ providedIn: 'root' })
export class Quotes {
  private readonly connection = inject(Connection);
  private readonly hotel = inject(Hotel);
  private readonly papers = inject(ClientPapers);

  /** Shares the event as it stands, unsent changes included. */
  async share(eventId: string): Promise<void> {
    const { hotel } = this;
    const [{ quoteSheet }, [file] = []] = await Promise.all([
      import('./quote-sheet'),
      this.connection.store.filesOf([eventId]),
      this.connection.store.loadAll(),
    ]);
    const [event, property] = [file?.event, hotel.property()];
    if (!file || !event || !property) throw new Refusal('missing', message('shell.notHeld.event'));
    const snapshot = snapshotOf(hotel.view().records, property, { ...file, event });
    const { optionDate, minimumSpend } = event;
    const terms = { optionDate, minimumSpend, payments: file.payments, today: hotel.today().date };
    const ahead = this.locksAhead(event, file);
    await this.papers.share(quoteSheet(snapshot, { ...terms, ahead }, hotel.speaker()));
  }

  /** No quote is made while the rooms cannot be judged, since it would seem to promise them. */
  private locksAhead(event: Row<'Event'>, { blocks }: EventFile): Map<string, Lock[]> {
    return new Map(
      blocks.map((block) => {
        const locks = this.hotel.locksIn(block);
        if (!locks) throw new Refusal('missing', message('shell.notHeld.event'));
        return [block.id, new Ranking(locks).aheadOf(blockLock(event, block))];
      }),
    );
  }
}
