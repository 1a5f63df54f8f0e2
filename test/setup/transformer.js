// SWC is many times faster than Babel, so Babel gets only the files that need the app's own
// configuration: React Native packages (Flow) and code with worklets.
const { default: createCacheKeyFunction } = require('@jest/create-cache-key-function');
const { createTransformer: createSwcTransformer } = require('@swc/jest');
const { createTransformer: createBabelTransformer } = require('babel-jest');

const REACT_NATIVE_PACKAGE = /node_modules\/@?react-native/;
const WORKLET_IMPORT = /from 'react-native-(reanimated|gesture-handler|worklets)'/;

const babel = createBabelTransformer();
const swc = createSwcTransformer({
  jsc: { target: 'es2022', transform: { react: { runtime: 'automatic' } } },
});

function selectTransformer(source, filePath) {
  return REACT_NATIVE_PACKAGE.test(filePath) || WORKLET_IMPORT.test(source) ? babel : swc;
}

module.exports = {
  getCacheKey: createCacheKeyFunction(
    [__filename, require.resolve('../../babel.config.js')],
    [require('@swc/core').version, require('react-native/package.json').version],
  ),
  process: (source, filePath, options) =>
    selectTransformer(source, filePath).process(source, filePath, options),
};
