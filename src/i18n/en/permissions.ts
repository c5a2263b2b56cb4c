export const permissions = {
  title: 'Permissions',
  introduction:
    'Streams this polling station to your election authority and records it on this phone.',
  privacy: 'Nothing is sent to anyone else.',
  required: 'Allow the camera and microphone to continue.',
  skippable: 'The rest can be skipped, but read each warning first.',
  complete: 'Everything is allowed.',
  continue: 'Continue',
  grant: 'Grant',
  grantNamed: 'Grant {{name}}',
  requestFailed: 'The phone did not show the request. Allow it in the phone’s Settings.',
  blockedHint: 'Grant opens the phone’s Settings. Allow it there.',
  status: { granted: 'Granted', denied: 'Not granted', blocked: 'Blocked' },
  camera: { name: 'Camera', warning: 'Required to film the polling station.' },
  microphone: { name: 'Microphone', warning: 'Required to record its sound.' },
  storage: { name: 'Storage', warning: 'Without it, uninstalling the app erases the recordings.' },
  doNotDisturb: {
    name: 'Do Not Disturb access',
    warning: 'Without it, calls can interrupt the broadcast.',
  },
  batteryExemption: {
    name: 'Battery optimisation exemption',
    warning: 'Without it, the phone may stop a long broadcast.',
  },
  notifications: {
    name: 'Notifications',
    warning: 'Without them, nothing reminds you to resume after a restart.',
  },
};
