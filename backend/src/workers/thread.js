// In a build, the bundled thread has this name. A server run from its source takes that one too.
export { default } from '../../dist/thread.js';
