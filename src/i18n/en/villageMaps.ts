export const villageMaps = {} as const;
