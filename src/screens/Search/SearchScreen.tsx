import { MAX_SEARCH_QUERY_LENGTH, type Place } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/controls/TextField';
import { StackScreen } from '../../components/layout/StackScreen';
import { useLocalStore } from '../../hooks/useLocalStore';
import { useStores } from '../../hooks/useStores';
import { type ScreenProps } from '../../navigation/types';
import { PlaceSearchStore } from '../../stores/planning/PlaceSearchStore';
import { useIsStacked } from '../../theme/textScale';
import { SPACING } from '../../theme/tokens';
import { SearchResults } from './components/SearchResults';

export const SearchScreen = observer(function SearchScreen({
  navigation,
  route,
}: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isStacked = useIsStacked();
  const stores = useStores();
  const search = useLocalStore(() => new PlaceSearchStore(stores));
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    search.setText('');
    inputRef.current?.focus();
  }

  function selectPlace({ id: placeId }: Place): void {
    Keyboard.dismiss();
    if (route.params?.isChoosingRouteStart) {
      navigation.popTo('SuggestRoute', { placeId });
    } else {
      navigation.navigate('PlaceDetail', { placeId });
    }
  }

  return (
    <StackScreen title={t('home.search')} isScrollable={false}>
      <TextField
        ref={inputRef}
        label={t('search.fieldLabel')}
        isLabelHidden
        placeholder={t('search.fieldLabel')}
        icon={isStacked ? undefined : 'magnify'}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        value={search.text}
        errorMessage={
          search.isQueryTooLong
            ? t('search.tooLong', { maxLength: MAX_SEARCH_QUERY_LENGTH })
            : undefined
        }
        onChangeText={(text) => search.setText(text)}
        onSubmitEditing={() => search.submitQuery()}
        trailing={
          search.text !== '' && (
            <Button
              variant="text"
              label={t('search.clear')}
              onPress={clearText}
              style={styles.clear}
            />
          )
        }
      />
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[
          styles.results,
          { paddingBottom: insets.bottom + SPACING.lg },
        ]}
      >
        <SearchResults
          state={search.state}
          onRetry={() => search.submitQuery()}
          onSelect={selectPlace}
        />
      </ScrollView>
    </StackScreen>
  );
});

const styles = StyleSheet.create({
  clear: { paddingHorizontal: SPACING.sm },
  results: { flexGrow: 1 },
});
