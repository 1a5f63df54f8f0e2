import { useMutation } from '@tanstack/react-query';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { PDF_ITEM_KINDS } from '@/modules/items';
import { ItemPicker } from '@/modules/itemViews';
import { usePorts } from '@/ports/PortsContext';

import {
  convertIncomingToToolFile,
  convertItemToToolFile,
  type ToolFile,
  type ToolFileKind,
} from './toolFiles';

interface ToolInputPickerProps {
  kind: ToolFileKind;
  isMultiple: boolean;
  isDisabled?: boolean;
  /** Receives at least one file, not yet validated. Pass images through `prepareImageInput`. */
  onPick: (files: ToolFile[]) => void;
}

/** Two rows: pick from the work files, or from the phone. */
export function ToolInputPicker({
  kind,
  isMultiple,
  isDisabled,
  onPick,
}: ToolInputPickerProps): ReactElement {
  const { t } = useTranslation('documents');
  const { pickers } = usePorts();
  const itemPicker = useDisclosure();
  const isPdf = kind === 'pdf';
  const pickFromPhone = useMutation({
    mutationFn: () =>
      isPdf
        ? pickers.pickFiles({ mimeTypes: ['application/pdf'], isMultiple })
        : pickers.pickImages({ isMultiple }),
    onSuccess: files => files.length > 0 && onPick(files.map(convertIncomingToToolFile)),
  });
  return (
    <>
      <RowGroup>
        <ListRow
          icon={FolderOpen}
          title={t('flow.fromWorkFiles')}
          isDisabled={isDisabled}
          onPress={itemPicker.open}
        />
        <ListRow
          icon={isPdf ? Smartphone : Images}
          title={t(isPdf ? 'flow.fromPhone' : 'flow.fromGallery')}
          isDisabled={isDisabled || pickFromPhone.isPending}
          onPress={pickFromPhone.mutate}
        />
      </RowGroup>
      <ItemPicker
        isVisible={itemPicker.isOpen}
        title={t(isPdf ? 'flow.choosePdf' : 'flow.chooseImage')}
        kinds={isPdf ? PDF_ITEM_KINDS : ['photo']}
        isMultiple={isMultiple}
        onClose={itemPicker.close}
        onPick={items => onPick(items.map(convertItemToToolFile))}
      />
    </>
  );
}
