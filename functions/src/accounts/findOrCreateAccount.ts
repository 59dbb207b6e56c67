import { randomUUID } from 'node:crypto';
import {
  DEFAULT_PREFERENCES,
  userSchema,
  type Language,
  type User,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { DOCUMENT_FORMAT_VERSION, getUserReference } from '../core/firebase';

export function findOrCreateAccount(
  dependencies: Dependencies,
  email: string,
  language: Language,
): Promise<User> {
  const { firestore } = dependencies;
  return firestore.runTransaction(async (transaction) => {
    const matches = await transaction.get(
      firestore.collection('users').where('email', '==', email).limit(1),
    );
    if (!matches.empty) {
      return userSchema.parse(matches.docs[0].data());
    }
    const user = {
      ...DEFAULT_PREFERENCES,
      id: randomUUID(),
      email,
      language,
      createdAt: new Date().toISOString(),
    };
    transaction.create(getUserReference(dependencies, user.id), {
      ...user,
      formatVersion: DOCUMENT_FORMAT_VERSION,
    });
    return user;
  });
}
