import { type RouteGeometry } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { PillButton } from '../../../components/controls/Chip';
import { HeroScreen } from '../../../components/layout/HeroScreen';
import { NameTitle } from '../../../components/layout/NameTitle';
import { HeroMap } from '../../../components/map/HeroMap';
import { Typography } from '../../../components/Typography';
import { useRouteTexts } from '../../../hooks/useRouteTexts';
import { useStores } from '../../../hooks/useStores';
import { getRouteMapContent, isLongRoute } from '../getRouteMapContent';
import { StopList } from './StopList';

const MAP_HEIGHT_SHARE = 0.4;
const LONG_ROUTE_MAP_HEIGHT_SHARE = 0.52;

interface RouteOverviewProps {
  name: string;
  stopPlaceIds: readonly string[];
  geometry: RouteGeometry;
  reachedStopIds?: readonly string[];
  /** Shown above the name. */
  status?: ReactNode;
  /** Shown above the stops. */
  notice?: ReactNode;
  rightAction?: ReactNode;
  footer: ReactNode;
  onBack(): void;
}

/** The layout of a stored route and of a suggestion. */
export const RouteOverview = observer(function RouteOverview({
  name,
  stopPlaceIds,
  geometry,
  reachedStopIds,
  status,
  notice,
  rightAction,
  footer,
  onBack,
}: RouteOverviewProps) {
  const { t } = useTranslation();
  const { formatRouteFigures } = useRouteTexts();
  const { height } = useWindowDimensions();
  const { places } = useStores();
  const routeProps = { stopPlaceIds, geometry, reachedStopIds };
  const mapHeightShare = isLongRoute(stopPlaceIds)
    ? LONG_ROUTE_MAP_HEIGHT_SHARE
    : MAP_HEIGHT_SHARE;
  return (
    <HeroScreen
      heroHeight={Math.round(height * mapHeightShare)}
      hero={<HeroMap {...getRouteMapContent(places, routeProps)} />}
      leftAction={
        <PillButton
          icon="chevron-left"
          label={t('common.back')}
          onPress={onBack}
        />
      }
      rightAction={rightAction}
      footer={footer}
    >
      {status}
      <NameTitle title={name} subtitle={formatRouteFigures(geometry)} />
      {notice}
      <StopList {...routeProps} />
      {geometry.isApproximate && (
        <Typography variant="caption" color="textMuted">
          {t('routes.approximateHint')}
        </Typography>
      )}
    </HeroScreen>
  );
});
