import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeader } from '@/components/ui';
import type { Item } from '@/database/schema/items';
import { useDisclosure } from '@/hooks/useDisclosure';
import { AttachmentRow, useItemsById } from '@/modules/attachments';
import { PDF_ITEM_KINDS } from '@/modules/items';
import { ItemPicker } from '@/modules/itemViews';
import { useSettings } from '@/modules/settings';

import type { ReportEditor } from '../hooks/useReportEditor';
import { createEnclosureLabel } from '../layout/letter';

interface ReportAttachmentsProps {
  editor: ReportEditor;
  kind: 'measurement' | 'familyTree' | 'enclosure';
}

/** The report's drawings or its enclosures, with a row that adds more. */
export function ReportAttachments({ editor, kind }: ReportAttachmentsProps): ReactElement {
  const { t } = useTranslation('reports');
  const language = useSettings().lang;
  const picker = useDisclosure();
  const isEnclosure = kind === 'enclosure';
  const list = isEnclosure ? 'enclosureItemIds' : 'drawingItemIds';
  const attachedItems = useItemsById(editor.content[list]);

  const handlePick = (items: Item[]): void => {
    if (isEnclosure)
      editor.attach(
        list,
        items.map(item => item.id),
      );
    else items.forEach(item => editor.attachDrawing(item));
  };

  return (
    <>
      <SectionHeader title={t(`${kind}.title`)} />
      <RowGroup>
        {attachedItems.map((item, index) => (
          <AttachmentRow
            key={item.id}
            item={item}
            subtitle={isEnclosure ? createEnclosureLabel(index, language) : undefined}
            onRemove={itemId => editor.detach(list, itemId)}
          />
        ))}
        <ListRow icon={Plus} title={t(`${kind}.add`)} trailing={null} onPress={picker.open} />
      </RowGroup>
      <ItemPicker
        isMultiple={isEnclosure}
        isVisible={picker.isOpen}
        title={t(`${kind}.add`)}
        kinds={isEnclosure ? PDF_ITEM_KINDS : [kind]}
        workFileId={editor.form.workFileId}
        onClose={picker.close}
        onPick={handlePick}
      />
    </>
  );
}
