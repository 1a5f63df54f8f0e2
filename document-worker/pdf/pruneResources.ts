import {
  decodePDFRawStream,
  PDFArray,
  PDFContentStream,
  PDFDict,
  type PDFDocument,
  PDFName,
  type PDFObject,
  PDFRawStream,
  PDFStream,
} from '@cantoo/pdf-lib';

const NAME_TOKEN = /\/([^\0\t\n\f\r ()<>[\]{}/%]+)/g;
const PRUNED_CATEGORIES = ['XObject', 'Font', 'Pattern', 'Shading', 'ExtGState', 'Properties'];

/** Returns the decoded bytes of a content stream, or of each stream in an array. */
export function readContents(contents: PDFObject | undefined): Uint8Array[] {
  if (contents instanceof PDFArray) {
    return contents.asArray().flatMap((_, index) => readContents(contents.lookup(index)));
  }
  if (contents instanceof PDFRawStream) return [decodePDFRawStream(contents).decode()];
  return contents instanceof PDFContentStream ? [contents.getUnencodedContents()] : [];
}

function findNames(contents: PDFObject | undefined): PDFName[] {
  return readContents(contents).flatMap(bytes => {
    // The "latin1" decoder is really Windows-1252. This one keeps each byte in the low 8 bits.
    const text = new TextDecoder('x-user-defined').decode(bytes);
    const tokens = new Set(Array.from(text.matchAll(NAME_TOKEN), ([, token = '']) => token));
    return [...tokens].map(token =>
      PDFName.of(
        Array.from(token, character => String.fromCharCode(character.charCodeAt(0) & 0xff)).join(
          '',
        ),
      ),
    );
  });
}

function getUsedResources(resources: PDFDict, contents: PDFObject | undefined): PDFDict {
  const usedNames = new Set(findNames(contents));
  const xObjects = resources.lookup(PDFName.XObject);
  // A form without resources of its own uses these. The loop also visits the names that it adds.
  for (const name of usedNames) {
    const xObject = xObjects instanceof PDFDict ? xObjects.lookup(name) : undefined;
    if (xObject instanceof PDFStream && xObject.dict.has(PDFName.of('BBox'))) {
      if (!xObject.dict.has(PDFName.Resources))
        findNames(xObject).forEach(inner => usedNames.add(inner));
    }
  }
  const usedResources = resources.clone();
  for (const category of PRUNED_CATEGORIES.map(name => PDFName.of(name))) {
    const dictionary = resources.lookup(category);
    if (!(dictionary instanceof PDFDict)) continue;
    const usedEntries = dictionary.entries().filter(([name]) => usedNames.has(name));
    usedResources.set(
      category,
      PDFDict.fromMapWithContext(new Map(usedEntries), resources.context),
    );
  }
  return usedResources;
}

/**
 * Leaves each page, form and pattern with only the resources that it draws. Many writers give all
 * pages one resource dictionary, through which a copied page would carry every page's images.
 */
export function pruneResources(pdf: PDFDocument): void {
  for (const { node } of pdf.getPages()) {
    const resources = node.Resources();
    if (resources) node.set(PDFName.Resources, getUsedResources(resources, node.Contents()));
  }
  for (const [, object] of pdf.context.enumerateIndirectObjects()) {
    if (!(object instanceof PDFStream)) continue;
    const resources = object.dict.lookup(PDFName.Resources);
    if (resources instanceof PDFDict) {
      object.dict.set(PDFName.Resources, getUsedResources(resources, object));
    }
  }
}
