import type { Place } from '@hereabouts/contracts';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { MapMarker, MapViewProps } from '../../services/mapView';
import { usePalette } from '../../theme/usePalette';
import { arrangePlaces, type MapContent, type MapPlace } from './mapContent';
import { CollapsedMarker, DOT_MARKER_SIZE_PT, UserMarker } from './markerParts';
import { getPlaceMarkerSizePt, PlaceMarker } from './PlaceMarker';

function formatMarkerLabel(
  t: TFunction,
  { place, stopNumber, isPlayed, isSaved }: MapPlace,
): string {
  return [
    stopNumber && t('map.stopNumber', { number: stopNumber }),
    place.name,
    isPlayed && t('map.played'),
    isSaved && t('map.saved'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Converts `content` into the markers and lines of a map at `zoom`. */
export function useMapOverlays(
  { places = [], lines = [], userPosition }: MapContent,
  zoom: number,
  onPlacePress?: (place: Place) => void,
): Pick<MapViewProps, 'markers' | 'lines'> {
  const { t } = useTranslation();
  const color = usePalette().routeLine;
  const createMarker = (mapPlace: MapPlace): MapMarker => ({
    id: mapPlace.place.id,
    position: mapPlace.place,
    label: formatMarkerLabel(t, mapPlace),
    element: <PlaceMarker {...mapPlace} />,
    sizePt: getPlaceMarkerSizePt(mapPlace),
    onPress: onPlacePress && (() => onPlacePress(mapPlace.place)),
  });

  const { expanded, collapsed } = arrangePlaces(places, zoom);
  const markers = [
    ...collapsed.map((mapPlace) => ({
      ...createMarker(mapPlace),
      element: <CollapsedMarker />,
      sizePt: DOT_MARKER_SIZE_PT,
    })),
    ...expanded.map(createMarker),
  ];
  if (userPosition) {
    markers.push({
      id: 'userPosition',
      position: userPosition,
      label: t('map.userPosition'),
      element: <UserMarker />,
      sizePt: DOT_MARKER_SIZE_PT,
    });
  }
  return {
    markers,
    lines: lines
      .map(({ path, isDotted = false }, index) => ({
        id: String(index),
        path,
        color,
        isDotted,
      }))
      .filter(({ path }) => path.length > 1),
  };
}
