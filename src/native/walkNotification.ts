import { PALETTES } from '@hereabouts/contracts';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { WalkNotification } from '../services/foregroundService';

/** Also the id of its Android channel and of its iOS category. */
export const WALK_NOTIFICATION_ID = 'walk';

/** On Android, notifee parses the title and the body as HTML. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

async function showAndroidNotification({
  channelName,
  title,
  body,
  actions,
}: WalkNotification): Promise<void> {
  const channelId = await notifee.createChannel({
    id: WALK_NOTIFICATION_ID,
    name: channelName,
    // Many phones hide a notification of lower importance on the lock screen.
    // A channel without `sound` is silent.
    importance: AndroidImportance.DEFAULT,
    badge: false,
    lights: false,
    vibration: false,
  });
  await notifee.displayNotification({
    id: WALK_NOTIFICATION_ID,
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
      ],
      autoCancel: false,
      ongoing: true,
      onlyAlertOnce: true,
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: 'ic_notification',
      color: PALETTES.light.accent,
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: actions.map(({ id, label }) => ({
        title: label,
        pressAction: { id },
      })),
    },
  });
}

/** A session that ducks other apps has no other lock-screen controls on iOS. */
async function showIosNotification({
  title,
  body,
  actions,
}: WalkNotification): Promise<void> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus !== AuthorizationStatus.AUTHORIZED) {
    return;
  }
  await notifee.setNotificationCategories([
    {
      id: WALK_NOTIFICATION_ID,
      actions: actions.map(({ id, label }) => ({ id, title: label })),
    },
  ]);
  await notifee.displayNotification({
    id: WALK_NOTIFICATION_ID,
    title,
    body,
    ios: {
      categoryId: WALK_NOTIFICATION_ID,
      interruptionLevel: 'passive',
      foregroundPresentationOptions: {
        alert: false,
        badge: false,
        banner: false,
        list: true,
        sound: false,
      },
    },
  });
}

/** On Android, the first call also starts the foreground service. */
export function showWalkNotification(
  notification: WalkNotification,
): Promise<void> {
  return Platform.OS === 'android'
    ? showAndroidNotification(notification)
    : showIosNotification(notification);
}
