// Decides which of Angular's chunks a launch needs, which the other screens do, and which stay modules.
import { tsImport } from 'tsx/esm/api';

const { LANGUAGE_CODES } = await tsImport('../src/words/languages.ts', import.meta.url);

/** Large, and seldom used. These stay modules, and are fetched when they are first asked for. */
const LOADED_ON_DEMAND = [
  /node_modules\/(jspdf|chart\.js|papaparse|hucre)/,
  /sheets\/(import\/preview|export\/event-sheets)/,
  /app\/forecast\/month-end\//,
  new RegExp(`words/(${LANGUAGE_CODES.join('|')})/`),
];

/** `chunks` are the outputs of Angular's stats.json. */
export function divideChunks(chunks, main) {
  const importsOf = (name, kind) =>
    chunks[name].imports.filter((to) => to.kind === kind && to.path in chunks).map(({ path }) => path);
  function needs(name, found = new Set()) {
    if (!found.has(name)) for (const next of importsOf(name, (found.add(name), 'import-statement'))) needs(next, found);
    return found;
  }
  const launch = needs(main);
  // Ionic asks for its helpers as it starts.
  const isIonic = (name) => chunks[name].entryPoint.includes('@ionic/core');
  for (const name of launch) for (const lazy of importsOf(name, 'dynamic-import').filter(isIonic)) needs(lazy, launch);
  const [inside, onDemand, asked] = [new Set(launch), new Set(), new Set()];
  const isLarge = (name) =>
    !inside.has(name) &&
    Object.keys(chunks[name].inputs).some((input) => LOADED_ON_DEMAND.some((large) => large.test(input)));
  for (const name of inside) {
    for (const lazy of importsOf(name, 'dynamic-import')) {
      if ([...needs(lazy)].some(isLarge)) onDemand.add(lazy);
      else for (const needed of needs(lazy)) inside.add(needed);
      if (launch.has(name) && !onDemand.has(lazy)) asked.add(lazy);
    }
  }
  const screens = new Set([...inside].filter((name) => !launch.has(name)));
  const needsScreens = (name) => [...needs(name)].some((needed) => screens.has(needed));
  return { launch, screens, onDemand, asked, needsScreens };
}
