import { isAxiosError } from 'axios';
import * as z from 'zod';

const UNREACHABLE = 'Couldn’t reach the server. Check your connection and try again.';
const TOO_SLOW = 'The server is taking too long to answer. Try again.';
const UNEXPLAINED = 'The server had a problem. Try again in a moment.';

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

/** A call that asked for a file gets its error as bytes too. */
function bodyOf(data: unknown): unknown {
  if (!(data instanceof ArrayBuffer || ArrayBuffer.isView(data))) return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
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
  const body = errorBody.safeParse(bodyOf(error.response.data)).data?.error;
  return new ApiError(error.response.status, body?.code ?? 'unknown', body?.message ?? UNEXPLAINED);
}
