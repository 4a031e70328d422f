import { translation } from '../catalogue';

export const closures = translation('es', 'closures', {
  heading: 'Cierres',
  new: 'Cerrar un salón',
  add: 'Cerrar unos días',
  stamp: 'Cerrado',
  choice: 'cerrado',
  allDay: 'Todo el día',
  days: '{{from, date}} – {{until, date}}',
  clash: '{{venue}} está cerrado ({{about, dots}})',
  warning: '{{venue}} está cerrado ({{about, dots}}), así que este evento no puede confirmarse.',
  refused:
    '{{venue}} no puede cerrarse con eventos confirmados: {{clashes, commas}}. Muévalos antes o elija otros días.',
  sharedClash: '«{{event}}» el {{date, date}} y el cierre de {{venue}}',
  backwards: 'El último día no puede ser anterior al primero.',
  removed: 'Alguien ha eliminado este cierre. Añádalo de nuevo si aún hace falta.',
  tooMany: 'Un hotel admite como máximo {{most}} cierres, contando los eliminados. Cambie las fechas de uno antiguo.',
  reasonHint: 'Se muestra en la agenda, por ejemplo «Reforma».',
  alsoCloses: 'Esto también bloquea {{venues, and}}.',
  definites: 'Estos eventos confirmados lo impiden. Muévalos antes o elija otros días.',
  options: 'Estas opciones se mantienen, pero no pueden confirmarse mientras el salón esté cerrado.',
  remove: {
    header: '¿Eliminar este cierre?',
    message: '{{venue}} podrá venderse de nuevo esos días.',
  },
});
