import { translation } from '../catalogue';

export const recovery = translation('es', 'recovery', {
  heading: 'Recuperación',
  banner_one:
    'El servidor ha vuelto a una copia anterior. Este dispositivo tiene trabajo más reciente en {{count}} elemento.',
  banner_other:
    'El servidor ha vuelto a una copia anterior. Este dispositivo tiene trabajo más reciente en {{count}} elementos.',
  review: 'Recuperar',
  waiting:
    'El servidor ha vuelto a una copia anterior. Este dispositivo guarda trabajo más reciente hasta que {{name}} inicie sesión para recuperarlo.',
  discardWaiting: '¿Descartar todo lo que este dispositivo guarda para {{name}}?',
  about:
    'El servidor ha perdido estos cambios y este dispositivo aún los tiene. Al enviarlos no se sobrescribe nada que un compañero haya cambiado después.',
  nothing: 'En este dispositivo no queda nada por recuperar.',
  comparing: 'Comparando con el servidor…',
  connect: 'Conéctese para comparar este dispositivo con el servidor.',
  notOnServer: 'No está en el servidor',
  onServer: 'Servidor: {{value}}',
  onDevice: 'Este dispositivo: {{value}}',
  revision: 'Revisión {{revision}}',
  fate: {
    retyped: 'Parece que lo siguiente se ha vuelto a introducir, por lo que «Enviar todo» lo omite:',
    changed:
      'Lo siguiente ha cambiado después en el servidor y no se envía. Edítelo allí si lo correcto es lo de este dispositivo:',
    awaitsUser:
      'Lo siguiente podrá enviarse cuando un administrador vuelva a añadir a ese usuario con el mismo correo:',
    afresh: 'Las órdenes de servicio y las cuentas no se pueden enviar. Repita esto desde el evento:',
  },
  addUser:
    'Ningún dispositivo guarda contraseñas. Un administrador debe volver a añadir a este usuario con el mismo correo.',
  needsAdmin: 'Su rol no puede enviarlo. Un administrador puede hacerlo desde su dispositivo, o volver a introducirlo.',
  needs: 'Necesita {{names, and}}, que un administrador debe recuperar o volver a añadir antes.',
  send: 'Enviar',
  sendAnyway: 'Enviar de todos modos',
  sendAll: 'Enviar todo',
  sending: 'Enviando…',
  discardAll: 'Descartar todo',
  discard_one: '¿Descartar esto del dispositivo?',
  discard_other: '¿Descartar los {{count}} del dispositivo?',
  onlyCopy: 'Puede que este dispositivo tenga la única copia.',
  end: 'Terminar la recuperación del hotel',
  endQuestion: '¿Terminar la recuperación en todos los dispositivos?',
  endWarning: 'Cada dispositivo descartará el trabajo perdido que no haya enviado. No se puede deshacer.',
  endNow: 'Terminar',
  ended: 'Un administrador ha terminado la recuperación.',
  adminsOnly: 'Solo los administradores pueden hacerlo.',
  changedMeanwhile: 'Un compañero acaba de cambiarlo. Inténtelo de nuevo.',
  wentBack: 'El servidor ha vuelto a una copia anterior. Inténtelo de nuevo en un momento.',
  recovered: 'Recuperado',
  soldTwice: 'Salón vendido dos veces: su reserva lo conserva',
  rivalRecovered:
    '«{{name}}» estaba confirmado antes de que el servidor lo perdiera y ha vuelto como tentativo. Acuerde con {{owner}} quién se queda el salón. {{clash}}',
});
