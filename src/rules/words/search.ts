// Letters whose stroke or ligature Unicode does not split off as an accent, and quotes as phones type them.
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
  '’': "'",
  '‘': "'",
};
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

export const searchKey = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(NOT_PLAIN, (letter) => PLAIN[letter] ?? letter);

/** Tests search keys for every word of the query, in any order. */
export function matcher(query: string): (key: string) => boolean {
  const words = searchKey(query).split(/\s+/);
  return (key) => words.every((word) => key.includes(word));
}
