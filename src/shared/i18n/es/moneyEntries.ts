import type { moneyEntries as english } from '../en/moneyEntries';

export const moneyEntries: typeof english = {
  income: 'Ingresos',
  expenses: 'Gastos',
  projectMargin: 'Margen de la obra',
  excludingVat: '{{amount}} sin IVA',
  openTotalsHint: 'Abre los movimientos y las obras de este periodo',
  filter: 'Tipo de movimiento',
  byCategory: 'Gasto por categoría',
  refund: 'Devolución',
  hasReceipt: 'Tiene justificante',
  cancelledProject: 'Obra cancelada',
  partialList:
    'Estos movimientos están pendientes de envío. El resto y los totales aparecerán cuando se carguen.',
  add: { income: 'Añadir ingreso', expense: 'Añadir gasto' },
  edit: { income: 'Editar ingreso', expense: 'Editar gasto' },
  added: {
    income: 'Ingreso añadido a {{project}}',
    expense: 'Gasto añadido a {{project}}',
  },
  saved: 'Movimiento guardado',
  delete: 'Eliminar movimiento',
  deleted: 'Movimiento eliminado',
  deletion: {
    title: '¿Eliminar este movimiento?',
    message: 'Saldrá de tus totales y se eliminará también su justificante.',
  },
  categories: {
    materials: 'Materiales',
    labour: 'Mano de obra',
    subcontract: 'Subcontrata',
    other: 'Otros',
    client_payment: 'Pago del cliente',
  },
  empty: {
    all: 'Aún no hay ingresos ni gastos',
    income: 'Aún no hay ingresos',
    expense: 'Aún no hay gastos',
    message: 'Anota cada cobro y cada tique para ver lo que deja esta obra.',
  },
  plan: {
    title: 'Gastado del coste previsto, sin IVA',
    spent: '{{actual}} gastados',
    spentOfPlanned: '{{actual}} de {{planned}}',
    overrun: '{{amount}} de más',
    forecast: 'Beneficio previsto',
    noForecast_one:
      'Sin beneficio previsto: {{count}} línea del presupuesto no tiene coste.',
    noForecast_other:
      'Sin beneficio previsto: {{count}} líneas del presupuesto no tienen coste.',
  },
  form: {
    amount: 'Importe, IVA incluido',
    project: 'Obra',
    projectRequired: 'Elige una obra.',
    category: 'Categoría',
    vat: 'IVA',
    customVat: 'Cuota exacta',
    vatAmount: 'Cuota de IVA',
    vatBreakdown: 'Base {{base}} + IVA {{vat}}',
    vatAboveAmount: 'El IVA no puede superar el importe.',
    note: 'Nota',
    notePlaceholder: { income: 'Señal', expense: 'Cemento cola y lechada' },
    date: 'Fecha',
    receipt: 'Justificante',
    isRefund: 'Es una devolución',
    refundHint: {
      income: 'Dinero que has devuelto. Resta de los ingresos.',
      expense: 'Dinero que te han devuelto. Resta de los gastos.',
    },
    recordPayment: 'Registrar pago',
    underContract: {
      title: 'Esta obra tiene contrato',
      message:
        'Registra el pago en su hito. Aparecerá aquí como ingreso, contado una sola vez.',
    },
  },
};
