import { MIN_CAMERA_CONFIDENCE } from '@hereabouts/contracts';
import { countInliers } from './countInliers';
import { extractFeatures, type ImageFeatures } from './extractFeatures';
import { matchFeatures } from './matchFeatures';

/** Matching is quadratic, so a pass with few features selects a shortlist. */
const SHORTLIST_FEATURE_COUNT = 500;
const SHORTLIST_LENGTH = 3;
/** Twice the required inliers and lead, which makes the full pass unnecessary. */
const DECISIVE_CONFIDENCE = 0.8;
/** Confidence reaches 0.5 at this count; unrelated photos stay well below it. */
const MIN_INLIER_COUNT = 14;
/** Confidence 0.5 also needs this lead over the second-best candidate. */
const MIN_LEAD_FACTOR = 1.5;

export interface Candidate {
  id: string;
  references: ImageFeatures[];
}

export interface Recognition {
  /** A decision score from 0 to 1, not a probability. */
  confidence: number;
  /** Absent below `MIN_CAMERA_CONFIDENCE`. */
  candidateId?: string;
}

interface RankedCandidate extends Candidate {
  inlierCount: number;
}

function createRecognition([best, runnerUp]: RankedCandidate[]): Recognition {
  if (!best) {
    return { confidence: 0 };
  }
  const requiredCount = Math.max(
    MIN_INLIER_COUNT,
    MIN_LEAD_FACTOR * (runnerUp?.inlierCount ?? 0),
  );
  const confidence =
    best.inlierCount ** 2 / (best.inlierCount ** 2 + requiredCount ** 2);
  return {
    confidence,
    candidateId: confidence >= MIN_CAMERA_CONFIDENCE ? best.id : undefined,
  };
}

export async function recognizePhoto(
  photo: Buffer,
  candidates: Candidate[],
): Promise<Recognition> {
  const query = await extractFeatures(photo);

  function rankCandidates(
    unranked: Candidate[],
    featureCount: number,
  ): RankedCandidate[] {
    const scoreReference = (reference: ImageFeatures): number =>
      countInliers(
        matchFeatures(query, reference, featureCount),
        query.widthPx,
        reference.widthPx,
      );
    return unranked
      .map((candidate) => ({
        ...candidate,
        inlierCount: Math.max(0, ...candidate.references.map(scoreReference)),
      }))
      .sort((left, right) => right.inlierCount - left.inlierCount);
  }

  const ranking = rankCandidates(candidates, SHORTLIST_FEATURE_COUNT);
  const recognition = createRecognition(ranking);
  return recognition.confidence >= DECISIVE_CONFIDENCE
    ? recognition
    : createRecognition(
        rankCandidates(ranking.slice(0, SHORTLIST_LENGTH), Infinity),
      );
}
