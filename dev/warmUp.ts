/**
 * A function's first call loads eSpeak or OpenCV, which can exceed the app's
 * timeout on a slow machine. These calls have no timeout.
 */
import { randomUUID } from 'node:crypto';
import type {
  ApiClient,
  Language,
  Place,
  Position,
} from '@hereabouts/contracts';
import { FUNCTIONS_BASE_URL } from './addresses';
import { fetchDestination, fetchInbox, findLoginCode } from './controlClient';
import { createHttpApiClient, exchangeCustomToken } from './httpApiClient';
import { createTestEmail } from './testEmail';

/** A reply is partial for as long as a request to a provider is still running. */
const MAX_NEARBY_ATTEMPT_COUNT = 10;

async function signInNewUser(language: Language): Promise<ApiClient> {
  const api = createHttpApiClient(FUNCTIONS_BASE_URL);
  const request = {
    requestId: randomUUID(),
    email: createTestEmail(),
    language,
  };
  await api.callFunction('requestLoginCode', request);
  const { customToken } = await api.callFunction('verifyLoginCode', {
    ...request,
    code: findLoginCode(await fetchInbox(), request.email),
  });
  return createHttpApiClient(
    FUNCTIONS_BASE_URL,
    await exchangeCustomToken(customToken),
  );
}

async function warmWalkFunctions(
  destinationName: string,
  language: Language,
): Promise<{ api: ApiClient; place: Place; position: Position }> {
  const api = await signInNewUser(language);
  const position = await fetchDestination(destinationName);
  for (
    let attemptCount = 0;
    attemptCount < MAX_NEARBY_ATTEMPT_COUNT;
    attemptCount += 1
  ) {
    const nearby = await api.callFunction('listNearbyPlaces', {
      position,
      language,
    });
    if (!nearby.isPartial) {
      const [place] = nearby.places;
      await api.callFunction('getEpisode', { placeId: place.id, language });
      return { api, place, position };
    }
  }
  throw new Error(
    `listNearbyPlaces at ${destinationName} was partial ${MAX_NEARBY_ATTEMPT_COUNT} times`,
  );
}

export async function warmAskFunctions(
  destinationName: string,
  language: Language,
): Promise<void> {
  const { api, place } = await warmWalkFunctions(destinationName, language);
  const request = { placeId: place.id, language };
  const { questions } = await api.callFunction(
    'listSuggestedQuestions',
    request,
  );
  await api.callFunction('askQuestion', {
    ...request,
    id: randomUUID(),
    text: questions[0],
  });
}

export async function warmCameraFunctions(
  destinationName: string,
  language: Language,
): Promise<void> {
  const { api, place, position } = await warmWalkFunctions(
    destinationName,
    language,
  );
  if (!place.photoUrl) {
    throw new Error(`the place at ${destinationName} has no photoUrl`);
  }
  const photo = await (await fetch(place.photoUrl)).arrayBuffer();
  await api.callFunction('prepareCamera', { position, language });
  await api.callFunction('identifyPhoto', {
    id: randomUUID(),
    position,
    language,
    photoBase64: Buffer.from(photo).toString('base64'),
  });
}
