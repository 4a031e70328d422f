// The browser loads its locale data on first use, which is slow, and all threads of a page share it. So the page runs
// this file again as a worker, which has the data loaded while the app's script is starting.
/* global Worker, self */
if (self.document) new Worker('early.js');
else {
  new Intl.Collator();
  for (const style of [{ weekday: 'short', month: 'short' }, { timeStyle: 'short' }])
    new Intl.DateTimeFormat(undefined, { ...style, timeZone: 'UTC' }).format();
  new Intl.NumberFormat().format(1);
  new Intl.PluralRules().select(1);
  self.close();
}
