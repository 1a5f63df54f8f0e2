import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parsePageRanges } from '@/domain/pdf/pageRanges';
import { ChipField, OptionsScreen, type ToolFormProps } from '@/modules/toolFlow';

import { PageRangeField } from '../components/PageRangeField';
import { useOperation } from '../hooks/useOperation';

const DOTS_PER_INCH = { normal: 150, high: 300 };

export function ImagesToPdfForm(props: ToolFormProps): ReactElement {
  const { t } = useTranslation('pdfTools');
  const runOperation = useOperation(props);
  const [pageSize, setPageSize] = useState<'a4' | 'image'>('a4');
  const paths = props.inputs.list.map(input => input.path);
  return (
    <OptionsScreen
      setup={props}
      onSubmit={() => runOperation('images-to-pdf', { paths, pageSize })}
    >
      <ChipField
        label={t('images.pageSize')}
        options={(['a4', 'image'] as const).map(value => ({ value, label: t(`images.${value}`) }))}
        value={pageSize}
        onChange={setPageSize}
      />
    </OptionsScreen>
  );
}

export function CardSheetForm(props: ToolFormProps): ReactElement {
  const { t } = useTranslation('pdfTools');
  const runOperation = useOperation(props);
  const [size, setSize] = useState<'actual' | 'enlarged'>('actual');
  const paths = props.inputs.list.map(input => input.path);
  return (
    <OptionsScreen
      setup={props}
      onSubmit={() => runOperation('card-sheet', { paths, isEnlarged: size === 'enlarged' })}
    >
      <ChipField
        label={t('images.cardSize')}
        options={(['actual', 'enlarged'] as const).map(value => ({
          value,
          label: t(`images.${value}`),
        }))}
        value={size}
        onChange={setSize}
      />
    </OptionsScreen>
  );
}

export function PdfToImagesForm(props: ToolFormProps): ReactElement {
  const { t } = useTranslation('pdfTools');
  const runOperation = useOperation(props);
  const pageCount = props.pageSizes.length;
  const [rangesText, setRangesText] = useState(pageCount > 1 ? `1-${pageCount}` : '1');
  const [quality, setQuality] = useState<keyof typeof DOTS_PER_INCH>('normal');
  const pageIndices = parsePageRanges(rangesText, pageCount)?.flat();
  const dotsPerInch = DOTS_PER_INCH[quality];
  return (
    <OptionsScreen
      setup={props}
      onSubmit={
        pageIndices &&
        (() => runOperation('pdf-to-images', { ...props.source, pageIndices, dotsPerInch }))
      }
    >
      <PageRangeField
        value={rangesText}
        pageCount={pageCount}
        hint={t('pages.hint')}
        onChangeText={setRangesText}
      />
      <ChipField
        label={t('images.quality')}
        options={(['normal', 'high'] as const).map(value => ({
          value,
          label: t(`images.${value}`),
        }))}
        value={quality}
        onChange={setQuality}
      />
    </OptionsScreen>
  );
}
