import { translation } from '../catalogue';

export const sales = translation('es', 'sales', {
  followUp: {
    heading: 'Seguimiento',
    add: 'Programar seguimiento',
    on: 'Seguimiento el {{date, day}}',
    hint: 'Ese día se avisa al responsable. No se imprime.',
    tomorrow: 'Mañana',
    inAWeek: 'En una semana',
    afterEvent: 'Para entonces el evento habrá terminado, así que solo se verá en el evento y no se avisará a nadie.',
    done: 'El seguimiento está hecho y queda en el historial.',
    markDone: 'Hecho',
    next: 'Programar el siguiente',
    noNext: 'Ninguno por ahora',
    title: 'Seguimiento de «{{name}}»',
  },
  lost: {
    why: '¿Por qué? (opcional)',
    unsaid: 'Sin indicar',
    note: 'Nota (opcional)',
    unprinted: 'Ninguno de los dos se imprime.',
    reason: 'Motivo',
  },
  client: {
    suggestions: 'Clientes anteriores',
    events_one: '{{count}} evento',
    events_other: '{{count}} eventos',
    none: 'Este evento no tiene nombre de cliente.',
    completed: 'Finalizados',
    definite: 'Confirmados, por celebrar',
    option: 'Bloqueos y tentativos',
    closed: 'Cancelados y perdidos',
  },
  handOver: {
    label_one: 'Traspasar su {{count}} evento abierto a',
    label_other: 'Traspasar sus {{count}} eventos abiertos a',
    nobody: 'Nadie por ahora',
    hint: 'Son los eventos que no han terminado o tienen un pago pendiente. Mientras nadie los tenga, sus recordatorios no llegan a nadie.',
    loading: 'Los eventos aún se están cargando. Cuando terminen, podrá traspasar aquí los suyos.',
    title: 'Traspasar «{{name}}» a {{owner}}',
  },
});
