import type { OrderSnapshot } from '../../rules/orders/snapshot';
import type { Fact } from './facts';

/** The parts of a total, as the event's screen and its order both list them. */
export const chargeFacts = ({ rental, menu, requirements }: OrderSnapshot['charges']): Fact[] => [
  { label: 'Venue rental', value: rental },
  { label: 'Food and beverage', value: menu },
  { label: 'Requirements', value: requirements },
];
