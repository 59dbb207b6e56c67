import type { Place } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { RADII } from '../../theme/tokens';
import { CategoryTile } from './CategoryTile';
import { Photo } from './Photo';

interface PlaceThumbnailProps {
  /** A place that has not loaded shows a generic marker. */
  place: Place | undefined;
  size?: number;
  isRound?: boolean;
}

export function PlaceThumbnail({
  place,
  size = 48,
  isRound = false,
}: PlaceThumbnailProps): ReactElement {
  return (
    <Photo
      url={place?.thumbnailUrl ?? place?.photoUrl}
      fallback={<CategoryTile category={place?.category} iconSize={size / 2} />}
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? RADII.pill : RADII.thumbnail,
      }}
    />
  );
}
