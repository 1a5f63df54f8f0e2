import type { Language } from '@/i18n/languages';
import {
  createFieldTable,
  createHeading,
  createParagraph,
  createPhotoGrid,
} from '@/modules/documents/blocks';
import type { ComposedDocument } from '@/modules/documents/composeDocument';
import { createOfficialSignature } from '@/modules/forms/officialDetails';
import { createSectionBlocks } from '@/modules/forms/sectionBlocks';
import type { Profile } from '@/modules/profile';
import type { Content } from '@contracts/documentWorker/layoutContent';

import type { ReportContent } from '../reportContent';
import { TEMPLATES } from '../templates';
import { createEnclosureLabel, createLetter, type Letter, WORDING } from './letter';

/** In points. */
const ADDRESS_INDENT = 28;
const PHOTOS_PER_ROW = 2;

export interface ReportPhoto {
  itemId: string;
  path: string;
  caption: string;
  /** Coordinates and time. */
  detail: string;
}

/** What a report prints besides its own content. */
export interface ReportResources {
  profile: Profile;
  photos: ReportPhoto[];
  drawings: { title: string; blocks: Content }[];
  enclosures: { title: string; path: string }[];
}

function createLetterBlocks(letter: Letter, language: Language): Content {
  const { addressLines, subjectLine, referenceLine, opening, location } = letter;
  return [
    addressLines.length > 0
      ? [
          WORDING.to[language],
          { text: addressLines.join(',\n'), margin: [ADDRESS_INDENT, 0, 0, 6] },
        ]
      : [],
    subjectLine ? createParagraph(subjectLine, { bold: true }) : [],
    referenceLine ? createParagraph(referenceLine) : [],
    opening ? createParagraph(`${WORDING.salutation[language]}\n${opening}`) : [],
    createFieldTable(location, 2),
  ];
}

/** Unbreakable, so that the signature never stands on a page without the closing sentence. */
function createClosingBlock(
  { templateId, language, signature }: ReportContent,
  profile: Profile,
): Content {
  return {
    stack: [
      TEMPLATES[templateId].closing[language],
      createOfficialSignature(profile, language, signature),
    ],
    unbreakable: true,
    margin: [0, 6, 0, 0],
  };
}

function createPhotoBlocks(photos: ReportPhoto[], language: Language): Content {
  if (photos.length === 0) return [];
  const numberedPhotos = photos.map(({ path, caption, detail }, index) => ({
    path,
    detail,
    caption: [`${WORDING.photo[language]} ${index + 1}`, caption].filter(Boolean).join(': '),
  }));
  // The heading moves to the next page together with the first row.
  const firstRow = createPhotoGrid(numberedPhotos.slice(0, PHOTOS_PER_ROW));
  return [
    { stack: [createHeading(WORDING.photos[language]), firstRow], unbreakable: true },
    createPhotoGrid(numberedPhotos.slice(PHOTOS_PER_ROW)),
  ];
}

/** The layout of every template: letter, sections, signature, then drawings and photos. */
export function createReportDocument(
  content: ReportContent,
  resources: ReportResources,
): ComposedDocument {
  const { templateId, language, values } = content;
  const { profile, photos, drawings, enclosures } = resources;
  const template = TEMPLATES[templateId];
  const letter = createLetter(content);
  const context = { values, language, photoItemIds: photos.map(photo => photo.itemId) };
  const drawingName = WORDING[template.drawing ?? 'measurement'][language];

  return {
    language,
    title: template.title[language],
    subtitle: template.provision?.[language],
    dateLine: letter.dateLine,
    pageOrientation: template.isLandscape ? 'landscape' : 'portrait',
    enclosures: enclosures.map(({ path }, index) => ({
      path,
      label: createEnclosureLabel(index, language),
    })),
    content: [
      createLetterBlocks(letter, language),
      ...template.sections.map(section => createSectionBlocks(section, context)),
      enclosures.length > 0
        ? [
            createHeading(WORDING.enclosures[language]),
            { ol: enclosures.map(({ title }) => title) },
          ]
        : [],
      createClosingBlock(content, profile),
      // A new page keeps a drawing together with its heading and figures.
      ...drawings.map(({ title, blocks }): Content => ({
        stack: [createHeading(`${drawingName}: ${title}`), blocks],
        pageBreak: 'before',
      })),
      createPhotoBlocks(photos, language),
    ],
  };
}
