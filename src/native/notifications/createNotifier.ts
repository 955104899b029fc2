import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
} from 'react-native-notify-kit';
import type { Notifier } from '@shared/device/Notifier';
import type { PushHandler, PushMessage } from '@shared/device/PushGateway';
import type { Listeners } from '@shared/utils/Listeners';
import { escapeHtml } from './escapeHtml';

async function showNotification(message: PushMessage, categoryName: string): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'activity',
    name: categoryName,
    importance: AndroidImportance.HIGH,
  });
  const escape = Platform.OS === 'android' ? escapeHtml : String;
  await notifee.displayNotification({
    id: message.id,
    title: escape(message.title),
    body: escape(message.body),
    data: { message: JSON.stringify(message) },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      onlyAlertOnce: true,
      pressAction: { id: 'default', launchActivity: 'default' },
    },
    ios: { sound: 'default' },
  });
}

function openNotification(notification: Notification | undefined, handler: PushHandler): void {
  const message = notification?.data?.message;
  if (typeof message === 'string') {
    handler(JSON.parse(message) as PushMessage);
  }
}

export function createNotifier(events: Listeners<Event>): Notifier {
  return {
    show: showNotification,
    onOpen(handler) {
      void notifee
        .getInitialNotification()
        .then(initial => openNotification(initial?.notification, handler));
      return events.add(({ type, detail }) => {
        if (type === EventType.PRESS) {
          openNotification(detail.notification, handler);
        }
      });
    },
  };
}
