import { join } from 'node:path';
import { FUNCTIONS_REGION } from '@hereabouts/contracts';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { setGlobalOptions } from 'firebase-functions/options';
import {
  defineInt,
  defineSecret,
  defineString,
  projectID,
} from 'firebase-functions/params';
import {
  PUBLIC_PROVIDER_URLS,
  PUBLIC_WIKIMEDIA_REQUESTS_PER_MINUTE,
} from './core/config';
import type { Dependencies } from './core/dependencies';
import { connectFirestore } from './core/firebase';
import { createSmtpMailer } from './core/mailer';
import { DEFAULT_TIMEOUTS_MS } from './core/timeouts';
import { createFunctions } from './createFunctions';
import { createFirestoreMediaStore } from './media/firestoreMediaStore';

const serverSecret = defineSecret('SERVER_SECRET');
const smtpUrl = defineSecret('SMTP_URL');
const mailSender = defineString('MAIL_SENDER');
const operatorContact = defineString('OPERATOR_CONTACT');
const webApiKey = defineString('WEB_API_KEY');
const overpassUrl = defineString('OVERPASS_URL', {
  default: PUBLIC_PROVIDER_URLS.overpass,
});
const osrmUrl = defineString('OSRM_URL', {
  default: PUBLIC_PROVIDER_URLS.osrm,
});
const wikimediaRequestsPerMinute = defineInt('WIKIMEDIA_REQUESTS_PER_MINUTE', {
  default: PUBLIC_WIKIMEDIA_REQUESTS_PER_MINUTE,
});
const vectorTileUrl = defineString('VECTOR_TILE_URL', {
  default: PUBLIC_PROVIDER_URLS.vectorTiles,
});

setGlobalOptions({ secrets: [serverSecret, smtpUrl], maxInstances: 20 });

function createDependencies(): Dependencies {
  const app = initializeApp();
  const firestore = connectFirestore(app);
  const projectId = projectID.value();
  const functionsBaseUrl = `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
  return {
    auth: getAuth(app),
    firestore,
    mailer: createSmtpMailer(smtpUrl.value(), mailSender.value()),
    mediaStore: createFirestoreMediaStore(firestore, functionsBaseUrl),
    config: {
      functionsBaseUrl,
      operatorContact: operatorContact.value(),
      providerUrls: {
        ...PUBLIC_PROVIDER_URLS,
        overpass: overpassUrl.value(),
        osrm: osrmUrl.value(),
        vectorTiles: vectorTileUrl.value(),
      },
      wikimediaRequestsPerMinute: wikimediaRequestsPerMinute.value(),
      timeoutsMs: DEFAULT_TIMEOUTS_MS,
      serverSecret: serverSecret.value(),
      assetDirectory: join(__dirname, 'assets'),
      webApp: { apiKey: webApiKey.value(), projectId },
    },
  };
}

export = createFunctions(createDependencies);
