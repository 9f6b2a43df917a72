/** A refused call. The message is fit to show to the user. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const invalidRequest = (field = '', fault = 'The request is not valid.') =>
  new ApiError(400, 'invalid_request', field ? `${field.slice(0, 100)}: ${fault}` : fault);

export const serverBusy = () =>
  new ApiError(429, 'server_busy', 'The server is busy. Try again in a moment.');

export const rateLimited = (waitMs: number, advice = 'then try again') => {
  const minutes = Math.ceil(waitMs / 60_000);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new ApiError(429, 'rate_limited', `Too many tries. Wait ${wait}, ${advice}.`);
};

/** Something that the server's operator must put right. The message says what, in one line. */
export class SetupError extends Error {}

export const hasCode = (error: unknown, code: string) =>
  error instanceof Error && 'code' in error && error.code === code;
