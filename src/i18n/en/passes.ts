export const passes = {
  title: 'Passes',
  subtitle: 'Prepaid. Never renews by itself.',
  hint: 'Crop survey, review and ansh runs',
  kinds: {
    survey: {
      title: 'Survey pass',
      description: 'Fill and lock many gatas on the crop survey portal in one run.',
    },
    reviewer: {
      title: 'Reviewer pass',
      description: 'Go through AgriStack reviews and approvals one after another.',
    },
    ansh: {
      title: 'Ansh pass',
      description: 'Enter the holders’ shares for many gatas in one run.',
    },
  },
  pro: {
    title: 'Sihadda Pro',
    hint: 'Backup, unlimited sharing, no daily limits',
    benefits: 'What Pro adds',
    noSlotMessage: 'Remove one of your other phones to use Pro on this one.',
    showPhones: 'See my phones',
  },
  period: {
    paid: 'Active · {{timeLeft}}',
    trial: 'Trial active · {{timeLeft}}',
    daysLeft_one: '{{count}} day left',
    daysLeft_other: '{{count}} days left',
    hoursLeft_one: '{{count}} hour left',
    hoursLeft_other: '{{count}} hours left',
    until: 'Until {{time}}',
    employeeCode: 'Employee code {{code}}',
    ended: 'Ended on {{time}}',
  },
  employeeCode: {
    label: 'Employee code',
    hint: 'As the portal shows it after you log in.',
    invalid: 'Type your employee code first.',
    confirmTitle: 'Is {{code}} your employee code?',
    confirmMessage: 'The pass will work only with this code. It cannot be changed after you pay.',
    confirm: 'Yes, continue',
  },
  trial: {
    start: 'Start trial',
    hint: 'Free for 1 day from the moment you tap.',
    started: 'Your trial has started',
  },
  plan: {
    buy_one: 'Buy {{count}} day',
    buy_other: 'Buy {{count}} days',
    extend_one: 'Add {{count}} day',
    extend_other: 'Add {{count}} days',
    noPrice: 'No price',
  },
  granted: 'Your purchase is active',
  signInHint: 'Sign in first, so that what you buy stays with you on a new phone.',
  offline: {
    title: 'No connection',
    message: 'Buying and starting a trial need the internet. What you already have stays active.',
  },
  pending: {
    title: 'Payment pending',
    message: 'Your days start once the store receives the payment. Do not pay again.',
  },
  unconfirmed: {
    title: 'Paid, but not active yet',
    message: 'The app will finish this purchase as soon as it can. Do not pay again.',
  },
  terms: 'You pay once, through your app store. Buying again adds days to the time you have left.',
  restore: {
    action: 'Restore purchases',
    upToDate: 'Your purchases are up to date',
  },
  errors: {
    storeUnavailable:
      'The app store cannot be reached. Check the signal and that you are signed in to the store.',
    paymentFailed: 'The payment did not go through. Try again, or use another way to pay.',
    paymentPending: 'Your days start once the store receives the payment.',
    productAlreadyOwned: 'An earlier purchase of this is unfinished. Tap Restore purchases.',
    purchaseUnconfirmed: 'Your payment is safe. The purchase will finish when the server answers.',
    receiptInvalid: 'The store did not confirm this purchase. If you paid, ask it for a refund.',
    receiptOfOtherAccount: 'This was bought for another account. Sign in with that one.',
    receiptRevoked: 'This purchase was cancelled or refunded.',
    trialUsed: 'The trial of this pass has already been started.',
  },
} as const;
