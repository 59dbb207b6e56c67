import type { Language } from '@hereabouts/contracts';
import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import { createI18n } from '../../src/i18n/createI18n';
import type { TabParamList } from '../../src/navigation/types';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/services/permissions';
import { getLocalUrl } from '../addresses';
import { fetchDestination, fetchInbox, findLoginCode } from '../controlClient';
import { createTestEmail } from '../testEmail';

/** Drives the preview's phone in Chromium. */
export class PhonePage {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly language: Language = 'en',
  ) {
    this.t = createI18n().getFixedT(language);
  }

  async openApp(): Promise<void> {
    await this.page.goto(`${getLocalUrl('preview')}/phone.html`);
    await this.page.waitForFunction(() => window.phone?.rootStore.isReady);
  }

  /** Opens the app and signs in through the stores, without the screens. */
  async signIn(email = createTestEmail()): Promise<void> {
    await this.openApp();
    await this.page.evaluate(
      async ([address, language]) => {
        await window.phone.rootStore.session.setSignInLanguage(language);
        await window.phone.rootStore.session.requestLoginCode(address);
      },
      [email, this.language] as const,
    );
    await this.page.evaluate(
      ([address, code]) => window.phone.rootStore.signIn(address, code),
      [email, findLoginCode(await fetchInbox(), email)],
    );
  }

  /** Presses the topmost visible button whose name contains `name`. */
  async pressButton(name: string): Promise<void> {
    await this.page.getByRole('button', { name }).last().click();
  }

  async openTab(tab: Lowercase<keyof TabParamList>): Promise<void> {
    await this.page
      .getByRole('tab', { name: this.t(`common.tabs.${tab}`) })
      .click();
  }

  /** Selects a segment, a chip or a row that is a radio button. */
  async selectOption(name: string): Promise<void> {
    await this.page.getByRole('radio', { name }).last().click();
  }

  async scrollToText(text: string): Promise<void> {
    await this.page
      .getByText(text)
      .filter({ visible: true })
      .first()
      .evaluate((element) => {
        element.style.scrollMarginTop = '24px';
        element.scrollIntoView();
      });
  }

  /** For a short label, which a sentence of the transcript can contain too. */
  async pressExactButton(name: string): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  async waitForText(text: string): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** `name` is a destination of the provider server's tour. */
  async jumpToDestination(name: string): Promise<void> {
    await this.page.evaluate(
      (position) => window.phone.walker.jumpToPosition(position),
      await fetchDestination(name),
    );
  }

  /** Changes a permission as the system settings do, and returns to the app. */
  async setPermission(
    name: PermissionName,
    status: PermissionStatus,
  ): Promise<void> {
    await this.page.evaluate(
      (statuses) => {
        const { appLifecycle, permissions } = window.phone.device;
        Object.assign(permissions.statuses, statuses);
        appLifecycle.setForeground(true);
      },
      { [name]: status },
    );
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.evaluate(
      (state) => window.phone.device.connectivity.setState(state),
      { isOnline },
    );
  }
}
