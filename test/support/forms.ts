// The forms' own drafts, over the real rules and a hotel in memory.
import '@angular/compiler';
import { randomUUID } from 'node:crypto';
import { Injector, signal } from '@angular/core';
import { BehaviorSubject } from 'rxjs';
import { askedSlot } from '../../src/app/booking/asked-slot';
import { BookingDraft } from '../../src/app/booking/booking-draft';
import { DraftList } from '../../src/app/booking/draft-list';
import { LineDraft } from '../../src/app/booking/lines/line-draft';
import { Clock } from '../../src/app/data/clock';
import { Connection } from '../../src/app/data/connection';
import { Coverage } from '../../src/app/data/coverage';
import { HeldRecords } from '../../src/app/data/held-records';
import { Hotel } from '../../src/app/data/hotel';
import { Language } from '../../src/app/data/language';
import { CountsDraft } from '../../src/app/events/counts/counts-draft';
import { defaultsOf } from '../../src/rules/records/inputs';
import { Overlay } from '../../src/rules/records/record-source';
import { applySave } from '../../src/rules/save/save';
import { speakerFor } from '../../src/words/speaker';
import { ZONE } from './changes';
import { inEnglish } from './in-english';

const NOW = '2027-01-05T12:00:00.000Z';

export const type = (field, typed) => field.control.setValue(String(typed));

export function hotelOver(store) {
  const speaker = signal(speakerFor('en', 'en-US', 'EUR'));
  return Injector.create({
    providers: [
      { provide: Hotel, useFactory: () => new Hotel() },
      { provide: Connection, useValue: { store, start() {} } },
      { provide: Language, useValue: { speaker, followCurrency() {} } },
      { provide: Clock, useValue: { ticks: signal(new Date(NOW)) } },
    ],
  }).get(Hotel);
}

export function openForms(...changes) {
  const records = new Overlay(new HeldRecords());
  const me = { id: randomUUID(), propertyId: randomUUID(), role: 'admin', displayName: 'Ann', active: true };
  const fields = { name: 'Aurora', currency: 'EUR', timezone: ZONE, ...defaultsOf('Property') };
  records.put({ entity: 'Property', id: me.propertyId, version: 1, fields });
  records.put({ entity: 'User', id: me.id, version: 1, fields: me });
  const coverage = new Coverage({ downloaded: null }, 'all');
  const view$ = new BehaviorSubject({ records, me, coverage });
  const hotel = hotelOver({ view$ });

  /** Open forms see it, as they do a colleague's. Returns what its author is told. */
  function save(...changes) {
    const { writes, notes } = applySave(records, changes, { actor: me, now: NOW, newId: randomUUID });
    for (const record of writes) records.put(record);
    view$.next({ records, me, coverage });
    return inEnglish(notes);
  }
  save(...changes);

  function linesForm({ id }, part = 'menu') {
    const file = hotel.file(id);
    const entity = part === 'menu' ? 'EventMenuLine' : 'EventRequirement';
    const lines = new DraftList(
      entity,
      () => file()[part],
      (line) => new LineDraft(line, file, hotel),
    );
    const newLine = (item, blockId) => LineDraft.adding(item, blockId, file, hotel);
    return { lines, newLine, changes: () => lines.changes(id) };
  }

  return {
    save,
    read: ({ id }) => records.get(id).fields,
    file: ({ id }) => hotel.file(id)(),
    linesForm,
    records,
    property: { entity: 'Property', id: me.propertyId },
    countsForm: ({ id }) => new CountsDraft(hotel.file(id), hotel),
    bookingForm: ({ id }) =>
      new BookingDraft(hotel.file(id), askedSlot(new URLSearchParams(), [], '2027-01-05'), hotel),
  };
}
