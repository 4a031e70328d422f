import { translation } from '../catalogue';

export const admin = translation('de', 'admin', {
  export: {
    busy: 'Export läuft…',
    failed: 'Die Tabelle konnte nicht exportiert werden. Versuchen Sie es erneut.',
  },
  add: {
    Venue: 'Raum hinzufügen',
    MenuItem: 'Menüartikel hinzufügen',
    RequirementItem: 'Zusatzleistung hinzufügen',
    EventType: 'Veranstaltungsart hinzufügen',
    User: 'Benutzer hinzufügen',
  },
  new: {
    Venue: 'Neuer Raum',
    MenuItem: 'Neuer Menüartikel',
    RequirementItem: 'Neue Leistung',
    EventType: 'Neue Art',
    User: 'Neuer Benutzer',
  },
  edit: {
    Venue: 'Raum bearbeiten',
    MenuItem: 'Artikel bearbeiten',
    RequirementItem: 'Leistung bearbeiten',
    EventType: 'Art bearbeiten',
    User: 'Benutzer bearbeiten',
  },
  list: {
    count_one: '{{count}} Eintrag',
    count_other: '{{count}} Einträge',
    inactive: 'Inaktiv',
    empty: 'Hier ist noch nichts. Legen Sie unten den ersten Eintrag an.',
  },
  activeHint: 'Ein inaktiver Eintrag steht nicht mehr zur Auswahl. Veranstaltungen, die ihn nutzen, behalten ihn.',
  user: {
    activeHint: 'Ein inaktiver Benutzer kann sich nicht anmelden.',
    keepPassword: 'Leer lassen, um das bisherige zu behalten. Zum Setzen ist eine Verbindung nötig.',
    firstPassword: 'Mindestens 8 Zeichen. Zum Setzen ist eine Verbindung nötig.',
  },
  venue: {
    setup: '{{style}} {{pax}}',
    stylesHint: 'Eine pro Zeile oder mit Kommas: Bankett, Theater.',
    further: 'Kapazitäten, Miete, Umbauzeit und Teilräume',
    capacityAs: 'Kapazität bei {{style}}',
    noStyles: 'Tragen Sie oben Bestuhlungen ein, um jeder eine eigene Kapazität zu geben.',
    rental: 'Übliche Raummiete',
    rentalHint: 'Damit beginnt jede neue Buchung dieses Raums.',
    turnaroundHint: 'Bei weniger Abstand zwischen zwei Veranstaltungen erscheint eine Warnung.',
    partsHint: 'Besteht dieser Raum aus anderen, wählen Sie mindestens zwei. Seine Buchung belegt dann alle.',
    noParts: 'Ein teilbarer Raum besteht aus mindestens zwei anderen. Legen Sie diese zuerst an.',
  },
  item: {
    further: 'Kategorie und Beschreibung',
    priceHint: 'Veranstaltungen behalten den Preis, den sie erhalten haben.',
    perPersonHint: 'Die Menge folgt der Personenzahl.',
    categoryHint: 'Sie bestimmt, welcher Servicezuschlag und welche Steuer gelten.',
    descriptionHint: 'Etwa die Gänge einer Pauschale. Sie steht auf Function Sheets und Angeboten.',
    departmentHint: 'Function Sheets mit dieser Leistung werden an sie verteilt.',
  },
  import: {
    kind: 'Was die Datei enthält',
    about: {
      venues:
        'Eine Zeile je Raum. Ein Name, den das Hotel schon hat, wird aktualisiert. Importieren Sie Räume vor den Buchungen.',
      menu: 'Eine Zeile je Menüartikel. Ein Name, den das Hotel schon hat, wird aktualisiert.',
      requirements: 'Eine Zeile je Zusatzleistung. Ein Name, den das Hotel schon hat, wird aktualisiert.',
      bookings:
        'Eine Zeile je Programmpunkt. Zeilen mit derselben Referenz sind eine Veranstaltung. Was das Hotel schon hat, wird übersprungen.',
    },
    needs:
      'Die Datei kann .xlsx oder CSV sein und braucht die Spalten {{columns, and}}. Vor dem Speichern sehen Sie eine Vorschau.',
    template: 'Vorlage herunterladen',
    banquet: 'Bankett',
    theatre: 'Theater',
    pick: 'Datei wählen',
    pickAgain: 'Neu wählen',
    another: 'Weitere Datei importieren',
    unreadable: 'Die Datei konnte nicht gelesen werden. Wählen Sie sie erneut.',
    reading: 'Die Datei wird gelesen…',
    waiting: 'Die Vorschau folgt, sobald alle Veranstaltungen des Hotels auf diesem Gerät sind.',
    answer: 'Die Datei lässt sich auf zwei Arten lesen. Wählen Sie die richtige.',
    mend: 'Solange es ein Problem gibt, wird nichts importiert. Korrigieren Sie die Datei und wählen Sie sie erneut.',
    ready: 'Prüfen Sie die Vorschau. Gespeichert wird erst mit „Importieren“.',
    nothing: 'Das Hotel hat all dies schon. Es gibt nichts zu importieren.',
    changed:
      'Die Daten des Hotels haben sich geändert und damit die Vorschau. Prüfen Sie sie und importieren Sie erneut.',
    unknownColumns: 'Nicht erkannte Spalten',
    knownColumns: 'Erkannte Spalten ({{columns}})',
    ignore: 'Ignorieren',
    preview: 'Vorschau',
    row: 'Zeile {{row}}',
    list: {
      problems: 'Probleme: {{rows}}',
      demoted: 'Wird Option: {{rows}}',
      add: 'Neu: {{rows}}',
      update: 'Geändert: {{rows}}',
      skip: 'Schon vorhanden: {{rows}}',
    },
    progress: 'An den Server gesendet',
    sending:
      'Der Import ist auf diesem Gerät gespeichert und wird an den Server gesendet. Sie können inzwischen weiterarbeiten.',
    offline: 'Der Import ist auf diesem Gerät gespeichert und wird gesendet, sobald der Server erreichbar ist.',
    partly:
      'Der Server hat einen Teil des Imports abgelehnt. Importieren Sie die Datei erneut, um den Rest zu ergänzen.',
    finished: 'Der Import ist abgeschlossen, und alles ist auf dem Server.',
  },
});
