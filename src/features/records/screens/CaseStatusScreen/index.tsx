import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner, Button, Screen, SelectField, TextField } from '@/components/ui';
import {
  type Court,
  COURTS,
  hasUsualShape,
  normalizeCaseNumber,
} from '@/domain/portals/courtCases';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/types';

import { OfflineBanner } from '../../components/OfflineBanner';
import type { CaseQuery } from '../../services/queries';
import { CaseResult } from './CaseResult';

const MAX_CASE_NUMBER_LENGTH = 60;

function createQuery(court: Court, text: string): CaseQuery | null {
  const caseNumber = normalizeCaseNumber(court, text);
  return caseNumber ? { kind: 'case', court, caseNumber } : null;
}

export function CaseStatusScreen({ navigation, route }: ScreenProps<'CaseStatus'>): ReactElement {
  const { t } = useTranslation('records');
  const { params = {} } = route;
  const isOnline = useIsOnline();
  const [court, setCourt] = useState(params.court ?? 'revenueCourts');
  const [text, setText] = useState(params.caseNumber ?? '');
  const [query, setQuery] = useState(() => (params.court ? createQuery(court, text) : null));
  const canSearch = isOnline && createQuery(court, text) !== null;

  function startSearch(): void {
    Keyboard.dismiss();
    if (canSearch) setQuery(createQuery(court, text));
  }

  if (query) {
    return (
      <CaseResult query={query} workFileId={params.workFileId} onBack={() => setQuery(null)} />
    );
  }
  const isUnusual = text.trim() !== '' && !hasUsualShape(court, text);
  return (
    <Screen
      title={t('kinds.case.title')}
      onBack={navigation.goBack}
      footer={
        <Button icon={Search} label={t('search')} isDisabled={!canSearch} onPress={startSearch} />
      }
    >
      <OfflineBanner />
      <SelectField
        label={t('case.court')}
        options={COURTS.map(value => ({ value, label: t(`portals.${value}`) }))}
        value={court}
        onChange={setCourt}
      />
      <TextField
        label={t(`case.courts.${court}.label`)}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_CASE_NUMBER_LENGTH}
        value={text}
        onChangeText={setText}
        onSubmitEditing={startSearch}
      />
      <Banner
        tone={isUnusual ? 'warning' : 'info'}
        title={isUnusual ? t('case.unusual') : undefined}
        message={t(`case.courts.${court}.shape`)}
      />
    </Screen>
  );
}
