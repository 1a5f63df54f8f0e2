// Runs Skia's imperative API on CanvasKit, so that tests check real pixels. The WebAssembly module
// is loaded only for test files that import Skia. `Canvas` renders a view without its drawing.

const mockSkiaBuild = '@shopify/react-native-skia/lib/commonjs';
let mockSkiaModule: { Skia?: unknown } | undefined;

jest.mock('@shopify/react-native-skia', () => {
  mockSkiaModule = {
    ...require(`${mockSkiaBuild}/skia/types`),
    ...require(`${mockSkiaBuild}/renderer/components`),
    Canvas: (props: object) => require('react').createElement('View', props, null),
  };
  return mockSkiaModule;
});

beforeAll(async () => {
  if (!mockSkiaModule) return;
  const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
  const { JsiSkApi } = require(`${mockSkiaBuild}/skia/web`);
  mockSkiaModule.Skia = JsiSkApi(await initializeCanvasKit());
});
