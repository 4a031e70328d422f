import { translation } from '../catalogue';

export const payments = translation('de', 'payments', {
  refused: {
    noDate: 'Eine Zahlung braucht ein Fälligkeitsdatum, ein Eingangsdatum oder beides.',
    zero: 'Eine Zahlung kann nicht null sein. Entfernen Sie sie stattdessen.',
    changed:
      'Jemand hat diese Zahlung inzwischen geändert. Sie lautet jetzt: {{payment}}. Prüfen Sie sie und versuchen Sie es erneut.',
    removed: 'Jemand hat diese Zahlung inzwischen entfernt. Fügen Sie sie erneut hinzu, falls sie noch gilt.',
    tooMany: 'Eine Veranstaltung hat höchstens {{most}} Zahlungen, entfernte mitgezählt.',
  },
});
