import { ApiError } from '@/api/api-error';
import { createAuthApi } from '@/api/auth-api';
import type { Server } from '@/api/http';
import { createSignedInHttp, type SessionEnd } from '@/api/signed-in-http';
import type { Tokens } from '@bookkeeping/core/auth';
import { serially } from '@bookkeeping/core/sync';

import { Listeners } from '../listeners';
import { reminders } from '../reminders';
import { eraseCopiesOfDeletedOwners, noteAbsentOwner } from './absent-owners';
import { connect } from './connect';
import { eraseLocalCopy, openSession, type OpenSession } from './open-session';
import { refreshTokens } from './refresh-tokens';
import type { SavedSession } from './saved-session';
import { loadServer, saveServer } from './server-address';
import { sessionStore } from './session-store';

/** Why the user is looking at the sign-in screen without having asked to. */
export type Interruption =
  | { reason: 'expired'; email: string; hasUnsentWork: boolean }
  | { reason: 'deleted' }
  | { reason: 'unreadable' };

export type SessionState =
  | { status: 'loading' }
  | { status: 'signed-out'; interruption?: Interruption }
  | { status: 'signed-in'; session: OpenSession };

/** Who is signed in. Its steps run one at a time, so that none sees another half done. */
export class SessionManager {
  private state: SessionState = { status: 'loading' };
  private server: Server = { url: '' };
  private session: OpenSession | null = null;
  private readonly step = serially();
  private readonly listeners = new Listeners();

  getState = () => this.state;
  subscribe = this.listeners.add;

  get serverUrl() {
    return this.server.url;
  }

  get auth() {
    return createAuthApi(this.server, sessionStore.authHeaders);
  }

  /** Resumes the saved session, which needs no network. Returns the way to stop. */
  start(): () => void {
    const resume = () =>
      this.step(() => this.resume()).catch(() =>
        this.publish({ status: 'signed-out', interruption: { reason: 'unreadable' } }),
      );
    void this.step(async () => (this.server = await connect(await loadServer())));
    void resume();
    this.eraseDeletedCopies();
    const stopFollowing = sessionStore.onChangeElsewhere(resume);
    return () => {
      stopFollowing();
      void this.step(() => this.close());
    };
  }

  chooseServer = (url: string) =>
    this.step(async () => {
      await saveServer?.(url);
      this.server = await connect(url);
      this.publish({ status: 'signed-out' });
    });

  signIn = (email: string, tokens: Tokens) =>
    this.step(async () => {
      const saved = { server: this.server.url, userId: tokens.user_id, email };
      await this.close();
      await noteAbsentOwner(saved);
      await sessionStore.saveTokens(tokens);
      await sessionStore.save(saved);
      await this.open(saved, tokens.access_token);
      this.eraseDeletedCopies();
    });

  /** Wipes the local copy, unsent work included. */
  signOut = () =>
    this.step(async () => {
      if (this.session) await this.leave(this.session.saved);
    });

  /** After `deleted` the local copy is wiped. After `expired` it waits for the same user. */
  end = (reason: SessionEnd, session = this.session) =>
    this.step(async () => {
      if (!session || session !== this.session) return;
      const { saved } = session;
      if (reason === 'deleted') return this.leave(saved, { reason });

      const hasUnsentWork = session.unsentCount() > 0;
      await this.close();
      const stored = await this.amend(saved, { isExpired: true });
      const interruption = { reason, email: stored.email, hasUnsentWork };
      this.publish({ status: 'signed-out', interruption });
    });

  /** Keeps the address that the sign-in screen offers in step with the account's. */
  noteEmail = (email: string) =>
    this.step(async () => this.session && this.amend(this.session.saved, { email }));

  private async amend(saved: SavedSession, change: Partial<SavedSession>) {
    const stored = await sessionStore.load();
    // Another tab may have signed somebody else in meanwhile.
    if (stored?.userId !== saved.userId) return saved;
    await sessionStore.save({ ...stored, ...change });
    return stored;
  }

  /** Nothing waits for this, and the next launch tries again. */
  private eraseDeletedCopies() {
    eraseCopiesOfDeletedOwners().catch(() => {});
  }

  /** Even a spent token is told that its account is gone. */
  private async wipeIfDeleted(saved: SavedSession) {
    const refusal = await refreshTokens(saved, this.authAt(saved), () => true).catch(
      (error: unknown) => error,
    );
    if (!(refusal instanceof ApiError) || refusal.code !== 'account_deleted') return;
    await this.leave(saved, { reason: 'deleted' });
  }

  private async resume() {
    const saved = await sessionStore.load();
    if (saved?.isLeaving) return this.leave(saved);
    if (saved?.isExpired) {
      if (!this.isSignedOut) this.publish({ status: 'signed-out' });
      await this.close();
      return this.wipeIfDeleted(saved);
    }
    if (saved ? saved.userId === this.session?.saved.userId : this.isSignedOut) return;

    if (this.session || !saved) this.publish({ status: 'signed-out' });
    await this.close();
    if (!saved) return;
    // The tokens are for the server that gave them, even if the app's default has changed since.
    this.server = { ...this.server, url: saved.server };
    await this.open(saved, (await sessionStore.loadTokens()).access_token);
  }

  private async open(saved: SavedSession, accessToken: string | undefined) {
    let opened: OpenSession | undefined;
    const isOpen = () => !opened || opened === this.session;
    const api = createSignedInHttp(this.server, {
      accessToken,
      refresh: () => refreshTokens(saved, this.auth, isOpen),
      onEnd: (reason) => void this.end(reason, opened),
    });
    this.session = opened = await openSession(saved, api);
    this.publish({ status: 'signed-in', session: opened });
  }

  /** The mark outlives a crash or a lost connection, so the next launch finishes the job. */
  private async leave(saved: SavedSession, interruption?: Interruption) {
    await this.close();
    await sessionStore.save({ ...saved, isLeaving: true });
    await eraseLocalCopy(saved);
    await reminders?.turnOff();
    const { refresh_token } = await sessionStore.loadTokens();
    await this.authAt(saved)
      .logOut(refresh_token)
      .then(
        () => sessionStore.clear(),
        () => {},
      );
    this.publish({ status: 'signed-out', interruption });
  }

  private authAt({ server }: SavedSession) {
    return createAuthApi({ ...this.server, url: server }, sessionStore.authHeaders);
  }

  private get isSignedOut() {
    return this.state.status === 'signed-out';
  }

  private async close() {
    const { session } = this;
    this.session = null;
    await session?.close();
  }

  private publish(state: SessionState) {
    this.state = state;
    this.listeners.notify();
  }
}
