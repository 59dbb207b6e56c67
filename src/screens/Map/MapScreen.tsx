import { decodePath } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PillButton } from '../../components/controls/Chip';
import { FloatingHeader } from '../../components/layout/FloatingHeader';
import { InteractiveMap } from '../../components/map/InteractiveMap';
import { useLocalStore } from '../../hooks/useLocalStore';
import { useLocationAction } from '../../hooks/useLocationAction';
import { useStores } from '../../hooks/useStores';
import { type ScreenProps } from '../../navigation/types';
import { AreaSearchStore } from '../../stores/planning/AreaSearchStore';
import { MapCameraStore } from '../../stores/planning/MapCameraStore';
import { AreaSearchButton } from './components/AreaSearchButton';
import { MapCards } from './components/MapCards';
import { MapWithoutPosition } from './components/MapWithoutPosition';
import { getMapContent, type MapFocus } from './getMapContent';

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
  const camera = useLocalStore(
    () =>
      new MapCameraStore(
        stores,
        { width, height },
        focus.place
          ? [focus.place]
          : decodePath(focus.route?.pathPolyline ?? ''),
      ),
  );
  const [areaSearch] = useState(() => new AreaSearchStore(stores));
  const [cardsHeight, setCardsHeight] = useState(0);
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
      />
      <InteractiveMap
        {...getMapContent(stores, focus, areaSearch.places, viewport)}
        camera={requestedCamera}
        bottomInset={cardsHeight}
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
