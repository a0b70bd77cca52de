import type { portal as english } from '../en/portal';

export const portal: typeof english = {
  greeting: 'Hola, {{name}}',
  add: 'Añadir una obra',
  contact: 'Llamar a la empresa',
  companyAndEnd: '{{company}} · termina el {{date}}',
  paid: 'Pagado',
  outstanding: 'Por pagar',
  waiting: 'Esperando tu respuesta',
  sent: 'Enviado {{day}}',
  review: {
    budget: 'Revisa el presupuesto v{{version}}',
    change_order: 'Revisa la modificación {{version}}',
  },
  empty: {
    title: 'Sigue tu reforma desde aquí',
    message:
      'Pide un código de invitación a tu empresa de reformas para ver el presupuesto, las fotos y los pagos.',
    action: 'Escribir código',
  },
};
