import type { budgetPdfs as english } from '../en/budgetPdfs';

export const budgetPdfs: typeof english = {
  title: 'Exportar PDF',
  subtitle: 'Listo para enviar, imprimir o firmar',
  language: 'Idioma',
  linePrices: 'Mostrar precios por partida',
  pricesShown: 'Cada partida lleva su precio y su importe.',
  pricesHidden: 'Solo aparece el total de cada capítulo.',
  share: 'Compartir PDF',
  preparing: 'Preparando el PDF…',
  waitingForSave:
    'El PDF estará disponible cuando se envíen tus últimos cambios.',
  failed: 'No hemos podido crear el PDF. Inténtalo de nuevo.',
};
