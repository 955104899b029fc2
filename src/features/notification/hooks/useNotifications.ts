import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { useAccountScope } from '@shared/account/AccountContext';
import { useToast } from '@shared/components/Toast';
import { useDevice } from '@shared/device/DeviceContext';
import type { PushMessage } from '@shared/device/PushGateway';
import { useTranslation } from '@shared/i18n/useTranslation';
import { usePushRegistration } from './usePushRegistration';

interface NotificationHandlers {
  /** Reports whether the open app already shows what `message` announces. */
  isRedundant: (message: PushMessage) => boolean;
  onOpen: (message: PushMessage) => void;
}

/** Shows each notification once: as a toast in the foreground, and through the system otherwise. */
export function useNotifications({ isRedundant, onOpen }: NotificationHandlers): void {
  const { t } = useTranslation();
  const { realtime } = useAccountScope();
  const { notifier, pushGateway, crashReporter } = useDevice();
  const showToast = useToast();
  // A running app gets a notification both from the socket and from the gateway.
  const shownIds = useRef(new Set<string>());
  usePushRegistration();

  const openMessage = useEffectEvent(onOpen);
  const showMessage = useEffectEvent((message: PushMessage) => {
    if (shownIds.current.has(message.id)) {
      return;
    }
    shownIds.current.add(message.id);
    if (AppState.currentState === 'background') {
      notifier
        .show(message, t('notifications.category'))
        .catch((error: unknown) => crashReporter.reportError(error));
    } else if (!isRedundant(message)) {
      showToast(`${message.title}\n${message.body}`, 'notice');
    }
  });

  useEffect(() => {
    const unsubscribeFunctions = [
      realtime.on('notification', message => showMessage(message)),
      pushGateway?.onMessage(message => showMessage(message)),
      pushGateway?.onOpen(message => openMessage(message)),
      notifier.onOpen(message => openMessage(message)),
    ];
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe?.());
  }, [realtime, pushGateway, notifier]);
}
