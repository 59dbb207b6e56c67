import { DAY_MS } from '@hereabouts/contracts';
import type { SlotDocument } from './episodeDocuments';

const SOURCE_CHECK_INTERVAL_MS = 30 * DAY_MS;

/** Whether `slot` is served without composing its script again. */
export function isSlotFresh(
  slot: SlotDocument,
  generatorVersion: number,
): boolean {
  return (
    slot.isReviewed ||
    (slot.generatorVersion >= generatorVersion &&
      Date.now() - slot.checkedAtMs < SOURCE_CHECK_INTERVAL_MS)
  );
}
