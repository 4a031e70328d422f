import { readFileSync } from 'node:fs';
import moment from 'moment-timezone';
import { describe, expect, test } from 'vitest';
import { inEnglish } from '../../../test/support/in-english';
import { ENGLISH } from '../../words/speaker';
import { clockAt, instantAt, mondayOf, overlaps, readSpan, todayAt } from './property-time';

const berlin = (date, startTime, endTime) => inEnglish(readSpan({ date, startTime, endTime }, 'Europe/Berlin'));
const hoursOf = ({ start, end }) => (Date.parse(end) - Date.parse(start)) / 3_600_000;

describe('typed times', () => {
  test('an end before the start is on the next day', () => {
    const span = berlin('2027-03-20', '18:00', '02:00');
    expect(span).toEqual({
      start: '2027-03-20T17:00:00.000Z',
      end: '2027-03-21T01:00:00.000Z',
      localStart: '2027-03-20T18:00',
      localEnd: '2027-03-21T02:00',
    });
    expect(ENGLISH.span(span)).toBe('Sat 20 Mar 2027, 18:00–02:00 next day');
  });

  test('a block ends by 30:00 by the clock, however long that night is', () => {
    expect(hoursOf(berlin('2027-03-20', '18:00', '06:00'))).toBe(12);
    expect(hoursOf(berlin('2027-10-30', '18:00', '06:00'))).toBe(13);
    expect(berlin('2027-03-20', '18:00', '07:00')).toEqual({
      field: 'endTime',
      message: expect.stringContaining('by 06:00'),
    });
  });

  test('18:00–04:00 lasts 9 hours when the clocks go forward, and 02:30 does not exist', () => {
    expect(hoursOf(berlin('2027-03-27', '18:00', '04:00'))).toBe(9);
    expect(berlin('2027-03-27', '18:00', '02:30')).toEqual({
      field: 'endTime',
      message: expect.stringContaining('02:30 does not exist'),
    });
    expect(berlin('2027-03-28', '02:30', '05:00')).toMatchObject({ field: 'startTime' });
  });

  test('a repeated time means the first', () => {
    expect(berlin('2027-10-30', '18:00', '02:30').end).toBe('2027-10-31T00:30:00.000Z');
  });

  test('an end at the start’s own time is a day later', () => {
    expect(hoursOf(berlin('2027-03-20', '00:00', '00:00'))).toBe(24);
    expect(berlin('2027-03-20', '18:00', '18:00')).toEqual({
      field: 'endTime',
      message: expect.stringContaining('by 06:00'),
    });
  });

  test.each(['2014-12-31', '2041-01-01', '20270-01-01', '2027-02-30', 'next month', ''])(
    'the date %s is refused',
    (date) => {
      expect(berlin(date, '10:00', '11:00')).toEqual({ field: 'date', message: 'Choose a date from 2015 to 2040.' });
    },
  );
});

test.each([
  ['20:00', '23:00', true],
  ['17:00', '18:01', true],
  ['19:00', '20:00', true],
  ['17:00', '23:00', true],
  ['22:00', '23:00', false],
  ['17:00', '18:00', false],
])('%s–%s overlaps 18:00–22:00: %s', (start, end, expected) => {
  expect(overlaps(berlin('2027-03-20', start, end), berlin('2027-03-20', '18:00', '22:00'))).toBe(expected);
});

test('today and the week are the property’s', () => {
  expect(todayAt('2027-01-03T11:30:00.000Z', 'Pacific/Auckland')).toEqual({
    date: '2027-01-04',
    start: '2027-01-03T11:00:00.000Z',
  });
  expect(mondayOf('2027-01-03')).toBe('2026-12-28');
});

test('the cut zone data agrees with the full data, for every zone and alias', () => {
  const full = JSON.parse(readFileSync('node_modules/moment-timezone/data/packed/latest.json', 'utf8'));
  const zones = new Map(full.zones.map((packed) => [packed.split('|')[0], new moment.tz.Zone(packed)]));
  for (const [target, alias] of full.links.map((link) => link.split('|'))) zones.set(alias, zones.get(target));
  const wrong = [];
  for (const [name, zone] of zones) {
    for (let time = Date.UTC(2015, 0, 1); time < Date.UTC(2041, 0, 2); time += 97 * 86_400_000) {
      const expected = new Date(time - zone.utcOffset(time) * 60_000).toISOString().slice(11, 16);
      if (clockAt(new Date(time).toISOString(), name).time !== expected) wrong.push(name);
    }
  }
  expect(zones.size).toBeGreaterThan(500);
  expect(wrong).toEqual([]);
});

test('around every clock change, a time means the instant that moment-timezone makes of it', () => {
  const wrong = [];
  for (const zone of [
    'Europe/Berlin',
    'America/Santiago',
    'America/Vancouver',
    'Australia/Lord_Howe',
    'Africa/Casablanca',
    'Asia/Beirut',
  ]) {
    for (const change of moment.tz
      .zone(zone)
      .untils.filter((time) => time > Date.UTC(2015, 0) && time < Date.UTC(2041, 0))) {
      const before = moment.tz(change - 1, zone).utcOffset();
      for (let minutes = -90; minutes <= 90; minutes += 30) {
        const local = new Date(change + (before + minutes) * 60_000).toISOString().slice(0, 16);
        if (instantAt(...local.split('T'), zone) !== moment.tz(local, zone).toISOString())
          wrong.push(`${zone} ${local}`);
      }
    }
  }
  expect(wrong).toEqual([]);
});
