import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Button, Card, RowGroup, SectionHeader, Text } from '@/components/ui';
import { useItems } from '@/modules/items';
import { ItemRow } from '@/modules/itemViews';

const FIRST_ROW_COUNT = 3;
const ADDED_ROW_COUNT = 20;

export function SavedRecords(): ReactElement {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT);
  const query = useItems({ kinds: ['portalPdf'], limit: rowCount + 1 });
  return (
    <>
      <SectionHeader title={t('saved.title')} />
      <QueryView query={query}>
        {items =>
          items.length === 0 ? (
            <Card>
              <Text variant="detail" color="textSecondary">
                {t('saved.empty')}
              </Text>
            </Card>
          ) : (
            <RowGroup>
              {items.slice(0, rowCount).map(item => (
                <ItemRow
                  key={item.id}
                  item={item}
                  onPress={() => navigation.navigate('PdfViewer', { itemId: item.id })}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      {(query.data?.length ?? 0) > rowCount && (
        <Button
          variant="text"
          label={t('saved.more')}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </>
  );
}
