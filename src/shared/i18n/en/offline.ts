export const offline = {
  title: 'Waiting to be sent',
  explanation:
    'These changes are safe on this phone. They are sent in order as soon as there is a connection.',
  uploadFailed: 'Upload failed — retry',
  banner: {
    offline: 'Offline · showing saved data',
    offlineWithWrites_one: 'Offline · {{count}} change will be sent later',
    offlineWithWrites_other: 'Offline · {{count}} changes will be sent later',
    sending_one: 'Sending {{count}} change…',
    sending_other: 'Sending {{count}} changes…',
    failed_one: '{{count}} change could not be sent',
    failed_other: '{{count}} changes could not be sent',
  },
  empty: {
    title: 'Everything is sent',
    message:
      'With no signal you can still quote, log expenses, post reports and write messages. They wait here.',
  },
  topics: {
    budgets: 'Budget',
    clients: 'Client',
    estimates: 'Estimate',
    lessonProgress: 'Lesson',
    messages: 'Message',
    moneyEntries: 'Money entry',
    projects: 'Project',
    reports: 'Report',
  },
  operations: {
    create: '{{subject}}',
    update: '{{subject}} (edit)',
    delete: '{{subject}} (deletion)',
  },
  discard: {
    label: 'Discard',
    title: 'Discard this change?',
    unsent: 'It will be removed from this phone and never sent.',
    attempted:
      'It will be removed from this phone. If it already reached the server, it will appear again.',
    dependants_one:
      '{{count}} other change needs it and will be discarded too.',
    dependants_other:
      '{{count}} other changes need it and will be discarded too.',
  },
};
