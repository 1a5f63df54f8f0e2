import type { Content } from './layoutContent';

export const PRINT_COLORS = {
  accent: '#14573F',
  accentTint: '#E9F3EE',
  text: '#1C211F',
  textSecondary: '#545B57',
  paper: '#FFFFFF',
  rule: '#C5CCC8',
  warning: '#8A4B08',
  warningTint: '#FDF3E0',
} as const;

/** In points. */
export const A4_SIZE = { width: 595.28, height: 841.89 } as const;
export const PAGE_MARGIN = 42;

export interface PageFooter {
  notice: string;
  /** Holds the placeholders `{page}` and `{pageCount}`. */
  pageLabel: string;
}

export function formatPageLabel(template: string, page: number, pageCount: number): string {
  return template.replace('{page}', String(page)).replace('{pageCount}', String(pageCount));
}

export interface Enclosure {
  path: string;
  /** Printed above each of its pages. */
  label: string;
}

export interface DocumentLayout {
  /** Stored in the file's metadata. */
  title: string;
  /** BCP 47 tag. */
  language: string;
  content: Content;
  pageOrientation?: 'portrait' | 'landscape';
  footer: PageFooter;
  /** PDFs appended after the content, scaled to fit between their label and the footer. */
  enclosures?: Enclosure[];
}
