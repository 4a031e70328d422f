// Letters whose stroke or ligature Unicode does not split off as an accent, and those that Arabic and Persian
// keyboards type differently.
const PLAIN: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

const folded = (text: string): string =>
  text
    .replace(/[‘’‚‛ʼʻʹ`´′׳]/g, "'")
    .replace(/[“”„״]/g, '"')
    .replace(/[\p{Pd}−]/gu, '-')
    .normalize('NFKD')
    .toLowerCase()
    // U+0640 only stretches an Arabic word.
    .replace(/[\p{M}\p{Cf}\u0640]/gu, '')
    .replace(NOT_PLAIN, (letter) => PLAIN[letter] ?? letter);

/** Most names are plain ASCII, which needs no folding. */
export const searchKey = (text: string): string => (/^[ -_a-~]*$/.test(text) ? text.toLowerCase() : folded(text));

/** Tests search keys for every word of the query, in any order. */
export function matcher(query: string): (key: string) => boolean {
  const words = searchKey(query).split(/\s+/);
  // Joined once, because a loop over the words for each of thousands of keys costs more than the search.
  return words
    .map((word) => (key: string) => key.includes(word))
    .reduce((earlier, next) => (key) => earlier(key) && next(key));
}
