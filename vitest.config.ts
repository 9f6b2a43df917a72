import { defineConfig } from 'vitest/config';

const project = (name: string) => ({
  test: {
    name,
    include: [`${name}/**/*.test.ts`],
    setupFiles: ['core/src/testing/seed-properties.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});

export default defineConfig({ test: { projects: [project('core'), project('backend')] } });
