import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/useToast';
import { useServices } from '@/modules/services';

import { convertToOutgoingFile, saveToolFile, type ToolFile } from './toolFiles';

export interface ToolFileActions {
  send: () => void;
  saveToPhone: () => void;
  saveAsItems: (workFileId: string | null) => void;
  isSaving: boolean;
  /** The files are items now. */
  isSaved: boolean;
  /** The files have been saved or sent in some way, so leaving loses nothing. */
  isDelivered: boolean;
}

export function useToolFileActions(files: ToolFile[]): ToolFileActions {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const { pickers, shareSheet } = services.ports;
  const savedPaths = useRef(new Set<string>());

  const send = useMutation({
    mutationFn: () => shareSheet.sendFiles(files.map(convertToOutgoingFile)),
  });
  const saveToPhone = useMutation({
    mutationFn: async () => {
      for (const file of files) {
        if (!(await pickers.saveFile(convertToOutgoingFile(file)))) return false;
      }
      return true;
    },
    onSuccess: isSaved => isSaved && showToast({ message: t('savedToPhone') }),
  });
  const saveAsItems = useMutation({
    mutationFn: async (workFileId: string | null) => {
      // A retry after a failure saves only the files that remain.
      for (const file of files.filter(({ path }) => !savedPaths.current.has(path))) {
        await saveToolFile(services, file, workFileId);
        savedPaths.current.add(file.path);
      }
    },
    onSuccess: () => showToast({ message: t('saved') }),
  });

  return {
    send: send.mutate,
    saveToPhone: saveToPhone.mutate,
    saveAsItems: saveAsItems.mutate,
    isSaving: saveAsItems.isPending,
    isSaved: saveAsItems.isSuccess,
    isDelivered: saveAsItems.isSuccess || send.isSuccess || saveToPhone.data === true,
  };
}
