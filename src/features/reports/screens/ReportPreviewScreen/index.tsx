import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { Banner, Button, Row, Screen } from '@/components/ui';
import { items } from '@/database/schema/items';
import { formatByteSize } from '@/i18n/quantities';
import { PdfReader } from '@/modules/documents';
import { readItem, useItemActions } from '@/modules/items';
import { useDatabaseQuery } from '@/modules/services';
import type { ScreenProps } from '@/navigation/types';

import { useCopyReportText } from '../../hooks/useCopyReportText';
import { getMaxSizeBytes } from '../../reportContent';
import { readReport } from '../../services/reportRepository';

export function ReportPreviewScreen({
  navigation,
  route,
}: ScreenProps<'ReportPreview'>): ReactElement {
  const { t } = useTranslation(['reports', 'common', 'work']);
  const { itemId } = route.params;
  const { sendItems, saveItemToPhone } = useItemActions();
  const copyText = useCopyReportText();
  const query = useDatabaseQuery({
    key: ['reportPreview', itemId],
    tables: [items],
    read: async ({ database }) => ({
      item: await readItem(database, itemId),
      report: await readReport(database, { itemId }),
    }),
  });

  return (
    <QueryScreen query={query} title={t('ready')} onBack={navigation.goBack}>
      {({ item, report }) => {
        const size = formatByteSize(item.sizeBytes);
        const maxSizeBytes = getMaxSizeBytes(report.content) ?? Infinity;
        const footer = (
          <>
            {item.sizeBytes > maxSizeBytes && (
              <Banner
                tone="warning"
                message={t('size.notReached', { target: formatByteSize(maxSizeBytes), size })}
              />
            )}
            <Row align="stretch">
              <Button
                isFlexible
                variant="secondary"
                icon={Pencil}
                label={t('edit')}
                onPress={navigation.goBack}
              />
              <Button
                isFlexible
                variant="secondary"
                icon={Copy}
                label={t('copyText')}
                onPress={() => copyText(report.content)}
              />
            </Row>
            <Button icon={Send} label={t('send')} onPress={() => sendItems([item])} />
          </>
        );
        return (
          <Screen
            isScrollable={false}
            title={t('ready')}
            subtitle={[
              t('common:saved'),
              t('work:items.pageCount', { count: item.pageCount ?? 0 }),
              size,
            ].join(' · ')}
            onBack={navigation.goBack}
            actions={[
              {
                icon: Download,
                label: t('common:saveToPhone'),
                onPress: () => saveItemToPhone(item),
              },
              { icon: Check, label: t('common:done'), onPress: navigation.popToTop },
            ]}
            footer={footer}
          >
            {item.path && <PdfReader path={item.path} />}
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
