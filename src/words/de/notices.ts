import { translation } from '../catalogue';

export const notices = translation('de', 'notices', {
  heading: 'Hinweise',
  makeDefinite: 'Definitiv buchen',
  makingDefinite: 'Definitiv buchen: „{{name}}“',
  dismissAll: 'Alle ausblenden',
  text: {
    rejected: 'Ihr Function Sheet für „{{name}}“ am {{date, day}} wurde abgelehnt: {{comment}}',
    withdrawn:
      'Ihr Function Sheet für „{{name}}“ am {{date, day}} ist vor der Freigabe veraltet. Reichen Sie eine neue Version ein.',
    withdrawnReplaced:
      'Ihr Function Sheet für „{{name}}“ am {{date, day}} ist vor der Freigabe veraltet. Jemand anderes hat eine neue Version eingereicht.',
    withdrawnCancelled: '„{{name}}“ am {{date, day}} wurde storniert, bevor Ihr Function Sheet freigegeben war.',
    cancelled: '„{{name}}“ am {{date, day}} ist storniert.',
    outdated: '„{{name}}“ am {{date, day}} wurde geändert. Warten Sie auf die neue Version.',
    newCount: '„{{name}}“ am {{date, day}} hat eine neue Personenzahl.',
    moved: '„{{name}}“ hat neue Termine und ist jetzt am {{dates, commas}}. Warten Sie auf die neue Version.',
    reinstated: '„{{name}}“ findet doch statt, am {{dates, commas}}. Warten Sie auf die neue Version.',
    copy: 'Zur Kenntnis: das Function Sheet für „{{name}}“ am {{date, day}}.',
  },
  headline: {
    reverted: 'Nur noch Option: Der Raum war schon belegt',
    replaced: 'Verlegung ersetzt: Raum und Zeiten prüfen',
    expired: 'Option abgelaufen',
    queued: 'Eine weitere Option wartet hinter Ihrer',
    taken: 'Ihre Option hat den Raum verloren',
    first: 'Ihre Option ist jetzt Erstoption',
    submitted: 'Function Sheet zur Freigabe',
    rejected: 'Ihr Function Sheet wurde abgelehnt',
    withdrawn: 'Ihr Function Sheet kann nicht mehr freigegeben werden',
    cancelled: 'Veranstaltung storniert',
    outdated: 'Veraltet: nicht nach diesem Function Sheet arbeiten',
    newCount: 'Neue Personenzahl',
    moved: 'Neuer Termin: nicht nach diesem Function Sheet arbeiten',
    reinstated: 'Veranstaltung findet doch statt: neue Version abwarten',
    dispatched: 'Neues Function Sheet zum Bestätigen',
    copy: 'Neues Function Sheet zur Kenntnis',
  },
  many_one: '{{count}} neuer Hinweis',
  many_other: '{{count}} neue Hinweise',
  openToRead: 'Öffnen Sie die App, um sie zu lesen.',
  title: '({{count}}) Banquet',
  settings: {
    heading: 'Benachrichtigungen',
    on: 'Auf diesem Gerät benachrichtigen',
    about: 'Benachrichtigen bei',
    off: 'Hinweise erscheinen immer in der App. Benachrichtigungen zeigen keine Preise oder Notizen.',
    pushed: 'Sie werden auch bei geschlossener App benachrichtigt.',
    openOnly:
      'Vorerst werden Sie nur bei geöffneter App benachrichtigt, weil der Push-Dienst dieses Browsers nicht eingerichtet werden konnte.',
    failing:
      'Der Push-Dienst dieses Browsers hat die letzte Benachrichtigung nicht angenommen. Verlassen Sie sich vorerst nur bei geöffneter App darauf. Bleibt es dabei, informieren Sie die Serververwaltung.',
    whileOpen: 'Sie werden benachrichtigt, solange die App geöffnet ist.',
    nativeWithOptions:
      'Sie werden benachrichtigt, solange die App geöffnet ist, bei abgelaufenen Optionen auch danach.',
    unsupported:
      'Dieser Browser kann hier keine Benachrichtigungen zeigen. Sie brauchen eine https://-Adresse, und auf iPhone oder iPad muss die App auf dem Home-Bildschirm liegen.',
    denied:
      'Benachrichtigungen sind blockiert. Erlauben Sie sie in den Browser- oder Telefoneinstellungen, und schalten Sie sie dann hier ein.',
  },
  blocked: 'Benachrichtigungen sind blockiert. Erlauben Sie sie, um von Änderungen zu erfahren.',
  kind: {
    reverted: 'Zur Option herabgestuften Buchungen',
    replaced: 'Ersetzten Verlegungen',
    expired: 'Abgelaufenen Optionen',
    queued: 'Optionen, die hinter meinen warten',
    taken: 'Meinen Optionen, die den Raum verlieren',
    first: 'Meinen Optionen, die Erstoption werden',
    submitted: 'Function Sheets zur Freigabe',
    rejected: 'Ablehnung meiner Function Sheets',
    withdrawn: 'Änderungen vor der Freigabe meiner Function Sheets',
    cancelled: 'Stornierten Veranstaltungen',
    outdated: 'Veralteten Function Sheets',
    dispatched: 'Neuen Function Sheets',
  },
  badEndpoint: 'Der Endpunkt muss eine https-Adresse des Push-Dienstes eines Browsers sein, auf Port 443.',
  notNow: 'Nicht jetzt',
});
