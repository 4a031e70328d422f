// An event's blocks and lines in reading order, as one flat list, so that a long one can be drawn a part at a time.
import { blockOf, linesByTime } from '../../../rules/booking/functions';
import type { EventFile } from '../../../rules/records/event-file';
import { groupBy } from '../../../rules/records/group-by';
import type { Line, Row } from '../../../rules/records/records';
import { clockOf } from '../../../rules/time/property-time';
import { formatted, type Message, message } from '../../../words/message';

type Block = Row<'VenueBlock'>;
type Parts = Pick<EventFile, 'blocks' | 'menu' | 'requirements'>;

const EDIT_MENU = { path: 'menu', label: message('events.detail.editMenu') };
const EDIT_REQUIREMENTS = { path: 'requirements', label: message('events.detail.editRequirements') };

type ScheduleRow =
  | { kind: 'section'; text: Message; edits: (typeof EDIT_MENU)[] }
  | { kind: 'day'; text: Message }
  | { kind: 'empty'; text: Message }
  | { kind: 'function'; block: Block }
  | { kind: 'line'; line: Line };

const lineRows = (lines: readonly Line[], block?: Block): ScheduleRow[] =>
  linesByTime(lines, block).map((line) => ({ kind: 'line', line }));

function oneFunction({ blocks, menu, requirements }: Parts): ScheduleRow[] {
  const linesOr = (lines: Line[], text: Message): ScheduleRow[] =>
    lines.length > 0 ? lineRows(lines, blocks[0]) : [{ kind: 'empty', text }];
  return [
    { kind: 'section', text: message('terms.entities.VenueBlock'), edits: [] },
    ...blocks.map((block): ScheduleRow => ({ kind: 'function', block })),
    { kind: 'section', text: message('terms.field.menu'), edits: [EDIT_MENU] },
    ...linesOr(menu, message('events.detail.noMenu')),
    { kind: 'section', text: message('terms.entities.EventRequirement'), edits: [EDIT_REQUIREMENTS] },
    ...linesOr(requirements, message('events.detail.noRequirements')),
  ];
}

function byDay({ blocks, menu, requirements }: Parts): ScheduleRow[] {
  const linesOf = groupBy([...menu, ...requirements], (line) => blockOf(line, blocks));
  const dates = blocks.map(({ localStart }) => clockOf(localStart).date);
  const rows: ScheduleRow[] = [
    { kind: 'section', text: message('events.detail.schedule'), edits: [EDIT_MENU, EDIT_REQUIREMENTS] },
  ];
  blocks.forEach((block, index) => {
    const date = dates[index] ?? '';
    if (date !== dates[index - 1]) rows.push({ kind: 'day', text: formatted('date', date) });
    rows.push({ kind: 'function', block }, ...lineRows(linesOf.get(block) ?? [], block));
  });
  const wholeEvent = lineRows(linesOf.get(undefined) ?? []);
  return wholeEvent.length > 0 ? [...rows, { kind: 'day', text: message('terms.wholeEvent') }, ...wholeEvent] : rows;
}

export const scheduleRows = (parts: Parts): ScheduleRow[] =>
  parts.blocks.length > 1 ? byDay(parts) : oneFunction(parts);
