import Check from 'lucide-react-native/icons/check';
import Maximize from 'lucide-react-native/icons/maximize';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FittedFrame } from '@/components/FittedFrame';
import { QueryScreen } from '@/components/QueryView';
import { Button, Row, Screen } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';
import { spacing } from '@/theme';
import { WHOLE_PHOTO } from '@contracts/documentWorker/scanOperations';

import { usePagePreview } from '../../hooks/usePagePreview';
import { usePageEditor } from '../../hooks/useScanDraft';
import { CornerEditor } from './CornerEditor';

export function ScanCropScreen({ navigation, route }: ScreenProps<'ScanCrop'>): ReactElement {
  const { t } = useTranslation(['scanner', 'common']);
  const { destination, page } = route.params;
  const photoQuery = usePagePreview({
    path: page.path,
    corners: WHOLE_PHOTO,
    quarterTurns: 0,
    filter: 'original',
  });
  const { changePage } = usePageEditor(destination);
  const [corners, setCorners] = useState(page.corners);
  const releaseGuard = useDiscardGuard(corners !== page.corners);

  // On iOS, dragging a corner to the right would otherwise go back.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  function applyCorners(): void {
    changePage(page.path, () => ({ corners }));
    releaseGuard();
    navigation.goBack();
  }

  return (
    <QueryScreen query={photoQuery} title={t('crop.title')} onBack={navigation.goBack}>
      {photo => (
        <Screen
          title={t('crop.title')}
          subtitle={t('crop.hint')}
          onBack={navigation.goBack}
          isScrollable={false}
          footer={
            <>
              <Row align="stretch">
                <Button
                  variant="secondary"
                  icon={ScanSearch}
                  label={t('crop.detected')}
                  isDisabled={!photo.detectedCorners}
                  onPress={() => setCorners(null)}
                  isFlexible
                />
                <Button
                  variant="secondary"
                  icon={Maximize}
                  label={t('crop.wholePhoto')}
                  onPress={() => setCorners(WHOLE_PHOTO)}
                  isFlexible
                />
              </Row>
              <Button icon={Check} label={t('common:done')} onPress={applyCorners} />
            </>
          }
        >
          <FittedFrame contentSize={photo} style={styles.photo}>
            {size => (
              <CornerEditor
                uri={photo.uri}
                size={size}
                corners={corners ?? photo.detectedCorners ?? WHOLE_PHOTO}
                onChange={setCorners}
              />
            )}
          </FittedFrame>
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  // Keeps the handles clear of Android's back gesture at the screen's edges.
  photo: { margin: spacing.xxl },
});
