import fc from 'fast-check';

// Property tests repeat exactly, so that a failure can always be reproduced.
fc.configureGlobal({ seed: 1040 });
