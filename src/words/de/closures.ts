import { translation } from '../catalogue';

export const closures = translation('de', 'closures', {
  heading: 'Sperrungen',
  new: 'Raum sperren',
  add: 'Für einige Tage sperren',
  stamp: 'Gesperrt',
  choice: 'gesperrt',
  allDay: 'Ganztägig',
  days: '{{from, date}} – {{until, date}}',
  clash: '{{venue}} ist gesperrt ({{about, dots}})',
  warning: '{{venue}} ist gesperrt ({{about, dots}}), daher kann diese Veranstaltung nicht definitiv werden.',
  refused:
    '{{venue}} kann wegen definitiver Veranstaltungen nicht gesperrt werden: {{clashes, commas}}. Verschieben Sie diese zuerst oder wählen Sie andere Tage.',
  sharedClash: '„{{event}}“ am {{date, date}} und die Sperrung von {{venue}}',
  backwards: 'Der letzte Tag darf nicht vor dem ersten liegen.',
  removed: 'Jemand hat diese Sperrung entfernt. Legen Sie sie neu an, wenn sie noch nötig ist.',
  tooMany: 'Ein Hotel hat höchstens {{most}} Sperrungen, entfernte mitgezählt. Ändern Sie die Daten einer alten.',
  reasonHint: 'Erscheint in der Belegung, etwa „Renovierung“.',
  alsoCloses: 'Das blockiert auch {{venues, and}}.',
  definites: 'Diese definitiven Veranstaltungen stehen im Weg. Verschieben Sie sie zuerst oder wählen Sie andere Tage.',
  options: 'Diese Optionen bleiben bestehen, können aber während der Sperrung nicht definitiv werden.',
  remove: {
    header: 'Diese Sperrung entfernen?',
    message: '{{venue}} kann dann an diesen Tagen wieder verkauft werden.',
  },
});
