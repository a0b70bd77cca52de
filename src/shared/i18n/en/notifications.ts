export const notifications = {
  unread: 'Unread',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  openWithUnread_one: 'Activity, {{count}} unread',
  openWithUnread_other: 'Activity, {{count}} unread',
  allRead: 'You are up to date',
  markAllRead: 'Mark all as read',
  older: 'Show earlier activity',
  empty: {
    title: 'Nothing has happened yet',
    contractor:
      'When a client answers a budget, approves a payment or writes to you, it shows here.',
    client:
      'New budgets, progress reports, payment requests and messages show here.',
  },
  categories: {
    message: { title: 'Messages', caption: 'New messages in a project' },
    report: { title: 'Reports', caption: 'Progress and photos of the work' },
    budget: { title: 'Budgets', caption: 'Budgets and change orders' },
    payment: { title: 'Payments', caption: 'Milestones and direct debits' },
    project: { title: 'Invites', caption: 'A client joins a project' },
  },
  settings: {
    open: 'Notification settings',
    title: 'Notifications',
    push: 'On your phone',
    pushNote:
      'These arrive while Plomada is running. Activity always lists everything.',
    blocked:
      'Your phone blocks notifications from Plomada. Open its settings to allow them.',
    email: 'By e-mail',
    emailSwitch: '{{category}} by e-mail',
    emailNote: 'Sent to {{email}}, also when the app is closed.',
    unconfirmed: 'Confirm {{email}} in Settings to get these e-mails.',
  },
};
