import { compactVerify } from 'jose/jws/compact/verify';
import { decodeJwt } from 'jose/jwt/decode';
import { SignJWT } from 'jose/jwt/sign';

import type { SigningKey } from './signing-key';

const KEPT_TOKENS = 10_000;

/** One signed-in device. */
export interface Session {
  userId: string;
  sessionId: string;
}

type Claims = Session & { exp: number };

export type AccessTokens = ReturnType<typeof createAccessTokens>;

export function createAccessTokens({ forTokens: key }: SigningKey) {
  // A signature is checked in another thread, and that trip is a large part of a small call.
  const checked = new Map<string, Claims>();

  return {
    sign: (session: Session, expiry: Date) =>
      new SignJWT({ ...session })
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(expiry)
        .sign(key),

    /** What a token that this server signed says, whether or not it has expired. */
    async read(token: string): Promise<Claims | undefined> {
      if (checked.has(token)) return checked.get(token);
      const isOurs = await compactVerify(token, key, { algorithms: ['HS256'] }).catch(() => false);
      if (!isOurs) return undefined;
      if (checked.size >= KEPT_TOKENS) checked.clear();
      return checked.set(token, decodeJwt<Claims>(token)).get(token);
    },
  };
}
