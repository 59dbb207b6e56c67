import type { Page } from 'playwright-core';
import { findLoginCode } from '../controlClient';
import type { Backend } from '../stack/startStack';

/** Drives the reviewer console in Chromium. */
export class ConsolePage {
  constructor(
    readonly page: Page,
    private readonly backend: Backend,
  ) {}

  /** `suffix` follows the function's name in the URL. */
  async openConsole(suffix = '/'): Promise<void> {
    await this.page.goto(
      `${this.backend.functionsBaseUrl}/reviewConsole${suffix}`,
    );
  }

  async requestCode(email: string): Promise<string> {
    await this.page.getByLabel('Email').fill(email);
    await this.pressButton('Send code');
    await this.page.getByLabel('Six-digit code').waitFor();
    return findLoginCode(this.backend.mailServer.messages, email);
  }

  async submitCode(code: string): Promise<void> {
    await this.page.getByLabel('Six-digit code').fill(code);
    await this.pressButton('Sign in');
  }

  async signIn(email: string): Promise<void> {
    await this.openConsole();
    await this.submitCode(await this.requestCode(email));
    await this.waitForText('Sign out');
  }

  async openReport(reportId: string): Promise<void> {
    await this.openConsole(`/?reportId=${reportId}`);
    await this.waitForText('Version history');
  }

  async editSentence(sentenceNumber: number, text: string): Promise<void> {
    await this.page
      .getByLabel(`Sentence ${sentenceNumber}`, { exact: true })
      .fill(text);
  }

  async pressButton(name: string): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  /** Resolves with the whole text of the first element that contains `text`. */
  waitForText(text: string): Promise<string> {
    return this.page
      .getByText(text)
      .filter({ visible: true })
      .first()
      .innerText();
  }
}
