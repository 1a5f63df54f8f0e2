import { dispose, init } from '@jsquash/jpeg/encode';

import type { Resource } from '../runtime/JobContext';
import { loadBytes } from '../runtime/loadBytes';

/** An operation gets this resource before it calls `encodePage`. */
export const jpegEncoder: Resource<void> = {
  load: async () => init({ module: await WebAssembly.compile(await loadBytes('mozjpeg.wasm')) }),
  release: dispose,
};
