import type { ComponentProps } from 'react';

import type { Banner } from '@/components/ui';
import type { PdfInfo } from '@contracts/documentWorker/coreOperations';
import type { OutputFile, PdfSource, Size } from '@contracts/documentWorker/files';

import type { ToolFile } from './toolFiles';
import type { Tool } from './tools';
import type { ToolTask } from './useToolJob';

/** A file that has been checked and can be opened. */
export interface ToolInput extends ToolFile {
  /** Tells apart two picks of one file. */
  key: string;
  source: PdfSource;
  /** Absent for an image. */
  info?: PdfInfo;
}

export interface InputProblem {
  title?: string;
  message: string;
}

export interface ToolInputs {
  list: ToolInput[];
  isOpening: boolean;
  /** Why files of the last pick were left out. */
  problems: InputProblem[];
  add: (files: ToolFile[]) => void;
  remove: (index: number) => void;
  moveUp: (index: number) => void;
}

export interface ToolOutcome {
  outputs: OutputFile[];
  /** The password that the outputs have. */
  password?: string;
  notice?: ComponentProps<typeof Banner>;
}

export interface ToolSetup {
  tool: Tool;
  inputs: ToolInputs;
}

/** What every tool's form gets once there is at least one input. */
export interface ToolFormProps extends ToolSetup {
  /** The first input. */
  source: PdfSource;
  /** Of the first input; empty for an image. */
  pageSizes: Size[];
  /** True while the result covers the form, which stays mounted to keep its options. */
  hasResult: boolean;
  run: (task: ToolTask<ToolOutcome>) => void;
}
