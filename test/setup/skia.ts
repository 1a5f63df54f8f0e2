// Runs Skia's imperative API on CanvasKit, so that tests check real pixels. `Canvas` renders a view
// without its drawing.

const mockSkiaBuild = '@shopify/react-native-skia/lib/commonjs';
let mockCanvasKit: unknown;

jest.mock('@shopify/react-native-skia', () => ({
  ...require(`${mockSkiaBuild}/skia/types`),
  ...require(`${mockSkiaBuild}/renderer/components`),
  Canvas: (props: object) => require('react').createElement('View', props, null),
  Skia: require(`${mockSkiaBuild}/skia/web`).JsiSkApi(mockCanvasKit),
}));

beforeAll(async () => {
  mockCanvasKit = await require('canvaskit-wasm/bin/full/canvaskit')();
});
