import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { removeExtension } from '@/domain/fileNames';
import { useToast } from '@/hooks/useToast';
import { usePorts } from '@/ports/PortsContext';

import type { GataList, ReadingOptions } from '../../services/gataList/types';
import { parseGataList } from '../../services/parseGataList';
import { readGataFile } from '../../services/readGataFile';

/** A native text input stalls on a longer text, so that one is previewed but not edited. */
const MAX_EDITABLE_LENGTH = 50_000;

export interface ListImport {
  text: string;
  setText: (text: string) => void;
  isEditable: boolean;
  title: string;
  setTitle: (title: string) => void;
  /** Null while the text is being edited. */
  list: GataList | null;
  options: ReadingOptions;
  showPreview: (options?: ReadingOptions) => void;
  /** A text that is not editable is dropped. */
  showEditor: () => void;
  pasteClipboard: () => void;
  pickFile: () => void;
  isReadingFile: boolean;
  fileError: Error | null;
}

export function useListImport(source: 'paste' | 'file'): ListImport {
  const { t } = useTranslation('survey');
  const { clipboard, pickers, files } = usePorts();
  const showToast = useToast();
  const [text, setText] = useState('');
  const [title, setTitle] = useState('');
  const [options, setOptions] = useState<ReadingOptions | null>(null);
  const list = useMemo(() => options && parseGataList(text, options), [text, options]);
  const isEditable = text.length <= MAX_EDITABLE_LENGTH;

  const previewText = (newText: string): void => {
    setText(newText);
    setOptions({});
  };

  const fileImport = useMutation({
    meta: { isErrorShownInline: true },
    mutationFn: async () => {
      // File providers disagree on the type of a CSV file, so every file is offered.
      const [file] = await pickers.pickFiles({ isMultiple: false });
      if (!file) return;
      previewText(await readGataFile(files, file));
      setTitle(removeExtension(file.name));
    },
  });
  const { mutate: pickFile } = fileImport;
  useEffect(() => {
    if (source === 'file') pickFile();
  }, [source, pickFile]);

  const { mutate: pasteClipboard } = useMutation({
    mutationFn: async () => {
      const copiedText = await clipboard.getText();
      if (copiedText.trim() === '') showToast({ message: t('import.clipboardEmpty') });
      else previewText(copiedText);
    },
  });

  return {
    text,
    setText: newText => (newText.length > MAX_EDITABLE_LENGTH ? previewText : setText)(newText),
    isEditable,
    title,
    setTitle,
    list,
    options: options ?? {},
    showPreview: (newOptions = {}) => {
      fileImport.reset();
      setOptions(newOptions);
    },
    showEditor: () => {
      if (!isEditable) setText('');
      setOptions(null);
    },
    pasteClipboard,
    pickFile,
    isReadingFile: fileImport.isPending,
    fileError: fileImport.error,
  };
}
