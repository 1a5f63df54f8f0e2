export const account = {
  title: 'Account',
  signedOutHint: 'Sign in for sharing, backup and passes',
  tiers: {
    free: 'Free',
    pro: 'Pro',
  },
  gate: {
    title: 'Sign in first',
    reason:
      'An account is needed only for sharing, backup, Pro and passes. Everything else works without one.',
    unavailable: 'Not available here',
  },
  signIn: {
    title: 'Sign in',
    intro: 'We will email you a code. There is no password.',
    email: 'Email address',
    emailInvalid: 'Type a full email address.',
    sendCode: 'Send code',
    codeSent: 'Type the code sent to {{email}}. It is valid for {{minutes}} minutes.',
    code: '6-digit code',
    verify: 'Confirm',
    resend: 'Send a new code',
    changeEmail: 'Use another address',
    done: 'Signed in',
  },
  name: {
    prompt: 'Add your name',
    title: 'Your name',
    label: 'The name that colleagues see',
  },
  colleagueCode: {
    title: 'Your colleague code',
    hint: 'Give it to a colleague who wants to send you a work file.',
  },
  devices: {
    title: 'Phones',
    current: 'This phone',
    lastSeen: 'Last used {{time}}',
    remove: 'Remove {{name}}',
    removeMessage: 'That phone will be signed out. The files on it are not deleted.',
    confirmRemove: 'Remove',
    limitTitle: 'Pro works on {{limit}} phones',
    limitMessage: 'Remove one of the Pro phones below to use Pro on this one.',
  },
  signOut: {
    title: 'Sign out?',
    message: 'Your files stay on this phone.',
    confirm: 'Sign out',
  },
  deleteAccount: {
    title: 'Delete your account?',
    message:
      'Your backups, shares, Pro and passes are deleted for good, with no refund. Your files stay on this phone.',
    confirm: 'Delete account',
  },
  errors: {
    backendNotConfigured:
      'This edition of the app has no accounts. Every tool on the phone still works.',
    timeout: 'The server did not answer in time. Check the signal and try again.',
    serverUnavailable: 'The server cannot be reached just now. Try again shortly.',
    invalidRequest: 'The server did not accept this. Update the app and try again.',
    signInRequired: 'You have been signed out. Sign in again.',
    deviceRemoved: 'This phone was removed from your account. Sign in again.',
    tooManyRequests: 'Too many tries. Try again in {{minutes}} minutes.',
    codeIncorrect: 'That code is not right. Check the newest email.',
    codeExpired: 'That code can no longer be used. Ask for a new one.',
  },
} as const;
