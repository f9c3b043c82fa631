import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import { after, test } from 'node:test';

import { expo } from './expo';

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];
const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

/** What one developer's checkout may hold, and a fresh clone does not. */
const LOCAL =
  /^(node_modules|ios|android|\..+|google-services\.json|GoogleService-Info\.plist)$/;
const MANIFEST = 'src/main/AndroidManifest.xml';

const scratch = mkdtempSync(join(tmpdir(), 'venue-booking-prebuild-'));
symlinkSync(resolve('node_modules'), join(scratch, 'node_modules'), 'junction');
after(() => rmSync(scratch, { recursive: true, force: true }));

/** Generates the native projects in a copy of the app. */
async function prebuild(
  name: string,
  env: NodeJS.ProcessEnv,
  files: Record<string, string> = {},
) {
  const root = join(scratch, name);
  cpSync('client', root, {
    recursive: true,
    filter: (path) => !LOCAL.test(basename(path)),
  });
  for (const [file, content] of Object.entries(files))
    writeFileSync(join(root, file), content);
  await expo(['prebuild', root, '--no-install'], { ...env, CI: '1' });

  const autolinking = (command: string, platform: string) =>
    JSON.parse(
      execFileSync(
        process.execPath,
        [
          resolve('node_modules/expo/bin/autolinking'),
          command,
          '--json',
          '--platform',
          platform,
        ],
        { cwd: root, encoding: 'utf8' },
      ),
    );
  const linked = (platform: string): string[] =>
    Object.keys(autolinking('react-native-config', platform).dependencies);

  return {
    read: (path: string) => readFileSync(join(root, path), 'utf8'),
    linked,
    androidPackages: (): string[] => [
      ...linked('android'),
      ...autolinking('resolve', 'android').modules.map(
        (module: { packageName: string }) => module.packageName,
      ),
    ],
  };
}

const matches = (text: string, pattern: RegExp): string[] =>
  [...new Set([...text.matchAll(pattern)].map(([, name = '']) => name))].sort();

test('a fresh clone makes native projects that ask only for what the app uses', async () => {
  const app = await prebuild('bare', { GOOGLE_MAPS_API_KEY: '' });

  // Gradle merges in each library's manifest, less what the app's own removes.
  const manifest = app.read(`android/app/${MANIFEST}`);
  const libraries = app
    .androidPackages()
    .map((name) => join('node_modules', name, 'android', MANIFEST))
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));
  const removed = matches(manifest, /permission\.(\w+)"[^>]*node="remove"/g);
  assert.deepEqual(
    matches(
      [manifest, ...libraries].join(),
      /<uses-permission\s[^>]*permission\.(\w+)"/g,
    ).filter((name) => !removed.includes(name)),
    ANDROID_PERMISSIONS,
  );
  assert.match(manifest, /updates\.ENABLED" android:value="false"/);
  assert.match(manifest, /supportsRtl="true"/);
  assert.doesNotMatch(manifest, /geo\.API_KEY/);

  const ios = (path: string): string => app.read(`ios/VenueBooking/${path}`);
  for (const file of [
    'Info.plist',
    'Supporting/ar.lproj/InfoPlist.strings',
    'Supporting/en.lproj/InfoPlist.strings',
  ])
    assert.deepEqual(
      matches(ios(file), /(NS\w+UsageDescription)/g),
      IOS_PERMISSIONS,
    );
  assert.doesNotMatch(ios('Info.plist'), /UIBackgroundModes|supportsRTL/);
  assert.doesNotMatch(ios('VenueBooking.entitlements'), /aps-environment/);
  assert.match(ios('Supporting/Expo.plist'), /UpdatesEnabled<\/key>\s*<false/);

  for (const platform of ['android', 'ios']) {
    assert.match(app.linked(platform).join(), /react-native-maps/);
    assert.doesNotMatch(app.linked(platform).join(), /firebase/);
  }
});

test("with one's own keys, the map and Crashlytics are built in", async () => {
  const app = await prebuild(
    'keyed',
    { APP_ID: 'org.example.mine', GOOGLE_MAPS_API_KEY: 'my-maps-key' },
    { 'google-services.json': '{}', 'GoogleService-Info.plist': '<plist/>' },
  );

  assert.match(
    app.read(`android/app/${MANIFEST}`),
    /geo\.API_KEY" android:value="my-maps-key"/,
  );
  const gradle = app.read('android/app/build.gradle');
  assert.match(gradle, /applicationId 'org\.example\.mine'/);
  assert.match(gradle, /firebase\.crashlytics/);
  assert.match(
    app.read('ios/VenueBooking/AppDelegate.swift'),
    /FirebaseApp\.configure/,
  );
  assert.match(
    app.read('ios/Podfile.properties.json'),
    /useFrameworks": "dynamic"/,
  );
  for (const platform of ['android', 'ios'])
    assert.match(app.linked(platform).join(), /firebase\/crashlytics/);
});
