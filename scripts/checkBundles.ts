// Checks as much of a release build as is possible without a platform SDK.
import { mkdirSync, rmSync } from 'node:fs';

import { assertEmpty } from './bundles/assertEmpty';
import { type BundleModule, readBundleModules } from './bundles/bundleModules';
import { checkAutolinking, checkCodegen } from './bundles/checkNativeModules';
import { findMissingFeatures } from './bundles/findMissingFeatures';
import { launchBundle } from './bundles/launchBundle';
import { buildBundle, compileBytecode } from './bundles/reactNativeTools';
import { REVIEWED_FEATURES } from './bundles/reviewedFeatures';
import { findDevelopmentSources, getPackageName, listPackageNames } from './bundles/sourceChecks';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_MB = 12;
/** Slow to evaluate or to start natively, and needed by no part of a launch. */
const LAZY_PACKAGES = [
  '@firebase/auth',
  '@firebase/firestore',
  '@maplibre/maplibre-react-native',
  '@shopify/react-native-skia',
  'proj4',
  'react-hook-form',
  'react-native-iap',
  'react-native-nitro-sound',
  'react-native-quick-crypto',
  'react-native-reanimated',
  'react-native-vision-camera',
  'react-native-webview',
];

const getBundlePath = (platform: string): string => `${OUTPUT_DIRECTORY}/${platform}.bundle`;

function buildModules(platform: string): BundleModule[] {
  buildBundle(platform, getBundlePath(platform));
  const modules = readBundleModules(getBundlePath(platform));
  console.log(`${platform}: ${modules.length} modules`);
  return modules;
}

function checkBytecode(): void {
  // Optimising takes most of the compiler's time, and the two bundles are all but equal in size.
  compileBytecode(getBundlePath('ios'), '-O0');
  const sizeBytes = compileBytecode(getBundlePath('android'), '-O');
  if (sizeBytes === null) return console.log('bytecode NOT compiled: this machine has no hermesc');
  const sizeMb = sizeBytes / 1_000_000;
  console.log(`bytecode: ${sizeMb.toFixed(1)} MB`);
  if (sizeMb > MAX_BYTECODE_MB) throw new Error(`The bytecode exceeds ${MAX_BYTECODE_MB} MB.`);
}

function checkFeatures(modules: BundleModule[]): void {
  const uses = modules.flatMap(({ source, code }) => {
    const reviewedFeatures = REVIEWED_FEATURES[getPackageName(source) ?? ''] ?? [];
    return findMissingFeatures(code)
      .filter(feature => !reviewedFeatures.includes(feature))
      .map(feature => `${feature} in ${source}`);
  });
  assertEmpty([...new Set(uses)], 'Hermes and React Native lack these. See docs/release.md:');
}

async function checkLaunch(androidModules: BundleModule[]): Promise<void> {
  const launch = await launchBundle(getBundlePath('android'));
  const sources = launch.indexesAfterStartupTasks.map(index => androidModules[index]?.source ?? '');
  console.log(
    `launch: ${launch.indexesBeforeHome.length} of ${androidModules.length} modules evaluated ` +
      `before Home, ${sources.length} with the start-up tasks`,
  );
  assertEmpty(
    listPackageNames(sources).filter(name => LAZY_PACKAGES.includes(name)),
    'A launch evaluates these packages. Import them by name, and use them inside a function:',
  );
}

async function checkBundles(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  checkCodegen(`${OUTPUT_DIRECTORY}/codegen`);

  const androidModules = buildModules('android');
  await checkLaunch(androidModules);

  const modules = [...androidModules, ...buildModules('ios')];
  const sources = modules.map(({ source }) => source);
  assertEmpty(findDevelopmentSources(sources), 'A release bundle holds development modules:');
  checkAutolinking(listPackageNames(sources));
  checkFeatures(modules);
  console.log('codegen, autolinking and JavaScript features passed');
  checkBytecode();
}

void checkBundles();
