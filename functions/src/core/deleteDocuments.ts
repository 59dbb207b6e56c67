import {
  GrpcStatus,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { hasErrorCode } from './hasErrorCode';

/** Bounds the number of concurrent deletions. */
const PAGE_SIZE = 200;

/** A document that changed since the query, such as a renewed lease, stays. */
async function deleteUnchangedDocument({
  ref,
  updateTime,
}: QueryDocumentSnapshot): Promise<void> {
  try {
    await ref.delete({ lastUpdateTime: updateTime });
  } catch (error) {
    if (
      !hasErrorCode(error, [
        GrpcStatus.FAILED_PRECONDITION,
        GrpcStatus.NOT_FOUND,
      ])
    ) {
      throw error;
    }
  }
}

/** Deletes documents until none matches `query`. */
export async function deleteDocuments(query: Query): Promise<void> {
  const pageQuery = query.select().limit(PAGE_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    await Promise.all(page.docs.map(deleteUnchangedDocument));
    page = await pageQuery.get();
  }
}
