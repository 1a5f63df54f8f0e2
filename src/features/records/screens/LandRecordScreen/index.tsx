import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui';
import { findDistrict } from '@/domain/districts';
import { parseSearchText } from '@/domain/portals/landQuery';
import { useDescribeVillage, usePortalBrowser } from '@/modules/portals';
import type { ScreenProps } from '@/navigation/types';

import { AssistancePanel } from '../../components/AssistancePanel';
import { BrowserScreen } from '../../components/BrowserScreen';
import { useAssistance } from '../../hooks/useAssistance';
import { describeQuery, type LandQuery } from '../../services/queries';
import { runLandLookup } from '../../services/runLookups';
import { LandFormFields } from './LandFormFields';
import { useLandForm } from './useLandForm';

type Props = ScreenProps<'LandRecord'>;

function readInitialQuery(params: Props['route']['params']): LandQuery | null {
  const { kind, village, searchField = 'gata', number = '' } = params;
  const searchText = parseSearchText(searchField, number);
  return village && searchText ? { kind, village, searchField, searchText } : null;
}

export function LandRecordScreen({ navigation, route: { params } }: Props): ReactElement {
  const { t } = useTranslation('records');
  const describeVillage = useDescribeVillage();
  const portalId = params.kind === 'khasra' ? 'khasra' : 'bhulekh';
  const browser = usePortalBrowser({ portalId, allowsPayment: params.kind === 'certified' });
  const form = useLandForm(params);
  const [query, setQuery] = useState(() => readInitialQuery(params));
  const assistance = useAssistance(browser, query, runLandLookup);
  const title = t(`kinds.${query?.kind ?? params.kind}.title`);

  function startSearch(): void {
    const values = form.submit();
    if (!values || !browser.isOnline) return;
    Keyboard.dismiss();
    if (browser.failure || browser.currentPortalId !== portalId) browser.restart();
    setQuery({ ...values, kind: params.kind });
  }

  function checkDispute(khatauni: LandQuery): void {
    // A khata or a holder can have many gatas, so the user names one.
    if (khatauni.searchField === 'gata') return setQuery({ ...khatauni, kind: 'dispute' });
    const { workFileId } = params;
    navigation.push('LandRecord', { kind: 'dispute', village: khatauni.village, workFileId });
  }

  const screenProps = { title, browser, workFileId: params.workFileId };
  if (!query) {
    const searchButton = { icon: Search, label: t('search'), isDisabled: !browser.isOnline };
    return (
      <BrowserScreen
        {...screenProps}
        subject={{ title, query: '', lookupKind: null, villageCode: null }}
        form={{
          content: <LandFormFields kind={params.kind} form={form} onSubmit={startSearch} />,
          footer: <Button {...searchButton} onPress={startSearch} />,
        }}
        onBack={navigation.goBack}
      />
    );
  }

  const { kind, village, searchField, searchText } = query;
  const summary = describeQuery(t, query);
  return (
    <BrowserScreen
      {...screenProps}
      subtitle={summary}
      subject={{
        title: `${title}, ${summary}`,
        query: `${summary} · ${describeVillage(village)} · ${village.villageCode}`,
        lookupKind: kind,
        villageCode: village.villageCode,
      }}
      panel={
        <AssistancePanel
          assistance={assistance}
          resultNote={kind === 'dispute' ? t('assist.disputeNote') : undefined}
          manualNote={kind === 'r6' || kind === 'certified' ? t(`assist.${kind}Note`) : undefined}
          values={[
            { label: t(`searchFields.${searchField}.name`), value: searchText },
            { label: t('village.label'), value: village.name },
            { label: t('village.code'), value: village.villageCode },
            { label: t('village.tehsil'), value: village.tehsilName },
            { label: t('village.district'), value: findDistrict(village.districtCode)?.hi ?? '' },
          ]}
        />
      }
      action={
        kind === 'khatauni' &&
        assistance.outcome !== null && {
          label: t('kinds.dispute.title'),
          onPress: () => checkDispute(query),
        }
      }
      onBack={() => setQuery(null)}
    />
  );
}
