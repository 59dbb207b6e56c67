import type { Backend } from '../../dev/stack/startStack';
import type { PopulatedUser } from './createPopulatedUser';
import { dumpDatabase } from './dumpDatabase';

/** Scans all documents and media for the user's id, address and private text. */
export async function findUserData(
  { dependencies: { firestore, mediaStore } }: Backend,
  { id, email, privateText }: PopulatedUser,
) {
  const lines = await dumpDatabase(firestore);
  for (const key of await mediaStore.listKeys()) {
    lines.push(`${key} ${await mediaStore.get(key)}`);
  }
  return lines.filter((line) =>
    [id, email, privateText].some((text) => line.includes(text)),
  );
}
