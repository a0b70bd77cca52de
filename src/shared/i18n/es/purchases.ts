import type { purchases as english } from '../en/purchases';

export const purchases: typeof english = {
  title: 'Lista de compra',
  remaining: 'Por comprar, sin IVA',
  progress_one: '{{purchasedCount}} de {{count}} producto comprado',
  progress_other: '{{purchasedCount}} de {{count}} productos comprados',
  sku: 'Ref. {{sku}}',
  purchased: 'Comprado',
  complete: 'Todo comprado',
  unavailable: 'Descatalogado',
  markPurchased: 'Marcar como comprado',
  shareOrder: 'Compartir el pedido de {{supplierName}}',
  shareList: 'Compartir la lista',
  recorded: 'Gasto anotado en la obra',
  empty: {
    title: 'Aún no hay nada que comprar',
    message:
      'Cuando se apruebe un presupuesto, sus productos del catálogo aparecerán aquí, por proveedor.',
    action: 'Volver a la obra',
  },
  form: {
    products: 'Qué has comprado',
    chooseProduct: 'Elige al menos un producto.',
    amount: 'Importe pagado, con IVA',
    amountHint: 'Cámbialo para que coincida con tu tique.',
    vat: 'IVA incluido',
    date: 'Fecha',
    save: 'Anotar el gasto',
  },
  text: {
    heading: 'Pedido de {{companyName}} para {{projectName}}',
    address: 'Dirección de entrega: {{address}}',
    conditions: 'Condiciones: {{conditions}}',
  },
};
