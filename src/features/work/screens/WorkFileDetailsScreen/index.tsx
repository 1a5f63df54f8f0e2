import { useMutation } from '@tanstack/react-query';
import LandPlot from 'lucide-react-native/icons/land-plot';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { type ListRowProps, Screen, Text, ValueRow } from '@/components/ui';
import type { GataEntry, Party, WorkFile } from '@/database/schema/workFiles';
import { ReadinessSection } from '@/modules/readiness';
import { useServices } from '@/modules/services';
import { useUnitFormatter } from '@/modules/units';
import { updateWorkFile, useWorkFile, type WorkFileFields } from '@/modules/workFiles';
import type { ScreenProps } from '@/navigation/types';

import { EntrySection } from '../../components/EntrySection';
import { GataForm } from '../../components/GataForm';
import { PartyForm } from '../../components/PartyForm';

export function WorkFileDetailsScreen({
  navigation,
  route,
}: ScreenProps<'WorkFileDetails'>): ReactElement {
  const { t } = useTranslation('work');
  const query = useWorkFile(route.params.workFileId);
  return (
    <Screen title={t('file.details')} subtitle={query.data?.title} onBack={navigation.goBack}>
      <Text variant="caption" color="textSecondary">
        {t('file.detailsHint')}
      </Text>
      <QueryView query={query}>{workFile => workFile && <Details workFile={workFile} />}</QueryView>
    </Screen>
  );
}

function Details({ workFile }: { workFile: WorkFile }): ReactElement {
  const { t } = useTranslation('work');
  const services = useServices();
  const { formatArea } = useUnitFormatter();
  const update = useMutation({
    mutationFn: (changes: Partial<WorkFileFields>) =>
      updateWorkFile(services, workFile.id, changes),
  });
  const { gatas, parties } = workFile;
  const totalAreaM2 = gatas.reduce((total, { areaM2 }) => total + (areaM2 ?? 0), 0);
  const hasTotal = gatas.length > 1 && gatas.every(({ areaM2 }) => areaM2 !== null);
  const getText = (
    section: 'gatas' | 'parties',
  ): Record<'title' | 'add' | 'empty' | 'removed', string> => t(section, { returnObjects: true });

  const describeGata = ({ gata, khata, areaM2, holder }: GataEntry): ListRowProps => ({
    icon: LandPlot,
    title: t('gatas.numbered', { numbers: gata }),
    subtitle: [
      khata && t('gatas.khataNumbered', { number: khata }),
      areaM2 && formatArea(areaM2, 'hectare'),
      holder,
    ]
      .filter(Boolean)
      .join(' · '),
  });
  const describeParty = ({ name, guardianName, role, phone }: Party): ListRowProps => ({
    icon: User,
    title: name,
    subtitle: [t(`parties.roles.${role}`), guardianName, phone].filter(Boolean).join(' · '),
  });

  return (
    <>
      <EntrySection
        text={getText('gatas')}
        entries={gatas}
        newEntry={{
          khata: gatas.at(-1)?.khata ?? '',
          holder: gatas.at(-1)?.holder ?? '',
          gata: '',
          areaM2: null,
        }}
        describeEntry={describeGata}
        Form={GataForm}
        onChange={(entries, onSuccess) => update.mutate({ gatas: entries }, { onSuccess })}
        summary={
          hasTotal && (
            <ValueRow label={t('gatas.total')} value={formatArea(totalAreaM2, 'hectare')} />
          )
        }
      />
      <EntrySection<Party>
        text={getText('parties')}
        entries={parties}
        newEntry={{
          role: parties.length === 0 ? 'applicant' : 'respondent',
          name: '',
          guardianName: '',
          phone: '',
        }}
        describeEntry={describeParty}
        Form={PartyForm}
        onChange={(entries, onSuccess) => update.mutate({ parties: entries }, { onSuccess })}
      />
      <ReadinessSection workFile={workFile} />
    </>
  );
}
