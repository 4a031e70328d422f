import { Directive, effect, ElementRef, inject, input } from '@angular/core';
import type { Speaker } from '../../words/speaker';
import { Language } from '../data/language';
import type { ListedVenue } from './diary-layout';
import { Pen } from './drawing';
import { longestWord } from './longest-word';

export type Labelled = Pick<ListedVenue, 'venue' | 'isPart'>;

export function drawVenueLabel(label: HTMLElement, { venue, isPart }: Labelled, { t }: Speaker, pen: Pen): void {
  label.className = isPart ? 'venue part' : 'venue';
  label.style.setProperty('--word', String(longestWord(venue.name)));
  label.textContent = '';
  pen.add('b', label).textContent = venue.name;
  label.append(` ${venue.active ? t('terms.pax', { count: venue.capacity }) : t('diary.inactive')}`);
}

/** For the rows that a template makes. */
@Directive({ selector: '[appVenueLabel]' })
export class VenueLabel {
  readonly venue = input.required<Labelled['venue']>({ alias: 'appVenueLabel' });
  readonly isPart = input.required<boolean>();

  constructor() {
    const [label, words, pen] = [
      inject<ElementRef<HTMLElement>>(ElementRef).nativeElement,
      inject(Language),
      new Pen(),
    ];
    effect(() => drawVenueLabel(label, { venue: this.venue(), isPart: this.isPart() }, words.speaker(), pen));
  }
}
