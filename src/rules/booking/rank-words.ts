import { type Message, message } from '../../words/message';

const PLACES = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'] as const;

export function placeInWords(place: number): Message {
  const ordinal = PLACES[place - 1];
  return ordinal ? message(`ranks.place.${ordinal}`) : message('ranks.laterPlace', { place });
}
