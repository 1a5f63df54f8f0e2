/** Drawn over imagery, so they are the same in both themes. */
export const mapColors = {
  labelBackground: 'rgba(20, 26, 23, 0.88)',
  labelText: '#FFFFFF',
  captionBackground: 'rgba(20, 26, 23, 0.7)',
  /** Keeps a light line visible on light ground. */
  casing: 'rgba(20, 26, 23, 0.45)',
  crosshair: '#1C211F',
  halo: '#FFFFFF',
  userPosition: '#1A73E8',
  sheetBackdrop: '#FFFFFF',
  gataBox: '#C62828',
  controlPoint: '#C62828',
} as const;
