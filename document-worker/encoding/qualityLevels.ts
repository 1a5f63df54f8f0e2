export interface QualityLevel {
  /** The limit of a JPEG's longer side. 2,339 px is A4 at 200 dpi. */
  maxSidePx: number;
  jpegQuality: number;
  /** If set, a text page is stored in black and white at this size, where JPEG would smear it. */
  bilevelSidePx?: number;
}

export const BEST_QUALITY: QualityLevel = { maxSidePx: 4000, jpegQuality: 88 };
export const MEDIUM_QUALITY: QualityLevel = { maxSidePx: 1754, jpegQuality: 55 };

/** From the largest output to the smallest; each is roughly 10-25% smaller than the one before. */
export const QUALITY_LEVELS: readonly QualityLevel[] = [
  BEST_QUALITY,
  { maxSidePx: 3400, jpegQuality: 83 },
  { maxSidePx: 3000, jpegQuality: 78 },
  { maxSidePx: 2700, jpegQuality: 75 },
  { maxSidePx: 2500, jpegQuality: 70 },
  { maxSidePx: 2339, jpegQuality: 65 },
  { maxSidePx: 2100, jpegQuality: 62 },
  { maxSidePx: 1900, jpegQuality: 60 },
  MEDIUM_QUALITY,
  { maxSidePx: 1754, jpegQuality: 42 },
  { maxSidePx: 1600, jpegQuality: 38 },
  { maxSidePx: 1500, jpegQuality: 32 },
  { maxSidePx: 1300, jpegQuality: 32, bilevelSidePx: 3000 },
  { maxSidePx: 1150, jpegQuality: 32, bilevelSidePx: 2650 },
  { maxSidePx: 1000, jpegQuality: 32, bilevelSidePx: 2339 },
  { maxSidePx: 900, jpegQuality: 30, bilevelSidePx: 2100 },
  { maxSidePx: 800, jpegQuality: 30, bilevelSidePx: 1920 },
  { maxSidePx: 720, jpegQuality: 28, bilevelSidePx: 1754 },
  { maxSidePx: 640, jpegQuality: 26, bilevelSidePx: 1600 },
  { maxSidePx: 560, jpegQuality: 24, bilevelSidePx: 1450 },
  { maxSidePx: 480, jpegQuality: 22, bilevelSidePx: 1300 },
  { maxSidePx: 400, jpegQuality: 20, bilevelSidePx: 1170 },
];
