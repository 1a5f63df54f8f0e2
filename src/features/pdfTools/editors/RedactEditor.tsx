import SquarePlus from 'lucide-react-native/icons/square-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ToolFormProps } from '@/modules/toolFlow';

import { useOperation } from '../hooks/useOperation';
import { usePlacements } from '../hooks/usePlacements';
import { PlacementEditor } from './PlacementEditor';

export function RedactEditor(props: ToolFormProps): ReactElement {
  const { t } = useTranslation('pdfTools');
  const runOperation = useOperation(props);
  const placements = usePlacements(props.pageSizes);
  const regions = placements.all.map(({ pageIndex, box }) => ({ pageIndex, box }));
  return (
    <PlacementEditor
      form={props}
      placements={placements}
      hint={t('editor.redactHint')}
      addActions={[
        { label: t('editor.addBox'), icon: SquarePlus, onPress: placements.addRedaction },
      ]}
      onPressPage={placements.addRedaction}
      onSubmit={() =>
        runOperation(
          'redact',
          { ...props.source, regions },
          { notice: { message: t('editor.redacted') } },
        )
      }
    />
  );
}
