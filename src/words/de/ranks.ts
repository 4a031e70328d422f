import { translation } from '../catalogue';

export const ranks = translation('de', 'ranks', {
  place: {
    first: 'Erstoption',
    second: 'Zweitoption',
    third: 'Drittoption',
    fourth: 'Vierte Option',
    fifth: 'Fünfte Option',
    sixth: 'Sechste Option',
  },
  laterPlace: '{{place}}. Option',
  ranked: '{{rank}}: {{rivals, and}}.',
  rival: '„{{event}}“ ({{status}})',
  ahead_one: '{{events, and}} hat Vorrang für {{venue}} am {{when, span}}',
  ahead_other: '{{events, and}} haben Vorrang für {{venue}} am {{when, span}}',
  behind_one: '{{events, and}} wartet hinter dieser Veranstaltung auf {{venue}} am {{when, span}}',
  behind_other: '{{events, and}} warten hinter dieser Veranstaltung auf {{venue}} am {{when, span}}',
  waiting: '{{rivals, and}}.',
  ifHeld: 'Wenn Sie vormerken: {{rank}}',
  legend: '#1 #2 Rang der Option',
  jump: {
    header_one: 'Eine andere Option hat Vorrang',
    header_other: '{{count}} Optionen haben Vorrang',
    message:
      '{{options, and}}. Wenn Sie definitiv buchen, erhält diese Veranstaltung den Raum. Dabei wird keine Option aufgelöst.',
    until: '„{{event}}“ ({{owner}}, Optionsdatum {{date, date}})',
    undated: '„{{event}}“ ({{owner}}, ohne Optionsdatum)',
    held_one: '{{events, and}} belegt {{venue}} am {{when, span}}',
    held_other: '{{events, and}} belegen {{venue}} am {{when, span}}',
    confirm: 'Trotzdem definitiv buchen',
    decline: 'Noch nicht',
  },
  notice: {
    queued: '„{{rival}}“ wartet jetzt hinter „{{name}}“ auf {{venue}} am {{when, span}}.',
    taken: '„{{name}}“ kann {{venue}} am {{when, span}} nicht mehr bekommen: „{{rival}}“ ist definitiv.',
    closed: '„{{name}}“ kann {{venue}} am {{when, span}} nicht mehr bekommen: Der Raum ist gesperrt.',
    first: '„{{name}}“ hat jetzt die Erstoption auf {{venue}} am {{when, span}}.',
  },
});
