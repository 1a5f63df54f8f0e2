// Both functions take module paths relative to the repository, with forward slashes.

export function findDevelopmentSources(sources: string[]): string[] {
  return sources.filter(source => /^(dev|test|bench|scripts)\/|^src\/.*__tests__\//.test(source));
}

export function listPackageNames(sources: string[]): string[] {
  const names = sources.flatMap(
    source => /.*node_modules\/((?:@[^/]+\/)?[^/]+)\//.exec(source)?.[1] ?? [],
  );
  return [...new Set(names)];
}
