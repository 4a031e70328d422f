import { translation } from '../catalogue';

export const calendar = translation('es', 'calendar', {
  heading: 'Enlace de calendario',
  about:
    'Vea las funciones del hotel en Outlook, Google Calendar o el Calendario de Apple, desde hace un mes hasta dentro de un año. El enlace no muestra precios ni notas.',
  slow: 'Los calendarios solo se actualizan cada varias horas: consulte aquí lo más reciente.',
  shows: 'Un enlace nuevo muestra',
  scope: {
    mine: 'Mis eventos',
    all: 'Todos los eventos',
  },
  on: {
    mine: 'Su enlace está activo y muestra sus propios eventos.',
    all: 'Su enlace está activo y muestra todos los eventos.',
    definite: 'Su enlace está activo y muestra las funciones confirmadas.',
  },
  create: 'Crear enlace',
  secret: 'Copie esta dirección ahora: solo se muestra una vez. Quien la tenga podrá leer el calendario.',
  howTo:
    'En Outlook, péguela en Agregar calendario › Suscribirse desde la web. En Google Calendar, en Otros calendarios › Desde URL, que solo funciona si este servidor es accesible desde internet.',
  copy: 'Copiar dirección',
  copied: 'Dirección copiada.',
  notCopied: 'No se pudo copiar la dirección. Selecciónela y cópiela usted.',
  subscribe: 'Abrir en el calendario',
  replace: 'Sustituir enlace',
  replaceAsk: '¿Sustituir el enlace?',
  off: 'Desactivar',
  offAsk: '¿Desactivar el enlace?',
  ends: 'Los calendarios que usan la dirección actual dejarán de actualizarse.',
  titled: '{{status}}: {{title}}',
});
