import { useNavigation } from '@react-navigation/native';
import Save from 'lucide-react-native/icons/save';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { PlanarPoint } from '@/domain/geometry/types';
import { convertToMetres, type LengthUnit } from '@/domain/units';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/i18n/dates';
import { useSaveTapePlot } from '@/modules/measurements';

import { type ItemDestination, SaveItemSheet } from '../../components/SaveItemSheet';

interface SavePlotButtonProps {
  /** In `lengthUnit`. Null until the lengths give an outline. */
  corners: PlanarPoint[] | null;
  lengthUnit: LengthUnit;
}

/** Saves the outline as a measurement and opens it, where it can be partitioned and sent. */
export function SavePlotButton({ corners, lengthUnit }: SavePlotButtonProps): ReactElement {
  const { t } = useTranslation('calculators');
  const navigation = useNavigation();
  const today = useToday();
  const isKeyboardVisible = useIsKeyboardVisible();
  const sheet = useDisclosure();
  const saveTapePlot = useSaveTapePlot();

  const savePlot = (destination: ItemDestination): void => {
    if (!corners) return;
    const cornersM = corners.map(({ x, y }) => ({
      x: convertToMetres(x, lengthUnit),
      y: convertToMetres(y, lengthUnit),
    }));
    saveTapePlot.mutate(
      { ...destination, corners: cornersM },
      {
        onSuccess: itemId => {
          sheet.close();
          navigation.navigate('Measurement', { itemId });
        },
      },
    );
  };

  return (
    <>
      {/* Above the keyboard there is room for the fields and the result only. */}
      {!isKeyboardVisible && (
        <Button icon={Save} label={t('plotArea.save')} isDisabled={!corners} onPress={sheet.open} />
      )}
      <SaveItemSheet
        isVisible={sheet.isOpen}
        title={t('plotArea.save')}
        onClose={sheet.close}
        defaultValues={{
          title: t('plotArea.defaultTitle', { date: formatDate(today) }),
          workFileId: null,
        }}
        isSaving={saveTapePlot.isPending}
        onSubmit={savePlot}
      />
    </>
  );
}
