// Runs one document worker operation in Chromium. Without arguments it lists the operations.
import { existsSync } from 'node:fs';
import { copyFile, mkdir, realpath, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { AppError } from '@/domain/AppError';
import { createNodeDocumentWorker } from '@dev/node/createNodeDocumentWorker';

import { buildWorker } from '../buildWorker';
import { type CommandArguments, type DocumentCommand, resolveArgumentPath } from './command';
import { coreCommands } from './coreCommands';
import { pdfToolCommands } from './pdfToolCommands';
import { scanCommands } from './scanCommands';

const COMMANDS = new Map(Object.entries({ ...coreCommands, ...pdfToolCommands, ...scanCommands }));

const USAGE = [
  'Usage: npm run document -- <operation> <input>... [--password P] --output <file>',
  ...[...COMMANDS].map(([name, command]) => `  ${name} ${command.usage}`),
].join('\n');

function parseArguments(command: DocumentCommand, argumentList: string[]): CommandArguments {
  const optionNames = ['output', 'password', ...(command.usage.match(/(?<=--)[a-z-]+/g) ?? [])];
  const { values: options, positionals } = parseArgs({
    args: argumentList,
    options: Object.fromEntries(optionNames.map(name => [name, { type: 'string' as const }])),
    allowPositionals: true,
  });
  const sources = positionals.map(inputPath => ({
    path: resolveArgumentPath(inputPath),
    password: options.password,
  }));
  const [source] = sources;
  if (!source) throw new Error(`No input file was given.\n${USAGE}`);
  return { source, sources, options };
}

/** Several outputs for `out.pdf` are named `out-1.pdf`, `out-2.pdf` and so on. */
function getOutputPath(outputOption: string, outputIndex: number, outputCount: number): string {
  const { dir, name, ext } = path.parse(resolveArgumentPath(outputOption));
  return path.join(dir, `${name}${outputCount > 1 ? `-${outputIndex + 1}` : ''}${ext}`);
}

async function prepareOutputPath(outputPath: string, { sources }: CommandArguments): Promise<void> {
  const inputPaths = await Promise.all(sources.map(source => realpath(source.path)));
  if (existsSync(outputPath) && inputPaths.includes(await realpath(outputPath))) {
    throw new Error(`Output "${outputPath}" would overwrite an input.`);
  }
  await mkdir(path.dirname(outputPath), { recursive: true });
}

async function runCommand([operation = '', ...argumentList]: string[]): Promise<void> {
  const command = COMMANDS.get(operation);
  if (!command) throw new Error(operation ? `Unknown operation "${operation}".\n${USAGE}` : USAGE);
  const args = parseArguments(command, argumentList);
  const { output } = args.options;

  await buildWorker();
  const { worker, resolvePath, close } = createNodeDocumentWorker();
  try {
    const result = await command.run(worker, args);
    if (output === undefined) {
      if (typeof result !== 'string') throw new Error('Option --output is required.');
      console.log(result);
    } else if (typeof result === 'string') {
      await prepareOutputPath(resolveArgumentPath(output), args);
      await writeFile(resolveArgumentPath(output), result);
    } else {
      for (const [outputIndex, file] of result.entries()) {
        const outputPath = getOutputPath(output, outputIndex, result.length);
        await prepareOutputPath(outputPath, args);
        await copyFile(resolvePath(file.path), outputPath);
        console.log(`${outputPath}: ${file.sizeBytes} bytes`);
      }
    }
  } finally {
    await close();
  }
}

runCommand(process.argv.slice(2)).catch((error: Error) => {
  console.error(error instanceof AppError ? `${error.kind}: ${error.message}` : error.message);
  process.exitCode = 1;
});
