import sax from 'sax';

import { createDamagedFileError } from './errors';

const CHUNK_LENGTH = 256 * 1024;
const CDATA_OR_BARE_AMPERSAND = /<!\[CDATA\[[^]*?(?:\]\]>|$)|&(?!#?\w+;)/g;

// By default the parser rejects a comment or an attribute longer than 64 KB.
Object.assign(sax, { MAX_BUFFER_LENGTH: Infinity });

export type ProgressReporter = (fraction: number) => Promise<void>;

export interface XmlElement {
  localName: string;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  /** The element's own text, without its children's. */
  text: string;
}

/** Receives each complete element that has the local name of its key. */
export type ElementHandlers = Record<string, (element: XmlElement) => void>;

/** Follows `path` down through child elements, whatever their namespace prefix. */
export function listChildren(parent: XmlElement, ...path: string[]): XmlElement[] {
  return path.reduce(
    (elements, localName) =>
      elements.flatMap(({ children }) => children.filter(child => child.localName === localName)),
    [parent],
  );
}

/** Empty when no element lies at `path`. */
export function findText(parent: XmlElement, ...path: string[]): string {
  return listChildren(parent, ...path)[0]?.text.trim() ?? '';
}

/** A bare "&" in a name is common in hand-edited files, and is the only fault that is tolerated. */
function escapeBareAmpersands(xml: string): string {
  return xml.replace(CDATA_OR_BARE_AMPERSAND, match => (match === '&' ? '&amp;' : match));
}

/**
 * Parses `xml` in chunks. A handled element is not added to its parent, so that the whole document
 * is never in memory.
 */
export async function streamXml(
  xml: string,
  handlers: ElementHandlers,
  reportProgress: ProgressReporter,
): Promise<void> {
  const handlersByName = new Map(Object.entries(handlers));
  const openElements: XmlElement[] = [];
  const parser = sax.parser(true, { position: false });
  parser.onerror = error => {
    throw createDamagedFileError(error);
  };
  parser.onopentag = tag => {
    const { name, attributes } = tag as sax.Tag;
    const localName = name.slice(name.indexOf(':') + 1);
    openElements.push({ localName, attributes, children: [], text: '' });
  };
  parser.ontext = parser.oncdata = text => {
    const element = openElements[openElements.length - 1];
    if (element) element.text += text;
  };
  parser.onclosetag = () => {
    const element = openElements.pop();
    if (!element) return;
    const handleElement = handlersByName.get(element.localName);
    if (handleElement) handleElement(element);
    else openElements[openElements.length - 1]?.children.push(element);
  };

  const escapedXml = escapeBareAmpersands(xml);
  for (let offset = 0; offset < escapedXml.length; offset += CHUNK_LENGTH) {
    await reportProgress(offset / escapedXml.length);
    parser.write(escapedXml.slice(offset, offset + CHUNK_LENGTH));
  }
  parser.close();
}
