import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps, RowGroup, SectionHeader } from '@/components/ui';
import { formatDateTime } from '@/i18n/dates';
import { useDraftList } from '@/modules/drafts';
import { ITEM_ICONS } from '@/modules/items';
import { useUnfinishedReports } from '@/modules/reports';

const MAX_REPORT_COUNT = 3;
const DRAFT_ROUTES = { measurement: 'Measure', scan: 'Scanner' } as const;

function isOfferedDraft(draftId: string): draftId is keyof typeof DRAFT_ROUTES {
  return draftId in DRAFT_ROUTES;
}

export function UnfinishedWork(): ReactElement | null {
  const { t } = useTranslation('home');
  const { navigate } = useNavigation();
  const { data: drafts = [] } = useDraftList();
  const { data: reports = [] } = useUnfinishedReports();
  const draftRows = drafts.flatMap(({ id, updatedAt }): (ListRowProps & { id: string })[] =>
    isOfferedDraft(id)
      ? [
          {
            id,
            icon: ITEM_ICONS[id],
            title: t(`drafts.${id}`),
            subtitle: formatDateTime(updatedAt),
            onPress: () => navigate(DRAFT_ROUTES[id]),
          },
        ]
      : [],
  );
  const reportRows = reports.slice(0, MAX_REPORT_COUNT).map(({ id, title, updatedAt }) => ({
    id,
    title,
    icon: ITEM_ICONS.report,
    subtitle: formatDateTime(updatedAt),
    onPress: () => navigate('ReportForm', { reportId: id }),
  }));
  const rows = [...draftRows, ...reportRows];
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('unfinished')} />
      <RowGroup>
        {rows.map(({ id, ...rowProps }) => (
          <ListRow key={id} tone="warning" {...rowProps} />
        ))}
      </RowGroup>
    </>
  );
}
