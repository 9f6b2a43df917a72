export interface FileContent {
  name: string;
  /** Its media type, such as "text/csv". */
  type: string;
  bytes: Uint8Array;
}

/** A file that the user chose. Its size is known before it is read, so a huge one can be refused. */
export interface PickedFile extends Omit<FileContent, 'bytes'> {
  uri: string;
  size: number;
  read: () => Promise<Uint8Array>;
}

/** Android does not say what the user did in its share sheet. */
export type ShareOutcome = 'shared' | 'cancelled' | 'unknown';

/** Shares a file that may be too large for memory, once `writeAll` has written each piece. */
export type ShareAsWritten = <Result>(
  file: Omit<FileContent, 'bytes'>,
  writeAll: (write: (bytes: Uint8Array) => void) => Promise<Result>,
) => Promise<Result>;
