import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  unread: 'Sin leer',
  unreadCount_one: '{{count}} sin leer',
  unreadCount_other: '{{count}} sin leer',
  openWithUnread_one: 'Actividad, {{count}} sin leer',
  openWithUnread_other: 'Actividad, {{count}} sin leer',
  allRead: 'Estás al día',
  markAllRead: 'Marcar todo como leído',
  older: 'Ver actividad anterior',
  empty: {
    title: 'Aún no hay novedades',
    contractor:
      'Cuando un cliente responda a un presupuesto, apruebe un pago o te escriba, lo verás aquí.',
    client:
      'Aquí verás los nuevos presupuestos, partes, solicitudes de pago y mensajes.',
  },
  categories: {
    message: { title: 'Mensajes', caption: 'Mensajes nuevos en una obra' },
    report: { title: 'Partes', caption: 'Avance y fotos de la obra' },
    budget: { title: 'Presupuestos', caption: 'También las modificaciones' },
    payment: { title: 'Pagos', caption: 'Hitos y domiciliaciones' },
    project: { title: 'Invitaciones', caption: 'Un cliente se une a una obra' },
  },
  settings: {
    open: 'Ajustes de notificaciones',
    title: 'Notificaciones',
    push: 'En tu móvil',
    pushNote:
      'Llegan mientras Plomada está en marcha. En Actividad siempre aparece todo.',
    blocked:
      'Tu móvil bloquea las notificaciones de Plomada. Abre sus ajustes para permitirlas.',
    email: 'Por correo',
    emailSwitch: '{{category}} por correo',
    emailNote: 'Se envían a {{email}}, también con la app cerrada.',
    unconfirmed: 'Confirma {{email}} en Ajustes para recibir estos correos.',
  },
};
