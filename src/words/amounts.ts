// Listed here because engines disagree on it, and a device and the server must not.
const WHOLE = new Set('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'.split(' '));

/** Whether ISO 4217 gives the currency no decimals. */
export const isWholeCurrency = (currency: string): boolean => WHOLE.has(currency);

/** Hundredths as records hold them, such as "50.00" or "-0.05". */
export function formatAmount(hundredths: bigint): string {
  if (hundredths < 0n) return `-${formatAmount(-hundredths)}`;
  const digits = hundredths.toString().padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
