import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/types';

import { ItemViewer } from '../../components/ItemViewer';
import { UnsavedFileViewer } from '../../components/UnsavedFileViewer';

export function PdfViewerScreen({ route: { params } }: ScreenProps<'PdfViewer'>): ReactElement {
  return 'itemId' in params ? (
    <ItemViewer itemId={params.itemId} />
  ) : (
    <UnsavedFileViewer key={params.path} {...params} />
  );
}
