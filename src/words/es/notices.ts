import { translation } from '../catalogue';

export const notices = translation('es', 'notices', {
  heading: 'Avisos',
  makeDefinite: 'Confirmar',
  makingDefinite: 'Confirmar: «{{name}}»',
  dismissAll: 'Ocultar todos',
  text: {
    rejected: 'Su orden de «{{name}}» del {{date, day}} fue rechazada: {{comment}}',
    withdrawn:
      'Su orden de «{{name}}» del {{date, day}} quedó desactualizada antes de aprobarse. Presente una nueva revisión.',
    withdrawnReplaced:
      'Su orden de «{{name}}» del {{date, day}} quedó desactualizada antes de aprobarse. Otra persona ha presentado una nueva revisión.',
    withdrawnCancelled: '«{{name}}» del {{date, day}} se canceló antes de que se aprobara su orden.',
    cancelled: '«{{name}}» del {{date, day}} se ha cancelado.',
    outdated: '«{{name}}» del {{date, day}} ha cambiado. Espere la nueva orden.',
    newCount: '«{{name}}», el {{date, day}}, tiene una nueva cifra de personas.',
    moved: '«{{name}}» ha cambiado de fechas y ahora es el {{dates, commas}}. Espere la nueva orden.',
    reinstated: '«{{name}}» vuelve a celebrarse, el {{dates, commas}}. Espere la nueva orden.',
    copy: 'Para su información: la orden de «{{name}}» del {{date, day}}.',
  },
  headline: {
    reverted: 'Pasó a tentativo: el salón ya estaba reservado',
    replaced: 'Cambio sustituido: revise el salón y el horario',
    expired: 'Opción vencida',
    queued: 'Otra opción espera detrás de la suya',
    taken: 'Su opción ha perdido el salón',
    first: 'Su opción es ahora la primera',
    submitted: 'Orden por aprobar',
    rejected: 'Su orden fue rechazada',
    withdrawn: 'Su orden ya no se puede aprobar',
    cancelled: 'Evento cancelado',
    outdated: 'Desactualizada: no trabaje con esta orden',
    newCount: 'Nueva cifra',
    moved: 'Nueva fecha: no trabaje con esta orden',
    reinstated: 'El evento vuelve a celebrarse: espere la nueva orden',
    dispatched: 'Nueva orden: acuse recibo',
    copy: 'Nueva orden, para su información',
  },
  many_one: '{{count}} aviso nuevo',
  many_other: '{{count}} avisos nuevos',
  openToRead: 'Abra la aplicación para leerlos.',
  title: '({{count}}) Banquet',
  settings: {
    heading: 'Notificaciones',
    on: 'Notificarme en este dispositivo',
    about: 'Notificarme sobre',
    off: 'Los avisos siempre aparecen en la aplicación. Las notificaciones no muestran precios ni notas.',
    pushed: 'Recibirá notificaciones aunque la aplicación esté cerrada.',
    openOnly:
      'Por ahora solo recibirá notificaciones con la aplicación abierta, porque no se pudo configurar el servicio push de este navegador.',
    failing:
      'El servicio push de este navegador no aceptó la última notificación. Por ahora, cuente con ellas solo con la aplicación abierta. Si persiste, avise a quien administra el servidor.',
    whileOpen: 'Recibirá notificaciones mientras la aplicación esté abierta.',
    nativeWithOptions:
      'Recibirá notificaciones mientras la aplicación esté abierta, y de las opciones vencidas aunque esté cerrada.',
    unsupported:
      'Este navegador no puede mostrar notificaciones aquí. Requieren una dirección https:// y, en un iPhone o iPad, que la aplicación esté en la pantalla de inicio.',
    denied:
      'Las notificaciones están bloqueadas. Permítalas para esta aplicación en los ajustes del navegador o del teléfono y actívelas aquí.',
  },
  blocked: 'Las notificaciones están bloqueadas. Permítalas para enterarse de los cambios.',
  kind: {
    reverted: 'Reservas que pasan a tentativo',
    replaced: 'Cambios sustituidos',
    expired: 'Opciones vencidas',
    queued: 'Opciones que esperan detrás de las mías',
    taken: 'Mis opciones que pierden el salón',
    first: 'Mis opciones que pasan a ser la primera',
    submitted: 'Órdenes por aprobar',
    rejected: 'Mis órdenes rechazadas',
    withdrawn: 'Mis órdenes desactualizadas antes de aprobarse',
    cancelled: 'Eventos cancelados',
    outdated: 'Órdenes desactualizadas',
    dispatched: 'Órdenes nuevas',
  },
  badEndpoint: 'El destino debe ser una dirección https del servicio push de un navegador, en el puerto 443.',
  notNow: 'Ahora no',
});
