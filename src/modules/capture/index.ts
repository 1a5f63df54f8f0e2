export * from './CameraGate';
export * from './CaptureChip';
export * from './CaptureLayout';
export * from './FlashButton';
export * from './ShutterBar';
export * from './useCamera';
export * from './Viewfinder';
