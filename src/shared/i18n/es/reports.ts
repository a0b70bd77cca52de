import type { reports as english } from '../en/reports';

export const reports: typeof english = {
  new: 'Nuevo parte',
  edit: 'Editar parte',
  progress: 'Avance: {{percent}}',
  actions: 'Acciones del parte del {{date}}',
  empty: {
    title: 'Aún no hay partes',
    contractor:
      'Con unas fotos y una línea de texto, tu cliente ve cómo va la obra.',
    client:
      'Las fotos y novedades de la obra aparecen aquí en cuanto tu contratista las publica.',
  },
  form: {
    project: 'Obra',
    projectRequired: 'Elige una obra.',
    text: '¿Qué se ha hecho?',
    textPlaceholder: 'Las paredes están alicatadas. Mañana rejuntamos.',
    contentRequired: 'Escribe unas palabras o añade una foto.',
    percentComplete: 'Porcentaje completado',
    percentInvalid: 'Escribe un número entero de 0 a 100.',
    decrease: 'Menos avance',
    increase: 'Más avance',
    media: 'Fotos y vídeos · {{count}} de {{limit}}',
    clientNotified: '{{name}} ve este parte en cuanto se publica.',
    clientNotInvited:
      '{{name}} verá este parte cuando entre con tu invitación.',
    alreadySent:
      'Este parte se ha enviado mientras lo editabas. Copia tus cambios en un parte nuevo.',
    publish: 'Publicar parte',
  },
  deletion: {
    action: 'Eliminar parte',
    title: '¿Eliminar este parte?',
    message:
      'Tu cliente dejará de verlo, y sus fotos y vídeos se borran para siempre.',
    unsentMessage:
      'No se ha enviado, así que se perderán su texto, sus fotos y sus vídeos.',
    done: 'Parte eliminado',
  },
};
