import { useEffect } from 'react';
import { v4 as createUuid } from 'uuid';
import { useAccountScope } from '@shared/account/AccountContext';
import { useDevice } from '@shared/device/DeviceContext';
import type { StoredFormat } from '@shared/storage/StoredFormat';

const pushTokenFormat: StoredFormat<string> = { name: 'push-token', migrations: [] };

/** Gives this device's token to the gateway, and to the backend at each connection until it has it. */
export function usePushRegistration(): void {
  const { http, realtime, storage } = useAccountScope();
  const { pushGateway, crashReporter } = useDevice();

  useEffect(() => {
    if (!pushGateway) {
      return;
    }
    const token = storage.read(pushTokenFormat) ?? createUuid();
    Promise.all([storage.write(pushTokenFormat, token), pushGateway.register(token)]).catch(
      (error: unknown) => crashReporter.reportError(error),
    );
    const unsubscribe = realtime.onConnect(() => {
      http('put', '/me/push-token', { body: { token } }).then(unsubscribe, () =>
        crashReporter.addBreadcrumb('session', 'push registration failed'),
      );
    });
    return unsubscribe;
  }, [http, realtime, storage, pushGateway, crashReporter]);
}
