import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, Row, Text } from '@/components/ui';
import { formatDistance } from '@/modules/map';

import type { ControlPoints } from '../../hooks/useControlPoints';

/** Above this, a point is probably misplaced: it is about the error of a phone's GPS. */
const MAX_GOOD_ERROR_M = 10;

export function MarkPanel({
  controlPoints: { step, points, problem },
  onMark,
}: {
  controlPoints: ControlPoints;
  onMark: () => void;
}): ReactElement {
  const { t } = useTranslation('maps');
  const side = step.name === 'picture' ? 'picture' : 'map';
  const pictureHint = points.length === 0 ? 'firstPictureHint' : 'nextPictureHint';
  return (
    <>
      <Column aria-live="polite">
        <Text variant="heading">{t(`alignment.${side}Step`, { number: points.length + 1 })}</Text>
        <Text variant="detail" color={problem ? 'danger' : 'textSecondary'}>
          {t(`alignment.${problem ?? (side === 'map' ? 'mapHint' : pictureHint)}`)}
        </Text>
      </Column>
      <Button icon={MapPinPlus} label={t('alignment.mark')} onPress={onMark} />
    </>
  );
}

export function ReviewPanel({
  controlPoints: { points, alignment, addPoint },
  isSaving,
  onSave,
}: {
  controlPoints: ControlPoints;
  isSaving: boolean;
  onSave: () => void;
}): ReactElement {
  const { t } = useTranslation('maps');
  const errorM = alignment?.errorM ?? null;
  const isPoor = errorM !== null && errorM > MAX_GOOD_ERROR_M;
  return (
    <>
      <Text variant="heading">{t('alignment.review', { pointCount: points.length })}</Text>
      {errorM === null ? (
        <Banner message={t('alignment.unchecked')} />
      ) : (
        <Banner
          tone={isPoor ? 'warning' : 'primary'}
          message={t(isPoor ? 'alignment.poorFit' : 'alignment.goodFit', {
            distance: formatDistance(t, errorM),
          })}
        />
      )}
      <Row>
        <Button
          isFlexible
          variant="secondary"
          icon={Plus}
          label={t('alignment.addPoint')}
          onPress={addPoint}
        />
        <Button isFlexible label={t('alignment.accept')} isBusy={isSaving} onPress={onSave} />
      </Row>
    </>
  );
}
