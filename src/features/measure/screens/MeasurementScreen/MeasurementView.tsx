import { useNavigation } from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskRow } from '@/components/TaskRow';
import { Banner, Button, Card, IconButton, Row, Screen, Text } from '@/components/ui';
import { getPlotMethod } from '@/domain/measurement/plot';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDateTime } from '@/i18n/dates';
import { useDraftList } from '@/modules/drafts';
import { type Measurement, SketchView } from '@/modules/measurements';

import { Footnote } from '../../components/Footnote';
import { PlotFigures } from '../../components/PlotFigures';
import { useOptionalIcon } from '../../hooks/useOptionalIcon';
import { usePlotAnalysis } from '../../hooks/usePlotAnalysis';
import { usePlotSharing } from '../../hooks/usePlotSharing';
import { getDraftId } from '../../services/measureDraft';
import { getPartitionDraftId } from '../../services/partitionDraft';
import { LotList, NewCornerList, SideList } from './MeasurementLists';
import { MeasurementMenu } from './MeasurementMenu';

const SKETCH_HEIGHT = 280;

export function MeasurementView({ measurement }: { measurement: Measurement }): ReactElement {
  const { t } = useTranslation(['measure', 'partition', 'common']);
  const navigation = useNavigation();
  const { itemId, plot, village } = measurement;
  const analysis = usePlotAnalysis(plot, measurement.bighaM2);
  const { division, formatter } = analysis;
  const sharing = usePlotSharing(measurement, true);
  const getIcon = useOptionalIcon();
  const menu = useDisclosure();
  const draftIds = useDraftList().data?.map(draft => draft.id) ?? [];
  const editCorners = () => navigation.navigate('Measure', { itemId });
  const editPartition = () => navigation.navigate('Partition', { itemId });

  const subtitle = [
    village && t('village', { name: village }),
    !measurement.title.includes(plot.gataNumber) && t('gata', { number: plot.gataNumber }),
    plot.holderName,
  ];
  const footer = sharing.isComposing ? (
    <TaskRow label={t('pdf.preparing')} onCancel={sharing.cancelPdf} />
  ) : (
    <Row align="stretch">
      {plot.mode !== 'tape' && (
        <IconButton
          variant="outlined"
          icon={Pencil}
          label={t('saved.editCorners')}
          onPress={editCorners}
        />
      )}
      {plot.shape === 'area' && (
        <Button
          variant="secondary"
          icon={getIcon(ChartPie)}
          label={t('saved.partition')}
          onPress={editPartition}
        />
      )}
      <Button isFlexible icon={getIcon(Send)} label={t('sendPdf')} onPress={sharing.sendPdf} />
    </Row>
  );

  return (
    <Screen
      title={measurement.title}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      onBack={navigation.goBack}
      actions={[{ icon: EllipsisVertical, label: t('common:more'), onPress: menu.open }]}
      footer={footer}
    >
      {draftIds.includes(getDraftId(itemId)) && (
        <Banner
          message={t('draft.pendingEdit')}
          action={{ label: t('draft.continue'), onPress: editCorners }}
        />
      )}
      {plot.shape === 'area' && draftIds.includes(getPartitionDraftId(itemId)) && (
        <Banner
          message={t('partition:draft.pending')}
          action={{ label: t('partition:draft.continue'), onPress: editPartition }}
        />
      )}
      <Card>
        <PlotFigures analysis={analysis} />
        <Text variant="caption" color="textSecondary">
          {`${t(`methods.${getPlotMethod(plot)}`)} · ${formatDateTime(measurement.measuredAt)}`}
          {plot.shape === 'area' && `\n${formatter.units.formatBighaDefinition()}`}
        </Text>
        <Footnote text={t('approximate')} />
      </Card>
      {formatter.listWarnings(analysis.metrics).map(warning => (
        <Banner key={warning} tone="warning" message={warning} />
      ))}
      <SketchView input={analysis.sketchInput} height={SKETCH_HEIGHT} />
      {division && <LotList division={division} formatter={formatter} />}
      {division && <NewCornerList itemId={itemId} division={division} formatter={formatter} />}
      <SideList analysis={analysis} />
      <MeasurementMenu measurement={measurement} menu={menu} shareActions={sharing.menuActions} />
    </Screen>
  );
}
