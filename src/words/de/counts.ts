import { translation } from '../catalogue';

export const counts = translation('de', 'counts', {
  heading: 'Personenzahlen',
  save: 'Personenzahlen für „{{name}}“',
  expected: 'Erwartet',
  expectedFigure: '{{figure}} erwartet',
  guaranteedFigure: '{{figure}} garantiert',
  setFigure: 'eindecken für {{figure}}',
  about:
    'Die Garantiezahl gilt als Personenzahl, und Positionen pro Person folgen ihr. „Eindecken für“ ändert weder Mengen noch Preise.',
  due: 'Garantiezahl fällig',
  dueOn: 'Garantiezahl bis {{date, day}}',
  following: 'Folgen der Personenzahl: {{lines, commas}}.',
  line: '{{quantity}} × {{item}}',
  notFollowing: 'Diese folgen der Personenzahl nicht:',
  setTooLow: '{{name}} wird für {{setFor}} eingedeckt, die Personenzahl ist aber {{pax}}.',
  revise: 'Speichern, neue Version',
  lower: {
    header: 'Garantiezahl senken?',
    message: 'Der Kunde hat die bisherige Zahl zugesagt. Abgerechnet wird nach der neuen. {{changes, commas}}.',
    lowered: '{{name}}: {{was}} → {{is}}',
    cleared: '{{name}}: {{was}} → keine Garantiezahl',
    confirm: 'Ändern',
  },
  clear: {
    header: 'Gelten die Garantiezahlen noch?',
    action: 'Garantiezahlen löschen',
    keep: 'Garantiezahlen behalten',
    hint: 'Die Personenzahlen und die Positionen, die ihnen folgen, gehen auf die erwarteten Zahlen zurück.',
  },
  overrides: 'Es gilt die Garantiezahl {{figure}}. Sie ändern sie unter Personenzahlen.',
  overridesSome: 'Für Programmpunkte mit Garantiezahl gilt weiter diese.',
  order: {
    needsRevision:
      'Das verteilte Function Sheet hat eine neue Personenzahl, die die Abteilungen schon sehen. Sie brauchen noch eine neue Version.',
    caution: 'Neue Personenzahl: neue Version folgt',
    earlier: 'Bisherige Zahl',
    inTotals: 'Die Summen entsprechen dem verteilten Stand, ohne die neue Personenzahl von: {{functions, commas}}.',
  },
  property: {
    heading: 'Garantiezahlen',
    daysHint:
      'Montag bis Freitag, vor dem ersten Programmpunkt einer definitiven Veranstaltung. Leer heißt: keine Frist.',
    oversetHint: 'Füllt „Eindecken für“ aus der Garantiezahl, aufgerundet.',
  },
});
