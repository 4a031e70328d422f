// Reads numbers as people type or paste them, in either decimal convention.
import { formatAmount } from './money';

export type Reading<T> = { value: T } | { problem: string };

// The groups are thousands (1,250,000) or lakhs (12,50,000), all with one separator.
const NUMBER =
  /^(?<whole>\d*|[1-9]\d{0,2}(?<separator>[ ,.'])(?:\d{2,3}\k<separator>)*\d{3})(?:(?<mark>[.,])(?<decimals>\d*))?$/;

function readHundredths(typed: string, example: string): Reading<bigint> {
  const text = typed
    .normalize('NFKC')
    .replace(/^\s*\p{Sc}|\p{Sc}\s*$|\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .replaceAll('’', "'")
    .trim();
  if (/^[-−–]/.test(text)) return { problem: 'This cannot be negative.' };
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    return {
      problem: `“${text}” is ambiguous: its mark could separate thousands or decimals. Type ${text.replace(/\D/, '')} if you mean thousands.`,
    };
  }
  const { whole = '', separator, mark, decimals = '' } = NUMBER.exec(text)?.groups ?? {};
  if (whole + decimals === '' || (mark && mark === separator))
    return { problem: `Enter a number, such as ${example}.` };
  if (decimals.length > 2) return { problem: 'Use at most two decimals.' };
  return { value: BigInt(whole.replace(/\D/g, '') + decimals.padEnd(2, '0')) };
}

export function readAmount(typed: string): Reading<string> {
  const reading = readHundredths(typed, '42.50');
  return 'value' in reading ? { value: formatAmount(reading.value) } : reading;
}

export function readCount(typed: string): Reading<number> {
  const reading = readHundredths(typed, '20');
  if ('problem' in reading) return reading;
  return reading.value % 100n === 0n ? { value: Number(reading.value / 100n) } : { problem: 'Enter a whole number.' };
}
