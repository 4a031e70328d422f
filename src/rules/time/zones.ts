// Reads the zone data in moment-timezone's packed form. Only the hotel's own zone is ever unpacked, which keeps
// moment itself, and the loading of 600 zones, out of the app's launch.
import data from './zones.json' with { type: 'json' };

export const ZONE_DATA_VERSION = data.version;

const MINUTE_MS = 60_000;
const DIGITS = '0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWX';

const fromBase60 = (text: string): number =>
  text.startsWith('-')
    ? -fromBase60(text.slice(1))
    : [...text].reduce((value, digit) => value * 60 + DIGITS.indexOf(digit), 0);

/** A stretch of time in which a zone's clock is `aheadMs` ahead of UTC. */
interface Period {
  until: number;
  aheadMs: number;
}

function unpack(name: string): Period[] | undefined {
  const zone = data.links.find((link) => link.endsWith(`|${name}`))?.split('|')[0] ?? name;
  const [, , offsets, sequence = '', lengths = ''] =
    data.zones.find((packed) => packed.startsWith(`${zone}|`))?.split('|') ?? [];
  if (offsets === undefined) return undefined;
  const [minutesBehind, minutesLong] = [offsets.split(' ').map(fromBase60), lengths.split(' ').map(fromBase60)];
  let until = 0;
  return [...sequence].map((digit, index) => ({
    until: index === sequence.length - 1 ? Infinity : (until += (minutesLong[index] ?? 0) * MINUTE_MS),
    aheadMs: -(minutesBehind[fromBase60(digit)] ?? 0) * MINUTE_MS,
  }));
}

const unpacked = new Map<string, Period[] | undefined>();

function periodsOf(name: string): Period[] | undefined {
  if (!unpacked.has(name)) unpacked.set(name, unpack(name));
  return unpacked.get(name);
}

export const isZone = (name: string): boolean => periodsOf(name) !== undefined;

export const allZoneNames = (): string[] =>
  [
    ...data.zones.map((packed) => packed.split('|')[0]),
    ...data.links.map((link) => link.split('|')[1]),
  ].sort() as string[];

/** How far the zone's clock is ahead of UTC at an instant. */
export const aheadAt = (time: number, zone: string): number =>
  periodsOf(zone)?.find(({ until }) => time < until)?.aheadMs ?? 0;

/** The same, for a reading of its clock. One that a change repeats or skips goes by the offset before the change. */
export const aheadWhenClockReads = (clock: number, zone: string): number =>
  periodsOf(zone)?.find(
    ({ until, aheadMs }, index, all) => clock < until + Math.max(aheadMs, all[index + 1]?.aheadMs ?? aheadMs),
  )?.aheadMs ?? 0;
