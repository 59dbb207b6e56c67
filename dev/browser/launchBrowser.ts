import { chromium, type Browser } from 'playwright-core';
import { HOST } from '../addresses';
import { findExecutable } from '../stack/prerequisites';

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findExecutable('chromium'),
    args: [
      '--autoplay-policy=no-user-gesture-required',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
    ],
  });
}
