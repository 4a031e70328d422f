// Rows are matched to a catalogue's entries by name.
import { TEXT, valueInWords } from '../../rules/history/value-words';
import { fieldOf } from '../../rules/records/declared';
import { groupBy } from '../../rules/records/group-by';
import { INPUTS } from '../../rules/records/inputs';
import { type Row, sameValue } from '../../rules/records/records';
import { nameKey } from '../../rules/records/twins';
import { fieldLabel } from '../../words/field-label';
import { message, type Words } from '../../words/message';
import type { Column, Values } from '../columns';
import { few } from '../read/problems';
import type { Reading } from '../read/read-rows';
import { menuFields, requirementFields, venueFields } from './entry-fields';
import { type EntryChange, planEntrySaves } from './entry-saves';
import { type Planning, ruleOf } from './plan';

const ENTITY = { venues: 'Venue', menu: 'MenuItem', requirements: 'RequirementItem' } as const;
type CatalogueKind = keyof typeof ENTITY;
type Rows<K extends CatalogueKind> = Reading<K>['rows'];
type Fields = Record<string, unknown>;

interface Match<K extends CatalogueKind> {
  row: number;
  values: Values<K> & Named;
  id: string;
  held: Row<(typeof ENTITY)[K]> | undefined;
}
type Named = Pick<Values<'venues'>, 'name' | 'active' | 'setups'>;
type AnyMatch = { row: number; values: Named; id: string; held: { version: number } | undefined };

const activeFirst = (a: { values: Named }, b: { values: Named }) =>
  Number(a.values.active === false) - Number(b.values.active === false);

/** A name may be on several rows, as it may be in the catalogue, if only one of them is active. */
function matchRows<K extends CatalogueKind>(planning: Planning, kind: K, rows: Rows<K>): Match<K>[] {
  const catalogue = planning.named(ENTITY[kind]);
  const named = (rows as Pick<Match<K>, 'row' | 'values'>[]).toSorted(activeFirst);
  const matches = [...groupBy(named, ({ values }) => nameKey(values.name))].flatMap(([key, namesakes]) =>
    namesakes.flatMap(({ row, values }, at) => {
      if (at > 0 && values.active !== false) {
        planning.refuse(row, 'name', message('sheets.plan.twice', { row: planning.rowName(namesakes[0].row) }));
        return [];
      }
      const held = catalogue.get(key)?.[at];
      return { row, values, held, id: held?.id ?? planning.hotel.newId() };
    }),
  );
  const inactive = matches.flatMap(({ values, held }) =>
    held?.active === false && (values.active ?? null) === null ? held.name : [],
  );
  if (inactive.length > 0) planning.plan.notes.push(message('sheets.plan.stayInactive', { names: few(inactive) }));
  return matches.sort((a, b) => a.row - b.row);
}

function cellsFit(planning: Planning, kind: CatalogueKind, { row, values }: AnyMatch): boolean {
  const cells = Object.entries(values).flatMap(([field, value]) => {
    const rule = ruleOf(ENTITY[kind], field);
    return rule ? planning.fits(row, field as Column, rule, value) : [];
  });
  const setups = Object.entries(values.setups ?? {}).map(
    ([style, cell]) => typeof cell !== 'number' || planning.fits(row, `setup:${style}`, INPUTS.Venue.capacity, cell),
  );
  return [...cells, ...setups].every(Boolean);
}

/** Undefined if the row has a problem, or changes nothing. */
function changeFor(planning: Planning, kind: CatalogueKind, match: AnyMatch, own: Fields) {
  const { row, values, id, held } = match;
  if (!cellsFit(planning, kind, match)) return undefined;
  const was = held as Fields | undefined;
  const fields = Object.fromEntries(
    Object.entries({ name: values.name, ...own, active: values.active ?? undefined }).filter(
      ([field, value]) => value !== undefined && !sameValue(value, was?.[field]),
    ),
  );
  if (Object.keys(fields).length === 0) {
    planning.plan.entries.push({ row, outcome: 'skip', name: values.name, details: [] });
    return undefined;
  }
  return { row, name: values.name, change: { entity: ENTITY[kind], id, version: held?.version ?? 0, fields } };
}

