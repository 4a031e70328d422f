import { translation } from '../catalogue';

export const forms = translation('de', 'forms', {
  booking: {
    new: 'Neue Buchung',
    edit: 'Buchung ändern',
    name: 'Name der Veranstaltung',
    saveNew: '„{{name}}“ buchen',
    saveEdit: '„{{name}}“ ändern',
  },
  noVenue: {
    heading: 'Legen Sie zuerst einen Raum an',
    admin: 'Eine Buchung belegt mindestens einen Raum.',
    others: 'Eine Buchung belegt mindestens einen Raum. Bitten Sie einen Admin, die Räume des Hotels anzulegen.',
    add: 'Raum anlegen',
  },
  notes: {
    heading: 'Notizen',
    prints: 'Steht auf dem Function Sheet.',
    printsOnQuote: 'Steht auf dem Function Sheet und im Angebot.',
    private: 'Wird nie gedruckt und nie an den Betrieb gesendet.',
    internal: 'Notiz, die nicht gedruckt wird',
  },
  venue: {
    free: 'frei',
    optioned: 'optioniert',
    taken: 'belegt',
    holds: '{{capacity}} Plätze',
    tooSmall: 'zu klein ({{capacity}})',
  },
  block: {
    rental: 'Raummiete ({{currency}})',
    nextDay: 'Endet am Folgetag.',
    more: 'Mehr Details',
    paxHint: 'Leer: wie die Veranstaltung.',
    moved:
      'Jemand hat diese Raumbuchung verschoben, seit Sie das Formular geöffnet haben. Nur Ihre Änderungen werden übernommen.',
    movedTo:
      'Jemand hat diese Raumbuchung verschoben, seit Sie das Formular geöffnet haben. Nur Ihre Änderungen werden übernommen. Nach dem Speichern gilt: „{{venue}}“ am {{when, span}}.',
    timedLines: 'Die Zeiten von „{{name}}“ haben sich geändert. Prüfen Sie diese Uhrzeiten: {{lines, commas}}.',
    timedLine: '{{item}} um {{time, time}}',
    timeOf: 'Uhrzeit für {{item}}',
  },
  schedule: {
    add: 'Weiteren Raum oder Tag hinzufügen',
    untitled: 'Neuer Programmpunkt',
    undated: 'Ohne Datum',
    faulty: 'Unvollständig',
    lines_one: '{{count}} Position',
    lines_other: '{{count}} Positionen',
    duplicate: 'Duplizieren',
  },
  repeat: {
    function: 'An Folgetagen wiederholen',
    day: 'Tag wiederholen',
    days_one: '{{count}} weiterer Tag, am {{last, day}}',
    days_other: '{{count}} weitere Tage, bis {{last, day}}',
    nothing: 'An diesen Tagen gibt es das schon im selben Raum zur selben Zeit.',
  },
  remove: {
    header_one: '„{{name}}“ hat {{count}} Menüposition oder Leistung. Was soll damit geschehen?',
    header_other: '„{{name}}“ hat {{count}} Menüpositionen oder Leistungen. Was soll damit geschehen?',
    too: 'Mit entfernen',
    moveTo: 'Verschieben nach {{function}}',
    toWholeEvent: 'Für die gesamte Veranstaltung behalten',
  },
  notAdded: 'Nichts wurde hinzugefügt',
  menu: {
    empty: 'Noch nichts gewählt. Fügen Sie unten Pauschalen oder Artikel hinzu.',
    more: 'Preis, Uhrzeit, Hinweis',
    save: 'Menü von „{{name}}“ ändern',
  },
  requirements: {
    empty: 'Noch nichts gewählt. Fügen Sie Technik, Bühne, Blumen oder anderes hinzu, was die Veranstaltung braucht.',
    more: 'Uhrzeit angeben',
    save: 'Leistungen von „{{name}}“ ändern',
  },
  line: {
    selected: 'Ausgewählt',
    details: 'Details',
    priced: 'Je {{price, amount}}, zusammen {{amount, amount}}',
    nextDay: 'Nach Mitternacht, am {{date, day}}.',
    custom: 'Eigene Leistung',
    addCustom: 'Eigene Leistung hinzufügen',
    which: 'Für welche Programmpunkte?',
    tick: 'Jeder angehakte bekommt eine eigene Position.',
    removedMeanwhile:
      'Jemand hat diese Position inzwischen entfernt. Wird sie noch gebraucht, entfernen Sie sie hier und fügen Sie sie neu hinzu.',
  },
  catalogue: {
    heading: 'Aus dem Katalog hinzufügen',
    search: 'Im Katalog suchen',
    again: 'Noch einmal',
    once: 'Gewählt',
    times: '{{times}}-mal gewählt',
    noMatch: 'Nichts passt zu dieser Suche.',
    empty: 'Der Katalog ist leer. Ein Admin füllt ihn unter „Mehr“.',
  },
});
