import type { pdfTools as english } from '../en/pdfTools';
import type { Translation } from '../types';

export const pdfTools: Translation<typeof english> = {};
