import type { Place } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Card } from '../../../components/lists/Card';
import { HeroMap } from '../../../components/map/HeroMap';
import { PlaceRow } from '../../../components/place/PlaceRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormat } from '../../../hooks/useFormat';
import { useStores } from '../../../hooks/useStores';
import { joinDetails } from '../../../i18n/format';
import type { Candidate } from '../../../walk/candidates';

/** The user's position, and the direction to `place` if there is one. */
export const DistantPlaceMap = observer(function DistantPlaceMap({
  place,
}: {
  place: Place | undefined;
}) {
  const { position } = useStores().location;
  return (
    <HeroMap
      places={place && [{ place, isHighlighted: true }]}
      lines={place && position && [{ path: [position, place], isDotted: true }]}
      userPosition={position}
    />
  );
});

export function DistantPlaceCard({
  label,
  place,
  distanceM,
}: Candidate & { label: string }): ReactElement {
  const navigation = useAppNavigation();
  const { formatDistance } = useFormat();
  return (
    <Card>
      <PlaceRow
        place={place}
        subtitle={joinDetails(label, formatDistance(distanceM))}
        hasChevron
        onPress={() =>
          navigation.navigate('PlaceDetail', { placeId: place.id })
        }
      />
    </Card>
  );
}
