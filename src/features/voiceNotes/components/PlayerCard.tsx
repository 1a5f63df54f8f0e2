import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconButton, Row, Slider } from '@/components/ui';
import { waveforms } from '@/database/schema/fieldwork';
import type { Item } from '@/database/schema/items';
import { formatDuration } from '@/i18n/quantities';
import { useDatabaseQuery } from '@/modules/services';

import { usePlayer } from '../hooks/usePlayer';
import { BAR_COUNT, readWaveform } from '../services/waveform';
import { RoundButton } from './RoundButton';
import { Waveform } from './Waveform';

const SKIP_MS = 10_000;
const SEEK_STEP_MS = 1_000;

export function PlayerCard({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation('voiceNotes');
  const { isPlaying, positionMs, play, pause, seek } = usePlayer(item.path ?? '');
  const { data: levels = [] } = useDatabaseQuery({
    key: ['waveform', item.id],
    tables: [waveforms],
    read: ({ database }) => readWaveform(database, item.id),
  });
  // A recovered recording can run past its last stored duration.
  const durationMs = Math.max(item.durationMs ?? 0, positionMs, 1);

  return (
    <Card>
      <Waveform levels={levels} activeBarCount={(positionMs / durationMs) * BAR_COUNT} />
      <Slider
        label={t('position')}
        valueText={`${formatDuration(positionMs)} / ${formatDuration(durationMs)}`}
        value={positionMs}
        min={0}
        max={durationMs}
        step={SEEK_STEP_MS}
        onChange={seek}
      />
      <Row gap="xl" style={styles.controls}>
        <IconButton
          icon={RotateCcw}
          label={t('skipBack')}
          onPress={() => seek(Math.max(0, positionMs - SKIP_MS))}
        />
        <RoundButton
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'pause' : 'play')}
          onPress={isPlaying ? pause : play}
        />
        <IconButton
          icon={RotateCw}
          label={t('skipForward')}
          onPress={() => seek(Math.min(durationMs, positionMs + SKIP_MS))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ controls: { justifyContent: 'center' } });
