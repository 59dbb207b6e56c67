import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/layout/Section';
import { ListGroup } from '../../../components/lists/ListGroup';
import { PlaceRow } from '../../../components/place/PlaceRow';
import { useWalkTexts } from '../../../components/player/useWalkTexts';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStores } from '../../../hooks/useStores';

/** More rows would push Retake off the screen. */
const MAX_CHOICE_COUNT = 4;

/** The nearest places. Picking one returns to the player, which narrates it. */
export const NearbyChoices = observer(function NearbyChoices() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { nearby, player } = useStores();
  const { formatDirection } = useWalkTexts();
  const candidates = nearby.candidates.slice(0, MAX_CHOICE_COUNT);

  if (candidates.length === 0) {
    return null;
  }
  return (
    <Section title={t('camera.nearby')}>
      <ListGroup>
        {candidates.map(({ place, distanceM }) => (
          <PlaceRow
            key={place.id}
            place={place}
            subtitle={formatDirection(distanceM)}
            hasChevron
            onPress={() => {
              player.playPlace(place);
              navigation.goBack();
            }}
          />
        ))}
      </ListGroup>
    </Section>
  );
});
