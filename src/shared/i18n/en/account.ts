export const account = {
  sections: {
    account: 'Account',
    preferences: 'Preferences',
    data: 'Your data',
  },
  roles: {
    contractor: 'Contractor',
    client: 'Client',
    operator: 'Marketplace operator',
  },
  profile: {
    title: 'Your profile',
    name: 'Name',
    phone: 'Phone',
    saved: 'Profile saved',
  },
  company: {
    title: 'Company profile',
    caption: 'Name, tax ID, logo and default VAT',
  },
  notifications: {
    title: 'Notifications',
    caption: 'Choose what you hear about',
  },
  email: {
    title: 'E-mail address',
    change: 'Change your e-mail address',
    current: 'It is now {{email}}',
    new: 'New e-mail address',
    hint: 'You will sign in with this address from now on.',
    submit: 'Change address',
  },
  confirmation: {
    notice: 'Confirm your e-mail address to get budget and payment e-mails.',
    unconfirmed: 'Unconfirmed e-mail address',
    title: 'Confirm your e-mail address',
    sentTo: 'We sent a 6-digit code to {{email}}',
    wrongAddress: 'Wrong address?',
    submit: 'Confirm address',
    confirmed: 'E-mail address confirmed',
  },
  password: {
    change: 'Change password',
    signsOut: 'Your other phones will be signed out.',
    current: 'Current password',
    submit: 'Save password',
    changed: 'Password changed',
  },
  preferences: {
    language: 'Language',
    theme: 'Theme',
    system: 'Same as the phone',
    light: 'Light',
    dark: 'Dark',
    current: 'Now: {{value}}',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your data stays in your account, and is removed from this phone.',
    unsentTitle_one: '{{count}} change has not been sent',
    unsentTitle_other: '{{count}} changes have not been sent',
    unsentMessage_one:
      'It is only on this phone. If you sign out now, it will be lost.',
    unsentMessage_other:
      'They are only on this phone. If you sign out now, they will be lost.',
    discard: 'Discard and sign out',
    stay: 'Stay signed in',
  },
  export: {
    title: 'Export my data',
    caption: 'Your records and photos in a ZIP file',
    preparing: 'Preparing your file…',
    failed: 'We could not prepare your file. Try again.',
  },
  deletion: {
    title: 'Delete my account and data',
    header: 'Delete account',
    warning:
      'This cannot be undone. You are signed out everywhere at once, and unsent changes are lost.',
    scope: {
      contractor:
        'We erase your company with its clients, projects, budgets, money entries, reports, messages and photos. Your clients lose access, and their direct debits are cancelled.',
      client:
        'We erase your details and your messages, and cancel your direct debits. Your contractor keeps their own budgets and accounts. Anything that you owe is still due.',
      operator:
        'We erase your name, e-mail address and phone. The catalogues and courses that you loaded stay in the marketplace.',
    },
    erasedBy: 'Erased by {{date}}',
    erasedByCaption: 'After that, your e-mail address can register again.',
    kept_one: '{{count}} contract is kept for {{years}} years',
    kept_other: '{{count}} contracts are kept for {{years}} years',
    keptCaption:
      'With approvals and payments, as the law requires. Only the other party has access.',
    noneKept: 'No contract is kept',
    noneKeptCaption: 'You have none that the law requires us to keep.',
    exportFirst: 'Before you go',
    confirmTitle: 'Delete your account?',
    confirmMessage:
      'The account of {{email}} and its data will be erased for good.',
    confirm: 'Delete for good',
    keep: 'Keep my account',
  },
  receipt: {
    title: 'Deletion requested',
    message:
      '{{email}} is signed out everywhere and can no longer sign in. Nothing of yours is left on this phone.',
  },
  retained: {
    title: 'Retained contracts',
    count_one: '{{count}} record from a deleted account',
    count_other: '{{count}} records from deleted accounts',
    explanation:
      'When the other party deletes their account, we keep a record of your contract for you.',
    empty: 'No retained contracts',
    keptUntil:
      'A record taken on {{date}}, when the other party’s account was deleted. We keep it until {{expiry}}.',
    total: 'Contract total',
    paid: 'Paid',
    unpaid: 'Unpaid',
    parties: 'Parties',
    milestones: 'Milestones and payments',
    budgets: 'Approved budgets',
    budget: 'Budget v{{version}}',
    changeOrder: 'Change order {{version}}',
    approvedOn: 'Approved on {{date}}',
    recorded: 'recorded by the contractor',
    record: 'Contract record',
    subtotal: 'Subtotal',
    vat: 'VAT',
    terms: 'Terms',
  },
};
