import { computed, inject, Injectable, provideAppInitializer, signal } from '@angular/core';
import { isLanguage, type LanguageCode, loadLanguage, localeFor, preferredLanguage } from '../../words/languages';
import { type Speaker, speakerFor } from '../../words/speaker';

const LANGUAGE_KEY = 'banquet.language';

type Method = {
  [Name in keyof Speaker]: Speaker[Name] extends (...args: never) => unknown ? Name : never;
}[keyof Speaker];

function wantedLanguage(): LanguageCode {
  const chosen = localStorage.getItem(LANGUAGE_KEY);
  return isLanguage(chosen) ? chosen : preferredLanguage(navigator.languages);
}

/** The reader's words and formats. Each member reads a signal, so whatever calls one follows a change of language. */
@Injectable({ providedIn: 'root' })
export class Language {
  private readonly shown = signal<LanguageCode>('en');
  private lastAsked: LanguageCode = 'en';
  private readonly currency = signal<() => string>(() => '');

  readonly current = this.shown.asReadonly();
  readonly speaker = computed(() =>
    speakerFor(this.current(), localeFor(this.current(), navigator.language), this.currency()()),
  );

  readonly t = this.following('t');
  readonly say = this.following('say');
  readonly knows = this.following('knows');
  readonly number = this.following('number');
  readonly percent = this.following('percent');
  readonly amount = this.following('amount');
  readonly money = this.following('money');
  readonly typedAmount = this.following('typedAmount');
  readonly typedNumber = this.following('typedNumber');
  readonly date = this.following('date');
  readonly time = this.following('time');
  readonly dateTime = this.following('dateTime');
  readonly hours = this.following('hours');
  readonly span = this.following('span');
  readonly list = this.following('list');
  readonly inCurrency = this.following('inCurrency');

  constructor() {
    addEventListener('storage', ({ key }) => {
      if (key === LANGUAGE_KEY) void this.restore();
    });
  }

  /** Takes the hotel's currency, which is known only once someone has signed in. */
  followCurrency(currency: () => string): void {
    this.currency.set(currency);
  }

  /** Rejects, and changes nothing, if the language's words cannot be fetched. */
  async choose(language: LanguageCode): Promise<void> {
    await this.show(language);
    localStorage.setItem(LANGUAGE_KEY, this.current());
  }

  /** Shows the chosen language, or else the device's. If it cannot be fetched, the app still opens, in English. */
  restore(): Promise<void> {
    return this.show(wantedLanguage()).catch(console.error);
  }

  private async show(language: LanguageCode): Promise<void> {
    this.lastAsked = language;
    if (language !== 'en') await loadLanguage(language);
    if (language !== this.lastAsked) return;
    this.shown.set(language);
    document.documentElement.lang = this.speaker().locale;
  }

  private following<Name extends Method>(name: Name): Speaker[Name] {
    return ((...args: unknown[]): unknown => Reflect.apply(this.speaker()[name], undefined, args)) as Speaker[Name];
  }
}

/** Holds the first paint until the reader's words are there. */
export const provideLanguage = () => provideAppInitializer(() => inject(Language).restore());
