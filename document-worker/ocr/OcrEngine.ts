import { strToU8 } from 'fflate';
import { createWorker, type Line, OEM, PSM, type RecognizeResult, type Worker } from 'tesseract.js';
import { relaxedSimd, simd } from 'wasm-feature-detect';

import { AppError } from '@/domain/AppError';

import type { GreyImage } from '../imaging/raster';
import type { Resource } from '../runtime/JobContext';
import { loadBytes } from '../runtime/loadBytes';

/** English comes first because the Hindi model drops the digit 1. */
const BOTH_LANGUAGES = 'eng+hin';

/** `block` keeps a table's rows together; `page` follows columns and skips pictures. */
const READING_MODES = {
  block: { languages: BOTH_LANGUAGES, segmentation: PSM.SINGLE_BLOCK },
  page: { languages: BOTH_LANGUAGES, segmentation: PSM.AUTO },
  hindiWord: { languages: 'hin', segmentation: PSM.SINGLE_LINE },
  figure: { languages: 'eng', segmentation: PSM.SINGLE_LINE },
};
type ReadingMode = keyof typeof READING_MODES;

/** Ending the web worker is the only way to give back its heap and its copies of earlier pages. */
const PAGES_PER_WORKER = 2;

async function selectCoreAsset(): Promise<string> {
  if (await relaxedSimd()) return 'tesseract-core-relaxed-simd.js';
  return (await simd()) ? 'tesseract-core-simd.js' : 'tesseract-core.js';
}

/**
 * A web worker cannot load `file:` URLs in Android's web view, so every asset becomes a Blob URL.
 * Tesseract.js fetches `<langPath>/<language>.traineddata`, which the first script redirects.
 */
async function startTesseract(): Promise<Worker> {
  const urls: string[] = [];
  const createUrl = (content: BlobPart) => {
    const url = URL.createObjectURL(new Blob([content], { type: 'text/javascript' }));
    urls.push(url);
    return url;
  };
  try {
    const modelUrls = {
      'blob:models/eng.traineddata': createUrl(await loadBytes('eng.traineddata.bin')),
      'blob:models/hin.traineddata': createUrl(await loadBytes('hin.traineddata.bin')),
    };
    const workerPath = createUrl(`
      const fetchUrl = fetch;
      self.fetch = url => fetchUrl(${JSON.stringify(modelUrls)}[url] ?? url);
      importScripts("${createUrl(await loadBytes('tesseract-worker.js'))}");`);
    // `corePath` is taken as a directory unless it ends in "js".
    const corePath = `${createUrl(await loadBytes(await selectCoreAsset()))}#.js`;
    return await new Promise<Worker>((resolve, reject) => {
      createWorker(BOTH_LANGUAGES, OEM.LSTM_ONLY, {
        workerPath,
        workerBlobURL: false,
        corePath,
        langPath: 'blob:models',
        gzip: false,
        cacheMethod: 'none',
        errorHandler: reject,
      }).then(resolve, reject);
    });
  } finally {
    urls.forEach(url => URL.revokeObjectURL(url));
  }
}

/** Binary PGM, which needs no compression on either side. */
function encodePgm({ width, height, luminance }: GreyImage): Blob {
  return new Blob([strToU8(`P5\n${width} ${height}\n255\n`) as BlobPart, luminance]);
}

/** Tesseract for Hindi and English, in a web worker that starts on first use. */
export class OcrEngine {
  private worker?: Worker;
  private languages = BOTH_LANGUAGES;
  private pageCount = 0;

  /** Aborting `signal` ends the web worker, the only way to stop a recognition in progress. */
  async readLines(image: GreyImage, mode: ReadingMode, signal: AbortSignal): Promise<Line[]> {
    this.worker ??= await startTesseract();
    const { worker } = this;
    const { languages, segmentation } = READING_MODES[mode];
    if (languages !== this.languages) await worker.reinitialize(languages, OEM.LSTM_ONLY);
    this.languages = languages;
    await worker.setParameters({
      tessedit_pageseg_mode: segmentation,
      tessedit_char_whitelist: mode === 'figure' ? '0123456789./' : '',
      tessedit_do_invert: '0',
      user_defined_dpi: '300',
    });
    let cancel = () => {};
    try {
      const { data } = await new Promise<RecognizeResult>((resolve, reject) => {
        cancel = () => reject(new AppError('cancelled', 'Recognition was cancelled.'));
        if (signal.aborted) return cancel();
        signal.addEventListener('abort', cancel);
        worker.recognize(encodePgm(image), {}, { text: false, blocks: true }).then(resolve, reject);
      });
      const paragraphs = (data.blocks ?? []).flatMap(block => block.paragraphs);
      return paragraphs.flatMap(paragraph => paragraph.lines);
    } catch (error) {
      await this.stop();
      throw error;
    } finally {
      signal.removeEventListener('abort', cancel);
    }
  }

  async finishPage(): Promise<void> {
    if (++this.pageCount >= PAGES_PER_WORKER) await this.stop();
  }

  async stop(): Promise<void> {
    const { worker } = this;
    this.worker = undefined;
    this.pageCount = 0;
    this.languages = BOTH_LANGUAGES;
    await worker?.terminate();
  }
}

export const ocrEngine: Resource<OcrEngine> = {
  load: async () => new OcrEngine(),
  release: engine => engine.stop(),
};

/** `OcrEngine.readLines`, bound to a job's signal. */
export type LineReader = (image: GreyImage, mode: ReadingMode) => Promise<Line[]>;
