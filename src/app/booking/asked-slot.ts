import type { ParamMap } from '@angular/router';
import { clockTime, date, type FieldRule } from '../../rules/records/field-rules';
import { INPUTS } from '../../rules/records/inputs';
import { timeAfter } from './clock-sums';
import type { Place } from './schedule/block-draft';

const USUAL = { startTime: '09:00', endTime: '17:00', minutes: 120 };

export interface Slot extends Place {
  setupStyle: string;
  pax: number | undefined;
}

function ifValid<T>(rule: FieldRule<T>, value: unknown): T | undefined {
  return rule.safeParse(value).data;
}

/** What the address asks a new booking to start with. Anything that it lacks or gets wrong is as on a blank form. */
export function askedSlot(query: Pick<ParamMap, 'get'>, venueIds: string[], today: string): Slot {
  const start = ifValid(clockTime, query.get('start'));
  const end = ifValid(clockTime, query.get('end')?.replace(/^24:00$/, '00:00'));
  return {
    venueId: venueIds.find((id) => id === query.get('venue') || venueIds.length === 1) ?? '',
    date: ifValid(date, query.get('date')) ?? today,
    startTime: start ?? USUAL.startTime,
    endTime: end ?? (start ? timeAfter(start, USUAL.minutes) : USUAL.endTime),
    setupStyle: ifValid(INPUTS.VenueBlock.setupStyle, query.get('setup')) ?? '',
    pax: ifValid(INPUTS.Event.pax, Number(query.get('pax'))),
  };
}
