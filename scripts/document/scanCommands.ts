import type { DocumentCommand } from './command';

export const scanCommands: Record<string, DocumentCommand> = {};
