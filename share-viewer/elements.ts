/** Strings become text nodes, so shared content is never parsed as markup. */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string | null)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children.filter(child => child !== null));
  return element;
}

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const ICON_PATHS = {
  lock: 'M5 11h14v10H5zM8 11V7a4 4 0 0 1 8 0v4M12 15v2',
  clock: 'M12 3a9 9 0 1 0 0 18a9 9 0 0 0 0-18M12 7v5l3 2',
  alert: 'M12 3a9 9 0 1 0 0 18a9 9 0 0 0 0-18M12 8v5M12 16v.1',
  download: 'M12 4v11M7 10l5 5l5-5M5 20h14',
};
const ICON_ATTRIBUTES = {
  viewBox: '0 0 24 24',
  width: '32',
  height: '32',
  fill: 'none',
  stroke: 'currentColor',
  'stroke-width': '2',
  'stroke-linecap': 'round',
  'stroke-linejoin': 'round',
  'aria-hidden': 'true',
};

export type IconName = keyof typeof ICON_PATHS;

export function createIcon(name: IconName): SVGElement {
  const icon = document.createElementNS(SVG_NAMESPACE, 'svg');
  Object.entries(ICON_ATTRIBUTES).forEach(([key, value]) => icon.setAttribute(key, value));
  icon
    .appendChild(document.createElementNS(SVG_NAMESPACE, 'path'))
    .setAttribute('d', ICON_PATHS[name]);
  return icon;
}
