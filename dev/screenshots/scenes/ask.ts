import type { Route } from 'playwright-core';
import { warmAskFunctions } from '../../warmUp';
import { refuseCall } from '../refuseCall';
import type { ScenePage } from '../ScenePage';

const ENGLISH_QUESTIONS = {
  answered: 'When was this built?',
  offTopic: 'Where can I buy an umbrella?',
};
const GERMAN_QUESTIONS = {
  answered: 'Wann wurde das gebaut?',
  offTopic: 'Wo kann ich einen Regenschirm kaufen?',
};

export async function runScene(phone: ScenePage): Promise<void> {
  const { t } = phone;
  await warmAskFunctions('River Palace', phone.language);
  await phone.signIn();
  await phone.waitForText(t('player.here'));
  await phone.pressButton(t('home.startWalk'));
  await phone.waitForText(t('common.sources'));
  await Promise.all([
    phone.page.waitForResponse('**/listSuggestedQuestions'),
    phone.pressExactButton(t('player.ask')),
  ]);
  await phone.captureScreen('ask');
  await captureDictation(phone);
  await captureQuestions(phone);
  await captureProblems(phone);
}

async function typeQuestion(
  { page, t }: ScenePage,
  text: string,
): Promise<void> {
  await page.getByLabel(t('ask.fieldLabel')).fill(text);
}

async function failRecognition(
  { page }: ScenePage,
  reason: 'noSpeech' | 'unavailable',
): Promise<void> {
  await page.waitForFunction(
    () => window.phone.device.speechRecognizer.listener,
  );
  await page.evaluate(
    (error) => window.phone.device.speechRecognizer.listener?.onError(error),
    reason,
  );
}

async function captureDictation(phone: ScenePage): Promise<void> {
  const { t } = phone;
  await phone.setPermission('microphone', 'blocked');
  await phone.pressExactButton(t('ask.speak'));
  await phone.captureScreen('permission-microphone-settings');
  await phone.pressButton(t('permissions.notNow'));
  await phone.captureScreen('ask-microphone-denied');

  await phone.setPermission('microphone', 'requestable');
  await phone.pressExactButton(t('ask.speak'));
  await phone.waitForText(t('permissions.microphone.title'));
  await phone.captureScreen('permission-microphone');
  await phone.pressExactButton(t('common.continue'));
  await phone.captureScreen('ask-listening');
  await failRecognition(phone, 'noSpeech');
  await phone.captureScreen('ask-no-speech');

  await phone.pressExactButton(t('ask.speak'));
  await failRecognition(phone, 'unavailable');
  await phone.captureScreen('ask-speech-unavailable');
}

async function captureQuestions(phone: ScenePage): Promise<void> {
  const { language, page, t } = phone;
  const questions = language === 'de' ? GERMAN_QUESTIONS : ENGLISH_QUESTIONS;
  await typeQuestion(phone, `${questions.offTopic} `.repeat(11));
  await phone.captureScreen('ask-too-long');

  await typeQuestion(phone, questions.offTopic);
  await phone.pressExactButton(t('ask.send'));
  await phone.waitForText(t('ask.noAnswerHint'));
  await phone.captureScreen('ask-no-answer');

  const heldRoutes: Route[] = [];
  await page.route('**/askQuestion', (route) => heldRoutes.push(route));
  await typeQuestion(phone, questions.answered);
  await phone.pressExactButton(t('ask.send'));
  await phone.captureScreen('ask-waiting');

  await Promise.all(heldRoutes.map(refuseCall));
  await phone.waitForText(t('errors.sourcesUnavailable'));
  await phone.captureScreen('ask-failed');

  await page.unrouteAll();
  await Promise.all([
    page.waitForResponse('**/askQuestion'),
    phone.pressButton(t('common.retry')),
  ]);
  await phone.captureScreen('ask-answer');
  await phone.scrollToText(t('ask.walkHistory'));
  await phone.captureScreen('ask-answer-end');

  await phone.pressExactButton(t('common.close'));
  await phone.pressExactButton(t('player.ask'));
  await phone.scrollToText(t('ask.walkHistory'));
  await phone.captureScreen('ask-history');
}

async function captureProblems(phone: ScenePage): Promise<void> {
  const { page, t } = phone;
  await phone.pressExactButton(t('common.close'));
  await phone.setOnline(false);
  await phone.pressExactButton(t('player.ask'));
  await phone.captureScreen('ask-offline-history');

  await page.route('**/listNearbyPlaces', refuseCall);
  await phone.openApp();
  await phone.pressButton(t('player.endWalk'));
  await page.evaluate(() =>
    window.phone.rootStore.stores!.walkLifecycle.startWalk(),
  );
  await phone.pressButton(t('player.open'));
  await phone.pressExactButton(t('player.ask'));
  await phone.captureScreen('ask-no-place');
  await phone.setOnline(false);
  await phone.captureScreen('ask-offline');
}
