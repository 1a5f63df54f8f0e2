import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { ReorderList } from '@/components/ReorderList';
import { Button, Row, Screen, Text } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';

import { PageThumbnail, THUMBNAIL_SIZE } from '../../components/PageThumbnail';
import { useDraftPages, usePageEditor } from '../../hooks/useScanDraft';
import type { DraftPage } from '../../services/scanDraft';

const ROW_HEIGHT = THUMBNAIL_SIZE.height + spacing.xl;

export function ScanReorderScreen({ navigation, route }: ScreenProps<'ScanReorder'>): ReactElement {
  const { t } = useTranslation(['scanner', 'common']);
  const pagesQuery = useDraftPages();
  const { changePages } = usePageEditor(route.params.destination);
  // Shown at once, so that a dropped row does not jump back until the draft is stored.
  const [reorderedPages, setReorderedPages] = useState<DraftPage[] | null>(null);

  function reorderPages(pages: DraftPage[]): void {
    setReorderedPages(pages);
    changePages(() => pages);
  }

  return (
    <Screen
      title={t('reorder.title')}
      subtitle={t('reorder.hint')}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={<Button icon={Check} label={t('common:done')} onPress={navigation.goBack} />}
    >
      <QueryView query={pagesQuery}>
        {pages => (
          <ReorderList
            values={reorderedPages ?? pages}
            rowHeight={ROW_HEIGHT}
            getKey={page => page.path}
            getHandleLabel={(_, index) => t('reorder.handle', { pageNumber: index + 1 })}
            onChange={reorderPages}
            renderRow={(page, index) => (
              <Row gap="md">
                <PageThumbnail page={page} />
                <Text variant="bodyStrong">{t('pageNumber', { pageNumber: index + 1 })}</Text>
              </Row>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
