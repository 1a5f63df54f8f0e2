import { Mutex, Semaphore } from 'async-mutex';

import { AppError } from '@/domain/AppError';

import type { RgbaImage, Size } from '../imaging/raster';
import type { JobContext, Resource } from '../runtime/JobContext';
import { loadBytes } from '../runtime/loadBytes';
import type { JpegOptions, JpegRequest, JpegResponse } from './jpegThread';

const THREAD_COUNT = 3;
/** Bounds the memory in use: three A4 pages at 150 dots per inch, or two at 200. */
const MEGAPIXEL_BUDGET = 9;
const MEGAPIXELS_PER_THREAD = MEGAPIXEL_BUDGET / THREAD_COUNT;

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

function countMegapixels({ width, height }: Size): number {
  return Math.ceil((width * height) / 1e6);
}

/** Settles with the thread's answer, or when `signal` is aborted. */
function askThread(
  thread: Worker,
  request: JpegRequest,
  signal: AbortSignal,
): Promise<ArrayBuffer> {
  let cancel = () => {};
  return new Promise<ArrayBuffer>((resolve, reject) => {
    const fail = (message: string) => reject(new Error(`Cannot encode a JPEG: ${message}`));
    cancel = () => reject(new AppError('cancelled', 'The job ended while encoding a JPEG.'));
    if (signal.aborted) return cancel();
    signal.addEventListener('abort', cancel);
    thread.onmessage = ({ data }: MessageEvent<JpegResponse>) =>
      'jpeg' in data ? resolve(data.jpeg) : fail(data.errorMessage);
    thread.onerror = event => fail(event.message);
    thread.postMessage(request, [request.image.data.buffer]);
  }).finally(() => signal.removeEventListener('abort', cancel));
}

/** Encodes a job's images on several cores. Its threads, and their memory, end with the job. */
export class EncoderPool {
  private readonly semaphore = new Semaphore(MEGAPIXEL_BUDGET);
  /** Decoding may hold the source at its full size, so images take turns at it. */
  private readonly decodingMutex = new Mutex();
  private readonly idleThreads: Worker[] = [];

  constructor(private readonly context: JobContext) {
    context.signal.addEventListener('abort', () => this.endIdleThreads());
  }

  /** Decodes an image to `size` once there is memory for it, and passes the pixels to `encode`. */
  run<Result>(
    size: Size,
    decode: () => ImageData | Promise<ImageData>,
    encode: (pixels: ImageData, encodeJpeg: JpegEncoder) => Result | Promise<Result>,
  ): Promise<Result> {
    const weight = Math.min(
      MEGAPIXEL_BUDGET,
      Math.max(MEGAPIXELS_PER_THREAD, countMegapixels(size)),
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

  private endIdleThreads(): void {
    this.idleThreads.splice(0).forEach(thread => thread.terminate());
  }

  /** A thread's memory never shrinks, so a large image gets a new thread, which ends after it. */
  private encodeJpeg: JpegEncoder = async ({ width, height, data }, options) => {
    const { scriptUrl, module } = await this.context.getResource(threadAssets);
    const image = { width, height, data };
    const isLarge = countMegapixels(image) > MEGAPIXELS_PER_THREAD;
    if (isLarge) this.endIdleThreads();
    const idleThread = this.idleThreads.pop();
    const thread = idleThread ?? new Worker(scriptUrl);
    const request = { ...options, image, module: idleThread ? undefined : module };
    try {
      const jpeg = await askThread(thread, request, this.context.signal);
      if (isLarge) thread.terminate();
      else this.idleThreads.push(thread);
      return new Uint8Array(jpeg);
    } catch (error) {
      thread.terminate();
      throw error;
    }
  };
}
