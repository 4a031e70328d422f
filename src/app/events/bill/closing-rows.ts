// The functions and lines that whoever closes an event is asked about, as one flat list.
import { billedQuantity, isOnConsumption, isPerPerson } from '../../../rules/billing/billed-quantity';
import { blockOf, headCount } from '../../../rules/booking/functions';
import type { BookedFile } from '../../../rules/records/event-file';
import { groupBy } from '../../../rules/records/group-by';
import type { Line, Row } from '../../../rules/records/records';
import { type Message, message } from '../../../words/message';

type Block = Row<'VenueBlock'>;

export type ClosingRow =
  | { kind: 'function'; id: string; block: Block }
  | { kind: 'wholeEvent'; id: string }
  | { kind: 'line'; id: string; line: Line; verdict?: { rose: boolean; text: Message } };

/** Where more came than were counted on, every per-person line says whether it rose. Other lines wait to be `wanted`. */
export function closingRows(file: BookedFile, wanted: (line: Line) => boolean): ClosingRow[] {
  const { event, blocks } = file;
  const isOver = (block: Block) => (block.actual ?? 0) > headCount(block, event);
  const linesOf = groupBy<Line, Block | undefined>([...file.menu, ...file.requirements], (line) =>
    blockOf(line, blocks),
  );
  const rowsOf = (block: Block | undefined, over: boolean) =>
    (linesOf.get(block) ?? []).flatMap((line): ClosingRow[] => {
      const row = { kind: 'line', id: line.id, line } as const;
      if (isOnConsumption(line)) return [row];
      if (over && isPerPerson(line)) return [{ ...row, verdict: verdictOn(line.quantity, billedQuantity(line, file)) }];
      return line.billedQuantity !== null || wanted(line) ? [row] : [];
    });
  const wholeEvent = rowsOf(undefined, blocks.some(isOver));
  return [
    ...blocks.flatMap((block): ClosingRow[] => [
      { kind: 'function', id: block.id, block },
      ...rowsOf(block, isOver(block)),
    ]),
    ...(wholeEvent.length > 0 ? [{ kind: 'wholeEvent', id: event.id } as const] : []),
    ...wholeEvent,
  ];
}

const verdictOn = (ordered: number, billed: number) =>
  billed > ordered
    ? { rose: true, text: message('bill.close.rose', { ordered, billed }) }
    : { rose: false, text: message('bill.close.didNotRise') };
