import type { more as english } from '../en/more';

export const more: typeof english = {
  tools: 'Herramientas',
  business: 'Tu negocio',
  estimates: {
    title: 'Plantillas',
    caption: 'Presupuesta un trabajo habitual por m²',
  },
  training: {
    title: 'Formación',
    caption: 'Cursos breves sobre materiales',
  },
  company: {
    title: 'Datos de la empresa',
    caption: 'Logo, NIF, IBAN y condiciones',
  },
  settings: {
    title: 'Ajustes',
    caption: 'Cuenta, idioma y notificaciones',
  },
};
