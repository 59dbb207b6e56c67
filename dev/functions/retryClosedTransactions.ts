import type { Firestore } from 'firebase-admin/firestore';

const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';

/**
 * Firestore fails the loser of a lock conflict with ABORTED, which the SDK
 * retries. The emulator can answer INVALID_ARGUMENT instead, which it does not.
 */
export function retryClosedTransactions(firestore: Firestore): Firestore {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (updateDocuments, options) =>
    runTransaction(updateDocuments, options).catch((error: Error) =>
      error.message.includes(CLOSED_TRANSACTION_MESSAGE)
        ? firestore.runTransaction(updateDocuments, options)
        : Promise.reject(error),
    );
  return firestore;
}
