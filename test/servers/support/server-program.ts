export type Protocol = 'rtmp' | 'rtmps' | 'srt';

export const APPLICATION_NAME = 'live';
export const STREAM_KEY = 'k3yB00th112';
export const USERNAME = 'operator112';
/** Has characters that a query must percent-encode and an SRT stream id must not. */
export const PASSWORD = 'pa$$&w0rd+#1';
export const PASSPHRASE = 'c0rrect-passphrase';

export interface ServerSettings {
  protocol: Protocol;
  address: string;
  port: number;
  /** The working directory. For `rtmps` it holds `server.crt` and `server.key`. */
  directory: string;
  /** Receives one media file per connection, named in chronological order. */
  captureDirectory: string;
  /** Requires `USERNAME` and `PASSWORD`. A libsrt listener has no logins. */
  loginRequired: boolean;
  /** Requires `PASSPHRASE` on SRT. */
  encrypted: boolean;
}

export interface ServerProgram {
  command: string[];
  transport: 'tcp' | 'udp';
  port: number;
  /** For a program that writes the received stream to standard output: the file for one run. */
  createStdoutPath?: () => string;
}
