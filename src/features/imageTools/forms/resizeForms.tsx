import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Column, Row, SegmentedControl, Text } from '@/components/ui';
import { formatByteSize } from '@/i18n/quantities';
import { useImageSize } from '@/modules/photos';
import { useServices } from '@/modules/services';
import { OptionsScreen, type ToolFormProps, type ToolOutcome } from '@/modules/toolFlow';
import { BYTES_PER_KB } from '@contracts/limits';

import { CountField, parseCountInRange } from '../components/CountField';
import { DEFAULT_LONG_EDGE, PIXEL_RANGE, usePixelSize } from '../hooks/usePixelSize';
import { type ResizedImage, resizeImages, type ResizeTarget } from '../services/imageJobs';

const KILOBYTE_RANGE = { min: 1, max: 10_000 };
const KILOBYTE_PRESETS = [20, 50, 100, 200, 500];
const MODES = ['kilobytes', 'pixels'] as const;

export function ResizeForm(props: ToolFormProps): ReactElement {
  const { t } = useTranslation('imageTools');
  const pixelSize = usePixelSize(useImageSize(props.source.path).data);
  const { size, keepsProportions } = pixelSize;
  return (
    <ResizeOptions form={props} pixelTarget={size && { size }}>
      <Row gap="md" align="flex-start">
        {(['width', 'height'] as const).map(side => (
          <CountField
            key={side}
            isFlexible
            label={t(`resize.${side}`)}
            suffix={t('resize.pixelUnit')}
            range={PIXEL_RANGE}
            value={pixelSize.texts[side]}
            onChangeText={text => pixelSize.setSide(side, text)}
          />
        ))}
      </Row>
      <Column>
        <ChipGroup
          isWrapping
          options={[
            { value: 'kept', label: t('resize.keepProportions') },
            { value: 'free', label: t('resize.exactSize') },
          ]}
          value={keepsProportions ? 'kept' : 'free'}
          onChange={value => pixelSize.setKeepsProportions(value === 'kept')}
        />
        {!keepsProportions && (
          <Text variant="caption" color="textSecondary">
            {t('resize.paddingHint')}
          </Text>
        )}
      </Column>
    </ResizeOptions>
  );
}

export function BatchResizeForm(props: ToolFormProps): ReactElement {
  const { t } = useTranslation('imageTools');
  const [longEdgeText, setLongEdgeText] = useState(String(DEFAULT_LONG_EDGE));
  const maxLongEdge = parseCountInRange(longEdgeText, PIXEL_RANGE);
  return (
    <ResizeOptions form={props} pixelTarget={maxLongEdge ? { maxLongEdge } : null}>
      <CountField
        label={t('resize.longEdge')}
        suffix={t('resize.pixelUnit')}
        range={PIXEL_RANGE}
        value={longEdgeText}
        onChangeText={setLongEdgeText}
      />
    </ResizeOptions>
  );
}

interface ResizeOptionsProps {
  form: ToolFormProps;
  /** Null while the pixel fields are invalid. */
  pixelTarget: ResizeTarget | null;
  /** The pixel fields. */
  children: ReactNode;
}

function ResizeOptions({ form, pixelTarget, children }: ResizeOptionsProps): ReactElement {
  const { t } = useTranslation('imageTools');
  const services = useServices();
  const [mode, setMode] = useState<(typeof MODES)[number]>('kilobytes');
  const [kilobytesText, setKilobytesText] = useState('100');
  const kilobytes = parseCountInRange(kilobytesText, KILOBYTE_RANGE);
  const byteTarget = kilobytes ? { maxBytes: kilobytes * BYTES_PER_KB } : null;
  const target = mode === 'pixels' ? pixelTarget : byteTarget;
  const inputs = form.inputs.list;

  async function describeOutput(output: ResizedImage): Promise<ToolOutcome['notice']> {
    if (output.isUnchanged) return { message: t('resize.unchanged') };
    const message = t('resize.resultSize', {
      ...(await services.ports.imageResizer.getSize(output.path)),
      size: formatByteSize(output.sizeBytes),
      originalSize: formatByteSize(inputs[0]?.sizeBytes ?? 0),
    });
    return { tone: 'primary', message };
  }

  function resize(chosenTarget: ResizeTarget): void {
    form.run(async options => {
      const paths = inputs.map(input => input.path);
      const outputs = await resizeImages(services, paths, chosenTarget, options);
      const onlyOutput = outputs.length === 1 ? outputs[0] : undefined;
      return { outputs, notice: onlyOutput && (await describeOutput(onlyOutput)) };
    });
  }

  return (
    <OptionsScreen setup={form} onSubmit={target ? () => resize(target) : undefined}>
      <SegmentedControl
        options={MODES.map(value => ({ value, label: t(`resize.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'pixels' ? (
        children
      ) : (
        <Column gap="xs">
          <CountField
            label={t('resize.maxSize')}
            suffix="KB"
            range={KILOBYTE_RANGE}
            value={kilobytesText}
            onChangeText={setKilobytesText}
          />
          <ChipGroup
            isWrapping
            options={KILOBYTE_PRESETS.map(value => ({
              value,
              label: formatByteSize(value * BYTES_PER_KB),
            }))}
            value={kilobytes}
            onChange={value => setKilobytesText(String(value))}
          />
        </Column>
      )}
    </OptionsScreen>
  );
}
