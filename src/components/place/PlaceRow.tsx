import type { Place } from '@hereabouts/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/format';
import { useIsStacked } from '../../theme/textScale';
import { ListRow, type ListRowProps } from '../lists/ListRow';
import { PlaceThumbnail } from './PlaceThumbnail';

interface PlaceRowProps extends Partial<ListRowProps> {
  /** Absent when the place could not be loaded. */
  place: Place | undefined;
  /** A stacked layout ignores it, to leave the width to the name. */
  thumbnailSize?: number;
}

/** The title defaults to the name, and the subtitle to the type and country. */
export function PlaceRow({
  place,
  thumbnailSize,
  ...rowProps
}: PlaceRowProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  return (
    <ListRow
      title={place?.name ?? t('place.unavailable')}
      subtitle={joinDetails(place?.localizedType, place?.localizedCountry)}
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
