import { analyse } from 'chardet';
import { best } from './best';
import { tidy } from './grid';
import { quoted } from './problems';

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

/** The encodings that spreadsheets on Windows and the Mac write CSV in. */
const USUAL = [
  WESTERN,
  CENTRAL,
  CYRILLIC,
  ...[1253, 1254, 1255, 1256, 1257, 1258, 874].map((page) => `windows-${page}`),
];
const OFFERED = [...USUAL, 'macintosh', ...EAST_ASIAN];

export interface Guess {
  encoding: string;
  /** A cell of the file, as this encoding reads it. */
  sample: string;
}

/** Undefined if the bytes are not text in that encoding. */
function strictly(encoding: string, bytes: Uint8Array): string | undefined {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    // Unless it streams, Node 20 reads windows-1252 as Latin-1, which has no euro sign.
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    return undefined;
  }
}

export function isEncoding(name: string): boolean {
  try {
    return Boolean(new TextDecoder(name));
  } catch {
    return false;
  }
}

/** The cell that depends most on the encoding: a short one below the first line, with the most kinds of accent. */
function tellingCell(bytes: Uint8Array): Uint8Array {
  const accent = bytes.findIndex((byte) => byte > 0x7f);
  const start = Math.max(bytes.lastIndexOf(0x0a, Math.max(0, accent)) + 1, accent - 1000);
  const text = String.fromCharCode(...bytes.subarray(start, start + SAMPLE_BYTES));
  const firstLineEnd = start === 0 ? text.search(/[\r\n]/) : 0;
  const cells = [...text.matchAll(/[^\t\r\n,;"]+/g)].filter(([cell]) => /[\x80-\xff]/.test(cell));
  const score = ({ 0: cell, index }: RegExpExecArray) =>
    new Set(cell.match(/[\x80-\xff]/g)).size + (index > firstLineEnd ? 512 : 0) + (cell.length <= 60 ? 256 : 0);
  return Uint8Array.from(best(cells, score)?.[0] ?? '', (letter) => letter.charCodeAt(0));
}

/** The encoding that was used, and then the others that can read the file's sample. */
function guessesFor(bytes: Uint8Array, used: string): Guess[] {
  const cell = tellingCell(bytes);
  const sample = new TextDecoder(used).decode(cell, { stream: true });
  const others = OFFERED.filter((encoding) => encoding !== used).flatMap((encoding) => {
    const text = strictly(encoding, cell);
    return text === undefined ? [] : { encoding, sample: quoted(tidy(text)) };
  });
  return [{ encoding: used, sample: quoted(tidy(sample)) }, ...others];
}

/** A byte-order mark outranks a chosen encoding. There is no text if the chosen one cannot read the file. */
export function decode(bytes: Uint8Array, chosen?: string): { text?: string; guesses: Guess[] } {
  const marked = (...mark: number[]) => mark.every((byte, index) => bytes[index] === byte);
  if (marked(0xff, 0xfe)) return { text: new TextDecoder('utf-16le').decode(bytes), guesses: [] };
  if (marked(0xfe, 0xff)) return { text: new TextDecoder('utf-16be').decode(bytes), guesses: [] };
  const unicode = strictly('utf-8', bytes);
  if (unicode !== undefined && (!chosen || marked(0xef, 0xbb, 0xbf))) return { text: unicode, guesses: [] };
  const encoding = chosen ?? legacyEncoding(bytes);
  const text = chosen ? strictly(chosen, bytes) : new TextDecoder(encoding).decode(bytes, { stream: true });
  return { text, guesses: unicode === undefined ? guessesFor(bytes, encoding) : [] };
}
