import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { Command, InvalidArgumentError, Option } from 'commander';
import { parseISO } from 'date-fns/parseISO';

import { DEFAULT_SETUP } from './booth';

export interface Flags {
  input: string[];
  data: string;
  url?: string;
  key?: string;
  user?: string;
  password?: string;
  ca?: string;
  bitrate: string;
  ac: string;
  ps: string;
  seconds?: number;
  speed: number;
  clock?: number;
  handOver?: boolean;
}

const MAX_SPEED = 10_000;

/** Prints a message and exits if the command line is invalid. */
export function parseFlags(): Flags {
  return new Command('npm run -s booth --')
    .description('Runs one session with a video file in place of the camera.')
    .requiredOption('--input <file>', 'an H.264 + AAC MP4; repeat for lower rates', appendValue)
    .requiredOption('--data <dir>', "the device's storage; footage goes under <dir>/Recordings")
    .option('--url <url>', 'the server; without it the session only records')
    .option('--key <key>', 'the stream key')
    .option('--user <name>', 'the user name')
    .option('--password <password>', 'the password')
    .option('--ca <pem>', 'an extra trusted certificate for rtmps://', checkCertificate)
    .addOption(
      new Option('--bitrate <kbps>', 'the target bit rate')
        .choices(['1000', '2000', '4000'])
        .default(String(DEFAULT_SETUP.targetBitrateKbps)),
    )
    .option('--ac <number>', 'the AC number', DEFAULT_SETUP.acNumber)
    .option('--ps <number>', 'the PS number, with any suffix: 107A', DEFAULT_SETUP.psNumber)
    .option('--seconds <n>', 'stop after this much session time; 0 only recovers', parseSeconds)
    .option('--speed <n>', 'run the media and the clock n times faster', parseSpeed, 1)
    .option('--clock <time>', 'start the clock at this local ISO time', parseLocalTime)
    .option('--hand-over', 'prepare a hand-over when the session ends')
    .parse()
    .opts<Flags>();
}

function appendValue(value: string, values: string[] = []): string[] {
  return [...values, value];
}

function parseSeconds(text: string): number {
  const seconds = text.trim() === '' ? NaN : Number(text);
  if (!(seconds >= 0)) throw new InvalidArgumentError('Expected a number, 0 or more.');
  return seconds;
}

function parseSpeed(text: string): number {
  const speed = Number(text);
  if (!(speed >= 1 && speed <= MAX_SPEED)) {
    throw new InvalidArgumentError(`Expected a number from 1 to ${MAX_SPEED}.`);
  }
  return speed;
}

function parseLocalTime(text: string): number {
  const timeMs = parseISO(text.trim()).getTime();
  if (Number.isNaN(timeMs))
    throw new InvalidArgumentError('Expected a time like 2027-04-19T05:30.');
  return timeMs;
}

function checkCertificate(pemPath: string): string {
  try {
    new X509Certificate(readFileSync(pemPath));
    return pemPath;
  } catch (error) {
    throw new InvalidArgumentError(`Expected a PEM certificate: ${(error as Error).message}`);
  }
}
