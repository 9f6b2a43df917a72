import { defineConfig } from 'vitest/config';

const project = (name: string, globalSetup: string[] = []) => ({
  test: {
    name,
    include: [`${name}/**/*.test.ts`],
    globalSetup,
    setupFiles: ['core/src/testing/seed-properties.ts'],
    // Loading every module again for each file would take longer than most files' tests.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});

export default defineConfig({
  test: { projects: [project('core'), project('backend', ['backend/testing/build-first.js'])] },
});
