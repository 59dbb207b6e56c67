import { isDeepStrictEqual } from 'node:util';
import { getErrorCode, type ApiResponse } from '@hereabouts/contracts';
import * as logger from 'firebase-functions/logger';
import type { Dependencies } from '../core/dependencies';
import { DOCUMENT_FORMAT_VERSION } from '../core/firebase';
import { runWithLease } from '../core/lease';
import type { Script } from '../narration/script';
import {
  convertToEpisode,
  createEpisodeDocuments,
  getSlotCollection,
  getSlotId,
  type EpisodeDocument,
  type RecordedEpisode,
  type SlotDocument,
  type SlotKey,
} from './episodeDocuments';
import { isSlotFresh } from './isSlotFresh';
import { readEpisodeDocuments } from './readEpisodeDocuments';
import { listSpokenTexts, recordEpisode } from './recordEpisode';

export interface EpisodeRecipe extends SlotKey {
  generatorVersion: number;
  composeContent(): Promise<{
    script?: Script;
    partCount: number;
    facts: string[];
  }>;
}

interface SlotState {
  slot: SlotDocument;
  document?: EpisodeDocument;
}

async function readSlotState(
  dependencies: Dependencies,
  slotId: string,
): Promise<SlotState | undefined> {
  const slot = (await getSlotCollection(dependencies).doc(slotId).get()).data();
  return slot && attachDocument(dependencies, slot);
}

async function attachDocument(
  dependencies: Dependencies,
  slot: SlotDocument,
): Promise<SlotState> {
  const [document] = await readEpisodeDocuments(
    dependencies,
    slot.episodeId ? [slot.episodeId] : [],
  );
  return { slot, document };
}

async function hasSameNarration(
  document: EpisodeDocument,
  script: Script,
): Promise<boolean> {
  const spokenTexts = await listSpokenTexts(script, document.language);
  return (
    document.title === script.title &&
    isDeepStrictEqual(
      document.sentences.map(({ text, spokenText }) => [text, spokenText]),
      script.sentences.map(({ text }, index) => [text, spokenTexts[index]]),
    )
  );
}

/**
 * During synthesis, a reviewer or the next holder of an expired lease may have
 * written the slot. Then this stores nothing and returns their slot.
 */
function storeSlot(
  dependencies: Dependencies,
  slotId: string,
  slot: SlotDocument,
  recorded: RecordedEpisode | undefined,
): Promise<SlotDocument | undefined> {
  const reference = getSlotCollection(dependencies).doc(slotId);
  return dependencies.firestore.runTransaction(async (transaction) => {
    const storedSlot = (await transaction.get(reference)).data();
    if (storedSlot && isSlotFresh(storedSlot, slot.generatorVersion)) {
      return storedSlot;
    }
    if (recorded) {
      createEpisodeDocuments(dependencies, transaction, recorded);
    }
    transaction.set(reference, slot);
    return undefined;
  });
}

/** A superseded version stays published, because past walks refer to it. */
async function rebuildSlot(
  dependencies: Dependencies,
  slotId: string,
  recipe: EpisodeRecipe,
  previous?: SlotState,
): Promise<SlotState> {
  const { script, partCount, facts } = await recipe.composeContent();
  const previousVersion = previous?.slot.latestVersion ?? 0;
  const isUnchanged =
    script &&
    previous?.document &&
    (await hasSameNarration(previous.document, script));
  const recorded =
    script && !isUnchanged
      ? await recordEpisode(dependencies, script, {
          ...recipe,
          slotId,
          version: previousVersion + 1,
          status: 'published',
        })
      : undefined;
  const document = isUnchanged ? previous.document : recorded?.document;
  const slot: SlotDocument = {
    formatVersion: DOCUMENT_FORMAT_VERSION,
    episodeId: document?.id ?? null,
    latestVersion: document?.version ?? previousVersion,
    partCount,
    facts,
    generatorVersion: recipe.generatorVersion,
    checkedAtMs: Date.now(),
    isReviewed: false,
  };

  const concurrentSlot = await storeSlot(dependencies, slotId, slot, recorded);
  if (!concurrentSlot) {
    return { slot, document };
  }
  if (recorded) {
    await dependencies.mediaStore.delete(recorded.document.audioKey);
  }
  return attachDocument(dependencies, concurrentSlot);
}

/** Generates an episode once for all users, and rebuilds it when it is stale. */
export async function getCachedEpisode(
  dependencies: Dependencies,
  recipe: EpisodeRecipe,
): Promise<ApiResponse<'getEpisode'>> {
  const slotId = getSlotId(recipe);
  const { slot, document } = await runWithLease(dependencies, {
    key: `episode/${slotId}`,
    async readResult() {
      const state = await readSlotState(dependencies, slotId);
      return state && isSlotFresh(state.slot, recipe.generatorVersion)
        ? state
        : undefined;
    },
    async generateResult() {
      const previous = await readSlotState(dependencies, slotId);
      try {
        return await rebuildSlot(dependencies, slotId, recipe, previous);
      } catch (error) {
        if (!previous) {
          throw error;
        }
        logger.warn(
          `serving a stale episode; its rebuild failed with code ${getErrorCode(error)}`,
        );
        return previous;
      }
    },
  });
  return {
    episode: document ? convertToEpisode(dependencies, document) : null,
    partCount: slot.partCount,
    facts: slot.facts,
  };
}
