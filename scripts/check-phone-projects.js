// Generates the iOS and Android projects in a scratch folder, and checks what they ask of the user.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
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

const plist = read('ios/Bookkeeping/Info.plist');
const reasons = plist.match(/(?<=NS)\w+(?=UsageDescription)/g);
assert.deepEqual(reasons.sort(), ['Camera', 'LocalNetwork', 'PhotoLibrary']);
assert.match(plist, /NSAllowsLocalNetworking<\/key>\s*<true/);
assert.match(read('ios/Podfile'), /^ENV\['EXPO_MLKIT_OCR_DISABLE_MLKIT'\] = '1'/m);
