import path from 'node:path';

import type { DocumentWorker } from '@/ports/documents';
import type { OutputFile, PdfSource } from '@contracts/documentWorker/files';

export interface CommandArguments {
  /** The first input, with the value of `--password`. */
  source: PdfSource;
  /** Every input, with absolute paths. There is at least one. */
  sources: PdfSource[];
  options: Record<string, string | undefined>;
}

export interface DocumentCommand {
  /** What follows the operation's name. Each `--name` in it is accepted as an option with a value. */
  usage: string;
  /** Returns files to copy to `--output`, or text to print or write there. */
  run(worker: DocumentWorker, args: CommandArguments): Promise<OutputFile[] | string>;
}

/** npm runs scripts in the project's root and keeps the caller's directory in INIT_CWD. */
export function resolveArgumentPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', filePath);
}

export function getOption({ options }: CommandArguments, name: string): string {
  const value = options[name];
  if (value === undefined) throw new Error(`Option --${name} is required.`);
  return value;
}

export function getIntegerOption(args: CommandArguments, name: string, fallback?: number): number {
  if (args.options[name] === undefined && fallback !== undefined) return fallback;
  const text = getOption(args, name);
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(`Option --${name} must be a positive integer, not "${text}".`);
  }
  return Number(text);
}

/** The first choice is the default. */
export function getChoiceOption<Choice extends string>(
  { options }: CommandArguments,
  name: string,
  choices: readonly Choice[],
): Choice {
  const text = options[name] ?? choices[0];
  const choice = choices.find(candidate => candidate === text);
  if (!choice) {
    throw new Error(`Option --${name} must be one of ${choices.join(', ')}, not "${text}".`);
  }
  return choice;
}
