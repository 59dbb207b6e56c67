import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/** Returns one line per document below `parent`: its path and its JSON. */
export async function dumpDatabase(
  parent: Firestore | DocumentReference,
): Promise<string[]> {
  const lines: string[] = [];
  for (const collection of await parent.listCollections()) {
    const { docs } = await collection.get();
    lines.push(
      ...docs.map(
        (snapshot) => `${snapshot.ref.path} ${JSON.stringify(snapshot.data())}`,
      ),
    );
    // Unlike a query, this also lists deleted documents with subcollections.
    const references = await collection.listDocuments();
    lines.push(...(await Promise.all(references.map(dumpDatabase))).flat());
  }
  return lines;
}
