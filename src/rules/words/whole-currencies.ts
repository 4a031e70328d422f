// Listed here because engines disagree on it, and a device and the server must not.
const WHOLE = new Set('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'.split(' '));

/** Whether ISO 4217 gives the currency no decimals. */
export const isWholeCurrency = (currency: string): boolean => WHOLE.has(currency);