/** Once the saves are planned, so that a part that is itself new has a name. */
function listChanges({ plan, records, hotel }: Planning, changes: EntryChange[]): void {
  for (const { row, name, change } of changes) {
    const was = hotel.source.get(change.id)?.fields as Fields | undefined;
    const details = Object.entries(change.fields).flatMap(([field, value]): Words[] => {
      const label = fieldLabel(field);
      const declared = fieldOf(change.entity as (typeof ENTITY)[CatalogueKind], field) ?? TEXT;
      const isEmpty = (held: unknown) =>
        held === '' || (typeof held === 'object' && Object.keys(held ?? {}).length === 0);
      const inWords = (held: unknown) => (isEmpty(held) ? '–' : valueInWords(records, declared, held));
      if (was) return [message('sheets.plan.changed', { label, was: inWords(was[field]), is: inWords(value) })];
      const goesWithoutSaying = field === 'name' || (field === 'active' && value) || isEmpty(value);
      return goesWithoutSaying ? [] : [message('rules.field.labelled', { label, text: inWords(value) })];
    });
    plan.entries.push({ row, outcome: was ? 'update' : 'add', name, details });
  }
}

async function planItems<K extends 'menu' | 'requirements'>(
  planning: Planning,
  kind: K,
  matches: Match<K>[],
  fieldsOf: (values: Values<K>, held: Match<K>['held']) => Fields,
): Promise<void> {
  const changes = matches.flatMap(
    (match) => changeFor(planning, kind, match, fieldsOf(match.values, match.held)) ?? [],
  );
  await planEntrySaves(planning, changes);
  listChanges(planning, changes);
}

export async function planMenu(planning: Planning, rows: Rows<'menu'>): Promise<void> {
  const { plan, answers } = planning;
  const matches = matchRows(planning, 'menu', rows);
  const saysNothing = rows.every(({ values }) => typeof values.perPerson !== 'boolean');
  const open = saysNothing ? matches.filter(({ held }) => !held) : [];
  if (answers.pricing) for (const { values } of open) values.perPerson = answers.pricing === 'person';
  else if (open[0] && answers.unattended) plan.notes.push(message('sheets.plan.flatPrices'));
  else if (open[0]) {
    const question = message('sheets.question.pricing', { name: open[0].values.name });
    return void plan.questions.push({ topic: 'pricing', message: question });
  }
  await planItems(planning, 'menu', matches, menuFields);
}

export const planRequirements = (planning: Planning, rows: Rows<'requirements'>) =>
  planItems(planning, 'requirements', matchRows(planning, 'requirements', rows), requirementFields);

export async function planVenues(planning: Planning, rows: Rows<'venues'>): Promise<void> {
  const matches = matchRows(planning, 'venues', rows);
  const inHotel = planning.named('Venue');
  const inFile = groupBy(matches.toSorted(activeFirst), ({ values }) => nameKey(values.name));
  // A part whose own row has a problem is missing here, which is no fault of its whole's.
  const isSound = () => planning.plan.problems.length === 0;
  const hasAllRows = isSound();

  function partIdsOf({ row, values: { parts }, held }: Match<'venues'>): string[] | undefined {
    if (parts === undefined) return undefined;
    const ids = (parts ?? []).flatMap((name) => {
      const part = (inFile.get(nameKey(name)) ?? inHotel.get(nameKey(name)))?.[0];
      if (!part && hasAllRows) planning.refuse(row, 'parts', message('sheets.plan.unknownPart', { name }));
      return part?.id ?? [];
    });
    const unchanged = sameValue(ids.toSorted(), held?.partIds.toSorted());
    return unchanged || ids.length < (parts?.length ?? 0) ? undefined : ids;
  }

  const changes = matches.flatMap(
    (match) =>
      changeFor(planning, 'venues', match, { ...venueFields(match.values, match.held), partIds: partIdsOf(match) }) ??
      [],
  );
  // A whole may stand above its parts in the file, but is saved after them.
  const isDivided = ({ change }: EntryChange) => !!(change.fields['partIds'] as string[] | undefined)?.length;
  await planEntrySaves(
    planning,
    changes.filter((change) => !isDivided(change)),
  );
  if (isSound()) await planEntrySaves(planning, changes.filter(isDivided), 'parts');
  listChanges(planning, changes);
}
