import type { Page } from 'playwright-core';

/** It would add an element if a page inserted it as markup. */
export const HTML_TEXT = '"></title><b>bold</b> &amp;';

/** The returned array fills with the page's errors, including policy violations. */
export function collectErrors(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });
  return errors;
}
