import { SECOND_MS, type Sentence } from '@hereabouts/contracts';
import type { FlashListRef } from '@shopify/flash-list';
import { reaction } from 'mobx';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useRootStore, useStores } from '../../hooks/useStores';
import type { Unsubscribe } from '../../services/system';

const RESUME_DELAY_MS = 5 * SECOND_MS;
/** The gradient at each edge of the transcript: about one line of text. */
export const FADE_HEIGHT = 28;

interface TranscriptScroll {
  listRef: RefObject<FlashListRef<Sentence> | null>;
  /** Does nothing between `suspendFollowing` and the resumption. */
  scrollToCurrentSentence(): void;
  suspendFollowing(): void;
  resumeFollowing(): void;
  resumeFollowingAfterDelay(): void;
}

/** Leaves a third of the free height above the sentence, and at least the fade. */
function getScrollOffset(list: FlashListRef<Sentence>, index: number): number {
  const layout = list.getLayout(index);
  // The first sentence keeps the list's header in view.
  if (!layout || index === 0) {
    return 0;
  }
  const freeHeight = list.getWindowSize().height - layout.height;
  const topMargin = Math.max(FADE_HEIGHT, freeHeight / 3);
  return Math.max(0, list.getFirstItemOffset() + layout.y - topMargin);
}

/** Follows the current sentence without rendering the list again. */
export function useTranscriptScroll(): TranscriptScroll {
  const { clock } = useRootStore().services;
  const { player } = useStores();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Sentence>>(null);
  const isFollowingRef = useRef(true);
  const cancelTimerRef = useRef<Unsubscribe>(undefined);

  const scrollToCurrentSentence = useCallback(() => {
    const list = listRef.current;
    if (list && isFollowingRef.current && player.episode) {
      list.scrollToOffset({
        offset: getScrollOffset(list, player.sentenceIndex),
        animated: !isMotionReduced,
      });
    }
  }, [isMotionReduced, player]);

  useEffect(
    () => reaction(() => player.sentenceIndex, scrollToCurrentSentence),
    [player, scrollToCurrentSentence],
  );
  useEffect(() => () => cancelTimerRef.current?.(), []);

  function suspendFollowing(): void {
    cancelTimerRef.current?.();
    isFollowingRef.current = false;
  }

  function resumeFollowing(): void {
    cancelTimerRef.current?.();
    isFollowingRef.current = true;
    scrollToCurrentSentence();
  }

  function resumeFollowingAfterDelay(): void {
    cancelTimerRef.current = clock.startTimer(() => {
      isFollowingRef.current = true;
      // A paused transcript stays where the user is reading.
      if (player.status === 'playing') {
        scrollToCurrentSentence();
      }
    }, RESUME_DELAY_MS);
  }

  return {
    listRef,
    scrollToCurrentSentence,
    suspendFollowing,
    resumeFollowing,
    resumeFollowingAfterDelay,
  };
}
