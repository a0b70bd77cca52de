import type { messages as english } from '../en/messages';

export const messages: typeof english = {
  field: 'Mensaje',
  placeholder: 'Escribe un mensaje',
  send: 'Enviar',
  you: 'Tú',
  status: { sent: 'Enviado', read: 'Leído' },
  readBy: 'Leído por {{names}}',
  older: 'Ver mensajes anteriores',
  olderFailed: 'No se cargaron los anteriores. Reintentar',
  latest: 'Ir al último mensaje',
  noClient: 'Invita a tu cliente para que pueda leer y responder.',
  partial: 'Los mensajes anteriores aparecerán cuando se carguen.',
  empty: {
    title: 'Aún no hay mensajes',
    contractor:
      'Consulta un acabado o concierta una visita. Lo acordado queda aquí, con la obra.',
    client:
      'Pregunta lo que quieras a tu empresa de reformas. Sus respuestas quedan aquí, con la obra.',
  },
  discard: {
    action: 'Descartar',
    title: '¿Descartar este mensaje?',
    message: 'No se ha enviado, y su texto se perderá.',
  },
};
