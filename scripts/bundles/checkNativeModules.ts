import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { assertEmpty } from './assertEmpty';
import { findMissingKotlinMethods, findMissingObjcMethods } from './nativeSignatures';
import { runReactNative } from './reactNativeTools';

const KOTLIN_PATH = 'android/app/src/main/java/app/sihadda/support/PlatformSupportModule.kt';
const OBJC_PATH = 'ios/Sihadda/PlatformSupport/PlatformSupportModule.mm';

/** Generates every native module's bindings, and compares the app's own module with its own. */
export function checkCodegen(outputDirectory: string): void {
  runReactNative(['codegen', '--path=.', '--platform=all', `--outputPath=${outputDirectory}`]);
  const generatedPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });

  function readGeneratedFile(name: string): string {
    const generatedPath = generatedPaths.find(candidate => path.basename(candidate) === name);
    if (!generatedPath) {
      throw new Error(`Codegen did not generate ${name}. Check codegenConfig in package.json.`);
    }
    return readFileSync(path.join(outputDirectory, generatedPath), 'utf8');
  }

  assertEmpty(
    findMissingKotlinMethods(
      readGeneratedFile('NativePlatformSupportSpec.java'),
      readFileSync(KOTLIN_PATH, 'utf8'),
    ),
    `${KOTLIN_PATH} lacks these methods:`,
  );
  assertEmpty(
    findMissingObjcMethods(readGeneratedFile('SihaddaSpec.h'), readFileSync(OBJC_PATH, 'utf8')),
    `${OBJC_PATH} lacks these methods:`,
  );
}

function hasNativeCode(packageName: string): boolean {
  const directory = path.join('node_modules', packageName);
  return (
    existsSync(path.join(directory, 'android/build.gradle')) ||
    (existsSync(directory) && readdirSync(directory).some(name => name.endsWith('.podspec')))
  );
}

export function checkAutolinking(bundledPackages: string[]): void {
  const config = JSON.parse(runReactNative(['config'])) as { dependencies: object };
  const linkedPackages = ['react-native', ...Object.keys(config.dependencies)];
  assertEmpty(
    bundledPackages.filter(name => hasNativeCode(name) && !linkedPackages.includes(name)),
    'Bundled native packages are not autolinked. Add them to dependencies in package.json:',
  );
}
