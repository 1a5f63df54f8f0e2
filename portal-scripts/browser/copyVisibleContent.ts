const OMITTED_SELECTOR = [
  'script, style, noscript, svg, nav, button, table.keyboard1',
  'input:is([type=password], [type=hidden], [type=submit], [type=button], [type=file])',
].join(',');
const KEPT_TAG_PATTERN =
  /^(table|thead|tbody|tfoot|tr|td|th|caption|h[1-6]|p|ul|ol|li|br|hr|sub|sup)$/;
const KEPT_ATTRIBUTES = ['colspan', 'rowspan'];
/** A struck-through name in a record has meaning, so the decoration is kept. */
const KEPT_STYLES = ['text-align', 'font-weight', 'text-decoration-line'];

function copyPicture(source: HTMLImageElement | HTMLCanvasElement): Node | null {
  const canvas = document.createElement('canvas');
  const isImage = source instanceof HTMLImageElement;
  canvas.width = isImage ? source.naturalWidth : source.width;
  canvas.height = isImage ? source.naturalHeight : source.height;
  try {
    canvas.getContext('2d')?.drawImage(source, 0, 0);
    const src = canvas.toDataURL();
    return Object.assign(document.createElement('img'), { src, width: source.clientWidth });
  } catch {
    // A picture from another origin cannot be read.
    return null;
  }
}

function readFieldText(field: HTMLInputElement | HTMLSelectElement | HTMLTextAreaElement): string {
  if (field instanceof HTMLSelectElement) return field.selectedOptions[0]?.text ?? '';
  if (field instanceof HTMLInputElement && ['radio', 'checkbox'].includes(field.type)) {
    return field.checked ? '[x]' : '[ ]';
  }
  return field.value;
}

/** Copies what is displayed as plain structure: scrolling areas unfold, and fields become text. */
export function copyVisibleContent(node: Node): Node | null {
  if (node.nodeType === Node.TEXT_NODE) return document.createTextNode(node.textContent ?? '');
  if (node.nodeType !== Node.ELEMENT_NODE) return null;
  const element = node as HTMLElement;
  const style = getComputedStyle(element);
  const isHidden = style.display === 'none' || style.visibility === 'hidden';
  if (isHidden || element.matches(OMITTED_SELECTOR)) return null;

  if (element.matches('input, select, textarea')) {
    return document.createTextNode(` ${readFieldText(element as HTMLInputElement)} `);
  }
  if (element instanceof HTMLImageElement || element instanceof HTMLCanvasElement) {
    return copyPicture(element);
  }
  if (element instanceof HTMLIFrameElement) {
    return element.contentDocument && copyVisibleContent(element.contentDocument.body);
  }

  const plainTagName = style.display.startsWith('inline') ? 'span' : 'div';
  const copy = document.createElement(
    KEPT_TAG_PATTERN.test(element.localName) ? element.localName : plainTagName,
  );
  for (const name of KEPT_ATTRIBUTES) {
    const value = element.getAttribute(name);
    if (value) copy.setAttribute(name, value);
  }
  for (const name of KEPT_STYLES) copy.style.setProperty(name, style.getPropertyValue(name));
  copy.append(...Array.from(element.childNodes).flatMap(child => copyVisibleContent(child) ?? []));
  return copy;
}
