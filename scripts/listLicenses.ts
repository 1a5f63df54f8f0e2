// Usage: npm run licenses. Lists the shipped packages for the app's licence screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

const OUTPUT_PATH = 'src/features/settings/licenses.json';
const COPYRIGHT_LINE = /^\s*(Copyright (?:\(c\)|©|\d{4}).*)$/im;

function describePackage(name: string): { name: string; license: string; copyright: string } {
  const directory = path.join('node_modules', name);
  const { license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const licenseFileName = readdirSync(directory).find(fileName => /^licen[cs]e/i.test(fileName));
  const text = licenseFileName ? readFileSync(path.join(directory, licenseFileName), 'utf8') : '';
  return { name, license, copyright: COPYRIGHT_LINE.exec(text)?.[1]?.trim() ?? '' };
}

const licenses = Object.keys(dependencies).map(describePackage);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
