export const backup = {
  title: 'Backup and restore',
  signInReason: 'Sign in to back up your work, or to bring it back from your old phone.',
  privacy:
    'Files are encrypted on this phone before they are sent. Our server keeps the key, so signing in is enough to restore them. Settings, your PIN, drafts and offline maps are not backed up.',
  run: {
    never: 'This phone is not backed up',
    last: 'Last backup',
    message:
      'Work files, photos, PDFs, measurements, notes and reminders. Only what is new gets sent.',
    start: 'Back up now',
    running: 'Backing up',
    runningMessage:
      'You can keep working in the app. If it stops, it continues from here next time.',
    stop: 'Stop',
    failed: 'The backup did not finish',
  },
  automatic: {
    title: 'Automatic backup',
    off: { label: 'Off', description: 'Only when you press “Back up now”' },
    wifi: { label: 'On Wi-Fi only', description: 'Once a day, while the app is open' },
    anyNetwork: {
      label: 'On Wi-Fi or mobile data',
      description: 'Once a day, while the app is open. Uses your data pack',
    },
  },
  otherOwner: {
    notice:
      'The work on this phone belongs to {{ownerEmail}}. Nothing goes to this account until you agree.',
    title: 'Back up to a different account?',
    question:
      'This phone was used with {{ownerEmail}}. All the work on it will be copied to {{email}}.',
    confirm: 'Back up to this account',
  },
  pro: {
    freeTitle: 'Backup is part of Pro',
    freeMessage:
      'Pro keeps up to 25 GB of your work safe online. Without it, you can save a free copy as ZIP files.',
    endedTitle: 'Your Pro has ended',
    endedMessage: 'New work is no longer backed up. You can still restore your saved backups.',
    export: 'Make a free copy',
    noSlotMessage: 'You can restore here. To back up from this phone, remove another one.',
    showPhones: 'Show my phones',
  },
  snapshots: {
    title: 'Saved backups',
    empty:
      'This account has no backup yet. If your old phone had one, sign in with the email that you used there.',
    delete: 'Delete backup',
    deleteTitle: 'Delete this backup?',
    deleteMessage:
      'The backup of {{deviceName}} from {{date}} is deleted for good. The files on your phones stay. Its space is freed within an hour or two.',
  },
  usage: {
    used: '{{used}} of {{quota}} used',
    retention:
      'The last {{keptCount}} backups of each phone are kept. A file that is in several counts once.',
  },
  restore: {
    start: 'Restore to this phone',
    description: 'Adds to what is here. Newer work is never overwritten.',
    running: 'Restoring your work',
    runningMessage: 'Keep the app open. If you cancel, nothing changes.',
    done: 'Your work is restored',
    failed: 'Nothing was restored',
  },
  errors: {
    quotaFull:
      'Your 25 GB of backup space is full. Delete old backups, or files that you no longer need, then back up again.',
    backupNeedsPro: 'Backup needs Pro on this phone. You can still restore your saved backups.',
    backupNeedsWifi: 'The phone left Wi-Fi. The backup will continue on Wi-Fi.',
    backupDataChanged: 'A file changed during the backup. Try again: what was sent is kept.',
    backupDamaged:
      'A part of this backup is missing or damaged. Try again, or choose another backup.',
    snapshotNotFound: 'This backup is no longer on the server. Start again.',
    snapshotIncomplete: 'Some files did not reach the server. Try again: what was sent is kept.',
  },
} as const;
