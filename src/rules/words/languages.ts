import { createInstance } from 'i18next';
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

const i18next = createInstance();
void i18next.init({
  resources: { en: { translation: en } },
  initAsync: false,
  fallbackLng: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});

export async function loadLanguage(language: LanguageCode): Promise<void> {
  i18next.addResourceBundle(language, 'translation', (await CATALOGUES[language]()).default);
}

/** A key's sentence with its slots still empty, in the plural form for the count. Undefined for an unknown key. */
export function sentenceFor(language: LanguageCode, key: string, count?: number): string | undefined {
  // Spanish has a form "many", for millions, which reads as "other" does.
  const found: unknown = i18next.t([key, `${key}_other`], {
    lng: language,
    count,
    skipInterpolation: true,
    returnObjects: true,
    defaultValue: '',
  });
  return typeof found === 'string' && found !== '' && found !== key ? found : undefined;
}

/** The first of a device's preferred locales that is in one of our languages. */
export const preferredLanguage = (deviceLocales: readonly string[]): LanguageCode =>
  deviceLocales.map((locale) => locale.split('-')[0]).find(isLanguage) ?? 'en';

/** The language with the device's region. Chinese names its script, or Taiwan's region would make it Traditional. */
export function localeFor(language: LanguageCode, deviceLocale: string): string {
  const { region } = new Intl.Locale(deviceLocale).maximize();
  return new Intl.Locale(language === 'zh' ? 'zh-Hans' : language, { region }).toString();
}
