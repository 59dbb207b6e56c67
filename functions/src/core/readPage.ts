import { ApiError } from '@hereabouts/contracts';
import {
  FieldPath,
  type DocumentData,
  type OrderByDirection,
  type Query,
} from 'firebase-admin/firestore';

interface PageOptions {
  /** A field that holds an ISO 8601 timestamp. */
  timeField: string;
  direction: OrderByDirection;
  pageSize: number;
  cursor?: string;
}

interface Page {
  documents: DocumentData[];
  /** Absent on the last page. */
  nextCursor?: string;
}

/** A cursor holds values, so it stays valid when its document is deleted. */
function parseCursor(cursor: string): [time: string, documentId: string] {
  const match = /^([\d:.TZ-]+)_([\da-f-]+)$/i.exec(cursor);
  if (!match) {
    throw new ApiError(
      'invalidRequest',
      'cursor must be a returned nextCursor',
    );
  }
  return [match[1], match[2]];
}

/** Reads one page of a query whose document ids are UUIDs. */
export async function readPage(
  query: Query,
  { timeField, direction, pageSize, cursor }: PageOptions,
): Promise<Page> {
  const orderedQuery = query
    .orderBy(timeField, direction)
    .orderBy(FieldPath.documentId(), direction)
    .limit(pageSize + 1);
  const pageQuery = cursor
    ? orderedQuery.startAfter(...parseCursor(cursor))
    : orderedQuery;
  const { docs } = await pageQuery.get();
  const last = docs.length > pageSize ? docs[pageSize - 1] : undefined;
  return {
    documents: docs.slice(0, pageSize).map((snapshot) => snapshot.data()),
    nextCursor: last && `${last.get(timeField)}_${last.id}`,
  };
}
