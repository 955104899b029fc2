import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';

const DEVICES_KEY = ['devices'];

export function useDevices(): UseQueryResult<Schemas['DeviceList']> {
  const { http } = useAccountScope();
  // No event announces a sign-in on another device.
  return useQuery({
    queryKey: DEVICES_KEY,
    queryFn: () => http('get', '/me/devices', {}),
    staleTime: 0,
  });
}

interface DeviceActions {
  signOutDevice: (deviceId: string) => Promise<void>;
  signOutOtherDevices: () => Promise<void>;
}

export function useDeviceActions(): DeviceActions {
  const { http } = useAccountScope();
  const queryClient = useQueryClient();
  const refetchDevices = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: DEVICES_KEY });
  return {
    signOutDevice: deviceId =>
      http('delete', '/me/devices/{deviceId}', { path: { deviceId } }).then(refetchDevices),
    signOutOtherDevices: () => http('delete', '/me/devices', {}).then(refetchDevices),
  };
}
