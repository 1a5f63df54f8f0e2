import { groupPages, listPageIndices, parsePageRanges } from '@/domain/pdf/pageRanges';
import type { DocumentWorker } from '@/ports/documents';
import {
  COLOR_MODES,
  COMPRESSION_LEVELS,
  type MarkContent,
  NUMBER_POSITIONS,
  type PageBox,
  PAGES_PER_SHEET,
  type PagesPerSheet,
} from '@contracts/documentWorker/pdfToolOperations';

import {
  type CommandArguments,
  type DocumentCommand,
  getChoiceOption,
  getIntegerOption,
  getOption,
  resolveArgumentPath,
} from './command';

const BOX_USAGE = '--box left,top,width,height (fractions of the page) [--pages 1-3,5]';
const COLOR_USAGE = `[--color ${COLOR_MODES.join('|')}]`;

/** Reads `--pages`, which defaults to every page. */
async function readPages(worker: DocumentWorker, args: CommandArguments) {
  const { pageSizes } = await worker.run('read-info', args.source);
  const { pages: text = '1-' } = args.options;
  const groups = parsePageRanges(text, pageSizes.length);
  if (!groups)
    throw new Error(`--pages "${text}" is not a list of ranges within 1-${pageSizes.length}.`);
  return { groups, selected: groups.flat(), all: listPageIndices(0, pageSizes.length), pageSizes };
}

function getBox(args: CommandArguments): PageBox {
  const text = getOption(args, 'box');
  const [x = NaN, y = NaN, width = NaN, height = NaN] = text.split(',').map(Number);
  if (!(x >= 0 && y >= 0 && width > 0 && height > 0 && x + width <= 1.001 && y + height <= 1.001)) {
    throw new Error(`--box "${text}" must be left,top,width,height within 0 to 1.`);
  }
  return { x, y, width, height };
}

function selectPages(worker: DocumentWorker, args: CommandArguments, pageIndices: number[]) {
  const pages = pageIndices.map(pageIndex => ({ pageIndex, quarterTurnCount: 0 }));
  return worker.run('select-pages', { ...args.source, pages });
}

/** The mark keeps its proportions, at the top left corner of the box. */
async function placeMark(worker: DocumentWorker, args: CommandArguments, content: MarkContent) {
  const area = getBox(args);
  const { selected, pageSizes } = await readPages(worker, args);
  const { pdfPath, size } = await worker.run('create-mark', content);
  const placements = pageSizes.flatMap((page, pageIndex) => {
    const scale = Math.min(
      (area.width * page.width) / size.width,
      (area.height * page.height) / size.height,
    );
    const box = {
      ...area,
      width: (size.width * scale) / page.width,
      height: (size.height * scale) / page.height,
    };
    return selected.includes(pageIndex) ? [{ pageIndex, box, markPath: pdfPath }] : [];
  });
  return [await worker.run('add-marks', { ...args.source, placements })];
}

function getPhotoMark(args: CommandArguments): MarkContent {
  return { kind: 'photo', path: resolveArgumentPath(getOption(args, 'image')) };
}

function getTextMark(args: CommandArguments, isStamp: boolean): MarkContent {
  return {
    kind: 'text',
    text: getOption(args, 'text'),
    color: isStamp ? 'blue' : 'black',
    isStamp,
  };
}

const getPaths = ({ sources }: CommandArguments) => sources.map(source => source.path);

