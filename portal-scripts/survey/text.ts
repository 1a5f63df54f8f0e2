import { MAX_TEXT_LENGTH } from '@contracts/survey/limits';

import { isVisible, normalizeText } from '../runtime/dom';

const NON_TEXT_SELECTOR = 'script, style, noscript, template, option, select, textarea, svg';

export function clipText(text: string | null): string {
  return normalizeText(text).slice(0, MAX_TEXT_LENGTH);
}

/** An element with `display: contents` has no box, yet its children have. */
export function isRendered(element: Element): boolean {
  return isVisible(element) || getComputedStyle(element).display === 'contents';
}

/** The visible text nodes under `root`, without the elements that match `excludedSelector`. */
export function listTextNodes(root: Element, excludedSelector?: string): Text[] {
  return Array.from(root.childNodes).flatMap(node => {
    if (node instanceof Text) return node.data.trim() ? [node] : [];
    const isIncluded =
      node instanceof Element &&
      !node.matches(NON_TEXT_SELECTOR) &&
      !(excludedSelector && node.matches(excludedSelector)) &&
      isRendered(node);
    return isIncluded ? listTextNodes(node, excludedSelector) : [];
  });
}

export function readText(root: Element, excludedSelector?: string): string {
  return clipText(
    listTextNodes(root, excludedSelector)
      .map(node => node.data)
      .join(' '),
  );
}

/** Removes the marks around a label: a colon, a required star or a sort arrow. */
export function trimLabel(text: string): string {
  return clipText(text).replace(/^[\s*:|,(-]+|[\s*:|,(▲▼↑↓-]+$/g, '');
}
