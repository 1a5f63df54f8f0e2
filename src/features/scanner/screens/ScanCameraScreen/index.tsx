import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/types';

import { PageCapture } from '../../components/PageCapture';

export function ScanCameraScreen({ navigation, route }: ScreenProps<'ScanCamera'>): ReactElement {
  return (
    <PageCapture {...route.params} onFinished={navigation.goBack} onClose={navigation.goBack} />
  );
}
