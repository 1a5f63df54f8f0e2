import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Eraser from 'lucide-react-native/icons/eraser';
import Save from 'lucide-react-native/icons/save';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup, Screen, Text } from '@/components/ui';
import { formatShare } from '@/domain/ansh';
import { getShareBalance, type ShareBalance } from '@/domain/measurement/editHolders';
import { useDisclosure } from '@/hooks/useDisclosure';
import { type PlotAnalysis, SketchView } from '@/modules/measurements';

import { PlotDetailsSheet } from '../../components/PlotDetailsSheet';
import { usePartitionEditor } from '../../hooks/usePartitionEditor';
import type { PartitionStart } from '../../services/partitionDraft';
import { DirectionControls } from './DirectionControls';
import { HolderList } from './HolderList';

const SKETCH_HEIGHT = 280;

function BalanceText({ balance, analysis }: { balance: ShareBalance; analysis: PlotAnalysis }) {
  const { t } = useTranslation('partition');
  const text =
    'share' in balance
      ? t(`sum.${balance.status}`, {
          share: formatShare(balance.share),
          area: analysis.formatter.formatHectares(
            balance.share.valueOf() * analysis.metrics.areaM2,
          ),
        })
      : t(`sum.${balance.status}`);
  const color = balance.status === 'complete' ? 'primary' : 'warning';
  return (
    <Text variant="captionStrong" color={color} align="center" aria-live="polite">
      {text}
    </Text>
  );
}

export function PartitionEditor({ start }: { start: PartitionStart }): ReactElement {
  const { t } = useTranslation(['partition', 'measure']);
  const navigation = useNavigation();
  const editor = usePartitionEditor(start);
  const { measurement } = start;
  const { plot, analysis } = editor;
  const plan = plot.partition;
  const { formatter, metrics } = analysis;
  const detailsSheet = useDisclosure();
  const balance = getShareBalance(plan.holders);

  const highlightedSideIndex = plan.direction.kind === 'bearing' ? null : plan.direction.sideIndex;
  const sketchInput = useMemo(
    () => ({ ...analysis.sketchInput, highlightedSideIndex }),
    [analysis, highlightedSideIndex],
  );

  const detailsSummary = [
    plot.recordedAreaM2 &&
      t('recordedShare', { area: formatter.formatHectares(plot.recordedAreaM2) }),
    formatter.units.getUnitName(plot.lengthUnit),
  ];
  const discardAction = {
    icon: Eraser,
    label: t('measure:menu.revert'),
    onPress: editor.discardChanges,
  };
  const footer = (
    <>
      <BalanceText balance={balance} analysis={analysis} />
      <Button
        icon={Save}
        label={t('save')}
        isDisabled={balance.status !== 'complete'}
        isBusy={editor.isSaving}
        onPress={editor.save}
      />
    </>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={`${measurement.title} · ${formatter.formatHectares(metrics.areaM2)}`}
      onBack={navigation.goBack}
      actions={editor.hasChanges ? [discardAction] : []}
      footer={footer}
    >
      <SketchView input={sketchInput} height={SKETCH_HEIGHT} />
      <DirectionControls
        direction={plan.direction}
        analysis={analysis}
        onChange={direction => editor.changePlan({ direction })}
      />
      <HolderList
        holders={plan.holders}
        analysis={analysis}
        workFileId={measurement.workFileId}
        onChange={holders => editor.changePlan({ holders })}
      />
      <RowGroup>
        <ListRow
          icon={ClipboardList}
          title={t('measure:menu.details')}
          subtitle={detailsSummary.filter(Boolean).join(' · ')}
          onPress={detailsSheet.open}
        />
      </RowGroup>
      <PlotDetailsSheet
        isVisible={detailsSheet.isOpen}
        details={plot}
        bighaM2={measurement.bighaM2}
        workFileId={measurement.workFileId}
        onSubmit={editor.changeDetails}
        onClose={detailsSheet.close}
      />
    </Screen>
  );
}
