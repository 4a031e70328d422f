import { inject, Injectable } from '@angular/core';
import { letterheadId } from '../../../rules/records/letterhead';
import { findRow } from '../../../rules/records/record-source';
import { Connection } from '../../data/connection';
import { Hotel } from '../../data/hotel';
import type { ClientSheet, Letterhead } from './client-sheet';

const PLAIN_PAPER: Letterhead = { logo: null, address: '', contactLine: '', terms: '' };

@Injectable({ providedIn: 'root' })
export class ClientPapers {
  private readonly connection = inject(Connection);
  private readonly hotel = inject(Hotel);

  /** The letterhead and the PDF code are both large, so they are loaded only now. */
  async share(sheet: ClientSheet): Promise<void> {
    const { hotel } = this;
    const id = letterheadId(hotel.me().propertyId);
    const [{ clientPdf }, { shareFile }] = await Promise.all([
      import('./client-pdf'),
      import('../../device/share'),
      this.connection.store.open(id),
    ]);
    const letterhead = findRow(hotel.view().records, 'Letterhead', id) ?? PLAIN_PAPER;
    await shareFile(await clientPdf(sheet, letterhead, hotel.speaker()));
  }
}
