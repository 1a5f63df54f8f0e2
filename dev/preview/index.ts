import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

import { loadFonts } from './loadFonts';

await Promise.all([LoadSkiaWeb({ locateFile: () => canvasKitUrl }), loadFonts()]);
// Skia's web build reads CanvasKit when it is first imported, so the app loads afterwards.
const { mountApp } = await import('./mountApp');
await mountApp();
