import { defineConfig } from 'vitest/config';

function defineProject(name: string, include: string[]) {
  return {
    test: { name, include, testTimeout: 120_000, hookTimeout: 120_000 },
  };
}

/**
 * Runs the tests of code that runs on Node. Several server libraries are ES
 * modules or native addons, which Jest's module sandbox does not load.
 */
export default defineConfig({
  test: {
    silent: 'passed-only',
    projects: [
      defineProject('unit', [
        '{benchmarks,contracts,dev,functions,scripts}/**/*.test.{ts,tsx}',
        'tests/native/**/*.test.ts',
      ]),
      defineProject('backend', ['tests/{backend,rules}/**/*.test.ts']),
      defineProject('browser', ['tests/browser/**/*.test.ts']),
    ],
  },
});
