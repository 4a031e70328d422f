// The English catalogue is the source of every key and parameter; these types hold calls and translations to it.
import type english from './en';
import type { LanguageCode } from './languages';
import type { FormatValues, Words } from './message';

type English = typeof english;

type Entry<Group, Path extends string = ''> = {
  [Name in keyof Group & string]: Group[Name] extends string
    ? Name extends `${infer Stem}_${'one' | 'other'}`
      ? { key: `${Path}${Stem}`; slot: Slot<Group[Name]> | 'count' }
      : { key: `${Path}${Name}`; slot: Slot<Group[Name]> }
    : Entry<Group[Name], `${Path}${Name}.`>;
}[keyof Group & string];

/** What stands between each pair of braces: a name, or a name and its format. */
type Slot<Text> = Text extends `${string}{{${infer Inside}}}${infer Rest}` ? Inside | Slot<Rest> : never;

type Slots = { [E in Entry<English> as E['key']]: E['slot'] };

export type Key = keyof Slots;

/** A key whose sentence takes no parameters. */
export type PlainKey = { [K in Key]: [Slots[K]] extends [never] ? K : never }[Key];

type Value<S> = S extends `${string}, ${infer Format}`
  ? FormatValues[Format & keyof FormatValues]
  : S extends 'count'
    ? number
    : Words | number;

export type Params<K extends Key> = [Slots[K]] extends [never]
  ? never
  : { [S in Slots[K] as S extends `${infer Name}, ${string}` ? Name : S]: Value<S> };

/** Takes a key with exactly the parameters that its sentence needs. */
export interface ByKey<Result> {
  (key: PlainKey): Result;
  <K extends Key>(key: K, params: Params<K>): Result;
}

// A plural may spell its number out, as in "one room".
type Differing<Name, A, B> = Exclude<
  Exclude<Slot<A>, Slot<B>> | Exclude<Slot<B>, Slot<A>>,
  Name extends `${string}_one` ? 'count' : never
>;

type Translated<Source, Given, Unused> = {
  [Name in Exclude<keyof Source, Unused>]: Name extends keyof Given
    ? Source[Name] extends string
      ? [Differing<Name, Source[Name], Given[Name]>] extends [never]
        ? string
        : { differsFromEnglishIn: Differing<Name, Source[Name], Given[Name]> }
      : Translated<Source[Name], Given[Name], Unused>
    : unknown;
} & { [Name in Exclude<keyof Given, Exclude<keyof Source, Unused>>]: { notNeeded: Name } };

type UnusedForms<Language> = Language extends 'zh' ? `${string}_one` : never;

export interface Catalogue {
  readonly [name: string]: string | Catalogue;
}

/** Does not compile unless the words have the keys and parameters of the same area in English. */
export const translation = <Language extends LanguageCode, Area extends keyof English, const Given extends Catalogue>(
  _language: Language,
  _area: Area,
  words: Given & NoInfer<Translated<English[Area], Given, UnusedForms<Language>>>,
): Catalogue => words;
