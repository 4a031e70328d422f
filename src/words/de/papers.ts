import { translation } from '../catalogue';

export const papers = translation('de', 'papers', {
  letterhead: {
    heading: 'Briefkopf und Bedingungen',
    hint: 'Sie stehen auf Angeboten und Endabrechnungen. Alles ist optional.',
    contactHint: 'Etwa Telefon, E-Mail und Website.',
    termsHint: 'Etwa Anzahlung, endgültige Personenzahl und Stornierung. Jede Zeile ist ein Absatz.',
    wrongId: 'Ein Hotel hat einen Briefkopf, mit der ID {{id}}.',
  },
  logo: {
    choose: 'Logo wählen',
    replace: 'Logo ersetzen',
    remove: 'Logo entfernen',
    hint: 'PNG, JPEG oder SVG, bis 5 MB',
    tooLarge: '„{{name}}“ ist größer als {{most}} MB. Wählen Sie eine kleinere Datei.',
    unreadable: '„{{name}}“ ließ sich nicht als Bild lesen. Wählen Sie ein PNG, JPEG oder SVG.',
    damaged: 'Das Logo im Briefkopf lässt sich nicht drucken. Ein Admin kann es in den Hoteldaten ersetzen.',
    notPicture: 'Senden Sie ein PNG oder JPEG als Data-URL mit höchstens {{most}} Zeichen.',
    picture: 'Ein Bild',
  },
  quote: {
    preparedFor: 'Erstellt für',
    dated: 'Angebot vom',
    guests: 'Gäste',
    guestCount_one: '{{count}}\u00a0Gast',
    guestCount_other: '{{count}}\u00a0Gäste',
    decideBy: 'Bitte bestätigen bis',
    included: 'Inklusive',
    behind: 'Für {{venues, and}} hat eine andere Veranstaltung Vorrang. Wir können daher noch nicht fest zusagen.',
    closed: 'Wir haben {{venues, and}} zur Zeit Ihrer Veranstaltung gesperrt und können daher noch nicht fest zusagen.',
    ifFree: 'Sofern der Raum frei wird',
  },
  signing: {
    heading: 'Bestätigung',
    client: 'Für den Kunden',
    hotel: 'Für das Hotel',
    line: 'Datum und Unterschrift',
  },
});
