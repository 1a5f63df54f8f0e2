export const partition = {} as const;
