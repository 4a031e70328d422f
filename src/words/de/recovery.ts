import { translation } from '../catalogue';

export const recovery = translation('de', 'recovery', {
  heading: 'Wiederherstellung',
  banner_one: 'Der Server ist auf einem früheren Stand. Dieses Gerät hat Neueres zu {{count}} Eintrag.',
  banner_other: 'Der Server ist auf einem früheren Stand. Dieses Gerät hat Neueres zu {{count}} Einträgen.',
  review: 'Wiederherstellen',
  waiting:
    'Der Server ist auf einem früheren Stand. Dieses Gerät bewahrt Neueres auf, bis {{name}} sich anmeldet und es wiederherstellt.',
  discardWaiting: 'Alles verwerfen, was dieses Gerät für {{name}} aufbewahrt?',
  about:
    'Der Server hat diese Änderungen verloren, dieses Gerät hat sie noch. Das Senden überschreibt nichts, was seither im Team geändert wurde.',
  nothing: 'Auf diesem Gerät ist nichts mehr wiederherzustellen.',
  comparing: 'Abgleich mit dem Server …',
  connect: 'Stellen Sie eine Verbindung her, um dieses Gerät mit dem Server abzugleichen.',
  notOnServer: 'Nicht auf dem Server',
  onServer: 'Server: {{value}}',
  onDevice: 'Dieses Gerät: {{value}}',
  revision: 'Version {{revision}}',
  fate: {
    retyped: 'Folgendes wurde offenbar schon neu eingegeben. „Alle senden“ lässt es deshalb aus:',
    changed:
      'Folgendes wurde seither auf dem Server geändert und wird nicht gesendet. Ändern Sie es dort, falls dieses Gerät recht hat:',
    awaitsUser:
      'Folgendes lässt sich senden, sobald ein Admin diese Person mit derselben E-Mail-Adresse neu angelegt hat:',
    afresh: 'Function Sheets und Endabrechnungen lassen sich nicht senden. Wiederholen Sie dies in der Veranstaltung:',
  },
  addUser: 'Kein Gerät speichert Passwörter. Ein Admin muss diese Person mit derselben E-Mail-Adresse neu anlegen.',
  needsAdmin: 'Ihre Rolle kann das nicht senden. Ein Admin kann es vom eigenen Gerät senden oder neu eingeben.',
  needs: 'Dafür fehlt noch: {{names, and}}. Ein Admin muss das zuerst wiederherstellen oder neu anlegen.',
  send: 'Senden',
  sendAnyway: 'Trotzdem senden',
  sendAll: 'Alle senden',
  sending: 'Wird gesendet …',
  discardAll: 'Alle verwerfen',
  discard_one: 'Vom Gerät verwerfen?',
  discard_other: 'Alle {{count}} vom Gerät verwerfen?',
  onlyCopy: 'Dieses Gerät hat vielleicht die einzige Kopie.',
  end: 'Für das ganze Hotel beenden',
  endQuestion: 'Wiederherstellung auf allen Geräten beenden?',
  endWarning:
    'Jedes Gerät verwirft die verlorenen Änderungen, die es nicht gesendet hat. Das lässt sich nicht rückgängig machen.',
  endNow: 'Beenden',
  ended: 'Ein Admin hat die Wiederherstellung beendet.',
  adminsOnly: 'Das können nur Admins.',
  changedMeanwhile: 'Das wurde gerade im Team geändert. Versuchen Sie es noch einmal.',
  wentBack: 'Der Server ist auf einem früheren Stand. Versuchen Sie es gleich noch einmal.',
  recovered: 'Wiederhergestellt',
  soldTwice: 'Raum doppelt verkauft: Ihre Buchung behält ihn',
  rivalRecovered:
    '„{{name}}“ war vor dem Datenverlust definitiv und ist als Option zurück. Klären Sie mit {{owner}}, wer den Raum bekommt. {{clash}}',
});
