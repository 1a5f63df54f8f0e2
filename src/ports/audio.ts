export interface RecordingProgress {
  /** Recorded time, excluding pauses. */
  durationMs: number;
  /** Loudness from 0 (silence) to 1 (full scale). */
  level: number;
}

export interface Recording {
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<void>;
}

export interface AudioRecorder {
  /** The extension, without a dot, that a recording's path must have. */
  fileExtension: string;
  /**
   * Records to `path` in a format that stays playable if the process is killed. Calls `onProgress`
   * about ten times a second. Fails with an `AppError` of kind `recordingFailed`.
   */
  start(path: string, onProgress: (progress: RecordingProgress) => void): Promise<Recording>;
}

export interface PlaybackListener {
  onProgress(positionMs: number): void;
  onEnd(): void;
}

export interface Playback {
  seek(positionMs: number): Promise<void>;
  /** Releases the player. The listener is not called afterwards. */
  stop(): Promise<void>;
}

export interface AudioPlayer {
  /** Fails with an `AppError` of kind `playbackFailed`. */
  start(path: string, positionMs: number, listener: PlaybackListener): Promise<Playback>;
}

export interface AudioPorts {
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
}
