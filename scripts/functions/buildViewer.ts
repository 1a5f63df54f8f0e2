import { appendFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { type Colors, darkColors, lightColors } from '../../src/theme/colors';

function formatColorVariables(colors: Colors): string {
  const declarations = Object.entries(colors).map(([name, value]) => `--${name}:${value}`);
  return `:root{${declarations.join(';')}}`;
}

/** Writes the share viewer page to `viewer/` under `outputDirectory`, and returns that path. */
export async function buildViewer(outputDirectory: string): Promise<string> {
  const viewerDirectory = path.join(outputDirectory, 'viewer');
  await build({
    entryPoints: ['share-viewer/index.html', 'share-viewer/main.ts', 'share-viewer/styles.css'],
    outdir: viewerDirectory,
    loader: { '.html': 'copy', '.ttf': 'file' },
    bundle: true,
    target: ['chrome87', 'safari15'],
    charset: 'utf8',
    minify: true,
    logLevel: 'error',
  });
  await appendFile(
    path.join(viewerDirectory, 'styles.css'),
    `${formatColorVariables(lightColors)}@media (prefers-color-scheme:dark){${formatColorVariables(darkColors)}}`,
  );
  return viewerDirectory;
}
