/** Colours drawn over photos and into saved images. They do not follow the theme. */
export const imageColors = {
  black: '#000000',
  white: '#FFFFFF',
  stampPanel: 'rgba(0, 0, 0, 0.72)',
  accent: '#F2B632',
  guideLine: 'rgba(255, 255, 255, 0.5)',
  dimmed: 'rgba(0, 0, 0, 0.55)',
  control: 'rgba(255, 255, 255, 0.14)',
} as const;

export const markupColors = {
  red: '#E5261B',
  yellow: '#FFD21F',
  blue: '#1769E0',
  white: imageColors.white,
  black: imageColors.black,
} as const;

export type MarkupColorName = keyof typeof markupColors;
