import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { CORE_ASSETS } from '../document-worker/assets';
import { SCAN_ASSETS } from '../document-worker/scan/assets';
import { bundlePortalScripts } from './bundlePortalScripts';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const WORKER_OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/document-worker');

/** Module scripts do not load from `file:` URLs, so each entry is one classic script. */
async function bundleScript(entryPath: string): Promise<Uint8Array> {
  const { outputFiles } = await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [entryPath],
    bundle: true,
    format: 'iife',
    target: ['chrome87', 'safari15'],
    minify: true,
    // Emscripten loaders build a default URL from it even when they are given the binary.
    define: { 'import.meta.url': JSON.stringify('file:///') },
    write: false,
  });
  return Buffer.concat(outputFiles.map(file => file.contents));
}

async function collectFiles(): Promise<Map<string, Uint8Array>> {
  const files = new Map([
    ['worker.js', await bundleScript('document-worker/index.ts')],
    ['jpeg-thread.js', await bundleScript('document-worker/encoding/jpegThread.ts')],
    ['index.html', await readFile(path.join(PROJECT_DIRECTORY, 'document-worker/index.html'))],
    // Both native builds and the preview package this directory, so the portal scripts ship in it.
    ...(await bundlePortalScripts()),
  ]);
  for (const [fileName, specifier] of Object.entries({ ...CORE_ASSETS, ...SCAN_ASSETS })) {
    files.set(fileName, await readFile(path.join(PROJECT_DIRECTORY, 'node_modules', specifier)));
  }
  const hash = createHash('sha256');
  files.forEach(bytes => hash.update(bytes));
  return files.set('version.txt', Buffer.from(hash.digest('hex')));
}

/** Writes the page and its assets. Each file is replaced atomically, as a page may be loading. */
export async function buildWorker(): Promise<void> {
  const files = await collectFiles();
  await mkdir(WORKER_OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, bytes] of files) {
    const temporaryPath = `${WORKER_OUTPUT_DIRECTORY}.${process.pid}.tmp`;
    await writeFile(temporaryPath, bytes);
    await rename(temporaryPath, path.join(WORKER_OUTPUT_DIRECTORY, fileName));
  }
  for (const fileName of await readdir(WORKER_OUTPUT_DIRECTORY)) {
    if (!files.has(fileName)) await rm(path.join(WORKER_OUTPUT_DIRECTORY, fileName));
  }
}

if (require.main === module) void buildWorker();
