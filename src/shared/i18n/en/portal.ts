export const portal = {
  greeting: 'Hello, {{name}}',
  add: 'Add a project',
  contact: 'Call your contractor',
  companyAndEnd: '{{company}} · ends {{date}}',
  paid: 'Paid',
  outstanding: 'Still to pay',
  waiting: 'Waiting for you',
  sent: 'Sent {{day}}',
  review: {
    budget: 'Review budget v{{version}}',
    change_order: 'Review change order {{version}}',
  },
  empty: {
    title: 'Follow your works from here',
    message:
      'Ask your contractor for an invite code to see the budget, photos and payments.',
    action: 'Enter invite code',
  },
};
