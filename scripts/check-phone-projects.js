// Generates the iOS and Android projects in a scratch folder, and checks what they ask of the user.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXPO_ENV, fromRoot } from './support/run.js';

const scratch = mkdtempSync(path.join(tmpdir(), 'bookkeeping-prebuild-'));
process.on('exit', () => rmSync(scratch, { recursive: true }));

for (const name of ['app.json', 'app.config.js', 'package.json', 'assets', 'plugins']) {
  cpSync(fromRoot('frontend', name), path.join(scratch, name), { recursive: true });
}
symlinkSync(fromRoot('node_modules'), path.join(scratch, 'node_modules'));
execSync('npx expo prebuild --no-install', {
  cwd: scratch,
  env: { ...process.env, ...EXPO_ENV, CI: '1' },
  stdio: 'pipe',
});

const read = (file) => readFileSync(path.join(scratch, file), 'utf8');

const manifest = read('android/app/src/main/AndroidManifest.xml');
const permissions = manifest.match(/(?<=android\.permission\.)\w+(?="(?![^>]*"remove"))/g);
assert.deepEqual(permissions.sort(), ['CAMERA', 'INTERNET', 'VIBRATE']);
assert.match(manifest, /android:allowBackup="false"/);
assert.match(manifest, /android:usesCleartextTraffic="true"/);
assert.match(manifest, /TransportBackendDiscovery" tools:node="remove"/);
for (const part of [
  'FirebaseInitProvider',
  'ExpoFirebaseMessagingService',
  'c2dm.permission.RECEIVE',
]) {
  assert.ok(manifest.includes(`${part}" tools:node="remove"`), `${part} is for push`);
}

// Gradle adds what each library's own manifest asks for.
const fromLibraries = Object.keys(JSON.parse(read('package.json')).dependencies)
  .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
  .filter((file) => existsSync(path.join(scratch, file)))
  .flatMap((file) => read(file).match(/(?<=android\.permission\.)\w+/g) ?? [])
  .filter((name) => !manifest.includes(`android.permission.${name}"`));
assert.deepEqual([...new Set(fromLibraries)].sort(), [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
]);

assert.doesNotMatch(read('ios/Bookkeeping/Bookkeeping.entitlements'), /aps-environment/);

const plist = read('ios/Bookkeeping/Info.plist');
const reasons = plist.match(/(?<=NS)\w+(?=UsageDescription)/g);
assert.deepEqual(reasons.sort(), ['Camera', 'LocalNetwork', 'PhotoLibrary']);
assert.doesNotMatch(plist, /UIBackgroundModes/);
assert.match(plist, /NSAllowsLocalNetworking<\/key>\s*<true/);
assert.match(read('ios/Podfile'), /^ENV\['EXPO_MLKIT_OCR_DISABLE_MLKIT'\] = '1'/m);