export const pdfToolCommands: Record<string, DocumentCommand> = {
  merge: {
    usage: '<pdf>...',
    run: async (worker, { sources }) => [await worker.run('merge', { sources })],
  },
  split: {
    usage: '<pdf> [--pages 1-3,4-] [--every 1]',
    async run(worker, args) {
      const { groups, all } = await readPages(worker, args);
      const pageGroups = args.options.pages
        ? groups
        : groupPages(all.length, getIntegerOption(args, 'every', 1));
      return worker.run('split', { ...args.source, pageGroups });
    },
  },
  'extract-pages': {
    usage: '<pdf> --pages 3,1-2 (in the order given)',
    run: async (worker, args) => [
      await selectPages(worker, args, (await readPages(worker, args)).selected),
    ],
  },
  'delete-pages': {
    usage: '<pdf> --pages 2,5-6',
    async run(worker, args) {
      const { selected, all } = await readPages(worker, args);
      return [
        await selectPages(
          worker,
          args,
          all.filter(index => !selected.includes(index)),
        ),
      ];
    },
  },
  rotate: {
    usage: '<pdf> [--degrees 90|180|270] [--pages 1-3]',
    async run(worker, args) {
      const turnCount = Number(getChoiceOption(args, 'degrees', ['90', '180', '270'])) / 90;
      const { selected, all } = await readPages(worker, args);
      const pages = all.map(pageIndex => ({
        pageIndex,
        quarterTurnCount: selected.includes(pageIndex) ? turnCount : 0,
      }));
      return [await worker.run('select-pages', { ...args.source, pages })];
    },
  },
  compress: {
    usage: `<pdf> [--level ${COMPRESSION_LEVELS.join('|')}] ${COLOR_USAGE}`,
    async run(worker, args) {
      const level = getChoiceOption(args, 'level', COMPRESSION_LEVELS);
      const colorMode = getChoiceOption(args, 'color', COLOR_MODES);
      const output = await worker.run('compress', { ...args.source, level, colorMode });
      if (output.isUnchanged)
        console.warn('Nothing was gained; the output is a copy of the input.');
      return [output];
    },
  },
  'fit-to-size': {
    usage: `<pdf> --bytes N ${COLOR_USAGE}`,
    async run(worker, args) {
      const targetBytes = getIntegerOption(args, 'bytes');
      const colorMode = getChoiceOption(args, 'color', COLOR_MODES);
      const output = await worker.run('fit-to-size', { ...args.source, targetBytes, colorMode });
      if (!output.isWithinTarget) {
        throw new Error(
          `The smallest size reached is ${output.sizeBytes} bytes, above --bytes ${targetBytes}.`,
        );
      }
      return [output];
    },
  },
  sign: {
    usage: `<pdf> --image signature.jpg ${BOX_USAGE}`,
    run: (worker, args) => placeMark(worker, args, getPhotoMark(args)),
  },
  'type-text': {
    usage: `<pdf> --text T ${BOX_USAGE}`,
    run: (worker, args) => placeMark(worker, args, getTextMark(args, false)),
  },
  stamp: {
    usage: `<pdf> (--text T | --image seal.jpg) ${BOX_USAGE}`,
    run: (worker, args) =>
      placeMark(worker, args, args.options.image ? getPhotoMark(args) : getTextMark(args, true)),
  },
  redact: {
    usage: `<pdf> ${BOX_USAGE}`,
    async run(worker, args) {
      const box = getBox(args);
      const regions = (await readPages(worker, args)).selected.map(pageIndex => ({
        pageIndex,
        box,
      }));
      return [await worker.run('redact', { ...args.source, regions })];
    },
  },
  'number-pages': {
    usage: `<pdf> [--template "{page} / {pageCount}"] [--position ${NUMBER_POSITIONS.join('|')}] [--first 1]`,
    run: async (worker, args) => [
      await worker.run('number-pages', {
        ...args.source,
        template: args.options.template ?? '{page} / {pageCount}',
        position: getChoiceOption(args, 'position', NUMBER_POSITIONS),
        firstNumber: getIntegerOption(args, 'first', 1),
      }),
    ],
  },
  watermark: {
    usage: '<pdf> --text T [--opacity-percent 25]',
    async run(worker, args) {
      const opacity = Math.min(1, getIntegerOption(args, 'opacity-percent', 25) / 100);
      return [
        await worker.run('watermark', { ...args.source, text: getOption(args, 'text'), opacity }),
      ];
    },
  },
  'pages-per-sheet': {
    usage: `<pdf> [--count ${PAGES_PER_SHEET.join('|')}]`,
    async run(worker, args) {
      const pagesPerSheet = Number(
        getChoiceOption(args, 'count', PAGES_PER_SHEET.map(String)),
      ) as PagesPerSheet;
      return [await worker.run('pages-per-sheet', { ...args.source, pagesPerSheet })];
    },
  },
  'images-to-pdf': {
    usage: '<image>... [--page-size a4|image]',
    async run(worker, args) {
      const pageSize = getChoiceOption(args, 'page-size', ['a4', 'image']);
      return [await worker.run('images-to-pdf', { paths: getPaths(args), pageSize })];
    },
  },
  'card-sheet': {
    usage: '<front image> <back image> [--size actual|large]',
    async run(worker, args) {
      if (args.sources.length !== 2)
        throw new Error(`Expected 2 images, got ${args.sources.length}.`);
      const isEnlarged = getChoiceOption(args, 'size', ['actual', 'large']) === 'large';
      return [await worker.run('card-sheet', { paths: getPaths(args), isEnlarged })];
    },
  },
  'pdf-to-images': {
    usage: '<pdf> [--pages 1-3] [--dpi 150]',
    async run(worker, args) {
      const dotsPerInch = getIntegerOption(args, 'dpi', 150);
      const { selected } = await readPages(worker, args);
      return worker.run('pdf-to-images', { ...args.source, pageIndices: selected, dotsPerInch });
    },
  },
  'remove-password': {
    usage: '<pdf> --password P',
    run: async (worker, { source }) => [await worker.run('remove-password', source)],
  },
  'add-password': {
    usage: '<pdf> --new-password P',
    run: async (worker, args) => [
      await worker.run('add-password', {
        ...args.source,
        newPassword: getOption(args, 'new-password'),
      }),
    ],
  },
};
