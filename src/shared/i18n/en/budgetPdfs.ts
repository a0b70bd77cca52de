export const budgetPdfs = {
  title: 'Export PDF',
  subtitle: 'Ready to send, print or sign',
  language: 'Language',
  linePrices: 'Show line prices',
  pricesShown: 'Every line has its price and amount.',
  pricesHidden: 'Only the total of each chapter appears.',
  share: 'Share PDF',
  preparing: 'Preparing the PDF…',
  waitingForSave:
    'The PDF will be available once your latest changes are sent.',
  failed: 'We could not create the PDF. Try again.',
};
