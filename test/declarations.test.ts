// Walks the declarations, and holds the real server to every answer. A new field or entity is tested by being declared.
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { changeParts } from '../src/app/orders/change-parts';
import { copyChanges } from '../src/rules/booking/copy';
import { entryInWords } from '../src/rules/history/in-words';
import { altersWork, concerns, isAboutMoney } from '../src/rules/orders/change-facts';
import { PART_OF_EVENT } from '../src/rules/records/booking-fields';
import { declarationOf, entitiesThat } from '../src/rules/records/entities';
import { eventFile } from '../src/rules/records/event-file';
import { against } from '../src/rules/records/inputs';
import { eventIdOf, sameValue } from '../src/rules/records/records';
import { FOR_OPERATIONS, MIGRATIONS } from '../src/server/database/schema';
import { terms } from '../src/words/en/terms';
import { ENGLISH } from '../src/words/speaker';
import { block, booking, create, menuLine, orderFor, patch, requirement, when, ZONE } from './support/changes';
import { startServer } from './support/server';
import { english } from './support/sheets';
import { linesFailing } from './support/type-check';

const server = await startServer();
const hotel = await server.openHotel();
const [sales, admin, setup] = await Promise.all(['sales', 'admin', 'setup'].map(hotel.as));
const coordinator = (await hotel.as('coordinator')).user;

const ownFields = (entity) =>
  Object.entries(declarationOf(entity).fields).filter(([field]) => !(field in PART_OF_EVENT));
const WITH_HISTORY = entitiesThat(({ history }) => history);
const FIELDS = WITH_HISTORY.flatMap((entity) =>
  ownFields(entity).map(([field, declared]) => [entity, field, declared]),
);
const SNAPSHOT_LISTS = { VenueBlock: 'blocks', EventMenuLine: 'menu', EventRequirement: 'requirements' };

const SAMPLES = {
  text: ['First words', 'Other words'],
  note: ['First note', 'Other note'],
  count: [7, 9],
  flag: [true, false],
  money: ['43.21', '12.34'],
  percent: ['7', '9'],
  date: ['2027-02-01', '2027-02-02'],
  time: ['19:45', '20:15'],
  component: [[{ name: 'Lunch', category: 'food', value: '25.00', time: '19:00' }]],
  rates: [{ food: { service: '10', tax: '7' } }],
};

/** A valid value other than the one that is held. */
function sample({ rule, ...declared }, held, blockId?) {
  const referred = {
    User: coordinator,
    Venue: hotel.salon,
    EventType: hotel.wedding,
    MenuItem: hotel.dinner,
    RequirementItem: hotel.projector,
    VenueBlock: { id: blockId },
  };
  const values = {
    ...SAMPLES,
    id: [referred[declared.refers]?.id],
    term: Object.keys(terms[declared.terms] ?? {}).slice(1),
  }[declared.kind];
  return values.find((value) => value !== held && 'value' in against(rule, value));
}

let booked = 0;

/** An event on a day of its own, with one of everything, and a dispatched order. */
async function dispatchedEvent() {
  const date = new Date(Date.UTC(2030, 0, ++booked)).toISOString().slice(0, 10);
  const [event, room] = booking(hotel.ballroom, `${date} 18:00-22:00`);
  const later = block(event, hotel.ballroom, `${date} 22:30-23:30`, { pax: 20 });
  room.fields.pax = 150;
  const stage = requirement(event, { customName: null, requirementItemId: screen.id });
  const parts = [event, room, later, menuLine(event, hotel.cake, 3), stage];
  for (const entity of WITH_HISTORY.filter((entity) => !parts.some((part) => part.entity === entity))) {
    const fields = ownFields(entity).map(([field, declared]) => [field, sample(declared)]);
    parts.push(create(entity, { ...Object.fromEntries(fields), eventId: event.id }));
  }
  const records = await sales.save(...parts);
  return { date, event, later, parts, records, order: await hotel.dispatched(event) };
}

const screen = create('RequirementItem', { name: 'Screen', unitPrice: '20.00' });
await admin.save(screen);

const ofEvent = async (client, { id }) => (await client.all()).filter((record) => eventIdOf(record) === id);

