export const home = {
  title: 'Home',
  booth: 'AC\u00A0{{acNumber}} · PS\u00A0{{psNumber}}{{psSuffix}}',
  savedProfile: 'Saved profile',
  server: 'Server',
  video: 'Video',
  storage: 'Storage',
  lastSession: 'Last session',
  openSummary: 'Open summary',
  liveFor: 'Live for {{duration}}',
  noSession: 'No broadcast yet. Open Preflight to check the picture and start.',
  recovery_one: 'Previous session ended unexpectedly — {{count}} fragment recovered',
  recovery_other: 'Previous session ended unexpectedly — {{count}} fragments recovered',
  resume: 'Resume broadcast',
};

export const summary = {
  title: 'Session summary',
  started: 'Started {{date}}',
  ended: 'Ended {{date}}',
  liveTime: 'Total live time',
  reconnects: 'Reconnects',
  fragments: 'Fragments',
  totalSize: 'Total size',
  wholeDay: 'The whole day at this booth',
  completed: 'Completed',
  crashed: 'Interrupted',
  notFound: 'This session is not on this phone. Look for its footage in Recordings.',
};
