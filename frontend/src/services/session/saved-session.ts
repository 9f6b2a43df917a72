import * as z from 'zod';

const copyOwner = z.object({ server: z.string(), userId: z.string() });

/** Whom a local copy belongs to. */
export type CopyOwner = z.output<typeof copyOwner>;

export const isSameOwner = (one: CopyOwner, other: CopyOwner) =>
  one.server === other.server && one.userId === other.userId;

export const parseOwners = (json: string | null): CopyOwner[] =>
  copyOwner
    .array()
    .catch([])
    .parse(JSON.parse(json ?? '[]'));

const savedSession = copyOwner.extend({
  email: z.string(),
  /** The user chose to sign out, and the wipe or the word to the server is still to be done. */
  isLeaving: z.boolean().optional(),
  /** The server ended the session. The local copy waits, closed, for the same user. */
  isExpired: z.boolean().optional(),
});

/** Who is signed in on this device. It is enough to open their books with no network. */
export type SavedSession = z.output<typeof savedSession>;

export const parseSavedSession = (json: string | null): SavedSession | null =>
  json === null ? null : (savedSession.safeParse(JSON.parse(json)).data ?? null);

export interface SavedTokens {
  access_token?: string;
  refresh_token?: string;
}

export interface SessionStore {
  /** Sent with every `/auth` call, to tell the server where this client keeps its refresh token. */
  authHeaders: Record<string, string>;
  load(): Promise<SavedSession | null>;
  save(session: SavedSession): Promise<void>;
  loadTokens(): Promise<SavedTokens>;
  saveTokens(tokens: SavedTokens): Promise<void>;
  clear(): Promise<void>;
  /** Those whose copies wait here since somebody else signed in. `clear` leaves them. */
  loadAbsent(): Promise<CopyOwner[]>;
  saveAbsent(owners: CopyOwner[]): Promise<void>;
  /** Calls back when another tab signs in or out. Returns the way to stop. */
  onChangeElsewhere(listener: () => void): () => void;
}
