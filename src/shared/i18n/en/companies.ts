export const companies = {
  title: 'Company profile',
  subtitle: 'Shown on every budget',
  saved: 'Company profile saved',
  sections: {
    money: 'Prices and payments',
    documents: 'Budgets and contracts',
  },
  logo: 'Logo',
  name: 'Company name',
  defaultVat: 'Default VAT',
  defaultVatHint: 'New budget lines start with this rate.',
  timeZone: 'Time zone',
  timeZoneHint: 'It decides where each day and month begins.',
  timeZones: { mainland: 'Mainland Spain', canaries: 'Canary Islands' },
  details: {
    taxId: { label: 'Tax ID', placeholder: 'NIF, NIE or CIF' },
    address: {
      label: 'Address',
      placeholder: 'Street, number, postcode and town',
    },
    phone: { label: 'Phone', placeholder: '600 00 00 00' },
    iban: { label: 'IBAN', placeholder: 'Where clients send transfers' },
    terms: {
      label: 'Terms',
      placeholder: 'What is included, how extras are agreed, your guarantee…',
    },
  },
  standardTerms: {
    use: 'Start from standard terms',
    scope:
      'The price covers only the work and materials listed. Permits and fees are not included unless listed.',
    changes:
      'Extra work, including hidden defects found on site, is quoted separately and starts only once you approve it.',
    payment: 'Payment follows the agreed milestones.',
    access: 'You provide access, water and electricity during the work.',
    guarantee:
      'The work carries the guarantee that the law sets, and materials carry that of their manufacturer.',
  },
  sentBudgetsHint:
    'Budgets that you already sent keep the details they were sent with.',
  missing: {
    title: 'Complete your company details',
    subtitle: 'Your client will see them. You only enter them once.',
    save: 'Save and continue',
  },
};
