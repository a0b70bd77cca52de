import type { projects as english } from '../en/projects';

export const projects: typeof english = {
  count_one: '{{count}} obra',
  count_other: '{{count}} obras',
  new: 'Nueva obra',
  edit: 'Editar obra',
  choose: 'Elige una obra',
  noneToChoose: 'Aún no hay ninguna obra que elegir.',
  search: 'Buscar nombre, cliente o dirección',
  saved: 'Obra guardada',
  budget: 'Presupuesto',
  margin: 'Margen',
  progress: 'Avance',
  statusFilter: 'Estado',
  allStatuses: 'Todas',
  status: {
    draft: 'Borrador',
    quoted: 'Presupuestada',
    in_progress: 'En curso',
    finished: 'Terminada',
    cancelled: 'Cancelada',
  },
  tabs: {
    budget: 'Presupuesto',
    reports: 'Partes',
    money: 'Caja',
    contract: 'Contrato',
    milestones: 'Pagos',
    messages: 'Chat',
  },
  empty: {
    title: 'Aún no hay obras',
    message:
      'Añade un cliente y una dirección, y envía el presupuesto antes de salir de la obra.',
    action: 'Crear una obra',
  },
  form: {
    name: 'Nombre de la obra',
    namePlaceholder: 'Baño principal',
    address: 'Dirección',
    addressPlaceholder: 'Calle, número y localidad',
    client: 'Cliente',
    clientRequired: 'Elige un cliente o añade uno nuevo.',
    startDate: 'Fecha de inicio',
    plannedEndDate: 'Fin previsto',
    endBeforeStart: 'La fecha de fin no puede ser anterior a la de inicio.',
    create: 'Crear obra',
  },
  invite: {
    title: 'Invitar al cliente',
    explanation:
      'Con un código, tu cliente ve el presupuesto, los partes y los pagos de esta obra, y nunca tus costes ni tu margen. Cada persona necesita su propio código.',
    create: 'Crear código de invitación',
    validity: 'De un solo uso, hasta el {{date}}',
    shareText:
      'Sigue {{projectName}} en Plomada.\n\n1. Descarga la app: {{downloadUrl}}\n2. Escribe este código de invitación: {{code}}\n\nSi ya tienes la app: plomada://invite/{{code}}',
  },
  members: {
    title: 'Quién tiene acceso',
    remove: 'Quitar acceso',
    removeLabel: 'Quitar el acceso a {{name}}',
    removeTitle: '¿Quitar el acceso a {{name}}?',
    removeMessage:
      'Dejará de ver esta obra. Se anulan su domiciliación y los códigos de invitación sin usar.',
    removed: 'Acceso retirado',
  },
  actions: {
    keepOpen: 'Mantener abierta',
    finish: {
      label: 'Marcar como terminada',
      question: '¿Está terminada la obra?',
      message: 'Podrás seguir cobrando y anotando gastos, o reabrirla.',
      done: 'Obra terminada',
    },
    cancel: {
      label: 'Cancelar obra',
      question: '¿Cancelar esta obra?',
      message:
        'Se anulan las solicitudes de pago abiertas y deja de contar en el margen del negocio. Podrás reabrirla.',
      done: 'Obra cancelada',
    },
    reopen: {
      label: 'Reabrir obra',
      done: 'Obra reabierta',
    },
  },
};
