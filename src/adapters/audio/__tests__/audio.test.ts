import type { FileSystem } from '@/ports/files';

import { createAudioPorts } from '..';

const mockSound = {
  setSubscriptionDuration: jest.fn(),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  startRecorder: jest.fn(),
  pauseRecorder: jest.fn(),
  addPlayBackListener: jest.fn(),
  removePlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
  removePlaybackEndListener: jest.fn(),
  startPlayer: jest.fn(),
  seekToPlayer: jest.fn(),
  stopPlayer: jest.fn(),
};

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockSound },
}));
jest.mock('react-native-fs', () => ({ DocumentDirectoryPath: '/Documents' }));

const files = {
  write: async () => {},
  getUri: (path: string) => `file:///Documents/data/${path}`,
} as unknown as FileSystem;
const { audioRecorder, audioPlayer } = createAudioPorts({ files });
const ANDROID_AAC_ADTS = 6;

beforeEach(() => jest.resetAllMocks());

describe('audioRecorder', () => {
  it('records ADTS to a plain absolute path', async () => {
    await audioRecorder.start('drafts/a.aac', jest.fn());

    expect(mockSound.startRecorder).toHaveBeenCalledWith(
      '/Documents/data/drafts/a.aac',
      expect.objectContaining({ OutputFormatAndroid: ANDROID_AAC_ADTS }),
      true,
    );
  });

  it.each([
    [-160, 0],
    [-30, 0.5],
    [0, 1],
  ])('reports %d dB as level %d', async (decibels, level) => {
    const onProgress = jest.fn();
    await audioRecorder.start('drafts/a.aac', onProgress);

    const [emit] = mockSound.addRecordBackListener.mock.calls[0];
    emit({ currentPosition: 1200, currentMetering: decibels });

    expect(onProgress).toHaveBeenCalledWith({ durationMs: 1200, level });
  });

  it('fails with recordingFailed when the microphone is busy', async () => {
    mockSound.startRecorder.mockRejectedValue(new Error('start failed.'));

    await expect(audioRecorder.start('drafts/a.aac', jest.fn())).rejects.toMatchObject({
      kind: 'recordingFailed',
    });
  });

  it('accepts a pause after iOS has interrupted the recorder', async () => {
    mockSound.pauseRecorder.mockRejectedValue(new Error('Recorder is not recording'));
    const recording = await audioRecorder.start('drafts/a.aac', jest.fn());

    await expect(recording.pause()).resolves.toBeUndefined();
  });
});

describe('audioPlayer', () => {
  const listener = { onProgress: jest.fn(), onEnd: jest.fn() };

  it('seeks to the start position', async () => {
    await audioPlayer.start('items/a.aac', 4500, listener);

    expect(mockSound.seekToPlayer).toHaveBeenCalledWith(4500);
  });

  it('ignores an end event that arrives after stop', async () => {
    const playback = await audioPlayer.start('items/a.aac', 0, listener);
    await playback.stop();

    const [emitEnd] = mockSound.addPlaybackEndListener.mock.calls[0];
    emitEnd();

    expect(listener.onEnd).not.toHaveBeenCalled();
  });

  it('fails with playbackFailed for an unreadable file', async () => {
    mockSound.startPlayer.mockRejectedValue(new Error('MediaPlayer error: what=1'));

    await expect(audioPlayer.start('items/a.aac', 0, listener)).rejects.toMatchObject({
      kind: 'playbackFailed',
    });
  });
});
