import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, Row } from '@/components/ui';
import type { Item } from '@/database/schema/items';
import { useItemActions } from '@/modules/items';
import { ItemRow } from '@/modules/itemViews';

interface AttachmentRowProps {
  item: Item;
  /** Replaces the description of the item. */
  subtitle?: string;
  onRemove: (itemId: string) => void;
}

/** Opens the item. Its button removes the item from the list without deleting it. */
export function AttachmentRow({ item, subtitle, onRemove }: AttachmentRowProps): ReactElement {
  const { t } = useTranslation('forms');
  const { openItem } = useItemActions();
  return (
    <Row gap="xxs">
      <Column isFlexible>
        <ItemRow
          item={item}
          trailing={null}
          onPress={() => openItem(item)}
          {...(subtitle && { subtitle })}
        />
      </Column>
      <IconButton
        icon={X}
        color="textSecondary"
        label={t('attachments.removeNamed', { title: item.title })}
        onPress={() => onRemove(item.id)}
      />
    </Row>
  );
}
