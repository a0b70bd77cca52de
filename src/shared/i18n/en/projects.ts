export const projects = {
  count_one: '{{count}} project',
  count_other: '{{count}} projects',
  new: 'New project',
  edit: 'Edit project',
  choose: 'Choose a project',
  noneToChoose: 'There is no project to choose yet.',
  search: 'Search name, client or address',
  saved: 'Project saved',
  budget: 'Budget',
  margin: 'Margin',
  progress: 'Progress',
  statusFilter: 'Status',
  allStatuses: 'All',
  status: {
    draft: 'Draft',
    quoted: 'Quoted',
    in_progress: 'In progress',
    finished: 'Finished',
    cancelled: 'Cancelled',
  },
  tabs: {
    budget: 'Budget',
    reports: 'Reports',
    money: 'Money',
    contract: 'Contract',
    milestones: 'Milestones',
    messages: 'Messages',
  },
  empty: {
    title: 'No projects yet',
    message:
      'Add a client and an address, and send a budget before you leave the site.',
    action: 'Create a project',
  },
  form: {
    name: 'Project name',
    namePlaceholder: 'Main bathroom',
    address: 'Address',
    addressPlaceholder: 'Street, number and town',
    client: 'Client',
    clientRequired: 'Choose a client or add a new one.',
    startDate: 'Start date',
    plannedEndDate: 'Planned end',
    endBeforeStart: 'The end date cannot be before the start date.',
    create: 'Create project',
  },
  invite: {
    title: 'Invite the client',
    explanation:
      'With a code, your client sees this project’s budget, reports and payments, and never your costs or margin. Each person needs a code of their own.',
    create: 'Create invite code',
    validity: 'Works once, until {{date}}',
    shareText:
      'Follow {{projectName}} on Plomada.\n\n1. Get the app: {{downloadUrl}}\n2. Enter this invite code: {{code}}\n\nIf you already have the app: plomada://invite/{{code}}',
  },
  members: {
    title: 'Who has access',
    remove: 'Remove access',
    removeLabel: 'Remove access for {{name}}',
    removeTitle: 'Remove access for {{name}}?',
    removeMessage:
      'They will no longer see this project. Their direct debit mandate and any unused invite codes are cancelled.',
    removed: 'Access removed',
  },
  actions: {
    keepOpen: 'Keep it open',
    finish: {
      label: 'Mark as finished',
      question: 'Is the work finished?',
      message: 'You can still collect payments and log expenses, or reopen it.',
      done: 'Project finished',
    },
    cancel: {
      label: 'Cancel project',
      question: 'Cancel this project?',
      message:
        'Open payment requests are cancelled, and it no longer counts in your business margin. You can reopen it.',
      done: 'Project cancelled',
    },
    reopen: {
      label: 'Reopen project',
      done: 'Project reopened',
    },
  },
};
