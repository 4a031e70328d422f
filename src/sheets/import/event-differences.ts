// How a file's rows differ from the event that the hotel has. A cell that is empty, or not in the file, differs from nothing.
import { TEXT, valueInWords } from '../../rules/history/value-words';
import { BLOCK_FIELDS, EVENT_FIELDS } from '../../rules/records/booking-fields';
import type { EventFile } from '../../rules/records/event-file';
import { normalEmail } from '../../rules/records/inputs';
import { nameOf, type RecordSource } from '../../rules/records/record-source';
import type { Row } from '../../rules/records/records';
import { nameKey } from '../../rules/records/twins';
import type { LocalSpan } from '../../rules/time/property-time';
import { formatted, message, type Words } from '../../words/message';
import { type Field, titleOf } from '../columns';
import type { Booking, FunctionRow } from './booking-rows';

type Value = string | number | null | undefined;
type Placed = LocalSpan & { venueId: string };

const spanOf = ({ localStart, localEnd }: LocalSpan) => formatted('span', { localStart, localEnd });
const placeKey = ({ venueId, localStart, localEnd }: Placed) => `${venueId} ${localStart} ${localEnd}`;

export const differs = (label: Words, filed: Words, held: Words): Words =>
  message('sheets.plan.differs', { label, filed, held: held || '–' });

/** Each row with its function: first those that agree in venue and hours, then those that start alike, then the rest. */
function pairUp(rows: FunctionRow[], blocks: Row<'VenueBlock'>[]) {
  const pairs = new Map<FunctionRow, Row<'VenueBlock'>>();
  const left = new Set(blocks);
  for (const keyOf of [placeKey, ({ localStart }: Placed) => localStart, () => '']) {
    for (const row of rows) {
      const block = pairs.has(row) ? undefined : [...left].find((each) => keyOf(each) === keyOf(row));
      if (!block) continue;
      pairs.set(row, block);
      left.delete(block);
    }
  }
  return { pairs, left };
}

/** `owners` are the ids, by email, of those who can own an event. */
export function differences(
  source: RecordSource,
  { cells, functions }: Booking,
  { event, blocks }: EventFile,
  owners: ReadonlyMap<string, string>,
): Words[] {
  if (!event) return [];
  function compare(column: Field, filed: Value, held: Value, kind = TEXT): Words[] {
    if (filed === null || filed === undefined || nameKey(String(filed)) === nameKey(String(held ?? ''))) return [];
    return [differs(titleOf(column), valueInWords(source, kind, filed), valueInWords(source, kind, held))];
  }
  const where = (placed: Placed) => formatted('dots', [nameOf(source, placed.venueId), spanOf(placed)]);

  function ofFunction(row: FunctionRow, block: Row<'VenueBlock'> | undefined, pax: number): Words[] {
    if (!block) return [message('sheets.plan.onlyFiled', { what: where(row) })];
    const sameHours = row.localStart === block.localStart && row.localEnd === block.localEnd;
    const lines = [
      ...compare('venue', nameOf(source, row.venueId), nameOf(source, block.venueId)),
      ...(sameHours ? [] : [differs(message('terms.field.time'), spanOf(row), spanOf(block))]),
      ...compare('functionName', row.values.functionName, block.name),
      ...compare('functionPax', row.values.functionPax, block.pax ?? pax),
      ...compare('setupStyle', row.values.setupStyle, block.setupStyle),
      ...compare('rentalPrice', row.values.rentalPrice, block.rentalPrice, BLOCK_FIELDS.rentalPrice),
    ];
    return blocks.length > 1 ? lines.map((line) => formatted('dots', [where(block), line])) : lines;
  }

  const ownerId = owners.get(normalEmail(cells.owner ?? ''));
  const { pairs, left } = pairUp(functions, blocks);
  return [
    ...compare('event', cells.event, event.name),
    ...compare('clientName', cells.clientName, event.clientName),
    ...compare('clientNote', cells.clientNote, event.clientNote),
    ...compare('type', cells.type, nameOf(source, event.typeId)),
    ...compare('status', cells.status, event.status, EVENT_FIELDS.status),
    ...compare('pax', cells.pax, event.pax),
    ...compare('optionDate', cells.optionDate, event.optionDate, EVENT_FIELDS.optionDate),
    ...compare('owner', ownerId && nameOf(source, ownerId), nameOf(source, event.ownerId)),
    ...functions.flatMap((row) => ofFunction(row, pairs.get(row), event.pax)),
    ...[...left].map((block) => message('sheets.plan.onlyHeld', { what: where(block) })),
  ];
}
