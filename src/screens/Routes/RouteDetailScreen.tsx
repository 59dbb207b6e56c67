import { type Route } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipGroup, PillButton } from '../../components/controls/Chip';
import { IconAction } from '../../components/controls/IconAction';
import { DownloadBar } from '../../components/download/DownloadBar';
import { EmptyState } from '../../components/feedback/EmptyState';
import { IconLabel } from '../../components/IconLabel';
import { StackScreen } from '../../components/layout/StackScreen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useStores } from '../../hooks/useStores';
import { type ScreenProps } from '../../navigation/types';
import { RouteOverview } from './components/RouteOverview';
import { StartRouteButton } from './components/StartRouteButton';

export const RouteDetailScreen = observer(function RouteDetailScreen({
  navigation,
  route: {
    params: { routeId },
  },
}: ScreenProps<'RouteDetail'>) {
  const { t } = useTranslation();
  const { routeProgress, routes } = useStores();
  const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false);
  // Keeps the content on screen during the closing transition.
  const [deletedRoute, setDeletedRoute] = useState<Route>();
  const route = routes.getRoute(routeId) ?? deletedRoute;
  const reachedStopIds =
    routeProgress.route?.id === routeId
      ? routeProgress.reachedStopIds
      : undefined;

  useEffect(() => {
    routes.measureRoute(routeId);
  }, [routeId, routes]);

  function deleteRoute(): void {
    setIsDeleteSheetVisible(false);
    setDeletedRoute(route);
    routes.deleteRoute(routeId);
    navigation.goBack();
  }

  if (!route) {
    return (
      <StackScreen>
        <EmptyState
          icon="map-marker-path"
          title={t('routes.refusal.routeDeleted')}
        />
      </StackScreen>
    );
  }
  return (
    <>
      <RouteOverview
        name={route.name}
        stopPlaceIds={route.stopPlaceIds}
        geometry={route}
        reachedStopIds={reachedStopIds}
        status={
          reachedStopIds && (
            <IconLabel
              icon="walk"
              label={t('player.routeProgress', {
                reachedCount: reachedStopIds.length,
                stopCount: route.stopPlaceIds.length,
              })}
            />
          )
        }
        onBack={navigation.goBack}
        rightAction={
          <ChipGroup style={styles.headerActions}>
            <PillButton
              icon="map-outline"
              label={t('map.label')}
              onPress={() => navigation.navigate('Map', { routeId })}
            />
            <PillButton
              icon="pencil-outline"
              label={t('routes.edit')}
              onPress={() => navigation.navigate('RouteEditor', { routeId })}
            />
          </ChipGroup>
        }
        footer={
          <>
            <DownloadBar route={route}>
              <IconAction
                icon="trash-can-outline"
                label={t('common.delete')}
                accessibilityLabel={t('routes.delete')}
                color="danger"
                onPress={() => setIsDeleteSheetVisible(true)}
              />
            </DownloadBar>
            <StartRouteButton route={route} />
          </>
        }
      />
      <ConfirmSheet
        isVisible={isDeleteSheetVisible}
        isDestructive
        title={t('routes.deleteTitle')}
        message={t('routes.deleteMessage', { name: route.name })}
        confirmLabel={t('routes.delete')}
        onConfirm={deleteRoute}
        onClose={() => setIsDeleteSheetVisible(false)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  headerActions: { flexShrink: 1, justifyContent: 'flex-end' },
});
