import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { MarkPicture } from '@/database/schema/markPictures';
import { prepareJpeg } from '@/modules/photos';
import { useServices } from '@/modules/services';
import type { ToolFormProps } from '@/modules/toolFlow';
import type { MarkContent } from '@contracts/documentWorker/pdfToolOperations';

import type { PlacementEditorProps } from '../editors/PlacementEditor';
import { keepMarkPicture } from '../services/markPictures';
import { useOperation } from './useOperation';
import { usePlacements } from './usePlacements';

type MarkPhoto = Pick<MarkPicture, 'kind' | 'path'>;

export interface MarkActions {
  addMark: (content: MarkContent) => void;
  /** Removes the paper from a new photo, places the rest and keeps it for next time. */
  addPhoto: (photo: MarkPhoto) => void;
}

interface MarkEditor extends MarkActions {
  editorProps: Omit<PlacementEditorProps, 'addActions'>;
}

export function useMarkEditor(form: ToolFormProps): MarkEditor {
  const { t } = useTranslation('pdfTools');
  const services = useServices();
  const { documentWorker } = services.ports;
  const runOperation = useOperation(form);
  const placements = usePlacements(form.pageSizes);

  const markCreation = useMutation({
    mutationFn: (content: MarkContent) => documentWorker.run('create-mark', content),
    onSuccess: placements.addMark,
  });
  const photoImport = useMutation({
    mutationFn: async ({ kind, path }: MarkPhoto) => {
      const mark = await documentWorker.run('create-mark', {
        kind: 'photo',
        path: await prepareJpeg(services, path),
      });
      await keepMarkPicture(services, kind, mark.previewPath);
      return mark;
    },
    onSuccess: placements.addMark,
  });

  function submit(): void {
    const marks = placements.all.flatMap(({ pageIndex, box, mark }) =>
      mark ? [{ pageIndex, box, markPath: mark.pdfPath }] : [],
    );
    runOperation('add-marks', { ...form.source, placements: marks });
  }

  return {
    editorProps: {
      form,
      placements,
      hint: t(placements.all.length > 0 ? 'editor.markHint' : 'editor.addHint'),
      isBusy: markCreation.isPending || photoImport.isPending,
      onPressPage: () => placements.select(undefined),
      onSubmit: submit,
    },
    addMark: markCreation.mutate,
    addPhoto: photoImport.mutate,
  };
}
