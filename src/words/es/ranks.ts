import { translation } from '../catalogue';

export const ranks = translation('es', 'ranks', {
  place: {
    first: 'Primera opción',
    second: 'Segunda opción',
    third: 'Tercera opción',
    fourth: 'Cuarta opción',
    fifth: 'Quinta opción',
    sixth: 'Sexta opción',
  },
  laterPlace: 'Opción n.º {{place}}',
  ranked: '{{rank}}: {{rivals, and}}.',
  rival: '«{{event}}» ({{status}})',
  ahead_one: '{{events, and}} va por delante para {{venue}} el {{when, span}}',
  ahead_other: '{{events, and}} van por delante para {{venue}} el {{when, span}}',
  behind_one: '{{events, and}} espera detrás de este evento para {{venue}} el {{when, span}}',
  behind_other: '{{events, and}} esperan detrás de este evento para {{venue}} el {{when, span}}',
  waiting: '{{rivals, and}}.',
  ifHeld: 'Si lo bloquea: {{rank}}',
  legend: '#1 #2 Orden de opción',
  jump: {
    header_one: 'Otra opción va por delante',
    header_other: '{{count}} opciones van por delante',
    message: '{{options, and}}. Al confirmarlo, este evento se queda con el salón, y no se libera ninguna opción.',
    until: '«{{event}}» ({{owner}}, fecha de opción: {{date, date}})',
    undated: '«{{event}}» ({{owner}}, sin fecha de opción)',
    held_one: '{{events, and}} tiene {{venue}} el {{when, span}}',
    held_other: '{{events, and}} tienen {{venue}} el {{when, span}}',
    confirm: 'Confirmar de todos modos',
    decline: 'Todavía no',
  },
  notice: {
    queued: '«{{rival}}» espera ahora detrás de «{{name}}» para {{venue}} el {{when, span}}.',
    taken: '«{{name}}» ya no puede tener {{venue}} el {{when, span}}: se ha confirmado «{{rival}}».',
    closed: '«{{name}}» ya no puede tener {{venue}} el {{when, span}}: el salón está cerrado.',
    first: '«{{name}}» es ahora la primera opción para {{venue}} el {{when, span}}.',
  },
});
