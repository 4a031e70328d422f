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

type Sentences = Map<string, string>;

function flattened(catalogue: Catalogue, prefix = '', sentences: Sentences = new Map()): Sentences {
  for (const [name, entry] of Object.entries(catalogue)) {
    if (typeof entry === 'string') sentences.set(prefix + name, entry);
    else flattened(entry, `${prefix}${name}.`, sentences);
  }
  return sentences;
}

const loaded = new Map<LanguageCode, Sentences>([['en', flattened(en)]]);
const pluralRules: Partial<Record<LanguageCode, Intl.PluralRules>> = {};

export async function loadLanguage(language: LanguageCode): Promise<void> {
  if (!loaded.has(language)) loaded.set(language, flattened((await CATALOGUES[language]()).default));
}

/** A key's sentence with its slots still empty, in the plural form for the count. Undefined for an unknown key. */
export function sentenceFor(language: LanguageCode, key: string, count?: number): string | undefined {
  const sentences = loaded.get(language);
  const form = () =>
    count === undefined ? 'other' : (pluralRules[language] ??= new Intl.PluralRules(language)).select(count);
  // Spanish has a form "many", for millions, which reads as "other" does.
  return sentences?.get(key) ?? sentences?.get(`${key}_${form()}`) ?? sentences?.get(`${key}_other`);
}

/** The first of a device's preferred locales that is in one of our languages. */
export const preferredLanguage = (deviceLocales: readonly string[]): LanguageCode =>
  deviceLocales.map((locale) => locale.split('-')[0]).find(isLanguage) ?? 'en';

/** The language with the device's region. Chinese names its script, or Taiwan's region would make it Traditional. */
export function localeFor(language: LanguageCode, deviceLocale: string): string {
  // Intl.Locale is slow on first use, and most devices name their region.
  const region = /^\w+-([A-Z]{2})$/.exec(deviceLocale)?.[1] ?? new Intl.Locale(deviceLocale).maximize().region;
  return [language === 'zh' ? 'zh-Hans' : language, region].filter(Boolean).join('-');
}
