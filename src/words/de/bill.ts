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
});
