export const more = {
  tools: 'Tools',
  business: 'Your business',
  estimates: {
    title: 'Estimates',
    caption: 'Quote a usual job from its area',
  },
  training: {
    title: 'Training',
    caption: 'Short courses on materials',
  },
  company: {
    title: 'Company profile',
    caption: 'Logo, tax ID, IBAN and terms',
  },
  settings: {
    title: 'Settings',
    caption: 'Account, language and notifications',
  },
};
