import { isAxiosError } from 'axios';
import * as z from 'zod';

const UNREACHABLE = 'Couldn’t reach the server. Check your connection and try again.';
const TOO_SLOW = 'The server is taking too long to answer. Try again.';
const INTERCEPTED =
  'Something other than your server answered. If this network has a sign-in page, open it first.';
const UNEXPLAINED = 'The server had a problem. Try again in a moment.';
const TOO_LARGE = 'That is too large for the server.';

const NETWORK_SIGN_IN = 511;

const errorBody = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

/** A failed call. Its message is fit to show. */
export class ApiError extends Error {
  constructor(
    /** Null when no answer came. */
    readonly status: number | null,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }

  /** The server understood the call and said no, so sending it again would not help. */
  get isRefusal() {
    const { status } = this;
    return status !== null && status >= 400 && status < 500 && ![401, 408, 429].includes(status);
  }
}

/** The server was not reached, whatever the status said. */
export const strangeAnswer = () => new ApiError(null, 'intercepted', INTERCEPTED);

/** An error comes as bytes to a call that asked for a file, and as text inside an adapter. */
function bodyOf(data: unknown): unknown {
  const isBytes = data instanceof ArrayBuffer || ArrayBuffer.isView(data);
  const body = isBytes ? new TextDecoder().decode(data) : data;
  try {
    return typeof body === 'string' ? JSON.parse(body) : body;
  } catch {
    return null;
  }
}

export function toApiError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response) {
    return error.code === 'ETIMEDOUT'
      ? new ApiError(null, 'timeout', TOO_SLOW)
      : new ApiError(null, 'unreachable', UNREACHABLE);
  }
  const { status, data } = error.response;
  const body = errorBody.safeParse(bodyOf(data)).data?.error;
  if (body) return new ApiError(status, body.code, body.message);
  // The server's own proxy may say that a call is too large, or that the server is down.
  if (status === 413) return new ApiError(status, 'too_large', TOO_LARGE);
  const isDown = status >= 500 && status !== NETWORK_SIGN_IN;
  return isDown ? new ApiError(status, 'unknown', UNEXPLAINED) : strangeAnswer();
}
