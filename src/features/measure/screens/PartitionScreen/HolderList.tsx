import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Network from 'lucide-react-native/icons/network';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  Column,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  SectionHeader,
  Text,
  TextField,
} from '@/components/ui';
import { parseShare } from '@/domain/ansh';
import { MAX_HOLDER_COUNT, MIN_HOLDER_COUNT } from '@/domain/measurement/divideIntoLots';
import {
  appendHolder,
  equalizeShares,
  type Holder,
  removeHolder,
  swapHolders,
} from '@/domain/measurement/editHolders';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToast } from '@/hooks/useToast';
import { SharePicker } from '@/modules/familyTrees';
import type { PlotAnalysis } from '@/modules/measurements';
import { createStyleHook, spacing } from '@/theme';

import { LotFigures, type LotOutcome, LotSwatch } from '../../components/LotSummary';

interface HolderListProps {
  holders: Holder[];
  analysis: PlotAnalysis;
  workFileId: string | null;
  onChange: (holders: Holder[]) => void;
}

type HolderCardProps = Omit<HolderListProps, 'workFileId'> & { holder: Holder; index: number };

/** What a share comes to while the shares do not yet add up, and there are no lots. */
function estimateLot(share: number, { plot, metrics }: PlotAnalysis): LotOutcome {
  const recordedAreaM2 = plot.recordedAreaM2 && share * plot.recordedAreaM2;
  return { areaM2: share * metrics.areaM2, recordedAreaM2, frontageM: null, pieces: [] };
}

function HolderCard({ holder, index, holders, analysis, onChange }: HolderCardProps): ReactElement {
  const { t } = useTranslation('partition');
  const styles = useStyles();
  const number = index + 1;
  const share = parseShare(holder.share);
  const lot = analysis.division?.lots[index] ?? (share && estimateLot(share.valueOf(), analysis));
  const isShareInvalid = holder.share.trim() !== '' && !share;
  const changeHolder = (changes: Partial<Holder>) =>
    onChange(holders.map(other => (other === holder ? { ...holder, ...changes } : other)));

  return (
    <Card style={styles.card}>
      <Row gap="xxs" style={styles.header}>
        <LotSwatch lotIndex={index} />
        <Text variant="label" style={styles.title}>
          {t('lot', { number })}
        </Text>
        <IconButton
          icon={ArrowUp}
          label={t('holders.moveUp', { number })}
          isDisabled={index === 0}
          onPress={() => onChange(swapHolders(holders, index, index - 1))}
        />
        <IconButton
          icon={ArrowDown}
          label={t('holders.moveDown', { number })}
          isDisabled={number === holders.length}
          onPress={() => onChange(swapHolders(holders, index, index + 1))}
        />
        <IconButton
          icon={Trash2}
          color="danger"
          label={t('holders.remove', { number })}
          isDisabled={holders.length <= MIN_HOLDER_COUNT}
          onPress={() => onChange(removeHolder(holders, index))}
        />
      </Row>
      <Row align="flex-start">
        <View style={styles.name}>
          <TextField
            label={t('holders.name')}
            aria-label={t('holders.numberedName', { number })}
            value={holder.name}
            onChangeText={name => changeHolder({ name })}
          />
        </View>
        <Column isFlexible>
          <TextField
            label={t('holders.share')}
            aria-label={t('holders.numberedShare', { number })}
            value={holder.share}
            error={isShareInvalid ? t('holders.shareInvalid') : undefined}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            selectTextOnFocus
            onChangeText={text => changeHolder({ share: text })}
          />
        </Column>
      </Row>
      <View style={styles.figures}>
        {lot && <LotFigures lot={lot} formatter={analysis.formatter} />}
      </View>
    </Card>
  );
}

/** The co-holders in the order of their lots. */
export function HolderList({ workFileId, ...cardProps }: HolderListProps): ReactElement {
  const { holders, onChange } = cardProps;
  const { t } = useTranslation(['partition', 'common']);
  const showToast = useToast();
  const sharePicker = useDisclosure();

  function replaceHolders(newHolders: Holder[]): boolean {
    const limits = { min: MIN_HOLDER_COUNT, max: MAX_HOLDER_COUNT };
    if (newHolders.length < limits.min || newHolders.length > limits.max) {
      showToast({ message: t('holders.countInvalid', limits), isError: true });
      return false;
    }
    onChange(newHolders.map(({ name, share }) => ({ name, share })));
    return true;
  }

  function takeHolders(heirs: Holder[]): void {
    const action = { label: t('common:undo'), onPress: () => onChange(holders) };
    if (replaceHolders(heirs)) showToast({ message: t('holders.taken'), action });
  }

  return (
    <>
      <SectionHeader
        title={t('holders.title')}
        action={{ label: t('holders.equalize'), onPress: () => onChange(equalizeShares(holders)) }}
      />
      <Text variant="caption" color="textSecondary">
        {t('holders.shareHint')}
      </Text>
      {holders.map((holder, index) => (
        <HolderCard key={index} holder={holder} index={index} {...cardProps} />
      ))}
      <RowGroup>
        <ListRow
          icon={UserPlus}
          title={t('holders.add')}
          trailing={null}
          onPress={() => replaceHolders(appendHolder(holders))}
        />
        <ListRow icon={Network} title={t('holders.fromAnsh')} onPress={sharePicker.open} />
      </RowGroup>
      <SharePicker
        isVisible={sharePicker.isOpen}
        workFileId={workFileId}
        onSelect={takeHolders}
        onClose={sharePicker.close}
      />
    </>
  );
}

const useStyles = createStyleHook(({ typography }) => ({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.md, gap: spacing.xs },
  header: { marginRight: -spacing.md },
  title: { flex: 1, marginLeft: spacing.sm },
  name: { flex: 2 },
  // Two lines are reserved, so that the fields do not move while a share is being typed.
  figures: { minHeight: 2 * typography.caption.lineHeight + spacing.xxs },
}));
