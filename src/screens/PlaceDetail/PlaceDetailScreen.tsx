import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { PillButton } from '../../components/controls/Chip';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { SkeletonText } from '../../components/feedback/SkeletonText';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { StackScreen } from '../../components/layout/StackScreen';
import { PlaceHero } from '../../components/place/PlaceHero';
import { usePlaces } from '../../hooks/usePlaces';
import { type ScreenProps } from '../../navigation/types';
import { MiniPlayerLayout } from './components/MiniPlayerLayout';
import { PlaceContent } from './components/PlaceContent';

const HERO_HEIGHT_SHARE = 0.3;

export const PlaceDetailScreen = observer(function PlaceDetailScreen({
  navigation,
  route,
}: ScreenProps<'PlaceDetail'>) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { places, isLoading, errorCode, retryRequest } = usePlaces([
    route.params.placeId,
  ]);
  const place = places.at(0);

  if (!place && !isLoading) {
    return (
      <StackScreen>
        <ErrorState
          errorCode={errorCode ?? 'notFound'}
          title={t('place.unavailable')}
          onRetry={retryRequest}
        />
      </StackScreen>
    );
  }
  return (
    <MiniPlayerLayout>
      <HeroScreen
        heroHeight={Math.round(height * HERO_HEIGHT_SHARE)}
        hero={
          place ? (
            <PlaceHero place={place} />
          ) : (
            <Skeleton height="100%" radius={0} />
          )
        }
        rightAction={
          place && (
            <PillButton
              icon="map-outline"
              label={t('map.label')}
              onPress={() => navigation.navigate('Map', { placeId: place.id })}
            />
          )
        }
        leftAction={
          <PillButton
            icon="chevron-left"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        }
      >
        {place ? (
          <PlaceContent place={place} />
        ) : (
          <SkeletonText lineCount={6} />
        )}
      </HeroScreen>
    </MiniPlayerLayout>
  );
});
