import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { formatAmount } from '../rules/money/money';
import { readAmount } from '../rules/money/typed-numbers';
import { LANGUAGE_CODES, loadLanguage, localeFor, preferredLanguage } from './languages';
import { formatted, message } from './message';
import { ENGLISH, speakerFor } from './speaker';

const on = (device, language = preferredLanguage([device]), currency = 'EUR') =>
  speakerFor(language, localeFor(language, device), currency);
const night = { localStart: '2027-03-20T18:00', localEnd: '2027-03-21T02:00' };

beforeAll(() => Promise.all(LANGUAGE_CODES.map(loadLanguage)));

test.each([
  ['en-US', '12,300.00', 'Sat, Mar 20, 2027, 6:00 PM–2:00 AM next day', 'letter'],
  ['de-DE', '12.300,00', 'Sa., 20. März 2027, 18:00–02:00 am Folgetag', 'a4'],
  ['es-ES', '12.300,00', 'sáb, 20 mar 2027, 18:00–2:00 del día siguiente', 'a4'],
  ['zh-CN', '12,300.00', '2027年3月20日周六 18:00–次日02:00', 'a4'],
])('a device in %s', (device, amount, span, paper) => {
  const speaker = on(device);
  expect([speaker.amount(1230000n), speaker.span(night), speaker.paper]).toEqual([amount, span, paper]);
});

test('a sentence that ends in an abbreviation has one full stop', () => {
  const ending = (date) => on('de-DE').t('ranks.waiting', { rivals: [formatted('day', date)] });
  expect([ending('2027-01-05'), ending('2027-03-05')]).toEqual(['Di., 5. Jan.', 'Fr., 5. März.']);
});

test('the region stays the device’s when the language is another', () => {
  expect(preferredLanguage(['fr-CA', 'es-MX', 'en'])).toBe('es');
  expect(preferredLanguage(['fr-CA'])).toBe('en');
  expect(on('fr-CA', 'de').paper).toBe('letter');
  expect(on('de', 'en').time('18:00')).toBe('18:00');
  expect(on('en-MX', 'es').amount('12300.00')).toBe('12,300.00');
  expect(on('zh-TW').date('2027-03-20', 'weekday')).toBe('周六');
});

test('the fixed English never varies', () => {
  const line = formatted('dots', ['قاعة', '', formatted('span', night), formatted('amount', '2000.00')]);
  expect(ENGLISH.inCurrency('JPY').say(line)).toBe('قاعة · Sat 20 Mar 2027, 18:00–02:00 next day · 2000.00');
  expect(ENGLISH.dateTime('2027-09-05T09:00')).toBe('Sun 5 Sep 2027, 09:00');
  expect(ENGLISH.t('terms.pax', { count: 10000 })).toBe('10000 pax');
  expect(ENGLISH.list(['A', 'B', 'C'])).toBe('A, B and C');
});

test('amounts are exact, and hide no fraction', () => {
  expect(on('en-US').amount(99998999999900001n)).toBe('999,989,999,999,000.01');
  expect(on('en-US').amount(-5n)).toBe('-0.05');
  expect(on('de-DE').money('1250.50')).toBe('1.250,50\u00a0EUR');
  expect(on('de-DE').percent('7.125')).toBe('7,125\u00a0%');
  const yen = on('en-US').inCurrency('JPY');
  expect(['12345.00', '12345.50'].map(yen.amount)).toEqual(['12,345', '12,345.50']);
  expect(['12345.00', '12345.50'].map(yen.money)).toEqual(['JPY\u00a012,345', 'JPY\u00a012,345.50']);
});

test('an amount in an input reads back the same', () => {
  const devices = fc.constantFrom('en-US', 'de-DE', 'de-CH', 'es-ES', 'en-IN', 'zh-CN');
  const amounts = fc.oneof(fc.bigInt(0n, 999999999999n), fc.constant(1250000n));
  fc.assert(
    fc.property(devices, fc.constantFrom('EUR', 'JPY'), amounts, (device, currency, amount) => {
      const typed = on(device).inCurrency(currency).typedAmount(amount);
      expect(readAmount(typed)).toEqual({ value: formatAmount(amount) });
    }),
    { seed: 1 },
  );
});

test('plurals follow the language', () => {
  expect([1, 1200].map((count) => on('de-DE').t('terms.pax', { count }))).toEqual([
    '1\u00a0Person',
    '1.200\u00a0Personen',
  ]);
  expect(on('zh-CN').t('terms.pax', { count: 1 })).toBe('1 人');
  expect(on('es-ES').t('terms.pax', { count: 1_000_000 })).toBe('1.000.000 pax');
});

test('a stored message is worded for whoever reads it', () => {
  const stored = JSON.stringify(
    formatted('and', [message('terms.department.kitchen'), message('terms.department.av')]),
  );
  expect(['en-GB', 'de-DE', 'zh-CN'].map((device) => on(device).say(JSON.parse(stored)))).toEqual([
    'Kitchen and AV',
    'Küche und Technik',
    '厨房和影音',
  ]);
});

test('what users typed stays text, and keeps its own direction', () => {
  const { t, say } = on('en-US');
  expect(t('terms.format.hours', { start: '{{end}} $t(terms.yes) $& <b>', end: 'x' })).toBe(
    '{{end}} $t(terms.yes) $& <b>–x',
  );
  expect(t('terms.format.hours', { start: 'אולם', end: 200 })).toBe('\u2068אולם\u2069–200');
  expect(say('terms.yes')).toBe('terms.yes');
});

test.each(['rules.fromLater', 'terms', 'constructor'])('the unknown key %s shows with its values', (key) => {
  const unknown = { key, params: { venue: 'Terrace', count: 3 } };
  expect(on('de-DE').say(unknown)).toBe(`${key} · Terrace · 3`);
  expect([unknown, message('terms.pax', { count: 1 })].map(ENGLISH.knows)).toEqual([false, true]);
});

test.each([
  ['C', 'en'],
  ['', 'en'],
  ['en-US@posix', 'en-US'],
  ['de_AT.UTF-8', 'de-AT'],
  ['de', 'de-DE'],
  ['es-419', 'es-419'],
  ['zh-Hant', 'zh-Hans-TW'],
  ['en-GB-u-ca-gregory', 'en-GB'],
])('a device that calls its language “%s” reads %s', (device, locale) => {
  expect(on(device).locale).toBe(locale);
  expect(on(device).date('2027-03-20')).toContain('2027');
});
