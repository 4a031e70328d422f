// The sample's congress, in a test's hotel.
import { BALLROOM_PARTS, MENU, REQUIREMENTS, VENUES } from '../../sample/catalogue';
import { congress } from '../../sample/congress';
import { create } from './changes';

export async function bookCongress(hotel, firstDate) {
  const catalogue = [
    create('EventType', { name: 'Conference' }),
    ...[...VENUES, ...BALLROOM_PARTS].map(({ rental, ...venue }) =>
      create('Venue', { ...venue, rentalPrice: `${rental}.00` }),
    ),
    ...MENU.map((item) => create('MenuItem', item)),
    ...REQUIREMENTS.map(({ name, unitPrice, department }) =>
      create('RequirementItem', { name, unitPrice, department }),
    ),
  ];
  const named = (name) => catalogue.find(({ fields }) => fields.name === name);
  const { booking, revision } = congress('Cardiology congress', firstDate, 3, named);
  await (await hotel.as('admin')).save(...catalogue);
  const sales = await hotel.as('sales');
  await sales.save(...booking);
  return { event: booking[0], coffee: named('Coffee and pastries'), revise: () => sales.save(...revision) };
}
