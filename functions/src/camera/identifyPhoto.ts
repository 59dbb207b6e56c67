import type { ApiResponse, ParsedRequest } from '@hereabouts/contracts';
import type { Dependencies } from '../core/dependencies';
import { getPlace } from '../places/getPlaces';
import { decodePhoto } from './decodePhoto';
import { getCameraEpisode } from './getCameraEpisode';
import { loadCandidates } from './loadCandidates';
import { recognizePhoto } from './recognition/recognizePhoto';
import { storePhoto } from './storePhoto';

export async function identifyPhoto(
  dependencies: Dependencies,
  request: ParsedRequest<'identifyPhoto'>,
  userId: string,
): Promise<ApiResponse<'identifyPhoto'>> {
  const photo = await decodePhoto(request.photoBase64);
  const [candidates] = await Promise.all([
    loadCandidates(dependencies, request),
    storePhoto(dependencies, request, userId, photo),
  ]);
  const { confidence, candidateId } = await recognizePhoto(photo, candidates);
  if (!candidateId) {
    return { confidence, match: null };
  }
  const [place, episode] = await Promise.all([
    getPlace(dependencies, candidateId, request.language),
    getCameraEpisode(dependencies, candidateId, request.language),
  ]);
  return { confidence, match: { place, episode } };
}
