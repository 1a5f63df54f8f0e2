import Check from 'lucide-react-native/icons/check';
import Crop from 'lucide-react-native/icons/crop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sun from 'lucide-react-native/icons/sun';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Row, SegmentedControl, Slider, Text } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import {
  type Adjustments,
  NO_ADJUSTMENTS,
  renderAdjustedImage,
  rotateAdjustments,
} from '@/imaging/adjustments';
import { useServices } from '@/modules/services';
import type { ToolFormProps } from '@/modules/toolFlow';

import { AdjustStage } from '../components/AdjustStage';
import { EditorScreen } from '../components/EditorScreen';
import { editImage } from '../services/imageJobs';

export function AdjustForm({ source, hasResult, run }: ToolFormProps): ReactElement {
  const { t } = useTranslation('imageTools');
  const services = useServices();
  const hasLargeText = useHasLargeText();
  const [tab, setTab] = useState<'crop' | 'light'>('crop');
  const [adjustments, setAdjustments] = useState(NO_ADJUSTMENTS);
  const isChanged = adjustments !== NO_ADJUSTMENTS;
  useDiscardGuard(isChanged && !hasResult);

  const change = (changes: Partial<Adjustments>): void =>
    setAdjustments(current => ({ ...current, ...changes }));

  const apply = (): void =>
    run(async options => ({
      outputs: [
        await editImage(
          services,
          source.path,
          image => renderAdjustedImage(image, adjustments),
          options,
        ),
      ],
    }));

  const cropControls = (
    <Row>
      <Text variant="caption" color="textSecondary" style={styles.fill}>
        {t('edit.cropHint')}
      </Text>
      <Button
        variant="secondary"
        icon={RotateCw}
        label={t('edit.rotate')}
        onPress={() => setAdjustments(rotateAdjustments)}
      />
    </Row>
  );
  const lightControls = (
    <Row gap="lg" align="flex-end" style={styles.sliders}>
      {(['brightness', 'contrast'] as const).map(name => {
        const percent = Math.round(adjustments[name] * 100);
        return (
          <Column key={name} style={hasLargeText ? styles.wideSlider : styles.fill}>
            <Slider
              label={t(`edit.${name}`)}
              valueText={percent > 0 ? `+${percent}` : String(percent)}
              value={percent}
              min={-100}
              max={100}
              step={5}
              onChange={value => change({ [name]: value / 100 })}
            />
          </Column>
        );
      })}
    </Row>
  );

  return (
    <EditorScreen
      title={t('tools.edit.title')}
      imagePath={source.path}
      actions={[
        {
          icon: Undo2,
          label: t('edit.reset'),
          isDisabled: !isChanged,
          onPress: () => setAdjustments(NO_ADJUSTMENTS),
        },
      ]}
      footer={
        <>
          <SegmentedControl
            options={[
              { value: 'crop', icon: Crop, label: t('edit.cropTab') },
              { value: 'light', icon: Sun, label: t('edit.lightTab') },
            ]}
            value={tab}
            onChange={setTab}
          />
          {tab === 'crop' ? cropControls : lightControls}
          <Button
            icon={Check}
            label={t('tools.edit.action')}
            isDisabled={!isChanged}
            onPress={apply}
          />
        </>
      }
    >
      {image => (
        <AdjustStage image={image} adjustments={adjustments} onCrop={crop => change({ crop })} />
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sliders: { flexWrap: 'wrap', rowGap: 0 },
  wideSlider: { width: '100%' },
});
