import {
  LEADER_WIDTH_PT,
  type Frame,
  type MapCamera,
  type Place,
} from '@hereabouts/contracts';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { MapLine, MapMarker, MapViewProps } from '../../services/mapView';
import { usePalette } from '../../theme/usePalette';
import { arrangePlaces, type MapContent, type MapPlace } from './mapContent';
import {
  ANCHOR_DOT_SIZE_PT,
  AnchorDot,
  CollapsedMarker,
  DOT_MARKER_SIZE_PT,
  UserMarker,
} from './markerParts';
import { PlaceMarker } from './PlaceMarker';
import { getPlaceMarkerSizePt } from './placeMarkerSize';
import { useDisplacedStops } from './useDisplacedStops';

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

function createAnchorDot({ id, path: [position] }: MapLine): MapMarker {
  return { id, position, element: <AnchorDot />, sizePt: ANCHOR_DOT_SIZE_PT };
}

/**
 * Converts `content` into markers and lines. Displaced stops stay inside
 * `uncoveredFrame`, which is relative to the camera's centre.
 */
export function useMapOverlays(
  content: MapContent,
  camera: MapCamera,
  uncoveredFrame?: Frame,
  onPlacePress?: (place: Place) => void,
): Pick<MapViewProps, 'markers' | 'lines'> {
  const { t } = useTranslation();
  const palette = usePalette();
  const { places = [], lines = [], userPosition } = content;
  const displacedPositions = useDisplacedStops(content, camera, {
    frame: uncoveredFrame,
    isPressable: onPlacePress !== undefined,
  });
  const leaders = places.flatMap(({ place }): MapLine[] => {
    const position = displacedPositions.get(place.id);
    return position
      ? [
          {
            id: `leader/${place.id}`,
            path: [place, position],
            color: palette.text,
            isDotted: false,
            widthPt: LEADER_WIDTH_PT,
          },
        ]
      : [];
  });
  const createMarker = (mapPlace: MapPlace): MapMarker => ({
    id: mapPlace.place.id,
    position: displacedPositions.get(mapPlace.place.id) ?? mapPlace.place,
    label: formatMarkerLabel(t, mapPlace),
    element: <PlaceMarker {...mapPlace} />,
    sizePt: getPlaceMarkerSizePt(mapPlace),
    onPress: onPlacePress && (() => onPlacePress(mapPlace.place)),
  });

  const { expanded, collapsed } = arrangePlaces(places, camera.zoom, [
    ...displacedPositions.values(),
  ]);
  const markers: MapMarker[] = [
    ...collapsed.map((mapPlace) => ({
      ...createMarker(mapPlace),
      element: <CollapsedMarker />,
      sizePt: DOT_MARKER_SIZE_PT,
    })),
    ...leaders.map(createAnchorDot),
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
  const routeLines = lines
    .map(({ path, isDotted = false }, index) => ({
      id: String(index),
      path,
      color: palette.routeLine,
      isDotted,
    }))
    .filter(({ path }) => path.length > 1);
  return { markers, lines: [...routeLines, ...leaders] };
}
