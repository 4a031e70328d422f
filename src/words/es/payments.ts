import { translation } from '../catalogue';

export const payments = translation('es', 'payments', {
  refused: {
    noDate: 'Un pago necesita una fecha de vencimiento, una fecha de cobro o ambas.',
    zero: 'Un pago no puede ser cero. Quítelo en su lugar.',
    changed: 'Alguien ha cambiado este pago entretanto. Ahora dice: {{payment}}. Revíselo e inténtelo de nuevo.',
    removed: 'Alguien ha quitado este pago entretanto. Añádalo de nuevo si sigue vigente.',
    tooMany: 'Un evento admite como máximo {{most}} pagos, contando los que se quitaron.',
  },
});
