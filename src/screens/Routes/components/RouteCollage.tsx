import { decodePath, type Place } from '@hereabouts/contracts';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StaticMap } from '../../../components/map/StaticMap';
import { CategoryTile } from '../../../components/place/CategoryTile';
import { Photo } from '../../../components/place/Photo';

const MAX_PHOTO_COUNT = 3;
const PHOTO_GAP = 2;

interface RouteCollageProps {
  stops: readonly Place[];
  pathPolyline: string;
}

/** One large and up to two small photos, or the route's line without a photo. */
export function RouteCollage({
  stops,
  pathPolyline,
}: RouteCollageProps): ReactElement {
  const photoStops = stops.filter(({ photoUrl }) => photoUrl);
  const smallPhotoStops = photoStops.slice(1, MAX_PHOTO_COUNT);
  return (
    <View style={styles.collage}>
      <Photo
        url={photoStops.at(0)?.photoUrl}
        fallback={
          <StaticMap
            variant="thumbnail"
            lines={[{ path: decodePath(pathPolyline) }]}
          />
        }
        style={styles.largePhoto}
      />
      {smallPhotoStops.length > 0 && (
        <View style={styles.column}>
          {smallPhotoStops.map(({ id, category, photoUrl, thumbnailUrl }) => (
            <Photo
              key={id}
              url={thumbnailUrl ?? photoUrl}
              fallback={<CategoryTile category={category} iconSize={28} />}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { height: 150, flexDirection: 'row', gap: PHOTO_GAP },
  largePhoto: { flex: 2 },
  column: { flex: 1, gap: PHOTO_GAP },
});
