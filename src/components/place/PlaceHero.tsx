import { CANDIDATE_RADIUS_M, type Place } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useStores } from '../../hooks/useStores';
import { HERO_OVERLAP } from '../layout/HeroScreen';
import { HeroMap } from '../map/HeroMap';
import { Photo } from './Photo';

/** The `hero` of a `HeroScreen`: the photo of `place`, or else its map snapshot. */
export function PlaceHero({ place }: { place: Place }): ReactElement {
  return (
    <Photo
      url={place.photoUrl}
      label={place.name}
      credit={place.photoCredit}
      bottomInset={HERO_OVERLAP}
      fallback={<PlaceSnapshot place={place} />}
    />
  );
}

const PlaceSnapshot = observer(function PlaceSnapshot({
  place,
}: {
  place: Place;
}) {
  const { location } = useStores();
  const distanceM = location.getDistanceM(place) ?? Infinity;
  return (
    <HeroMap
      outlinedPlace={place}
      userPosition={
        distanceM <= CANDIDATE_RADIUS_M ? location.position : undefined
      }
    />
  );
});
