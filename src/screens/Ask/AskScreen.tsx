import type { Question } from '@hereabouts/contracts';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListGroupItem } from '../../components/lists/ListGroup';
import { DiscardChangesSheet } from '../../components/sheets/DiscardChangesSheet';
import { useLocalStore } from '../../hooks/useLocalStore';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useStores } from '../../hooks/useStores';
import { AskStore } from '../../stores/questions/AskStore';
import { SCREEN_MARGIN, SPACING } from '../../theme/tokens';
import { AskHeader } from './components/AskHeader';
import { HistoryRow } from './components/HistoryRow';

export const AskScreen = observer(function AskScreen() {
  const stores = useStores();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const ask = useLocalStore(() => new AskStore(stores));
  const listRef = useRef<FlashListRef<Question>>(null);
  const { earlierQuestions } = ask;
  const { isListening } = ask.dictation;

  function openQuestion(questionId: string): void {
    ask.selectQuestion(questionId);
    listRef.current?.scrollToTop({ animated: !isMotionReduced });
  }

  return (
    <StackScreen backLink="close" isScrollable={false}>
      <View style={styles.list}>
        <FlashList
          ref={listRef}
          data={earlierQuestions}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <ListGroupItem index={index} itemCount={earlierQuestions.length}>
              <HistoryRow
                question={item}
                isPlayDisabled={isListening}
                onPress={() => openQuestion(item.id)}
              />
            </ListGroupItem>
          )}
          ListHeaderComponent={<AskHeader ask={ask} />}
          keyboardShouldPersistTaps="handled"
          // A new answer must move the history down, and not the field up.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{
            paddingHorizontal: SCREEN_MARGIN,
            paddingBottom: insets.bottom + SPACING.lg,
          }}
        />
      </View>
      <DiscardChangesSheet hasChanges={ask.hasText && !ask.request.isPending} />
    </StackScreen>
  );
});

const styles = StyleSheet.create({
  // The list clips its content, and the suggestions scroll to the screen's edges.
  list: { flex: 1, marginHorizontal: -SCREEN_MARGIN },
});
