export const voiceNotes = {
  title: 'Voice note',
  defaultTitle: 'Voice note {{time}}',
  name: 'Name',
  nameHint: 'For example: neighbour’s statement',
  start: 'Start recording',
  pause: 'Pause',
  resume: 'Resume recording',
  finish: 'Finish and save',
  play: 'Play',
  position: 'Time played',
  skipBack: 'Back 10 seconds',
  skipForward: 'Forward 10 seconds',
  hint: 'The recording is kept even if a call comes or the phone switches off.',
  tooShort: 'Nothing was recorded. Please try again.',
  recovered: 'An interrupted recording has been saved.',
  status: {
    idle: 'Tap the microphone and speak',
    recording: 'Recording',
    paused: 'Paused. Tap the microphone to go on.',
    stopped: 'Stopped, not saved yet',
  },
  discard: {
    action: 'Delete recording',
    title: 'Delete this recording?',
    message: 'It has not been saved and cannot be brought back.',
  },
  denied: {
    title: 'The microphone is not allowed',
    message: 'To record voice notes, allow the microphone in the phone’s settings.',
  },
  errors: {
    recordingFailed:
      'Recording could not start. A call or another app may be using the microphone.',
    playbackFailed: 'This recording cannot be played. Its file may be damaged.',
  },
} as const;
