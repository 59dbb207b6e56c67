import { defineConfig } from 'vitest/config';

function defineProject(
  name: string,
  include: string[],
  { isolate = true } = {},
) {
  return {
    test: {
      name,
      include,
      isolate,
      testTimeout: 120_000,
      hookTimeout: 120_000,
    },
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
      // Each file has its own backend, so a worker loads the modules only once.
      defineProject('backend', ['tests/{backend,rules}/**/*.test.ts'], {
        isolate: false,
      }),
      defineProject('browser', ['tests/browser/**/*.test.ts']),
    ],
  },
});
