import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { devDependencies } from '../../package.json';
import { buildViewer } from './buildViewer';

const RUNTIME_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

/** Bundles an entry point into a directory that the Firebase CLI can deploy or emulate. */
export async function buildFunctions(entryPath: string, outputDirectory: string): Promise<void> {
  await build({
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...RUNTIME_PACKAGES],
    logLevel: 'error',
  });
  await buildViewer(outputDirectory);
  const manifest = {
    name: 'sihadda-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(RUNTIME_PACKAGES.map(name => [name, devDependencies[name]])),
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
