import { link } from './link';

/** A banner reads: the title, then what is still safe (if it is), then the advice. */
export const alerts = {
  unaffected: {
    recording: 'Still recording.',
    stream: 'Still streaming.',
    video: 'The picture continues.',
    audio: 'The sound continues.',
  },
  underOneMinute: 'under a minute',
  nothingCaptured: {
    title: 'Nothing is being streamed or recorded',
    advice: 'Tell your supervisor now. The app keeps trying.',
  },
  credentialsRejected: link.credentialsRejected,
  serverRefusing: {
    title: 'The server is refusing the stream',
    advice: 'The app keeps trying. Check the stream key.',
  },
  storageCritical: {
    title: 'Storage is full. Recording has stopped.',
    advice: 'Tell your supervisor. Recording resumes when space is freed.',
  },
  recordingFailed: {
    title: 'The recording cannot be saved',
    advice: 'The app keeps trying. Tell your supervisor.',
  },
  videoLost: {
    title: 'No picture from the camera',
    advice: 'The app keeps trying. Close other camera apps, or switch camera.',
  },
  notLive: {
    title: 'Not live for {{duration}}.',
    advice: 'The app reconnects by itself. {{linkAdvice}}',
  },
  audioLost: {
    title: 'No sound from the microphone',
    advice: 'End any call on this phone.',
  },
  batteryLow: { title: 'Battery below 20%', advice: 'Connect the charger now.' },
  chargerUnplugged: { title: 'Charger unplugged', advice: 'Check the cable and the socket.' },
  deviceHot: { title: 'The phone is hot', advice: 'Shade it and take off its cover.' },
  encoderShared: {
    title: 'Recording quality follows the stream',
    advice: 'On this phone a weak network lowers both.',
  },
  appDirectoryUsed: {
    title: 'Recording to the app’s own folder',
    advice: 'Uninstalling the app erases it.',
  },
  doNotDisturbMissing: { title: 'Do Not Disturb is off', advice: 'Decline any call.' },
};

export const notices = {
  storageLow: {
    title: 'Storage is low: {{freeSpace}} left',
    advice: 'Recording stops when it is full. Tell your supervisor.',
  },
  sdCardRemoved: { title: 'SD card removed', advice: 'Recording continues on internal storage.' },
  sdCardFull: { title: 'SD card is full', advice: 'Recording continues on internal storage.' },
  sdCardFailed: {
    title: 'SD card cannot be written',
    advice: 'Recording continues on internal storage.',
  },
  recordingResumed: { title: 'Recording has resumed', advice: 'There is nothing more to do.' },
  clockChanged: {
    title: 'The phone’s clock changed',
    advice: 'No footage was lost. Check the time on the picture.',
  },
};
