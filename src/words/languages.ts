import type { Catalogue } from './catalogue';
import en from './en';

/** Each language under its own name, which is how people look for it. */
export const LANGUAGES = { en: 'English', es: 'Español', de: 'Deutsch', zh: '简体中文' } as const;
export type LanguageCode = keyof typeof LANGUAGES;
export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];

export const isLanguage = (code: unknown): code is LanguageCode => LANGUAGE_CODES.includes(code as LanguageCode);

const CATALOGUES: Record<LanguageCode, () => Promise<{ default: Record<keyof typeof en, Catalogue> }>> = {
  en: () => Promise.resolve({ default: en }),
  es: () => import('./es'),
  de: () => import('./de'),
  zh: () => import('./zh'),
};

const loaded: Partial<Record<LanguageCode, Catalogue>> = { en };
const found: Partial<Record<LanguageCode, Map<string, string>>> = {};
const pluralRules: Partial<Record<LanguageCode, Intl.PluralRules>> = {};

export async function loadLanguage(language: LanguageCode): Promise<void> {
  loaded[language] ??= (await CATALOGUES[language]()).default;
}

function lookUp(language: LanguageCode, key: string): string | undefined {
  const known = (found[language] ??= new Map<string, string>()).get(key);
  if (known !== undefined) return known;
  let entry: Catalogue[string] | undefined = loaded[language];
  for (const name of key.split('.')) entry = typeof entry === 'object' ? entry[name] : undefined;
  if (typeof entry !== 'string') return undefined;
  found[language].set(key, entry);
  return entry;
}

/** A key's sentence with its slots still empty, in the plural form for the count. Undefined for an unknown key. */
export function sentenceFor(language: LanguageCode, key: string, count?: number): string | undefined {
  const form = () =>
    count === undefined ? 'other' : (pluralRules[language] ??= new Intl.PluralRules(language)).select(count);
  // Spanish has a form "many", for millions, which reads as "other" does.
  return lookUp(language, key) ?? lookUp(language, `${key}_${form()}`) ?? lookUp(language, `${key}_other`);
}

/** The first of a device's preferred locales that is in one of our languages. */
export const preferredLanguage = (deviceLocales: readonly string[]): LanguageCode =>
  deviceLocales.map((locale) => locale.split(/[-_]/)[0]).find(isLanguage) ?? 'en';

/** The language with the device's region. Chinese names its script, or Taiwan's region would make it Traditional. */
export function localeFor(language: LanguageCode, deviceLocale: string): string {
  // Not every device gives a well-formed tag: Linux has "C" and "en-US@posix".
  const [, spoken, named] = /^([a-z]{2,3}(?:-[A-Z][a-z]{3})?)(?:[-_]([A-Z]{2}|\d{3}))?\b/.exec(deviceLocale) ?? [];
  const region = named ?? (spoken && new Intl.Locale(spoken).maximize().region);
  return [language === 'zh' ? 'zh-Hans' : language, region].filter(Boolean).join('-');
}
