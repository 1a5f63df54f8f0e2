import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';

const HERMESC_PATHS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function runCommand(executable: string, parameters: string[]): string {
  return execFileSync(executable, parameters, { encoding: 'utf8', maxBuffer: 100_000_000 });
}

export function runReactNative(parameters: string[]): string {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...parameters]);
}

export function buildBundle(platform: string, bundlePath: string): void {
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${bundlePath}-assets`,
  ]);
}

/** Returns the size of the bytecode, or null on a machine for which there is no hermesc. */
export function compileBytecode(bundlePath: string, optimization: '-O' | '-O0'): number | null {
  const hermescPath = HERMESC_PATHS[`${process.platform}-${process.arch}`];
  if (!hermescPath) return null;

  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(path.join('node_modules/hermes-compiler/hermesc', hermescPath), [
    optimization,
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}
