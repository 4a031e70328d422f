import { translation } from '../catalogue';

export const shell = translation('es', 'shell', {
  app: 'Banquet',
  tagline: 'Agenda de salones y órdenes de servicio',
  tab: {
    diary: 'Agenda',
    events: 'Eventos',
    approvals: 'Órdenes',
    forecast: 'Previsión',
    more: 'Más',
  },
  loading: 'Cargando…',
  saving: 'Guardando…',
  showMore: 'Mostrar más ({{rest}})',
  upcoming: 'Próximos',
  past: 'Pasados',
  choose: 'Elegir…',
  none: 'Ninguno',
  incomplete: 'Está incompleto o no existe. Revise cada parte.',
  leave: {
    header: '¿Descartar los cambios?',
    message: 'Lo que ha introducido aquí no se ha guardado.',
    stay: 'Seguir editando',
  },
  notHeld: {
    event: 'Este evento no está en este dispositivo',
    order: 'Esta orden no está en este dispositivo',
    why: 'Puede que aún no se haya sincronizado o que el servidor lo haya rechazado.',
  },
  item: {
    perPerson: '{{price, amount}} por persona',
    each: '{{price, amount}} por unidad',
  },
  bill: {
    menu: 'Alimentos y bebidas',
    beforeLevies: 'antes de servicio e impuestos',
    service: 'Cargo por servicio {{rate, percent}} sobre {{base, amount}}',
    tax: 'Impuesto {{rate, percent}} sobre {{base, amount}}',
    includedTax: 'Impuesto {{rate, percent}} incluido en {{base, amount}}',
  },
  sync: {
    offline: 'Sin conexión',
    pending: 'Sin sincronizar: {{saves}}',
    unreachable: 'Esto necesita conexión y no se puede acceder al servidor. Inténtelo más tarde.',
    signedOut: 'Su sesión ha terminado. Guarde lo que está escribiendo: se enviará cuando vuelva a iniciar sesión.',
    serverOlder:
      'El servidor es más antiguo que esta aplicación. Sus cambios se conservan y se enviarán cuando se actualice.',
    refused_one: '{{count}} cambio no se guardó.',
    refused_other: '{{count}} cambios no se guardaron.',
    seeWhy: 'Ver motivo',
    downloading: 'Descargando los datos del hotel: {{records}} hasta ahora.',
    connectToDownload: 'Conéctese para terminar de descargar los datos del hotel: {{records}} hasta ahora.',
  },
  direct: {
    unanswered:
      'El servidor no ha respondido, así que puede que el cambio se haya aplicado. Para asegurarse, guarde de nuevo cuando haya conexión.',
    signedOut:
      'Su sesión ha terminado, así que esto no se puede guardar. Salga del formulario, inicie sesión y vuelva a introducirlo.',
    otherRelease: 'Esto no se puede guardar hasta que la aplicación y el servidor sean de la misma versión.',
  },
  failure: '{{what}} ({{cause}})',
  storage: {
    failed:
      'Este dispositivo no pudo guardar el cambio. Libere espacio e inténtelo de nuevo, o recargue: lo introducido se conserva.',
    lost_one:
      'El navegador borró los datos de esta aplicación y se perdió {{count}} cambio sin enviar. Revise su último trabajo e introdúzcalo de nuevo.',
    lost_other:
      'El navegador borró los datos de esta aplicación y se perdieron {{count}} cambios sin enviar. Revise su último trabajo e introdúzcalo de nuevo.',
    putBack: 'El navegador borró los datos de esta aplicación. Su trabajo sin enviar se ha recuperado.',
    atRisk: 'Este navegador puede borrar el trabajo sin enviar. Mantenga la aplicación abierta hasta que se envíe.',
  },
  update: {
    ready: 'Hay una nueva versión de la aplicación.',
    fromStore:
      'Esta aplicación está desactualizada. Actualícela para enviar sus cambios, que se conservan hasta entonces.',
    needed: 'Esta aplicación está desactualizada y se recargará antes de enviar nada más. Su trabajo se conserva.',
    reload: 'Recargar',
  },
  signIn: {
    action: 'Iniciar sesión',
    busy: 'Iniciando sesión…',
    ended: 'Su sesión ha terminado. Iníciela de nuevo.',
    waiting_one: '{{name}} tiene {{count}} cambio sin enviar en este dispositivo, a la espera de su próxima sesión.',
    waiting_other: '{{name}} tiene {{count}} cambios sin enviar en este dispositivo, a la espera de su próxima sesión.',
    discard_one: '¿Descartar el cambio sin enviar de {{name}}?',
    discard_other: '¿Descartar los {{count}} cambios sin enviar de {{name}}?',
    onlyCopy: 'Este dispositivo tiene la única copia. No se podrá recuperar.',
    server: 'Dirección del servidor',
    serverHint: 'La tiene el administrador de su hotel.',
    needsHttps: 'La aplicación necesita una dirección https://, porque los teléfonos bloquean http.',
    notAnAddress: 'Introduzca la dirección del servidor, como banquet.example.com.',
    connect: 'Conéctese para iniciar sesión',
    connectAndCheck: 'Conéctese para iniciar sesión y compruebe la dirección del servidor.',
  },
  language: {
    label: 'Idioma',
    failed: 'No se pudo cargar ese idioma. Conéctese e inténtelo de nuevo.',
  },
  more: {
    profile: 'Perfil',
    hotel: 'Hotel',
    setUp: 'Configuración del hotel',
    import: 'Importar desde una hoja de cálculo',
    signOut: 'Cerrar sesión',
    unsent_one: '{{count}} cambio no ha llegado al servidor',
    unsent_other: '{{count}} cambios no han llegado al servidor',
    offline: '¿Cerrar la sesión sin conexión?',
    noWayBack: 'Sin conexión no podrá volver a iniciar sesión. Se avisará al servidor en cuanto la haya.',
    unsentStays:
      'El trabajo sin enviar queda en este dispositivo hasta que vuelva a iniciar sesión aquí. Nadie más lo verá antes.',
    stay: 'Mantener la sesión',
  },
  password: {
    heading: 'Cambiar contraseña',
    new: 'Nueva contraseña',
    again: 'Repita la nueva contraseña',
    hint: 'Al menos 8 caracteres.',
    differs: 'No coincide con la nueva contraseña.',
    effect: 'Esto necesita conexión y cierra su sesión en los demás dispositivos.',
    changed: 'Su contraseña se ha cambiado',
  },
  unsent: {
    heading: 'Trabajo sin enviar',
    notSaved: 'No guardado',
    syncNow: 'Sincronizar',
    offline:
      'No se puede acceder al servidor. Siga trabajando: sus cambios quedan en este dispositivo y se enviarán cuando sea posible.',
    nothing: 'No hay nada pendiente de envío.',
    discard: '¿Descartar este cambio?',
    onlyCopy: 'Es la única copia.',
    keep: 'Conservar',
    followsOn: 'Depende de un cambio anterior que no se ha guardado.',
  },
  ownAccount: {
    deactivate: '¿Desactivar su propia cuenta?',
    deactivated: 'Su sesión se cierra de inmediato y solo otro administrador puede devolverle el acceso.',
    demote: '¿Dejar de ser administrador?',
    demoted: 'Ya no podrá configurar el hotel y solo otro administrador puede devolverle el rol.',
    confirm: 'Continuar',
  },
  roleChanged: {
    header: 'Su rol ha cambiado',
    message: 'Ya no permite esa pantalla, así que lo que había introducido no se guardó.',
  },
});
