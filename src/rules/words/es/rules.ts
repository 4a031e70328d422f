import { translation } from '../catalogue';

export const rules = translation('es', 'rules', {
  field: {
    labelled: '{{label}}: {{text}}',
    required: 'Este dato es obligatorio.',
    wrongKind: 'Este valor no es del tipo correcto.',
    notText: 'Debe ser un texto.',
    notFlag: 'Debe ser verdadero o falso.',
    notList: 'Debe ser una lista.',
    tooLong: 'Use como máximo {{most}} caracteres.',
    tooShort: 'Use al menos {{least}} caracteres.',
    tooMany: 'Indique como máximo {{most}}.',
    oneOf: 'Elija una opción: {{choices, commas}}.',
    range: 'Introduzca un número entero de {{least}} a {{most}}.',
    price: 'Introduzca un importe de cero o más con dos decimales, como 50.00.',
    highestPrice: 'El precio máximo permitido es {{most, amount}}.',
    percent: 'Introduzca un porcentaje de 0 a 100, con tres decimales como máximo.',
    instant: 'Debe ser una hora UTC, como 2027-03-27T17:00:00.000Z.',
    localTime: 'Debe ser una hora local del hotel, como 2027-03-27T18:00.',
    clockTime: 'Introduzca una hora, como 19:45.',
    email: 'Introduzca un correo electrónico, como nombre@example.com.',
    currency: 'Elija un código de moneda ISO 4217, como EUR.',
    timezone: 'Elija una zona horaria, como Europe/Madrid.',
    unknown: '{{entity}} no tiene un campo «{{field}}» que se pueda fijar.',
  },
  number: {
    negative: 'No puede ser negativo.',
    notAmount: 'Introduzca un número, como {{example, amount}}.',
    notCount: 'Introduzca un número, como 20.',
    notWhole: 'Introduzca un número entero.',
    decimals: 'Use como máximo dos decimales.',
    foreign: 'Aquí los precios son en {{currency}}. Introduzca un número en {{currency}}, sin «{{sign}}».',
    ambiguousCount:
      '«{{text}}» es ambiguo: el signo puede separar miles o decimales. Escriba {{thousands}} si son miles.',
    ambiguous:
      '«{{text}}» es ambiguo: el signo puede separar miles o decimales. Escriba {{thousands}} si son miles, o {{decimals}} si no.',
    ambiguousAndLong:
      '«{{text}}» es ambiguo: el signo puede separar miles o decimales. Escriba {{thousands}} si son miles, o dos decimales como máximo si no.',
  },
  time: {
    dateRange: 'Elija una fecha de 2015 a 2040.',
    endNotAfterStart: 'El fin debe ser posterior al inicio.',
    endsTooLate:
      'Una reserva de salón debe terminar a más tardar a las {{latest, time}} del día siguiente. Añada otra para ese día.',
    noStart: 'Introduzca la hora de inicio.',
    noEnd: 'Introduzca la hora de fin.',
    skipped: 'Las {{time, time}} no existen esa noche, porque se adelanta la hora.',
    together: 'Para cambiar el horario, envíe el inicio y el fin.',
  },
  forbidden: {
    admins: 'Solo los administradores editan el hotel, sus catálogos y sus usuarios.',
    bookers: 'El personal de operaciones no puede editar eventos ni generar o presentar sus órdenes.',
    approvers: 'Solo los aprobadores aprueban o rechazan órdenes de servicio.',
    operations: 'Solo el personal de operaciones acusa recibo de las órdenes.',
  },
  save: {
    tooLarge: 'Es demasiado para guardarlo de una vez: el límite es 1 MB. Guarde por partes.',
    tooManyChanges: 'Se guardan como máximo {{most}} cambios de una vez. Guarde por partes.',
    tooManyOrders: 'Se generan como máximo {{most}} órdenes de una vez.',
    tooManyBlocks: 'Un evento admite como máximo {{most}} funciones. Reserve el resto como otro evento.',
    tooManyLines:
      'Un evento admite como máximo {{most}} líneas de menú y requerimientos. Reserve el resto como otro evento.',
    tooManyRevisions: 'Una orden admite como máximo {{most}} revisiones. Reserve lo que queda como otro evento.',
    ordersTooLong:
      'Las revisiones de un evento admiten como máximo 20 MB de texto. Acorte las notas o reserve el resto como otro evento.',
    tooManyEverAdded:
      'Un evento admite como máximo {{most}} funciones y líneas, contando las eliminadas. Reserve el resto como otro evento.',
    notesTooLong:
      'Las notas de las funciones y líneas de un evento, también de las eliminadas, admiten como máximo {{most}} caracteres. Acorte algunas o reserve el resto como otro evento.',
    tooMuchWork:
      'Son demasiados datos para guardarlos de una vez. Cambie menos eventos o líneas a la vez, o acorte las notas y descripciones muy largas.',
    tooManyVenues:
      'Un hotel admite como máximo {{most}} salones, contando los inactivos. Reutilice uno que ya no necesite.',
    tooManyUsers: 'Un hotel admite como máximo {{most}} usuarios, contando los inactivos.',
    tooManyEntries:
      'Un catálogo admite como máximo {{most}} entradas, contando las inactivas. Reutilice una que ya no necesite.',
    unknownEntity: '«{{entity}}» no es algo que se pueda guardar.',
    needsUuid: 'Un registro nuevo necesita un UUID como id.',
    exists: 'Eso ya se ha creado.',
    missing: '{{kind}}: no se encuentra en este hotel.',
    otherEvent: 'Una función, línea u orden no puede pasar a otro evento.',
    createdRemoved: 'Una función o línea nueva no puede crearse como eliminada.',
    removed: 'Alguien ha eliminado una función o línea que usted cambió. Elimínela también o añádala de nuevo.',
  },
  hotel: {
    addedByCommand: 'Los hoteles se añaden en la línea de comandos del servidor.',
    fixed: 'Este hotel tiene eventos, así que su moneda y su zona horaria ya no pueden cambiar.',
    typedUnderOther:
      'Esto se introdujo en {{oldCurrency}} y hora de {{oldZone}}, pero el hotel ha cambiado a {{currency}} y hora de {{zone}}. Introdúzcalo de nuevo.',
    nameTaken: 'Otra entrada activa ya se llama «{{name}}».',
    emailTaken: 'Otro usuario ya tiene el correo {{email}}.',
    needsDepartment: 'El personal de operaciones recibe las órdenes de un departamento. Elíjalo.',
    lastAdmin: 'El hotel se quedaría sin administrador activo. Nombre antes a otro.',
  },
  parts: {
    tooFew: 'Un salón se compone de al menos otros dos, o de ninguno.',
    unknown: 'Cada parte debe ser otro salón de este hotel, indicado una sola vez.',
    nested: '{{part}} ya se compone de partes, así que no puede ser parte de {{whole}}.',
    collision: 'Salón ya reservado: con estas partes chocarían eventos confirmados: {{pairs, commas}}.',
    pair: '«{{first}}» y «{{second}}» el {{date, date}}',
  },
  event: {
    needsBlock: 'Un evento necesita al menos un salón reservado.',
    completed: '«{{name}}» ya se ha realizado, así que su estado no puede cambiar.',
    cancelled: '«{{name}}» está cancelado, así que solo puede reactivarse como bloqueo.',
    lost: '«{{name}}» se dio por perdido, así que solo puede reactivarse como bloqueo.',
  },
  line: {
    needsName: 'Un requerimiento necesita un artículo del catálogo o un nombre.',
    otherEventsBlock: 'Una línea solo puede pertenecer a una función de su propio evento.',
    blockRemoved: 'Alguien ha eliminado la función a la que pertenece {{item}}. Elija otra.',
    leftBehind:
      'Una función que ha eliminado aún tiene estas líneas: {{items, commas}}. Elimínelas o muévalas también.',
  },
  pax: {
    followed: 'Se ajustaron al número de personas: {{followed, commas}}.',
    stayed: 'No se ajustaron al número de personas: {{stayed, commas}}.',
    both: 'Se ajustaron al número de personas: {{followed, commas}}. No se ajustaron: {{stayed, commas}}.',
    moved: '{{item}} ({{was}} → {{is}})',
    kept: '{{item}} (sigue en {{is}})',
  },
  clash: {
    refused: 'Salón ya reservado: {{clashes, commas}}.',
    one: '«{{event}}» tiene {{venue}} el {{when, span}}',
  },
  warning: {
    secondOption: 'Segunda opción: «{{event}}» ({{status}}) también tiene {{venue}} el {{when, span}}.',
    waitsBehind:
      'Segunda opción: «{{event}}» ({{status}}) espera detrás de este evento por {{venue}} el {{when, span}}.',
    overCapacity: 'Aforo superado: {{venue}} admite {{capacity}} y se esperan {{pax}} pax.',
    overSetupCapacity: 'Aforo superado: {{venue}} admite {{capacity}} en montaje {{setup}} y se esperan {{pax}} pax.',
    turnaround:
      'Poco tiempo de cambio: «{{event}}» tiene {{venue}} el {{when, span}}. Quedan {{gap}} min y se necesitan {{needed}}.',
  },
  slip: {
    past: 'El {{date, date}} ya ha pasado.',
    twice: 'Este evento tiene {{venue}} dos veces el {{when, span}}.',
    optionPassed: 'La fecha de opción, {{date, date}}, ya ha pasado.',
    optionLate: 'La fecha de opción, {{date, date}}, es posterior al inicio del evento.',
  },
  reverted: {
    clash: '«{{name}}» se guardó como confirmado, pero ahora es tentativo. {{clash}}',
    free: '«{{name}}» se guardó como confirmado, pero ahora es tentativo. Sus salones ya están libres.',
  },
  replacedMove:
    '{{movedBy}} había movido «{{name}}» a {{venue}} el {{when, span}}. {{savedBy}} no lo había visto y lo sustituyó. Compruebe el salón y el horario.',
  optionExpired: 'Opción vencida: «{{name}}» debía decidirse antes del {{date, date}}.',
  order: {
    title: '{{number}} revisión {{revision}}',
    unnumbered: 'Revisión {{revision}}',
    numberPending: 'Número pendiente',
    needsComment: 'Indique por qué rechaza esta orden.',
    own: 'Usted presentó esta orden, así que debe decidir otro aprobador.',
    namesOnlyEvent: 'Una orden nueva solo indica su evento.',
    seenOnlyWhenNew: 'Solo una orden nueva indica lo que ha visto su remitente.',
    eventClosed: '«{{name}}» está cancelado o perdido, así que no recibe una orden nueva.',
    eventChanged:
      'Esta orden no se creó porque «{{name}}» cambió después de su vista previa. Revise el evento y genérela de nuevo.',
    colleagueRevised:
      'Esta orden no se creó porque entretanto un compañero generó o presentó una revisión de «{{name}}». Revise el evento y genérela de nuevo.',
    commentOnlyOnRejection: 'Solo un rechazo lleva comentario.',
    badStep: 'Una orden solo puede presentarse, aprobarse o rechazarse.',
    acknowledgementFixed: 'Un acuse de recibo no puede cambiarse.',
    notDispatched: 'Esa orden no se ha distribuido, así que no se puede acusar recibo.',
    otherDepartment: 'Esa orden no se distribuyó a su departamento.',
    cannot: {
      submitted: '{{order}} no se puede presentar. {{reason}}',
      approved: '{{order}} no se puede aprobar. {{reason}}',
      rejected: '{{order}} no se puede rechazar. {{reason}}',
      acknowledged: 'No se puede acusar recibo de {{order}}. {{reason}}',
    },
    because: {
      cancelled: 'Su evento se ha cancelado.',
      outdated: 'Está desactualizada: el evento ha cambiado o tiene una revisión más reciente.',
      status: 'Su estado es: {{status}}.',
    },
  },
  history: {
    created: 'Evento creado',
    added: 'Se añadió: {{what}}',
    removed: 'Se eliminó: {{what}}',
    cleared: 'vaciado',
    rental: 'alquiler {{price, amount}}',
    priced: '{{quantity}} × {{price, amount}}',
    rate: '{{category}}: servicio {{service, percent}}, impuesto {{tax, percent}}',
    step: {
      generated: '{{order}} generada',
      submitted: '{{order}} presentada para aprobación',
      rejected: '{{order}} rechazada: {{comment}}',
      dispatched: '{{order}} aprobada y distribuida a {{departments, commas}}',
      acknowledged: '{{order}}: acuse de recibo de {{department}}',
      restored: '{{order}} desactualizada, porque el servidor se restauró desde una copia de seguridad',
    },
  },
  server: {
    badCredentials: 'Correo o contraseña incorrectos',
    inactive: 'Esta cuenta está desactivada. Consulte a un administrador.',
    unauthorized: 'Su sesión ha caducado. Inicie sesión de nuevo.',
    tooManyAttempts: 'Demasiadas contraseñas incorrectas. Inténtelo de nuevo en un minuto.',
    needsCurrentPassword: 'Introduzca su contraseña actual para cambiarla.',
    wrongCurrentPassword: 'Su contraseña actual es incorrecta.',
    noSuchUser: 'Ningún usuario tiene el correo {{email}}.',
    appOutdated: 'Esta aplicación es más antigua que su servidor. Actualícela y se enviarán sus cambios.',
    notFound: 'No hay nada en esta dirección.',
    malformed: 'La solicitud está mal formada: {{detail}}',
    badPart: 'La solicitud está mal formada: «{{part}}» falta o es de un tipo incorrecto.',
    fault: 'El servidor no pudo completar la solicitud. Inténtelo de nuevo.',
    diskFull: 'El disco del servidor está lleno: no se guardará nada hasta que un administrador libere espacio.',
  },
});
