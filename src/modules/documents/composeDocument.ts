import { documents as english } from '@/i18n/en/documents';
import { documents as hindi } from '@/i18n/hi/documents';
import type { Language } from '@/i18n/languages';
import type { DocumentWorker, JobOptions } from '@/ports/documents';
import type { PdfOutput } from '@contracts/documentWorker/files';
import {
  A4_SIZE,
  type Enclosure,
  PAGE_MARGIN,
  type PageFooter,
  PRINT_COLORS,
} from '@contracts/documentWorker/layout';
import type { Content } from '@contracts/documentWorker/layoutContent';

export interface ComposedDocument {
  language: Language;
  title: string;
  subtitle?: string;
  /** Printed at the top right, usually the date. */
  dateLine?: string;
  content: Content;
  pageOrientation?: 'portrait' | 'landscape';
  enclosures?: Enclosure[];
}

const FOOTERS: Record<Language, PageFooter> = { en: english.footer, hi: hindi.footer };

function createTitleBlock({
  title,
  subtitle,
  dateLine,
  pageOrientation,
}: ComposedDocument): Content {
  const pageWidth = pageOrientation === 'landscape' ? A4_SIZE.height : A4_SIZE.width;
  const ruleWidth = pageWidth - 2 * PAGE_MARGIN;
  return [
    {
      columnGap: 16,
      columns: [
        { text: title, font: 'Heading', fontSize: 21, lineHeight: 0.8, color: PRINT_COLORS.accent },
        {
          text: dateLine ?? '',
          width: 'auto',
          color: PRINT_COLORS.textSecondary,
          margin: [0, 9, 0, 0],
        },
      ],
    },
    subtitle ? { text: subtitle, fontSize: 11.5, color: PRINT_COLORS.textSecondary } : [],
    {
      svg: `<svg width="${ruleWidth}" height="1.5"><rect width="100%" height="100%" fill="${PRINT_COLORS.accent}"/></svg>`,
      margin: [0, 5, 0, 10],
    },
  ];
}

/** Lays out an A4 PDF with a title block, and the unofficial label and number on every page. */
export function composeDocument(
  worker: DocumentWorker,
  document: ComposedDocument,
  options?: JobOptions,
): Promise<PdfOutput> {
  const { language, title, content, pageOrientation, enclosures } = document;
  return worker.run(
    'lay-out',
    {
      language,
      title,
      pageOrientation,
      enclosures,
      footer: FOOTERS[language],
      content: [createTitleBlock(document), content],
    },
    options,
  );
}

/** Loads the page and fonts ahead of a likely `composeDocument`, which reports any failure itself. */
export function warmUpComposer(worker: DocumentWorker): void {
  const document: ComposedDocument = { language: 'hi', title: FOOTERS.hi.notice, content: [] };
  composeDocument(worker, document, { isBackground: true }).catch(() => undefined);
}
