import { type Place } from '@hereabouts/contracts';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { ListGroup } from '../../../components/lists/ListGroup';
import { PlaceRow } from '../../../components/place/PlaceRow';
import {
  BottomSheet,
  type SheetProps,
} from '../../../components/sheets/BottomSheet';
import { Typography } from '../../../components/Typography';
import { useAction } from '../../../hooks/useAction';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRouteTexts } from '../../../hooks/useRouteTexts';
import { useStores } from '../../../hooks/useStores';

export const AddToRouteSheet = observer(function AddToRouteSheet({
  place,
  isVisible,
  onClose,
}: SheetProps & { place: Place }) {
  const { t } = useTranslation();
  const { formatRefusal, formatRouteFigures } = useRouteTexts();
  const navigation = useAppNavigation();
  const { places, routes, toasts } = useStores();
  const [refusal, setRefusal] = useState<{
    routeId: string;
    message: string;
  }>();
  useAnnouncement(refusal?.message);

  function closeSheet(): void {
    setRefusal(undefined);
    onClose();
  }

  function openRouteEditor(): void {
    closeSheet();
    navigation.navigate('RouteEditor', {
      draft: { name: '', origin: 'user', stopPlaceIds: [place.id] },
    });
  }

  const addition = useAction(async (routeId: string) => {
    const result = await routes.addStop(routeId, place);
    if (result.refusal) {
      setRefusal({ routeId, message: formatRefusal(result.refusal) });
      return;
    }
    closeSheet();
    toasts.showToast({
      message: t('place.addedToRoute', { name: result.route.name }),
      action: {
        label: t('place.viewRoute'),
        onPress: () => navigation.navigate('RouteDetail', { routeId }),
      },
    });
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('place.addToRoute')}
      onClose={closeSheet}
    >
      <Button
        variant="secondary"
        icon="plus"
        label={t('routes.new')}
        onPress={openRouteEditor}
      />
      {routes.items.length === 0 ? (
        <Typography color="textMuted" isCentered>
          {t('place.newRouteHint', { name: place.name })}
        </Typography>
      ) : (
        <ListGroup>
          {routes.items.map((route) => {
            const message =
              refusal?.routeId === route.id ? refusal.message : undefined;
            return (
              <PlaceRow
                key={route.id}
                place={places.getPlace(route.stopPlaceIds[0])}
                title={route.name}
                subtitle={message ?? formatRouteFigures(route)}
                subtitleColor={message ? 'danger' : 'textMuted'}
                onPress={() => addition.runAction(route.id)}
              />
            );
          })}
        </ListGroup>
      )}
    </BottomSheet>
  );
});
