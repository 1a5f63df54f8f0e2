export const backup = { title: 'Backup and restore' } as const;
