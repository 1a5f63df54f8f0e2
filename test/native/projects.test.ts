// Facts that the native projects repeat from elsewhere in the repository.
import { readdirSync, readFileSync } from 'node:fs';

import { buildConfig } from '@/config/buildConfig';
import { FONT_FILES } from '@contracts/fonts';

function findMatches(path: string, pattern: RegExp): string[] {
  return Array.from(readFileSync(path, 'utf8').matchAll(pattern), match => match[1]!).sort();
}

it('registers every bundled font on iOS', () => {
  expect(findMatches('ios/Sihadda/Info.plist', /fonts\/(.+)\.ttf/g)).toEqual(
    Object.keys(FONT_FILES).sort(),
  );
});

it('gives iOS the version in package.json', () => {
  expect(
    findMatches('ios/Sihadda.xcodeproj/project.pbxproj', /MARKETING_VERSION = (.+);/g),
  ).toEqual([buildConfig.version, buildConfig.version]);
});

it.each(['en', 'hi'])('explains every iOS permission in %s', language => {
  const usageKeyPattern = /(NS\w+UsageDescription)/g;
  expect(findMatches(`ios/Sihadda/${language}.lproj/InfoPlist.strings`, usageKeyPattern)).toEqual(
    findMatches('ios/Sihadda/Info.plist', usageKeyPattern),
  );
});

it('translates every Android string into Hindi', () => {
  const namePattern = /<string name="(\w+)"/g;
  expect(findMatches('android/app/src/main/res/values-hi/strings.xml', namePattern)).toEqual(
    findMatches('android/app/src/main/res/values/strings.xml', namePattern),
  );
});

it('compiles every iOS source file', () => {
  const sourceNames = readdirSync('ios/Sihadda', { recursive: true, encoding: 'utf8' }).flatMap(
    path => /\w+\.(?:swift|mm?)$/.exec(path) ?? [],
  );
  expect(
    findMatches('ios/Sihadda.xcodeproj/project.pbxproj', /\/\* (\S+) in Sources \*\/,/g),
  ).toEqual(sourceNames.sort());
});

it('names a scene delegate that exists, without which iOS 27 stops the app', () => {
  expect(findMatches('ios/Sihadda/Info.plist', /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g)).toEqual(
    findMatches('ios/Sihadda/SceneDelegate.swift', /class (\w+): .*UIWindowSceneDelegate/g),
  );
});
