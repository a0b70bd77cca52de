import type { media as english } from '../en/media';

export const media: typeof english = {
  takePhoto: 'Hacer foto',
  recordVideo: 'Grabar vídeo',
  gallery: 'Galería',
  chooseFromGallery: 'Elegir de la galería',
  viewPhoto: 'Ver foto',
  removePhoto: 'Quitar foto',
  item: {
    photo: 'Foto {{number}} de {{count}}',
    video: 'Vídeo {{number}} de {{count}}',
  },
  remove: {
    photo: 'Quitar foto {{number}}',
    video: 'Quitar vídeo {{number}}',
  },
  camera: {
    denied: {
      title: 'Plomada no puede usar la cámara',
      message:
        'No has permitido el acceso a la cámara. Elige de tu galería, o vuelve a abrir la cámara y permítelo.',
    },
    blocked: {
      title: 'La cámara está desactivada para Plomada',
      message:
        'Elige de tu galería, o permite la cámara en los ajustes del teléfono.',
    },
    unavailable: {
      title: 'No hay ninguna cámara disponible',
      message: 'Puedes elegir de tu galería.',
    },
    openSettings: 'Abrir ajustes',
  },
  errors: {
    limitReached_one: 'Aquí solo cabe uno. Quítalo para añadir otro.',
    limitReached_other:
      'El límite es de {{count}} fotos o vídeos. Quita uno para añadir otro.',
    videoTooLong:
      'Un vídeo puede durar hasta {{limit}} segundos. Recórtalo en tu galería y añádelo de nuevo.',
    videoRequired: 'Elige un vídeo, no una foto.',
    unreadable: 'No hemos podido leer ese archivo. Elige otro.',
  },
  upload: {
    progress: 'Subiendo {{number}} de {{count}}',
    refused: 'Archivo {{number}} de {{count}}: {{message}}',
    retry: 'Error al subir — reintentar',
  },
  viewer: {
    title: 'Fotos y vídeos',
    position: '{{number}} de {{count}}',
    previous: 'Anterior',
    next: 'Siguiente',
    videoFailed: 'No se ha podido reproducir el vídeo. Comprueba tu conexión.',
  },
};
