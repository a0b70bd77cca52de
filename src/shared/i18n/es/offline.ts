import type { offline as english } from '../en/offline';

export const offline: typeof english = {
  title: 'Cambios por enviar',
  explanation:
    'Estos cambios están a salvo en este móvil. Se envían en orden en cuanto haya conexión.',
  uploadFailed: 'Error al subir: reinténtalo',
  banner: {
    offline: 'Sin conexión · datos guardados',
    offlineWithWrites_one: 'Sin conexión · {{count}} cambio por enviar',
    offlineWithWrites_other: 'Sin conexión · {{count}} cambios por enviar',
    sending_one: 'Enviando {{count}} cambio…',
    sending_other: 'Enviando {{count}} cambios…',
    failed_one: 'No se ha podido enviar {{count}} cambio',
    failed_other: 'No se han podido enviar {{count}} cambios',
  },
  empty: {
    title: 'Todo está enviado',
    message:
      'Sin cobertura puedes presupuestar, anotar gastos, publicar partes y escribir mensajes. Esperarán aquí.',
  },
  topics: {
    budgets: 'Presupuesto',
    clients: 'Cliente',
    estimates: 'Plantilla',
    lessonProgress: 'Lección',
    messages: 'Mensaje',
    moneyEntries: 'Apunte',
    projects: 'Obra',
    reports: 'Parte',
  },
  operations: {
    create: '{{subject}}',
    update: '{{subject}} (cambio)',
    delete: '{{subject}} (borrado)',
  },
  discard: {
    label: 'Descartar',
    title: '¿Descartar este cambio?',
    unsent: 'Se borrará de este móvil y no se enviará.',
    attempted:
      'Se borrará de este móvil. Si ya llegó al servidor, volverá a aparecer.',
    dependants_one: 'También se descartará {{count}} cambio que depende de él.',
    dependants_other:
      'También se descartarán {{count}} cambios que dependen de él.',
  },
};
