import {
  walkSessionSchema,
  type ApiResponse,
  type ParsedRequest,
} from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { readPage } from '../core/readPage';
import { getWalkCollection } from './walkDocuments';

export const WALK_PAGE_SIZE = 20;

export async function listWalks(
  dependencies: Dependencies,
  { cursor }: ParsedRequest<'listWalks'>,
  userId: string,
): Promise<ApiResponse<'listWalks'>> {
  const { documents, nextCursor } = await readPage(
    getWalkCollection(dependencies, userId),
    {
      timeField: 'startedAt',
      direction: 'desc',
      pageSize: WALK_PAGE_SIZE,
      cursor,
    },
  );
  return { walks: walkSessionSchema.array().parse(documents), nextCursor };
}
