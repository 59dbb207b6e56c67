import { describe, expect, test } from 'vitest';
import { setUpBackend } from '../support/backend';

const { functionsBaseUrl } = await setUpBackend();

async function fetchPolicy(functionName: string) {
  const response = await fetch(`${functionsBaseUrl}/${functionName}/`);
  const directives = response.headers
    .get('content-security-policy')!
    .split('; ');
  return Object.fromEntries(
    directives
      .map((directive) => directive.split(' '))
      .map(([name, ...sources]) => [name, sources]),
  );
}

describe.each(['reviewConsole', 'sharedWalk'])('%s', (functionName) => {
  test('denies whatever its policy does not list', async () => {
    expect(await fetchPolicy(functionName)).toMatchObject({
      'default-src': ["'none'"],
      'base-uri': ["'none'"],
      'form-action': ["'none'"],
      'frame-ancestors': ["'none'"],
    });
  });

  test('allows no inline code, evaluation or wildcard', async () => {
    const sources = Object.values(await fetchPolicy(functionName)).flat();

    expect(
      sources.filter((source) => !/^('none'|https?:\/\/[^*]+)$/.test(source)),
    ).toEqual([]);
  });

  test('keeps its URL from other sites and from search engines', async () => {
    const { headers } = await fetch(`${functionsBaseUrl}/${functionName}/`);

    expect(Object.fromEntries(headers)).toMatchObject({
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex',
    });
  });

  test('serves no file outside its asset directory', async () => {
    const response = await fetch(
      `${functionsBaseUrl}/${functionName}/assets/..%2F..%2Fpackage.json`,
    );

    expect(response.status).toBe(404);
  });
});

test('the share page allows no script', async () => {
  expect(await fetchPolicy('sharedWalk')).not.toHaveProperty('script-src');
});
