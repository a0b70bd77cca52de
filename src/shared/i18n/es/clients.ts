import type { clients as english } from '../en/clients';

export const clients: typeof english = {
  count_one: '{{count}} cliente',
  count_other: '{{count}} clientes',
  new: 'Nuevo cliente',
  edit: 'Editar cliente',
  choose: 'Elige un cliente',
  search: 'Buscar nombre, teléfono o correo',
  saved: 'Cliente guardado',
  call: 'Llamar',
  sendEmail: 'Enviar un correo',
  invite: 'Invitar',
  noProjects: 'Crea una obra para este cliente e invítale a seguirla.',
  empty: {
    title: 'Aún no tienes clientes',
    message: 'Basta un nombre y un teléfono para empezar a presupuestar.',
    action: 'Añade tu primer cliente',
  },
  form: {
    name: 'Nombre',
    phone: 'Teléfono',
    phoneHint: 'Fuera de España, empieza por + y el prefijo del país.',
    email: 'Correo',
    save: 'Guardar cliente',
  },
};
