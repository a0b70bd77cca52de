export const contracts = {
  agreement: 'Agreement',
  milestone: 'Milestone',
  milestones: 'Milestones',
  payments: 'Payments',
  history: 'History',
  noHistory: 'Requests, approvals and payments will appear here.',
  collected: 'Collected',
  paid: 'Paid',
  ofTotal: 'of {{total}}',
  inCollection: 'In collection',
  outstanding: 'Outstanding',
  leftToPay: 'Left to pay',
  amountLeft: '{{amount}} left',
  fromChangeOrder: 'change order {{number}}',
  inviteClient:
    'Invite {{name}} so that they can see and approve your requests.',
  keep: 'Keep it',
  newChangeOrder: 'New change order',
  newChangeOrderCaption: 'An extra or a deduction',
  projectCancelled:
    'This project is cancelled, so unpaid milestones are no longer owed.',
  paidInFull: {
    title: 'Paid in full',
    caption: 'Nothing is owed on this contract.',
  },
  states: {
    pending: 'Pending',
    requested: 'Requested',
    approved: 'Approved',
    collecting: 'Collecting',
    paid: 'Paid',
    disputed: 'Disputed',
    failed: 'Failed',
  },
  events: {
    request: 'Payment requested',
    cancel_request: 'Request cancelled',
    approve: 'Approved',
    dispute: 'Disputed',
    start_collection: 'Debit sent to the bank',
    confirm_debit: 'Debit confirmed',
    fail_debit: 'Debit failed',
    return_debit: 'Debit returned by the bank',
    record_payment: 'Payment recorded',
    reverse_payment: 'Payment reversed',
    apply_deduction: 'Reduced by a change order',
  },
  guidance: {
    transfer:
      'Approved. Pay by transfer, and your contractor will mark it as paid when it arrives.',
    contractor: {
      pending: 'Request this payment when the work is done.',
      requested:
        'Waiting for your client to approve it. If they pay you directly, record the payment.',
      approved:
        'Your client approved it and has no active direct debit. Record the payment when their transfer arrives.',
      collecting:
        'The debit is with the bank. It will appear in Money once confirmed.',
      paid: 'Paid in full, and counted as income in Money.',
      disputed:
        'Nothing is collected during a dispute. Resolve it with your client, then request it again.',
      failed:
        'The bank refused or returned the debit. Request it again, or record another payment.',
    },
    client: {
      pending:
        'Nothing to do yet. Your contractor will request it when the work is done.',
      requested:
        'Approve it if the work is done, or dispute it and say why. Nothing is collected until you approve.',
      approved:
        'Approved. It will be debited as soon as the bank accepts your direct debit.',
      collecting:
        'The debit is with the bank. We will tell you when it is confirmed.',
      paid: 'Paid in full. Thank you.',
      disputed:
        'Nothing is collected during a dispute. Approve it once you are satisfied.',
      failed:
        'The bank refused or returned the debit. Your contractor can request it again.',
    },
  },
  empty: {
    title: 'No contract yet',
    clientMessage:
      'Once you approve a budget, your contractor can split it into payment milestones.',
    needsBudget:
      'A contract starts from a budget that your client has approved.',
    openBudget: 'Go to the budget',
    readyTitle: 'Protect your payments',
    readyMessage:
      'Split the approved {{total}} into milestones that your client pays as the work advances.',
    create: 'Create contract',
  },
  removed: {
    title: 'This milestone was removed',
    message:
      'The payment plan has changed. Go back to see the current milestones.',
  },
  protections: {
    approval: {
      title: 'Nothing without approval',
      message:
        'No amount is collected until the client approves its milestone.',
    },
    collection: {
      title: 'Paid without chasing',
      message:
        'An approved milestone is due at once, by direct debit if there is one, or else by transfer.',
    },
    changes: {
      title: 'Changes in writing',
      message:
        'The total changes only when the client approves a change order.',
    },
    limits:
      'Plomada records what both of you agree. It holds no money and guarantees neither the work nor its payment.',
  },
  terms: {
    title: 'Contract terms',
    createdOn: 'Created {{date}}',
    approvedOn: 'Approved {{date}}',
    total: 'Contract total, VAT included',
    parties: 'Between {{company}} and {{client}}',
    protection: 'How it protects you both',
    companyTerms: 'Company terms',
    kinds: {
      budget: 'Budget v{{number}}',
      change_order: 'Change order {{number}}',
    },
  },
  plan: {
    newContract: 'New contract',
    edit: 'Edit milestones',
    editCaption: 'Those not yet requested or paid',
    total: 'Budget total {{total}}',
    split: 'Common splits',
    splitRest: 'Split the remaining {{amount}}',
    mode: 'Enter as',
    modes: {
      amounts: 'Amounts',
      percentages: 'Percentages',
    },
    rowTitle: 'Milestone {{number}}',
    title: 'Title',
    titlePlaceholder: 'Tiling complete',
    amount: 'Amount',
    percentage: 'Percentage',
    firstTitle: 'On signing',
    middleTitle: 'Stage {{number}} done',
    lastTitle: 'Handover',
    locked: 'requested or paid',
    add: 'Add milestone',
    remove: 'Remove milestone {{number}}',
    moveUp: 'Move milestone {{number}} up',
    balanced: 'The milestones match the budget total.',
    short: 'The milestones are {{amount}} short of the budget total.',
    over: 'The milestones are {{amount}} over the budget total.',
    applyDeposit: 'Apply the {{amount}} already received',
    applyDepositCaption:
      'It pays the first milestones, and is counted only once.',
    save: 'Save milestones',
    saveContract: 'Save contract',
    saved: 'Milestones saved',
    created: 'Contract created',
  },
  request: {
    send: 'Request',
    sendAgain: 'Request again',
    cancel: 'Cancel request',
    cancelTitle: 'Cancel this request?',
    cancelMessage:
      'The milestone goes back to pending, and your client will have to approve it when you request it again.',
  },
  approval: {
    approve: 'Approve',
    approveAndPay: 'Approve and pay',
    confirmTitle: 'Approve “{{title}}”?',
    confirmMessage:
      '{{company}} will debit {{amount}} from your account ending in {{digits}}.',
    confirm: 'Pay {{amount}}',
    doneWithDebit: 'Approved. It will be debited from your account.',
    doneWithTransfer: 'Approved. You can now pay by transfer.',
  },
  dispute: {
    open: 'Dispute',
    title: 'Dispute this payment',
    reason: 'What is wrong?',
    hint: 'Your contractor will read this. Nothing is collected until you approve.',
    send: 'Send dispute',
    done: 'Dispute sent',
  },
  payment: {
    record: 'Record payment',
    save: 'Save payment',
    amount: 'Amount received',
    amountHint: 'Enter less for a partial payment.',
    date: 'Date',
    method: 'Paid by',
    methods: {
      debit: 'Direct debit',
      transfer: 'Transfer',
      card: 'Card',
      cash: 'Cash',
      other: 'Other',
    },
    reverse: 'Reverse',
    reverseTitle: 'Reverse this payment?',
    reverseMessage: '{{amount}} will be owed again, and taken off your income.',
    reverseConfirm: 'Reverse payment',
    reversed: 'Reversed',
    returned: 'Returned',
    nothingDueTitle: 'Nothing to record',
    nothingDueMessage:
      'There is no balance left that is not already paid or in collection.',
  },
  transfer: {
    title: 'Pay by transfer',
    payee: 'Payee',
    iban: 'IBAN',
    amount: 'Amount',
    reference: 'Reference',
    copy: {
      payee: 'Copy payee',
      iban: 'Copy IBAN',
      amount: 'Copy amount',
      reference: 'Copy reference',
    },
    missingIban: 'Ask {{company}} for their bank details.',
  },
  mandate: {
    label: 'Direct debit mandate',
    title: 'Direct debit',
    setUp: 'Set up direct debit',
    offer: 'No transfers to make',
    account: 'Account ending in {{digits}}',
    assuranceTitle: 'You stay in control',
    assuranceMessage:
      'Only the milestones that you approve are debited. You can cancel at any time.',
    holderName: 'Account holder',
    willCollect:
      'You already approved these, so they will be debited once the bank accepts. If you have paid by transfer, wait until it shows as paid.',
    consent:
      'You authorise {{company}} to debit this account for the milestones of this project that you approve. Plomada keeps only its last four digits.',
    authorise: 'Authorise direct debit',
    sent: 'Sent to your bank',
    refused:
      'The bank refused the account ending in {{digits}}. Try another one.',
    cancel: 'Cancel direct debit',
    cancelTitle: 'Cancel the direct debit?',
    cancelMessage:
      'You will pay by transfer instead. A debit that is already with the bank still goes through.',
    cancelled: 'Direct debit cancelled',
    statuses: {
      none: 'Not set up',
      pending: 'With the bank',
      active: 'Active',
      failed: 'Refused',
      cancelled: 'Cancelled',
    },
  },
};
