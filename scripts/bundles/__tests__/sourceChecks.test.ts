import { findDevelopmentSources, listPackageNames } from '../sourceChecks';

describe('findDevelopmentSources', () => {
  it('reports modules from dev/, test/ and __tests__/', () => {
    const sources = ['dev/index.js', 'test/fakes/clock.ts', 'src/domain/__tests__/fixtures.ts'];
    expect(findDevelopmentSources(['index.js', ...sources])).toEqual(sources);
  });

  it('accepts a library directory named dev', () => {
    expect(findDevelopmentSources(['node_modules/library/dev/index.js'])).toEqual([]);
  });
});

describe('listPackageNames', () => {
  it('names the innermost package of each module once', () => {
    const sources = [
      'src/app/App.tsx',
      'node_modules/@scope/outer/index.js',
      'node_modules/@scope/outer/lib/other.js',
      'node_modules/@scope/outer/node_modules/inner/index.js',
    ];
    expect(listPackageNames(sources)).toEqual(['@scope/outer', 'inner']);
  });
});
