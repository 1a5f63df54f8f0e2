import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Column,
  Icon,
  ListRow,
  Row,
  RowGroup,
  SectionHeader,
  Text,
  ValueRow,
} from '@/components/ui';
import type { Division } from '@/domain/measurement/divideIntoLots';
import type { PlotAnalysis, PlotFormatter } from '@/modules/measurements';
import { spacing } from '@/theme';

import { LotFigures, LotSwatch } from '../../components/LotSummary';

const PAGE_SIZE = 20;
const MAX_SIDE_LINE_COUNT = 4;

interface PagedSectionProps<Entry> {
  title: string;
  entries: Entry[];
  renderEntry: (entry: Entry, index: number) => ReactNode;
}

function PagedSection<Entry>({ title, entries, renderEntry }: PagedSectionProps<Entry>) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>{entries.slice(0, shownCount).map(renderEntry)}</RowGroup>
      {entries.length > shownCount && (
        <Button
          variant="text"
          label={t('showMore')}
          onPress={() => setShownCount(2 * shownCount)}
        />
      )}
    </>
  );
}

interface DivisionProps {
  division: Division;
  formatter: PlotFormatter;
}

export function LotList({ division, formatter }: DivisionProps): ReactElement {
  const { t } = useTranslation('partition');
  return (
    <PagedSection
      title={t('lots')}
      entries={division.lots}
      renderEntry={(lot, index) => (
        <Row key={index} gap="md" align="flex-start" style={styles.lot}>
          <LotSwatch lotIndex={index} />
          <Column isFlexible gap="xxs">
            <Text variant="label">
              {`${formatter.formatLotName(lot, index)} · ${t('shareOf', { share: lot.shareText })}`}
            </Text>
            <LotFigures lot={lot} formatter={formatter} />
            <Text variant="caption" color="textSecondary" numberOfLines={MAX_SIDE_LINE_COUNT}>
              {lot.pieces.flatMap(formatter.listLotSides).join(' · ')}
            </Text>
          </Column>
        </Row>
      )}
    />
  );
}

export function NewCornerList({
  itemId,
  division,
  formatter,
}: DivisionProps & { itemId: string }): ReactElement {
  const { t } = useTranslation(['partition', 'measure']);
  const navigation = useNavigation();
  return (
    <PagedSection
      title={t('newCorners.title')}
      entries={division.newCorners}
      renderEntry={corner => {
        const guidanceProps = corner.position && {
          trailing: <Icon icon={Navigation} color="primary" />,
          onPress: () => navigation.navigate('StakeOut', { itemId, cornerLabel: corner.label }),
        };
        return (
          <ListRow
            key={corner.label}
            title={t('measure:corner', { label: corner.label })}
            subtitle={formatter.formatTapeOffset(corner)}
            {...guidanceProps}
          />
        );
      }}
    />
  );
}

export function SideList({
  analysis: { metrics, formatter },
}: {
  analysis: PlotAnalysis;
}): ReactElement {
  const { t } = useTranslation('measure');
  return (
    <PagedSection
      title={t('saved.sides')}
      entries={metrics.sideLengthsM}
      renderEntry={(lengthM, index) => (
        <ValueRow
          key={index}
          label={t('side', { side: formatter.formatSide(index) })}
          value={formatter.formatLength(lengthM)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  lot: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
