import { useNavigation } from '@react-navigation/native';
import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { type ButtonProps, Screen, StateView } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';

import { CaptureLayout } from './CaptureLayout';

interface CameraGateProps {
  /** The header's title while the camera is not allowed. */
  title: string;
  /** What still works without the camera, such as choosing from the gallery. */
  secondaryAction?: ButtonProps;
  onClose?: () => void;
  children: ReactNode;
}

/** Asks for the camera permission, and renders `children` once it is granted. */
export function CameraGate({
  title,
  secondaryAction,
  onClose,
  children,
}: CameraGateProps): ReactElement {
  const { t } = useTranslation(['camera', 'common']);
  const navigation = useNavigation();
  const { status, request, openSettings } = usePermission('camera');

  useEffect(() => {
    if (status === 'requestable') void request();
  }, [status, request]);

  if (status === 'granted') return <>{children}</>;
  if (status === undefined) return <CaptureLayout onClose={onClose} />;

  const isDenied = status === 'denied';
  return (
    <Screen title={title} onBack={onClose ?? navigation.goBack}>
      <StateView
        icon={isDenied ? CameraOff : CameraIcon}
        tone={isDenied ? 'warning' : 'primary'}
        title={t('permission.title')}
        message={t(isDenied ? 'permission.denied' : 'permission.explanation')}
        action={
          isDenied
            ? { label: t('common:openSettings'), onPress: openSettings }
            : { label: t('permission.allow'), onPress: request }
        }
        secondaryAction={secondaryAction}
      />
    </Screen>
  );
}
