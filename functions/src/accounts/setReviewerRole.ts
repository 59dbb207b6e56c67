import type { Dependencies } from '../core/dependencies';

/** For the operator's script. No endpoint may call it. */
export async function setReviewerRole(
  { auth, firestore }: Pick<Dependencies, 'auth' | 'firestore'>,
  email: string,
  isReviewer: boolean,
): Promise<void> {
  const profiles = await firestore
    .collection('users')
    .where('email', '==', email)
    .get();
  if (profiles.empty) {
    throw new Error(
      `${email} has no account; its owner must sign in once first`,
    );
  }
  await auth.setCustomUserClaims(
    profiles.docs[0].id,
    isReviewer ? { role: 'reviewer' } : null,
  );
}
