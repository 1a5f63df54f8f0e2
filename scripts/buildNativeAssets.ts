// Run by Gradle and Xcode, which package build/native-assets at the root of the app's assets.
import { execFileSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { FONT_FILES } from '@contracts/fonts';

const OUTPUT_DIRECTORY = 'build/native-assets';

execFileSync(process.execPath, ['--import', 'tsx', 'scripts/buildWorker.ts'], { stdio: 'inherit' });

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
cpSync('build/document-worker', path.join(OUTPUT_DIRECTORY, 'document-worker'), {
  recursive: true,
});
for (const [fontName, specifier] of Object.entries(FONT_FILES)) {
  cpSync(require.resolve(specifier), path.join(OUTPUT_DIRECTORY, 'fonts', `${fontName}.ttf`));
}
