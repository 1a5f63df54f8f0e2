import type { PageBox } from '@contracts/documentWorker/pdfToolOperations';

import type { PdfiumDocument } from './PdfiumDocument';

/** PDFium converts to whole device pixels, so a large device gives precise fractions. */
const DEVICE_SIZE = 100_000;

export interface Word {
  text: string;
  box: PageBox;
  isFirstInLine: boolean;
}

export function uniteBoxes(first: PageBox, second: PageBox): PageBox {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(first.x + first.width, second.x + second.width) - x,
    height: Math.max(first.y + first.height, second.y + second.height) - y,
  };
}

function getCharacterBox(
  document: PdfiumDocument,
  page: number,
  textPage: number,
  index: number,
): PageBox {
  const { library } = document;
  return document.withMemory(32, pointer => {
    library.FPDFText_GetCharBox(textPage, index, pointer, pointer + 8, pointer + 16, pointer + 24);
    const [left, right, bottom, top] = [0, 8, 16, 24].map(offset =>
      library.pdfium.getValue(pointer + offset, 'double'),
    );
    const convertPoint = (x = 0, y = 0): PageBox => {
      library.FPDF_PageToDevice(
        page,
        0,
        0,
        DEVICE_SIZE,
        DEVICE_SIZE,
        0,
        x,
        y,
        pointer,
        pointer + 4,
      );
      const readFraction = (offset: number) =>
        library.pdfium.getValue(pointer + offset, 'i32') / DEVICE_SIZE;
      return { x: readFraction(0), y: readFraction(4), width: 0, height: 0 };
    };
    return uniteBoxes(convertPoint(left, top), convertPoint(right, bottom));
  });
}

/** The words of a page's text layer, in reading order. */
export function readWords(document: PdfiumDocument, pageIndex: number): Word[] {
  const { library } = document;
  return document.withTextPage(pageIndex, (textPage, page) => {
    const words: Word[] = [];
    let separator = '\n';
    for (let index = 0; index < library.FPDFText_CountChars(textPage); index++) {
      const character = String.fromCodePoint(library.FPDFText_GetUnicode(textPage, index));
      if (/[\s\p{Cc}]/u.test(character)) {
        separator += character;
        continue;
      }
      const box = getCharacterBox(document, page, textPage, index);
      const word = words[words.length - 1];
      if (word && separator === '') {
        word.text += character;
        word.box = uniteBoxes(word.box, box);
      } else {
        words.push({ text: character, box, isFirstInLine: separator.includes('\n') });
      }
      separator = '';
    }
    return words;
  });
}
