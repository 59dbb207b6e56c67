import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { useLocationAction } from '../../../hooks/useLocationAction';
import { useStores } from '../../../hooks/useStores';

const INTERRUPTION_ICONS = {
  call: 'phone-in-talk-outline',
  headphones: 'headphones-off',
} as const;

/** Says why the guide is silent although the user has not paused it. */
export const InterruptionBanner = observer(function InterruptionBanner() {
  const { t } = useTranslation();
  const { interruption } = useStores().interruptions;
  // Another app's prompt ends before a banner could be read.
  if (!interruption || interruption === 'otherAudio') {
    return null;
  }
  return (
    <Banner
      icon={INTERRUPTION_ICONS[interruption]}
      message={t(`player.interruption.${interruption}`)}
    />
  );
});

/** One banner for each condition that can keep a place from playing. */
export const WarningBanners = observer(function WarningBanners() {
  const { t } = useTranslation();
  const { network, pocketMode, walk } = useStores();
  return (
    <>
      {walk.isActive && <LocationBanner />}
      {!network.isOnline && (
        <Banner
          icon="cloud-off-outline"
          message={t('player.warning.offline')}
        />
      )}
      {pocketMode.needsScreenOn && <PocketModeBanner />}
    </>
  );
});

const LocationBanner = observer(function LocationBanner() {
  const { t } = useTranslation();
  const { location } = useStores();
  const locationAction = useLocationAction();
  if (locationAction) {
    return (
      <Banner
        tone="danger"
        icon="map-marker-off-outline"
        message={t('player.warning.noLocation')}
        action={locationAction}
      />
    );
  }
  if (location.signal !== 'weak' && location.signal !== 'lost') {
    return null;
  }
  return (
    <Banner
      icon="crosshairs-question"
      message={
        location.signal === 'weak'
          ? t('player.warning.weakSignal')
          : t('guide.notice.signalLost')
      }
    />
  );
});

const PocketModeBanner = observer(function PocketModeBanner() {
  const { t } = useTranslation();
  const { permissions, player } = useStores();
  // During a narration, the transcript needs the button's height.
  const hasAction =
    !player.narration && !permissions.isGranted('backgroundLocation');
  const action = {
    label: t('player.allowBackground'),
    onPress: () => permissions.requestPermission('backgroundLocation'),
  };
  return (
    <Banner
      icon="cellphone-lock"
      message={t('player.warning.pocketMode')}
      action={hasAction ? action : undefined}
    />
  );
});
