import type { Insets } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PillButton } from '../../components/controls/Chip';
import {
  FLOATING_HEADER_HEIGHT,
  FloatingHeader,
} from '../../components/layout/FloatingHeader';
import { getUncoveredFrame } from '../../components/map/getUncoveredFrame';
import { InteractiveMap } from '../../components/map/InteractiveMap';
import { ATTRIBUTION_HEIGHT } from '../../components/map/MapAttribution';
import { MAX_MARKER_RADIUS_PT } from '../../components/map/placeMarkerSize';
import { useLocalStore } from '../../hooks/useLocalStore';
import { useLocationAction } from '../../hooks/useLocationAction';
import { useStores } from '../../hooks/useStores';
import { type ScreenProps } from '../../navigation/types';
import { AreaSearchStore } from '../../stores/planning/AreaSearchStore';
import { MapCameraStore } from '../../stores/planning/MapCameraStore';
import { SPACING } from '../../theme/tokens';
import { AreaSearchButton } from './components/AreaSearchButton';
import { MapCards } from './components/MapCards';
import { MapWithoutPosition } from './components/MapWithoutPosition';
import {
  getMapContent,
  listFocusPositions,
  type MapFocus,
} from './getMapContent';

function getFitInsets(topInset: number, bottomInset: number): Insets {
  const paddingPt = MAX_MARKER_RADIUS_PT + SPACING.xs;
  return {
    top: topInset + paddingPt,
    right: paddingPt,
    bottom: bottomInset + paddingPt,
    left: paddingPt,
  };
}

export const MapScreen = observer(function MapScreen({
  navigation,
  route: { params },
}: ScreenProps<'Map'>) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const stores = useStores();
  const locationAction = useLocationAction();
  const focus: MapFocus = {
    place: params?.placeId ? stores.places.getPlace(params.placeId) : undefined,
    route: params?.routeId ? stores.routes.getRoute(params.routeId) : undefined,
  };
  const [searchButtonHeight, setSearchButtonHeight] = useState(0);
  const [isSearchButtonVisible, setIsSearchButtonVisible] = useState(false);
  const [cardsHeight, setCardsHeight] = useState(0);
  const headerInset = useSafeAreaInsets().top + FLOATING_HEADER_HEIGHT;
  // Includes a search button that has gone, so that the fitted camera stays still.
  const fitTopInset = headerInset + searchButtonHeight;
  const topInset = isSearchButtonVisible ? fitTopInset : headerInset;
  const bottomInset = cardsHeight + ATTRIBUTION_HEIGHT;
  const camera = useLocalStore(
    () =>
      new MapCameraStore(
        stores,
        { width, height },
        listFocusPositions(stores, focus),
        getFitInsets(fitTopInset, bottomInset),
      ),
  );
  useEffect(() => {
    camera.fitCamera(getFitInsets(fitTopInset, bottomInset));
  }, [camera, fitTopInset, bottomInset]);
  const [areaSearch] = useState(() => new AreaSearchStore(stores));
  const { requestedCamera, viewport } = camera;

  function showUserPosition(): void {
    camera.centerOnUser();
    if (locationAction) {
      locationAction.onPress();
    } else if (!stores.location.position) {
      stores.toasts.showToast({ message: t('home.locating') });
    }
  }

  if (!requestedCamera || !viewport) {
    return <MapWithoutPosition />;
  }
  // Once the user moves the map, markers slide under its controls.
  const uncoveredFrame = camera.isMovedByUser
    ? undefined
    : getUncoveredFrame(viewport, topInset, bottomInset);
  return (
    <View style={styles.screen}>
      <FloatingHeader
        leftAction={
          <PillButton
            icon="chevron-down"
            label={t('common.close')}
            onPress={navigation.goBack}
          />
        }
        rightAction={
          <PillButton
            icon="crosshairs-gps"
            label={t('mapSheet.myPosition')}
            onPress={showUserPosition}
          />
        }
      />
      <AreaSearchButton
        areaSearch={areaSearch}
        center={viewport.center}
        initialCenter={focus.place}
        onShowArea={(center) => camera.showArea(center)}
        onHeightChange={setSearchButtonHeight}
        onVisibilityChange={setIsSearchButtonVisible}
      />
      <InteractiveMap
        {...getMapContent(
          stores,
          focus,
          areaSearch.places,
          viewport,
          uncoveredFrame,
        )}
        camera={requestedCamera}
        bottomInset={cardsHeight}
        uncoveredFrame={uncoveredFrame}
        onCameraChange={(restingCamera) =>
          camera.setRestingCamera(restingCamera)
        }
        onPlacePress={({ id }) =>
          navigation.navigate('PlaceDetail', { placeId: id })
        }
      />
      <View
        onLayout={({ nativeEvent }) =>
          setCardsHeight(nativeEvent.layout.height)
        }
        style={styles.cards}
      >
        <MapCards focus={focus} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  screen: { flex: 1 },
  cards: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
