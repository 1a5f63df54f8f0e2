import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatByteSize } from '@/i18n/quantities';
import { useDailyLimit } from '@/modules/entitlements';
import type { ToolFormProps, ToolOutcome } from '@/modules/toolFlow';
import type { JobOptions } from '@/ports/documents';
import type { ColorMode, ReducedPdf } from '@contracts/documentWorker/pdfToolOperations';

interface Reduction {
  /** Absent when compressing. */
  targetBytes?: number;
  reduce: (colorMode: ColorMode, options: JobOptions) => Promise<ReducedPdf>;
}

interface SizeReduction {
  colorMode: ColorMode;
  setColorMode: (colorMode: ColorMode) => void;
  submit: (reduction: Reduction) => void;
}

/** Runs Compress or Fit to size within the daily limit, and words the outcome. */
export function useSizeReduction({ inputs, source, run }: ToolFormProps): SizeReduction {
  const { t } = useTranslation('pdfTools');
  const limit = useDailyLimit('compressPdf');
  const [colorMode, setColorMode] = useState<ColorMode>('color');

  function describeOutput(
    output: ReducedPdf,
    targetBytes = Infinity,
  ): NonNullable<ToolOutcome['notice']> {
    const before = formatByteSize(inputs.list[0]?.sizeBytes ?? 0);
    const after = formatByteSize(output.sizeBytes);
    const target = formatByteSize(targetBytes);
    if (output.sizeBytes > targetBytes) {
      return {
        tone: 'warning',
        title: t('size.missed', { after }),
        message: t('size.missedMessage', { target }),
      };
    }
    if (output.isUnchanged) {
      const title = targetBytes === Infinity ? t('size.noGain') : t('size.alreadyFits', { target });
      return { tone: 'info', title, message: t('size.unchangedMessage') };
    }
    const title = t('size.reduced', { before, after });
    return output.isClearerAsBilevel
      ? { tone: 'warning', title, message: t('size.blurred') }
      : { tone: 'primary', title, message: t('size.reducedMessage') };
  }

  /** The offered black and white retry belongs to the use that was just counted. */
  function startReduction(reduction: Reduction, mode: ColorMode, isAlreadyCounted: boolean): void {
    setColorMode(mode);
    run(async options => {
      const output = await reduction.reduce(mode, options);
      const isSuccess =
        !output.isUnchanged && output.sizeBytes <= (reduction.targetBytes ?? Infinity);
      if (isSuccess && !isAlreadyCounted) limit.recordUse();
      const retry = {
        label: t('size.tryBilevel'),
        onPress: () => startReduction(reduction, 'bilevel', isSuccess),
      };
      return {
        outputs: [output],
        password: output.isUnchanged ? source.password : undefined,
        notice: {
          ...describeOutput(output, reduction.targetBytes),
          action: output.isClearerAsBilevel ? retry : undefined,
        },
      };
    });
  }

  async function submit(reduction: Reduction): Promise<void> {
    if (await limit.requestUse()) startReduction(reduction, colorMode, false);
  }

  return { colorMode, setColorMode, submit };
}
