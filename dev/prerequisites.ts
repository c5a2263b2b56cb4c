import which from 'which';

/** The programs that the desktop commands and tests run, and what to install to get each. */
const PRODUCT_NAMES = {
  java: 'JDK 17',
  mvn: 'Maven',
  chromium: 'Chromium',
  ffmpeg: 'FFmpeg',
  ffprobe: 'FFmpeg',
  nginx: 'nginx with its RTMP and stream modules',
  mediamtx: 'MediaMTX',
  'srt-live-transmit': "libsrt's tools",
  openssl: 'OpenSSL',
  ip: 'iproute2',
  tc: 'iproute2',
  unshare: 'util-linux',
  sha256sum: 'GNU coreutils',
};

/** Returns the program's path, or throws a one-line error that names what to install. */
export function findProgram(name: keyof typeof PRODUCT_NAMES): string {
  const programPath = which.sync(name, { nothrow: true });
  if (programPath === null) {
    throw new Error(`Install ${PRODUCT_NAMES[name]}: "${name}" was not found on PATH.`);
  }
  return programPath;
}
