import type { contracts as english } from '../en/contracts';

export const contracts: typeof english = {
  agreement: 'Acuerdo',
  milestone: 'Hito',
  milestones: 'Hitos',
  payments: 'Pagos',
  history: 'Historial',
  noHistory: 'Aquí aparecerán las solicitudes, las aprobaciones y los pagos.',
  collected: 'Cobrado',
  paid: 'Pagado',
  ofTotal: 'de {{total}}',
  inCollection: 'En cobro',
  outstanding: 'Pendiente',
  leftToPay: 'Por pagar',
  amountLeft: 'quedan {{amount}}',
  fromChangeOrder: 'modificación {{number}}',
  inviteClient: 'Invita a {{name}} para que vea y apruebe tus solicitudes.',
  keep: 'Mantener',
  newChangeOrder: 'Nueva modificación',
  newChangeOrderCaption: 'Un extra o una deducción',
  projectCancelled:
    'Esta obra está cancelada: los hitos sin pagar ya no se deben.',
  paidInFull: {
    title: 'Todo pagado',
    caption: 'No queda nada pendiente en este contrato.',
  },
  states: {
    pending: 'Pendiente',
    requested: 'Solicitado',
    approved: 'Aprobado',
    collecting: 'En cobro',
    paid: 'Pagado',
    disputed: 'En disputa',
    failed: 'Fallido',
  },
  events: {
    request: 'Pago solicitado',
    cancel_request: 'Solicitud cancelada',
    approve: 'Aprobado',
    dispute: 'Disputado',
    start_collection: 'Adeudo enviado al banco',
    confirm_debit: 'Adeudo confirmado',
    fail_debit: 'Adeudo fallido',
    return_debit: 'Adeudo devuelto por el banco',
    record_payment: 'Pago registrado',
    reverse_payment: 'Pago anulado',
    apply_deduction: 'Reducido por una modificación',
  },
  guidance: {
    transfer:
      'Aprobado. Paga por transferencia y tu contratista lo marcará como pagado cuando llegue.',
    contractor: {
      pending: 'Solicita este pago cuando el trabajo esté hecho.',
      requested:
        'Falta que tu cliente lo apruebe. Si te paga directamente, registra el pago.',
      approved:
        'Tu cliente lo ha aprobado y no tiene una domiciliación activa. Registra el pago cuando llegue su transferencia.',
      collecting:
        'El adeudo está en el banco. Aparecerá en Caja cuando se confirme.',
      paid: 'Pagado por completo y contado como ingreso en Caja.',
      disputed:
        'No se cobra nada durante una disputa. Resuélvela con tu cliente y vuelve a solicitarlo.',
      failed:
        'El banco ha rechazado o devuelto el adeudo. Vuelve a solicitarlo o registra otro pago.',
    },
    client: {
      pending:
        'Aún no tienes que hacer nada. Tu contratista lo solicitará cuando el trabajo esté hecho.',
      requested:
        'Apruébalo si el trabajo está hecho, o dispútalo y explica por qué. No se cobra nada hasta que lo apruebes.',
      approved:
        'Aprobado. Se cargará en cuanto el banco acepte tu domiciliación.',
      collecting:
        'El adeudo está en el banco. Te avisaremos cuando se confirme.',
      paid: 'Pagado por completo. Gracias.',
      disputed:
        'No se cobra nada durante una disputa. Apruébalo cuando estés conforme.',
      failed:
        'El banco ha rechazado o devuelto el adeudo. Tu contratista puede volver a solicitarlo.',
    },
  },
  empty: {
    title: 'Aún no hay contrato',
    clientMessage:
      'Cuando apruebes un presupuesto, tu contratista podrá dividirlo en hitos de pago.',
    needsBudget: 'El contrato parte de un presupuesto aprobado por tu cliente.',
    openBudget: 'Ir al presupuesto',
    readyTitle: 'Protege tus cobros',
    readyMessage:
      'Divide los {{total}} aprobados en hitos que tu cliente paga según avanza la obra.',
    create: 'Crear contrato',
  },
  removed: {
    title: 'Este hito se ha eliminado',
    message:
      'El plan de pagos ha cambiado. Vuelve atrás para ver los hitos actuales.',
  },
  protections: {
    approval: {
      title: 'Nada sin aprobación',
      message:
        'No se cobra ningún importe hasta que el cliente aprueba su hito.',
    },
    collection: {
      title: 'Cobros sin perseguir a nadie',
      message:
        'Un hito aprobado se paga de inmediato, por domiciliación si la hay o por transferencia.',
    },
    changes: {
      title: 'Cambios por escrito',
      message:
        'El total solo cambia cuando el cliente aprueba una modificación.',
    },
    limits:
      'Plomada registra lo que acordáis. No retiene dinero ni garantiza la obra o su pago.',
  },
  terms: {
    title: 'Condiciones del contrato',
    createdOn: 'Creado el {{date}}',
    approvedOn: 'Aprobado el {{date}}',
    total: 'Total del contrato, IVA incluido',
    parties: 'Entre {{company}} y {{client}}',
    protection: 'Cómo os protege a ambos',
    companyTerms: 'Condiciones de la empresa',
    kinds: {
      budget: 'Presupuesto v{{number}}',
      change_order: 'Modificación {{number}}',
    },
  },
  plan: {
    newContract: 'Nuevo contrato',
    edit: 'Editar hitos',
    editCaption: 'Los que aún no se han solicitado ni pagado',
    total: 'Total del presupuesto {{total}}',
    split: 'Repartos habituales',
    splitRest: 'Repartir los {{amount}} restantes',
    mode: 'Indicar en',
    modes: {
      amounts: 'Importes',
      percentages: 'Porcentajes',
    },
    rowTitle: 'Hito {{number}}',
    title: 'Título',
    titlePlaceholder: 'Fin del alicatado',
    amount: 'Importe',
    percentage: 'Porcentaje',
    firstTitle: 'A la firma',
    middleTitle: 'Fin de la fase {{number}}',
    lastTitle: 'Entrega',
    locked: 'solicitado o pagado',
    add: 'Añadir hito',
    remove: 'Quitar el hito {{number}}',
    moveUp: 'Subir el hito {{number}}',
    balanced: 'Los hitos coinciden con el total.',
    short: 'A los hitos les faltan {{amount}} para llegar al total.',
    over: 'Los hitos superan el total en {{amount}}.',
    applyDeposit: 'Aplicar los {{amount}} ya cobrados',
    applyDepositCaption:
      'Se descuentan de los primeros hitos y se cuentan una sola vez.',
    save: 'Guardar hitos',
    saveContract: 'Guardar contrato',
    saved: 'Hitos guardados',
    created: 'Contrato creado',
  },
  request: {
    send: 'Solicitar',
    sendAgain: 'Volver a solicitar',
    cancel: 'Cancelar solicitud',
    cancelTitle: '¿Cancelar esta solicitud?',
    cancelMessage:
      'El hito vuelve a quedar pendiente y tu cliente tendrá que aprobarlo cuando lo solicites de nuevo.',
  },
  approval: {
    approve: 'Aprobar',
    approveAndPay: 'Aprobar y pagar',
    confirmTitle: '¿Aprobar «{{title}}»?',
    confirmMessage:
      '{{company}} cargará {{amount}} en tu cuenta terminada en {{digits}}.',
    confirm: 'Pagar {{amount}}',
    doneWithDebit: 'Aprobado. Se cargará en tu cuenta.',
    doneWithTransfer: 'Aprobado. Ya puedes pagar por transferencia.',
  },
  dispute: {
    open: 'Disputar',
    title: 'Disputar este pago',
    reason: '¿Qué falla?',
    hint: 'Tu contratista lo leerá. No se cobra nada hasta que lo apruebes.',
    send: 'Enviar disputa',
    done: 'Disputa enviada',
  },
  payment: {
    record: 'Registrar pago',
    save: 'Guardar pago',
    amount: 'Importe recibido',
    amountHint: 'Indica menos si es un pago parcial.',
    date: 'Fecha',
    method: 'Forma de pago',
    methods: {
      debit: 'Domiciliación',
      transfer: 'Transferencia',
      card: 'Tarjeta',
      cash: 'Efectivo',
      other: 'Otra',
    },
    reverse: 'Anular',
    reverseTitle: '¿Anular este pago?',
    reverseMessage:
      'Los {{amount}} volverán a deberse y se restarán de tus ingresos.',
    reverseConfirm: 'Anular pago',
    reversed: 'Anulado',
    returned: 'Devuelto',
    nothingDueTitle: 'Nada que registrar',
    nothingDueMessage:
      'No queda ningún saldo que no esté ya pagado o en cobro.',
  },
  transfer: {
    title: 'Paga por transferencia',
    payee: 'Beneficiario',
    iban: 'IBAN',
    amount: 'Importe',
    reference: 'Concepto',
    copy: {
      payee: 'Copiar beneficiario',
      iban: 'Copiar IBAN',
      amount: 'Copiar importe',
      reference: 'Copiar concepto',
    },
    missingIban: 'Pide a {{company}} sus datos bancarios.',
  },
  mandate: {
    label: 'Domiciliación',
    title: 'Domiciliación',
    setUp: 'Domiciliar los pagos',
    offer: 'Sin hacer transferencias',
    account: 'Cuenta terminada en {{digits}}',
    assuranceTitle: 'Tú tienes el control',
    assuranceMessage:
      'Solo se cargan los hitos que tú apruebes. Puedes cancelar cuando quieras.',
    holderName: 'Titular de la cuenta',
    willCollect:
      'Ya has aprobado estos hitos, así que se cargarán cuando el banco acepte. Si has pagado por transferencia, espera a que figure como pagado.',
    consent:
      'Autorizas a {{company}} a cargar en esta cuenta los hitos de esta obra que tú apruebes. Plomada solo guarda sus cuatro últimas cifras.',
    authorise: 'Autorizar domiciliación',
    sent: 'Enviado a tu banco',
    refused:
      'El banco ha rechazado la cuenta terminada en {{digits}}. Prueba con otra.',
    cancel: 'Cancelar domiciliación',
    cancelTitle: '¿Cancelar la domiciliación?',
    cancelMessage:
      'Pasarás a pagar por transferencia. Un adeudo que ya esté en el banco seguirá su curso.',
    cancelled: 'Domiciliación cancelada',
    statuses: {
      none: 'Sin domiciliar',
      pending: 'En trámite',
      active: 'Activa',
      failed: 'Rechazada',
      cancelled: 'Cancelada',
    },
  },
};
