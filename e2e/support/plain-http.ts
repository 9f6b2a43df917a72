/** An address like one on a home network: unlike localhost, it is no secure context. */
export const PLAIN_HTTP = 'http://books.test';

/** Launch options under which that address leads to a test's own backend. */
export const leadingTo = (backendUrl: string, launchOptions = {}) => ({
  ...launchOptions,
  args: [`--host-resolver-rules=MAP books.test ${new URL(backendUrl).host}`, '--no-proxy-server'],
});
