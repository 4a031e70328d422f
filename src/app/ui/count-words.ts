import type { HeadCounts } from '../../rules/booking/functions';
import type { Department } from '../../rules/records/vocabulary';
import { formatted, type Message, message } from '../../words/message';

/** A booker has no department, and reads everything. */
export type CountReader = Department | 'client' | undefined;

export function countsInWords({ pax, expected, guaranteed, setFor }: HeadCounts, reader?: CountReader): Message {
  const readsSet = reader === undefined || reader === 'kitchen' || reader === 'setup';
  return formatted('dots', [
    ...(guaranteed === null
      ? [message(reader === 'client' ? 'papers.quote.guestCount' : 'terms.pax', { count: pax })]
      : [
          message('counts.guaranteedFigure', { figure: guaranteed }),
          message('counts.expectedFigure', { figure: expected }),
        ]),
    readsSet && setFor !== null ? message('counts.setFigure', { figure: setFor }) : '',
  ]);
}
