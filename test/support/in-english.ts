import { ENGLISH } from '../../src/words/speaker';

/** The value, with every message in it worded. */
export function inEnglish(value) {
  if (Array.isArray(value)) return value.map(inEnglish);
  if (value?.constructor !== Object) return value;
  const isMessage = 'key' in value && Object.keys(value).every((name) => name === 'key' || name === 'params');
  return isMessage
    ? ENGLISH.say(value)
    : Object.fromEntries(Object.entries(value).map(([name, part]) => [name, inEnglish(part)]));
}
