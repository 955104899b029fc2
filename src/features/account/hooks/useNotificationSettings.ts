import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { useDevice } from '@shared/device/DeviceContext';
import { useAction } from '@shared/hooks/useAction';
import { useUpdateAccount } from './useUpdateAccount';

type NotificationType = NonNullable<Schemas['Account']['disabledNotifications']>[number];

export const NOTIFICATION_TYPES: readonly NotificationType[] = ['message', 'call', 'match'];

const PERMISSION_KEY = ['notification-permission'];

interface NotificationPermission {
  /** Undefined until the system has answered. */
  isAllowed: boolean | undefined;
  /** Shows the system's prompt, and then its settings if the permission is still missing. */
  request: () => void;
}

export function useNotificationPermission(): NotificationPermission {
  const { permissions } = useDevice();
  const queryClient = useQueryClient();
  const { data: isAllowed, refetch } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => permissions.areNotificationsAllowed(),
    staleTime: 0,
  });
  const request = useAction(async () => {
    const isGranted = await permissions.request('notifications');
    queryClient.setQueryData(PERMISSION_KEY, isGranted);
    if (!isGranted) {
      await permissions.openSettings();
    }
  });

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void refetch());
    return () => subscription.remove();
  }, [refetch]);

  return { isAllowed, request: () => request.mutate() };
}

interface NotificationTypes {
  /** Includes a change that is still being saved. */
  disabledTypes: readonly NotificationType[];
  setEnabled: (type: NotificationType, isEnabled: boolean) => void;
}

export function useNotificationTypes(): NotificationTypes {
  const savedTypes = useCurrentUser().disabledNotifications ?? [];
  const updateAccount = useUpdateAccount();
  const saving = useAction((disabledNotifications: NotificationType[]) =>
    updateAccount({ disabledNotifications }),
  );
  const disabledTypes = saving.isPending ? saving.variables : savedTypes;
  return {
    disabledTypes,
    setEnabled: (type, isEnabled) =>
      saving.mutate(
        isEnabled ? disabledTypes.filter(other => other !== type) : [...disabledTypes, type],
      ),
  };
}
