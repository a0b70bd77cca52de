export const clients = {
  count_one: '{{count}} client',
  count_other: '{{count}} clients',
  new: 'New client',
  edit: 'Edit client',
  choose: 'Choose a client',
  search: 'Search name, phone or e-mail',
  saved: 'Client saved',
  call: 'Call',
  sendEmail: 'Send an e-mail',
  invite: 'Invite',
  noProjects:
    'Create a project for this client, then invite them to follow it.',
  empty: {
    title: 'No clients yet',
    message: 'A name and a phone number are all you need to start quoting.',
    action: 'Add your first client',
  },
  form: {
    name: 'Name',
    phone: 'Phone',
    phoneHint: 'Outside Spain, start with + and the country code.',
    email: 'E-mail',
    save: 'Save client',
  },
};
