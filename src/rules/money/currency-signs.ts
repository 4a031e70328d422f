// Signs in daily use that the locale data lacks.
const EVERYDAY_SIGNS: Record<string, string[]> = {
  CHF: ['Fr', 'SFr'],
  CNY: ['元', 'RMB'],
  INR: ['Rs'],
  JPY: ['円'],
  KRW: ['원'],
  PEN: ['S/'],
  TRY: ['TL'],
  TWD: ['元'],
};

const known = new Map<string, string[]>();

/** The ways to write a currency beside an amount, abroad and in its own country. */
export function currencySigns(code: string): string[] {
  if (!/^[A-Z]{3}$/.test(code)) return [];
  const signs = known.get(code) ?? [code, ...localeSigns(code), ...(EVERYDAY_SIGNS[code] ?? [])];
  known.set(code, signs);
  return signs;
}

function localeSigns(currency: string): string[] {
  // A currency's code starts with its country's.
  const home = new Intl.Locale('und', { region: currency.slice(0, 2) }).maximize().baseName;
  // Canadians write US$ and JP¥, where others leave the country out.
  return ['en', 'en-CA', home].flatMap((locale) =>
    (['symbol', 'narrowSymbol'] as const).flatMap((currencyDisplay) =>
      new Intl.NumberFormat([locale, 'en'], { style: 'currency', currency, currencyDisplay })
        .formatToParts(1)
        .flatMap(({ type, value }) => (type === 'currency' ? value : [])),
    ),
  );
}
