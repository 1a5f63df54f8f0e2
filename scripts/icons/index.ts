// Writes the launcher, notification and splash artwork into android/ and ios/.
import { writeFileSync } from 'node:fs';

import { BACKGROUND_SHAPES, EMBLEM_SHAPES, MONOCHROME_SHAPES } from '@/theme/artwork';
import { launchChromium } from '@dev/node/launchChromium';

import { type Drawing, formatSvg, formatVectorDrawable } from './formats';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Sihadda/Images.xcassets';

const ICON_SHAPES = [...BACKGROUND_SHAPES, ...EMBLEM_SHAPES];
const SPLASH_DRAWING: Drawing = { shapes: EMBLEM_SHAPES, size: 288, viewport: 108 };

const ANDROID_DRAWINGS: Record<string, Drawing> = {
  'drawable/bootsplash_logo': SPLASH_DRAWING,
  'drawable/ic_launcher_background': { shapes: BACKGROUND_SHAPES, size: 108, viewport: 108 },
  'drawable/ic_launcher_foreground': { shapes: EMBLEM_SHAPES, size: 108, viewport: 108 },
  'drawable/ic_launcher_monochrome': { shapes: MONOCHROME_SHAPES, size: 108, viewport: 108 },
  'drawable/ic_notification': { shapes: MONOCHROME_SHAPES, size: 24, viewport: 64 },
  // Android 7 has no adaptive icons.
  'mipmap-anydpi/ic_launcher': { shapes: ICON_SHAPES, size: 48, viewport: 72 },
};

async function writePng(drawing: Drawing, path: string): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: drawing.size, height: drawing.size } });
    await page.setContent(`<body style="margin:0">${formatSvg(drawing)}</body>`);
    await page.screenshot({ path });
  } finally {
    await browser.close();
  }
}

for (const [name, drawing] of Object.entries(ANDROID_DRAWINGS)) {
  writeFileSync(`${ANDROID_RESOURCES}/${name}.xml`, formatVectorDrawable(drawing));
}
writeFileSync(`${IOS_ASSETS}/SplashLogo.imageset/logo.svg`, formatSvg(SPLASH_DRAWING));
void writePng(
  { shapes: ICON_SHAPES, size: 1024, viewport: 72 },
  `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
);
