import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import {
  PUBLIC_PROVIDER_URLS,
  PUBLIC_WIKIMEDIA_REQUESTS_PER_MINUTE,
  type ProviderUrls,
} from '../../functions/src/core/config';
import type { Dependencies } from '../../functions/src/core/dependencies';
import { connectFirestore } from '../../functions/src/core/firebase';
import { createSmtpMailer } from '../../functions/src/core/mailer';
import type { TimeoutsMs } from '../../functions/src/core/timeouts';
import { PROJECT_ID } from '../addresses';
import {
  createFileMediaStore,
  type FileMediaStore,
} from '../fakes/fileMediaStore';
import { retryClosedTransactions } from './retryClosedTransactions';

export interface DevSettings {
  functionsBaseUrl: string;
  providerUrls: ProviderUrls;
  operatorContact: string;
  smtpUrl: string;
  authEmulatorUrl: string;
  mediaDirectory: string;
  assetDirectory: string;
  /** Receives the peak memory of each process of the Functions emulator. */
  memoryDirectory: string;
  /** A distinct id gives a backend its own empty database in the emulator. */
  firestoreProjectId: string;
  timeoutsMs: TimeoutsMs;
}

export interface DevDependencies extends Dependencies {
  mediaStore: FileMediaStore;
}

export function createDevDependencies(settings: DevSettings): DevDependencies {
  const { functionsBaseUrl, firestoreProjectId, authEmulatorUrl } = settings;
  return {
    // The Auth emulator signs clients in to its default project only.
    auth: getAuth(
      initializeApp({ projectId: PROJECT_ID }, `${firestoreProjectId}-auth`),
    ),
    firestore: retryClosedTransactions(
      connectFirestore(
        initializeApp({ projectId: firestoreProjectId }, firestoreProjectId),
      ),
    ),
    mailer: createSmtpMailer(
      settings.smtpUrl,
      'Hereabouts <hello@hereabouts.test>',
    ),
    mediaStore: createFileMediaStore(settings.mediaDirectory, functionsBaseUrl),
    config: {
      functionsBaseUrl,
      operatorContact: settings.operatorContact,
      providerUrls: settings.providerUrls,
      // The provider server has no quota, and benchmarks replay hours in seconds.
      wikimediaRequestsPerMinute:
        settings.providerUrls.wikidata === PUBLIC_PROVIDER_URLS.wikidata
          ? PUBLIC_WIKIMEDIA_REQUESTS_PER_MINUTE
          : Infinity,
      timeoutsMs: settings.timeoutsMs,
      serverSecret: 'development-secret',
      assetDirectory: settings.assetDirectory,
      webApp: { apiKey: 'demo-key', projectId: PROJECT_ID, authEmulatorUrl },
    },
  };
}
