import { translation } from '../catalogue';

export const calendar = translation('de', 'calendar', {
  heading: 'Kalenderlink',
  about:
    'Zeigt die Programmpunkte des Hotels in Outlook, Google Kalender oder Apple Kalender, von vor einem Monat bis in einem Jahr. Der Link enthält keine Preise und Notizen.',
  slow: 'Kalender aktualisieren sich nur alle paar Stunden. Den neuesten Stand sehen Sie hier.',
  shows: 'Ein neuer Link zeigt',
  scope: {
    mine: 'Meine Veranstaltungen',
    all: 'Alle Veranstaltungen',
  },
  on: {
    mine: 'Ihr Link ist aktiv und zeigt Ihre eigenen Veranstaltungen.',
    all: 'Ihr Link ist aktiv und zeigt alle Veranstaltungen.',
    definite: 'Ihr Link ist aktiv und zeigt die definitiven Programmpunkte.',
  },
  create: 'Link erstellen',
  secret: 'Kopieren Sie diese Adresse jetzt: Sie wird nur einmal angezeigt. Wer sie hat, kann den Kalender lesen.',
  howTo:
    'Fügen Sie sie in Outlook unter Kalender hinzufügen › Aus dem Internet abonnieren ein, in Google Kalender unter Weitere Kalender › Per URL. Google muss diesen Server dafür aus dem Internet erreichen können.',
  copy: 'Adresse kopieren',
  copied: 'Adresse kopiert.',
  notCopied: 'Die Adresse ließ sich nicht kopieren. Markieren und kopieren Sie sie selbst.',
  subscribe: 'Im Kalender öffnen',
  replace: 'Link ersetzen',
  replaceAsk: 'Link ersetzen?',
  off: 'Ausschalten',
  offAsk: 'Link ausschalten?',
  ends: 'Kalender mit der bisherigen Adresse werden nicht mehr aktualisiert.',
  titled: '{{status}}: {{title}}',
});
