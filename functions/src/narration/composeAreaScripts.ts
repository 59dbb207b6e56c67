import {
  EPISODE_WORD_RANGE,
  MAX_AREA_PART_COUNT,
  MAX_TITLE_LENGTH,
  normalizeText,
} from '@hereabouts/contracts';
import type { PlaceSources } from '../places/placeSources';
import { createScript } from './createScript';
import { TEMPLATES } from './languages/templatesByLanguage';
import { cleanName } from './names/cleanName';
import type { Script, SourcedSentence } from './script';
import { countSentenceWords, type Candidate } from './selection/candidate';
import { listCandidates } from './selection/listCandidates';
import { repeatsFact, selectCandidates } from './selection/selectCandidates';
import { selectVariant } from './selectVariant';

/** An area needs no further part, so duller sentences never fill one. */
const MIN_SCORE = 0.75;

interface Part {
  candidates: Candidate[];
  sentences: SourcedSentence[];
}

/** A part plays without the others, so its first sentence names the area. */
function listAnnouncements(
  opening: Candidate,
  sources: PlaceSources,
): SourcedSentence[] {
  const name = cleanName(sources.place.name);
  return !name ||
    opening.isDefinition ||
    normalizeText(opening.text).includes(normalizeText(name))
    ? []
    : [
        {
          text: selectVariant(
            TEMPLATES[sources.language].announceArea(name),
            opening.text,
          ),
          source: opening.source,
        },
      ];
}

function isSameChapter(first: Candidate, second: Candidate): boolean {
  return (
    first.source === second.source && first.headings[0] === second.headings[0]
  );
}

function composePart(
  pool: readonly Candidate[],
  sources: PlaceSources,
): Part | undefined {
  const opening = pool.find(
    ({ dependencies, isDefinition, score }) =>
      isDefinition || (dependencies.length === 0 && score >= MIN_SCORE),
  );
  if (!opening) {
    return undefined;
  }
  const announcements = listAnnouncements(opening, sources);
  const candidates = selectCandidates(pool.slice(pool.indexOf(opening)), {
    opening,
    minScore: MIN_SCORE,
    maxWordCount: EPISODE_WORD_RANGE.max - countSentenceWords(announcements),
  });
  const sentences = [...announcements, ...candidates];
  return countSentenceWords(sentences) >= EPISODE_WORD_RANGE.min
    ? { candidates, sentences }
    : undefined;
}

/** Splits `candidates` at each top-level heading. */
function listChapters(candidates: readonly Candidate[]): Candidate[][] {
  const chapters: Candidate[][] = [];
  for (const candidate of candidates) {
    const chapter = chapters.at(-1);
    if (chapter && isSameChapter(chapter[0], candidate)) {
      chapter.push(candidate);
    } else {
      chapters.push([candidate]);
    }
  }
  return chapters;
}

/**
 * Appends at most one part per chapter to `previousParts`. A chapter that is
 * too short for a part joins the next one, but the rest of a used one does not.
 */
function appendParts(
  previousParts: readonly Part[],
  chapters: readonly Candidate[][],
  sources: PlaceSources,
): Part[] {
  const parts = [...previousParts];
  let pool: Candidate[] = [];
  for (const chapter of chapters) {
    if (parts.length === MAX_AREA_PART_COUNT) {
      break;
    }
    const usedCandidates = parts.flatMap(({ candidates }) => candidates);
    pool.push(
      ...chapter.filter((candidate) => !repeatsFact(candidate, usedCandidates)),
    );
    const part = composePart(pool, sources);
    if (part) {
      parts.push(part);
    }
    if (
      part ||
      chapter.some((candidate) => usedCandidates.includes(candidate))
    ) {
      pool = [];
    }
  }
  return parts;
}

function getPartTitle({ candidates }: Part, areaName: string): string {
  const [opening] = candidates;
  const title = `${areaName}: ${opening.headings[0]}`;
  return opening.section !== '' &&
    opening.source.kind === 'encyclopedia' &&
    title.length <= MAX_TITLE_LENGTH &&
    candidates.every((candidate) => isSameChapter(opening, candidate))
    ? title
    : areaName;
}

/** Composes parts that share no fact, starting with the introduction. */
export function composeAreaScripts(sources: PlaceSources): Script[] {
  const chapters = listChapters(listCandidates(sources));
  let parts: Part[] = [];
  let previousPartCount: number;
  do {
    previousPartCount = parts.length;
    parts = appendParts(parts, chapters, sources);
  } while (parts.length > previousPartCount);
  return parts.map((part) => ({
    ...createScript(sources, part.sentences),
    title: getPartTitle(part, sources.place.name),
  }));
}
