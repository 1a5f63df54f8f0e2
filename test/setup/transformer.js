// SWC is many times faster than Babel, so Babel gets only the files that need the app's own
// configuration: React Native packages that may hold Flow, and the app's code with worklets.
const { default: createCacheKeyFunction } = require('@jest/create-cache-key-function');
const { createTransformer: createSwcTransformer } = require('@swc/jest');
const { createTransformer: createBabelTransformer } = require('babel-jest');

const FLOW_PACKAGE =
  /node_modules\/@?react-native(?!-(gesture-handler|reanimated|screens|svg|worklets)\/)/;
const WORKLET_IMPORT = /from 'react-native-(reanimated|gesture-handler|worklets)'/;
// Harness modules register Jest hooks, which must happen before the first test.
const TEST_FILE = /\.test\.tsx?$|\/test\/(backend|fakes|harness|setup)\//;

const babel = createBabelTransformer();
const jsc = { target: 'es2022', transform: { react: { runtime: 'automatic' } } };
const eagerSwc = createSwcTransformer({ jsc });
// Evaluates an import at its first use, as Metro's inline requires do on a phone.
const lazySwc = createSwcTransformer({
  jsc,
  module: { type: 'commonjs', lazy: { patterns: ['.'] } },
});

function selectTransformer(source, filePath) {
  const hasAppWorklets = !filePath.includes('node_modules') && WORKLET_IMPORT.test(source);
  if (hasAppWorklets || FLOW_PACKAGE.test(filePath)) return babel;
  return TEST_FILE.test(filePath) ? eagerSwc : lazySwc;
}

module.exports = {
  getCacheKey: createCacheKeyFunction(
    [__filename, require.resolve('../../babel.config.js')],
    [require('@swc/core').version, require('react-native/package.json').version],
  ),
  process: (source, filePath, options) =>
    selectTransformer(source, filePath).process(source, filePath, options),
};
