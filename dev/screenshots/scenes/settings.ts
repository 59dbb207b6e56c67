import type { ScenePage } from '../ScenePage';

export async function runScene(phone: ScenePage): Promise<void> {
  const { t } = phone;
  await phone.signIn();
  await phone.openTab('settings');
  await phone.captureScreen('settings');

  await phone.pressButton(t('common.language'));
  await phone.captureScreen('settings-language');
  await phone.pressButton(t('common.close'));

  await phone.pressButton(t('settings.voice'));
  await phone.pressButton(
    `${t('settings.listen')}: ${t('settings.voices.server.name')}`,
  );
  await phone.waitForText(t('settings.stopSample'));
  await phone.captureScreen('settings-voice');
  await phone.pressButton(t('common.close'));

  await phone.scrollToText(t('settings.textSize'));
  await phone.captureScreen('settings-account');

  await phone.pressButton(t('settings.about.title'));
  await phone.captureScreen('about');
  await phone.scrollToText(t('settings.about.fixMap'));
  await phone.captureScreen('about-scrolled');
  await phone.pressButton(t('common.back'));

  await captureAccountStates(phone);
}

async function captureAccountStates(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await phone.setOnline(false);
  await phone.selectOption(t('settings.betweenModes.music'));
  await phone.pressButton(t('settings.signOut.label'));
  await phone.captureScreen('settings-sign-out');
  await phone.pressButton(t('common.cancel'));

  await phone.pressButton(t('settings.deleteAccount.label'));
  await phone.captureScreen('settings-delete-account-offline');
  await phone.pressButton(t('common.cancel'));

  await page.evaluate(() => window.phone.rootStore.services.auth.signOut());
  await phone.setOnline(true);
  await phone.waitForText(t('sync.sessionExpired'));
  await phone.captureScreen('sign-in-session-expired');
}
