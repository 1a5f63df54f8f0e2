export const pdfTools = {} as const;
