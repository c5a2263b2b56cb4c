import type { LinkFailureCause } from '../../../modules/webcast';

export const link: Record<LinkFailureCause, { title: string; advice: string }> = {
  credentialsRejected: {
    title: 'Server rejected credentials — contact your authority',
    advice: 'Check the stream key, username and password.',
  },
  refused: {
    title: 'The server refused the stream',
    advice: 'The server gave no reason. Check the stream key.',
  },
  nameNotFound: {
    title: 'Server name not found',
    advice: 'Check the network and the spelling of the server URL.',
  },
  unreachable: {
    title: 'The server cannot be reached',
    advice: 'Check Wi-Fi or mobile data.',
  },
  certificate: {
    title: 'The server’s certificate is not trusted',
    advice: 'Check this phone’s date and time, then tell your authority about the certificate.',
  },
  protocol: {
    title: 'The reply was not from a streaming server',
    advice: 'Check the server URL, and whether the Wi-Fi needs a sign-in.',
  },
  timeout: {
    title: 'The server is not answering',
    advice: 'The signal may be weak. Try another network if there is one.',
  },
  alreadyPublishing: {
    title: 'This stream key is already in use',
    advice: 'This usually clears by itself. Check that no other phone uses this key.',
  },
  serverUnavailable: {
    title: 'The server is not taking streams now',
    advice: 'The fault is at the server. Tell your authority if it lasts.',
  },
  connectionLost: {
    title: 'The connection was lost',
    advice: 'Check Wi-Fi or mobile data.',
  },
};
