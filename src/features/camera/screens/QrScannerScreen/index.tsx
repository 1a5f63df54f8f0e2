import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, IconButton, Text } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { CameraGate, CaptureLayout, useCamera, Viewfinder } from '@/modules/capture';

import { QrResultSheet } from '../../components/QrResultSheet';
import { QrTargetFrame } from '../../components/QrTargetFrame';
import { useQrReader } from '../../hooks/useQrReader';

export function QrScannerScreen(): ReactElement {
  const { t } = useTranslation(['camera', 'common']);
  const getErrorMessage = useErrorMessage();
  const camera = useCamera('qrCode');
  const reader = useQrReader(camera);
  const { isTorchOn } = camera.viewProps;
  const pictureAction = {
    icon: Images,
    label: t('qr.fromPicture'),
    isBusy: reader.isReadingPicture,
    onPress: reader.readPicture,
  };

  return (
    <>
      <CameraGate title={t('qr.title')} secondaryAction={pictureAction}>
        <CaptureLayout
          title={t('qr.title')}
          actions={
            camera.capabilities.hasFlash && (
              <IconButton
                icon={isTorchOn ? Flashlight : FlashlightOff}
                color={isTorchOn ? 'mapOutline' : 'text'}
                label={t(isTorchOn ? 'qr.torchOff' : 'qr.torchOn')}
                onPress={camera.toggleTorch}
              />
            )
          }
          footer={
            <>
              {reader.frameError ? (
                <Banner
                  tone="danger"
                  message={getErrorMessage(reader.frameError)}
                  action={{ label: t('common:retry'), onPress: reader.reset }}
                />
              ) : (
                <Text align="center">{t('qr.hint')}</Text>
              )}
              <Button variant="secondary" {...pictureAction} />
            </>
          }
        >
          <Viewfinder camera={camera} renderOverlay={() => <QrTargetFrame />} />
        </CaptureLayout>
      </CameraGate>
      {reader.text !== null && <QrResultSheet text={reader.text} onClose={reader.reset} />}
    </>
  );
}
