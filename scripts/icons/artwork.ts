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

const STONE_PATH = 'M42.5,63 L45.2,37 Q46,29.5 54,29.5 Q62,29.5 62.8,37 L65.5,63 L54,68 Z';
const MARK_PATH = 'M54,39 L59.2,48.5 L48.8,48.5 Z';

export const FIELD_SHAPES: Shape[] = [
  { path: 'M0,0 H108 V108 H0 Z', fill: GREEN },
  { path: 'M0,43 L54,66 L54,108 L0,108 Z', fill: '#1F7A56' },
  { path: 'M108,43 L54,66 L54,108 L108,108 Z', fill: '#37946A' },
  {
    path: 'M0,52 L48,72.4 M0,60 L48,80.4 M0,68 L48,88.4 M0,76 L48,96.4',
    stroke: { color: '#17694B', width: 1.6 },
  },
  {
    path: 'M62,68.5 V108 M70,65 V108 M78,61.6 V108 M86,58.2 V108 M94,54.8 V108',
    stroke: { color: '#2A845C', width: 1.6 },
  },
  { path: 'M0,43 L54,66 L108,43 M54,66 V108', stroke: { color: SAND, width: 2.6 } },
];

export const STONE_SHAPES: Shape[] = [
  { path: STONE_PATH, fill: GOLD },
  { path: 'M54,29.5 Q62,29.5 62.8,37 L65.5,63 L54,68 Z', fill: '#DC9C1C' },
  { path: MARK_PATH, fill: GREEN },
];

function createEmblem(stoneColor: string, boundaryColor: string): Shape[] {
  return [
    {
      path: 'M27,54.5 L37.5,59 M81,54.5 L70.5,59 M54,73 V82',
      stroke: { color: boundaryColor, width: 3.6 },
    },
    { path: `${STONE_PATH} ${MARK_PATH}`, fill: stoneColor },
  ];
}

/** For the themed launcher icon and the status bar, which use only the alpha channel. */
export const MONOCHROME_SHAPES = createEmblem(WHITE, WHITE);

export const SPLASH_SHAPES = [...createEmblem(GOLD, SAND), ...STONE_SHAPES];
