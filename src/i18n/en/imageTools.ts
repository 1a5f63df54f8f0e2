export const imageTools = {} as const;
