import { ApiError, type Position } from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { findGeometry } from '../places/candidates/candidate';
import { readPlaceRecords } from '../places/placeRecords';

/** Throws `notFound` unless every id is that of a stored place. */
export async function readStopPositions(
  dependencies: Dependencies,
  stopPlaceIds: string[],
): Promise<Position[]> {
  const records = await readPlaceRecords(dependencies, stopPlaceIds);
  const positions = records.flatMap((record) => findGeometry(record) ?? []);
  if (positions.length < stopPlaceIds.length) {
    throw new ApiError('notFound', 'stopPlaceIds contains an unknown place id');
  }
  return positions;
}
