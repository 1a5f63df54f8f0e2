import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import RNFS from 'react-native-fs';
import type { CameraViewProps as VisionCameraProps } from 'react-native-vision-camera';

import type { CameraHandle, CameraViewProps } from '@/ports/camera';

import { VisionCameraView } from '../VisionCameraView';

const mockDevice = { hasFlash: false, hasTorch: false, maxZoom: 30 };
const mockPhotoOutput = {
  capturePhotoToFile: jest.fn(async () => ({ filePath: '/cache/capture.jpg' })),
};
const mockController = { setZoom: jest.fn(async () => undefined) };
let mockCameraProps: VisionCameraProps;

jest.mock('react-native-quick-base64', () => require('base64-js'));
jest.mock('../../specs/NativePlatformSupport', () => ({}));

jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));

jest.mock('react-native-vision-camera', () => ({
  CommonResolutions: {},
  useCameraDevice: () => mockDevice,
  usePhotoOutput: () => mockPhotoOutput,
  Camera: (props: VisionCameraProps) => {
    mockCameraProps = props;
    require('react').useImperativeHandle(props.ref, () => ({ controller: mockController }));
    return null;
  },
}));

async function startCamera() {
  const ref = createRef<CameraHandle>();
  const props: CameraViewProps = {
    ref,
    isActive: true,
    subject: 'scene',
    facing: 'back',
    zoom: 1,
    isTorchOn: false,
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
  };
  render(<VisionCameraView {...props} />);
  await act(async () => mockCameraProps.onStarted?.());
  return { ...props, handle: ref.current! };
}

it('reports the capabilities with the zoom limited to 8', async () => {
  const { onReady } = await startCamera();

  expect(onReady).toHaveBeenCalledWith({ hasFlash: false, hasFrontCamera: true, maxZoom: 8 });
});

it('moves a photo from the cache into the data root', async () => {
  const { handle } = await startCamera();

  await handle.takePhoto('drafts/photo.jpg', 'off');

  expect(RNFS.moveFile).toHaveBeenCalledWith(
    '/cache/capture.jpg',
    '/documents/data/drafts/photo.jpg',
  );
});

it('does not ask a camera without a flash to fire it', async () => {
  const { handle } = await startCamera();

  await handle.takePhoto('drafts/photo.jpg', 'on');

  expect(mockPhotoOutput.capturePhotoToFile).toHaveBeenLastCalledWith({ flashMode: 'off' }, {});
});

it('stays available when a zoom request is cancelled', async () => {
  mockController.setZoom.mockRejectedValueOnce(new Error('Cancelled by another setZoomRatio()'));

  const { onUnavailable } = await startCamera();

  expect(onUnavailable).not.toHaveBeenCalled();
});

it('reports a session error as an unavailable camera', async () => {
  const { onUnavailable } = await startCamera();

  act(() => mockCameraProps.onError?.(new Error('Camera device is already in use!')));

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
