import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/useConfirm';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { isPasswordError } from '@/modules/documents';
import { useServices } from '@/modules/services';
import type { PdfInfo } from '@contracts/documentWorker/coreOperations';

import { prepareImageInput, readToolInputs } from './toolFiles';
import type { ToolFile, ToolInputParams } from './toolFiles';
import type { Tool } from './tools';
import type { InputProblem, ToolInput, ToolInputs } from './types';
import { type PasswordRequest, usePasswordPrompt } from './usePasswordPrompt';

type OpenedInput = Omit<ToolInput, 'key'>;

/** Checks each picked file, asking for a password or consent where the file needs one. */
export function useToolInputs(
  tool: Tool,
  initialInputs: ToolInputParams,
): ToolInputs & { passwordRequest: PasswordRequest | undefined } {
  const { t } = useTranslation('pdfTools');
  const services = useServices();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const { request, askPassword, closePrompt } = usePasswordPrompt();
  const [list, setList] = useState<ToolInput[]>([]);

  async function confirmEditing(name: string, info: PdfInfo): Promise<boolean> {
    const confirmWarning = (warning: 'signed' | 'restricted') =>
      confirm({
        title: t(`input.${warning}Title`),
        message: t(`input.${warning}Message`, { name }),
        confirmLabel: t('input.continue'),
      });
    if (info.isDigitallySigned && !(await confirmWarning('signed'))) return false;
    return !info.isRestricted || confirmWarning('restricted');
  }

  async function unlockPdf(file: ToolFile, password?: string): Promise<OpenedInput | undefined> {
    const source = { path: file.path, password };
    try {
      return {
        ...file,
        source,
        info: await services.ports.documentWorker.run('read-info', source),
      };
    } catch (error) {
      if (!isPasswordError(error)) throw error;
      const typedPassword = await askPassword(file.title, error);
      return typedPassword === undefined ? undefined : unlockPdf(file, typedPassword);
    }
  }

  /** Resolves to undefined if the user backs out of a question. */
  async function openFile(file: ToolFile): Promise<OpenedInput | undefined> {
    if (tool.inputKind === 'image') {
      const image = await prepareImageInput(services, file);
      return { ...image, source: { path: image.path } };
    }
    const input = await unlockPdf(file).finally(closePrompt);
    return input?.info && (await confirmEditing(file.title, input.info)) ? input : undefined;
  }

  const opening = useMutation({
    mutationFn: async (params: ToolInputParams) => {
      const files = await readToolInputs(services, params);
      const freeSlotCount = tool.maxInputCount - list.length;
      const problems: InputProblem[] = [];
      for (const file of files.slice(0, freeSlotCount)) {
        try {
          const input = await openFile(file);
          const key = services.ports.createUuid();
          if (input) setList(current => [...current, { ...input, key }]);
        } catch (error) {
          problems.push({ title: file.title, message: getErrorMessage(error) });
        }
      }
      if (files.length > freeSlotCount) {
        problems.push({ message: t('input.tooMany', { maxInputCount: tool.maxInputCount }) });
      }
      return problems;
    },
  });

  const { mutate: openInputs } = opening;
  useEffect(() => openInputs(initialInputs), [initialInputs, openInputs]);

  return {
    list,
    isOpening: opening.isPending,
    problems: opening.data ?? [],
    passwordRequest: request,
    add: files => openInputs({ files }),
    remove: index => setList(list.filter((_, otherIndex) => otherIndex !== index)),
    moveUp: index =>
      setList([
        ...list.slice(0, index - 1),
        ...list.slice(index - 1, index + 1).reverse(),
        ...list.slice(index + 1),
      ]),
  };
}
