import type { account as english } from '../en/account';

export const account: typeof english = {
  sections: {
    account: 'Cuenta',
    preferences: 'Preferencias',
    data: 'Tus datos',
  },
  roles: {
    contractor: 'Profesional',
    client: 'Cliente',
    operator: 'Operador del catálogo',
  },
  profile: {
    title: 'Tu perfil',
    name: 'Nombre',
    phone: 'Teléfono',
    saved: 'Perfil guardado',
  },
  company: {
    title: 'Perfil de empresa',
    caption: 'Nombre, NIF, logotipo e IVA habitual',
  },
  notifications: {
    title: 'Notificaciones',
    caption: 'Elige de qué te avisamos',
  },
  email: {
    title: 'Correo',
    change: 'Cambia tu correo',
    current: 'Ahora es {{email}}',
    new: 'Correo nuevo',
    hint: 'A partir de ahora entrarás con este correo.',
    submit: 'Cambiar correo',
  },
  confirmation: {
    notice:
      'Confirma tu correo para recibir los avisos de presupuestos y pagos.',
    unconfirmed: 'Correo sin confirmar',
    title: 'Confirma tu correo',
    sentTo: 'Hemos enviado un código de 6 cifras a {{email}}',
    wrongAddress: '¿No es tu correo?',
    submit: 'Confirmar correo',
    confirmed: 'Correo confirmado',
  },
  password: {
    change: 'Cambiar contraseña',
    signsOut: 'Se cerrará la sesión en tus otros móviles.',
    current: 'Contraseña actual',
    submit: 'Guardar contraseña',
    changed: 'Contraseña cambiada',
  },
  preferences: {
    language: 'Idioma',
    theme: 'Tema',
    system: 'Como el móvil',
    light: 'Claro',
    dark: 'Oscuro',
    current: 'Ahora: {{value}}',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Tus datos siguen en tu cuenta y se borran de este móvil.',
    unsentTitle_one: 'Hay {{count}} cambio sin enviar',
    unsentTitle_other: 'Hay {{count}} cambios sin enviar',
    unsentMessage_one:
      'Solo está en este móvil. Si cierras la sesión ahora, se perderá.',
    unsentMessage_other:
      'Solo están en este móvil. Si cierras la sesión ahora, se perderán.',
    discard: 'Descartar y cerrar sesión',
    stay: 'Seguir aquí',
  },
  export: {
    title: 'Exportar mis datos',
    caption: 'Tus registros y fotos en un archivo ZIP',
    preparing: 'Preparando tu archivo…',
    failed: 'No hemos podido preparar tu archivo. Vuelve a intentarlo.',
  },
  deletion: {
    title: 'Eliminar mi cuenta y mis datos',
    header: 'Eliminar cuenta',
    warning:
      'No se puede deshacer. Tu sesión se cierra al momento en todos tus móviles y se pierden los cambios sin enviar.',
    scope: {
      contractor:
        'Borramos tu empresa con sus clientes, obras, presupuestos, movimientos, partes, mensajes y fotos. Tus clientes pierden el acceso y se cancelan sus domiciliaciones.',
      client:
        'Borramos tus datos y tus mensajes, y cancelamos tus domiciliaciones. Tu empresa de reformas conserva sus presupuestos y sus cuentas. Lo que debas sigue pendiente.',
      operator:
        'Borramos tu nombre, tu correo y tu teléfono. Los catálogos y cursos que cargaste siguen disponibles.',
    },
    erasedBy: 'Borrado como tarde el {{date}}',
    erasedByCaption: 'Después podrás volver a registrarte con tu correo.',
    kept_one: '{{count}} contrato se conserva {{years}} años',
    kept_other: '{{count}} contratos se conservan {{years}} años',
    keptCaption:
      'Con aprobaciones y pagos, como exige la ley. Solo la otra parte tiene acceso.',
    noneKept: 'No se conserva ningún contrato',
    noneKeptCaption: 'No tienes ninguno que la ley nos obligue a guardar.',
    exportFirst: 'Antes de irte',
    confirmTitle: '¿Eliminar tu cuenta?',
    confirmMessage:
      'La cuenta de {{email}} y sus datos se borrarán para siempre.',
    confirm: 'Eliminar para siempre',
    keep: 'Conservar mi cuenta',
  },
  receipt: {
    title: 'Eliminación solicitada',
    message:
      'Hemos cerrado todas las sesiones de {{email}}, que ya no puede entrar. No queda nada tuyo en este móvil.',
  },
  retained: {
    title: 'Contratos conservados',
    count_one: '{{count}} copia de una cuenta eliminada',
    count_other: '{{count}} copias de cuentas eliminadas',
    explanation:
      'Cuando la otra parte elimina su cuenta, te guardamos una copia del contrato.',
    empty: 'No hay contratos conservados',
    keptUntil:
      'Copia del {{date}}, cuando se eliminó la cuenta de la otra parte. La guardamos hasta el {{expiry}}.',
    total: 'Total del contrato',
    paid: 'Pagado',
    unpaid: 'Sin pagar',
    parties: 'Partes del contrato',
    milestones: 'Hitos y pagos',
    budgets: 'Presupuestos aprobados',
    budget: 'Presupuesto v{{version}}',
    changeOrder: 'Modificación {{version}}',
    approvedOn: 'Aprobado el {{date}}',
    recorded: 'anotado por la empresa',
    record: 'Copia del contrato',
    subtotal: 'Base imponible',
    vat: 'IVA',
    terms: 'Condiciones',
  },
};
