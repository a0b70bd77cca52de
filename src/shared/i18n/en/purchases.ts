export const purchases = {
  title: 'Purchase list',
  remaining: 'Left to buy, excl. VAT',
  progress_one: '{{purchasedCount}} of {{count}} product purchased',
  progress_other: '{{purchasedCount}} of {{count}} products purchased',
  sku: 'Ref. {{sku}}',
  purchased: 'Purchased',
  complete: 'All purchased',
  unavailable: 'No longer sold',
  markPurchased: 'Mark as purchased',
  shareOrder: 'Share the order for {{supplierName}}',
  shareList: 'Share the list',
  recorded: 'Expense recorded in Money',
  empty: {
    title: 'Nothing to buy yet',
    message:
      'Once a budget is approved, its marketplace products appear here, grouped by supplier.',
    action: 'Back to the project',
  },
  form: {
    products: 'What you bought',
    chooseProduct: 'Choose at least one product.',
    amount: 'Amount paid, with VAT',
    amountHint: 'Change it to match your receipt.',
    vat: 'VAT included',
    date: 'Date',
    save: 'Record expense',
  },
  text: {
    heading: 'Order from {{companyName}} for {{projectName}}',
    address: 'Delivery address: {{address}}',
    conditions: 'Conditions: {{conditions}}',
  },
};
