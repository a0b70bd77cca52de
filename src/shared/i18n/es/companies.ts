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
  sentBudgetsHint:
    'Los presupuestos ya enviados conservan los datos con los que se enviaron.',
  missing: {
    title: 'Completa los datos de tu empresa',
    subtitle: 'Tu cliente los verá. Solo los escribes una vez.',
    save: 'Guardar y continuar',
  },
};
