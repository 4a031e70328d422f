import { translation } from '../catalogue';

export const shell = translation('de', 'shell', {
  app: 'Banquet',
  tagline: 'Raumbelegung und Function Sheets',
  tab: {
    diary: 'Belegung',
    events: 'Events',
    approvals: 'Freigaben',
    forecast: 'Forecast',
    more: 'Mehr',
  },
  loading: 'Wird geladen…',
  saving: 'Wird gespeichert…',
  showMore: 'Mehr anzeigen ({{rest}})',
  upcoming: 'Anstehend',
  past: 'Vergangen',
  choose: 'Auswählen…',
  none: 'Keine Angabe',
  incomplete: 'Das ist unvollständig oder existiert nicht. Prüfen Sie jeden Teil.',
  leave: {
    header: 'Änderungen verwerfen?',
    message: 'Ihre Eingaben wurden noch nicht gespeichert.',
    stay: 'Weiter bearbeiten',
  },
  notHeld: {
    event: 'Diese Veranstaltung ist nicht auf diesem Gerät',
    order: 'Dieses Function Sheet ist nicht auf diesem Gerät',
    why: 'Vielleicht fehlt noch die Synchronisierung, oder der Server hat es abgelehnt.',
  },
  item: {
    perPerson: '{{price, amount}} pro Person',
    each: '{{price, amount}} pro Stück',
  },
  bill: {
    menu: 'Speisen und Getränke',
    beforeLevies: 'ohne Servicezuschlag und Steuer',
    service: 'Servicezuschlag {{rate, percent}} auf {{base, amount}}',
    tax: 'Steuer {{rate, percent}} auf {{base, amount}}',
    includedTax: 'Enthaltene Steuer {{rate, percent}} in {{base, amount}}',
  },
  sync: {
    offline: 'Offline',
    pending: 'Nicht gesendet: {{saves}}',
    unreachable:
      'Dafür ist eine Verbindung nötig, und der Server ist nicht erreichbar. Versuchen Sie es später erneut.',
    signedOut:
      'Ihre Anmeldung ist beendet. Speichern Sie Ihre Eingaben: Sie werden nach der nächsten Anmeldung gesendet.',
    serverOlder:
      'Der Server ist älter als diese App. Bis zu seinem Update wird nichts gesendet oder empfangen. Ihre Änderungen bleiben erhalten.',
    refused_one: '{{count}} Änderung wurde nicht gespeichert.',
    refused_other: '{{count}} Änderungen wurden nicht gespeichert.',
    seeWhy: 'Grund ansehen',
    downloading: 'Die Daten des Hotels werden geladen: bisher {{records}}.',
    connectToDownload: 'Verbinden Sie sich, um die Daten des Hotels fertig zu laden: bisher {{records}}.',
  },
  direct: {
    unanswered:
      'Der Server hat nicht geantwortet; die Änderung ist womöglich trotzdem angekommen. Speichern Sie zur Sicherheit erneut, sobald eine Verbindung besteht.',
    signedOut:
      'Ihre Anmeldung ist beendet, daher lässt sich dies nicht speichern. Verlassen Sie das Formular, melden Sie sich an und geben Sie es erneut ein.',
    otherRelease: 'Dies lässt sich erst speichern, wenn App und Server dieselbe Version haben.',
  },
  failure: '{{what}} ({{cause}})',
  storage: {
    failed:
      'Dieses Gerät konnte die Änderung nicht speichern. Schaffen Sie Platz und versuchen Sie es erneut, oder laden Sie neu: Ihre Eingaben bleiben erhalten.',
    lost_one:
      'Der Browser hat den Speicher dieser App geleert, und {{count}} nicht gesendete Änderung ging verloren. Prüfen Sie Ihre letzte Arbeit und erfassen Sie sie erneut.',
    lost_other:
      'Der Browser hat den Speicher dieser App geleert, und {{count}} nicht gesendete Änderungen gingen verloren. Prüfen Sie Ihre letzte Arbeit und erfassen Sie sie erneut.',
    putBack: 'Der Browser hat den Speicher dieser App geleert. Ihre nicht gesendete Arbeit wurde wiederhergestellt.',
    atRisk: 'Lassen Sie die App geöffnet, bis alles gesendet ist: Der Browser könnte es sonst löschen.',
  },
  update: {
    ready: 'Eine neue Version der App ist bereit.',
    fromStore:
      'Diese App ist veraltet. Aktualisieren Sie sie, um Ihre Änderungen zu senden; bis dahin bleiben sie erhalten.',
    needed: 'Diese App ist veraltet und lädt neu, bevor sie wieder etwas sendet. Ihre Arbeit bleibt erhalten.',
    reload: 'Neu laden',
  },
  signIn: {
    action: 'Anmelden',
    busy: 'Anmeldung läuft…',
    forgotten: 'Passwort vergessen? Ein Admin Ihres Hotels kann Ihnen ein neues geben.',
    ended: 'Ihre Anmeldung ist beendet. Melden Sie sich erneut an.',
    waiting_one:
      '{{name}} hat auf diesem Gerät {{count}} nicht gesendete Änderung, die auf die nächste Anmeldung wartet.',
    waiting_other:
      '{{name}} hat auf diesem Gerät {{count}} nicht gesendete Änderungen, die auf die nächste Anmeldung warten.',
    discard_one: 'Die nicht gesendete Änderung von {{name}} verwerfen?',
    discard_other: 'Die {{count}} nicht gesendeten Änderungen von {{name}} verwerfen?',
    onlyCopy: 'Dieses Gerät hat die einzige Kopie. Sie lässt sich nicht wiederherstellen.',
    server: 'Serveradresse',
    serverHint: 'Der Admin Ihres Hotels kennt sie.',
    needsHttps: 'Die App braucht eine https://-Adresse, weil Telefone einfaches http blockieren.',
    notAnAddress: 'Geben Sie die Adresse des Servers ein, etwa banquet.example.com.',
    connect: 'Zum Anmelden ist eine Verbindung nötig',
    connectAndCheck: 'Zum Anmelden ist eine Verbindung nötig. Prüfen Sie auch die Serveradresse.',
  },
  language: {
    label: 'Sprache',
    failed: 'Diese Sprache konnte nicht geladen werden. Verbinden Sie sich und versuchen Sie es erneut.',
  },
  more: {
    profile: 'Profil',
    hotel: 'Hotel',
    setUp: 'Hotel einrichten',
    import: 'Aus Tabelle importieren',
    signOut: 'Abmelden',
    unsent_one: '{{count}} Änderung hat den Server nicht erreicht',
    unsent_other: '{{count}} Änderungen haben den Server nicht erreicht',
    offline: 'Ohne Verbindung abmelden?',
    noWayBack:
      'Ohne Verbindung können Sie sich nicht wieder anmelden. Der Server erfährt es bei der nächsten Verbindung.',
    unsentStays:
      'Nicht gesendete Arbeit bleibt auf diesem Gerät, bis Sie sich hier wieder anmelden, wofür Sie eine Verbindung brauchen. Vorher sieht sie niemand.',
    stay: 'Angemeldet bleiben',
  },
  backups: {
    last: 'Letzte Sicherung: {{when, dateTime}}.',
    none: 'Es gibt noch keine Sicherung.',
    off: 'Automatische Sicherungen sind auf dem Server ausgeschaltet.',
    sharedDisk:
      'Die Sicherungen liegen auf demselben Datenträger wie die Datenbank; bei einem Ausfall ginge beides verloren.',
    noRoom: 'Es wird nicht mehr gesichert, weil der Datenträger fast voll ist. Informieren Sie die Serververwaltung.',
    failed:
      'Die neueste Sicherung ist fehlgeschlagen. Informieren Sie die Serververwaltung; der Grund steht im Protokoll.',
    adminsOnly: 'Nur Admins sehen die Sicherungen.',
  },
  password: {
    heading: 'Passwort ändern',
    new: 'Neues Passwort',
    again: 'Neues Passwort wiederholen',
    hint: 'Mindestens 8 Zeichen.',
    differs: 'Das weicht vom neuen Passwort oben ab.',
    effect: 'Dafür ist eine Verbindung nötig. Auf Ihren anderen Geräten werden Sie abgemeldet.',
    changed: 'Ihr Passwort wurde geändert',
  },
  unsent: {
    heading: 'Ausgang',
    notSaved: 'Nicht gespeichert',
    syncNow: 'Jetzt senden',
    offline:
      'Der Server ist nicht erreichbar. Arbeiten Sie weiter: Ihre Änderungen bleiben auf diesem Gerät und werden gesendet, sobald es geht.',
    nothing: 'Nichts wartet auf den Versand.',
    discard: 'Diese Änderung verwerfen?',
    onlyCopy: 'Dies ist die einzige Kopie.',
    keep: 'Behalten',
    followsOn: 'Dies baut auf einer Änderung weiter oben auf, die nicht gespeichert wurde.',
  },
  ownAccount: {
    deactivate: 'Ihr eigenes Konto deaktivieren?',
    deactivated: 'Sie werden sofort abgemeldet, und nur ein anderer Admin kann Sie wieder zulassen.',
    demote: 'Ihre Admin-Rolle abgeben?',
    demoted:
      'Sie können das Hotel dann nicht mehr einrichten, und nur ein anderer Admin kann Ihnen die Rolle zurückgeben.',
    confirm: 'Fortfahren',
  },
  roleChanged: {
    header: 'Ihre Rolle hat sich geändert',
    message: 'Sie erlaubt diese Ansicht nicht mehr, daher wurden Ihre Eingaben dort nicht gespeichert.',
  },
});
