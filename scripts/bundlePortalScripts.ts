import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { getScriptFileName } from '../contracts/portalScripts/protocol';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../portal-scripts');

/** The bundle has one free variable, `scriptCall`, which the app binds when it injects it. */
export async function bundlePortalScript(name: string): Promise<string> {
  const contents = `
    import { handleCall } from './entries/${name}';
    import { runScript } from './runtime/runScript';
    runScript(handleCall, scriptCall);`;
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: SOURCE_DIRECTORY },
    tsconfig: path.resolve(__dirname, '../tsconfig.json'),
    bundle: true,
    format: 'iife',
    target: ['chrome87', 'safari15'],
    minify: true,
    write: false,
  });
  return outputFiles.map(file => file.text).join('');
}

/** One bundle for each file in portal-scripts/entries, by asset file name. */
export async function bundlePortalScripts(): Promise<[string, Uint8Array][]> {
  const fileNames = await readdir(path.join(SOURCE_DIRECTORY, 'entries'));
  const names = fileNames.map(fileName => path.basename(fileName, '.ts'));
  return Promise.all(
    names.map(async name => [getScriptFileName(name), Buffer.from(await bundlePortalScript(name))]),
  );
}
