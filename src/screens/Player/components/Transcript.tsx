import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackgroundFade } from '../../../components/layout/BackgroundFade';
import { SCREEN_MARGIN, SPACING } from '../../../theme/tokens';
import { useTranscriptScroll } from '../useTranscriptScroll';
import { TranscriptSentence } from './TranscriptSentence';
import type { Sentence } from '@hereabouts/contracts';

/** Covers the longest episode, so a seek scrolls to a measured sentence. */
const DRAW_DISTANCE = 4000;

interface TranscriptProps {
  sentences: readonly Sentence[];
  header: ReactNode;
  footer: ReactNode;
}

export function Transcript({
  sentences,
  header,
  footer,
}: TranscriptProps): ReactElement {
  const scroll = useTranscriptScroll();
  return (
    <View style={styles.transcript}>
      <FlashList
        ref={scroll.listRef}
        testID="transcript"
        data={sentences}
        renderItem={({ item, index }) => (
          <TranscriptSentence
            text={item.text}
            index={index}
            onSeek={scroll.resumeFollowing}
          />
        )}
        ListHeaderComponent={<View style={styles.section}>{header}</View>}
        ListFooterComponent={
          <View style={[styles.section, styles.footer]}>{footer}</View>
        }
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        onContentSizeChange={scroll.scrollToCurrentSentence}
        onScrollBeginDrag={scroll.suspendFollowing}
        onScrollEndDrag={scroll.resumeFollowingAfterDelay}
      />
      <BackgroundFade edge="top" height={SPACING.sm} />
      <BackgroundFade edge="bottom" height={SPACING.lg} />
    </View>
  );
}

const styles = StyleSheet.create({
  transcript: { flex: 1, marginHorizontal: -SCREEN_MARGIN },
  section: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  footer: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
