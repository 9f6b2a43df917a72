// Moves all that a phone stores between the test's phone and a release's fixtures.
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createAuthApi } from '@/api/auth-api';
import { createSignedInHttp } from '@/api/signed-in-http';
import { openSession } from '@/services/session/open-session';
import { refreshTokens } from '@/services/session/refresh-tokens';
import { sessionStore } from '@/services/session/session-store';
import { folderOf } from '@bookkeeping/backend/stored-data';

import { device } from './device';

const FOLDERS = ['SQLite', 'documents'];

const stored = (release: string, name: string) => path.join(folderOf(release), 'phone', name);

export function savePhone(release: string) {
  for (const name of FOLDERS)
    cpSync(device.folder(name), stored(release, name), { recursive: true });
  writeFileSync(stored(release, 'keychain.json'), JSON.stringify([...device.keychain]));
}

export function loadPhone(release: string) {
  for (const name of FOLDERS)
    cpSync(stored(release, name), device.folder(name), { recursive: true });
  device.keychain = new Map(JSON.parse(readFileSync(stored(release, 'keychain.json'), 'utf8')));
}

/** Opens the saved session as a launch does, but reaches its server at `url`. */
export async function resumeSession(url: string) {
  const saved = await sessionStore.load();
  const refresh = () => refreshTokens(saved, createAuthApi({ url }, {}), () => true);
  const { access_token: accessToken } = await sessionStore.loadTokens();
  return openSession(saved, createSignedInHttp({ url }, { accessToken, refresh, onEnd() {} }));
}
