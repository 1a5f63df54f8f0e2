import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui';

import { GpsNotice } from '../../components/GpsNotice';
import { MapNotice } from '../../components/MapNotice';
import type { MeasureSession } from '../../hooks/useMeasureSession';

/** They float over the map, because a panel that changed height would move the crosshair. */
export function MeasureNotices({ session }: { session: MeasureSession }): ReactElement {
  const { t } = useTranslation('measure');
  const { start, editor, gps, analysis } = session;
  const { plot } = editor;
  // Once there are corners, the reason that Walk is disabled gives its space to the map.
  const isGpsRelevant =
    gps.status !== 'blocked' || plot.points.length === 0 || plot.mode === 'walk';
  const isUntouchedDraft = !start.saved && plot === start.draft?.plot;
  return (
    <>
      {isGpsRelevant && <GpsNotice gps={gps} />}
      {analysis.formatter.listWarnings(analysis.metrics).map(warning => (
        <View key={warning} role="alert" style={styles.warning}>
          <Badge tone="warning" icon={TriangleAlert} label={warning} />
        </View>
      ))}
      {isUntouchedDraft && (
        <MapNotice
          tone="info"
          icon={Info}
          message={t(editor.visitId ? 'draft.resumedForVisit' : 'draft.resumed')}
          action={{
            label: t('draft.startNew'),
            onPress: () => editor.applyEdit(() => start.basePlot),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  warning: { alignSelf: 'center', maxWidth: '100%', pointerEvents: 'none' },
});
