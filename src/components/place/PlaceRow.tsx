import type { ReactElement } from 'react';
import { joinDetails } from '../../i18n/format';
import { useIsStacked } from '../../theme/textScale';
import { ListRow, type ListRowProps } from '../lists/ListRow';
import { PlaceThumbnail } from './PlaceThumbnail';
import type { Place } from '@hereabouts/contracts';

interface PlaceRowProps extends Partial<ListRowProps> {
  place: Place;
  /** A stacked layout ignores it, to leave the width to the name. */
  thumbnailSize?: number;
}

/** The title defaults to the name, and the subtitle to the type and country. */
export function PlaceRow({
  place,
  thumbnailSize,
  ...rowProps
}: PlaceRowProps): ReactElement {
  const isStacked = useIsStacked();
  return (
    <ListRow
      title={place.name}
      subtitle={joinDetails(place.localizedType, place.localizedCountry)}
      leading={
        <PlaceThumbnail
          place={place}
          size={isStacked ? undefined : thumbnailSize}
        />
      }
      {...rowProps}
    />
  );
}
