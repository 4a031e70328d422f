// Writes src/rules/time/zones.json. Run it after upgrading moment-timezone.
// The package's full data is too large for the app, and its ready-made cuts end before the last supported year.
import { readFileSync, writeFileSync } from 'node:fs';
import moment from 'moment-timezone/moment-timezone-utils.js';

const FILE = 'src/rules/time/zones.json';
const FIRST_RELEASE = '0.1.0/';

const full = JSON.parse(readFileSync('node_modules/moment-timezone/data/packed/latest.json', 'utf8'));
// A year's margin on each side covers a booking that runs past midnight at the edge of 2015–2040.
const cut = moment.tz.filterLinkPack(
  { version: full.version, zones: full.zones.map(moment.tz.unpack), links: [], countries: [] },
  2014,
  2041,
);

// A link may only point at a zone, and the cut has turned many zones into links.
const leaderOf = new Map(cut.links.map((link) => link.split('|').reverse()));
const oldLinks = full.links
  .map((link) => link.split('|'))
  .map(([zone, alias]) => `${leaderOf.get(zone) ?? zone}|${alias}`);

// Names and offsets are all that the app reads, so populations are left out.
const zones = cut.zones.map((zone) => zone.split('|').slice(0, 5).join('|'));
const data = { version: cut.version, zones, links: [...cut.links, ...oldLinks].sort() };

/** Each name's packed abbreviations, offsets and changes. */
function rulesByName({ zones, links }) {
  const rules = new Map(zones.map((zone) => [zone.split('|')[0], zone.slice(zone.indexOf('|'))]));
  for (const [zone, alias] of links.map((link) => link.split('|'))) rules.set(alias, rules.get(zone));
  return rules;
}

// 0.1.0 stored instants only, so a zone's rules of that release are kept from the first time that they change.
const [before, after] = [rulesByName(JSON.parse(readFileSync(FILE, 'utf8'))), rulesByName(data)];
for (const [name, rules] of before) {
  if (name.startsWith(FIRST_RELEASE)) zones.push(name + rules);
  else if (rules !== after.get(name) && !before.has(FIRST_RELEASE + name)) zones.push(FIRST_RELEASE + name + rules);
}
writeFileSync(FILE, JSON.stringify(data, null, 1) + '\n');
