import { message, type Words } from '../../../words/message';
import type { Hotel } from '../../data/hotel';
import { aboutMenuItem, aboutRequirementItem } from '../../ui/item-words';
import { pickable } from '../choices';
import type { LineItem } from './line-draft';

export interface Offer {
  id: string;
  name: string;
  about: Words;
  description: string;
  item: LineItem;
}

interface LineKind {
  entity: 'EventMenuLine' | 'EventRequirement';
  heading: Words;
  subtotal: Words;
  offers(hotel: Hotel): Offer[];
  /** What an item that is in no catalogue starts as. */
  custom: LineItem;
}

/** All that differs between the menu screen and the requirements screen, by the last part of its address. */
export const LINE_KINDS: Record<'menu' | 'requirements', LineKind> = {
  menu: {
    entity: 'EventMenuLine',
    heading: message('terms.field.menu'),
    subtotal: message('shell.bill.menu'),
    offers: (hotel) =>
      pickable(hotel.menuItems())
        .sort((a, b) => Number(b.kind === 'package') - Number(a.kind === 'package'))
        .map((entry) => {
          const { id, name, description, unitPrice } = entry;
          return {
            id,
            name,
            description,
            about: aboutMenuItem(entry),
            item: { menuItemId: id, customName: null, unitPrice },
          };
        }),
    custom: { menuItemId: null, customName: '', unitPrice: '0.00' },
  },
  requirements: {
    entity: 'EventRequirement',
    heading: message('terms.entities.EventRequirement'),
    subtotal: message('terms.entities.EventRequirement'),
    offers: (hotel) =>
      pickable(hotel.requirementItems()).map((entry) => {
        const { id, name, department, unitPrice } = entry;
        const item = { requirementItemId: id, customName: null, department, unitPrice };
        return { id, name, description: '', about: aboutRequirementItem(entry), item };
      }),
    custom: { requirementItemId: null, customName: '', department: '', unitPrice: '0.00' },
  },
};
