/** Files that the build copies beside the page: module specifiers by target name. */
export const SCAN_ASSETS: Record<string, string> = {
  'mozjpeg.wasm': '@jsquash/jpeg/codec/enc/mozjpeg_enc.wasm',
  'tesseract-worker.js': 'tesseract.js/dist/worker.min.js',
  'tesseract-core.js': 'tesseract.js-core/tesseract-core-lstm.wasm.js',
  'tesseract-core-simd.js': 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract-core-relaxed-simd.js': 'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
  // Gzip files. Android's packaging would unpack and rename an asset that ends in `.gz`.
  'eng.traineddata.bin': '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  'hin.traineddata.bin': '@tesseract.js-data/hin/4.0.0_best_int/hin.traineddata.gz',
};
