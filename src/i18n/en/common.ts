export const common = {
  appName: 'Election Webcast',
  back: 'Back',
  save: 'Save',
  optional: 'optional',
  show: 'Show hidden text',
  hide: 'Hide text',
  torch: 'Torch',
  switchCamera: 'Switch camera',
  settingFailed: 'The setting could not be changed. Try again.',
  network: { wifi: 'Wi-Fi', cellular: 'Mobile', ethernet: 'Ethernet', none: 'No network' },
  storage: { internal: 'Internal storage', sd: 'SD card' },
  discard: {
    title: 'Discard your changes?',
    body: 'What you typed has not been saved.',
    keep: 'Keep editing',
    confirm: 'Discard',
  },
  startupError: {
    title: 'The app could not start',
    hint: 'Your recordings are safe. If the phone’s storage is full, free some space and try again.',
    retry: 'Try again',
  },
  screenError: {
    title: 'This screen could not be shown',
    sessionRunning: 'This has not stopped the broadcast or the recording. Do not close the app.',
    noSession: 'Your recordings and settings are safe.',
    retry: 'Show the screen again',
  },
};

export const units = {
  seconds: '{{seconds}} s',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  megabytes: '{{value}} MB',
  gigabytes: '{{value}} GB',
  megabitsPerSecond: '{{value}} Mbps',
  percent: '{{value}}%',
  monthNames: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
};
