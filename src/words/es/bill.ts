import { translation } from '../catalogue';

export const bill = translation('es', 'bill', {
  refused: {
    billed: '«{{name}}» está liquidado y no se puede cambiar. Un aprobador o un administrador puede reabrirlo.',
    status: '«{{name}}» solo se puede cerrar si está confirmado o cancelado.',
    early: '«{{name}}» se podrá cerrar cuando haya empezado su última función.',
    changed: '«{{name}}» ha cambiado desde que vio su cuenta y no se ha cerrado. Revise la cuenta y vuelva a cerrarlo.',
    uncounted: 'Escriba la cantidad consumida de {{items, and}}.',
    belowZero: '{{category}} quedaría en {{amount, amount}}. Ninguna categoría puede quedar por debajo de cero.',
    createdReopened: 'Una cuenta nueva no puede estar ya reabierta.',
    staysReplaced: 'Una cuenta sustituida sigue sustituida. Vuelva a cerrar el evento para obtener otra.',
    tooManyAdjustments: 'Un evento puede tener como máximo {{most}} ajustes.',
    tooManyBills: 'Un evento se puede cerrar como máximo {{most}} veces.',
  },
  history: {
    closed: 'Revisión {{revision}} cerrada, con {{payable, amount}} a pagar',
    reopened: 'Revisión {{revision}} reabierta',
  },
});
