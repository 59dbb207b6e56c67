import type { Sentence } from '@hereabouts/contracts';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { BackgroundFade } from '../../../components/layout/BackgroundFade';
import { TranscriptSentence } from '../../../components/player/TranscriptSentence';
import { SCREEN_MARGIN, SPACING } from '../../../theme/tokens';
import { FADE_HEIGHT, useTranscriptScroll } from '../useTranscriptScroll';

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
  const [scrollY] = useState(() => new Animated.Value(0));
  // The top fade would obscure the header of a list that has not scrolled.
  const topFadeOpacity = scrollY.interpolate({
    inputRange: [0, SPACING.sm],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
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
        onScroll={({ nativeEvent }) =>
          scrollY.setValue(nativeEvent.contentOffset.y)
        }
        onScrollBeginDrag={scroll.suspendFollowing}
        onScrollEndDrag={scroll.resumeFollowingAfterDelay}
      />
      <BackgroundFade
        edge="top"
        height={FADE_HEIGHT}
        opacity={topFadeOpacity}
      />
      <BackgroundFade edge="bottom" height={FADE_HEIGHT} />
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
  footer: { paddingTop: SPACING.sm, paddingBottom: FADE_HEIGHT },
});
