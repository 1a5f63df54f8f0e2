import { parse, type Token, tokTypes } from 'acorn';
import { analyze } from 'eslint-scope';

import {
  HERMES_GLOBALS,
  MISSING_METHODS,
  REACT_NATIVE_GLOBALS,
  STATIC_MEMBERS,
} from './hermesFeatures';

const PHONE_GLOBALS = new Set([...HERMES_GLOBALS, ...REACT_NATIVE_GLOBALS]);

function isMissingMember(globalName: string, memberName: string): boolean {
  const members = STATIC_MEMBERS[globalName];
  // Function.prototype has the members that every constructor inherits.
  const isInherited = memberName === 'prototype' || memberName in Function.prototype;
  return members !== undefined && !members.includes(memberName) && !isInherited;
}

/**
 * Lists what `code` uses and the phone lacks, as `Global`, `Global.member` or `.method`. A global
 * that the same code tests with `typeof` is taken to be optional.
 */
export function findMissingFeatures(code: string): string[] {
  const tokens: Token[] = [];
  const program = parse(code, { ecmaVersion: 'latest', ranges: true, onToken: tokens });
  // Acorn's typings describe the same ESTree nodes under other names.
  const { globalScope } = analyze(program as Parameters<typeof analyze>[0], {
    ecmaVersion: 2022,
    ignoreEval: true,
  });
  const globalOffsets = new Set(
    globalScope?.through.map(({ identifier }) => identifier.range?.[0]),
  );
  const getText = (token?: Token): string => (token ? code.slice(token.start, token.end) : '');

  const features = new Set<string>();
  const optionalGlobals = new Set<string>();
  tokens.forEach((token, index) => {
    if (token.type !== tokTypes.name) return;
    const name = getText(token);
    const previousText = getText(tokens[index - 1]);
    if (!globalOffsets.has(token.start)) {
      if (previousText.endsWith('.') && MISSING_METHODS.includes(name)) features.add(`.${name}`);
    } else if (previousText === 'typeof') {
      optionalGlobals.add(name);
    } else if (!PHONE_GLOBALS.has(name)) {
      features.add(name);
    } else if (getText(tokens[index + 1]) === '.') {
      const memberName = getText(tokens[index + 2]);
      if (isMissingMember(name, memberName)) features.add(`${name}.${memberName}`);
    }
  });
  return [...features].filter(feature => !optionalGlobals.has(feature));
}
