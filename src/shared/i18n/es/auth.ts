import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  email: 'Correo',
  emailPlaceholder: 'tu@empresa.com',
  password: 'Contraseña',
  passwordHint: 'Al menos 8 caracteres.',
  signIn: {
    tagline:
      'Presupuesta al momento, informa a tus clientes y conoce lo que deja cada obra.',
    submit: 'Entrar',
    forgotPassword: '¿Has olvidado la contraseña?',
    haveCode: 'Tengo un código de invitación',
    newHere: '¿Primera vez?',
    register: 'Crea una cuenta',
    expired:
      'Tu sesión ha terminado. Vuelve a entrar para seguir; no se ha perdido nada de lo guardado.',
  },
  register: {
    title: 'Crea tu cuenta',
    message: 'Tardarás menos de un minuto.',
    role: 'Soy',
    roles: {
      contractor: 'Profesional de reformas',
      client: 'Cliente',
    },
    name: 'Tu nombre',
    companyName: 'Nombre de la empresa',
    submit: 'Crear cuenta',
    haveAccount: '¿Ya tienes cuenta?',
  },
  invite: {
    title: 'Escribe tu código de invitación',
    message:
      'Tu empresa de reformas te ha enviado 8 letras y números. Con ellos verás tu obra en este móvil.',
    code: 'Código de invitación',
    invitation: '{{companyName}} te invita a seguir {{projectName}}.',
    needsClient:
      'Esta invitación es para una cuenta de cliente. Cierra la sesión para usarla.',
  },
  forgot: {
    title: 'Restablece tu contraseña',
    message: 'Escribe tu correo y te enviaremos un código.',
    submit: 'Enviar código',
  },
  reset: {
    title: 'Revisa tu correo',
    message:
      'Si {{email}} tiene cuenta, recibirá un código de 6 cifras. Dura 15 minutos.',
    code: 'Código',
    newPassword: 'Contraseña nueva',
    submit: 'Guardar y entrar',
    resend: 'Enviar otro código',
    resent: 'Hemos enviado otro código',
  },
};