describe.each(FIELDS)('%s.%s', (entity, field, declared) => {
  const { prints = false, concerns: concern = null, operations = 'never', copied = false, kind } = declared;
  const printedAs = prints === true ? field : prints;

  test('has the history, snapshot, change list, copy and readers that it declares', async () => {
    const { date, event, later, parts, records, order } = await dispatchedEvent();
    const target = parts.find((part) => part.entity === entity);
    const was = records.find(({ id }) => id === target.id).fields;
    const isHour = kind === 'instant' || kind === 'localTime';
    const sent = isHour ? when(`${date} 17:00-21:00`) : { [field]: sample(declared, was[field], later.id) };
    const sentToSetup = await ofEvent(setup, event);
    const written = await sales.save(patch(target, sent));
    const is = written.find(({ id }) => id === target.id).fields;
    expect(is[field]).not.toEqual(was[field]);
    const all = await sales.all();
    const source = new Map(all.map((record) => [record.id, record]));

    // History
    const entries = written.filter((record) => record.entity === 'HistoryEntry').map(({ fields }) => fields);
    const { history } = declarationOf(entity);
    expect(entries.map((entry) => entry.field)).toEqual([history === 'byField' ? field : history]);
    const words = entryInWords(source, entries[0]);
    const said = [words.label, words.was, words.is].map((part) => ENGLISH.say(part));
    expect(said[2]).not.toBe(said[1]);
    expect(said.join()).not.toMatch(/[\da-f]{8}-|terms\.|\[object|undefined|\{/);
    if (!isHour) expect(terms.field).toHaveProperty(field);

    // Outdating, and what operations are sent before any new order
    const causes = Object.keys(is).flatMap((name) =>
      sameValue(was[name], is[name]) ? [] : (declarationOf(entity).fields[name]?.outdates ?? []),
    );
    expect(source.get(order.id).fields.outdatedBy).toEqual([...new Set(causes)]);
    const nowAtSetup = await ofEvent(setup, event);
    expect(new Set(nowAtSetup.map((record) => record.entity))).toEqual(new Set(['EventOrder', 'EventSchedule']));
    const [earlier, present] = [sentToSetup, nowAtSetup].map((held) => eventFile(held).schedule);
    if (operations === 'asItStands')
      expect((entity === 'Event' ? present : present.functions[0])[field]).toEqual(is[field]);
    else expect(present).toEqual(earlier);
    if (operations === 'never') expect(nowAtSetup).toEqual(sentToSetup);

    // Snapshot
    const next = orderFor(event);
    const { snapshot, changes } = (await sales.save(next)).find(({ id }) => id === next.id).fields;
    if (prints) {
      const frozen =
        entity === 'Event' ? snapshot : snapshot[SNAPSHOT_LISTS[entity]].find(({ id }) => id === target.id);
      const named = prints !== true && kind === 'id' && source.get(is[field]).fields;
      expect(frozen[printedAs]).toEqual(named ? (named.name ?? named.displayName) : is[field]);
    } else expect(snapshot).toEqual(source.get(order.id).fields.snapshot);

    // Change list
    const listed = changes.list.filter((change) => change.field === printedAs);
    expect(listed).toHaveLength(concern ? 1 : 0);
    if (causes.length === 0) expect(changes.list).toEqual([]);
    for (const change of listed) {
      const everyone = change.line ? [entity === 'EventMenuLine' ? 'kitchen' : 'setup'] : ['kitchen', 'setup', 'av'];
      const told = ['kitchen', 'setup', 'av'].filter((department) => concerns(department, change));
      expect(told).toEqual({ all: everyone, office: [], billing: [] }[concern] ?? concern);
      expect([altersWork(change), isAboutMoney(change)]).toEqual([told.length > 0, concern === 'billing']);
      const { first } = changeParts([{ revision: 2, since: 1, list: [change] }], { priced: true }, english);
      const [{ cells }] = first.find((part) => part.kind === 'table').rows;
      expect(cells.at(-1)).toMatch(/→/);
      expect(cells.at(-1)).not.toMatch(/terms\.|\[object|undefined|: (.+) → \1$/);
    }

    // Copy
    const file = eventFile(all.filter((record) => eventIdOf(record) === event.id));
    const copies = copyChanges(source, file, randomUUID);
    const copy = copies.find((change) => change.entity === entity);
    const expected = declared.refers === 'VenueBlock' ? copies[2].id : is[field];
    if (copied) expect(copy.fields[field]).toEqual(expected);
    else expect(copy?.fields[field]).not.toEqual(expected);

    // Another currency or zone
    const changed = {
      saveId: randomUUID(),
      changes: [patch(target, sent)],
      typedUnder: { currency: 'USD', timezone: ZONE },
    };
    expect((await sales.request('POST', '/sync', changed)).status).toBe(
      isHour || kind === 'money' || kind === 'component' ? 422 : 200,
    );
  });
});

test('the answers that keep something private or out of a copy are these', () => {
  const that = (answers) => FIELDS.filter(([, , declared]) => answers(declared)).map(([, field]) => field);
  expect(that(({ operations }) => operations === 'never')).toEqual(
    expect.arrayContaining(['internalNote', 'reference', 'optionDate']),
  );
  expect(that(({ copied }) => copied === false)).toEqual(expect.arrayContaining(['reference', 'status', 'optionDate']));
  expect(that(({ kind, operations }) => kind === 'money' && operations === 'asItStands')).toEqual([]);
});

test('no command is stored', async () => {
  const { event } = await dispatchedEvent();
  await sales.save(patch(event, { seenStatus: 'definite', seenBlocks: [] }));
  for (const { entity, fields } of await admin.all())
    for (const command of Object.keys(declarationOf(entity).commands ?? {})) expect(fields).not.toHaveProperty(command);
});

test('what only the server makes cannot be saved', async () => {
  const made = entitiesThat(({ writers }) => writers === 'server' || writers === 'nobody');
  expect(made).toEqual(['Dish', 'EventSchedule', 'RankNews', 'HistoryEntry']);
  for (const entity of made) expect(await admin.attempt(create(entity, {}))).toBe('422 invalid');
});

test('a migration has indexed just what operations may receive', () => {
  expect(MIGRATIONS.join()).toContain(FOR_OPERATIONS);
});

test('a declaration that leaves a question unanswered fails the type check', () => {
  const field = {
    rule: 'is.id',
    kind: `'count'`,
    prints: 'true',
    outdates: `'pax'`,
    concerns: `'all'`,
    operations: `'asOrdered'`,
    copied: 'false',
  };
  const entity = {
    scope: `'event'`,
    readers: `'bookers'`,
    writers: `'bookers'`,
    history: `'block'`,
    onOrders: 'null',
    unique: 'null',
    limits: '[]',
    frozen: '[]',
    fields: `{ amount: { rule: is.price, kind: 'money' } }`,
  };
  const written = (answers) =>
    `{ ${Object.entries(answers)
      .flatMap(([key, value]) => (value ? `${key}: ${value}` : []))
      .join(', ')} }`;
  const asEntity = (changed) => `declare(${written({ ...entity, ...changed })})`;
  const asField = (changed, name = 'guests') =>
    asEntity({ onOrders: '[]', fields: `{ ${name}: ${written({ ...field, ...changed })} }` });
  const passing = [asEntity({}), asField({})];
  const failing = [
    ...Object.keys(field).map((question) => asField({ [question]: undefined })),
    ...Object.keys(entity).map((question) => asEntity({ [question]: undefined })),
    asField({ prints: 'false' }),
    asField({ operations: `'never'` }),
    asField({ kind: `'id'` }),
    asField({ kind: `'term'` }),
    asField({}, 'clientId'),
    asEntity({ onOrders: '[]' }),
    asEntity({ fields: '{ amount: { rule: is.price } }' }),
  ];
  const lines = [
    `import type { EntityDeclaration } from './declarations'; import * as is from './field-rules'`,
    'const declare = (entity: EntityDeclaration) => entity',
    ...passing,
    ...failing,
  ];
  expect(linesFailing('src/rules/records/trial.ts', lines)).toEqual(failing);
});
