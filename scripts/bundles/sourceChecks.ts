// These functions take module paths relative to the repository, with forward slashes.

export function findDevelopmentSources(sources: string[]): string[] {
  return sources.filter(source => /^(dev|test|bench|scripts)\/|^src\/.*__tests__\//.test(source));
}

/** Undefined for the app's own modules. */
export function getPackageName(source: string): string | undefined {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)\//.exec(source)?.[1];
}

export function listPackageNames(sources: string[]): string[] {
  return [...new Set(sources.flatMap(source => getPackageName(source) ?? []))];
}
