import { setupCapacity, setupsOf } from '../../rules/booking/rooms';
import { nameOf, type RecordSource } from '../../rules/records/record-source';
import type { Row } from '../../rules/records/records';
import { nameKey } from '../../rules/records/twins';
import { message } from '../../words/message';
import { titleOf } from '../columns';
import { type Sheet, sheetOf, yesOrNo } from './sheet';

export function venueSheet(venues: Row<'Venue'>[], source: Pick<RecordSource, 'get'>): Sheet {
  // A style has one column, however each venue spells it.
  const headers = new Map(venues.flatMap(setupsOf).map((style) => [nameKey(style), style]));
  return sheetOf(
    'venues',
    venues.map((venue) => ({
      ...venue,
      parts: venue.partIds.map((id) => nameOf(source, id)),
      setups: Object.fromEntries(
        setupsOf(venue).map((style) => [headers.get(nameKey(style)) ?? style, setupCapacity(venue, style) ?? true]),
      ),
    })),
  );
}

export const menuSheet = (items: Row<'MenuItem'>[]): Sheet => sheetOf('menu', items);

export const requirementSheet = (items: Row<'RequirementItem'>[]): Sheet => sheetOf('requirements', items);

export const eventTypeSheet = (types: Row<'EventType'>[]): Sheet => ({
  name: message('terms.entities.EventType'),
  headers: [titleOf('name'), titleOf('active')],
  rows: types.map(({ name, active }) => [name, yesOrNo(active)]),
});
