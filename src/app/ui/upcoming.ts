import type { Span, Today } from '../../rules/property-time';
import { ascending } from '../../rules/records';

/** What is still to come, soonest first; then what is over, latest first. */
export function upcomingThenPast<T extends Span>(items: readonly T[], today: Today): { upcoming: T[]; past: T[] } {
  return {
    upcoming: items.filter(({ end }) => end > today.start).sort((a, b) => ascending(a.start, b.start)),
    past: items.filter(({ end }) => end <= today.start).sort((a, b) => ascending(b.start, a.start)),
  };
}
