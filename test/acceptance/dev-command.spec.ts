import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

import { waitUntil } from '../support/wait-until';
import { DevPage } from './support/dev-page';
import { expect, test } from './support/fixtures';

let command: ChildProcess;
let output: string;

/** Runs `npm run dev` in a process group of its own, as a terminal does. */
function spawnDevCommand(dataDirectory: string, port: string) {
  const options = ['--port', port, '--ingest-port', '0', '--data', dataDirectory];
  command = spawn('npm', ['run', '--silent', 'dev', '--', ...options], { detached: true });
  output = '';
  command.stdout!.on('data', (text) => (output += text));
  command.stderr!.on('data', (text) => (output += text));
}

function interruptCommand() {
  process.kill(-command.pid!, 'SIGINT');
}

test.afterEach(() => {
  if (command.exitCode === null && command.signalCode === null) interruptCommand();
});

test('npm run dev serves the app at the printed address until Ctrl-C', async ({
  page,
  dataDirectory,
}) => {
  spawnDevCommand(dataDirectory, '0');
  const [url] = await waitUntil('the address is printed', () => /http:\S+/.exec(output), 90_000);
  await page.goto(url);
  const screen = new DevPage(page).getPhoneFrame();
  await expect(screen.getByRole('heading', { name: 'Permissions' })).toBeVisible();

  interruptCommand();

  // The engine, Expo and the ingest inherit standard error, so `close` follows their exits too.
  await once(command, 'close');
  await expect(fetch(url)).rejects.toThrow();
});

test('npm run dev names a port that is in use', async ({ devServer, dataDirectory }) => {
  const { port } = new URL(devServer.url);
  spawnDevCommand(dataDirectory, port);

  const [exitCode] = await once(command, 'close');

  expect(exitCode).toBe(1);
  expect(output).toContain(`Port ${port} is in use.`);
});
