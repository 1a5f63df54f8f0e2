import { readFileSync } from 'node:fs';
import path from 'node:path';

export interface BundleModule {
  /** Relative to the repository, with forward slashes. */
  source: string;
  /** The `__d(...)` statement that defines the module. */
  code: string;
}

const MODULE_START = /^(?=__d\(function)/m;

/** Reads an unminified Metro bundle, and the module paths from its source map. */
export function readBundleModules(bundlePath: string): BundleModule[] {
  const codes = readFileSync(bundlePath, 'utf8').split(MODULE_START).slice(1);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  // The prelude and the polyfills come first, and are not modules.
  const moduleSources = sources.slice(-codes.length);
  return codes.map((code, index) => ({
    source: path.relative('.', moduleSources[index] ?? '').replaceAll(path.sep, '/'),
    code,
  }));
}
