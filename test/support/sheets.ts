// What a reader finds on a sheet, as text.
import { expect } from 'vitest';
import { byFile, CATALOGUE } from '../../src/app/data/stored-files';
import { daySheet, onDaySheet } from '../../src/app/orders/day-sheet';
import { descriptionsIn } from '../../src/rules/orders/dishes';
import { summarize } from '../../src/rules/overview/summary';
import { eventFile } from '../../src/rules/records/event-file';
import { addDays, startOfDay } from '../../src/rules/time/property-time';
import { speakerFor } from '../../src/words/speaker';
import { ZONE } from './changes';

export const english = speakerFor('en', 'en-GB', 'EUR');

/** A sheet as lines of text. */
export const linesOf = ({ parts }) =>
  parts.flatMap((part) => {
    const facts = (list) => list.map(({ label, value }) => `${label} ${value}`);
    const line = (...pieces) => pieces.flat().filter(Boolean).join(' ');
    if (part.kind === 'title') return [part.name, part.dates];
    if (part.kind === 'facts') return facts(part.facts);
    if (part.kind === 'bill') return facts([...part.lines, part.due]);
    if (part.kind === 'function')
      return line(
        part.hours,
        part.title,
        part.details,
        part.stamps.map(({ text }) => `[${text}]`),
      );
    if (part.kind !== 'table') return part.text;
    return [
      ...(part.untitled ? [] : [part.title]),
      ...part.rows.map(({ cells, note, description, mark }) => line(cells, note, description, mark && `[${mark}]`)),
    ];
  });

/** The lines after the one that matches `first`, up to the next that matches `next`. */
export const between = (lines, first, next) => {
  expect(lines).toEqual(expect.arrayContaining([expect.stringMatching(first), expect.stringMatching(next)]));
  const start = lines.findIndex((line) => first.test(line)) + 1;
  return lines.slice(
    start,
    lines.findIndex((line, index) => index >= start && next.test(line)),
  );
};

export function eventsIn(records) {
  const files = [...byFile(records)].filter(([id]) => id !== CATALOGUE);
  return files.map(([id, own]) => ({ file: eventFile(own), summary: summarize(id, eventFile(own)) }));
}

export const held = async (client) => eventsIn(await client.all());

/** The day sheet of a user who holds these records. */
export function daysIn(records, user, dates, ordersFrom?) {
  const department = user.role === 'operations' ? user.department : undefined;
  const days = { start: startOfDay(dates[0], ZONE), end: startOfDay(addDays(dates.at(-1), 1), ZONE) };
  const files = eventsIn(records)
    .filter(({ summary }) => onDaySheet(days, !!department)(summary))
    .map(({ file }) => file);
  const request = { dates, files, department, ordersFrom, hotelName: '', now: `${dates[0]}T08:00` };
  const lookUps = { descriptionOf: descriptionsIn(records), nameOf: () => 'Room', isPending: () => false };
  return linesOf(daySheet({ ...request, ...lookUps }, english));
}

export const dayOf = async (client, ...dates) => daysIn(await client.all(), client.user, dates);
