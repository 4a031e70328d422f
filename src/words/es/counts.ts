import { translation } from '../catalogue';

export const counts = translation('es', 'counts', {
  heading: 'Comensales',
  save: 'Comensales de «{{name}}»',
  expected: 'Previstos',
  expectedFigure: 'previstos: {{figure}}',
  guaranteedFigure: 'garantizados: {{figure}}',
  setFigure: 'montaje para {{figure}}',
  about:
    'La garantía pasa a ser el número de personas, y las líneas por persona la siguen. «Montaje para» no cambia cantidades ni precios.',
  due: 'Plazo de la garantía',
  dueOn: 'Garantía para el {{date, day}}',
  following: 'Siguen el número de personas: {{lines, commas}}.',
  line: '{{quantity}} × {{item}}',
  notFollowing: 'Estas no siguen el número de personas:',
  setTooLow: '{{name}} tiene montaje para {{setFor}}, menos que sus {{pax}} personas.',
  revise: 'Guardar y revisar la orden',
  lower: {
    header: '¿Reducir la garantía?',
    message: 'El cliente se comprometió a la cifra anterior, y se le cobrará según la nueva. {{changes, commas}}.',
    lowered: '{{name}}: {{was}} → {{is}}',
    cleared: '{{name}}: {{was}} → sin garantía',
    confirm: 'Cambiarla',
  },
  clear: {
    header: '¿Siguen vigentes las garantías?',
    action: 'Borrar las garantías',
    keep: 'Mantener las garantías',
    hint: 'El número de personas, y las líneas que lo siguen, vuelven a lo previsto.',
  },
  overrides: 'Rige la garantía de {{figure}}. Cámbiela en Comensales.',
  overridesSome: 'En las funciones con garantía, rige la garantía.',
  order: {
    needsRevision:
      'La orden distribuida tiene una nueva cifra, que los departamentos ya ven. Aún necesitan una nueva revisión.',
    caution: 'Nueva cifra: llegará una revisión',
    earlier: 'Cifra anterior',
    inTotals: 'Los totales son los distribuidos, sin la nueva cifra de: {{functions, commas}}.',
  },
  property: {
    heading: 'Garantías',
    daysHint:
      'De lunes a viernes, antes de la primera función de un evento confirmado. Si se deja vacío, no hay plazo.',
    oversetHint: 'Rellena «Montaje para» a partir de la garantía, redondeando hacia arriba.',
  },
});
