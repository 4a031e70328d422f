import { analyse } from 'chardet';

const CHINESE = 'GB18030';
const EAST_ASIAN = [CHINESE, 'Big5', 'Shift_JIS', 'EUC-KR'];
const CYRILLIC = 'windows-1251';
const WESTERN = 'windows-1252';
const BARELY_POSSIBLE = 10;
const SAMPLE_BYTES = 20_000;

/** A table is mostly figures and Latin headers, so the detector gets only its other words, repeated until they count. */
function legacyEncoding(bytes: Uint8Array): string {
  const start = bytes.findIndex((byte) => byte > 0x7f);
  const words = String.fromCharCode(...bytes.subarray(Math.max(0, start - 20), start + SAMPLE_BYTES))
    .split(/[ \t\r\n,;"]+/)
    .filter((word) => /[\x80-\xff]/.test(word));
  const sample = Uint8Array.from(''.padEnd(SAMPLE_BYTES, `${words.join(' ')} `), (letter) => letter.charCodeAt(0));
  const matches = analyse(sample);
  const likeliest = matches.filter(
    ({ confidence }) => confidence > BARELY_POSSIBLE && confidence === matches[0]?.confidence,
  );
  const eastAsian = EAST_ASIAN.find((encoding) => likeliest.some(({ name }) => name === encoding));
  if (eastAsian) return eastAsian;
  // The detector knows a script only by its commonest letters, but no Western word has four accents in a row.
  if (!words.some((word) => /[\x80-\xff]{4}/.test(word))) return WESTERN;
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
