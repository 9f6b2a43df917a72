import { ApiError } from '@/api/api-error';
import type { AuthApi } from '@/api/auth-api';

import { strictTabLock } from '../tab-lock';
import type { SavedSession } from './saved-session';
import { sessionStore } from './session-store';

/** Trades the refresh token for a new access token, one tab at a time. */
export const refreshTokens = (saved: SavedSession, auth: AuthApi, isOpen: () => boolean) =>
  strictTabLock('refresh')(async () => {
    const { refresh_token } = await sessionStore.loadTokens();
    const tokens = isOpen() ? await auth.refresh(refresh_token) : null;
    // Tabs share one cookie, which another user may have replaced. These books are not theirs.
    if (tokens?.user_id !== saved.userId || !isOpen()) {
      throw new ApiError(401, 'unauthorized', 'Sign in again.');
    }
    await sessionStore.saveTokens(tokens);
    return tokens.access_token;
  });
