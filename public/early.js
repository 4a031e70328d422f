// The browser loads its locale data on first use, which is slow. Here that happens while the app's script is on its way.
new Intl.Collator();
for (const style of [{ weekday: 'short' }, { timeStyle: 'short' }])
  new Intl.DateTimeFormat(undefined, { ...style, timeZone: 'UTC' }).format();
