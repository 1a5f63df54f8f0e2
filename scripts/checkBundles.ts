// Checks as much of a release build as is possible without a platform SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { findDevelopmentSources, listPackageNames } from './bundles/sourceChecks';

const OUTPUT_DIRECTORY = 'build/bundles';
const PLATFORMS = ['android', 'ios'] as const;
const HERMESC_PATHS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

type Platform = (typeof PLATFORMS)[number];

function runCommand(executable: string, parameters: string[]): string {
  return execFileSync(executable, parameters, { encoding: 'utf8', maxBuffer: 100_000_000 });
}

function runReactNative(parameters: string[]): string {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...parameters]);
}

/** Returns the path of every module in the bundle, relative to the repository. */
function buildBundle(platform: Platform, bundlePath: string): string[] {
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  ]);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  return sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
}

/** Returns a description of the result. */
function compileBytecode(bundlePath: string): string {
  const host = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATHS[host];
  if (!hermescPath) return `bytecode NOT compiled: hermes-compiler has no binary for ${host}`;

  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(path.join('node_modules/hermes-compiler/hermesc', hermescPath), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return `${(statSync(bytecodePath).size / 1_000_000).toFixed(1)} MB of bytecode`;
}

function hasNativeCode(packageName: string): boolean {
  const directory = path.join('node_modules', packageName);
  return (
    existsSync(path.join(directory, 'android/build.gradle')) ||
    (existsSync(directory) && readdirSync(directory).some(name => name.endsWith('.podspec')))
  );
}

function listAutolinkedPackages(): string[] {
  const config = JSON.parse(runReactNative(['config'])) as { dependencies: object };
  return ['react-native', ...Object.keys(config.dependencies)];
}

/** Parses every native module's specification, the app's own included, and generates its bindings. */
function runCodegen(): void {
  const outputPath = `${OUTPUT_DIRECTORY}/codegen`;
  runReactNative(['codegen', '--path=.', '--platform=all', `--outputPath=${outputPath}`]);
  const generatedPaths = readdirSync(outputPath, { recursive: true, encoding: 'utf8' });
  for (const name of ['NativePlatformSupportSpec.java', 'SihaddaSpec.h']) {
    if (!generatedPaths.some(generatedPath => generatedPath.endsWith(name))) {
      throw new Error(`Codegen did not generate ${name}. Check codegenConfig in package.json.`);
    }
  }
}

function assertEmpty(names: string[], message: string): void {
  if (names.length > 0) throw new Error(`${message}\n  ${names.join('\n  ')}`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const autolinkedPackages = listAutolinkedPackages();
runCodegen();
console.log(`codegen passed; ${autolinkedPackages.length - 1} native packages are autolinked`);

for (const platform of PLATFORMS) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const sources = buildBundle(platform, bundlePath);
  assertEmpty(findDevelopmentSources(sources), `The ${platform} bundle holds development modules:`);
  assertEmpty(
    listPackageNames(sources).filter(
      name => hasNativeCode(name) && !autolinkedPackages.includes(name),
    ),
    'Bundled native packages are not autolinked. Add them to dependencies in package.json:',
  );
  console.log(`${platform}: ${sources.length} modules, ${compileBytecode(bundlePath)}`);
}
