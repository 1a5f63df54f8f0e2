import FileCheck from 'lucide-react-native/icons/file-check';
import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Screen, SectionHeader, Text } from '@/components/ui';
import { formatDateTime } from '@/i18n/dates';
import { useReports } from '@/modules/reports';
import { useSettings } from '@/modules/settings';
import type { ScreenProps } from '@/navigation/types';

import { TEMPLATE_IDS, TEMPLATES } from '../../templates';
import { TEMPLATE_ICONS } from './templateIcons';

/** The choice of a template, below the reports that have already been started. */
export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation('reports');
  const language = useSettings().lang;
  const source = route.params ?? {};
  const { data: earlierReports = [] } = useReports(source);

  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      {earlierReports.length > 0 && (
        <>
          <SectionHeader title={t('earlier')} />
          <RowGroup>
            {earlierReports.map(({ id, title, isUnfinished, updatedAt }) => (
              <ListRow
                key={id}
                icon={isUnfinished ? FilePen : FileCheck}
                tone={isUnfinished ? 'warning' : 'primary'}
                title={title}
                subtitle={`${t(isUnfinished ? 'unfinished' : 'finished')} · ${formatDateTime(updatedAt)}`}
                onPress={() => navigation.navigate('ReportForm', { reportId: id })}
              />
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeader title={t('chooseTemplate')} />
      <RowGroup>
        {TEMPLATE_IDS.map(templateId => (
          <ListRow
            key={templateId}
            icon={TEMPLATE_ICONS[templateId]}
            title={TEMPLATES[templateId].name[language]}
            subtitle={TEMPLATES[templateId].description[language]}
            onPress={() => navigation.navigate('ReportForm', { ...source, templateId })}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {t('notStatutory')}
      </Text>
    </Screen>
  );
}
