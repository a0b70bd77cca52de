import type { companies as english } from '../en/companies';

export const companies: typeof english = {
  title: 'Datos de la empresa',
  subtitle: 'Aparecen en cada presupuesto',
  saved: 'Datos de la empresa guardados',
  sections: {
    money: 'Precios y cobros',
    documents: 'Presupuestos y contratos',
  },
  logo: 'Logotipo',
  name: 'Nombre de la empresa',
  defaultVat: 'IVA por defecto',
  defaultVatHint:
    'Las partidas nuevas de un presupuesto empiezan con este tipo.',
  timeZone: 'Zona horaria',
  timeZoneHint: 'Decide cuándo empieza cada día y cada mes.',
  timeZones: { mainland: 'Península y Baleares', canaries: 'Canarias' },
  details: {
    taxId: { label: 'NIF', placeholder: 'NIF, NIE o CIF' },
    address: {
      label: 'Dirección',
      placeholder: 'Calle, número, código postal y ciudad',
    },
    phone: { label: 'Teléfono', placeholder: '600 00 00 00' },
    iban: { label: 'IBAN', placeholder: 'Donde recibes las transferencias' },
    terms: {
      label: 'Condiciones',
      placeholder: 'Qué se incluye, cómo se acuerdan los extras, tu garantía…',
    },
  },
  standardTerms: {
    use: 'Usar condiciones habituales',
    scope:
      'El precio cubre solo los trabajos y materiales detallados. No incluye licencias ni tasas, salvo que se indiquen.',
    changes:
      'Los trabajos adicionales, incluidos los vicios ocultos que aparezcan en obra, se presupuestan aparte y solo empiezan cuando el cliente los acepta.',
    payment: 'El pago se realiza según los hitos acordados.',
    access:
      'El cliente facilita el acceso, el agua y la electricidad durante la obra.',
    guarantee:
      'Los trabajos tienen la garantía que fija la ley, y los materiales, la de su fabricante.',
  },
  sentBudgetsHint:
    'Los presupuestos ya enviados conservan los datos con los que se enviaron.',
  missing: {
    title: 'Completa tus datos',
    subtitle: 'Solo una vez. Los verá tu cliente.',
    save: 'Guardar y continuar',
  },
};
