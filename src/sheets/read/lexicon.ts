// A file may be in any of the app's languages, whichever its reader uses.
import { LANGUAGE_CODES, loadLanguage, sentenceFor } from '../../words/languages';
import { searchKey } from '../../words/search';

export const loadLexicon = () => Promise.all(LANGUAGE_CODES.map(loadLanguage));

/** Ignores case, accents, spacing and punctuation. */
export const wordKey = (text: string): string => searchKey(text).replace(/[\p{P}\p{Z}\p{C}]/gu, '');

/** The words, in every language, of catalogue entries that each list one or more. Await `loadLexicon` first. */
export const wordsFor = (...keys: string[]): string[] =>
  LANGUAGE_CODES.flatMap((language) => keys.flatMap((key) => sentenceFor(language, key)?.split(', ') ?? [])).map(
    wordKey,
  );
