import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Trash from 'lucide-react-native/icons/trash';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { ActionSheet, Button, ChipGroup, Column, Row, Screen, StateView } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { SCAN_FILTERS } from '@contracts/documentWorker/scanOperations';

import { useDiscardScan } from '../../hooks/useDiscardScan';
import { useDraftPages, usePageEditor } from '../../hooks/useScanDraft';
import { PagePicture } from './PagePicture';
import { PageStrip } from './PageStrip';
import { PageToolbar } from './PageToolbar';

export function ScanReviewScreen({ navigation, route }: ScreenProps<'ScanReview'>): ReactElement {
  const { t } = useTranslation(['scanner', 'common']);
  const { destination } = route.params;
  const pagesQuery = useDraftPages();
  const { changePage, changePages } = usePageEditor(destination);
  const discardScan = useDiscardScan(navigation.goBack);
  const menu = useDisclosure();
  const [selectedIndex, setSelectedIndex] = useState(0);

  const pages = pagesQuery.data ?? [];
  const pageIndex = Math.min(selectedIndex, pages.length - 1);
  const page = pages[pageIndex];
  const addPages = (): void => {
    setSelectedIndex(pages.length);
    navigation.navigate('ScanCamera', { destination });
  };

  if (!page) {
    return (
      <Screen title={t('title')} onBack={navigation.goBack}>
        <QueryView query={pagesQuery}>
          {() => (
            <StateView
              icon={ScanLine}
              title={t('review.emptyTitle')}
              message={t('capture.hint')}
              action={{ label: t('review.addPage'), icon: Camera, onPress: addPages }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('title')}
      subtitle={t('review.position', { pageNumber: pageIndex + 1, pageCount: pages.length })}
      onBack={navigation.goBack}
      actions={[{ icon: EllipsisVertical, label: t('common:more'), onPress: menu.open }]}
      isScrollable={false}
      footer={
        <>
          <PageToolbar
            destination={destination}
            page={page}
            pageIndex={pageIndex}
            pageCount={pages.length}
          />
          <Row>
            <Button
              variant="secondary"
              icon={Plus}
              label={t('review.addPage')}
              onPress={addPages}
              isFlexible
            />
            <Button
              icon={ArrowRight}
              label={t('common:next')}
              onPress={() => navigation.navigate('ScanSave', { destination })}
              isFlexible
            />
          </Row>
        </>
      }
    >
      <Column isFlexible gap="xs" style={styles.content}>
        <PagePicture key={page.path} page={page} pageNumber={pageIndex + 1} />
        <ChipGroup
          options={SCAN_FILTERS.map(filter => ({ value: filter, label: t(`filters.${filter}`) }))}
          value={page.filter}
          onChange={filter => changePage(page.path, () => ({ filter }))}
        />
        {pages.length > 1 && (
          <PageStrip pages={pages} selectedIndex={pageIndex} onSelect={setSelectedIndex} />
        )}
      </Column>
      <ActionSheet
        isVisible={menu.isOpen}
        title={t('title')}
        onClose={menu.close}
        actions={[
          pages.length > 1 && {
            icon: WandSparkles,
            label: t('review.filterAll', { filter: t(`filters.${page.filter}`) }),
            onPress: () =>
              changePages(allPages => allPages.map(other => ({ ...other, filter: page.filter }))),
          },
          { icon: Trash, label: t('discard.action'), onPress: discardScan, isDestructive: true },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
