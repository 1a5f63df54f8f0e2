import { Mutex, Semaphore } from 'async-mutex';

import { AppError } from '@/domain/AppError';

import type { RgbaImage, Size } from '../imaging/raster';
import type { JobContext, Resource } from '../runtime/JobContext';
import { loadBytes } from '../runtime/loadBytes';
import type { JpegOptions, JpegRequest, JpegResponse } from './jpegThread';

const THREAD_COUNT = 3;
/** Bounds the memory in use: three A4 pages at 150 dots per inch, or two at 200. */
const MEGAPIXEL_BUDGET = 9;

/** `image` is unusable afterwards. */
export type JpegEncoder = (image: RgbaImage, options: JpegOptions) => Promise<Uint8Array>;

const threadAssets: Resource<{ scriptUrl: string; module: WebAssembly.Module }> = {
  load: async () => ({
    scriptUrl: URL.createObjectURL(
      new Blob([await loadBytes('jpeg-thread.js')], { type: 'text/javascript' }),
    ),
    module: await WebAssembly.compile(await loadBytes('mozjpeg.wasm')),
  }),
};

/** Encodes a job's images on several cores. Its threads, and their memory, end with the job. */
export class EncoderPool {
  private readonly semaphore = new Semaphore(MEGAPIXEL_BUDGET);
  /** Decoding may hold the source at its full size, so images take turns at it. */
  private readonly decodingMutex = new Mutex();
  private readonly idleThreads: Worker[] = [];

  constructor(private readonly context: JobContext) {}

  /** Decodes an image to `size` once there is memory for it, and passes the pixels to `encode`. */
  run<Result>(
    size: Size,
    decode: () => ImageData | Promise<ImageData>,
    encode: (pixels: ImageData, encodeJpeg: JpegEncoder) => Result | Promise<Result>,
  ): Promise<Result> {
    const megapixels = Math.ceil((size.width * size.height) / 1e6);
    const weight = Math.min(
      MEGAPIXEL_BUDGET,
      Math.max(MEGAPIXEL_BUDGET / THREAD_COUNT, megapixels),
    );
    return this.semaphore.runExclusive(async () => {
      const pixels = await this.decodingMutex.runExclusive(async () => {
        // Reporting no progress still notices a cancel.
        await this.context.reportProgress(0);
        return decode();
      });
      return encode(pixels, this.encodeJpeg);
    }, weight);
  }

  private encodeJpeg: JpegEncoder = async ({ width, height, data }, options) => {
    const { signal } = this.context;
    const { scriptUrl, module } = await this.context.getResource(threadAssets);
    const cancellation = new AppError('cancelled', 'The job ended while encoding a JPEG.');
    if (signal.aborted) throw cancellation;
    const idleThread = this.idleThreads.pop();
    const thread = idleThread ?? new Worker(scriptUrl);
    if (!idleThread) signal.addEventListener('abort', () => thread.terminate());

    const image = { width, height, data };
    const request: JpegRequest = { ...options, image, module: idleThread ? undefined : module };
    let cancel = () => {};
    const response = await new Promise<JpegResponse>((resolve, reject) => {
      cancel = () => reject(cancellation);
      signal.addEventListener('abort', cancel);
      thread.onmessage = event => resolve(event.data as JpegResponse);
      thread.onerror = event => resolve({ errorMessage: event.message });
      thread.postMessage(request, [data.buffer]);
    });
    signal.removeEventListener('abort', cancel);
    if ('errorMessage' in response) {
      throw new Error(`Cannot encode a JPEG of ${width}×${height}: ${response.errorMessage}`);
    }
    this.idleThreads.push(thread);
    return new Uint8Array(response.jpeg);
  };
}
