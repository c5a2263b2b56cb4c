import { expect, test } from './support/fixtures';
import { expectFileToGrow, listVolumeFragmentPaths } from './support/recordings';

const REJECTION = 'Server rejected credentials — contact your authority';

test('Test connection says OK for a valid key and login', async ({ app, devPage, ingest }) => {
  await devPage.setSwitch('Server requires a login', true);
  await app.openSetup();
  await app.fillSetup({ Username: ingest.details.username, Password: ingest.details.password });

  await app.getButton('Test connection').click();

  await expect(app.getText(/^OK\b/)).toBeVisible();
});

test('Test connection reports a wrong key', async ({ app }) => {
  await app.openSetup();
  await app.fillSetup({ 'Stream key': 'wrong-key' });

  await app.getButton('Test connection').click();

  await expect(app.getBanner(REJECTION)).toBeVisible();
});

test('Fix credentials goes live without interrupting the recording', async ({
  app,
  devServer,
  ingest,
}) => {
  await app.completeSetup({ 'Stream key': 'wrong-key' });
  await app.getButton('Start broadcast').click();

  await app.getButton('Fix credentials').click();
  await app.getField('Stream key').fill(ingest.details.streamKey);
  await app.getButton('Save and connect').click();

  await expect(app.getText('LIVE')).toBeVisible();
  await expect(app.getBanner(REJECTION)).toBeHidden();
  expect(listVolumeFragmentPaths(devServer)).toHaveLength(1);
  await expectFileToGrow(listVolumeFragmentPaths(devServer)[0]);
});
