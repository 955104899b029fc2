import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
} from 'react-native-notify-kit';
import type { CallNotification } from '@shared/device/Telephony';
import { escapeHtml } from '../notifications/escapeHtml';

export const CALL_NOTIFICATION_ID = 'voice-call';

/** Starts the foreground service, or updates its notification and its type. */
export async function displayCallNotification(call: CallNotification): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'voice-calls',
    name: call.categoryName,
    importance: AndroidImportance.LOW,
    badge: false,
    vibration: false,
  });
  await notifee.displayNotification({
    id: CALL_NOTIFICATION_ID,
    title: escapeHtml(call.title),
    body: escapeHtml(call.body),
    android: {
      channelId,
      asForegroundService: true,
      // Android throws a SecurityException for the microphone type without its permission.
      foregroundServiceTypes: [
        call.usesMicrophone
          ? AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE
          : AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
      ],
      category: AndroidCategory.CALL,
      smallIcon: 'ic_notification',
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: { id: 'default', launchActivity: 'default' },
      actions: call.actions.map(({ id, label }) => ({ title: label, pressAction: { id } })),
    },
  });
}
