import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Banner, Button, Column, ListRow, SearchField, Text } from '@/components/ui';
import { foldSearchText } from '@/domain/searchText';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { usePorts } from '@/ports/PortsContext';
import { spacing, useTheme } from '@/theme';

import { downloadPlaces, loadPlaces, type Place } from '../bhuNaksha/placeLists';
import type { BhuNakshaClient } from '../bhuNaksha/requestBhuNaksha';

/** A tehsil has up to 800 villages, and a sheet renders all of its rows at once. */
const MAX_ROW_COUNT = 80;

interface PlaceChoiceProps {
  label: string;
  onSelect: (place: Place) => void;
}

export function PlaceList({
  label,
  places,
  onSelect,
}: PlaceChoiceProps & { places: (Place & { description?: string })[] }): ReactElement {
  const { t } = useTranslation('records');
  const [query, setQuery] = useState('');
  const foldedQuery = foldSearchText(query.trim());
  const matches = places.filter(({ value, code, description = code }) =>
    foldSearchText(`${value} ${description}`).includes(foldedQuery),
  );
  return (
    <>
      <Column style={styles.padded}>
        <SearchField label={label} value={query} onChangeText={setQuery} />
      </Column>
      {matches.slice(0, MAX_ROW_COUNT).map(place => (
        <ListRow
          key={place.code}
          title={place.value}
          subtitle={place.description ?? place.code}
          onPress={() => onSelect(place)}
        />
      ))}
      {(matches.length === 0 || matches.length > MAX_ROW_COUNT) && (
        <Text variant="caption" color="textSecondary" align="center" style={styles.padded}>
          {t(matches.length === 0 ? 'village.noMatches' : 'village.narrowSearch')}
        </Text>
      )}
    </>
  );
}

export function PortalPlaceList({
  request,
  parentCodes,
  ...choiceProps
}: PlaceChoiceProps & { request: BhuNakshaClient; parentCodes: string[] }): ReactElement {
  const { t } = useTranslation('records');
  const { colors } = useTheme();
  const { keyValueStore } = usePorts();
  const getErrorMessage = useErrorMessage();
  const places = useQuery({
    queryKey: ['portalPlaces', ...parentCodes],
    queryFn: () => loadPlaces(keyValueStore, request, parentCodes),
    retry: false,
  });
  const refresh = useMutation({
    mutationFn: () => downloadPlaces(keyValueStore, request, parentCodes),
    onSuccess: () => places.refetch(),
  });

  if (places.data) {
    return (
      <>
        <PlaceList places={places.data} {...choiceProps} />
        <Button
          variant="text"
          label={t('village.refresh')}
          isBusy={refresh.isPending}
          onPress={() => refresh.mutate()}
        />
      </>
    );
  }
  return (
    <Column gap="sm" style={styles.padded}>
      {places.error ? (
        <Banner
          tone="warning"
          message={getErrorMessage(places.error)}
          action={{ label: t('browser.retry'), onPress: () => void places.refetch() }}
        />
      ) : (
        <>
          <ActivityIndicator color={colors.primary} />
          <Text variant="detail" color="textSecondary" align="center">
            {t('village.loading')}
          </Text>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
