import { fetchInbox, findLoginCode, setFaults } from '../../controlClient';
import { createTestEmail } from '../../testEmail';
import type { ScenePage } from '../ScenePage';

export async function runScene(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  const email = createTestEmail();

  async function submitEmail(
    text: string,
    expectedText: string,
  ): Promise<void> {
    await page.getByLabel(t('signIn.emailLabel')).fill(text);
    await phone.pressButton(t('signIn.sendCode'));
    await phone.waitForText(expectedText);
  }

  await phone.openApp();
  await phone.captureScreen('sign-in');

  await submitEmail('anna@example', t('signIn.invalidEmail'));
  await phone.captureScreen('sign-in-invalid-address');

  await setFaults({ isMailFailing: true });
  await submitEmail(email, t('errors.mailFailed'));
  await phone.captureScreen('sign-in-mail-failure');
  await setFaults({});

  await submitEmail(email, t('signIn.codeTitle'));
  await phone.captureScreen('sign-in-code');

  const messages = (await fetchInbox()).filter(({ to }) => to === email);
  const code = findLoginCode(messages, email);
  const wrongCode = code === '482913' ? '482 914' : '482 913';
  await page.getByLabel(t('signIn.codeLabel')).fill(wrongCode);
  await phone.waitForText(t('errors.wrongCode'));
  await phone.captureScreen('sign-in-code-refused');

  await page.goto('about:blank');
  await page.setContent(messages[0].html);
  await phone.captureScreen('sign-in-email');
}
