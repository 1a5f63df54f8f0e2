/**
 * Features that the phone lacks and that a library mentions where the app never runs it, or behind
 * a test of its own. Read the library's code before adding one.
 */
export const REVIEWED_FEATURES: Record<string, string[]> = {
  // A method of its own class.
  '@firebase/firestore': ['.toBase64'],
  // A hash helper that neither Auth nor Firestore Lite calls.
  '@firebase/util': ['crypto'],
  // The library defines it as a global first.
  '@react-navigation/native': ['REACT_NAVIGATION_DEVTOOLS'],
  '@shopify/react-native-skia': [
    // Installed by its native module.
    'SkiaApi',
    'SkiaViewApi',
    // Only in its web implementation.
    'HTMLCanvasElement',
    'HTMLImageElement',
    'HTMLVideoElement',
    'ImageBitmap',
    'OffscreenCanvas',
    'SVGImageElement',
    'Symbol.dispose',
  ],
  // An accessor for Rhino.
  '@xmldom/xmldom': ['java'],
  // The query cache, which is off.
  'drizzle-orm': ['crypto'],
  // The asynchronous API, which the app does not call.
  fflate: ['Worker', 'postMessage'],
  // Formatters that no translation names, and a guarded check for right-to-left text.
  i18next: ['Intl.ListFormat', 'Intl.Locale', 'Intl.RelativeTimeFormat'],
  // Firebase's heartbeat store, which it skips without IndexedDB.
  idb: [
    'DOMException',
    'IDBCursor',
    'IDBDatabase',
    'IDBIndex',
    'IDBObjectStore',
    'IDBRequest',
    'IDBTransaction',
    'indexedDB',
  ],
  // Parsing a File in a web worker.
  papaparse: ['FileReaderSync'],
  // Its Leaflet and MapLibre GL JS layers, and getMetadata.
  pmtiles: ['.throwIfAborted', 'L', 'TextDecoder', 'document'],
  // Only in a browser.
  'react-hook-form': ['HTMLFormElement'],
  // Hover tracking in a browser, and the experimental VirtualView.
  'react-native': ['VirtualViewMode', 'VirtualViewRenderState', 'document'],
  // Hexadecimal keys for elliptic curves.
  'react-native-quick-crypto': ['Uint8Array.fromHex', 'hasHexBuiltin'],
  // Its web implementation and Jest helpers.
  'react-native-reanimated': ['jest', 'location'],
  // Each has a fallback.
  'readable-stream': ['Symbol.asyncDispose', 'Symbol.dispose'],
  'whatwg-url-minimum': ['Symbol.dispose'],
  zod: ['URL.canParse'],
};
