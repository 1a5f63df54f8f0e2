// What JavaScript on the phone can use. The engine's part is read from lib/VM/JSLib and
// lib/InternalJavaScript of facebook/hermes at the tag below, and React Native's part from
// Libraries/Core and src/private/setup. Read them again when a test says that the tag is outdated.

export const HERMES_TAG = 'hermes-v250829098.0.17';

const splitNames = (names: string): string[] => names.trim().split(/\s+/);

export const HERMES_GLOBALS = splitNames(`
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error
  EvalError Float32Array Float64Array Function HermesInternal Infinity Int16Array Int32Array
  Int8Array Intl JSON Map Math NaN Number Object Promise Proxy RangeError ReferenceError Reflect
  RegExp Set String Symbol SyntaxError TextEncoder TypeError URIError Uint16Array Uint32Array
  Uint8Array Uint8ClampedArray WeakMap WeakRef WeakSet atob btoa decodeURI decodeURIComponent
  encodeURI encodeURIComponent escape eval globalThis isFinite isNaN parseFloat parseInt undefined
  unescape
`);

export const REACT_NATIVE_GLOBALS = splitNames(`
  AbortController AbortSignal Blob File FileReader FormData HTMLElement Headers Request Response URL
  URLSearchParams WebSocket XMLHttpRequest __d __r cancelAnimationFrame cancelIdleCallback
  clearImmediate clearInterval clearTimeout console fetch nativeFabricUIManager navigator
  performance process queueMicrotask regeneratorRuntime requestAnimationFrame requestIdleCallback
  self setImmediate setInterval setTimeout window
`);

/** The own members of each global that the standard has extended since, or that is a subset. */
export const STATIC_MEMBERS: Record<string, string[]> = {
  AbortSignal: [],
  Array: splitNames('from isArray of'),
  ArrayBuffer: ['isView'],
  // PluralRules is the polyfill that src/i18n/createI18n.ts imports.
  Intl: splitNames('Collator DateTimeFormat NumberFormat PluralRules getCanonicalLocales'),
  JSON: splitNames('parse stringify'),
  Map: [],
  Math: splitNames(`
    E LN10 LN2 LOG10E LOG2E PI SQRT1_2 SQRT2 abs acos acosh asin asinh atan atan2 atanh cbrt ceil
    clz32 cos cosh exp expm1 floor fround hypot imul log log10 log1p log2 max min pow random round
    sign sin sinh sqrt tan tanh trunc
  `),
  Object: splitNames(`
    assign create defineProperties defineProperty entries freeze fromEntries
    getOwnPropertyDescriptor getOwnPropertyDescriptors getOwnPropertyNames getOwnPropertySymbols
    getPrototypeOf hasOwn is isExtensible isFrozen isSealed keys preventExtensions seal
    setPrototypeOf values
  `),
  Promise: splitNames('all allSettled any race reject resolve try withResolvers'),
  RegExp: [],
  Symbol: splitNames(`
    asyncIterator for hasInstance isConcatSpreadable iterator keyFor match matchAll replace search
    split toPrimitive toStringTag
  `),
  URL: splitNames('createObjectURL revokeObjectURL'),
  Uint8Array: splitNames('BYTES_PER_ELEMENT from of'),
};

/** Standard instance methods that the phone lacks. A call's receiver is unknown, so names decide. */
export const MISSING_METHODS = splitNames(`
  formatRange formatToParts getFloat16 getOrInsert getOrInsertComputed setFloat16 setFromBase64
  setFromHex throwIfAborted toBase64 toHex toSorted transferToFixedLength
`);
