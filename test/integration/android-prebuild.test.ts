import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';

import { runExpo } from '../support/expo-cli';
import { PROJECT_DIRECTORY } from '../../dev/project-directory';
import { createTemporaryDirectory, removeDirectory } from '../support/temporary-directory';

const SHELL_SOURCE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'modules/webcast/android/src/main/java',
);

function expectShellClass(qualifiedName: string, superclassName: string) {
  const segments = qualifiedName.split('.');
  const source = readFileSync(`${path.join(SHELL_SOURCE_DIRECTORY, ...segments)}.kt`, 'utf8');
  expect(source).toContain(`package ${segments.slice(0, -1).join('.')}\n`);
  expect(source).toContain(`\nclass ${segments.at(-1)} : ${superclassName}()`);
}

describe('expo prebuild', () => {
  let projectCopy: string;
  let manifest: AndroidConfig.Manifest.AndroidManifest;
  let application: AndroidConfig.Manifest.ManifestApplication;

  const getMainPath = (name: string) => path.join(projectCopy, 'android/app/src/main', name);
  const readResource = (name: string): Promise<any> =>
    XML.readXMLAsync({ path: getMainPath(`res/${name}.xml`) });
  const readGradleProperties = () =>
    readFileSync(path.join(projectCopy, 'android/gradle.properties'), 'utf8').split('\n');
  const listPermissions = () =>
    manifest.manifest['uses-permission']!.map(({ $ }) => $).filter(
      (attributes) => attributes['tools:node'] !== 'remove',
    );

  beforeAll(async () => {
    projectCopy = createTemporaryDirectory();
    for (const name of ['app.json', 'package.json', 'assets', 'modules/webcast/plugin']) {
      cpSync(path.join(PROJECT_DIRECTORY, name), path.join(projectCopy, name), { recursive: true });
    }
    symlinkSync(
      path.join(PROJECT_DIRECTORY, 'node_modules'),
      path.join(projectCopy, 'node_modules'),
      'junction',
    );
    await runExpo(['prebuild', '--platform=android', '--no-install'], projectCopy);
    // A second run over the first one's output must duplicate nothing.
    await runExpo(['prebuild', '--platform=android', '--no-install', '--no-clean'], projectCopy);

    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
      getMainPath('AndroidManifest.xml'),
    );
    application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  });

  afterAll(() => removeDirectory(projectCopy));

  test('requests only the permissions that the app uses', () => {
    const names = listPermissions().map((attributes) => attributes['android:name']);
    expect(names.map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_NOTIFICATION_POLICY',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CAMERA',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('limits the storage permissions to Android 10', () => {
    const storagePermissions = listPermissions().filter((attributes) =>
      attributes['android:name'].endsWith('_STORAGE'),
    );
    const limit = { 'android:maxSdkVersion': '29' };
    expect(storagePermissions).toMatchObject([limit, limit]);
  });

  test('lets Android 10 write to Documents by path', () => {
    expect(application.$['android:requestLegacyExternalStorage']).toBe('true');
  });

  test('declares one private service, for camera and microphone', () => {
    expect(application.service).toMatchObject([
      { $: { 'android:exported': 'false', 'android:foregroundServiceType': 'camera|microphone' } },
    ]);
  });

  test('declares one private receiver, for the end of boot', () => {
    const action = { $: { 'android:name': 'android.intent.action.BOOT_COMPLETED' } };
    expect(application.receiver).toMatchObject([
      { $: { 'android:exported': 'false' }, 'intent-filter': [{ action: [action] }] },
    ]);
  });

  test("names the shell's classes as the service and the receiver", () => {
    expectShellClass(application.service![0].$['android:name'], 'Service');
    expectShellClass(application.receiver![0].$['android:name'], 'BroadcastReceiver');
  });

  test('locks the activity to both landscapes', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
    expect(activity.$['android:screenOrientation']).toBe('sensorLandscape');
  });

  test('keeps the orientation lock on large screens', () => {
    const name = 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY';
    expect(application).toHaveProperty('property', [
      { $: { 'android:name': name, 'android:value': 'true' } },
    ]);
  });

  test('turns off backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('excludes all app data from device transfer', async () => {
    const rules = await readResource(application.$['android:dataExtractionRules']!.slice(1));
    const { exclude } = rules['data-extraction-rules']['device-transfer'][0];
    expect(exclude).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
        $: { domain, path: '.' },
      })),
    );
  });

  test("extends expo-sharing's provider to SD cards", async () => {
    const sharingManifest = readFileSync(
      path.join(
        PROJECT_DIRECTORY,
        'node_modules/expo-sharing/android/src/main/AndroidManifest.xml',
      ),
      'utf8',
    );
    const { paths } = await readResource(/android:resource="@(.+?)"/.exec(sharingManifest)![1]);
    expect(paths).toMatchObject({
      'external-path': [{ $: { path: '.' } }],
      'root-path': [{ $: { path: 'storage/' } }],
    });
  });

  test('generates an adaptive icon', async () => {
    const icon = await readResource('mipmap-anydpi-v26/ic_launcher');
    expect(icon['adaptive-icon']).toHaveProperty('foreground');
  });

  test('sets Android 10 as the minimum', () => {
    expect(readGradleProperties()).toContain('android.minSdkVersion=29');
  });

  test("turns off expo-camera's ML Kit scanner", () => {
    expect(readGradleProperties()).toContain('expo.camera.barcode-scanner-enabled=false');
  });
});

describe('autolinking', () => {
  let resolution: any;

  function runAutolinking(command: string) {
    const cliPath = require.resolve('expo/bin/autolinking');
    const args = [cliPath, command, '--platform=android', '--json'];
    return JSON.parse(
      execFileSync(process.execPath, args, { cwd: PROJECT_DIRECTORY, encoding: 'utf8' }),
    );
  }

  beforeAll(() => {
    resolution = runAutolinking('resolve');
  });

  test("registers the shell's module class", () => {
    const { projects } = resolution.modules.find(({ packageName }) => packageName === 'webcast');
    expectShellClass(projects[0].modules[0].classifier, 'Module');
  });

  test('builds expo-camera from source, since its prebuilt artifact depends on ML Kit', () => {
    expect(resolution.configuration.buildFromSource).toContain('expo-camera');
  });

  test('links no other library that declares a dependency on Google services', () => {
    const directories = [
      ...resolution.modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
      ...Object.values<any>(runAutolinking('react-native-config').dependencies).map(
        ({ platforms }) => platforms.android.sourceDir,
      ),
    ];
    const dependents = directories.filter((directory) =>
      readdirSync(directory)
        .filter((name) => name.startsWith('build.gradle'))
        .map((name) => readFileSync(path.join(directory, name), 'utf8'))
        .some((script) =>
          /com\.google\.(android\.gms|mlkit|firebase)|installreferrer/.test(script),
        ),
    );
    expect(dependents).toEqual([path.join(PROJECT_DIRECTORY, 'node_modules/expo-camera/android')]);
  });
});
