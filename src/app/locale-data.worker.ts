// The browser loads its locale data on first use, which is slow, and all threads of a page share it. This has it loaded
// while the app starts and reads its database.
new Intl.Collator();
for (const style of [{ weekday: 'short', month: 'short' }, { timeStyle: 'short' }] as const)
  new Intl.DateTimeFormat(undefined, { ...style, timeZone: 'UTC' }).format();
new Intl.NumberFormat().format(1);
new Intl.PluralRules().select(1);
close();
