// A boundary stone where three fields meet, on Android's 108-unit adaptive icon canvas. Launchers
// show the central 72 units at most.
export interface Shape {
  path: string;
  fill?: string;
  stroke?: { color: string; width: number };
}

const GREEN = '#14573F';
const GOLD = '#F2B632';
const SAND = '#F5F1E8';
const WHITE = '#FFFFFF';

export const BACKGROUND_SHAPES: Shape[] = [{ path: 'M0,0 H108 V108 H0 Z', fill: GREEN }];

// One parcel in isometric view, divided by three boundaries that meet under the stone.
const PARCEL_PATH = 'M54,46 L84,62 L54,78 L24,62 Z';
const STONE_PATH = 'M54,30 L61,33.7 L62.5,59 L54,63.5 L45.5,59 L47,33.7 Z';

export const EMBLEM_SHAPES: Shape[] = [
  { path: 'M24,62 L54,78 L84,62 V65.5 L54,81.5 L24,65.5 Z', fill: '#0B3827' },
  { path: PARCEL_PATH, fill: '#74CFA4' },
  { path: 'M54,60 L37.1,55 L24,62 L40.9,71 Z', fill: '#2F8F65' },
  { path: 'M54,60 L37.1,55 L54,46 L84,62 L72.8,68 Z', fill: '#49AD7F' },
  { path: 'M37.6,55.2 L54,60 L41.2,70.7 M54,60 L72.4,67.8', stroke: { color: SAND, width: 1.5 } },
  { path: STONE_PATH, fill: GOLD },
  { path: 'M54,37.4 L61,33.7 L62.5,59 L54,63.5 Z', fill: '#D4931A' },
  { path: 'M54,30 L61,33.7 L54,37.4 L47,33.7 Z', fill: '#FBDC8A' },
  { path: 'M52,33.7 a2,1.1 0 1,0 4,0 a2,1.1 0 1,0 -4,0 Z', fill: GREEN },
];

/** For the themed launcher icon and the status bar, which use only the alpha channel. */
export const MONOCHROME_SHAPES: Shape[] = [
  {
    path: 'M41,53 L25,62 L54,77.5 L83,62 L67,53 M47,66 L41.5,70.5 M63,64.5 L72,67.5',
    stroke: { color: WHITE, width: 3.4 },
  },
  { path: STONE_PATH, fill: WHITE },
];
