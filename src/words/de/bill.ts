import { translation } from '../catalogue';

export const bill = translation('de', 'bill', {
  refused: {
    billed:
      '„{{name}}“ ist abgerechnet und kann nicht geändert werden. Freigebende und Admins können die Veranstaltung wieder öffnen.',
    status: '„{{name}}“ kann nur abgeschlossen werden, wenn die Veranstaltung definitiv oder storniert ist.',
    early: '„{{name}}“ kann abgeschlossen werden, sobald der letzte Programmpunkt begonnen hat.',
    changed:
      '„{{name}}“ wurde geändert, seit Sie die Abrechnung gesehen haben, und ist nicht abgeschlossen. Prüfen Sie sie und schließen Sie erneut ab.',
    uncounted: 'Geben Sie die verbrauchte Menge ein für {{items, and}}.',
    belowZero: '{{category}} ergäbe {{amount, amount}}. Keine Kategorie darf unter null enden.',
    createdReopened: 'Eine neue Abrechnung kann nicht schon wieder geöffnet sein.',
    staysReplaced: 'Eine ersetzte Abrechnung bleibt ersetzt. Schließen Sie die Veranstaltung für eine neue erneut ab.',
    tooManyAdjustments: 'Eine Veranstaltung kann höchstens {{most}} Korrekturen haben.',
    tooManyBills: 'Eine Veranstaltung kann höchstens {{most}}-mal abgeschlossen werden.',
  },
  history: {
    closed: 'Version {{revision}} abgeschlossen, {{payable, amount}} zu zahlen',
    reopened: 'Version {{revision}} wieder geöffnet',
  },
  billed: 'Abgerechnet',
  estimate: 'geschätzt, nach Verbrauch berechnet',
  onConsumptionHint: 'Die Menge ist geschätzt. Der Verbrauch wird beim Abschluss eingegeben.',
  stillTaken: 'Diese Veranstaltung ist abgerechnet. Hier lassen sich nur Zuständigkeit und interne Notiz ändern.',
  orderStops: 'Die Veranstaltung ist abgerechnet, daher geht dieses Function Sheet nicht weiter.',
  detail: {
    open: 'Endabrechnung öffnen',
    actuals: 'Ist-Zahlen und Korrekturen',
    fee: 'Stornogebühr',
    replaced: 'Ersetzt',
    toCome: 'Auf der Endabrechnung: {{name}}',
  },
  minimum: {
    label: 'Mindestumsatz für Speisen und Getränke',
    hint: 'Vor Servicezuschlag und hinzukommender Steuer. Das Angebot nennt ihn, und die Endabrechnung berechnet eine Differenz als Raummiete. Leer lassen, wenn es keinen gibt.',
    title: 'Mindestumsatz von {{name}}',
    stated: 'Mindestumsatz für Speisen und Getränke: {{minimum, money}}',
    quoted:
      'Für Speisen und Getränke gilt ein Mindestumsatz von {{minimum, money}}, vor Servicezuschlag und hinzukommender Steuer. Eine Differenz wird als Raummiete berechnet.',
    short: 'Derzeit fehlen {{shortfall, money}}.',
  },
  adjustments: {
    heading: 'Korrekturen',
    hint: 'Etwa eine Zusatzstunde, ein Kulanznachlass oder eine Stornogebühr. Sie stehen nur auf der Endabrechnung.',
    add: 'Korrektur hinzufügen',
    name: 'Wofür',
    charge: 'Aufschlag',
    allowance: 'Nachlass',
  },
  close: {
    heading: 'Abschluss',
    action: 'Abschließen',
    served: 'Was serviert wurde',
    actual: 'Ist',
    consumed: 'Verbraucht',
    billed: 'Berechnet',
    ordered: 'Bestellt: {{quantity}} × {{price, amount}}',
    estimated: 'Geschätzt: {{quantity}} × {{price, amount}}',
    rose: 'Von {{ordered}} auf {{billed}} gestiegen',
    didNotRise: 'Nicht gestiegen',
    uncounted: 'Geben Sie den Verbrauch ein, auch wenn er 0 ist.',
    allLines: 'Andere Menge ändern',
    onlyAdjustments: 'Eine Veranstaltung, die nicht stattfindet, schuldet nur ihre Korrekturen.',
    preview: 'So wird die Abrechnung',
    payableSoFar: 'Zu zahlen, mit Schätzungen',
    ask: 'Mit {{payable, money}} abschließen?',
    consequence:
      'Die Abrechnung steht dann fest, und nur Freigebende oder Admins können die Veranstaltung wieder öffnen. Zahlungen lassen sich weiter erfassen.',
    notYet: 'Noch nicht',
    title: '{{name}} abschließen',
    typedTitle: 'Ist-Zahlen und Korrekturen von {{name}}',
  },
  reopen: {
    action: 'Wieder öffnen',
    ask: 'Veranstaltung wieder öffnen?',
    consequence:
      'Diese Abrechnung bleibt lesbar und wird als ersetzt markiert. Ein neuer Abschluss ergibt die nächste Version.',
    keep: 'Abgeschlossen lassen',
    title: '{{name}} wieder öffnen',
  },
  page: {
    missing:
      'Diese Abrechnung ist nicht vorhanden. Falls Sie gerade abgeschlossen haben, hat der Server das vielleicht abgelehnt: siehe „Nicht gespeichert“.',
  },
  sheet: {
    served: '{{figure}} bewirtet',
    ordered: '{{ordered}} bestellt',
    consumed: 'Nach Verbrauch, {{ordered}} geschätzt',
    shortfall: 'Differenz, als Raummiete',
    cancelled: 'Die Veranstaltung wurde storniert.',
    closedBy: 'Abgeschlossen von',
    inCredit: 'Saldo, zu erstatten',
    replaced: 'Ersetzt: Die Veranstaltung wurde wieder geöffnet.',
    unsent: 'Erst endgültig, wenn dieses Gerät synchronisiert hat.',
    noInvoice: 'Diese Abrechnung ist keine Rechnung im steuerlichen Sinn.',
  },
});
