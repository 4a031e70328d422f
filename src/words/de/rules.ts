import { translation } from '../catalogue';

export const rules = translation('de', 'rules', {
  field: {
    labelled: '{{label}}: {{text}}',
    required: 'Diese Angabe ist erforderlich.',
    wrongKind: 'Dieser Wert hat nicht die richtige Art.',
    notText: 'Dies muss ein Text sein.',
    notFlag: 'Dies muss wahr oder falsch sein.',
    notList: 'Dies muss eine Liste sein.',
    tooLong: 'Verwenden Sie höchstens {{most}} Zeichen.',
    tooShort: 'Verwenden Sie mindestens {{least}} Zeichen.',
    tooMany: 'Nennen Sie höchstens {{most}}.',
    oneOf: 'Wählen Sie eines davon: {{choices, commas}}.',
    range: 'Geben Sie eine ganze Zahl von {{least}} bis {{most}} ein.',
    price: 'Geben Sie einen Betrag ab null mit zwei Nachkommastellen ein, etwa 50.00.',
    signedAmount: 'Geben Sie einen Betrag mit zwei Nachkommastellen ein, etwa 200.00 oder -200.00.',
    highestPrice: 'Der höchste erlaubte Preis ist {{most, amount}}.',
    percent: 'Geben Sie einen Prozentsatz von 0 bis 100 mit höchstens drei Nachkommastellen ein.',
    instant: 'Dies muss eine UTC-Zeit sein, etwa 2027-03-27T17:00:00.000Z.',
    localTime: 'Dies muss eine Ortszeit des Hotels sein, etwa 2027-03-27T18:00.',
    clockTime: 'Geben Sie eine Uhrzeit ein, etwa 19:45.',
    email: 'Geben Sie eine E-Mail-Adresse ein, etwa name@example.com.',
    currency: 'Wählen Sie einen Währungscode nach ISO 4217, etwa EUR.',
    timezone: 'Wählen Sie eine Zeitzone, etwa Europe/Berlin.',
    unknown: '{{entity}} hat kein Feld „{{field}}“, das sich setzen lässt.',
  },
  number: {
    negative: 'Dies darf nicht negativ sein.',
    notAmount: 'Geben Sie eine Zahl ein, etwa {{example, amount}}.',
    notCount: 'Geben Sie eine Zahl ein, etwa 20.',
    notWhole: 'Geben Sie eine ganze Zahl ein.',
    decimals: 'Verwenden Sie höchstens zwei Nachkommastellen.',
    foreign: 'Preise sind hier in {{currency}}. Geben Sie eine Zahl in {{currency}} ohne „{{sign}}“ ein.',
    ambiguous:
      '„{{text}}“ ist mehrdeutig: Das Zeichen kann Tausender oder Dezimalstellen trennen. Tippen Sie {{thousands}}, wenn Sie Tausender meinen, sonst {{decimals}}.',
    ambiguousAndLong:
      '„{{text}}“ ist mehrdeutig: Das Zeichen kann Tausender oder Dezimalstellen trennen. Tippen Sie {{thousands}}, wenn Sie Tausender meinen, sonst höchstens zwei Nachkommastellen.',
  },
  time: {
    dateRange: 'Wählen Sie ein Datum von 2015 bis 2040.',
    endNotAfterStart: 'Das Ende muss nach dem Beginn liegen.',
    endsTooLate:
      'Eine Raumbuchung muss bis {{latest, time}} am Folgetag enden. Fügen Sie für diesen Tag eine weitere hinzu.',
    noStart: 'Geben Sie den Beginn ein.',
    noEnd: 'Geben Sie das Ende ein.',
    skipped: '{{time, time}} gibt es in dieser Nacht nicht, weil die Uhr vorgestellt wird.',
    together: 'Um die Zeiten zu ändern, senden Sie Beginn und Ende.',
  },
  forbidden: {
    admins: 'Nur Admins bearbeiten das Hotel, seine Kataloge und seine Benutzer.',
    bookers:
      'Operative Abteilungen können keine Veranstaltungen bearbeiten und keine Function Sheets erstellen oder einreichen.',
    approvers: 'Nur Freigebende können Function Sheets freigeben oder ablehnen.',
    managers: 'Das können nur Admins und Freigebende.',
    operations: 'Nur operative Abteilungen bestätigen Function Sheets.',
    reopeners: 'Nur Freigebende und Admins öffnen eine abgerechnete Veranstaltung wieder.',
  },
  save: {
    tooLarge:
      'Das ist zu viel für einen Speichervorgang: Die Grenze liegt bei 1 MB. Speichern Sie in kleineren Schritten.',
    tooManyChanges: 'Ein Speichervorgang fasst höchstens {{most}} Änderungen. Speichern Sie in kleineren Schritten.',
    tooManyOrders: 'Ein Speichervorgang erstellt höchstens {{most}} Function Sheets.',
    tooManyBlocks:
      'Eine Veranstaltung fasst höchstens {{most}} Programmpunkte. Buchen Sie den Rest als weitere Veranstaltung.',
    tooManyLines:
      'Eine Veranstaltung fasst höchstens {{most}} Menüpositionen und Leistungen. Buchen Sie den Rest als weitere Veranstaltung.',
    tooManyRevisions:
      'Ein Function Sheet hat höchstens {{most}} Versionen. Buchen Sie das Ausstehende als weitere Veranstaltung.',
    ordersTooLong:
      'Die Versionen einer Veranstaltung fassen höchstens 20 MB Text. Kürzen Sie die Notizen oder buchen Sie den Rest als weitere Veranstaltung.',
    tooManyEverAdded:
      'Eine Veranstaltung fasst höchstens {{most}} Programmpunkte und Positionen, entfernte mitgezählt. Buchen Sie den Rest als weitere Veranstaltung.',
    notesTooLong:
      'Die Notizen zu den Programmpunkten und Positionen einer Veranstaltung, auch zu entfernten, fassen höchstens {{most}} Zeichen. Kürzen Sie einige oder buchen Sie den Rest als weitere Veranstaltung.',
    tooMuchWork:
      'Dieser Speichervorgang betrifft zu viel auf einmal. Ändern Sie weniger Veranstaltungen oder Positionen zugleich oder kürzen Sie sehr lange Notizen und Beschreibungen.',
    tooManyVenues:
      'Ein Hotel hat höchstens {{most}} Räume, inaktive mitgezählt. Verwenden Sie einen, der nicht mehr gebraucht wird.',
    tooManyUsers: 'Ein Hotel hat höchstens {{most}} Benutzer, inaktive mitgezählt.',
    tooManyEntries:
      'Ein Katalog fasst höchstens {{most}} Einträge, inaktive mitgezählt. Verwenden Sie einen, der nicht mehr gebraucht wird.',
    unknownEntity: '„{{entity}}“ lässt sich nicht speichern.',
    needsUuid: 'Ein neuer Datensatz braucht eine UUID als ID.',
    exists: 'Das wurde bereits angelegt.',
    missing: '{{kind}}: in diesem Hotel nicht gefunden.',
    otherEvent: 'Programmpunkte, Positionen und Function Sheets können nicht zu einer anderen Veranstaltung wechseln.',
    createdRemoved: 'Ein neuer Programmpunkt oder eine neue Position kann nicht als entfernt angelegt werden.',
    removed:
      'Jemand hat einen Programmpunkt oder eine Position entfernt, die Sie geändert haben. Entfernen Sie sie ebenfalls oder fügen Sie sie neu hinzu.',
  },
  hotel: {
    addedByCommand: 'Hotels werden auf der Kommandozeile des Servers angelegt.',
    fixed: 'Dieses Hotel hat Veranstaltungen, daher lassen sich Währung und Zeitzone nicht mehr ändern.',
    typedUnderOther:
      'Dies wurde in {{oldCurrency}} und der Zeitzone {{oldZone}} erfasst, aber das Hotel hat inzwischen auf {{currency}} und {{zone}} umgestellt. Erfassen Sie es erneut.',
    nameTaken: 'Ein anderer aktiver Eintrag heißt bereits „{{name}}“.',
    emailTaken: 'Ein anderer Benutzer hat bereits die E-Mail-Adresse {{email}}.',
    needsDepartment: 'Operative Mitarbeitende erhalten die Function Sheets einer Abteilung. Wählen Sie sie aus.',
    lastAdmin: 'Das Hotel hätte keinen aktiven Admin mehr. Machen Sie zuerst jemand anderen zum Admin.',
  },
  parts: {
    tooFew: 'Ein Raum besteht aus mindestens zwei anderen oder aus keinem.',
    unknown: 'Jeder Teil muss ein anderer Raum dieses Hotels sein und darf nur einmal vorkommen.',
    nested: '{{part}} besteht selbst aus Teilen und kann daher kein Teil von {{whole}} sein.',
    collision:
      'Raum bereits gebucht: Mit diesen Teilen würden definitive Veranstaltungen kollidieren: {{pairs, commas}}.',
    pair: '„{{first}}“ und „{{second}}“ am {{date, date}}',
  },
  event: {
    needsBlock: 'Eine Veranstaltung braucht mindestens eine Raumbuchung.',
    completed: '„{{name}}“ ist beendet, daher steht der Status fest.',
    cancelled: '„{{name}}“ ist storniert und lässt sich nur als Vormerkung wieder aufnehmen.',
    lost: '„{{name}}“ ist verloren und lässt sich nur als Vormerkung wieder aufnehmen.',
  },
  line: {
    needsName: 'Eine Position braucht einen Katalogartikel oder einen Namen.',
    worthless: 'Die Werte müssen zusammen mehr als null ergeben.',
    otherEventsBlock: 'Eine Position kann nur zu einem Programmpunkt der eigenen Veranstaltung gehören.',
    blockRemoved: 'Jemand hat den Programmpunkt entfernt, zu dem {{item}} gehört. Wählen Sie einen anderen.',
    leftBehind:
      'Ein entfernter Programmpunkt hat noch diese Positionen: {{items, commas}}. Entfernen oder verschieben Sie sie ebenfalls.',
  },
  pax: {
    followed: 'An die Personenzahl angepasst: {{followed, commas}}.',
    stayed: 'Nicht an die Personenzahl angepasst: {{stayed, commas}}.',
    both: 'An die Personenzahl angepasst: {{followed, commas}}. Nicht angepasst: {{stayed, commas}}.',
    moved: '{{item}} ({{was}} → {{is}})',
    kept: '{{item}} (bleibt bei {{is}})',
  },
  clash: {
    refused: 'Raum bereits gebucht: {{clashes, commas}}.',
    closed: '{{clashes, commas}}.',
    one: '„{{event}}“ belegt {{venue}} am {{when, span}}',
  },
  warning: {
    overCapacity: 'Kapazität überschritten: {{venue}} fasst {{capacity}}, erwartet werden {{pax}} Personen.',
    overSetupCapacity:
      'Kapazität überschritten: {{venue}} fasst mit Bestuhlung {{setup}} {{capacity}}, erwartet werden {{pax}} Personen.',
    unlistedSetup: 'Bestuhlung nicht vorgesehen: {{venue}} bietet {{setups, and}}, aber nicht {{setup}}.',
    turnaround:
      'Knappe Umbauzeit: „{{event}}“ belegt {{venue}} am {{when, span}}. Es bleiben {{gap}} Min., nötig sind {{needed}}.',
  },
  slip: {
    past: '{{date, date}} liegt in der Vergangenheit.',
    twice: 'Diese Veranstaltung belegt {{venue}} am {{when, span}} doppelt.',
    optionPassed: 'Das Optionsdatum, {{date, date}}, ist verstrichen.',
    optionLate: 'Das Optionsdatum, {{date, date}}, liegt nach dem Beginn der Veranstaltung.',
  },
  reverted: {
    clash: '„{{name}}“ wurde als definitiv gespeichert, ist jetzt aber eine Option. {{clash}}',
    free: '„{{name}}“ wurde als definitiv gespeichert, ist jetzt aber eine Option. Die Räume sind inzwischen frei.',
    behind:
      '„{{name}}“ wurde als definitiv gespeichert, ist jetzt aber eine Option. Definitiv ist inzwischen möglich, doch eine andere Option hat Vorrang.',
  },
  replacedMove:
    '{{movedBy}} hatte „{{name}}“ nach {{venue}} am {{when, span}} verlegt. {{savedBy}} hatte das nicht gesehen und es ersetzt. Prüfen Sie Raum und Zeiten.',
  optionExpired: 'Option abgelaufen: Über „{{name}}“ war bis {{date, date}} zu entscheiden.',
  order: {
    title: '{{number}} Version {{revision}}',
    unnumbered: 'Version {{revision}}',
    numberPending: 'Nummer folgt',
    needsComment: 'Geben Sie an, warum Sie dieses Function Sheet ablehnen.',
    own: 'Sie haben dieses Function Sheet eingereicht, daher muss jemand anderes entscheiden.',
    namesOnlyEvent: 'Ein neues Function Sheet nennt nur seine Veranstaltung.',
    seenOnlyWhenNew: 'Nur ein neues Function Sheet gibt an, was sein Absender gesehen hat.',
    eventClosed: '„{{name}}“ ist storniert oder verloren und erhält kein neues Function Sheet.',
    eventChanged:
      'Dieses Function Sheet wurde nicht erstellt, weil sich „{{name}}“ nach Ihrer Vorschau geändert hat. Prüfen Sie die Veranstaltung und erstellen Sie es erneut.',
    colleagueRevised:
      'Dieses Function Sheet wurde nicht erstellt, weil inzwischen jemand anderes eine Version für „{{name}}“ erstellt oder eingereicht hat. Prüfen Sie die Veranstaltung und erstellen Sie es erneut.',
    commentOnlyOnRejection: 'Nur eine Ablehnung trägt einen Kommentar.',
    badStep: 'Ein Function Sheet lässt sich nur einreichen, freigeben oder ablehnen.',
    acknowledgementFixed: 'Eine Bestätigung lässt sich nicht ändern.',
    notDispatched: 'Dieses Function Sheet wurde nicht verteilt und lässt sich daher nicht bestätigen.',
    otherDepartment: 'Dieses Function Sheet wurde nicht an Ihre Abteilung verteilt.',
    cannot: {
      submitted: '{{order}} lässt sich nicht einreichen. {{reason}}',
      approved: '{{order}} lässt sich nicht freigeben. {{reason}}',
      rejected: '{{order}} lässt sich nicht ablehnen. {{reason}}',
      acknowledged: '{{order}} lässt sich nicht bestätigen. {{reason}}',
    },
    because: {
      cancelled: 'Die Veranstaltung wurde storniert.',
      outdated: 'Es ist veraltet: Die Veranstaltung hat sich geändert oder hat eine neuere Version.',
      status: 'Der Status ist: {{status}}.',
    },
  },
  history: {
    created: 'Veranstaltung angelegt',
    added: 'Hinzugefügt: {{what}}',
    removed: 'Entfernt: {{what}}',
    cleared: 'geleert',
    rental: 'Miete {{price, amount}}',
    priced: '{{quantity}} × {{price, amount}}',
    rate: '{{category}}: Service {{service, percent}}, Steuer {{tax, percent}}',
    step: {
      generated: '{{order}} erstellt',
      submitted: '{{order}} zur Freigabe eingereicht',
      rejected: '{{order}} abgelehnt: {{comment}}',
      dispatched: '{{order}} freigegeben und verteilt an {{departments, commas}}',
      acknowledged: '{{order}} bestätigt für {{department}}',
      restored: '{{order}} veraltet, weil der Server aus einer Sicherung wiederhergestellt wurde',
    },
  },
  server: {
    badCredentials: 'E-Mail oder Passwort falsch',
    inactive: 'Dieses Konto wurde deaktiviert. Wenden Sie sich an einen Admin.',
    unauthorized: 'Ihre Anmeldung ist abgelaufen. Melden Sie sich erneut an.',
    tooManyAttempts: 'Zu viele falsche Passwörter. Versuchen Sie es in einer Minute erneut.',
    needsCurrentPassword: 'Geben Sie Ihr aktuelles Passwort ein, um es zu ändern.',
    wrongCurrentPassword: 'Ihr aktuelles Passwort ist falsch.',
    noSuchUser: 'Kein Benutzer hat die E-Mail-Adresse {{email}}.',
    appOutdated: 'Diese App ist älter als ihr Server. Aktualisieren Sie sie, dann werden Ihre Änderungen gesendet.',
    notFound: 'Unter dieser Adresse gibt es nichts.',
    malformed: 'Die Anfrage ist fehlerhaft: {{detail}}',
    badPart: 'Die Anfrage ist fehlerhaft: „{{part}}“ fehlt oder hat die falsche Art.',
    fault: 'Der Server konnte diese Anfrage nicht abschließen. Versuchen Sie es erneut.',
    diskFull: 'Die Festplatte des Servers ist voll. Dort lässt sich nichts speichern, bis ein Admin Platz schafft.',
  },
});
