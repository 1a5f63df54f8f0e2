import { readFile } from 'node:fs/promises';

import { composeDocument, type ComposedDocument } from '@/modules/documents/composeDocument';

import { type DocumentCommand, getIntegerOption } from './command';

export const coreCommands: Record<string, DocumentCommand> = {
  'lay-out': {
    usage: '<document.json with language, title and content>',
    async run(worker, { source }) {
      const document = JSON.parse(await readFile(source.path, 'utf8')) as ComposedDocument;
      return [await composeDocument(worker, document)];
    },
  },
  'read-info': {
    usage: '<pdf>',
    run: async (worker, { source }) =>
      JSON.stringify(await worker.run('read-info', source), null, 2),
  },
  'render-page': {
    usage: '<pdf> [--page 1] [--width 1240]',
    async run(worker, args) {
      const pageIndex = getIntegerOption(args, 'page', 1) - 1;
      const widthPx = getIntegerOption(args, 'width', 1240);
      return [await worker.run('render-page', { ...args.source, pageIndex, widthPx })];
    },
  },
  'extract-text': {
    usage: '<pdf>',
    run: async (worker, { source }) =>
      (await worker.run('extract-text', source)).pageTexts.join('\n\f'),
  },
};
