import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { FontName } from '@/ports/camera';
import { FONT_FILES } from '@contracts/fonts';

export function readFontFile(name: FontName): Promise<Uint8Array> {
  return readFile(join('node_modules', FONT_FILES[name]));
}
