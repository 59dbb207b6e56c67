import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PillButton } from '../../components/controls/Chip';
import { FLOATING_HEADER_HEIGHT } from '../../components/layout/FloatingHeader';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { PlaceHero } from '../../components/place/PlaceHero';
import { WalkMap } from '../../components/player/WalkMap';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { BetweenPlaces } from './components/BetweenPlaces';
import { NarrationView } from './components/NarrationView';
import { PlaybackControls } from './components/PlaybackControls';
import { FooterActions } from './components/PlayerActions';
import { useDisplayedNarration } from './useDisplayedNarration';
import { usePlayerLayout } from './usePlayerLayout';

const PHOTO_HEIGHT_FRACTION = 0.26;

export const PlayerScreen = observer(function PlayerScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { player, walk, walkLifecycle } = useStores();
  const narration = useDisplayedNarration();
  const layout = usePlayerLayout();
  const isPhotoCollapsed = layout !== 'regular';
  const isEmpty = !narration && !walk.isActive;

  // A walk can also be ended from its notification.
  useFocusEffect(
    useCallback(() => {
      if (isEmpty && walkLifecycle.summary) {
        navigation.popTo('Tabs', { screen: 'Home' });
      } else if (isEmpty) {
        navigation.goBack();
      }
    }, [isEmpty, navigation, walkLifecycle]),
  );

  if (isEmpty) {
    return null;
  }
  const photoHeight = isPhotoCollapsed
    ? insets.top + FLOATING_HEADER_HEIGHT
    : Math.round(height * PHOTO_HEIGHT_FRACTION);
  return (
    <HeroScreen
      hero={
        narration ? (
          !isPhotoCollapsed && <PlaceHero place={narration.place} />
        ) : (
          <WalkMap />
        )
      }
      heroHeight={narration && photoHeight}
      isScrollable={!narration}
      leftAction={
        <PillButton
          icon="chevron-down"
          label={t('player.hide')}
          onPress={navigation.goBack}
        />
      }
      rightAction={
        walk.isActive ? (
          <PillButton
            icon="flag-checkered"
            label={t('player.endWalk')}
            onPress={() => walkLifecycle.endWalk()}
          />
        ) : (
          <PillButton
            icon="stop"
            label={t('player.stop')}
            onPress={() => player.closePlayer()}
          />
        )
      }
      footer={
        (narration || layout !== 'minimal') && (
          <>
            {narration && <PlaybackControls />}
            <FooterActions />
          </>
        )
      }
    >
      {narration ? <NarrationView {...narration} /> : <BetweenPlaces />}
    </HeroScreen>
  );
});
