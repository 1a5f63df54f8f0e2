import type { ToolFormProps, ToolOutcome } from '@/modules/toolFlow';
import { usePorts } from '@/ports/PortsContext';
import type { OperationInput } from '@contracts/documentWorker/operations';
import type { PdfToolOperations } from '@contracts/documentWorker/pdfToolOperations';

type FileOperationName = Exclude<keyof PdfToolOperations, 'create-mark'>;

type RunOperation = <Name extends FileOperationName>(
  operation: Name,
  input: OperationInput<Name>,
  details?: Omit<ToolOutcome, 'outputs'>,
) => void;

/** Returns the function with which a form runs one worker operation and shows its files. */
export function useOperation({ run }: ToolFormProps): RunOperation {
  const { documentWorker } = usePorts();
  return (operation, input, details) =>
    run(async options => {
      const output = await documentWorker.run<FileOperationName>(operation, input, options);
      return { outputs: Array.isArray(output) ? output : [output], ...details };
    });
}
