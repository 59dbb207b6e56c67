import { decodePath } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { StaticMap } from '../../../components/map/StaticMap';
import { PlaceThumbnail } from '../../../components/place/PlaceThumbnail';
import { useStores } from '../../../hooks/useStores';
import { useIsStacked } from '../../../theme/textScale';
import { RADII } from '../../../theme/tokens';

interface PathThumbnailProps {
  pathPolyline: string;
  /** Its photo is shown when the path is not a line. */
  fallbackPlaceId: string | undefined;
}

export const PathThumbnail = observer(function PathThumbnail({
  pathPolyline,
  fallbackPlaceId,
}: PathThumbnailProps) {
  const { places } = useStores();
  const size = useIsStacked() ? 48 : 72;
  const path = decodePath(pathPolyline);
  if (path.length < 2) {
    const place = fallbackPlaceId
      ? places.getPlace(fallbackPlaceId)
      : undefined;
    return <PlaceThumbnail place={place} size={size} />;
  }
  return (
    <StaticMap
      variant="thumbnail"
      lines={[{ path }]}
      style={{ width: size, height: size, borderRadius: RADII.thumbnail }}
    />
  );
});
