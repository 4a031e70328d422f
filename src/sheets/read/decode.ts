import { analyse } from 'chardet';

const CHINESE = 'GB18030';
const EAST_ASIAN = [CHINESE, 'Big5', 'Shift_JIS', 'EUC-KR'];
const CYRILLIC = 'windows-1251';
const WESTERN = 'windows-1252';
const CENTRAL = 'windows-1250';
/** Its š, ž, ł, ą, ż, ş and ţ, which Western text rarely has. The detector alone mistakes a short German list. */
const CENTRAL_LETTERS = /[\x9a\x9e\xb3\xb9\xbf\xba\xfe]/;
const CLEAR_LEAD = 1.25;
const BARELY_POSSIBLE = 10;
const SAMPLE_BYTES = 20_000;

/** The detector tells Latin alphabets apart by whole phrases, and often scores a Western list as high in Romanian. */
function isCentralEuropean(bytes: Uint8Array): boolean {
  const isCentral = ({ name }: { name: string }) => name === CENTRAL || name === 'ISO-8859-2';
  const matches = analyse(bytes.subarray(0, SAMPLE_BYTES));
  const [central, other] = [matches.find(isCentral), matches.find((match) => !isCentral(match))];
  return (central?.confidence ?? 0) > CLEAR_LEAD * Math.max(other?.confidence ?? 0, BARELY_POSSIBLE);
}

/** A table is mostly figures and Latin headers, so the detector gets only its other words, repeated until they count. */
function legacyEncoding(bytes: Uint8Array): string {
  const start = bytes.findIndex((byte) => byte > 0x7f);
  const words = String.fromCharCode(...bytes.subarray(Math.max(0, start - 20), start + SAMPLE_BYTES))
    .split(/[ \t\r\n,;"]+/)
    .filter((word) => /[\x80-\xff]/.test(word));
  // The detector knows a script only by its commonest letters, but no Western word has four accents in a row.
  const isLatin = !words.some((word) => /[\x80-\xff]{4}/.test(word));
  if (isLatin && CENTRAL_LETTERS.test(words.join('')) && isCentralEuropean(bytes)) return CENTRAL;
  const sample = Uint8Array.from(''.padEnd(SAMPLE_BYTES, `${words.join(' ')} `), (letter) => letter.charCodeAt(0));
  const matches = analyse(sample);
  const likeliest = matches.filter(
    ({ confidence }) => confidence > BARELY_POSSIBLE && confidence === matches[0]?.confidence,
  );
  const eastAsian = EAST_ASIAN.find((encoding) => likeliest.some(({ name }) => name === encoding));
  if (eastAsian) return eastAsian;
  if (isLatin) return WESTERN;
  return matches.some(({ name }) => name === CHINESE) ? CHINESE : CYRILLIC;
}

/** `guessed` names the encoding of a file that does not declare one and is not UTF-8. */
export function decode(bytes: Uint8Array): { text: string; guessed?: string } {
  const as = (encoding: string) => new TextDecoder(encoding).decode(bytes);
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return { text: as('utf-16le') };
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return { text: as('utf-16be') };
  try {
    return { text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch {
    const guessed = legacyEncoding(bytes);
    // Unless it streams, Node 20 reads windows-1252 as Latin-1, which has no euro sign.
    return { text: new TextDecoder(guessed).decode(bytes, { stream: true }), guessed };
  }
}
