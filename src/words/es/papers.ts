import { translation } from '../catalogue';

export const papers = translation('es', 'papers', {
  letterhead: {
    heading: 'Membrete y condiciones',
    hint: 'Se imprimen en los presupuestos y en las cuentas finales. Todo es opcional.',
    contactHint: 'Por ejemplo, teléfono, correo y sitio web.',
    termsHint: 'Por ejemplo, anticipos, número final de asistentes y cancelación. Cada línea es un párrafo.',
    wrongId: 'Un hotel tiene un solo membrete, cuyo id es {{id}}.',
  },
  logo: {
    choose: 'Elegir un logotipo',
    replace: 'Cambiar logotipo',
    remove: 'Quitar logotipo',
    hint: 'PNG, JPEG o SVG, hasta 5 MB',
    tooLarge: '«{{name}}» supera los {{most}} MB. Elija un archivo más pequeño.',
    unreadable: 'No se pudo leer «{{name}}» como imagen. Elija un PNG, JPEG o SVG.',
    damaged: 'No se puede imprimir el logotipo del membrete. Un administrador puede cambiarlo en los datos del hotel.',
    notPicture: 'Envíe un PNG o JPEG como URL de datos de {{most}} caracteres como máximo.',
    picture: 'Una imagen',
  },
  quote: {
    preparedFor: 'Preparado para',
    dated: 'Emitido el',
    guests: 'Asistentes',
    guestCount_one: '{{count}}\u00a0asistente',
    guestCount_other: '{{count}}\u00a0asistentes',
    decideBy: 'Plazo para confirmar',
    included: 'Incluido',
    behind:
      'Otro evento tiene prioridad sobre el suyo en {{venues, and}}, por lo que aún no podemos garantizar la reserva.',
    closed:
      'Hay un cierre previsto de {{venues, and}} durante su evento, por lo que aún no podemos garantizar la reserva.',
    ifFree: 'Sujeto a que el salón quede libre',
  },
  signing: {
    heading: 'Aceptación',
    client: 'Por el cliente',
    hotel: 'Por el hotel',
    line: 'Fecha y firma',
  },
});
