import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl, TextField } from '@/components/ui';
import type { ComparisonLayout } from '@/imaging/comparison';
import { useImageFontLoader } from '@/modules/photos';
import { useServices } from '@/modules/services';
import { OptionsScreen, type ToolFormProps } from '@/modules/toolFlow';

import { combineImages } from '../services/imageJobs';

const LAYOUTS: ComparisonLayout[] = ['sideBySide', 'stacked'];
const MAX_LABEL_LENGTH = 30;

export function BeforeAfterForm(props: ToolFormProps): ReactElement {
  const { t } = useTranslation('imageTools');
  const services = useServices();
  const loadFonts = useImageFontLoader();
  const [layout, setLayout] = useState<ComparisonLayout>('sideBySide');
  const [firstLabel, setFirstLabel] = useState<string>(t('beforeAfter.before'));
  const [secondLabel, setSecondLabel] = useState<string>(t('beforeAfter.after'));

  const combine = (): void =>
    props.run(async () => {
      const photos = props.inputs.list.map(({ path }, index) => ({
        path,
        label: index === 0 ? firstLabel : secondLabel,
      }));
      return { outputs: [await combineImages(services, photos, layout, await loadFonts())] };
    });

  return (
    <OptionsScreen setup={props} onSubmit={combine}>
      <SegmentedControl
        options={LAYOUTS.map(value => ({ value, label: t(`beforeAfter.layouts.${value}`) }))}
        value={layout}
        onChange={setLayout}
      />
      <TextField
        label={t('beforeAfter.firstLabel')}
        maxLength={MAX_LABEL_LENGTH}
        value={firstLabel}
        onChangeText={setFirstLabel}
      />
      <TextField
        label={t('beforeAfter.secondLabel')}
        maxLength={MAX_LABEL_LENGTH}
        value={secondLabel}
        onChangeText={setSecondLabel}
      />
    </OptionsScreen>
  );
}
